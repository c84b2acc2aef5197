import { claimDueRows, type JobTable } from '../../db/dueRows';
import { groupBy, tableWriter } from '../../db/table';
import type { Job } from '../../jobs';
import type { Command } from '../../ledger/moneyPath';
import type { Context } from '../context';
import { type PayeeReview, payeeReviews } from '../payouts/aftermath';
import type { BillHooks } from './hooks';
import { loadPayeeBook } from './payeeBook';
import { remind } from './reminders';

const CHECK_EVERY_MS = 1000;
const REVIEWS_AT_ONCE = 500;

const UNREVIEWED: JobTable = {
  name: 'payee_reviews',
  columns: 'user_id as "userId"',
  unfinished: 'true',
  firstRetrySeconds: 2,
  longestRetrySeconds: 300,
};

const crossOff = tableWriter<PayeeReview>(
  'payee_reviews',
  'delete from payee_reviews where id = any ($1::uuid[])',
  (rows) => [rows.map(({ id }) => id)],
);

export interface Reviews extends Job {
  /** Does one wallet's now, without waiting for the job. */
  ofWallet(userId: string): Promise<void>;
}

/** Goes over payees whose standing may have changed, under their wallets' locks. */
export function reviewPayees({ db, clock, money, jobs }: Context, hooks: BillHooks): Reviews {
  const review = money.define({
    async load(tx, commands: Command[]) {
      const userIds = commands.map(({ actorId }) => actorId);
      const [reviews, planned, events] = await Promise.all([
        tx.query<PayeeReview & { payeeId: string | null }>(
          `select ${payeeReviews.columns}, payees.id as "payeeId" from payee_reviews
           left join payees on (payees.user_id, payees.biller_account) = (payee_reviews.user_id, payee_reviews.biller_account)
             and not removed
           where payee_reviews.user_id = any ($1::uuid[])`,
          [userIds],
        ),
        hooks.planned(tx, userIds),
        hooks.events(tx, userIds),
      ]);
      // Read after the reviews, so it shows at least what caused them.
      const wanted = reviews.flatMap(({ payeeId }) => (payeeId ? [{ payeeId }] : []));
      const payeeBook = await loadPayeeBook(tx, wanted, clock.now());
      return { reviews: groupBy(reviews, ({ userId }) => userId), planned, events, payeeBook };
    },
    decide({ actorId }, books, { reviews, planned, events, payeeBook }) {
      const own = reviews.get(actorId);
      if (!own) return;
      for (const payeeId of new Set(own.flatMap(({ payeeId }) => payeeId ?? []))) {
        const position = payeeBook.position(actorId, payeeId, books.now);
        events.reviewed?.(books, position);
        remind(books, position, planned(position, books.now));
      }
      for (const done of own) books.write(crossOff, done);
      books.announce([actorId, 'wallet.changed', 'payees']);
      books.announce([actorId, 'wallet.changed', 'messages']);
    },
  });

  const ofWallet = async (actorId: string): Promise<void> => (await review({ actorId })).unwrap();

  const job = jobs.every(CHECK_EVERY_MS, 'review payees', async () => {
    const due = await claimDueRows<Pick<PayeeReview, 'userId'>>(db, UNREVIEWED, REVIEWS_AT_ONCE);
    if (due.length === REVIEWS_AT_ONCE) job.wake();
    const wallets = new Set(due.map(({ userId }) => userId));
    await jobs.finishRound('review payees', [...wallets].map(ofWallet));
  });
  money.wakeAfter(payeeReviews.insert, job);
  return { ...job, ofWallet };
}
