import { employeeKey, maskEmail } from '@wallet/core/identifiers';
import { MAX_LENGTH } from '@wallet/core/limits';
import type { Queryable } from '../../db/database';
import { ALREADY_PAID, EarlierPayments, fingerprintOf, paymentKey } from './earlierRuns';
import { plainWords, quoted } from './files/cells';
import type { PayrollRow } from './files/payrollRows';
import { inSlices } from './files/slices';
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
function areStrangers(one: string | null | undefined, other: string | null | undefined): boolean {
  if (!one || !other || one === other) return false;
  const words = new Set(plainWords(one).split(' '));
  return !plainWords(other)
    .split(' ')
    .some((word) => word.length > 1 && words.has(word));
}

function firstFew(items: (string | number)[]): string {
  return items.slice(0, 5).join('; ') + (items.length > 5 ? `; ${items.length - 5} more` : '');
}

function verdict(
  claim: Claim | undefined,
  otherName: string | undefined,
  wasPaid: boolean,
  equalRow: number | undefined,
): Pick<ReviewedRow, 'outcome' | 'message'> {
  if (!claim)
    return {
      outcome: 'problem',
      message: 'This employee is not on the roster. Add them, or remove the row.',
    };
  if (wasPaid) return { outcome: 'alreadyPaid', message: ALREADY_PAID };
  if (!claim.userId) return { outcome: 'noWallet', message: 'No wallet yet. Pay this employee another way.' };
  const marks = [
    otherName && `The file names ${quoted(otherName)}.`,
    equalRow && `Equal to row ${equalRow}; each is a payment of its own.`,
    claim.newWalletEmail && `First payment to the wallet of ${maskEmail(claim.newWalletEmail)}.`,
  ];
  return { outcome: 'pay', message: marks.filter(Boolean).join(' ') || undefined };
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
  const equalRows: string[] = [];
  const misnamedRows: number[] = [];

  for await (const slice of inSlices(fileRows)) {
    const keys = slice.map(({ employeeId }) => employeeKey(employeeId));
    const claims = new Map(
      (await db.query<Claim>(SELECT_CLAIMS, [run.employerId, keys])).map((claim) => [claim.key, claim]),
    );
    for (const { row, employeeId, name, amountMinor } of slice) {
      const key = employeeKey(employeeId);
      const claim = claims.get(key);
      const payment = paymentKey(key, amountMinor);
      const equalRow = firstRowOf.get(payment);
      if (equalRow) equalRows.push(`${equalRow} and ${row}`);
      else firstRowOf.set(payment, row);
      paymentKeys.push(payment);
      const otherName = areStrangers(name, claim?.name) ? name : undefined;
      if (otherName) misnamedRows.push(row);
      rows.push({
        importId: run.id,
        rowNumber: row,
        employeeId: claim?.employeeId ?? employeeId,
        employeeKey: key,
        name: claim ? claim.name : name && [...name].slice(0, MAX_LENGTH.personName).join(''),
        amountMinor,
        userId: claim?.userId,
        ...verdict(claim, otherName, earlier.match(payment), equalRow),
      });
    }
  }

  const warnings = [
    misnamedRows.length > 0 &&
      `Some rows name another person than the roster has under that ID (rows ${firstFew(misnamedRows)}). The roster's person is paid.`,
    equalRows.length > 0 &&
      `Some rows give one employee the same amount twice (rows ${firstFew(equalRows)}). Each is paid.`,
  ].filter((warning) => warning !== false);
  return { rows, warnings, fingerprint: fingerprintOf(paymentKeys), earlierRunCount: earlier.runCount };
}
