import type { Transaction, TransactionType } from '@wallet/core/contract';
import type { Tint, Tone } from '../theme';
import { BILL_ICONS, type IconName } from '../theme/icons';
import { isCancelling } from './payouts';
import { dotted, type Wording } from './wording';

export interface StatusTag {
  label: string;
  tone: Tone;
}

interface TransactionSummary {
  icon: IconName;
  tint: Tint | undefined;
  /** The person or shop whose initials stand for it in a list. */
  initialsOf: string | undefined;
  title: string;
  kind: string;
  /** What left or reached the user, with the fee. */
  total: string;
  /** The money did not move in the end. */
  undone: boolean;
  /** The status, then "Refunded" if it was. */
  tags: StatusTag[];
}

/** A transaction's figures in a list. */
interface Movement {
  amount: string;
  tone: Tone;
  /** The other side of a conversion. */
  otherSide?: string;
  struckOut?: boolean;
}

const TYPE_ICONS: Record<TransactionType, IconName> = {
  payroll: 'briefcase',
  card: 'credit-card',
  p2p_out: 'send',
  p2p_in: 'download',
  xborder: 'globe',
  fx: 'refresh-cw',
  bill: 'file-text',
  internal: 'layers',
};

const WITH_INITIALS: TransactionType[] = ['card', 'p2p_out', 'p2p_in', 'xborder'];

const STATUS_TONES = {
  pending: 'warning',
  completed: 'positive',
  failed: 'negative',
  reversed: 'muted',
} as const;

function statusTags(transaction: Transaction, { t }: Wording): StatusTag[] {
  const { status, failureReason, refund } = transaction;
  if (isCancelling(transaction)) return [{ label: t('transaction.cancelling'), tone: 'warning' }];
  const own: StatusTag =
    failureReason === 'CANCELLED'
      ? { label: t('transaction.cancelled'), tone: 'muted' }
      : { label: t(`transaction.status.${status}`), tone: STATUS_TONES[status] };
  return refund && status !== 'completed' ? [own, { label: t('transaction.refunded'), tone: 'link' }] : [own];
}

function kindOf(transaction: Transaction, { t }: Wording, listedAccountId: string | undefined): string {
  const { type, adjustment, planKind, debitAccountId, counterpartyId } = transaction;
  if (adjustment) return t(`transaction.adjustment.${adjustment}`);
  if (planKind) return t(`plans.kinds.${planKind}`);
  if (type === 'card' && !debitAccountId) return t('transaction.cardRefund');
  if (type !== 'internal') return t(`transaction.type.${type}`);
  return t(
    debitAccountId === (listedAccountId ?? counterpartyId) ? 'transaction.movedOut' : 'transaction.movedIn',
  );
}

/** `CFE · Mamá`: two payees can share a biller. */
export function billName(billerName: string | undefined, beneficiaryName: string | undefined): string {
  return dotted(billerName, beneficiaryName);
}

function titleOf(transaction: Transaction, kind: string, { t }: Wording): string {
  const { type, adjustment, currency, counterCurrency, counterpartyName, bill } = transaction;
  if (adjustment) return kind;
  if (type === 'payroll') return kind;
  if (type === 'fx') return t('transaction.pair', { from: currency, to: counterCurrency });
  return bill ? billName(counterpartyName, bill.beneficiaryName) : (counterpartyName ?? kind);
}

function markOf({
  type,
  adjustment,
  bill,
  counterpartyName,
}: Transaction): Pick<TransactionSummary, 'icon' | 'tint' | 'initialsOf'> {
  if (adjustment) {
    const icon = adjustment === 'credit' ? 'corner-down-left' : 'corner-up-right';
    return { icon, tint: adjustment === 'credit' ? 'positive' : 'warning', initialsOf: undefined };
  }
  return {
    icon: bill ? BILL_ICONS[bill.category] : TYPE_ICONS[type],
    tint: type === 'payroll' ? 'positive' : bill?.category,
    initialsOf: WITH_INITIALS.includes(type) ? counterpartyName : undefined,
  };
}

/** With `listedAccountId` a move is worded as that account saw it. */
export function summarize(
  transaction: Transaction,
  wording: Wording,
  listedAccountId?: string,
): TransactionSummary {
  const { status, amountMinor, feeMinor, currency, counterpartyName } = transaction;
  const kind = kindOf(transaction, wording, listedAccountId);
  const title = titleOf(transaction, kind, wording);
  return {
    ...markOf(transaction),
    title,
    kind: title === kind ? (counterpartyName ?? kind) : kind,
    total: wording.money(BigInt(amountMinor) + BigInt(feeMinor), currency),
    undone: status === 'failed' || status === 'reversed',
    tags: statusTags(transaction, wording),
  };
}

/** What happened to the account being listed, or without one to the wallet as a whole. */
export function movementOf(transaction: Transaction, wording: Wording, listedAccountId?: string): Movement {
  const { type, adjustment, debitAccountId, counterAmountMinor, counterCurrency } = transaction;
  const { total, undone } = summarize(transaction, wording);
  // A refund goes elsewhere once the sub-account that paid is gone.
  const onlyReceives = debitAccountId !== (listedAccountId ?? debitAccountId) || !debitAccountId;
  if (undone && !onlyReceives) return { amount: total, tone: 'muted', struckOut: true };

  if (type === 'fx' && counterCurrency && counterAmountMinor !== undefined) {
    const [paid, got] = [`−${total}`, `+${wording.money(counterAmountMinor, counterCurrency)}`];
    if (onlyReceives) return { amount: got, tone: 'positive', otherSide: paid };
    return { amount: paid, tone: listedAccountId ? 'negative' : 'text', otherSide: got };
  }
  if (type === 'internal' && !adjustment && !listedAccountId) return { amount: total, tone: 'text' };
  return onlyReceives ? { amount: `+${total}`, tone: 'positive' } : { amount: `−${total}`, tone: 'negative' };
}
