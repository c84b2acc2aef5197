import { HOUR_MS, MINUTE_MS } from '../clock';
import { followArrivals } from '../ledger/followers';
import { createAccounts } from './accounts/feature';
import { activityRoutes } from './activity/routes';
import { type Auth, createAuth } from './auth/feature';
import { type Bills, createBills } from './bills/feature';
import { type Cards, createCards } from './cards/feature';
import { createCases } from './cases/feature';
import type { Context } from './context';
import { enrollmentRoutes } from './enrollment/routes';
import { createFx, type Fx } from './fx/feature';
import type { Handlers } from './handler';
import { createOutbox } from './mail/outbox';
import { createMessages } from './messages/feature';
import { createPayouts, type Payouts } from './payouts/feature';
import { createPayroll, type Payroll } from './payroll/feature';
import { createPlans } from './plans/feature';
import { endPlansOfAccount } from './plans/steps';
import { replyRoutes } from './replies/routes';
import { createRequests } from './requests/feature';
import { statementRoutes } from './statements/routes';
import { createSending } from './transfers/feature';
import { createUsers } from './users/feature';
import { createXborder } from './xborder/feature';

export interface Services {
  context: Context;
  handlers: Handlers;
  auth: Auth;
  fx: Fx;
  payouts: Payouts;
  bills: Bills;
  cards: Cards;
  payroll: Payroll;
}

/** The one place that builds the features, each after those that it uses, and so schedules their jobs. */
export async function createServices(context: Context): Promise<Services> {
  const { jobs, currencies, throttles } = context;
  await currencies.reload();
  jobs.every(MINUTE_MS, 'reload currencies', () => currencies.reload());
  jobs.every(HOUR_MS, 'forget old counts', () => throttles.forgetOld());

  const auth = createAuth(context);
  const fx = createFx(context);
  const payouts = createPayouts(context);
  const uses = { auth, fx, payouts, sending: createSending(context, { fx }) };
  const users = createUsers(context);
  const accounts = createAccounts(context, uses, endPlansOfAccount);
  const bills = createBills(context, uses);
  const requests = createRequests(context, uses);
  const xborder = createXborder(context, uses);
  const cards = createCards(context);
  const cases = createCases(context);
  const plans = createPlans(context, { bills, fx });
  const payroll = createPayroll(context);

  // Money that arrives is shown to the features in this order.
  const features = [
    ...Object.values(uses),
    users,
    accounts,
    bills,
    requests,
    xborder,
    payroll,
    cards,
    cases,
    plans,
  ];
  followArrivals(
    context,
    features.flatMap(({ follower }) => follower ?? []),
  );
  const messages = createMessages(
    context,
    createOutbox(context),
    features.flatMap(({ messageKinds = [] }) => messageKinds),
  );

  const handlers = {
    ...auth.handlers,
    ...users.handlers,
    ...replyRoutes(context),
    ...enrollmentRoutes(context),
    ...accounts.handlers,
    ...activityRoutes(context),
    ...messages.handlers,
    ...fx.handlers,
    ...bills.handlers,
    ...plans.handlers,
    ...uses.sending.handlers,
    ...requests.handlers,
    ...xborder.handlers,
    ...cards.handlers,
    ...cases.handlers,
    ...statementRoutes(context),
    ...payroll.handlers,
  };
  return { context, handlers, auth, fx, payouts, bills, cards, payroll };
}
