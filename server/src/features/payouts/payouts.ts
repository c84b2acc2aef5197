import type { Queryable } from '../../db/database';
import { type JobTable, restartedBackOff } from '../../db/dueRows';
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

export type PayoutStage = Pick<PayoutRow, 'id' | 'stage'>;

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

export const UNFINISHED_PAYOUTS: JobTable = {
  name: 'payouts',
  columns: payouts.columns,
  unfinished: `stage <> 'ended'`,
  firstRetrySeconds: 3,
  longestRetrySeconds: 300,
};

const saveStage = tableWriter<PayoutStage>(
  'payouts',
  `update payouts set stage = ($2::text[])[array_position($1::uuid[], id)], ${restartedBackOff(UNFINISHED_PAYOUTS)}
     where id = any ($1::uuid[])`,
  (rows) => [rows.map(({ id }) => id), rows.map(({ stage }) => stage)],
);

export function payoutsById(db: Queryable, ids: string[]): Promise<PayoutRow[]> {
  return db.query(`${payouts.select} where id = any ($1::uuid[])`, [ids]);
}

/** A new stage starts its back-off afresh, so a long outage before it does not delay the first poll or a cancel. */
export function moveToStage(books: Books, payout: PayoutStage, stage: PayoutRow['stage']): void {
  if (payout.stage !== stage) books.write(saveStage, { id: payout.id, stage });
}

/** A message that asks for a payment is settled by one to the same payee or recipient, or to the same account. */
export function paidTopic(whom: string | PayoutRow['destination']): string {
  if (typeof whom === 'string') return `paid:${whom}`;
  return paidTopic('billerId' in whom ? `${whom.billerId}:${whom.accountNumber}` : whom.partnerUserRef);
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
