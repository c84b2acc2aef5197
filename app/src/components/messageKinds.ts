import type { Message } from '@wallet/core/contract';
import type { Tint } from '../theme';
import { BILL_ICONS, type IconName } from '../theme/icons';

interface Mark {
  icon: IconName;
  tint?: Tint;
}

type Routes = ReactNavigation.RootParamList;
type Destination = { [Name in keyof Routes]: [Name, Routes[Name]] }[keyof Routes];

const WARNING: Mark = { icon: 'alert-circle', tint: 'warning' };

const MARKS: Partial<Record<string, Mark>> = {
  wages: { icon: 'briefcase', tint: 'positive' },
  moneyReceived: { icon: 'download', tint: 'positive' },
  request: { icon: 'download' },
  paymentFailed: { icon: 'rotate-ccw', tint: 'negative' },
  cancelTooLate: WARNING,
  billStillShown: WARNING,
  planBlocked: WARNING,
  rateReached: { icon: 'target', tint: 'positive' },
  cardDeclined: { icon: 'slash', tint: 'negative' },
  claimDisputed: WARNING,
  wageReversed: WARNING,
  cardOwed: WARNING,
  newSignIn: { icon: 'smartphone' },
  caseAnswered: { icon: 'message-circle' },
};

/** A newer server may send kinds that are not listed, so the rest go by what they are about. */
export function markOf({ kind, category, planId }: Message): Mark {
  const own = MARKS[kind];
  if (own) return own;
  if (category) return { icon: BILL_ICONS[category], tint: category };
  if (kind.startsWith('card')) return { icon: 'credit-card' };
  return { icon: planId ? 'repeat' : 'bell' };
}

/** Whether the screen that it opens says all the rest, so that its row can stop after two lines. */
export function isToldElsewhere({ kind }: Message): boolean {
  return ['paymentFailed', 'billDue', 'planTerms', 'cardOwed'].includes(kind);
}

/** The thing that a message is about. */
export function destinationOf(message: Message): Destination {
  const { kind, transactionId, planId, payeeId, requestId, caseId } = message;
  if (transactionId) return ['Receipt', { id: transactionId }];
  if (planId && !kind.startsWith('bill')) return ['Plan', { id: planId }];
  if (payeeId) return ['PayBill', { payeeId }];
  if (requestId) return ['Activity', undefined];
  if (caseId) return ['Help', undefined];
  if (kind === 'newSignIn') return ['Sessions', undefined];
  if (kind.startsWith('card')) return ['Tabs', { screen: 'Card' }];
  return ['Profile', undefined];
}
