import { DAY_MS, later } from '../../clock';
import type { Queryable } from '../../db/database';
import { defineTable, tableWriter } from '../../db/table';
import type { Books, NewTransaction } from '../../ledger/books';
import { deliveredBy, linesBetween } from '../../ledger/postings';
import type { TransactionRow } from '../../ledger/transactions';
import type { PayoutOrder } from '../../providers/protocol';
import { settle } from '../messages/tell';

export type NetworkName = 'billers' | 'partner';

/** Money on its way out through a network. Its id is its transaction's, and is the reference that the network gets. */
export interface PayoutRow {
  id: string;
  userId: string;
  network: NetworkName;
  destination: PayoutOrder['destination'];
  amountMinor: bigint;
  currency: string;
  /** What the worker does next: submit, poll, cancel, or nothing. */
  stage: 'submitting' | 'submitted' | 'cancelling' | 'ended';
  createdAt: Date;
}

type PayoutStage = Pick<PayoutRow, 'id' | 'stage'>;

export const payouts = defineTable<PayoutRow>('payouts', {
  id: 'uuid',
  userId: 'uuid',
  network: 'text',
  destination: 'jsonb',
  amountMinor: 'bigint',
  currency: 'text',
  stage: 'text',
  createdAt: 'timestamptz',
});

export const FIRST_RETRY_SECONDS = 3;
/** After these many days a completed payout is asked about again, in case the notice of its return was lost. */
const RECHECK_DAYS = [1, 7, 30];

export function nextRecheck(completedAt: Date, now: Date): Date | null {
  return RECHECK_DAYS.map((days) => later(completedAt, days * DAY_MS)).find((at) => at > now) ?? null;
}

const saveStage = tableWriter<PayoutStage & { recheckAt: Date | null }>(
  'payouts',
  `update payouts set stage = given.stage, recheck_at = given.recheck_at, attempts = 1,
     calling_until = case when given.stage <> 'ended' then calling_until end,
     next_attempt_at = now() + make_interval(secs => case given.stage when 'ended' then 0 else ${FIRST_RETRY_SECONDS} end)
   from unnest($1::uuid[], $2::text[], $3::timestamptz[]) as given (id, stage, recheck_at)
   where payouts.id = any ($1::uuid[]) and payouts.id = given.id`,
  (rows) => [
    rows.map(({ id }) => id),
    rows.map(({ stage }) => stage),
    rows.map(({ recheckAt }) => recheckAt),
  ],
);

export function payoutsById(db: Queryable, ids: string[]): Promise<PayoutRow[]> {
  return db.query(`${payouts.select} where id = any ($1::uuid[])`, [ids]);
}

/** A new stage starts its back-off afresh, so a long outage before it does not delay the first poll or a cancel. */
export function moveToStage(
  books: Books,
  payout: PayoutStage,
  stage: PayoutRow['stage'],
  recheckAt: Date | null = null,
): void {
  if (payout.stage !== stage) books.write(saveStage, { id: payout.id, stage, recheckAt });
}

const bringForward = tableWriter<{ id: string; now: Date }>(
  'payouts',
  `update payouts set attempts = 0, next_attempt_at = now(), recheck_at = case when stage = 'ended' then asked.at end
   from unnest($1::uuid[], $2::timestamptz[]) as asked (id, at) where payouts.id = asked.id`,
  (rows) => [rows.map(({ id }) => id), rows.map(({ now }) => now)],
);

/** Has the network asked about this transaction at once, whether or not it has ended. Any other id changes nothing. */
export function askNetworkAgain(books: Books, transactionId: string): void {
  books.write(bringForward, { id: transactionId, now: books.now });
}

/** Payments belong to a biller and a full account number. The database makes the same key. */
export function billerAccountOf({
  billerId,
  accountNumber,
}: {
  billerId: string;
  accountNumber: string;
}): string {
  return `${billerId}:${accountNumber}`;
}

/** A biller's id may hold a colon; an account number cannot. */
export function partsOfBillerAccount(billerAccount: string): { billerId: string; accountNumber: string } {
  const colon = billerAccount.lastIndexOf(':');
  return { billerId: billerAccount.slice(0, colon), accountNumber: billerAccount.slice(colon + 1) };
}

/** A message that asks for a payment is settled by one to the same payee or recipient, or to the same account. */
export function paidTopic(whom: string | PayoutRow['destination']): string {
  if (typeof whom === 'string') return `paid:${whom}`;
  return paidTopic('billerId' in whom ? billerAccountOf(whom) : whom.partnerUserRef);
}

export function topicsOf(
  { counterpartyId }: TransactionRow,
  destination: PayoutRow['destination'],
): string[] {
  return [destination, ...(counterpartyId ? [counterpartyId] : [])].map(paidTopic);
}

/** Debits the account into the money in flight, and commits the job that will pay it out. */
export function startPayout(
  books: Books,
  terms: NewTransaction & { debitAccountId: string },
  route: Pick<PayoutRow, 'network' | 'destination'>,
): TransactionRow {
  books.requireOpenWallet(terms.userId);
  const payment = books.draft({ ...terms, status: 'pending' });
  const { id, userId, amountMinor, feeMinor } = payment;
  payment.externalRef = id;
  books.post(
    [
      {
        account: books.account(userId, terms.debitAccountId),
        transactionId: id,
        amountMinor: -(amountMinor + feeMinor),
      },
      ...linesBetween(payment),
      { house: 'in_flight', ...deliveredBy(payment) },
    ],
    [payment],
  );
  books.write(payouts.insert, {
    id,
    userId,
    ...route,
    ...deliveredBy(payment),
    stage: 'submitting',
    createdAt: books.now,
  });
  for (const topic of topicsOf(payment, route.destination)) settle(books, userId, topic);
  return payment;
}
