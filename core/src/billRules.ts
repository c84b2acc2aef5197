// What the app and the server both decide about a bill. Amounts are in the biller's currency.
import type { AmountDue, Biller, BillState, Standing, Suggestion } from './contract';

type BillerTerms = Pick<Biller, 'minMinor' | 'maxMinor' | 'partial'>;

export interface Objection {
  reason: 'minimum' | 'maximum' | 'fullAmountOnly';
  limitMinor: number;
}

export interface BillAmounts {
  /** What the network shows now. */
  shownMinor: number;
  /** The most that it has shown for this bill. */
  highestMinor: number;
  /** Every pending payment to the biller account. */
  pendingMinor: number;
  /** Pending and completed payments toward this bill. */
  towardMinor: number;
}

const URGENCY: Record<BillState, number> = {
  overdue: 0,
  dueSoon: 1,
  stillShown: 2,
  due: 3,
  planned: 3,
  cancelling: 4,
  onItsWay: 4,
  failed: 5,
  unknown: 5,
  paid: 6,
  nothingDue: 6,
};

/** Why the biller would not take this amount. An unknown amount due stops nothing. */
export function billerObjection(
  { minMinor, maxMinor, partial }: BillerTerms,
  amountMinor: number,
  due: AmountDue | null | undefined,
): Objection | undefined {
  if (amountMinor < minMinor) return { reason: 'minimum', limitMinor: minMinor };
  if (amountMinor > maxMinor) return { reason: 'maximum', limitMinor: maxMinor };
  if (!partial && due && amountMinor !== due.amountMinor)
    return { reason: 'fullAmountOnly', limitMinor: due.amountMinor };
  return undefined;
}

/** The second figure is there because billers go on showing a paid bill for days. */
export function leftOfBill({ shownMinor, highestMinor, pendingMinor, towardMinor }: BillAmounts): number {
  return Math.max(0, Math.min(shownMinor - pendingMinor, highestMinor - towardMinor));
}

/** The amount that the biller takes and that comes nearest to what is left. */
export function suggestedPayment(
  biller: BillerTerms,
  due: AmountDue,
  leftMinor: number,
): Suggestion | undefined {
  if (leftMinor === 0) return undefined;
  const objection = billerObjection(biller, leftMinor, due);
  if (!objection) return { amountMinor: leftMinor, reason: 'left' };
  if (!biller.partial || objection.reason === 'fullAmountOnly') return { reason: 'notPayable' };
  return { amountMinor: objection.limitMinor, reason: objection.reason };
}

/** By how much a payment is more than is left. A minimum that the biller insists on is not too much. */
export function excessMinor(
  { leftMinor, suggestion }: Pick<Standing, 'leftMinor' | 'suggestion'>,
  amountMinor: number,
): number {
  return leftMinor === null || amountMinor === suggestion?.amountMinor
    ? 0
    : Math.max(0, amountMinor - leftMinor);
}

/** Whether the user must act soon. The Bills tab's badge counts these. */
export function needsPaying({ state }: Pick<Standing, 'state'>): boolean {
  return state === 'overdue' || state === 'dueSoon';
}

/** For sorting: the most urgent first, then the nearest Pay by. */
export function byUrgency(a: Standing, b: Standing): number {
  const payBy = (standing: Standing): string => (standing.lastKnown ?? standing).payBy ?? '9999';
  return URGENCY[a.state] - URGENCY[b.state] || payBy(a).localeCompare(payBy(b));
}
