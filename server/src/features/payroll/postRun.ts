import { moneyText, USD } from '@wallet/core/money';
import type { Queryable } from '../../db/database';
import type { RowWriter } from '../../db/table';
import type { Books } from '../../ledger/books';
import { Refusal } from '../../refusal';
import { ALREADY_PAID, EarlierPayments, lookalikeWarning, paymentKey } from './earlierRuns';
import { type EmployerRow, fundingLeft, requireContract } from '../employers/employers';
import { spellDate } from '../sheets/dates';
import { inSlices, visitInSlices } from '../sheets/slices';
import { creditWages, sumOf } from './steps';
import type { Import, Outcome } from './tables';

interface RunRow {
  rowNumber: number;
  outcome: Outcome;
  employeeKey: string;
  amountMinor: bigint;
  userId: string | null;
}

type Payment = RunRow & { userId: string };

export interface RunState {
  rows: RunRow[];
  claimsChanged: boolean;
  earlier: EarlierPayments;
  lookalike: string | undefined;
  fundingMinor: bigint;
}

export interface Applied {
  rowCount: number;
  totalMinor: bigint;
  description: string;
}

/** `asReviewed` is a choice made on seeing the review, so it does not cover a run that was posted after it. */
export type AllowDuplicate = boolean | 'asReviewed';

const PAYABLE = `import_id = $1 and outcome in ('pay', 'alreadyPaid', 'noWallet')`;

export async function reviewedWallets(
  db: Queryable,
  employerId: string,
  importId: string,
): Promise<string[]> {
  const rows = await db.query<{ id: string }>(
    `select user_id as id from import_rows
     where import_id = (select id from imports where id = $1 and employer_id = $2 and committed_at is null) and user_id is not null`,
    [importId, employerId],
  );
  return rows.map(({ id }) => id);
}

export async function loadRun(tx: Queryable, run: Import, now: Date): Promise<RunState> {
  const [rows, changedClaims, lookalike, fundingMinor] = await Promise.all([
    tx.query<RunRow>(
      `select row_number as "rowNumber", outcome, employee_key as "employeeKey", amount_minor as "amountMinor", user_id as "userId"
       from import_rows where ${PAYABLE} order by row_number`,
      [run.id],
    ),
    tx.query(
      `select from import_rows as reviewed where ${PAYABLE} and (
         select claimed_by is not distinct from reviewed.user_id from roster_entries
         where employer_id = $2 and employee_key = reviewed.employee_key
       ) is not true limit 1`,
      [run.id, run.employerId],
    ),
    lookalikeWarning(tx, run, now),
    fundingLeft(tx, run.employerId),
  ]);
  const earlier = await EarlierPayments.load(tx, run, rows, ({ employeeKey }) => employeeKey);
  return { rows, claimsChanged: changedClaims.length > 0, earlier, lookalike, fundingMinor };
}

/** Turns rows from paid to skipped or back, where the post found otherwise than the review. */
const recordOutcomes: RowWriter<{ importId: string; rowNumber: number; outcome: Outcome }> = (db, rows) =>
  db.query(
    `update import_rows set outcome = given.outcome,
       message = case given.outcome when 'pay' then 'Paid again, by choice.' else $4 end
     from unnest($1::uuid[], $2::integer[], $3::text[]) as given (import_id, row_number, outcome)
     where (import_rows.import_id, import_rows.row_number) = (given.import_id, given.row_number)`,
    [
      rows.map((row) => row.importId),
      rows.map((row) => row.rowNumber),
      rows.map((row) => row.outcome),
      ALREADY_PAID,
    ],
  );

function requireFunding(fundingMinor: bigint, totalMinor: bigint): void {
  if (fundingMinor >= totalMinor) return;
  const shortMinor = totalMinor - fundingMinor;
  throw new Refusal(
    'INSUFFICIENT_FUNDS',
    `Your funding is ${moneyText(shortMinor, USD)} short of this run's ${moneyText(totalMinor, USD)}. Nothing was posted.`,
    { shortMinor: Number(shortMinor), currency: USD.code },
  );
}

/** Pays a reviewed run, or refuses it whole. */
export async function postRun(
  books: Books,
  run: Import,
  employer: EmployerRow,
  state: RunState,
  allowDuplicate: AllowDuplicate,
): Promise<Applied> {
  requireContract(employer);
  if (state.claimsChanged) throw new Refusal('REVIEW_OUTDATED');
  if (state.lookalike && !allowDuplicate) throw new Refusal('DUPLICATE_RUN', state.lookalike);

  const repeats = new Set<RunRow>();
  await visitInSlices(state.rows, (row) => {
    if (state.earlier.match(paymentKey(row.employeeKey, row.amountMinor))) repeats.add(row);
  });
  const isOvertaken = repeats.size > 0 && state.earlier.runCount !== run.reading.earlierRunCount;
  if (allowDuplicate === 'asReviewed' && isOvertaken) {
    throw new Refusal(
      'REVIEW_OUTDATED',
      'Another run for this pay date was posted after this review. Review the file again.',
    );
  }
  const isPaidNow = (row: RunRow): row is Payment =>
    row.userId !== null && (allowDuplicate !== false || !repeats.has(row));
  const payments = state.rows.filter(isPaidNow);
  if (payments.length === 0) {
    throw repeats.size > 0
      ? new Refusal('DUPLICATE_RUN')
      : new Refusal('FILE_HAS_PROBLEMS', 'There is nobody to pay: no row has both an amount and a wallet.');
  }
  const totalMinor = sumOf(payments);
  requireFunding(state.fundingMinor, totalMinor);

  // An entry's postings are written by one statement, so a long run is many entries in one transaction.
  for await (const slice of inSlices(payments))
    creditWages(books, { id: run.id, employer, payDate: run.payDate ?? '' }, slice);

  await visitInSlices(state.rows, (row) => {
    const outcome = isPaidNow(row) ? 'pay' : repeats.has(row) ? 'alreadyPaid' : row.outcome;
    if (outcome !== row.outcome)
      books.write(recordOutcomes, { importId: run.id, rowNumber: row.rowNumber, outcome });
  });
  const repeated =
    allowDuplicate && (state.lookalike || repeats.size > 0)
      ? ', choosing to pay again what was paid before'
      : '';
  return {
    rowCount: payments.length,
    totalMinor,
    description: `Posted ${moneyText(totalMinor, USD)} for ${spellDate(run.payDate ?? '')} (${run.fileName})${repeated}`,
  };
}
