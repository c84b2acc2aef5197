import type { Plan, PlanEnding, PlanKind, PlanReason, PlanRun } from '@wallet/core/contract';
import type { Queryable } from '../../db/database';
import { defineTable, tableWriter } from '../../db/table';

export type PlanPayee = Extract<Plan, { kind: 'autopay' }>['payee'];

export interface Obstacle {
  reason: PlanReason;
  /** In the currency of the account that pays. */
  shortMinor?: number | undefined;
}

/** How far a plan has come with the occurrence at hand. */
export interface Progress {
  occurrence: string;
  /** The day from which a bill is paid. */
  date?: string | undefined;
  payBy?: string | undefined;
  amountMinor?: number | undefined;
  waiting?: (Obstacle & { since: string; told: boolean }) | undefined;
}

export interface PlanRow {
  id: string;
  userId: string;
  kind: PlanKind;
  status: Plan['status'];
  payeeId: string | null;
  /** Kept for when the payee is gone. */
  payee: PlanPayee | null;
  /** The account that pays. */
  accountId: string;
  toAccountId: string | null;
  fromCurrency: string;
  toCurrency: string;
  /** Autopay's is its maximum. A bill plan's is in `toCurrency`, any other in `fromCurrency`. */
  amountMinor: bigint | null;
  percent: number | null;
  targetRate: string | null;
  date: string | null;
  monthly: boolean;
  /** A scheduled bill's next date. */
  dueOn: string | null;
  skipsNext: boolean;
  pausedBecause: 'accountNotFound' | null;
  endedBecause: PlanEnding | null;
  progress: Progress | null;
  /** Only to judge what share of a wage to keep for it while rates are down. */
  lastMidRate: string | null;
  wakeAt: Date | null;
  /** From then on, its payee is looked up before it runs. */
  lookUpAt: Date | null;
  wantsRate: string | null;
  activeSince: Date;
  createdAt: Date;
}

export const plans = defineTable<PlanRow>('plans', {
  id: 'uuid',
  userId: 'uuid',
  kind: 'text',
  status: 'text',
  payeeId: 'uuid',
  payee: 'json',
  accountId: 'uuid',
  toAccountId: 'uuid',
  fromCurrency: 'text',
  toCurrency: 'text',
  amountMinor: 'bigint',
  percent: 'integer',
  targetRate: 'numeric',
  date: 'date',
  monthly: 'boolean',
  dueOn: 'date',
  skipsNext: 'boolean',
  pausedBecause: 'text',
  endedBecause: 'text',
  progress: 'json',
  lastMidRate: 'numeric',
  wakeAt: 'timestamptz',
  lookUpAt: 'timestamptz',
  wantsRate: 'numeric',
  activeSince: 'timestamptz',
  createdAt: 'timestamptz',
});

const CHANGING =
  `status payee account_id to_account_id from_currency to_currency amount_minor percent target_rate date
  monthly due_on skips_next paused_because ended_because progress last_mid_rate look_up_at wants_rate active_since
  wake_at attempts next_attempt_at`.split(/\s+/);

/** Also ends the row's lease. It takes each plan once a commit. */
export const savePlans = plans.upsert(
  `on conflict (id) do update set ${CHANGING.map((column) => `${column} = excluded.${column}`).join(', ')}`,
);

/** Those that have not ended, or that ended and have yet to be tidied up. Oldest first. */
export function livePlansOf(db: Queryable, userIds: readonly string[]): Promise<PlanRow[]> {
  return db.query(
    `${plans.select} where user_id = any ($1::uuid[]) and (status <> 'ended' or wake_at is not null) order by seq`,
    [userIds],
  );
}

export function plansById(db: Queryable, ids: readonly string[]): Promise<PlanRow[]> {
  return db.query(`${plans.select} where id = any ($1::uuid[])`, [ids]);
}

export interface RunRow {
  id: string;
  planId: string;
  occurrence: string;
  outcome: PlanRun['outcome'];
  reason: PlanReason | null;
  transactionId: string | null;
  createdAt: Date;
}

export const planRuns = defineTable<RunRow>('plan_runs', {
  id: 'uuid',
  planId: 'uuid',
  occurrence: 'text',
  outcome: 'text',
  reason: 'text',
  transactionId: 'uuid',
  createdAt: 'timestamptz',
});

/** More than can share a bill or a date with the occurrence at hand. Behind that stands the unique key. */
const RUNS_REMEMBERED = 6;

/** Each plan's newest first. */
export function latestRunsOf(db: Queryable, userIds: readonly string[]): Promise<RunRow[]> {
  return db.query(
    `select latest.* from plans, lateral (
       ${planRuns.select} where plan_id = plans.id order by seq desc limit ${RUNS_REMEMBERED}) as latest
     where user_id = any ($1::uuid[]) and status <> 'ended'`,
    [userIds],
  );
}

export interface PaydayRow {
  /** The wage's. */
  id: string;
  userId: string;
  payDate: string;
  wageMinor: bigint;
  /** By what was owed on the card, by waiting bills, and by the plans that have paid. */
  takenMinor: bigint;
  billsServed: boolean;
  /** Those that still have a turn, oldest first. */
  planIds: string[];
  createdAt: Date;
}

export interface OpenPayday extends PaydayRow {
  reversedMinor: bigint;
  /** The plans that have paid for this pay date, or whose user skipped it. */
  doneWithDate: string[];
}

export const paydays = defineTable<PaydayRow>('paydays', {
  id: 'uuid',
  userId: 'uuid',
  payDate: 'date',
  wageMinor: 'bigint',
  takenMinor: 'bigint',
  billsServed: 'boolean',
  planIds: 'json',
  createdAt: 'timestamptz',
});

export const savePaydays = paydays.update('id', ['takenMinor', 'billsServed', 'planIds']);

export const closePaydays = tableWriter<PaydayRow>(
  'paydays',
  'delete from paydays where id = any ($1::uuid[])',
  (rows) => [rows.map(({ id }) => id)],
);

/** Oldest first. */
export function openPaydaysOf(db: Queryable, userIds: readonly string[]): Promise<OpenPayday[]> {
  return db.query(
    `select ${paydays.columns},
       (select coalesce(sum(amount_minor), 0)::bigint from transactions
        where user_id = paydays.user_id and type = 'payroll' and adjustment = 'wageReversal'
          and details ->> 'correctsId' = paydays.id::text) as "reversedMinor",
       array(select plan_id::text from json_array_elements_text(plan_ids) as waiting (id)
             join plan_runs on plan_id = waiting.id::uuid
             where occurrence = pay_date::text and outcome in ('paid', 'skipped')) as "doneWithDate"
     from paydays where user_id = any ($1::uuid[]) order by seq`,
    [userIds],
  );
}
