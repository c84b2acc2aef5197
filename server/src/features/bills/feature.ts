import { HOUR_MS } from '../../clock';
import type { Context } from '../context';
import type { Fx } from '../fx/feature';
import type { Feature } from '../handler';
import type { Payouts } from '../payouts/feature';
import { copyCatalog } from './catalog';
import { type BillHooks, NO_HOOKS } from './hooks';
import { LookUps } from './lookUps';
import { billDue, billStillShown } from './messages';
import { payeeRoutes } from './payeeRoutes';
import { reviewPayees, type Reviews } from './reviews';
import { billRoutes } from './routes';

export interface Bills extends Feature<'/billers' | '/payees' | '/bills'> {
  lookUps: LookUps;
  reviews: Reviews;
  hook(hooks: BillHooks): void;
}

export function createBills(context: Context, { fx, payouts }: { fx: Fx; payouts: Payouts }): Bills {
  const { lifecycle } = payouts;
  const hooks = { ...NO_HOOKS };
  const reviews = reviewPayees(context, hooks);
  const lookUps = new LookUps(context, reviews);
  context.jobs.every(HOUR_MS, 'copy the biller catalog', () => copyCatalog(context));
  lifecycle.watchRefunds(async (tx, userIds) => {
    const events = await hooks.events(tx, userIds);
    return (books, payment) => payment.type === 'bill' && events.refunded?.(books, payment);
  });
  return {
    handlers: {
      ...payeeRoutes(context, lookUps, hooks),
      ...billRoutes(context, { fx, lifecycle, lookUps, hooks }),
    },
    messageKinds: [billDue, billStillShown],
    lookUps,
    reviews,
    hook(filled) {
      hooks.planned = (db, userIds) => filled.planned(db, userIds);
      hooks.events = (tx, userIds) => filled.events(tx, userIds);
    },
  };
}
