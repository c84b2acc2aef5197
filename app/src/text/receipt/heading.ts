import type { Transaction } from '@wallet/core/contract';
import type { Tint } from '../../theme';
import type { IconName } from '../../theme/icons';
import { delivered, hasStep, isCancelling, isLate, isPayout, type Payout } from '../payouts';
import { summarize } from '../transactionSummary';
import { dotted } from '../wording';
import { blanksOf, nameOfAccount, type ReceiptContext } from './context';

/** Answers "is it paid, and if not, where is my money?". */
export interface ReceiptHeading {
  icon: IconName;
  tint: Tint | undefined;
  headline: string;
  detail: string;
}

const DONE = { icon: 'check', tint: 'positive' } as const;

type Refund = NonNullable<Transaction['refund']>;

function refundHeading(transaction: Transaction, refund: Refund, context: ReceiptContext): ReceiptHeading {
  const { t, money } = context;
  const { type, failureReason = 'REJECTED' } = transaction;
  const reason =
    type === 'xborder' && failureReason === 'ACCOUNT_NOT_FOUND' ? 'WALLET_NOT_FOUND' : failureReason;
  const why = t(`receipt.reasons.${reason}`, blanksOf(transaction, context));
  return {
    icon: 'rotate-ccw',
    tint: 'link',
    headline: t('receipt.moneyBack', {
      amount: money(refund.amountMinor, refund.currency),
      account: nameOfAccount('refund', transaction, context),
    }),
    // The operator stops a payment whose outcome is unknown, so the biller may have it after all.
    detail: type === 'bill' && reason !== 'OPERATOR' ? `${why} ${t('receipt.billUnpaid')}` : why,
  };
}

function arrivalDetail(payout: Payout, context: ReceiptContext): string {
  const { t } = context;
  const { bill, planId } = payout;
  if (!bill?.beneficiaryName && !planId)
    return t(`receipt.details.${payout.type}`, blanksOf(payout, context));
  return dotted(
    bill?.beneficiaryName && t('receipt.details.paidFor', { name: bill.beneficiaryName }),
    planId && summarize(payout, context).kind,
  );
}

function payoutHeading(payout: Payout, context: ReceiptContext): ReceiptHeading {
  const { t, money } = context;
  const blanks = blanksOf(payout, context);
  const { amountMinor, currency } = delivered(payout);
  const amount = money(amountMinor, currency);
  if (isCancelling(payout)) {
    return {
      icon: 'clock',
      tint: 'warning',
      headline: t('receipt.headlines.cancelling'),
      detail: t('receipt.details.cancelling', blanks),
    };
  }
  if (payout.status === 'pending') {
    return {
      icon: 'clock',
      tint: 'warning',
      headline: t('receipt.headlines.onItsWay', { amount }),
      detail: t(isLate(payout) ? 'receipt.details.late' : 'receipt.details.onItsWay', blanks),
    };
  }
  return {
    ...DONE,
    headline: t(`receipt.headlines.${payout.type}`, { ...blanks, amount }),
    detail: hasStep(payout, 'cancel_requested')
      ? t('receipt.details.tooLate', blanks)
      : arrivalDetail(payout, context),
  };
}

function cardWords(purchase: Transaction, context: ReceiptContext): [headline: string, detail: string] {
  const { t, money } = context;
  const blanks = blanksOf(purchase, context);
  const { debitAccountId, status, amountMinor, heldMinor, settledMinor = 0, currency } = purchase;
  if (!debitAccountId)
    return [t('receipt.headlines.gotBack', blanks), t('receipt.details.refundFrom', blanks)];
  if (settledMinor > amountMinor) {
    const uncovered = { ...blanks, amount: money(settledMinor - amountMinor, currency) };
    return [
      t('receipt.headlines.spent', { amount: money(settledMinor, currency) }),
      t('receipt.details.notCovered', uncovered),
    ];
  }
  if (status === 'pending') return [t('receipt.headlines.held', blanks), t('receipt.details.held', blanks)];
  const overMinor = amountMinor - (heldMinor ?? amountMinor);
  const difference = { ...blanks, amount: money(Math.abs(overMinor), currency) };
  return [
    t('receipt.headlines.spent', blanks),
    overMinor === 0
      ? t('receipt.details.at', blanks)
      : t(`receipt.details.${overMinor > 0 ? 'settledForMore' : 'settledForLess'}`, difference),
  ];
}

function plainWords(transaction: Transaction, context: ReceiptContext): [headline: string, detail: string] {
  const { t, money } = context;
  const blanks = blanksOf(transaction, context);
  const { adjustment } = transaction;
  if (adjustment) {
    return [
      t(`receipt.adjustments.${adjustment}.headline`, blanks),
      t(`receipt.adjustments.${adjustment}.detail`, blanks),
    ];
  }
  switch (transaction.type) {
    case 'card':
      return cardWords(transaction, context);
    case 'payroll':
      return [t('receipt.headlines.wages', blanks), t('receipt.details.from', blanks)];
    case 'p2p_in':
      return [t('receipt.headlines.got', blanks), t('receipt.details.from', blanks)];
    case 'internal': {
      const to = nameOfAccount('credit', transaction, context);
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
  const { icon, tint, undone } = summarize(transaction, context);
  if (undone && transaction.refund) return refundHeading(transaction, transaction.refund, context);
  if (isPayout(transaction)) return payoutHeading(transaction, context);
  const [headline, detail] = plainWords(transaction, context);
  const converted = transaction.type === 'fx' && !transaction.adjustment;
  return { ...(converted ? DONE : { icon, tint }), headline, detail };
}
