import { defineTable } from '../../db/table';
import type { Books } from '../../ledger/books';
import { deliveredBy, type House } from '../../ledger/postings';
import { refund } from '../../ledger/refund';
import { advanced, type TransactionRow } from '../../ledger/transactions';
import type { PayoutState } from '../../providers/protocol';
import { found } from '../../refusal';
import { isFullyCredited, tellOfReturnedCredit } from '../cases/credits';
import { moneyOf } from '../messages/kinds';
import { tell } from '../messages/tell';
import type { About } from '../messages/tables';
import { followUp } from './aftermath';
import type { LoadedPayout } from './loadedPayouts';
import { cancelTooLate, paymentFailed, type ToldReason, type Whom } from './messages';
import { moveToStage, nextRecheck, topicsOf } from './payouts';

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

function aboutOf({ id, counterpartyId, details: { bill } }: TransactionRow): About {
  return {
    transactionId: id,
    ...(bill && { payeeId: counterpartyId ?? undefined, category: bill.category }),
  };
}

/** A message never holds the full account number. */
function whomOf({ details: { counterpartyName = '', bill } }: TransactionRow): Whom {
  return {
    recipient: counterpartyName,
    bill: bill && { accountLast4: bill.accountLast4, beneficiaryName: bill.beneficiaryName },
  };
}

function deliver(books: Books, payment: TransactionRow): TransactionRow {
  moveDelivered(books, payment, 'in_flight', 'paid_out');
  return books.amend(advanced(payment, 'completed', books.now));
}

/** Ends a pending payment as paid. An owner who had asked to cancel it is told. */
export function complete(books: Books, { payout, payment }: LoadedPayout): void {
  moveToStage(books, payout, 'ended', nextRecheck(books.now, books.now));
  followUp(books, payout, deliver(books, payment));
  if (payout.stage !== 'cancelling') return;
  tell(books, cancelTooLate, {
    userId: payment.userId,
    about: aboutOf(payment),
    facts: { ...whomOf(payment), sent: moneyOf(payout) },
  });
}

/** Fails a pending payment or reverses a completed one. Unless they cancelled it, the owner is told. */
export function giveBack(
  books: Books,
  { payment: paid, payout }: LoadedPayout,
  reason: ToldReason | 'CANCELLED',
): TransactionRow {
  const payment = refund(
    books,
    paid,
    paid.status === 'pending'
      ? { status: 'failed', reason, from: 'in_flight' }
      : { status: 'reversed', reason, from: 'paid_out' },
  );
  followUp(books, payout, payment);
  if (reason === 'CANCELLED') return payment;
  tell(books, paymentFailed, {
    userId: payment.userId,
    about: aboutOf(payment),
    facts: {
      ...whomOf(payment),
      returned: payment.status === 'reversed',
      reason,
      sent: moneyOf(payout),
      refund: found(payment.details.refund),
    },
    // Its owner has had the money back before, and may have paid again with it.
    ...(isFullyCredited(paid) ? { read: true } : { topics: topicsOf(payment, payout.destination) }),
  });
  tellOfReturnedCredit(books, paid, payment);
  return payment;
}

/** The payment with what the report adds to its receipt. */
function annotated(
  books: Books,
  { payout, payment: before }: LoadedPayout,
  report: PayoutState,
): TransactionRow {
  const { status, confirmation } = report;
  let payment = before;
  if (payout.stage === 'submitting' && status !== 'cancelled')
    payment = advanced(payment, 'submitted', books.now);
  if (confirmation && !payment.details.confirmation && payment.status !== 'failed')
    payment = { ...payment, details: { ...payment.details, confirmation } };
  return payment === before ? before : books.amend(payment);
}

/**
 * Applies what the network says. Reports may come late, twice or out of order; each refund happens once.
 * Gives the payment if this report refunded it.
 */
export function applyReport(
  books: Books,
  stored: LoadedPayout,
  report: PayoutState,
): TransactionRow | undefined {
  const { payout } = stored;
  const { status } = report;
  const payment = annotated(books, stored, report);

  if (status === 'pending') {
    if (payout.stage === 'submitting') moveToStage(books, payout, 'submitted');
    return undefined;
  }
  if (status === 'completed' && payment.status === 'pending') {
    complete(books, { payout, payment });
    return undefined;
  }
  moveToStage(books, payout, 'ended');
  if (contradicts(report, payment)) {
    books.write(keepConflict, { payoutId: payout.id, reportedStatus: status, receivedAt: books.now });
    return undefined;
  }
  if (payment.status === 'pending') {
    const byOwner = status === 'cancelled' && payout.stage === 'cancelling';
    const paid = status === 'returned' ? deliver(books, payment) : payment;
    return giveBack(books, { payout, payment: paid }, byOwner ? 'CANCELLED' : reasonOf(report));
  }
  const returned = payment.status === 'completed' && status === 'returned';
  return returned ? giveBack(books, { payout, payment }, reasonOf(report)) : undefined;
}

/** Moves no money: the refund waits for the network to record the reference as cancelled. Gives whether it is news. */
export function askToCancel(books: Books, { payout, payment }: LoadedPayout): boolean {
  if (payment.status !== 'pending' || payout.stage === 'cancelling') return false;
  books.amend(advanced(payment, 'cancel_requested', books.now));
  moveToStage(books, payout, 'cancelling');
  return true;
}
