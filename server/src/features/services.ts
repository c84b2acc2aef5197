import { HOUR_MS, later, MINUTE_MS } from '../clock';
import { AccountReader } from './accounts/accountReader';
import { accountRoutes } from './accounts/routes';
import { subAccountRoutes } from './accounts/subAccountRoutes';
import { activityRoutes } from './activity/routes';
import { authRoutes } from './auth/routes';
import { Sessions } from './auth/sessions';
import { SignIn } from './auth/signIn';
import { billRoutes } from './bills/billRoutes';
import { copyCatalog } from './bills/catalog';
import { payeeRoutes } from './bills/payeeRoutes';
import { Purchases } from './cards/purchases';
import { cardRoutes } from './cards/routes';
import type { Context } from './context';
import { enrollmentRoutes } from './enrollment/routes';
import { LiveRates } from './fx/liveRates';
import { Quoter } from './fx/quotes';
import { forgetOldSnapshots, recordSnapshots, snapshotsSince } from './fx/rateHistory';
import { fxRoutes } from './fx/routes';
import type { Handlers } from './handler';
import { operationRoutes } from './operations/routes';
import { PayoutLifecycle } from './payouts/lifecycle';
import { createPayroll, type Payroll } from './payroll/payroll';
import { payrollRoutes } from './payroll/routes';
import { requestRoutes } from './requests/routes';
import { GuessGuard } from './transfers/guesses';
import { Recipients } from './transfers/recipients';
import { transferRoutes } from './transfers/routes';
import { Transfers } from './transfers/transfers';
import { userRoutes } from './users/routes';
import { xborderRoutes } from './xborder/routes';

export interface Services {
  context: Context;
  handlers: Handlers;
  payouts: PayoutLifecycle;
  purchases: Purchases;
  payroll: Payroll;
  sessions: Sessions;
  signIn: SignIn;
}

/** Builds every feature and schedules its jobs. */
export async function createServices(context: Context): Promise<Services> {
  const { db, clock, jobs, currencies, throttles } = context;
  await currencies.reload();

  const sessions = new Sessions(context);
  const signIn = new SignIn(context, sessions);
  const accounts = new AccountReader(db);
  const rates = new LiveRates(context);
  const quoter = new Quoter(context, rates);

  const payouts = new PayoutLifecycle(context);
  const guard = new GuessGuard(context);
  const recipients = new Recipients(context, guard);
  const transfers = new Transfers(context, rates);
  const purchases = new Purchases(context);
  const payroll = createPayroll(context);

  // All of the hour, since the newest snapshot lacks any rate that was down then.
  for (const snapshot of await snapshotsSince(db, later(clock.now(), -HOUR_MS))) rates.remember(snapshot);

  jobs.every(MINUTE_MS, 'record rates', async () => {
    await currencies.reload();
    await recordSnapshots(db, [{ table: await rates.current(), at: clock.now() }]);
  });
  jobs.every(HOUR_MS, 'copy the biller catalog', () => copyCatalog(context));
  jobs.every(HOUR_MS, 'clean up', async () => {
    for (const store of [sessions, signIn, quoter, throttles]) await store.forgetOld();
    await forgetOldSnapshots(db, clock.now());
  });

  const handlers = {
    ...authRoutes(signIn, sessions),
    ...userRoutes(context),
    ...operationRoutes(context),
    ...enrollmentRoutes(context),
    ...accountRoutes(context, accounts, rates),
    ...subAccountRoutes(context),
    ...activityRoutes(context),
    ...fxRoutes(context, quoter, accounts),
    ...payeeRoutes(context),
    ...billRoutes(context, quoter, accounts, payouts),
    ...transferRoutes(context, recipients, transfers),
    ...requestRoutes(context, recipients, transfers),
    ...xborderRoutes(context, quoter, accounts, payouts, guard),
    ...cardRoutes(context),
    ...payrollRoutes(payroll),
  };
  return { context, handlers, sessions, signIn, payouts, purchases, payroll };
}
