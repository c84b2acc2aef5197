import { HOUR_MS } from '../../clock';
import type { Context } from '../context';
import type { Fx } from '../fx/feature';
import type { Feature } from '../handler';
import type { Payouts } from '../payouts/feature';
import { copyCatalog } from './catalog';
import { payeeRoutes } from './payeeRoutes';
import { billRoutes } from './routes';

export type Bills = Feature<'/billers' | '/payees' | '/bills'>;

export function createBills(context: Context, { fx, payouts }: { fx: Fx; payouts: Payouts }): Bills {
  context.jobs.every(HOUR_MS, 'copy the biller catalog', () => copyCatalog(context));
  return { handlers: { ...payeeRoutes(context), ...billRoutes(context, fx.quoter, payouts.lifecycle) } };
}
