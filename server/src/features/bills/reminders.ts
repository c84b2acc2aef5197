import type { BillState, PlannedPayment } from '@wallet/core/contract';
import { addDays, atHour } from '../../calendar';
import { DAY_MS, later, operatorDay } from '../../clock';
import type { Books } from '../../ledger/books';
import { settle, tell, type Telling } from '../messages/tell';
import { lookUpAt } from '../payouts/aftermath';
import type { Whom } from '../payouts/messages';
import { billDue, billStillShown, dueTopic, shownTopic } from './messages';
import type { SavedPayee } from './payees';
import type { Position } from './position';
import type { SeenBill } from './sightings';
import { reminderDay, stateOf, stillShown } from './standing';

const ASKS_FOR_PAYMENT: BillState[] = ['overdue', 'dueSoon', 'due'];

function addressed(payee: SavedPayee): Pick<Telling<unknown>, 'userId' | 'about'> & { whom: Whom } {
  const { id, userId, biller, accountNumber, beneficiaryName } = payee;
  return {
    userId,
    about: { payeeId: id, category: biller.category },
    whom: { recipient: biller.name, bill: { accountLast4: accountNumber.slice(-4), beneficiaryName } },
  };
}

function remindToPay(books: Books, { payee, due, payBy, leftMinor }: Position, bill: SeenBill): void {
  if (!due?.dueDate || !payBy || !leftMinor || !payee.listed) return;
  const { dueDate, currency } = due;
  const { whom, ...address } = addressed(payee);
  const today = operatorDay(books.now);
  const when = today > dueDate ? 'overdue' : today > payBy ? 'late' : 'soon';
  const [before, after] = [`${bill.id}:before`, `${bill.id}:after`];
  const once = when === 'overdue' ? after : before;
  if (once === after) settle(books, payee.userId, before);
  tell(books, billDue, {
    ...address,
    facts: { ...whom, left: { amountMinor: leftMinor, currency }, leftOn: today, dueDate, payBy, when },
    once,
    topics: [dueTopic(bill), once],
  });
}

function tellStillShown(books: Books, position: Position, bill: SeenBill): void {
  const { payee, due } = position;
  const shown = stillShown(position);
  if (!due || !shown?.ripe) return;
  const { id, amountMinor, createdAt, status } = shown.payment;
  const { whom, userId, about } = addressed(payee);
  tell(books, billStillShown, {
    userId,
    about: { ...about, transactionId: id },
    facts: {
      ...whom,
      shown: { amountMinor: due.amountMinor, currency: due.currency },
      paid: { amountMinor, currency: due.currency },
      paidAt: createdAt.toISOString(),
      pending: status !== 'completed',
      olderThanBill: createdAt.getTime() < bill.firstSeenMs,
    },
    once: bill.id,
    topics: [shownTopic(bill)],
  });
}

/** The moments at which there may be something new to say. Each gets a look-up, so that what is said is fresh. */
function momentsOf(position: Position): Date[] {
  const { due, payBy, leftMinor } = position;
  const days = leftMinor && payBy && due?.dueDate ? [reminderDay(payBy), addDays(due.dueDate, 1)] : [];
  const shown = stillShown(position);
  return [...days.map((day) => atHour(day, 0)), ...(shown ? [shown.from] : [])];
}

/** Nothing that was said about these bills needs action any more. */
export function settleBills(books: Books, userId: string, bills: SeenBill[]): void {
  for (const topic of [...bills.map(dueTopic), ...bills.map(shownTopic)]) settle(books, userId, topic);
}

/** Tells what is to be told of this payee now, once, and settles what no longer needs doing. */
export function remind(books: Books, position: Position, planned: PlannedPayment[]): void {
  const { payee, bill } = position;
  const { userId, seen, lookedUpAt } = payee;
  if (!bill) return;
  const state = stateOf(position, planned, books.now);
  settleBills(books, userId, seen?.bills.slice(1, 2) ?? []);
  if (!ASKS_FOR_PAYMENT.includes(state)) settle(books, userId, dueTopic(bill));
  if (!stillShown(position)) settle(books, userId, shownTopic(bill));

  if (state === 'overdue' || state === 'dueSoon') remindToPay(books, position, bill);
  tellStillShown(books, position, bill);

  // Later ones are booked by the reviews that follow the daily look-ups.
  const next = momentsOf(position).find((moment) => moment > (lookedUpAt ?? books.now));
  if (next && next <= later(books.now, DAY_MS)) lookUpAt(books, payee.billerAccount, next);
}
