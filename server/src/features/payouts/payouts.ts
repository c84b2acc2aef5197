import { defineTable } from '../../db/table';
import type { Books } from '../../ledger/books';
import { deliveredBy, linesBetween } from '../../ledger/postings';
import type { TransactionRow } from '../../ledger/transactions';
import type { PayoutOrder } from '../../providers/protocol';
import type { Terms } from '../fx/quotes';

export type NetworkName = 'billers' | 'partner';

/** Money on its way out through a network. Its id is its transaction's, and is the reference that the network gets. */
export interface PayoutRow {
  id: string;
  userId: string;
  network: NetworkName;
  destination: PayoutOrder['destination'];
  amountMinor: bigint;
  currency: string;
  stage: 'submitting' | 'submitted' | 'cancelling' | 'ended';
  createdAt: Date;
}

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

/** Debits the account into the money in flight, and commits the job that will pay it out. */
export function startPayout(
  books: Books,
  terms: Terms & Pick<TransactionRow, 'type' | 'idempotencyKey'>,
  route: Pick<PayoutRow, 'network' | 'destination'>,
): TransactionRow {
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
  return payment;
}
