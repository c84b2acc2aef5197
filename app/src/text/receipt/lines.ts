import type { Transaction, TransactionType } from '@wallet/core/contract';
import { phoneText } from '@wallet/core/phoneText';
import { shortRateText, SPREAD_PERCENT } from '@wallet/core/rates';
import { dateText, dateTimeText } from '../dates';
import { disclosureLines } from '../disclosure';
import { delivered, goesAbroad, isPayout, type Payout } from '../payouts';
import { type Detail, rateLine } from '../wording';
import { nameOfAccount, type ReceiptContext } from './context';

/** A line, or none when there is no value. */
function line(label: string, value: string | false | undefined, extra?: Partial<Detail>): Detail[] {
  return value ? [{ label, value, ...extra }] : [];
}

function payoutFigures(payout: Payout, context: ReceiptContext): Detail[][] {
  const { amountMinor: creditMinor, currency: to } = delivered(payout);
  const {
    amountMinor: debitMinor,
    currency: from,
    rate: clientRate,
    feeMinor,
    feeUsdMinor,
    spreadMinor,
  } = payout;
  const { cost, delivery } = disclosureLines(
    { from, to, debitMinor, creditMinor, feeMinor, feeUsdMinor, clientRate, spreadMinor },
    context,
    payout.refund && context.t(`receipt.undelivered.${payout.type}`),
  );
  return [cost, delivery];
}

function conversionFigures(conversion: Transaction, { t, money }: ReceiptContext): Detail[] {
  const { amountMinor, currency, rate, midRate, spreadMinor } = conversion;
  const got = delivered(conversion);
  return [
    ...line(t('receipt.youPaid'), money(amountMinor, currency), { strong: true }),
    ...line(t('quote.rate'), rate && rateLine(currency, got.currency, rate)),
    ...line(t('quote.midRate'), midRate && shortRateText(midRate)),
    ...line(
      t('quote.spread', { percent: SPREAD_PERCENT }),
      spreadMinor !== undefined && money(spreadMinor, got.currency),
    ),
    ...line(t('receipt.youGot'), money(got.amountMinor, got.currency), { strong: true }),
  ];
}

/** From the hold to what the merchant settled, and what of that the account paid. */
function purchaseFigures(purchase: Transaction, { t, money }: ReceiptContext): Detail[] {
  const { amountMinor, heldMinor, settledMinor, currency } = purchase;
  const sum = (minor: number | undefined): string | false =>
    minor !== undefined && money(Math.abs(minor), currency);
  const held = line(t('receipt.firstHeld'), sum(heldMinor));
  if (settledMinor !== undefined && settledMinor > amountMinor) {
    return [
      ...held,
      ...line(t('receipt.merchantCharged'), sum(settledMinor), { strong: true }),
      ...line(t('receipt.fromAccount'), sum(amountMinor)),
      ...line(t('receipt.notCovered'), sum(settledMinor - amountMinor)),
    ];
  }
  const overMinor = amountMinor - (heldMinor ?? amountMinor);
  return [
    ...held,
    ...line(
      t(overMinor > 0 ? 'receipt.chargedOnTop' : 'receipt.givenBack'),
      overMinor !== 0 && sum(overMinor),
    ),
    ...line(t('receipt.settledSoFar'), sum(settledMinor)),
    ...line(t('common.amount'), sum(amountMinor), { strong: true }),
  ];
}

function plainFigures(
  { type, adjustment, amountMinor, feeMinor, currency }: Transaction,
  { t, money }: ReceiptContext,
): Detail[] {
  return [
    ...line(t('common.amount'), money(amountMinor, currency), { strong: true }),
    ...line(t('common.fee'), type === 'p2p_out' && !adjustment && money(feeMinor, currency)),
  ];
}

const FIGURES: Partial<Record<TransactionType, typeof plainFigures>> = {
  fx: conversionFigures,
  card: purchaseFigures,
};

function particulars(transaction: Transaction, context: ReceiptContext): Detail[] {
  const { t, money } = context;
  const {
    debitAccountId,
    creditAccountId,
    bill,
    refund,
    dateAvailable,
    payDate,
    creditedMinor,
    recipientPhone,
  } = transaction;
  return [
    ...line(
      t(transaction.status === 'completed' ? 'receipt.paidBy' : 'receipt.payer'),
      transaction.payerName,
    ),
    ...line(t('receipt.recipient'), isPayout(transaction) && transaction.counterpartyName),
    ...line(t('receipt.for'), bill?.beneficiaryName),
    ...line(t('receipt.accountNumber'), bill && (bill.accountNumber ?? `••${bill.accountLast4}`)),
    ...line(t('common.phone'), recipientPhone && phoneText(recipientPhone)),
    ...line(t('receipt.from'), debitAccountId && nameOfAccount('debit', transaction, context)),
    // After a refund the credited account is only where the money came back to.
    ...line(t('receipt.to'), !refund && creditAccountId && nameOfAccount('credit', transaction, context)),
    ...line(t('common.note'), transaction.note),
    ...line(t('receipt.credited'), Boolean(creditedMinor) && money(creditedMinor ?? 0, transaction.currency)),
    ...line(t('receipt.payDate'), payDate && dateText(t, payDate, { withYear: true })),
    ...line(t('receipt.date'), dateTimeText(t, transaction.createdAt, { withYear: true })),
    ...line(
      t('receipt.dateAvailable'),
      goesAbroad(transaction) && !refund && dateAvailable && dateText(t, dateAvailable, { withYear: true }),
    ),
    ...line(t('receipt.reference'), transaction.reference, { copyable: true }),
  ];
}

export function receiptSections(transaction: Transaction, context: ReceiptContext): Detail[][] {
  if (isPayout(transaction))
    return [particulars(transaction, context), ...payoutFigures(transaction, context)];
  const figures = (!transaction.adjustment && FIGURES[transaction.type]) || plainFigures;
  return [figures(transaction, context), particulars(transaction, context)];
}
