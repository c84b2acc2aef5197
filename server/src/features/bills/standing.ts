// A position as the user is told of it. Pure.
import type { BillState, Payee, PlannedPayment, Standing } from '@wallet/core/contract';
import { addDays, atHour, daysBetween } from '../../calendar';
import { later, operatorDay } from '../../clock';
import type { Planned } from './hooks';
import { type BillPayment, sumOf } from './payments';
import { isPending, type Position } from './position';
import { LAG_MS } from './sightings';

const REMINDER_DAYS = 3;
const RECENT_BILLS = 3;

export const reminderDay = (payBy: string): string => addDays(payBy, -REMINDER_DAYS);

/** A plan that pays today is as quick as the user could be. */
export function inTime({ payBy }: Position, planned: PlannedPayment[], today: string): PlannedPayment[] {
  return planned.filter(({ date }) => !payBy || date <= payBy || date <= today);
}

/** What is left that no plan will pay in time. */
export function unplannedMinor(position: Position, planned: PlannedPayment[], today: string): number {
  return Math.max(0, (position.leftMinor ?? 0) - sumOf(inTime(position, planned, today)));
}

/**
 * If nothing is left yet the network shows an amount: the latest payment, when that becomes worth telling, and whether
 * a look-up since then still shows it.
 */
export function stillShown(
  position: Position,
): { payment: BillPayment; from: Date; ripe: boolean } | undefined {
  const { payee, due, bill, payBy, leftMinor, payments, toward } = position;
  const payment = payments.find((each) => isPending(each) || toward.includes(each));
  if (!bill || !payment || leftMinor !== 0 || due?.amountMinor === 0) return undefined;
  const afterLag = later(payment.createdAt, LAG_MS);
  const byPayBy = payBy && payment.createdAt.getTime() < bill.firstSeenMs ? atHour(payBy, 0) : afterLag;
  const from = byPayBy < afterLag ? byPayBy : afterLag;
  return { payment, from, ripe: from.getTime() <= (payee.seen?.atMs ?? 0) };
}

export function stateOf(position: Position, planned: PlannedPayment[], now: Date): BillState {
  const { payee, payments, due, payBy, leftMinor, toward } = position;
  const today = operatorDay(now);
  if (leftMinor) {
    if (unplannedMinor(position, planned, today) === 0) return 'planned';
    if (due?.dueDate && today > due.dueDate) return 'overdue';
    return payBy && today >= reminderDay(payBy) ? 'dueSoon' : 'due';
  }
  if (payments.some(({ status }) => status === 'cancelling')) return 'cancelling';
  if (payments.some(isPending)) return 'onItsWay';
  if (leftMinor === null) return payee.lookup === 'failed' ? 'failed' : 'unknown';
  if (stillShown(position)?.ripe) return 'stillShown';
  return toward.length > 0 ? 'paid' : 'nothingDue';
}

export function toStanding(position: Position, plannedFor: Planned, now: Date): Standing {
  const { payee, payments, due, payBy, leftMinor, toward } = position;
  const { seen, createdAt } = payee;
  const planned = plannedFor(position, now);
  const figures = {
    due,
    leftMinor,
    payBy,
    daysToPayBy: payBy ? daysBetween(operatorDay(now), payBy) : undefined,
  };
  const lookup = payee.lookup ?? 'unknown';
  const sumWith = (some: BillPayment[], status: BillPayment['status']): number =>
    sumOf(some.filter((payment) => payment.status === status));
  const lastPaid = payments.find(({ status }) => status === 'completed');
  return {
    ...(lookup === 'known' ? figures : { due: null, leftMinor: null }),
    state: stateOf(position, planned, now),
    lookup,
    lookedUpAt: payee.lookedUpAt?.toISOString(),
    lastKnown:
      lookup === 'failed' && seen && due ? { ...figures, at: new Date(seen.atMs).toISOString() } : undefined,
    onItsWayMinor: sumWith(payments, 'pending'),
    cancellingMinor: sumWith(payments, 'cancelling'),
    paidMinor: sumWith(toward, 'completed'),
    suggestion: position.suggestion,
    planned: planned[0],
    lastPaid: lastPaid && {
      transactionId: lastPaid.id,
      amountMinor: lastPaid.amountMinor,
      at: lastPaid.createdAt.toISOString(),
    },
    // Bills from before the payee was saved would give away that someone else pays this account.
    recentBillsMinor: (seen?.bills ?? [])
      .filter(
        (bill, index, bills) => index === 0 || (bills[index - 1] ?? bill).firstSeenMs > createdAt.getTime(),
      )
      .slice(0, RECENT_BILLS)
      .map(({ highestMinor }) => highestMinor),
  };
}

export function toPayee(position: Position, planned: Planned, now: Date): Payee {
  const { id, userId, billerId, accountNumber, beneficiaryName, biller } = position.payee;
  return {
    id,
    userId,
    country: biller.country,
    category: biller.category,
    billerId,
    accountNumber,
    beneficiaryName: beneficiaryName ?? undefined,
    biller,
    standing: toStanding(position, planned, now),
  };
}
