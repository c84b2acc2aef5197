import type { TimelineStep, Transaction } from '@wallet/core/contract';
import type { Tone } from '../../theme';
import type { IconName } from '../../theme/icons';
import { dateText, dateTimeText } from '../dates';
import { hasStep, isCancelling, isLate, isPayout } from '../payouts';
import { blanksOf, type ReceiptContext } from './context';

export interface ReceiptStep {
  icon: IconName;
  tone: Tone;
  label: string;
  when: string | undefined;
}

type StepName = TimelineStep['step'];

const MARKS: Record<StepName, Pick<ReceiptStep, 'icon' | 'tone'>> = {
  created: { icon: 'check', tone: 'positive' },
  submitted: { icon: 'check', tone: 'positive' },
  cancel_requested: { icon: 'slash', tone: 'muted' },
  completed: { icon: 'check', tone: 'positive' },
  failed: { icon: 'x', tone: 'negative' },
  reversed: { icon: 'x', tone: 'negative' },
  refunded: { icon: 'rotate-ccw', tone: 'link' },
};

function labelOf(step: StepName, transaction: Transaction, context: ReceiptContext): string {
  const { t } = context;
  const { type, failureReason } = transaction;
  if ((step === 'failed' || step === 'reversed') && failureReason)
    return t(`receipt.endings.${failureReason}`);
  if (type === 'card' && (step === 'created' || step === 'completed')) return t(`receipt.cardSteps.${step}`);

  return t(`receipt.steps.${step}`, blanksOf(transaction, context));
}

/** What a pending transaction waits for, and until when. */
function awaited(transaction: Transaction, context: ReceiptContext): Pick<ReceiptStep, 'label' | 'when'> {
  const { t } = context;
  const { type, dateAvailable } = transaction;
  if (type === 'card') return { label: t('receipt.awaited.merchant'), when: undefined };
  if (isCancelling(transaction)) return { label: t('receipt.awaited.cancellation'), when: undefined };
  return {
    label: t(
      `receipt.awaited.${hasStep(transaction, 'submitted') ? 'arrival' : 'sending'}`,
      blanksOf(transaction, context),
    ),
    when:
      dateAvailable &&
      t(`receipt.awaited.${isLate(transaction) ? 'wasExpected' : 'expected'}`, {
        date: dateText(t, dateAvailable),
      }),
  };
}

/** Empty for the kinds of transaction that finish at once. */
export function receiptSteps(transaction: Transaction, context: ReceiptContext): ReceiptStep[] {
  const { type, status, debitAccountId, timeline } = transaction;
  const isPurchase = type === 'card' && debitAccountId !== undefined && !transaction.adjustment;
  if (!isPayout(transaction) && !isPurchase) return [];
  // A merchant can settle without asking first, and then nothing was ever held.
  const neverHeld = isPurchase && timeline[1]?.step === 'completed' && timeline[1].at === timeline[0]?.at;
  const past = timeline.slice(neverHeld ? 1 : 0).map(({ step, at }) => ({
    ...MARKS[step],
    label: labelOf(step, transaction, context),
    when: dateTimeText(context.t, at),
  }));
  return status === 'pending'
    ? [...past, { icon: 'clock', tone: 'warning', ...awaited(transaction, context) }]
    : past;
}
