import type { Account, AppConfig, TimelineStep, Transaction } from '@wallet/core/contract';
import { shortRateText, SPREAD_PERCENT } from '@wallet/core/rates';
import type { Tone } from '../theme';
import type { IconName } from '../theme/icons';
import { dateTimeText } from './dates';
import { type StatusTag, summarize } from './transactionSummary';
import { type Line, rateLine, type Wording } from './wording';

export interface ReceiptStep {
  icon: IconName;
  tone: Tone;
  label: string;
  when: string;
}

/** All that a receipt says. The screen and the PDF both show exactly this. */
export interface Receipt {
  icon: IconName;
  headline: string;
  detail: string;
  tags: StatusTag[];
  /** Empty when the transaction finished at once. */
  steps: ReceiptStep[];
  lines: Line[];
  /** Small print. */
  notes: string[];
}

export interface ReceiptContext extends Wording {
  accounts: Account[] | undefined;
  config: AppConfig;
}

const STEP_MARKS: Record<TimelineStep['step'], Pick<ReceiptStep, 'icon' | 'tone'>> = {
  created: { icon: 'check-circle', tone: 'positive' },
  submitted: { icon: 'check-circle', tone: 'positive' },
  cancel_requested: { icon: 'slash', tone: 'warning' },
  completed: { icon: 'check-circle', tone: 'positive' },
  failed: { icon: 'x-circle', tone: 'negative' },
  reversed: { icon: 'corner-up-left', tone: 'warning' },
  refunded: { icon: 'rotate-ccw', tone: 'link' },
};

/** A line, or none when there is no value. */
function line(label: string, value: string | false | undefined, extra?: Partial<Line>): Line[] {
  return value ? [{ label, value, ...extra }] : [];
}

function nameOfAccount(
  id: string | undefined,
  { accounts, accountName, t }: ReceiptContext,
): string | undefined {
  if (!id) return undefined;
  const account = accounts?.find((each) => each.id === id);
  return account ? accountName(account) : t('receipt.yourWallet');
}

function exchangeLines(transaction: Transaction, { t, money }: ReceiptContext): Line[] {
  const { currency, counterCurrency, counterAmountMinor, rate, midRate, spreadMinor } = transaction;
  if (!counterCurrency || counterAmountMinor === undefined) return [];
  return [
    ...line(t('quote.rate'), rate && rateLine(currency, counterCurrency, rate)),
    ...line(t('quote.midRate'), midRate && shortRateText(midRate)),
    ...line(
      t('quote.spread', { percent: SPREAD_PERCENT }),
      spreadMinor !== undefined && money(spreadMinor, counterCurrency),
    ),
    ...line(
      t(transaction.type === 'fx' ? 'receipt.youGot' : 'receipt.recipientGets'),
      money(counterAmountMinor, counterCurrency),
      { strong: true },
    ),
  ];
}

function amountLines(transaction: Transaction, total: string, { t, money }: ReceiptContext): Line[] {
  const { type, amountMinor, feeMinor, currency } = transaction;
  const showsFee = feeMinor > 0 || type === 'p2p_out' || type === 'bill';
  return [
    ...line(t(type === 'fx' ? 'receipt.youPaid' : 'receipt.amount'), money(amountMinor, currency), {
      strong: feeMinor === 0,
    }),
    ...line(t('receipt.fee'), showsFee && money(feeMinor, currency)),
    ...line(t('receipt.total'), feeMinor > 0 && total, { strong: true }),
  ];
}

function heading(
  transaction: Transaction,
  context: ReceiptContext,
): Pick<Receipt, 'icon' | 'headline' | 'detail'> {
  const { t, money } = context;
  const { type, status, refund, failureReason, counterAmountMinor, counterCurrency } = transaction;
  const { icon, title, kind, total, signedTotal } = summarize(transaction, context);
  if (refund && status !== 'completed') {
    const account = nameOfAccount(refund.accountId, context);
    return {
      icon: 'rotate-ccw',
      headline: t('receipt.moneyBack', { amount: money(refund.amountMinor, refund.currency), account }),
      detail: failureReason ? t(`receipt.reasons.${failureReason}`) : title,
    };
  }
  if (type === 'fx' && counterCurrency && counterAmountMinor !== undefined) {
    return {
      icon: 'check',
      headline: t('receipt.youReceived', { amount: money(counterAmountMinor, counterCurrency) }),
      detail: t('receipt.convertedFrom', { amount: total }),
    };
  }
  return { icon, headline: signedTotal, detail: title === kind ? title : `${title} · ${kind}` };
}

export function describeReceipt(transaction: Transaction, context: ReceiptContext): Receipt {
  const { t } = context;
  const { tags, total } = summarize(transaction, context);
  const { timeline, bill } = transaction;
  const atOnce = transaction.status === 'completed' && timeline.every(({ at }) => at === timeline[0]?.at);
  return {
    ...heading(transaction, context),
    tags,
    steps: atOnce
      ? []
      : timeline.map(({ step, at }) => ({
          ...STEP_MARKS[step],
          label: t(`receipt.steps.${step}`),
          when: dateTimeText(t, at),
        })),
    lines: [
      ...amountLines(transaction, total, context),
      ...exchangeLines(transaction, context),
      ...line(t('receipt.from'), nameOfAccount(transaction.debitAccountId, context)),
      ...line(t('receipt.to'), nameOfAccount(transaction.creditAccountId, context)),
      ...line(t('receipt.for'), bill?.beneficiaryName),
      ...line(t('receipt.accountNumber'), bill && `••${bill.accountLast4}`),
      ...line(t('receipt.phone'), transaction.recipientPhone),
      ...line(t('receipt.note'), transaction.note),
      ...line(t('receipt.date'), dateTimeText(t, transaction.createdAt, { withYear: true })),
      ...line(t('receipt.reference'), transaction.reference, { copyable: true }),
    ],
    notes: [],
  };
}
