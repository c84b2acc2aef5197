import type { Queryable } from '../db/database';
import { claimDueRows, type JobTable } from '../db/dueRows';
import { groupBy, tableWriter } from '../db/table';
import type { Jobs } from '../jobs';
import { type Arrival, arrivals } from './arrivals';
import type { Books } from './books';
import type { Command, MoneyPath } from './moneyPath';

const CHECK_EVERY_MS = 1000;
const ARRIVALS_AT_ONCE = 1000;

/** Acts on one wallet's arrivals, oldest first. Gives the ids of the wallet's accounts that it still waits on. */
export type Follow = (books: Books, userId: string, arrived: Arrival[]) => readonly string[];

/**
 * A feature that waits for money. It sets `watched` on an account when it starts to wait, and must name that
 * account each time that it follows, for as long as it waits. It reads its state here, under the wallets' locks.
 */
export type Follower = (tx: Queryable, userIds: string[]) => Promise<Follow>;

const UNFOLLOWED: JobTable = {
  name: 'arrivals',
  columns: 'user_id as "userId"',
  unfinished: 'true',
  firstRetrySeconds: 2,
  longestRetrySeconds: 60,
};

const crossOff = tableWriter<Arrival>(
  'arrivals',
  'delete from arrivals where id = any ($1::uuid[])',
  (rows) => [rows.map(({ id }) => id)],
);

/** Shows each arrival to the followers in their order, once, in one commit. */
export function followArrivals(
  { db, money, jobs }: { db: Queryable; money: MoneyPath; jobs: Jobs },
  followers: Follower[],
): void {
  const follow = money.define({
    load(tx, commands: Command[]) {
      const userIds = commands.map(({ actorId }) => actorId);
      return Promise.all([
        tx
          .query<Arrival>(`${arrivals.select} where user_id = any ($1::uuid[]) order by seq`, [userIds])
          .then((rows) => groupBy(rows, ({ userId }) => userId)),
        Promise.all(followers.map((follower) => follower(tx, userIds))),
      ]);
    },
    decide({ actorId }, books, [byUser, follows]) {
      const arrived = byUser.get(actorId);
      if (!arrived) return;
      const awaited = follows.flatMap((next) => next(books, actorId, arrived));
      for (const account of books.accountsOf(actorId))
        if (account.watched && !awaited.includes(account.id)) books.change(account, { watched: false });
      for (const arrival of arrived) books.write(crossOff, arrival);
    },
  });

  const job = jobs.every(CHECK_EVERY_MS, 'follow arrivals', async () => {
    const due = await claimDueRows<Pick<Arrival, 'userId'>>(db, UNFOLLOWED, ARRIVALS_AT_ONCE);
    if (due.length === ARRIVALS_AT_ONCE) job.wake();
    const wallets = new Set(due.map(({ userId }) => userId));
    await jobs.finishRound(
      'follow arrivals',
      [...wallets].map(async (actorId) => (await follow({ actorId })).unwrap()),
    );
  });
  money.wakeAfter(arrivals.insert, job);
}
