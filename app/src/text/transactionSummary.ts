import type { Transaction, TransactionType } from '@wallet/core/contract';
import type { Tone } from '../theme';
import { BILL_ICONS, type IconName } from '../theme/icons';
import { isCancelling } from './payouts';
import type { Wording } from './wording';

export interface StatusTag {
  label: string;
  tone: Tone;
}

interface TransactionSummary {
  icon: IconName;
  title: string;
  kind: string;
  /** What left or reached the user, with the fee. */
  total: string;
  /** The same with its sign, if it has one. */
  signedTotal: string;
  tone: Tone;
  /** The money did not move in the end. */
  undone: boolean;
  /** The status, then "Refunded" if it was. */
  tags: StatusTag[];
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

function kindOf({ type, debitAccountId, counterpartyId }: Transaction, { t }: Wording): string {
  if (type === 'card' && !debitAccountId) return t('transaction.cardRefund');
  if (type === 'internal')
    return t(debitAccountId === counterpartyId ? 'transaction.movedOut' : 'transaction.movedIn');
  return t(`transaction.type.${type}`);
}

export function summarize(transaction: Transaction, wording: Wording): TransactionSummary {
  const { t, money } = wording;
  const { type, status, currency, counterCurrency, counterpartyName, bill } = transaction;
  const incoming = !transaction.debitAccountId;
  const undone = status === 'failed' || status === 'reversed';
  const kind = kindOf(transaction, wording);
  const total = money(BigInt(transaction.amountMinor) + BigInt(transaction.feeMinor), currency);
  const staysWithUser = type === 'fx' || type === 'internal';

  return {
    icon: bill ? BILL_ICONS[bill.category] : TYPE_ICONS[type],
    title:
      type === 'fx'
        ? t('transaction.pair', { from: currency, to: counterCurrency })
        : type === 'payroll'
          ? kind
          : (counterpartyName ?? kind),
    kind: type === 'payroll' ? (counterpartyName ?? kind) : kind,
    total,
    signedTotal: undone || type === 'internal' ? total : `${incoming ? '+' : '−'}${total}`,
    tone: undone ? 'muted' : staysWithUser ? 'text' : incoming ? 'positive' : 'negative',
    undone,
    tags: statusTags(transaction, wording),
  };
}
