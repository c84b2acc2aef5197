import { HOUR_MS, later, MINUTE_MS } from '../../clock';
import type { Context } from '../context';
import type { Feature } from '../handler';
import { HeldRates } from './heldRates';
import { LiveRates } from './liveRates';
import { Quoter } from './quotes';
import { forgetOldSnapshots, recordSnapshots, snapshotsSince } from './rateHistory';
import { fxRoutes } from './routes';

export interface Fx extends Feature<'/fx'> {
  rates: LiveRates;
  heldRates: HeldRates;
  quoter: Quoter;
}

export async function createFx(context: Context): Promise<Fx> {
  const { db, clock, jobs } = context;
  const rates = new LiveRates(context);
  const quoter = new Quoter(context, rates);

  // All of the hour, since the newest snapshot lacks any rate that was down then.
  for (const snapshot of await snapshotsSince(db, later(clock.now(), -HOUR_MS))) rates.remember(snapshot);

  jobs.every(MINUTE_MS, 'record rates', async () => {
    await recordSnapshots(db, [{ table: await rates.current(), at: clock.now() }]);
  });
  jobs.every(HOUR_MS, 'forget old quotes', async () => {
    await quoter.forgetOld();
    await forgetOldSnapshots(db, clock.now());
  });
  return { rates, heldRates: new HeldRates(context, rates), quoter, handlers: fxRoutes(context, quoter) };
}
