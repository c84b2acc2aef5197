import type { Transaction } from '@wallet/core/contract';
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
  const { amountMinor: debitMinor, currency: from, rate: clientRate, feeMinor, spreadMinor } = payout;
  const { cost, delivery } = disclosureLines(
    { from, to, debitMinor, creditMinor, feeMinor, clientRate, spreadMinor },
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

function plainFigures(transaction: Transaction, { t, money }: ReceiptContext): Detail[] {
  const { type, amountMinor, feeMinor, heldMinor, currency } = transaction;
  return [
    ...line(t('receipt.firstHeld'), heldMinor !== undefined && money(heldMinor, currency)),
    ...line(t('receipt.givenBack'), heldMinor !== undefined && money(heldMinor - amountMinor, currency)),
    ...line(t('common.amount'), money(amountMinor, currency), { strong: true }),
    ...line(t('common.fee'), type === 'p2p_out' && money(feeMinor, currency)),
  ];
}

function particulars(transaction: Transaction, context: ReceiptContext): Detail[] {
  const { t } = context;
  const { debitAccountId, creditAccountId, bill, refund, dateAvailable } = transaction;
  const account = (id?: string): string | undefined => id && nameOfAccount(id, transaction, context);
  return [
    ...line(t('receipt.recipient'), isPayout(transaction) && transaction.counterpartyName),
    ...line(t('receipt.for'), bill?.beneficiaryName),
    ...line(t('receipt.accountNumber'), bill && `••${bill.accountLast4}`),
    ...line(t('common.phone'), transaction.recipientPhone),
    ...line(t('receipt.from'), account(debitAccountId)),
    // After a refund the credited account is only where the money came back to.
    ...line(t('receipt.to'), !refund && account(creditAccountId)),
    ...line(t('common.note'), transaction.note),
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
  const figures = transaction.type === 'fx' ? conversionFigures : plainFigures;
  return [figures(transaction, context), particulars(transaction, context)];
}
