import { later } from '../../clock';
import type { Queryable } from '../../db/database';
import { LAG_MS } from './sightings';

/** A payment to a biller account that is pending or completed, and that the operator has not credited in full. */
export interface BillPayment {
  id: string;
  userId: string;
  billerAccount: string;
  /** In the biller's currency. */
  amountMinor: number;
  status: 'pending' | 'cancelling' | 'completed';
  createdAt: Date;
}

export type Payer = Pick<BillPayment, 'userId' | 'billerAccount'>;

// `limit` keeps the planner to one index probe for each payout, however small the table was when it planned.
const NOT_REFUNDED = `
  select payouts.id, payouts.user_id as "userId", biller_account as "billerAccount", payouts.amount_minor as "amountMinor",
    case when status = 'pending' and stage = 'cancelling' then stage else status end as status,
    payouts.created_at as "createdAt"
  from payouts, lateral (
    select status, coalesce((details ->> 'creditedMinor')::bigint, 0) >= amount_minor + fee_minor as credited
    from transactions where id = payouts.id limit 1) as payment
  where status in ('pending', 'completed') and not credited`;

const OF_PAYER = `${NOT_REFUNDED} and biller_account = payer.account and payouts.user_id = payer.user_id`;

/** Each payer's that are pending or could be toward the standing bill, and the last that completed. */
const ofPayers = (payers: string): string => `
  select payment.* from (${payers}) as payer (user_id, account)
  left join biller_accounts on biller_accounts.id = payer.account,
  lateral (
    ${OF_PAYER} and (stage <> 'ended' or payouts.created_at >=
      least($1, to_timestamp((seen #>> '{bills,0,firstSeenMs}')::bigint / 1000)) - interval '${LAG_MS} milliseconds')
    union (${OF_PAYER} and status = 'completed' order by payouts.created_at desc limit 1)
  ) as payment`;

async function read(db: Queryable, sql: string, params: unknown[]): Promise<BillPayment[]> {
  const rows = await db.query<Omit<BillPayment, 'amountMinor'> & { amountMinor: bigint }>(
    `${sql} order by "createdAt" desc, id desc`,
    params,
  );
  return rows.map((row) => ({ ...row, amountMinor: Number(row.amountMinor) }));
}

const TO_PAYEES = ofPayers(
  'select user_id, biller_account from payees where id = any ($2::uuid[]) and not removed',
);
const BY_PAYERS = ofPayers('select distinct * from unnest($2::uuid[], $3::text[])');

/** The owners' payments to these payees' biller accounts, newest first. */
export async function paymentsToPayees(db: Queryable, payeeIds: string[], now: Date): Promise<BillPayment[]> {
  return payeeIds.length === 0 ? [] : read(db, TO_PAYEES, [now, payeeIds]);
}

export function paymentsBy(db: Queryable, payers: Payer[], now: Date): Promise<BillPayment[]> {
  return read(db, BY_PAYERS, [
    now,
    payers.map(({ userId }) => userId),
    payers.map(({ billerAccount }) => billerAccount),
  ]);
}

/** Every wallet's payments to these payees' biller accounts that a biller may not show yet, newest first. */
export function latelyPaidByAnyone(db: Queryable, payeeIds: string[], now: Date): Promise<BillPayment[]> {
  return read(
    db,
    `${NOT_REFUNDED} and (stage <> 'ended' or payouts.created_at > $1)
       and biller_account = any (array(select biller_account from payees where id = any ($2::uuid[])))`,
    [later(now, -LAG_MS), payeeIds],
  );
}

export function sumOf(amounts: readonly { amountMinor: number }[]): number {
  return amounts.reduce((sum, { amountMinor }) => sum + amountMinor, 0);
}
