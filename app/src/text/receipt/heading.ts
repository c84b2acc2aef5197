import type { Transaction } from '@wallet/core/contract';
import type { IconName } from '../../theme/icons';
import { delivered, hasStep, isCancelling, isLate, isPayout, type Payout } from '../payouts';
import { summarize } from '../transactionSummary';
import { blanksOf, nameOfAccount, type ReceiptContext } from './context';

/** Answers "is it paid, and if not, where is my money?". */
export interface ReceiptHeading {
  icon: IconName;
  headline: string;
  detail: string;
}

type Refund = NonNullable<Transaction['refund']>;

function refundHeading(transaction: Transaction, refund: Refund, context: ReceiptContext): ReceiptHeading {
  const { t, money } = context;
  const { type, failureReason = 'REJECTED' } = transaction;
  const reason =
    type === 'xborder' && failureReason === 'ACCOUNT_NOT_FOUND' ? 'WALLET_NOT_FOUND' : failureReason;
  const why = t(`receipt.reasons.${reason}`, blanksOf(transaction, context));
  return {
    icon: 'rotate-ccw',
    headline: t('receipt.moneyBack', {
      amount: money(refund.amountMinor, refund.currency),
      account: nameOfAccount(refund.accountId, transaction, context),
    }),
    // The operator stops a payment whose outcome is unknown, so the biller may have it after all.
    detail: type === 'bill' && reason !== 'OPERATOR' ? `${why} ${t('receipt.billUnpaid')}` : why,
  };
}

function payoutHeading(payout: Payout, context: ReceiptContext): ReceiptHeading {
  const { t, money } = context;
  const blanks = blanksOf(payout, context);
  const { amountMinor, currency } = delivered(payout);
  const amount = money(amountMinor, currency);
  if (isCancelling(payout)) {
    return {
      icon: 'clock',
      headline: t('receipt.headlines.cancelling'),
      detail: t('receipt.details.cancelling', blanks),
    };
  }
  if (payout.status === 'pending') {
    return {
      icon: 'clock',
      headline: t('receipt.headlines.onItsWay', { amount }),
      detail: t(isLate(payout) ? 'receipt.details.late' : 'receipt.details.onItsWay', blanks),
    };
  }
  return {
    icon: 'check',
    headline: t(`receipt.headlines.${payout.type}`, { amount }),
    detail: t(`receipt.details.${hasStep(payout, 'cancel_requested') ? 'tooLate' : payout.type}`, blanks),
  };
}

function cardWords(purchase: Transaction, context: ReceiptContext): [headline: string, detail: string] {
  const { t, money } = context;
  const blanks = blanksOf(purchase, context);
  const { debitAccountId, status, amountMinor, heldMinor, currency } = purchase;
  if (!debitAccountId)
    return [t('receipt.headlines.gotBack', blanks), t('receipt.details.refundFrom', blanks)];
  if (status === 'pending') return [t('receipt.headlines.held', blanks), t('receipt.details.held', blanks)];
  return [
    t('receipt.headlines.spent', blanks),
    heldMinor
      ? t('receipt.details.settledForLess', { ...blanks, amount: money(heldMinor - amountMinor, currency) })
      : t('receipt.details.at', blanks),
  ];
}

function plainWords(transaction: Transaction, context: ReceiptContext): [headline: string, detail: string] {
  const { t, money } = context;
  const blanks = blanksOf(transaction, context);
  switch (transaction.type) {
    case 'card':
      return cardWords(transaction, context);
    case 'payroll':
      return [t('receipt.headlines.wages', blanks), t('receipt.details.from', blanks)];
    case 'p2p_in':
      return [t('receipt.headlines.got', blanks), t('receipt.details.from', blanks)];
    case 'internal': {
      const to = nameOfAccount(transaction.creditAccountId, transaction, context);
      return [
        t('receipt.headlines.moved', blanks),
        t('receipt.details.between', { from: blanks.account, to }),
      ];
    }
    case 'fx': {
      const { amountMinor, currency } = delivered(transaction);
      const amount = money(amountMinor, currency);
      return [t('receipt.headlines.got', { amount }), t('receipt.details.converted', blanks)];
    }
    default:
      return [t('receipt.headlines.sent', blanks), t('receipt.details.to', blanks)];
  }
}

export function receiptHeading(transaction: Transaction, context: ReceiptContext): ReceiptHeading {
  const { icon, undone } = summarize(transaction, context);
  if (undone && transaction.refund) return refundHeading(transaction, transaction.refund, context);
  if (isPayout(transaction)) return payoutHeading(transaction, context);
  const [headline, detail] = plainWords(transaction, context);
  return { icon: transaction.type === 'fx' ? 'check' : icon, headline, detail };
}
