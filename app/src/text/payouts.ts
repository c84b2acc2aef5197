import type { TimelineStep, Transaction } from '@wallet/core/contract';
import { daysFromToday } from './dates';

/** Money that leaves through an outside network, and so can be pending, cancelled or sent back. */
export type Payout = Transaction & { type: 'bill' | 'xborder' };

/** An adjustment has the type of the payment that it corrects, but goes through no network. */
export function isPayout(transaction: Transaction): transaction is Payout {
  return !transaction.adjustment && (transaction.type === 'bill' || transaction.type === 'xborder');
}

/** US remittance rules cover what is paid to another country. */
export function goesAbroad(transaction: Transaction): boolean {
  return isPayout(transaction) && transaction.bill?.country !== 'US';
}

export function hasStep({ timeline }: Transaction, wanted: TimelineStep['step']): boolean {
  return timeline.some(({ step }) => step === wanted);
}

export function isCancelling(transaction: Transaction): boolean {
  return transaction.status === 'pending' && hasStep(transaction, 'cancel_requested');
}

export function isLate({ dateAvailable }: Transaction): boolean {
  return dateAvailable !== undefined && daysFromToday(dateAvailable) < 0;
}

/** What the other side gets, in its own currency. */
export function delivered(transaction: Transaction): Pick<Transaction, 'amountMinor' | 'currency'> {
  return {
    amountMinor: transaction.counterAmountMinor ?? transaction.amountMinor,
    currency: transaction.counterCurrency ?? transaction.currency,
  };
}
