import { setTimeout as sleep } from 'node:timers/promises';
import type { WalletStatus } from '@wallet/core/contract';
import { isStoredStatus } from '@wallet/core/errors';
import type { Clock } from '../clock';
import { batched } from '../db/batcher';
import {
  ConnectionSilent,
  type Database,
  type DatabaseShare,
  DatabaseUnavailable,
  type DbTransaction,
  lostRace,
  type Queryable,
} from '../db/database';
import { anyOf, indexBy, type RowWriter } from '../db/table';
import type { Job } from '../jobs';
import { Refusal } from '../refusal';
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
  /** No user waits on it, so in a rush its lists may gather for longer. */
  unhurried?: true;
  /** Runs on the connections that are kept for card approvals. */
  reserved?: true;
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
/** A wallet is nearly always free again within these pauses. The last is then repeated. */
const BUSY_PAUSES_MS = [5, 10, 20, 40, 80, 160];
/** After so many tries a command queues for its wallet in the database, so that a much used one cannot starve it. */
const TRIES_BEFORE_QUEUING = 2;
const LONGEST_BUSY_MS = 10_000;
const RETRIES = 3;
const LOCK_FREE_WALLETS = `select id, wallet_status as status from users where id = ${anyOf(1, 'uuid')} order by id for no key update skip locked`;
const WAIT_FOR_WALLET = 'select from users where id = $1 for no key update';

/** A command's reply, or the id of a wallet that it needs and another holds. */
type Outcome<Result> = Reply<Result> | string;

interface Share {
  db: DatabaseShare;
  /** How many more of its connections may wait for a wallet. */
  freeToWait: number;
}

async function decideOrRefuse<Result>(
  books: Books,
  decide: () => Result | Promise<Result>,
): Promise<Reply<Result>> {
  const undo = books.undoLog.checkpoint();
  try {
    return Reply.of<Result>(await decide());
  } catch (error) {
    return Reply.of<Result>(undo(error));
  }
}

/** The one way to write to a wallet: lock, read, decide, write, commit, announce, for a list of commands at a time. */
export class MoneyPath {
  private readonly jobsByWriter: [RowWriter<never>, Job][] = [];
  private readonly shares: Record<'usual' | 'reserved', Share>;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly announce: (announcements: Announcement[]) => void,
  ) {
    this.shares = { usual: { db, freeToWait: 2 }, reserved: { db: db.reserved, freeToWait: 1 } };
  }

  define<Input extends Command, State, Result>(
    kind: CommandKind<Input, State, Result>,
  ): Execute<Input, Result> {
    const walletsOf = (command: Input): readonly string[] => kind.wallets?.(command) ?? [command.actorId];
    const share = this.shares[kind.reserved ? 'reserved' : 'usual'];
    const inList = batched((commands: Input[]) => this.commitList(share.db, kind, commands, walletsOf), {
      lanes: LANES,
      unhurried: kind.unhurried,
      ownerOf: (command) => command.actorId,
      resourcesOf: walletsOf,
    });

    const tryAgain = async (command: Input, busyWallet: string, tries: number): Promise<Outcome<Result>> => {
      if (tries < TRIES_BEFORE_QUEUING || share.freeToWait === 0) {
        // Uneven, or two commands that each hold the other's wallet could meet again and again.
        await sleep(
          (BUSY_PAUSES_MS[Math.min(tries, BUSY_PAUSES_MS.length) - 1] ?? 0) * (0.5 + Math.random()),
        );
        return inList(command);
      }
      share.freeToWait -= 1;
      const alone = this.commitList(share.db, kind, [command], walletsOf, busyWallet);
      return (await alone.finally(() => (share.freeToWait += 1)))[0] ?? busyWallet;
    };

    return async (command) => {
      this.requireTrustedClock();
      let outcome = await inList(command);
      let giveUpAtMs: number | undefined;
      for (let tries = 1; typeof outcome === 'string'; tries += 1) {
        giveUpAtMs ??= performance.now() + LONGEST_BUSY_MS;
        if (performance.now() > giveUpAtMs) throw new DatabaseUnavailable('A wallet stayed busy');
        this.requireTrustedClock();
        outcome = await tryAgain(command, outcome, tries);
      }
      return outcome;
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

  private requireTrustedClock(): void {
    const fault = this.clock.fault?.();
    if (fault) throw new Refusal('UNAVAILABLE', fault);
  }

  /** It waits for no wallet but `awaited`, and for that one before it holds any other. */
  private async commitList<Input extends Command, State, Result>(
    db: DatabaseShare,
    kind: CommandKind<Input, State, Result>,
    commands: Input[],
    walletsOf: (command: Input) => readonly string[],
    awaited?: string,
  ): Promise<Outcome<Result>[]> {
    const wallets = [...new Set(commands.flatMap(walletsOf))];
    const keys = commands.flatMap(({ actorId, idempotency }) =>
      idempotency ? [{ actorId, key: idempotency.key }] : [],
    );

    const run = async (tx: DbTransaction): Promise<{ books: Books; replies: Outcome<Result>[] }> => {
      // These run in order, so the reads see whatever the last holder of the locks committed.
      const [waitedFor, lockedRows, openAccounts, stored, state] = await Promise.all([
        awaited ? tx.query(WAIT_FOR_WALLET, [awaited]) : undefined,
        tx.query<{ id: string; status: WalletStatus }>(LOCK_FREE_WALLETS, [wallets]),
        openAccountsOf(tx, wallets),
        keys.length > 0 ? repliesByKey(tx, keys) : [],
        kind.load?.(tx, commands),
      ]);
      if (waitedFor?.length === 0) throw new Error('A command named a wallet that does not exist');
      const locked = new Map(lockedRows.map(({ id, status }) => [id, status]));
      const storedByActor = indexBy(stored, ({ actorId }) => actorId);
      const books = new Books(this.clock.now(), locked, openAccounts);

      const answer = async (command: Input): Promise<Outcome<Result>> => {
        const { actorId, idempotency } = command;
        const earlier = storedByActor.get(actorId);
        if (earlier && idempotency) return replayOf<Result>(earlier, idempotency);
        const busy = kind.takesFreeWallets ? undefined : walletsOf(command).find((id) => !locked.has(id));
        if (busy) return busy;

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
        const { books, replies } = await db.transaction(run);
        if (books.announcements.length > 0) this.announce(books.announcements);
        for (const [writer, job] of this.jobsByWriter) if (books.hasWritten(writer)) job.wake();
        return replies;
      } catch (error) {
        // Every command is safe to repeat. A list that lost a race is split by the batcher.
        const isWorthRepeating =
          error instanceof ConnectionSilent || (commands.length === 1 && lostRace(error));
        if (attempt === RETRIES || !isWorthRepeating) throw error;
      }
    }
  }
}
