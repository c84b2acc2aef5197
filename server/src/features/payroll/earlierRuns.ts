import { createHash } from 'node:crypto';
import { DAY_MS, later } from '../../clock';
import type { Queryable } from '../../db/database';
import { wasReleased } from '../employers/claims';
import { spellDate } from '../sheets/dates';
import { visitInBatches } from './pacing';
import type { Run, SimilarRun } from './tables';

const NEAR_DAYS = 7;
const SAME_FILE_DAYS = 3;
/** Up to here, asking for the file's own employees is cheaper than reading a whole earlier run. */
const FEW_ROWS = 50;
const STANDING = 'employer_id = $1 and committed_at is not null and returned_minor < total_minor';

export const ALREADY_PAID = 'An earlier run paid this amount for this pay date.';

export interface Payment {
  employeeKey: string;
  amountMinor: bigint;
}

interface PaidRow extends Payment {
  importId: string;
  /** Set if the wallet's claim has been released since. */
  releasedEmail: string | null;
}

export const paymentKey = ({ employeeKey, amountMinor }: Payment): string => `${amountMinor} ${employeeKey}`;

export function fingerprintOf(paymentKeys: string[]): string {
  return createHash('sha256').update(paymentKeys.sort().join('\n')).digest('base64url');
}

const increase = (counts: Map<string, number>, key: string, by = 1): unknown =>
  counts.set(key, (counts.get(key) ?? 0) + by);

/** At least the rows that these runs paid to the employees of `payments`. */
function paidRowsOf(
  db: Queryable,
  employerId: string,
  runIds: string[],
  payments: Payment[],
): Promise<PaidRow[]> {
  return db.query(
    `select import_id as "importId", employee_key as "employeeKey", amount_minor as "amountMinor",
       case when ${wasReleased('paid', '$1')} then (select email from users where id = user_id) end as "releasedEmail"
     from import_rows as paid
     where import_id = any ($2::uuid[]) and outcome = 'pay' and ($3::text[] is null or employee_key = any ($3))`,
    [employerId, runIds, payments.length <= FEW_ROWS ? payments.map(({ employeeKey }) => employeeKey) : null],
  );
}

/** What earlier runs paid for one pay date. Each payment excuses one row, since two equal checks can both be real. */
export class EarlierPayments {
  private readonly unmatched = new Map<string, number>();
  private readonly totals = new Map<string, bigint>();
  private readonly misdirected = new Map<string, PaidRow[]>();

  /** `runCount` only grows, so it tells whether the date has had a run since. */
  private constructor(readonly runCount: number) {}

  static async load(
    db: Queryable,
    run: Pick<Run, 'employerId' | 'payDate'>,
    payments: Payment[],
  ): Promise<EarlierPayments> {
    const runs = await db.query<{ id: string; cancelledAt: Date | null }>(
      `select id, cancelled_at as "cancelledAt" from imports
       where employer_id = $1 and pay_date = $2 and committed_at is not null`,
      [run.employerId, run.payDate],
    );
    const earlier = new EarlierPayments(runs.length);
    const standing = runs.flatMap(({ id, cancelledAt }) => (cancelledAt ? [] : id));
    if (standing.length > 0)
      await visitInBatches(await paidRowsOf(db, run.employerId, standing, payments), (paid) =>
        earlier.add(paid),
      );
    return earlier;
  }

  paidTo(employeeKey: string): bigint {
    return this.totals.get(employeeKey) ?? 0n;
  }

  /** Payments to wallets whose claim was released. They do not count as paid to the entry's next holder. */
  toReleasedWallets(employeeKey: string): PaidRow[] {
    return this.misdirected.get(employeeKey) ?? [];
  }

  /** Whether an earlier payment, not yet matched to a row, equals this one. */
  match(payment: Payment): boolean {
    const key = paymentKey(payment);
    if (!this.unmatched.get(key)) return false;
    increase(this.unmatched, key, -1);
    return true;
  }

  private add(paid: PaidRow): void {
    const { employeeKey, amountMinor } = paid;
    if (paid.releasedEmail) {
      this.misdirected.set(employeeKey, [...this.toReleasedWallets(employeeKey), paid]);
    } else {
      increase(this.unmatched, paymentKey(paid));
      this.totals.set(employeeKey, this.paidTo(employeeKey) + amountMinor);
    }
  }
}

type Comparable = Pick<Run, 'employerId' | 'payDate' | 'fingerprint'>;
type OtherRun = Pick<Run, 'id' | 'payDate' | 'rowCount'>;
const OTHER_RUNS = `select id, pay_date as "payDate", row_count as "rowCount" from imports where ${STANDING}`;

/** Runs of the last days with the very same rows, unless this date has had those rows too. */
async function sameFileRuns(db: Queryable, run: Comparable, now: Date): Promise<SimilarRun[]> {
  const twins = await db.query<OtherRun>(
    `${OTHER_RUNS} and fingerprint = $2 and (committed_at > $3 or pay_date = $4)`,
    [run.employerId, run.fingerprint, later(now, -SAME_FILE_DAYS * DAY_MS), run.payDate],
  );
  if (twins.some(({ payDate }) => payDate === run.payDate)) return [];
  return twins.map(({ id, payDate }) => ({
    id,
    payDate,
    reason: `The same amounts were posted for the same people in the last three days, for ${spellDate(payDate)}.`,
  }));
}

async function nearRuns(db: Queryable, run: Comparable, payments: Payment[]): Promise<SimilarRun[]> {
  const near = await db.query<OtherRun>(
    `${OTHER_RUNS} and pay_date <> $2 and pay_date > $2::date - ${NEAR_DAYS} and pay_date < $2::date + ${NEAR_DAYS}
     order by committed_at desc`,
    [run.employerId, run.payDate],
  );
  if (near.length === 0) return [];
  const times = new Map<string, number>();
  await visitInBatches(payments, (payment) => increase(times, paymentKey(payment)));
  const mostTimes = [...times.values()].reduce((most, each) => Math.max(most, each));
  const longEnough = near
    .filter(({ rowCount }) => 2 * rowCount * mostTimes > payments.length)
    .map(({ id }) => id);

  const shared = new Map<string, number>();
  for (const runIds of payments.length <= FEW_ROWS ? [longEnough] : longEnough.map((id) => [id])) {
    const counted = new Set<string>();
    await visitInBatches(await paidRowsOf(db, run.employerId, runIds, payments), (paid) => {
      const key = paymentKey(paid);
      if (paid.releasedEmail || !times.has(key) || counted.has(paid.importId + key)) return;
      counted.add(paid.importId + key);
      increase(shared, paid.importId, times.get(key));
    });
  }
  return near.flatMap(({ id, payDate }) => {
    const count = shared.get(id) ?? 0;
    const rows =
      payments.length === 1 ? 'This payment has' : `${count} of these ${payments.length} payments have`;
    const reason = `${rows} the same employee and amount as the run for ${spellDate(payDate)}.`;
    return 2 * count > payments.length ? { id, payDate, reason } : [];
  });
}

/** Runs under another pay date that these payments may repeat. */
export async function similarRuns(
  db: Queryable,
  run: Comparable,
  payments: Payment[],
  now: Date,
): Promise<SimilarRun[]> {
  if (payments.length === 0) return [];
  return (await Promise.all([nearRuns(db, run, payments), sameFileRuns(db, run, now)])).flat();
}
