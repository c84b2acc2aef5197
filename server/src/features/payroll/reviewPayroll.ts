import { employeeKey, maskEmail } from '@wallet/core/identifiers';
import { MAX_LENGTH } from '@wallet/core/limits';
import { moneyText, USD } from '@wallet/core/money';
import type { Queryable } from '../../db/database';
import { indexBy } from '../../db/table';
import { ALREADY_PAID, EarlierPayments, fingerprintOf, paymentKey } from './earlierRuns';
import { plainWords, quoted } from '../sheets/cells';
import type { PayrollRow } from '../sheets/payrollRows';
import { queryInSlices } from './queryInSlices';
import type { Import, ReviewedRow } from './tables';

interface Claim {
  key: string;
  employeeId: string;
  name: string | null;
  userId: string | null;
  /** The wallet's address, if this employer has never paid it. */
  newWalletEmail: string | null;
}

const SELECT_CLAIMS = `
  select key, employee_id as "employeeId", name, claimed_by as "userId",
    (select email from users where id = claimed_by and (
      select true from transactions where user_id = claimed_by and type = 'payroll' and counterparty_id = $1 limit 1
    ) is null) as "newWalletEmail"
  from unnest($2::text[]) as key,
    lateral (select * from roster_entries where employer_id = $1 and employee_key = key limit 1) as entry`;

/** Two names with no word in common: the ID is mistyped, or its column is not the employee's. */
function areStrangers(one: string, other: string | null): boolean {
  if (!one || !other || one === other) return false;
  const words = new Set(plainWords(one).split(' '));
  return !plainWords(other)
    .split(' ')
    .some((word) => word.length > 1 && words.has(word));
}

/** What an administrator should look at in a row that will be paid, and how the review sums those rows up. */
const CAUTIONS = {
  otherName: (rows: string) =>
    `The name in the file is not the roster's for that ID (${rows}). The person on the roster is paid.`,
  paidBefore: (rows: string) =>
    `Some employees were already paid for this pay date (${rows}). These amounts come on top; they do not correct the earlier ones.`,
  equal: (rows: string) => `Some rows give one employee the same amount again (${rows}). Each is paid.`,
};

type Caution = keyof typeof CAUTIONS;

function warningsOf(cautioned: Map<Caution, number[]>): string[] {
  return [...cautioned].map(([caution, rows]) => {
    const more = rows.length > 5 ? ` and ${rows.length - 5} more` : '';
    return CAUTIONS[caution](`${rows.length > 1 ? 'rows' : 'row'} ${rows.slice(0, 5).join(', ')}${more}`);
  });
}

function whyNotPaid(
  claim: Claim | undefined,
  wasPaid: boolean,
): Pick<ReviewedRow, 'outcome' | 'message'> | undefined {
  if (!claim)
    return {
      outcome: 'problem',
      message: 'This employee is not on the roster. Add them, or remove the row.',
    };
  if (wasPaid) return { outcome: 'alreadyPaid', message: ALREADY_PAID };
  return claim.userId
    ? undefined
    : { outcome: 'noWallet', message: 'No wallet yet. Pay this employee another way.' };
}

/** Holds a file's rows against the roster and earlier runs. */
export async function reviewPayroll(
  db: Queryable,
  run: Pick<Import, 'id' | 'employerId' | 'payDate'>,
  fileRows: PayrollRow[],
): Promise<{ rows: ReviewedRow[]; warnings: string[]; fingerprint: string; earlierRunCount: number }> {
  const earlier = await EarlierPayments.load(db, run, fileRows, ({ employeeId }) => employeeKey(employeeId));
  const rows: ReviewedRow[] = [];
  const paymentKeys: string[] = [];
  const firstRowOf = new Map<string, number>();
  const cautioned = new Map<Caution, number[]>();

  function notesOn({ row, name = '' }: PayrollRow, claim: Claim, payment: string): string | undefined {
    const notes: string[] = [];
    const caution = (kind: Caution, note: string): void => {
      notes.push(note);
      if (!cautioned.has(kind)) cautioned.set(kind, []);
      cautioned.get(kind)?.push(row);
    };
    const [equalRow, paidMinor] = [firstRowOf.get(payment), earlier.paidTo(claim.key)];
    if (areStrangers(name, claim.name)) caution('otherName', `The file names ${quoted(name)}.`);
    if (paidMinor > 0n)
      caution('paidBefore', `On top of ${moneyText(paidMinor, USD)} already paid for this pay date.`);
    if (equalRow !== row) caution('equal', `Equal to row ${equalRow}; each is a payment of its own.`);
    if (claim.newWalletEmail)
      notes.push(`First payment to the wallet of ${maskEmail(claim.newWalletEmail)}.`);
    return notes.join(' ') || undefined;
  }

  const claimsOf = (slice: PayrollRow[]): Promise<Claim[]> =>
    db.query(SELECT_CLAIMS, [run.employerId, slice.map(({ employeeId }) => employeeKey(employeeId))]);
  await queryInSlices(fileRows, claimsOf, (slice, found) => {
    const claims = indexBy(found, ({ key }) => key);
    for (const fileRow of slice) {
      const { row, employeeId, name, amountMinor } = fileRow;
      const key = employeeKey(employeeId);
      const claim = claims.get(key);
      const payment = paymentKey(key, amountMinor);
      if (!firstRowOf.has(payment)) firstRowOf.set(payment, row);
      paymentKeys.push(payment);
      const unpaid = whyNotPaid(claim, earlier.match(payment));
      rows.push({
        importId: run.id,
        rowNumber: row,
        employeeId: claim?.employeeId ?? employeeId,
        employeeKey: key,
        name: claim ? claim.name : name && [...name].slice(0, MAX_LENGTH.personName).join(''),
        amountMinor,
        userId: claim?.userId,
        outcome: unpaid?.outcome ?? 'pay',
        message: unpaid?.message ?? (claim && notesOn(fileRow, claim, payment)),
      });
    }
  });
  return {
    rows,
    warnings: warningsOf(cautioned),
    fingerprint: fingerprintOf(paymentKeys),
    earlierRunCount: earlier.runCount,
  };
}
