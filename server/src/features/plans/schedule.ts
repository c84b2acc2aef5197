// Which bill or date a bill plan pays next, and when. Pure.
import type { Biller } from '@wallet/core/contract';
import { addBusinessDays, addDays, atHour } from '../../calendar';
import { DAY_MS, later } from '../../clock';
import { sumOf } from '../bills/payments';
import type { Position } from '../bills/position';
import { fallsSince } from '../bills/sightings';
import { dayOfMonth } from './facts';
import type { Obstacle, PlanRow, Progress, RunRow } from './tables';

const PAY_FROM_HOUR = 9;
const BUSINESS_DAYS_BEFORE_PAY_BY = 2;
const SCHEDULED_TIME_DAYS = 7;
const NO_REPEAT_MS = 7 * DAY_MS;

export interface NextBill extends Omit<Progress, 'waiting'> {
  /** What is known to stand in its way already. */
  obstacle?: Obstacle | undefined;
}

/** Time zones are slow to work out, and all plans share a few hundred dates. */
const mornings = new Map<string, Date>();

export function morningOf(date: string): Date {
  const morning = mornings.get(date) ?? atHour(date, PAY_FROM_HOUR);
  mornings.set(date, morning);
  return morning;
}

export const scheduledTimeEnds = (date: string): Date => morningOf(addDays(date, SCHEDULED_TIME_DAYS));

export function businessDaysBeforeDue({ deliveryBusinessDays }: Biller): number {
  return deliveryBusinessDays + BUSINESS_DAYS_BEFORE_PAY_BY;
}

/** The plan's date after this one. A month without its day uses its last, and the next month goes back. */
export function dateAfter(
  { date, monthly }: Pick<PlanRow, 'date' | 'monthly'>,
  dueOn: string,
): string | null {
  if (!monthly || !date) return null;
  const due = new Date(dueOn);
  const nextMonth = new Date(Date.UTC(due.getUTCFullYear(), due.getUTCMonth() + 2, 0));
  nextMonth.setUTCDate(Math.min(dayOfMonth(date), nextMonth.getUTCDate()));
  return nextMonth.toISOString().slice(0, 10);
}

export function hasPaid(runs: RunRow[], occurrence: string): boolean {
  return runs.some((run) => run.occurrence === occurrence && run.outcome === 'paid');
}

export function repeatsRecentPayment({ payments }: Position, amountMinor: number, now: Date): boolean {
  const since = later(now, -NO_REPEAT_MS);
  return payments.some((payment) => payment.amountMinor === amountMinor && payment.createdAt > since);
}

/**
 * Whether the user's own payments that the biller has yet to show would leave less than seems to be left. That is so
 * when a bill was lowered before they paid it, since what is left is counted from its highest amount.
 */
export function mayBeOverstated({ payee, due, leftMinor, toward }: Position): boolean {
  const notShown = toward.filter(({ createdAt }) => fallsSince(payee.seen, createdAt).length === 0);
  return (leftMinor ?? 0) > (due?.amountMinor ?? 0) - sumOf(notShown);
}

export function nextScheduled(plan: PlanRow, runs: RunRow[], now: Date): NextBill | undefined {
  let date = plan.dueOn;
  while (date && (hasPaid(runs, date) || scheduledTimeEnds(date) <= now)) date = dateAfter(plan, date);
  return date ? { occurrence: date, date, amountMinor: Number(plan.amountMinor) } : undefined;
}

/** The standing bill, if something is left of it and the plan has neither paid nor skipped it. */
export function openBill(plan: PlanRow, runs: RunRow[], position: Position): NextBill | undefined {
  const { payee, bill, leftMinor, payBy, suggestion } = position;
  const isDone = ({ occurrence, outcome }: RunRow): boolean =>
    occurrence === bill?.id && outcome !== 'missed';
  if (!bill || !leftMinor || runs.some(isDone)) return undefined;

  const payable = suggestion?.reason === 'left' || suggestion?.reason === 'minimum';
  const amountMinor = (payable ? suggestion.amountMinor : undefined) ?? leftMinor;
  const date = payBy && addBusinessDays(payBy, -BUSINESS_DAYS_BEFORE_PAY_BY);
  const next = { occurrence: bill.id, date, payBy, amountMinor };
  if (!payee.listed) return { ...next, obstacle: { reason: 'billerGone' } };
  if (amountMinor > Number(plan.amountMinor)) return { ...next, obstacle: { reason: 'aboveMaximum' } };
  if (!payBy) return { ...next, obstacle: { reason: 'noDueDate' } };
  return payable ? next : { ...next, obstacle: { reason: 'amountRefused' } };
}

/** While the network does not answer, that is autopay's occurrence, with what was last known of the bill. */
export function nextAutopay(plan: PlanRow, runs: RunRow[], position: Position): NextBill | undefined {
  const { lookup, unclearSince } = position.payee;
  const open = openBill(plan, runs, position);
  if (lookup === 'known' || !unclearSince) return open;
  const unclear = { occurrence: `unclear since ${unclearSince.toISOString()}` };
  if (lookup === 'failed') return { ...(open ?? unclear), obstacle: { reason: 'lookupFailed' } };
  const { occurrence, date, payBy } = plan.progress?.date ? plan.progress : (unclear as Progress);
  return { occurrence, date, payBy, obstacle: { reason: 'billUnknown' } };
}

export function nextBill(plan: PlanRow, runs: RunRow[], position: Position, now: Date): NextBill | undefined {
  if (plan.kind === 'autopay') return plan.skipsNext ? undefined : nextAutopay(plan, runs, position);
  return nextScheduled(plan, runs, now);
}

/** What its last run ran into, if that was on this occurrence. */
export function waitingOn({ progress }: PlanRow, occurrence: string): Progress['waiting'] {
  return progress?.occurrence === occurrence ? progress.waiting : undefined;
}
