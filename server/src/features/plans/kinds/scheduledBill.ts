import { hasPaid, morningOf, scheduledTimeEnds } from '../schedule';
import { leaveDate } from '../steps';
import type { Turn } from '../turn';
import { positionOf } from '../walletPlans';
import { awaitDay, type DatedBill, hasJustLookedUp, payOccurrence } from './billPlans';

/** Gives whether the date is done with. */
function payOrWait(turn: Turn, bill: DatedBill): boolean {
  const { pass, plan } = turn;
  if (!positionOf(pass, plan).payee.biller.partial && !hasJustLookedUp(turn, bill)) return false;
  const obstacle = payOccurrence(turn, bill);
  if (!obstacle) {
    leaveDate(plan, bill.date, 'done');
    return true;
  }
  if (obstacle.reason !== 'repeat') {
    turn.wait(bill, obstacle);
    return false;
  }
  // What was remembered may be last month's bill. A real repeat is final: waiting it out would pay twice.
  if (!hasJustLookedUp(turn, bill)) return false;
  turn.passOver(bill, obstacle.reason);
  leaveDate(plan, bill.date, 'expired');
  return true;
}

export function runScheduledBill(turn: Turn): void {
  const { pass, plan } = turn;
  for (let date = plan.dueOn; date; date = plan.dueOn) {
    const bill = { occurrence: date, date, amountMinor: Number(plan.amountMinor) };
    if (hasPaid(turn.runs, date)) leaveDate(plan, date, 'done');
    else if (scheduledTimeEnds(date) <= pass.now) {
      turn.passOver(bill, turn.whyMissed(date));
      leaveDate(plan, date, 'expired');
    } else if (plan.status === 'active' && pass.now < morningOf(date)) return awaitDay(turn, bill);
    else if (plan.status === 'paused' || !payOrWait(turn, bill)) return turn.wakeBy(scheduledTimeEnds(date));
  }
}
