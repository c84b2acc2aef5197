import type { Clock } from '../../clock';
import type { Database, Queryable } from '../../db/database';
import type { Books } from '../../ledger/books';
import type { Command, MoneyPath } from '../../ledger/moneyPath';
import type { Idempotency, Reply } from '../../ledger/replies';
import { Refusal } from '../../refusal';
import { applyRoster, loadRosterChanges } from './applyRoster';
import { lockEmployer } from './employer';
import { type Applied, loadRun, postRun, reviewedWallets } from './postRun';
import { hasExpired, REVIEW_GONE } from './reviews';
import { actionBy, type Actor, employerActions, type Import, imports, markCommitted } from './tables';

interface CommitRequest {
  actor: Actor;
  importId: string;
  allowDuplicate?: boolean | undefined;
  /** Without a key a repeat is still safe, since a review is applied only once. */
  idempotency?: Idempotency | undefined;
}

interface Committed {
  id: string;
  count: number;
  totalMinor: number;
}

export type CommitImport = (request: CommitRequest) => Promise<Reply<Committed>>;

type CommitCommand = Command & Omit<CommitRequest, 'idempotency'> & { wallets: string[] };

interface Loaded {
  summary: Import;
  apply(books: Books): Applied;
}

async function loadImport(
  tx: Queryable,
  { actor, importId, allowDuplicate }: CommitCommand,
  now: Date,
): Promise<Loaded | undefined> {
  const employer = await lockEmployer(tx, actor.employerId);
  const [summary] = await tx.query<Import>(
    `${imports.select} where id = $1 and employer_id = $2 for no key update`,
    [importId, actor.employerId],
  );
  if (!summary || hasExpired(summary, now)) return undefined;
  if (summary.kind === 'roster') {
    const state = await loadRosterChanges(tx, summary);
    return { summary, apply: (books) => applyRoster(books, summary, state) };
  }
  const state = await loadRun(tx, summary, now);
  return { summary, apply: (books) => postRun(books, summary, employer, state, allowDuplicate ?? false) };
}

function decide({ actor }: CommitCommand, books: Books, loaded: Loaded | undefined): Committed {
  if (!loaded) throw new Refusal('NOT_FOUND', REVIEW_GONE);
  const { id, kind, committedAt, problemCount, reading } = loaded.summary;
  if (committedAt && kind === 'payroll') throw new Refusal('DUPLICATE_RUN');
  if (committedAt) return { id, count: loaded.summary.rowCount, totalMinor: 0 };
  if (reading.layout.question) throw new Refusal('FILE_UNREADABLE', reading.layout.question);
  if (problemCount > 0) throw new Refusal('FILE_HAS_PROBLEMS');

  const { rowCount, totalMinor, description } = loaded.apply(books);
  books.write(markCommitted, { id, rowCount, totalMinor, committedAt: books.now, committedBy: actor.email });
  books.write(employerActions.insert, actionBy(actor, description, books.now, id));
  return { id, count: rowCount, totalMinor: Number(totalMinor) };
}

/** Applies a review, whole or not at all, through the money path. */
export function defineCommitImport(db: Database, clock: Clock, money: MoneyPath): CommitImport {
  const execute = money.define({
    wallets: (command: CommitCommand) => command.wallets,
    async load(tx, commands) {
      const loaded = new Map<string, Loaded | undefined>();
      for (const command of commands.toSorted((one, other) => one.actorId.localeCompare(other.actorId))) {
        loaded.set(command.actorId, await loadImport(tx, command, clock.now()));
      }
      return loaded;
    },
    decide: (command, books, loaded) => decide(command, books, loaded.get(command.actorId)),
  });

  // The employer is the actor, so that no list holds two commands that draw on one funding or pay one row.
  return async ({ idempotency, ...request }) =>
    execute({
      ...request,
      actorId: request.actor.employerId,
      wallets: await reviewedWallets(db, request.actor.employerId, request.importId),
      ...(idempotency && { idempotency: { ...idempotency, key: `${request.actor.id} ${idempotency.key}` } }),
    });
}
