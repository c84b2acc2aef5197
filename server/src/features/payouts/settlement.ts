import type { FailureReason, TransactionStatus } from '@wallet/core/contract';
import { defineTable } from '../../db/table';
import type { Books } from '../../ledger/books';
import { deliveredBy } from '../../ledger/postings';
import { refund } from '../../ledger/refund';
import { advanced, type TransactionRow } from '../../ledger/transactions';
import type { PayoutState } from '../../providers/protocol';
import { type PayoutRow, payouts } from './payouts';

const saveStage = payouts.update('id', ['stage']);
const keepConflict = defineTable<{ payoutId: string; reportedStatus: string; receivedAt: Date }>(
  'payout_conflicts',
  {
    payoutId: 'uuid',
    reportedStatus: 'text',
    receivedAt: 'timestamptz',
  },
).upsert('on conflict do nothing');

/** Reports that cannot be a late or repeated account of how the payment ended. */
const CONTRADICTIONS: Record<TransactionStatus, PayoutState['status'][]> = {
  pending: [],
  completed: ['rejected', 'cancelled'],
  failed: ['completed', 'returned'],
  reversed: ['rejected', 'cancelled'],
};

function reasonOf({ status, reason }: PayoutState): FailureReason {
  if (status === 'cancelled') return 'CANCELLED';
  if (reason === 'ACCOUNT_NOT_FOUND' || reason === 'AMOUNT_REFUSED') return reason;
  return status === 'returned' ? 'RETURNED' : 'REJECTED';
}

function complete(books: Books, payment: TransactionRow): TransactionRow {
  const { currency, amountMinor } = deliveredBy(payment);
  books.post([
    { house: 'in_flight', currency, amountMinor: -amountMinor },
    { house: 'paid_out', currency, amountMinor },
  ]);
  return books.amend(advanced(payment, 'completed', books.now));
}

/** Applies what the network says. Reports may come late, twice or out of order; each refund happens once. */
export function applyReport(
  books: Books,
  payout: PayoutRow,
  stored: TransactionRow,
  report: PayoutState,
): void {
  if (CONTRADICTIONS[stored.status].includes(report.status)) {
    books.write(keepConflict, { payoutId: payout.id, reportedStatus: report.status, receivedAt: books.now });
    return;
  }
  let payment = stored;
  if (payment.status === 'pending') {
    if (payout.stage === 'submitting' && report.status !== 'cancelled') {
      payment = books.amend(advanced(payment, 'submitted', books.now));
      if (report.status === 'pending') books.write(saveStage, { id: payout.id, stage: 'submitted' });
    }
    if (report.status === 'pending') return;

    books.write(saveStage, { id: payout.id, stage: 'ended' });
    if (report.status === 'rejected' || report.status === 'cancelled') {
      const unseen = payout.stage !== 'cancelling';
      refund(
        books,
        { ...payment, unseen },
        { status: 'failed', reason: reasonOf(report), from: 'in_flight' },
      );
      return;
    }
    payment = complete(books, payment);
  }
  if (payment.status === 'completed' && report.status === 'returned') {
    refund(
      books,
      { ...payment, unseen: true },
      { status: 'reversed', reason: reasonOf(report), from: 'paid_out' },
    );
  }
}

/** Moves no money: the refund waits for the network to record the reference as cancelled. */
export function askToCancel(books: Books, payout: PayoutRow, payment: TransactionRow): void {
  if (payment.status !== 'pending' || payout.stage === 'cancelling') return;
  books.amend(advanced(payment, 'cancel_requested', books.now));
  books.write(saveStage, { id: payout.id, stage: 'cancelling' });
}
