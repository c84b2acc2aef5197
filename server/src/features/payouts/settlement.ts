import { defineTable } from '../../db/table';
import type { Books } from '../../ledger/books';
import { deliveredBy, type House } from '../../ledger/postings';
import { refund } from '../../ledger/refund';
import { advanced, type TransactionRow } from '../../ledger/transactions';
import type { PayoutState } from '../../providers/protocol';
import { found } from '../../refusal';
import { moneyOf } from '../messages/kinds';
import { tell } from '../messages/tell';
import type { LoadedPayout } from './loadedPayouts';
import { paymentFailed, type ToldReason } from './messages';
import { moveToStage, topicsOf } from './payouts';

const keepConflict = defineTable<{ payoutId: string; reportedStatus: string; receivedAt: Date }>(
  'payout_conflicts',
  {
    payoutId: 'uuid',
    reportedStatus: 'text',
    receivedAt: 'timestamptz',
  },
).upsert('on conflict do nothing');

/** Whether the report cannot be a late or repeated account of how the payment ended. */
function contradicts({ status }: PayoutState, payment: TransactionRow): boolean {
  if (status === 'pending' || payment.status === 'pending') return false;
  const heldAsNeverPaid = payment.status === 'failed' || payment.details.failureReason === 'OPERATOR';
  return heldAsNeverPaid !== (status === 'rejected' || status === 'cancelled');
}

function reasonOf({ status, reason }: PayoutState): ToldReason {
  if (reason === 'ACCOUNT_NOT_FOUND' || reason === 'AMOUNT_REFUSED') return reason;
  return status === 'returned' ? 'RETURNED' : 'REJECTED';
}

/** Moves what the payment delivers from one house account to another. */
export function moveDelivered(books: Books, payment: TransactionRow, from: House, to: House): void {
  const { currency, amountMinor } = deliveredBy(payment);
  books.post([
    { house: from, currency, amountMinor: -amountMinor },
    { house: to, currency, amountMinor },
  ]);
}

export function complete(books: Books, payment: TransactionRow): TransactionRow {
  moveDelivered(books, payment, 'in_flight', 'paid_out');
  return books.amend(advanced(payment, 'completed', books.now));
}

/** Fails a pending payment or reverses a completed one. Unless they cancelled it, the owner is told. */
export function giveBack(
  books: Books,
  { payment: paid, payout }: LoadedPayout,
  reason: ToldReason | 'CANCELLED',
): void {
  const payment = refund(
    books,
    paid,
    paid.status === 'pending'
      ? { status: 'failed', reason, from: 'in_flight' }
      : { status: 'reversed', reason, from: 'paid_out' },
  );
  if (reason === 'CANCELLED') return;
  const { id, userId, status, counterpartyId, details } = payment;
  const { bill, counterpartyName: recipient = '' } = details;
  tell(books, paymentFailed, {
    userId,
    about: {
      transactionId: id,
      ...(bill && { payeeId: counterpartyId ?? undefined, category: bill.category }),
    },
    facts: {
      returned: status === 'reversed',
      reason,
      recipient,
      bill,
      sent: moneyOf(payout),
      refund: found(details.refund),
    },
    topics: topicsOf(payment, payout.destination),
  });
}

/** Applies what the network says. Reports may come late, twice or out of order; each refund happens once. */
export function applyReport(books: Books, stored: LoadedPayout, report: PayoutState): void {
  const { payout } = stored;
  const { status } = report;
  let { payment } = stored;

  if (payout.stage === 'submitting' && status !== 'cancelled') {
    payment = books.amend(advanced(payment, 'submitted', books.now));
    if (status === 'pending') moveToStage(books, payout, 'submitted');
  }
  if (status === 'pending') return;
  moveToStage(books, payout, 'ended');

  if (contradicts(report, payment)) {
    books.write(keepConflict, { payoutId: payout.id, reportedStatus: status, receivedAt: books.now });
    return;
  }
  if (payment.status === 'pending' && (status === 'completed' || status === 'returned')) {
    payment = complete(books, payment);
  }
  if (payment.status === 'pending' || (payment.status === 'completed' && status === 'returned')) {
    const byOwner = status === 'cancelled' && payout.stage === 'cancelling';
    giveBack(books, { ...stored, payment }, byOwner ? 'CANCELLED' : reasonOf(report));
  }
}

/** Moves no money: the refund waits for the network to record the reference as cancelled. */
export function askToCancel(books: Books, { payout, payment }: LoadedPayout): void {
  if (payment.status !== 'pending' || payout.stage === 'cancelling') return;
  books.amend(advanced(payment, 'cancel_requested', books.now));
  moveToStage(books, payout, 'cancelling');
}
