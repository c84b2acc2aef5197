import { setTimeout as sleep } from 'node:timers/promises';
import type { WalletStatus } from '@wallet/core/contract';
import { isStoredStatus } from '@wallet/core/errors';
import type { Clock } from '../clock';
import { batched } from '../db/batcher';
import { type Database, type DbTransaction, lostRace, type Queryable } from '../db/database';
import { indexBy, type RowWriter } from '../db/table';
import type { Job } from '../jobs';
import { openAccountsOf } from './accounts';
import type { Announcement } from './announcements';
import { Books } from './books';
import { type Idempotency, storedReplies, replayOf, Reply, repliesByKey } from './replies';

export interface Command {
  /** The user or administrator who acts, or whose money a provider reports on. A list holds one command per actor. */
  actorId: string;
  /** Left out by commands that their own state makes safe to repeat. */
  idempotency?: Idempotency;
}

export interface CommandKind<Input extends Command, State, Result> {
  /** The wallets to lock; the actor's by default. */
  wallets?(command: Input): readonly string[];
  /** Decides with whichever of its wallets are free (`books.holds`), and so never waits for one. */
  takesFreeWallets?: true;
  /** Reads what the whole list needs, after the wallets are locked. */
  load?(tx: Queryable, commands: Input[]): Promise<State>;
  /**
   * Decides one command without I/O. It writes to the books and returns the result, or throws a Refusal, which
   * takes back what it wrote.
   * A long one may be async, to let other requests be served meanwhile.
   */
  decide(command: Input, books: Books, state: State): Result | Promise<Result>;
}

export type Execute<Input, Result> = (command: Input) => Promise<Reply<Result>>;

/** With fewer, the server idles while the database works. */
const LANES = 3;
/** A wallet is nearly always free again within these pauses. */
const BUSY_PAUSES_MS = [5, 10, 20, 40, 80, 160, 320];
const RACE_RETRIES = 3;
const LOCK_WALLETS =
  'select id, wallet_status as status from users where id = any ($1::uuid[]) order by id for no key update';

async function decideOrRefuse<Result>(
  books: Books,
  decide: () => Result | Promise<Result>,
): Promise<Reply<Result>> {
  const undo = books.checkpoint();
  try {
    return Reply.of<Result>(await decide());
  } catch (error) {
    return Reply.of<Result>(undo(error));
  }
}

/** The one way to write to a wallet: lock, read, decide, write, commit, announce, for a list of commands at a time. */
export class MoneyPath {
  private readonly jobsByWriter: [RowWriter<never>, Job][] = [];

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly announce: (announcements: Announcement[]) => void,
  ) {}

  define<Input extends Command, State, Result>(
    kind: CommandKind<Input, State, Result>,
  ): Execute<Input, Result> {
    const walletsOf = (command: Input): readonly string[] => kind.wallets?.(command) ?? [command.actorId];
    const lane = (lockSql: string, lanes: number): ((command: Input) => Promise<Reply<Result> | undefined>) =>
      batched((commands) => this.commitList(kind, commands, walletsOf, lockSql), {
        lanes,
        ownerOf: (command) => command.actorId,
        resourcesOf: walletsOf,
      });
    // A command whose wallet stays busy waits in a lane with only others like it.
    const ifFree = lane(`${LOCK_WALLETS} skip locked`, LANES);
    const whenFree = lane(LOCK_WALLETS, 1);

    return async (command) => {
      let reply = await ifFree(command);
      for (const pauseMs of reply ? [] : BUSY_PAUSES_MS) {
        reply ??= await sleep(pauseMs).then(() => ifFree(command));
      }
      reply ??= await whenFree(command);
      if (!reply) throw new Error('A command named a wallet that does not exist');
      return reply;
    };
  }

  /** Wakes the job after each commit that wrote its rows, so that no caller has to. */
  wakeAfter(writer: RowWriter<never>, job: Job): void {
    this.jobsByWriter.push([writer, job]);
  }

  /** The stored answer to a repeat, for a handler that would otherwise call a provider first. */
  async replay<Result>({ actorId, idempotency }: Required<Command>): Promise<Reply<Result> | undefined> {
    const [stored] = await repliesByKey(this.db, [{ actorId, key: idempotency.key }]);
    return stored && replayOf(stored, idempotency);
  }

  /** Gives each command its reply, or undefined if its wallets were not all locked. */
  private async commitList<Input extends Command, State, Result>(
    kind: CommandKind<Input, State, Result>,
    commands: Input[],
    walletsOf: (command: Input) => readonly string[],
    lockSql: string,
  ): Promise<(Reply<Result> | undefined)[]> {
    const wallets = [...new Set(commands.flatMap(walletsOf))];
    const keys = commands.flatMap(({ actorId, idempotency }) =>
      idempotency ? [{ actorId, key: idempotency.key }] : [],
    );

    const run = async (
      tx: DbTransaction,
    ): Promise<{ books: Books; replies: (Reply<Result> | undefined)[] }> => {
      // These run in order, so the reads see whatever the last holder of the locks committed.
      const [lockedRows, openAccounts, stored, state] = await Promise.all([
        tx.query<{ id: string; status: WalletStatus }>(lockSql, [wallets]),
        openAccountsOf(tx, wallets),
        keys.length > 0 ? repliesByKey(tx, keys) : [],
        kind.load?.(tx, commands),
      ]);
      const locked = new Map(lockedRows.map(({ id, status }) => [id, status]));
      const storedByActor = indexBy(stored, ({ actorId }) => actorId);
      const books = new Books(this.clock.now(), locked, openAccounts);

      const answer = async (command: Input): Promise<Reply<Result> | undefined> => {
        const { actorId, idempotency } = command;
        const earlier = storedByActor.get(actorId);
        if (earlier && idempotency) return replayOf<Result>(earlier, idempotency);
        if (!kind.takesFreeWallets && !walletsOf(command).every((wallet) => locked.has(wallet)))
          return undefined;

        const reply = await decideOrRefuse(books, () => kind.decide(command, books, state as State));
        if (idempotency && isStoredStatus(reply.status)) {
          books.write(storedReplies.insert, {
            actorId,
            ...idempotency,
            status: reply.status,
            body: reply.body,
            createdAt: books.now,
          });
        }
        return reply;
      };
      const replies = [];
      for (const command of commands) replies.push(await answer(command));
      await books.save(tx);
      return { books, replies };
    };

    for (let attempt = 0; ; attempt += 1) {
      try {
        const { books, replies } = await this.db.transaction(run);
        if (books.announcements.length > 0) this.announce(books.announcements);
        for (const [writer, job] of this.jobsByWriter) if (books.hasWritten(writer)) job.wake();
        return replies;
      } catch (error) {
        if (commands.length > 1 || attempt === RACE_RETRIES || !lostRace(error)) throw error;
      }
    }
  }
}
