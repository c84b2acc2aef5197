// What look-ups of one biller account add up to. Pure.
import type { AmountDue, Standing } from '@wallet/core/contract';
import { daysBetween } from '../../calendar';
import { DAY_MS } from '../../clock';
import { newId } from '../../db/ids';

/** How long a biller may take to show a payment. */
export const LAG_MS = 10 * DAY_MS;
const SAME_BILL_DAYS = 20;
const BILLS_KEPT = 4;
const FALLS_KEPT = 20;

export interface SeenBill {
  /** Stays the same while the due date moves by less than 20 days. */
  id: string;
  dueDate?: string | undefined;
  firstSeenMs: number;
  highestMinor: number;
}

/** The amount shown went down. If it `cleared`, to nothing or to another bill, no earlier payment is still to show. */
interface Fall {
  atMs: number;
  byMinor: number;
  cleared: boolean;
}

export interface Seen {
  /** By the last look-up that gave an amount. */
  due: AmountDue;
  atMs: number;
  /** The first is the one that stands. */
  bills: SeenBill[];
  /** Newest first. */
  falls: Fall[];
  /** Set once the network has said that it does not know the account, until it gives an amount again. */
  withdrawn?: boolean;
}

export interface Sightings {
  lookup: Standing['lookup'] | null;
  lookedUpAt: Date | null;
  /** Since when no look-up has given a dated bill, or said that nothing is due. */
  unclearSince: Date | null;
  seen: Seen | null;
}

export const NEVER_SEEN: Sightings = { lookup: null, lookedUpAt: null, unclearSince: null, seen: null };

export type Answer = AmountDue | 'unknown' | 'failed';

/** An earlier bill counts too, so that a network which goes back and forth cannot make a paid bill look new. */
function sameBill({ bills, due: before }: Seen, { dueDate, amountMinor }: AmountDue): SeenBill | undefined {
  const [latest] = bills;
  if (dueDate && latest?.dueDate)
    return bills.find(
      (bill) => bill.dueDate && Math.abs(daysBetween(bill.dueDate, dueDate)) < SAME_BILL_DAYS,
    );
  // Without two dates to compare, only a rise tells of a new bill.
  return amountMinor <= before.amountMinor ? latest : undefined;
}

function billsAfter(seen: Seen | null, due: AmountDue, atMs: number): SeenBill[] {
  const bills = seen?.bills ?? [];
  // A paid bill is kept, since a returned payment brings it back.
  if (due.amountMinor === 0) return bills;
  const same = seen ? sameBill(seen, due) : undefined;
  const bill = {
    id: same?.id ?? newId(),
    dueDate: due.dueDate ?? same?.dueDate,
    firstSeenMs: same?.firstSeenMs ?? atMs,
    highestMinor: Math.max(same?.highestMinor ?? 0, due.amountMinor),
  };
  return [bill, ...bills.filter((other) => other !== same)].slice(0, BILLS_KEPT);
}

function seenAfter(seen: Seen | null, due: AmountDue, atMs: number): Seen {
  const bills = billsAfter(seen, due, atMs);
  const byMinor = (seen?.due.amountMinor ?? 0) - due.amountMinor;
  const cleared = due.amountMinor === 0 || bills[0]?.id !== seen?.bills[0]?.id;
  const falls = [...(byMinor > 0 ? [{ atMs, byMinor, cleared }] : []), ...(seen?.falls ?? [])];
  return { due, atMs, bills, falls: falls.slice(0, FALLS_KEPT) };
}

/** `askedAt` is when the look-up began. One that a later look-up has overtaken changes nothing. */
export function afterLookUp(before: Sightings, answer: Answer, askedAt: Date): Sightings {
  if (before.lookedUpAt && askedAt < before.lookedUpAt) return before;
  const { seen } = before;
  const unclear = { lookedUpAt: askedAt, unclearSince: before.unclearSince ?? askedAt };
  if (answer === 'failed') return { ...unclear, lookup: answer, seen };
  if (answer === 'unknown') return { ...unclear, lookup: answer, seen: seen && { ...seen, withdrawn: true } };
  return {
    lookup: 'known',
    lookedUpAt: askedAt,
    unclearSince: answer.dueDate || answer.amountMinor === 0 ? null : unclear.unclearSince,
    seen: seenAfter(seen, answer, askedAt.getTime()),
  };
}

export function saysTheSame(a: Sightings, b: Sightings): boolean {
  return (
    a.lookup === b.lookup &&
    a.seen?.due.amountMinor === b.seen?.due.amountMinor &&
    a.seen?.due.dueDate === b.seen?.due.dueDate
  );
}

export function fallsSince(seen: Seen | null, time: Date): Fall[] {
  return (seen?.falls ?? []).filter(({ atMs }) => atMs > time.getTime());
}
