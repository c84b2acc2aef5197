import { HOUR_MS } from '../../clock';
import type { Context } from '../context';
import type { Feature } from '../handler';
import { HeldRates } from './heldRates';
import { LiveRates } from './liveRates';
import { Quoter } from './quotes';
import { fxRoutes } from './routes';
import { snapshotTaker } from './snapshots';

const CHECK_EVERY_MS = 1000;

export interface Fx extends Feature<'/fx'> {
  rates: LiveRates;
  heldRates: HeldRates;
  quoter: Quoter;
}

export function createFx(context: Context): Fx {
  const rates = new LiveRates(context);
  const quoter = new Quoter(context, rates);
  context.jobs.every(CHECK_EVERY_MS, 'record rates', snapshotTaker(context, rates));
  context.jobs.every(HOUR_MS, 'forget old quotes', () => quoter.forgetOld());
  return {
    rates,
    heldRates: new HeldRates(context, rates),
    quoter,
    handlers: fxRoutes(context, rates, quoter),
  };
}
