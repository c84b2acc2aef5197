import { createHash } from 'node:crypto';
import { DAY_MS, later } from '../../clock';
import type { Queryable } from '../../db/database';
import { spellDate } from './files/dates';
import type { Import } from './tables';

const LOOKALIKE_DAYS = 3;

export const ALREADY_PAID = 'An earlier run paid this amount for this pay date.';

export function paymentKey(employeeKey: string, amountMinor: bigint): string {
  return `${amountMinor} ${employeeKey}`;
}

export function fingerprintOf(paymentKeys: string[]): string {
  return createHash('sha256').update(paymentKeys.sort().join('\n')).digest('base64url');
}

/** What earlier runs paid for one pay date. Each payment excuses one row, since two equal checks can both be real. */
export class EarlierPayments {
  private constructor(private readonly unmatched: Map<string, number>) {}

  static async load(
    db: Queryable,
    { employerId, payDate }: Pick<Import, 'employerId' | 'payDate'>,
  ): Promise<EarlierPayments> {
    const paid = await db.query<{ key: string; amountMinor: bigint; times: number }>(
      `select employee_key as key, amount_minor as "amountMinor", count(*)::integer as times
       from imports, lateral (select * from import_rows where import_id = imports.id and outcome = 'pay' offset 0) as paid
       where employer_id = $1 and pay_date = $2 and committed_at is not null
       group by employee_key, amount_minor`,
      [employerId, payDate],
    );
    return new EarlierPayments(
      new Map(paid.map(({ key, amountMinor, times }) => [paymentKey(key, amountMinor), times])),
    );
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
