import type { Queryable } from '../../db/database';
import type { Books } from '../../ledger/books';
import type { Command } from '../../ledger/moneyPath';
import type { Idempotency, Reply } from '../../ledger/replies';
import { deferRefusal, found, type Refusal, unlessRefused } from '../../refusal';
import type { Context } from '../context';
import { administratorEmails, mailAdministrators } from '../employers/administratorMail';
import { type EmployerRow, lockEmployer } from '../employers/employers';
import { hasExpired, reviewGone } from './reviews';
import { actionBy, type Actor, employerActions, type Import, imports } from './tables';

export interface ImportRequest {
  actor: Actor;
  importId: string;
  /** Without a key a repeat is still safe, since an import is applied, or cancelled, only once. */
  idempotency?: Idempotency | undefined;
}

export interface Applied {
  id: string;
  count: number;
  totalMinor: number;
}

/** An import and its employer, both locked. */
export interface LockedImport {
  tx: Queryable;
  upload: Import;
  employer: EmployerRow;
  now: Date;
}

export interface Decision {
  /** The import as it then stands. */
  upload: Import;
  /** Left out if there is nothing to do. */
  change?: {
    write(books: Books): void;
    /** For the log. */
    description: string;
    mail?: { subject: string; paragraphs: string[] };
  };
}

const saveState = imports.update('id', [
  'rowCount',
  'totalMinor',
  'committedAt',
  'committedBy',
  'creditAt',
  'cancelledAt',
  'cancelledBy',
  'returnedMinor',
]);

/** A change to one import, through the money path: with its log line, its mail and its reply in one commit. */
export function defineImportCommand<Request extends ImportRequest>(
  { clock, money }: Pick<Context, 'clock' | 'money'>,
  decideOn: (locked: LockedImport, request: Request) => Promise<Decision>,
): (request: Request) => Promise<Reply<Applied>> {
  type ImportCommand = Command & { request: Request };
  type Loaded = Decision & { administrators: string[] };

  async function load(tx: Queryable, request: Request): Promise<Loaded> {
    const { employerId } = request.actor;
    const [employer, [upload], administrators] = await Promise.all([
      lockEmployer(tx, employerId),
      tx.query<Import>(`${imports.select} where id = $1 and employer_id = $2 for no key update`, [
        request.importId,
        employerId,
      ]),
      administratorEmails(tx, employerId),
    ]);
    const now = clock.now();
    if (!upload || hasExpired(upload, now)) throw reviewGone();
    return { ...(await decideOn({ tx, upload, employer, now }, request)), administrators };
  }

  const execute = money.define({
    wallets: () => [],
    async load(tx, commands: ImportCommand[]) {
      const loaded = new Map<string, Loaded | Refusal>();
      for (const { actorId, request } of commands.toSorted((one, other) =>
        one.actorId.localeCompare(other.actorId),
      ))
        loaded.set(actorId, await deferRefusal(load(tx, request)));
      return loaded;
    },
    decide({ actorId, request }, books, loaded): Applied {
      const { upload, change, administrators } = unlessRefused(found(loaded.get(actorId)));
      if (change) {
        change.write(books);
        books.write(saveState, upload);
        books.write(
          employerActions.insert,
          actionBy(request.actor, change.description, books.now, upload.id),
        );
        if (change.mail)
          mailAdministrators(books, administrators, change.mail.subject, change.mail.paragraphs);
      }
      return { id: upload.id, count: upload.rowCount, totalMinor: Number(upload.totalMinor) };
    },
  });

  // The employer is the actor, so that no list holds two commands that draw on one funding or pay one row.
  return (request) => {
    const { actor, idempotency } = request;
    return execute({
      request,
      actorId: actor.employerId,
      ...(idempotency && { idempotency: { ...idempotency, key: `${actor.id} ${idempotency.key}` } }),
    });
  };
}
