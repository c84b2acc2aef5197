import type { Bills } from '../bills/feature';
import type { Context } from '../context';
import type { Fx } from '../fx/feature';
import type { Feature } from '../handler';
import { billHooks } from './billHooks';
import { wakeForMoney } from './follower';
import { planBlocked, planDone, planTerms, planUpcoming, rateReached, targetExpired } from './messages';
import { RateWatch } from './rateWatch';
import { planRoutes } from './routes';
import { savePlans } from './tables';
import { startPlanWorker } from './worker';

const RATES_WATCHED_EVERY_MS = 500;

export function createPlans(context: Context, uses: { bills: Bills; fx: Fx }): Feature<'/plans'> {
  const worker = startPlanWorker(context, uses);
  const rateWatch = new RateWatch(context, uses.fx.heldRates, worker);
  context.money.wakeAfter(savePlans, worker);
  context.jobs.every(RATES_WATCHED_EVERY_MS, 'watch rates for plans', () => rateWatch.look());
  uses.bills.hook(billHooks);
  return {
    handlers: planRoutes(context, uses),
    messageKinds: [planTerms, planUpcoming, planDone, planBlocked, rateReached, targetExpired],
    follower: wakeForMoney,
  };
}
