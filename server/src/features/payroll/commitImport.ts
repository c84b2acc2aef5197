import type { Clock } from '../../clock';
import type { Database, Queryable } from '../../db/database';
import type { Books } from '../../ledger/books';
import type { Command, MoneyPath } from '../../ledger/moneyPath';
import type { Idempotency, Reply } from '../../ledger/replies';
import { found, Refusal } from '../../refusal';
import { applyRoster, loadRosterChanges } from './applyRoster';
import { lockEmployer } from '../employers/employers';
import { type AllowDuplicate, type Applied, loadRun, postRun, reviewedWallets } from './postRun';
import { hasExpired, REVIEW_GONE } from './reviews';
import { actionBy, type Actor, employerActions, type Import, imports, markCommitted } from './tables';

interface CommitRequest {
  actor: Actor;
  importId: string;
  allowDuplicate?: AllowDuplicate | undefined;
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

/** What is left to do once a command's state is read. */
type Decision = (books: Books) => Committed | Promise<Committed>;

function refusing(refusal: Refusal): Decision {
  return () => {
    throw refusal;
  };
}

async function loadDecision(
  tx: Queryable,
  { actor, importId: id, allowDuplicate = false }: CommitCommand,
  now: Date,
): Promise<Decision> {
  const employer = await lockEmployer(tx, actor.employerId);
  const [summary] = await tx.query<Import>(
    `${imports.select} where id = $1 and employer_id = $2 for no key update`,
    [id, actor.employerId],
  );
  if (!summary || hasExpired(summary, now)) return refusing(new Refusal('NOT_FOUND', REVIEW_GONE));
  const { kind, committedAt, problemCount, reading } = summary;
  if (committedAt && kind === 'payroll') return refusing(new Refusal('DUPLICATE_RUN'));
  if (committedAt) return () => ({ id, count: summary.rowCount, totalMinor: 0 });
  if (reading.layout.question) return refusing(new Refusal('FILE_UNREADABLE', reading.layout.question));
  if (problemCount > 0) return refusing(new Refusal('FILE_HAS_PROBLEMS'));

  const record = (books: Books, { rowCount, totalMinor, description }: Applied): Committed => {
    books.write(markCommitted, {
      id,
      rowCount,
      totalMinor,
      committedAt: books.now,
      committedBy: actor.email,
    });
    books.write(employerActions.insert, actionBy(actor, description, books.now, id));
    return { id, count: rowCount, totalMinor: Number(totalMinor) };
  };
  if (kind === 'roster') {
    const changes = await loadRosterChanges(tx, summary);
    return (books) => record(books, applyRoster(books, summary, changes));
  }
  const state = await loadRun(tx, summary, now);
  return async (books) => record(books, await postRun(books, summary, employer, state, allowDuplicate));
}

/** Applies a review, whole or not at all, through the money path. */
export function defineCommitImport(db: Database, clock: Clock, money: MoneyPath): CommitImport {
  const execute = money.define({
    wallets: (command: CommitCommand) => command.wallets,
    async load(tx, commands) {
      const decisions = new Map<string, Decision>();
      for (const command of commands.toSorted((one, other) => one.actorId.localeCompare(other.actorId))) {
        decisions.set(command.actorId, await loadDecision(tx, command, clock.now()));
      }
      return decisions;
    },
    decide: ({ actorId }, books, decisions) => found(decisions.get(actorId))(books),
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
