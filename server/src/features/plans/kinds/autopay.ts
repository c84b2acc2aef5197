import type { PlanReason } from '@wallet/core/contract';
import { DAY_MS, HOUR_MS, later, MINUTE_MS } from '../../../clock';
import { sumOf } from '../../bills/payments';
import type { Position } from '../../bills/position';
import { mayBeOverstated, morningOf, type NextBill, nextAutopay, openBill } from '../schedule';
import type { Obstacle } from '../tables';
import type { Turn } from '../turn';
import { positionOf } from '../walletPlans';
import { awaitDay, hasJustLookedUp, keepOpen, payOccurrence } from './billPlans';

const UNCLEAR: readonly PlanReason[] = ['lookupFailed', 'billUnknown', 'noDueDate'];
const UNCLEAR_TOLD_AFTER_MS = 3 * DAY_MS;
const SOONEST_RETRY_MS = 5 * MINUTE_MS;
const LATEST_RETRY_MS = HOUR_MS;

/** A bill that was due to be paid has given way to the next, unpaid. */
function passOverReplacedBill(turn: Turn, { payee, bill, payments }: Position): void {
  const { progress } = turn.before;
  if (!progress?.date || !bill || bill.id === progress.occurrence) return;
  const startedAt = morningOf(progress.date);
  const replaced = payee.seen?.bills.find(({ id }) => id === progress.occurrence);
  const toward = payments.filter(({ createdAt }) => replaced && createdAt.getTime() >= replaced.firstSeenMs);
  const dealtWith =
    (replaced && sumOf(toward) >= replaced.highestMinor) ||
    turn.runs.some(({ occurrence }) => occurrence === progress.occurrence) ||
    payments.some(({ createdAt }) => createdAt >= startedAt);
  if (startedAt <= turn.pass.now && !dealtWith)
    turn.passOver(progress, turn.whyMissed(progress.occurrence), {
      quietly: progress.waiting?.told ?? false,
    });
}

/** The network gives no dated bill. That often passes, so the user is told only once it matters. */
function awaitAnswer(turn: Turn, next: NextBill, obstacle: Obstacle, since: Date): void {
  const { pass, plan, before } = turn;
  const { now } = pass;
  const payBy =
    next.payBy ?? (before.progress?.occurrence === next.occurrence ? before.progress.payBy : undefined);
  const afterPatience = later(since, UNCLEAR_TOLD_AFTER_MS);
  const tellAt = payBy && morningOf(payBy) < afterPatience ? morningOf(payBy) : afterPatience;
  const mustTell = tellAt <= now && !before.progress?.waiting?.told;
  if (mustTell && !hasJustLookedUp(turn, next)) return;

  turn.wait({ ...next, payBy }, obstacle, { quietly: !mustTell });
  if (now < tellAt) turn.wakeBy(tellAt);
  if (next.date && now < morningOf(next.date)) turn.wakeBy(morningOf(next.date));
  else if (next.date && obstacle.reason === 'lookupFailed') {
    const pauseMs = Math.max(SOONEST_RETRY_MS, (now.getTime() - since.getTime()) / 4);
    turn.wakeBy(later(now, Math.min(pauseMs, LATEST_RETRY_MS)));
  }
  plan.lookUpAt = plan.wakeAt;
}

export function runAutopay(turn: Turn): void {
  const { pass, plan } = turn;
  const position = positionOf(pass, plan);
  passOverReplacedBill(turn, position);

  const skipped = plan.skipsNext && openBill(plan, turn.runs, position);
  if (skipped) {
    turn.record({ occurrence: skipped.occurrence, outcome: 'skipped' });
    plan.skipsNext = false;
  }
  const next = plan.skipsNext ? undefined : nextAutopay(turn.before, turn.runs, position);
  if (!next) return;
  if (plan.status === 'paused') return keepOpen(turn, next);

  const { date, amountMinor, obstacle } = next;
  if (obstacle && UNCLEAR.includes(obstacle.reason))
    return awaitAnswer(turn, next, obstacle, position.payee.unclearSince ?? pass.now);
  const startsAt = date ? morningOf(date) : undefined;
  if (obstacle) {
    turn.wait(next, obstacle);
    if (startsAt && pass.now < startsAt) plan.wakeAt = plan.lookUpAt = startsAt;
    return;
  }
  if (!date || !startsAt || !amountMinor) return;

  const bill = { ...next, date, amountMinor };
  plan.lookUpAt = startsAt;
  if (pass.now < startsAt) return awaitDay(turn, bill);
  if (!hasJustLookedUp(turn, bill)) return;
  const inDoubt = pass.payees.anotherMayHavePaid(position.payee) || mayBeOverstated(position);
  const inTheWay: Obstacle | undefined = inDoubt ? { reason: 'maybePaid' } : payOccurrence(turn, bill);
  if (!inTheWay) return;
  turn.wait(bill, inTheWay);
  // Time alone clears these two.
  if (inTheWay.reason === 'maybePaid' || inTheWay.reason === 'repeat')
    turn.wakeBy(later(pass.now, LATEST_RETRY_MS));
}
