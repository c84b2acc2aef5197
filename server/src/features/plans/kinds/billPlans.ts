// What autopay and scheduled bills have in common.
import { addDays } from '../../../calendar';
import { later, MINUTE_MS } from '../../../clock';
import { payBill } from '../../bills/steps';
import { tell } from '../../messages/tell';
import { moneyIn } from '../facts';
import { planUpcoming } from '../messages';
import { outlooksOf } from '../outlook';
import { morningOf, repeatsRecentPayment } from '../schedule';
import { aboutPlan } from '../steps';
import type { Obstacle, Progress } from '../tables';
import type { Turn } from '../turn';
import { exchanges, positionOf } from '../walletPlans';

const NOTICE_DAYS = 3;
const LOOK_UP_GOOD_FOR_MS = 5 * MINUTE_MS;

export type DatedBill = Omit<Progress, 'waiting'> & { date: string; amountMinor: number };

export function keepOpen({ plan }: Turn, { occurrence, date, payBy, amountMinor }: Progress): void {
  plan.progress = { occurrence, date, payBy, amountMinor };
}

/** Whether the payee was looked up for this pass. If not, the plan runs again at once, after a look-up. */
export function hasJustLookedUp(turn: Turn, next: Progress): boolean {
  const { pass, plan, before } = turn;
  const { id, lookedUpAt } = positionOf(pass, plan).payee;
  if (pass.lookedUp.has(id) && lookedUpAt && lookedUpAt > later(pass.now, -LOOK_UP_GOOD_FOR_MS)) return true;
  keepOpen(turn, next);
  if (before.progress?.occurrence === next.occurrence && plan.progress)
    plan.progress.waiting = before.progress.waiting;
  plan.lookUpAt = pass.now;
  turn.wakeBy(pass.now);
  return false;
}

/** Sleeps until the bill's day. From three days before, the user is told of it. */
export function awaitDay(turn: Turn, next: DatedBill): void {
  const { pass, plan } = turn;
  keepOpen(turn, next);
  turn.wakeBy(morningOf(next.date));
  const noticeAt = morningOf(addDays(next.date, -NOTICE_DAYS));
  if (pass.now < noticeAt) return turn.wakeBy(noticeAt);

  const { estimate, shortMinor } = outlooksOf(pass).get(plan.id) ?? {};
  tell(pass.books, planUpcoming, {
    userId: plan.userId,
    about: aboutPlan(plan),
    facts: {
      plan: turn.facts,
      date: next.date,
      amount: { amountMinor: next.amountMinor, currency: plan.toCurrency },
      estimate: exchanges(plan) ? moneyIn(plan.fromCurrency, estimate?.debitMinor) : undefined,
      short: shortMinor ? moneyIn(plan.fromCurrency, shortMinor) : undefined,
    },
    once: `${plan.id}:${next.occurrence}`,
  });
}

export function payOccurrence(turn: Turn, next: DatedBill): Obstacle | undefined {
  const { pass, plan } = turn;
  const position = positionOf(pass, plan);
  if (repeatsRecentPayment(position, next.amountMinor, pass.now)) return { reason: 'repeat' };
  const { userId, accountId } = plan;
  const terms = { userId, accountId, payeeId: position.payee.id, amountMinor: BigInt(next.amountMinor) };
  return turn.pay(next.occurrence, terms.amountMinor, (priced) =>
    payBill(pass.books, { ...terms, ...priced }, pass.payees),
  );
}
