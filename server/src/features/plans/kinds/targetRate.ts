import { clientRateOf, rateFromText, rateText } from '@wallet/core/rates';
import { HOUR_MS, later } from '../../../clock';
import { found } from '../../../refusal';
import { tell } from '../../messages/tell';
import { targetEndsAt } from '../facts';
import { rateReached, targetExpired } from '../messages';
import { aboutPlan, endPlan } from '../steps';
import type { Turn } from '../turn';
import { convertOrMove } from './conversion';

/** A target has no other. */
export const TARGET_OCCURRENCE = 'target';

export function runTarget(turn: Turn): void {
  const { pass, plan, before } = turn;
  const { books, now } = pass;
  const telling = { userId: plan.userId, about: aboutPlan(plan) };
  if (targetEndsAt(plan) <= now) {
    tell(books, targetExpired, { ...telling, facts: { plan: turn.facts } });
    return endPlan(plan, 'expired');
  }
  turn.wakeBy(targetEndsAt(plan));
  if (plan.status === 'paused') return;

  const { rate } = turn;
  if (rate.state !== 'held' || rate.lowestClientRate < rateFromText(found(plan.targetRate))) {
    plan.wantsRate = plan.targetRate;
    // Until a rate has held, it is not known whether a target that was short of funds is still met.
    if (rate.state !== 'held') plan.progress = before.progress;
  } else if (plan.amountMinor === null) {
    turn.record({ occurrence: TARGET_OCCURRENCE, outcome: 'told' });
    const facts = { plan: turn.facts, rate: rateText(clientRateOf(rate.pair.midRate)) };
    tell(books, rateReached, { ...telling, facts });
    endPlan(plan, 'done');
  } else {
    const obstacle = convertOrMove(turn, TARGET_OCCURRENCE, plan.amountMinor);
    if (obstacle)
      turn.wait({ occurrence: TARGET_OCCURRENCE, amountMinor: Number(plan.amountMinor) }, obstacle);
    else endPlan(plan, 'done');
  }
  if (plan.progress) turn.wakeBy(later(now, HOUR_MS));
}
