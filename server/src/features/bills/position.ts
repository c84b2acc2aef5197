// Where one user stands with one payee. Pure.
import { leftOfBill, suggestedPayment } from '@wallet/core/billRules';
import type { AmountDue, Suggestion } from '@wallet/core/contract';
import { addBusinessDays, isBusinessDay } from '../../calendar';
import type { SavedPayee } from './payees';
import { type BillPayment, sumOf } from './payments';
import { fallsSince, LAG_MS, type Seen, type SeenBill } from './sightings';

export interface Position {
  /** With its `lookup`, `lookedUpAt` and `unclearSince`. */
  payee: SavedPayee;
  /** The user's own that are not refunded, newest first: at least all that are pending or under 10 days old. */
  payments: BillPayment[];
  /** This and the rest are by the last look-up that worked, even if a later one has failed. */
  due: AmountDue | null;
  bill: SeenBill | undefined;
  payBy: string | undefined;
  /** The payments toward the bill. */
  toward: BillPayment[];
  leftMinor: number | null;
  suggestion: Suggestion | undefined;
}

/** The last business day from which a payment arrives on or before the due date. */
export function payByOf(dueDate: string, deliveryBusinessDays: number): string {
  const lastArrival = isBusinessDay(dueDate) ? dueDate : addBusinessDays(dueDate, -1);
  return addBusinessDays(lastArrival, -deliveryBusinessDays);
}

export const isPending = ({ status }: BillPayment): boolean => status !== 'completed';

function paidToward(seen: Seen, bill: SeenBill, payments: BillPayment[], now: Date): BillPayment[] {
  // Once nothing is shown, the bill is over, and an old payment is no reason to question a new one.
  const earliestMs = (seen.due.amountMinor === 0 ? now.getTime() : bill.firstSeenMs) - LAG_MS;
  return payments.filter(
    ({ createdAt }) =>
      createdAt.getTime() >= earliestMs &&
      (createdAt.getTime() >= bill.firstSeenMs || fallsSince(seen, createdAt).length === 0),
  );
}

export function positionOf(payee: SavedPayee, payments: BillPayment[], now: Date): Position {
  const { seen, biller } = payee;
  if (!seen || seen.withdrawn) {
    const nothing = { due: null, bill: undefined, payBy: undefined, leftMinor: null, suggestion: undefined };
    return { payee, payments, toward: [], ...nothing };
  }
  const { due } = seen;
  const [bill] = seen.bills;
  const toward = bill ? paidToward(seen, bill, payments, now) : [];
  const leftMinor = leftOfBill({
    shownMinor: due.amountMinor,
    highestMinor: bill?.highestMinor ?? 0,
    pendingMinor: sumOf(payments.filter(isPending)),
    towardMinor: sumOf(toward),
  });
  const payBy =
    due.dueDate && due.amountMinor > 0 ? payByOf(due.dueDate, biller.deliveryBusinessDays) : undefined;
  return {
    payee,
    payments,
    due,
    bill,
    payBy,
    toward,
    leftMinor,
    suggestion: suggestedPayment(biller, due, leftMinor),
  };
}

/** Whether any of these payments, newest first, is pending or has not lowered what the biller shows. */
export function anyNotShown(seen: Seen | null, payments: BillPayment[]): boolean {
  let sinceMinor = 0;
  return payments.some((payment) => {
    sinceMinor += payment.amountMinor;
    const falls = fallsSince(seen, payment.createdAt);
    const fallenMinor = falls.reduce((sum, { byMinor }) => sum + byMinor, 0);
    return isPending(payment) || !(falls.some(({ cleared }) => cleared) || fallenMinor >= sinceMinor);
  });
}
