import { setImmediate, setTimeout as sleep } from 'node:timers/promises';
import type { Queryable } from '../../db/database';
import { newId } from '../../db/ids';
import { tableWriter } from '../../db/table';
import type { Books } from '../../ledger/books';
import { Refusal } from '../../refusal';
import type { Context } from '../context';
import type { Import } from './tables';

const CHECK_EVERY_MS = 1000;
/** After this another server takes the slice. Its lock, not its lease, keeps it from being done twice. */
const LEASE = `interval '3 seconds'`;
/** One is written while the next is made. More would only hold wallets longer. */
const SLICES_AT_ONCE = 2;
const POLL_MS = 25;
const LONGEST_WAIT_MS = 240_000;
const AT_ONCE = new Date(0);

/** Rows of a committed import that are still to be credited, or merged into the roster. */
export interface Slice extends Pick<Import, 'kind' | 'employerId' | 'payDate' | 'creditAt'> {
  id: string;
  importId: string;
  rowNumbers: number[];
}

type NewSlice = Pick<Slice, 'importId' | 'rowNumbers'> & { dueAt: Date };

const listText = ({ rowNumbers }: Pick<Slice, 'rowNumbers'>): string => `{${rowNumbers.join()}}`;

const addSlices = tableWriter<NewSlice>(
  'import_slices',
  `insert into import_slices (id, import_id, row_numbers, due_at)
   select id, import_id, row_numbers::integer[], due_at
   from unnest($1::uuid[], $2::uuid[], $3::text[], $4::timestamptz[]) as given (id, import_id, row_numbers, due_at)`,
  (rows) => [
    rows.map(() => newId()),
    rows.map(({ importId }) => importId),
    rows.map(listText),
    rows.map(({ dueAt }) => dueAt),
  ],
);

export const dropSlice = tableWriter<Pick<Slice, 'id'>>(
  'import_slices',
  'delete from import_slices where id = any ($1::uuid[])',
  (rows) => [rows.map(({ id }) => id)],
);

/** Keeps only these rows, to be tried again in a moment. */
export const shrinkSlice = tableWriter<Pick<Slice, 'id' | 'rowNumbers'>>(
  'import_slices',
  `update import_slices set row_numbers = given.row_numbers::integer[], next_attempt_at = clock_timestamp() + interval '50 ms'
   from unnest($1::uuid[], $2::text[]) as given (id, row_numbers) where import_slices.id = given.id`,
  (rows) => [rows.map(({ id }) => id), rows.map(listText)],
);

export function cutIntoSlices(
  books: Books,
  { importId, rowNumbers, dueAt }: Omit<NewSlice, 'dueAt'> & { dueAt?: Date | null },
  rowsPerSlice: number,
): void {
  for (let start = 0; start < rowNumbers.length; start += rowsPerSlice)
    books.write(addSlices, {
      importId,
      rowNumbers: rowNumbers.slice(start, start + rowsPerSlice),
      dueAt: dueAt ?? AT_ONCE,
    });
}

/** The rows that the slice still has; none if it is done, or in another's hands. */
export async function lockSlice(tx: Queryable, { id }: Slice): Promise<number[]> {
  const [slice] = await tx.query<Pick<Slice, 'rowNumbers'>>(
    'select row_numbers as "rowNumbers" from import_slices where id = $1 for update skip locked',
    [id],
  );
  return slice?.rowNumbers ?? [];
}

export async function hasSlices(db: Queryable, importId: string): Promise<boolean> {
  return (await db.query('select from import_slices where import_id = $1 limit 1', [importId])).length > 0;
}

/** Whether a run holds a wage for this wallet that is scheduled, or not yet credited. */
export async function hasWagesDue(db: Queryable, userId: string): Promise<boolean> {
  const due = await db.query(
    `select from import_rows as wage join import_slices using (import_id)
     where user_id = $1 and outcome = 'pay' and wage.row_number = any (row_numbers) limit 1`,
    [userId],
  );
  return due.length > 0;
}

const CLAIM = `
  update import_slices as slice set next_attempt_at = now() + ${LEASE} from imports
  where imports.id = import_id and slice.id = (
    select id from import_slices where due_at <= $1 and next_attempt_at <= now() 
      and ($2::uuid is null or import_id = $2) and import_id <> all ($3::uuid[])
    order by next_attempt_at, id limit 1 for update skip locked)
  returning slice.id, import_id as "importId", row_numbers as "rowNumbers", kind, employer_id as "employerId",
    pay_date as "payDate", credit_at as "creditAt"`;

/** Waits until an import is applied, and does as much of it as no other server is doing. */
export type FinishImport = (importId: string) => Promise<void>;

/** Every server also works through whatever slices are due, whoever committed them. */
export function startSlices(
  { db, clock, jobs }: Pick<Context, 'db' | 'clock' | 'jobs'>,
  apply: (slice: Slice) => Promise<void>,
): FinishImport {
  const finishing: string[] = [];

  /** Gives whether there was one. */
  async function applyNext(importId: string | null): Promise<boolean> {
    const [slice] = await db.query<Slice>(CLAIM, [clock.now(), importId, importId ? [] : finishing]);
    if (slice) await apply(slice).then(() => setImmediate());
    return slice !== undefined;
  }

  const job = jobs.every(CHECK_EVERY_MS, 'apply imports', async () => {
    if (await applyNext(null)) job.wake();
  });

  return async (importId) => {
    const giveUpAt = performance.now() + LONGEST_WAIT_MS;
    const work = async (): Promise<void> => {
      while (performance.now() < giveUpAt && (await applyNext(importId)));
    };
    finishing.push(importId);
    try {
      for (;;) {
        await Promise.all(Array.from({ length: SLICES_AT_ONCE }, work));
        if (!(await hasSlices(db, importId))) return;
        if (performance.now() >= giveUpAt)
          throw new Refusal(
            'UNAVAILABLE',
            'It is posted, and still being applied. Ask again with the same key.',
          );
        await sleep(POLL_MS);
      }
    } finally {
      finishing.splice(finishing.indexOf(importId), 1);
    }
  };
}
