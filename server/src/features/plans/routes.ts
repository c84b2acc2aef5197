import type { NewPlan, Plan } from '@wallet/core/contract';
import { later, MINUTE_MS } from '../../clock';
import type { Queryable } from '../../db/database';
import type { Books } from '../../ledger/books';
import type { Command, Execute } from '../../ledger/moneyPath';
import { ownedBy, Refusal } from '../../refusal';
import type { Bills } from '../bills/feature';
import { payeesById } from '../bills/payees';
import type { Context } from '../context';
import type { Fx } from '../fx/feature';
import { NO_RATES, type RateTable } from '../fx/rateTable';
import type { Call, HandlersUnder } from '../handler';
import { settle, tell } from '../messages/tell';
import { phrasingIn } from '../messages/wording';
import { cursorPage } from '../paging';
import { reviewPayee } from '../payouts/aftermath';
import { changed, skipNext, termsDiffer } from './changes';
import { PLAN_WORDS, planTerms } from './messages';
import { runsBefore, ShownPlans } from './reading';
import { aboutPlan, endPlan, isShort, resumeTopic, wake } from './steps';
import { type PlanRow, plansById } from './tables';
import { newPlan, termsOf, withTerms } from './terms';
import { termsFactsOf, toPlan, toPreview } from './views';
import { exchanges, positionOf, type WalletPlans } from './walletPlans';

/** A preview is asked for at every keystroke. */
const PREVIEW_LOOK_UP_MS = 5 * MINUTE_MS;

type Rated<Input> = Input & { rates: RateTable };
type OfPlan = Command & { params: { id: string } };

const newPayeeOf = (body: NewPlan): string[] => ('payeeId' in body ? [body.payeeId] : []);

const including = (wallet: WalletPlans, plan: PlanRow): WalletPlans => ({
  ...wallet,
  plans: [...wallet.plans.filter(({ id }) => id !== plan.id), plan],
});

function requireLive(plan: PlanRow): PlanRow {
  if (plan.status === 'ended') throw new Refusal('PLAN_ENDED');
  return plan;
}

/** Saves a plan that its user has made or changed, mails its terms if they are new, and gives it. */
function keep(books: Books, shown: ShownPlans, others: WalletPlans, plan: PlanRow, before?: PlanRow): Plan {
  const { userId } = plan;
  const wallet = including(others, plan);
  const outlook = shown.outlooks(wallet, userId).get(plan.id);
  wake(books, plan);
  if (plan.kind === 'payday' || isShort(plan))
    books.change(books.account(userId, plan.accountId), { watched: true });
  if (plan.payeeId) reviewPayee(books, positionOf(wallet, plan).payee);
  if (before?.pausedBecause && plan.status === 'active') settle(books, userId, resumeTopic(plan));
  if (!before || termsDiffer(before, plan)) {
    const facts = termsFactsOf(wallet, plan, toPreview(wallet, plan, outlook), Boolean(before));
    tell(books, planTerms, { userId, about: aboutPlan(plan), facts, read: true });
  }
  return shown.show(wallet, plan, outlook);
}

export function planRoutes(
  context: Context,
  { bills, fx }: { bills: Bills; fx: Fx },
): HandlersUnder<'/plans'> {
  const { db, clock, money, currencies, accounts } = context;

  function walletOf(
    shown: ShownPlans,
    userId: string,
    known: Pick<WalletPlans, 'now' | 'accounts' | 'rates'>,
  ): WalletPlans {
    return {
      ...known,
      plans: shown.loaded.of(userId),
      loaded: shown.loaded,
      payees: shown.payees,
      currencies,
    };
  }

  /** `proposed` is a plan that does not exist yet. */
  async function readWallet(userId: string, proposed?: NewPlan): Promise<[ShownPlans, WalletPlans]> {
    const now = clock.now();
    const [shown, held] = await Promise.all([
      ShownPlans.read(db, [userId], proposed ? newPayeeOf(proposed) : [], now),
      accounts.all(userId),
    ]);
    const rates = proposed || shown.loaded.all.some(exchanges) ? await fx.rates.withoutDelay() : NO_RATES;
    return [shown, walletOf(shown, userId, { now, accounts: held, rates })];
  }

  const ownPlan = async (userId: string, id: string): Promise<PlanRow> =>
    ownedBy(userId, (await plansById(db, [id]))[0]);

  /** So that what is said of autopay's first payment is true. */
  async function lookUpForAutopay(userId: string, body: NewPlan, unlessSince: Date): Promise<void> {
    const [payee] = body.kind === 'autopay' ? await payeesById(db, [body.payeeId]) : [];
    if (payee?.userId === userId && !(payee.lookedUpAt && payee.lookedUpAt > unlessSince))
      await bills.lookUps.forUser(userId, payee);
  }

  const readFor = (tx: Queryable, calls: Command[], newPayeeIds: string[] = []): Promise<ShownPlans> =>
    ShownPlans.read(
      tx,
      calls.map(({ actorId }) => actorId),
      newPayeeIds,
      clock.now(),
    );

  const lockedWallet = (books: Books, shown: ShownPlans, { actorId, rates }: Rated<Command>): WalletPlans =>
    walletOf(shown, actorId, { now: books.now, accounts: books.accountsOf(actorId), rates });

  const create = money.define({
    load: (tx, calls: Rated<Call<'POST /plans'>>[]) =>
      readFor(
        tx,
        calls,
        calls.flatMap(({ body }) => newPayeeOf(body)),
      ),
    decide(call, books, shown) {
      if (books.statusOf(call.actorId) === 'closed') throw new Refusal('WALLET_CLOSED');
      const wallet = lockedWallet(books, shown, call);
      return keep(books, shown, wallet, newPlan(wallet, call.actorId, call.body));
    },
  });

  /** `change` gives the plan as it is to be, or the very same row to leave it alone. */
  function changing<Input extends OfPlan>(
    change: (plan: PlanRow, call: Input, wallet: WalletPlans, books: Books) => PlanRow,
  ): Execute<Input, Plan> {
    const execute = money.define({
      load: (tx, calls: Rated<Input>[]) =>
        Promise.all([
          readFor(tx, calls),
          plansById(
            tx,
            calls.map(({ params }) => params.id),
          ),
        ]),
      decide(call, books, [shown, named]) {
        const before = ownedBy(
          call.actorId,
          named.find(({ id }) => id === call.params.id),
        );
        const wallet = lockedWallet(books, shown, call);
        const plan = change(before, call, wallet, books);
        return plan === before
          ? shown.show(wallet, plan, undefined)
          : keep(books, shown, wallet, plan, before);
      },
    });
    return async (call) => execute({ ...call, rates: await fx.rates.withoutDelay() });
  }

  return {
    'GET /plans': async ({ actorId }) => {
      const [shown, wallet] = await readWallet(actorId);
      const outlooks = shown.outlooks(wallet, actorId);
      const live = wallet.plans.filter(({ status }) => status !== 'ended').toReversed();
      return { items: live.map((plan) => shown.show(wallet, plan, outlooks.get(plan.id))) };
    },

    'GET /plans/{id}': async ({ actorId, params }) => {
      const [shown, wallet] = await readWallet(actorId);
      const live = wallet.plans.find(({ id, status }) => id === params.id && status !== 'ended');
      if (live) return shown.show(wallet, live, shown.outlooks(wallet, actorId).get(live.id));
      const ended = await ownPlan(actorId, params.id);
      return toPlan(ended, undefined, (await runsBefore(db, ended.id, undefined, 1))[0]);
    },

    'GET /plans/{id}/runs': async ({ actorId, params, query: { cursor, limit } }) => {
      const { id } = await ownPlan(actorId, params.id);
      return cursorPage(await runsBefore(db, id, cursor, limit + 1), limit);
    },

    'POST /plans/preview': async ({ user, query, body }) => {
      await lookUpForAutopay(user.id, body, later(clock.now(), -PREVIEW_LOOK_UP_MS));
      const [shown, others] = await readWallet(user.id, body);
      const before = query.planId ? requireLive(await ownPlan(user.id, query.planId)) : undefined;
      if (before && before.kind !== body.kind) throw Refusal.ofField('kind', "Is not that plan's");
      const plan = before ? withTerms(others, before, termsOf(body)) : newPlan(others, user.id, body);
      const wallet = including(others, plan);
      const preview = toPreview(wallet, plan, shown.outlooks(wallet, user.id).get(plan.id));
      const facts = termsFactsOf(wallet, plan, preview, Boolean(before));
      return {
        ...preview,
        terms: PLAN_WORDS[user.language].terms(facts, phrasingIn(user.language, currencies)).mail,
      };
    },

    'POST /plans': async (call) => {
      const [rates] = await Promise.all([
        fx.rates.withoutDelay(),
        lookUpForAutopay(call.actorId, call.body, clock.now()),
      ]);
      return create({ ...call, rates });
    },

    'PATCH /plans/{id}': changing((plan, { body }: Call<'PATCH /plans/{id}'>, wallet) =>
      changed(wallet, requireLive(plan), body),
    ),

    'POST /plans/{id}/skip': changing((before, _call, wallet, books) => {
      const plan = { ...requireLive(before) };
      skipNext(books, wallet, plan);
      return plan;
    }),

    'DELETE /plans/{id}': changing((before) => {
      if (before.status === 'ended') return before;
      const plan = { ...before };
      endPlan(plan, 'user');
      return plan;
    }),
  };
}
