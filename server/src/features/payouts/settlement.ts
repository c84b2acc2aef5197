import { defineTable } from '../../db/table';
import type { Books } from '../../ledger/books';
import { deliveredBy, type House } from '../../ledger/postings';
import { refund } from '../../ledger/refund';
import { advanced, type TransactionRow } from '../../ledger/transactions';
import type { PayoutState } from '../../providers/protocol';
import { found } from '../../refusal';
import { queueMail } from '../mail/outbox';
import { failureMail, type MailContext, type MailedReason } from './failureMail';
import type { PayoutCase } from './payoutCases';
import { moveToStage } from './payouts';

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

function reasonOf({ status, reason }: PayoutState): MailedReason {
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

/** Fails a pending payment or reverses a completed one. Unless they cancelled it, the owner gets an alert and a mail. */
export function giveBack(
  context: MailContext,
  books: Books,
  { payment: paid, owner }: PayoutCase,
  reason: MailedReason | 'CANCELLED',
): void {
  const payment = refund(
    books,
    { ...paid, unseen: reason !== 'CANCELLED' },
    paid.status === 'pending'
      ? { status: 'failed', reason, from: 'in_flight' }
      : { status: 'reversed', reason, from: 'paid_out' },
  );
  if (reason === 'CANCELLED') return;
  const account = found(books.findAccount(payment.userId, payment.creditAccountId));
  queueMail(books, failureMail(context, owner, { payment, account, reason }));
}

/** Applies what the network says. Reports may come late, twice or out of order; each refund happens once. */
export function applyReport(
  context: MailContext,
  books: Books,
  stored: PayoutCase,
  report: PayoutState,
): void {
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
    giveBack(context, books, { ...stored, payment }, byOwner ? 'CANCELLED' : reasonOf(report));
  }
}

/** Moves no money: the refund waits for the network to record the reference as cancelled. */
export function askToCancel(books: Books, { payout, payment }: PayoutCase): void {
  if (payment.status !== 'pending' || payout.stage === 'cancelling') return;
  books.amend(advanced(payment, 'cancel_requested', books.now));
  moveToStage(books, payout, 'cancelling');
}
