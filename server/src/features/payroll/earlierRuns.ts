import { createHash } from 'node:crypto';
import { DAY_MS, later } from '../../clock';
import type { Queryable } from '../../db/database';
import { spellDate } from '../sheets/dates';
import { visitInSlices } from '../sheets/slices';
import type { Import } from './tables';

const LOOKALIKE_DAYS = 3;
/** Up to here, asking for the file's own employees is cheaper than reading a whole earlier run. */
const FEW_ROWS = 50;

export const ALREADY_PAID = 'An earlier run paid this amount for this pay date.';

export function paymentKey(employeeKey: string, amountMinor: bigint): string {
  return `${amountMinor} ${employeeKey}`;
}

export function fingerprintOf(paymentKeys: string[]): string {
  return createHash('sha256').update(paymentKeys.sort().join('\n')).digest('base64url');
}

/** What earlier runs paid for one pay date. Each payment excuses one row, since two equal checks can both be real. */
export class EarlierPayments {
  private readonly unmatched = new Map<string, number>();
  private readonly totals = new Map<string, bigint>();

  private constructor(readonly runCount: number) {}

  /** Holds at least the payments to the employees of `rows`. */
  static async load<Row>(
    db: Queryable,
    { employerId, payDate }: Pick<Import, 'employerId' | 'payDate'>,
    rows: Row[],
    employeeKeyOf: (row: Row) => string,
  ): Promise<EarlierPayments> {
    const runs = await db.query<{ id: string }>(
      'select id from imports where employer_id = $1 and pay_date = $2 and committed_at is not null',
      [employerId, payDate],
    );
    const earlier = new EarlierPayments(runs.length);
    if (runs.length === 0) return earlier;
    const paid = await db.query<{ key: string; amountMinor: bigint }>(
      `select employee_key as key, amount_minor as "amountMinor" from import_rows
       where import_id = any ($1::uuid[]) and outcome = 'pay' and ($2::text[] is null or employee_key = any ($2))`,
      [runs.map(({ id }) => id), rows.length <= FEW_ROWS ? rows.map(employeeKeyOf) : null],
    );
    await visitInSlices(paid, ({ key, amountMinor }) => {
      const payment = paymentKey(key, amountMinor);
      earlier.unmatched.set(payment, (earlier.unmatched.get(payment) ?? 0) + 1);
      earlier.totals.set(key, earlier.paidTo(key) + amountMinor);
    });
    return earlier;
  }

  paidTo(employeeKey: string): bigint {
    return this.totals.get(employeeKey) ?? 0n;
  }

  /** Whether an earlier payment, not yet matched to a row, equals this one. */
  match(key: string): boolean {
    const times = this.unmatched.get(key);
    if (times) this.unmatched.set(key, times - 1);
    return Boolean(times);
  }
}

/** Says so if the same file was posted under another pay date in the last days, and never under this one. */
export async function lookalikeWarning(db: Queryable, run: Import, now: Date): Promise<string | undefined> {
  const twins = await db.query<{ payDate: string; committedAt: Date }>(
    `select pay_date as "payDate", committed_at as "committedAt" from imports
     where employer_id = $1 and fingerprint = $2 and committed_at is not null`,
    [run.employerId, run.fingerprint],
  );
  if (twins.some(({ payDate }) => payDate === run.payDate)) return undefined;
  const recent = twins.find(({ committedAt }) => committedAt > later(now, -LOOKALIKE_DAYS * DAY_MS));
  return (
    recent &&
    `The same amounts were paid to the same people in the last three days, for ${spellDate(recent.payDate)}.`
  );
}
