import { assertHas } from '../caller';
import type { Group } from '../group';
import { LEAST_MINOR, MOST_MINOR } from '../model/bills';
import { addDays } from '../model/calendar';
import { PaydayPlan } from '../model/payday';
import { Autopay, BillPlan, type Plan, type Route, ScheduledBill, TargetRate } from '../model/plans';
import { clientRate, type Code, CODES, pointed } from '../model/prices';
import type { Account, Payee, Wallet } from '../model/wallet';
import { addPayee } from './bills';

const USUAL_PLANS = 4;

interface Draft {
  plan: Plan;
  body: object;
}

const openAccounts = (wallet: Wallet): Account[] =>
  wallet.accounts.filter(({ id, deleted }) => id && !deleted);

/** The rules do not say at what rate a foreign bill that waits keeps its share of a wage, so no wallet has both. */
function exchangesFromMain({ route: { wallet, from, toCurrency } }: Plan): boolean {
  return from === wallet.main && toCurrency !== 'USD';
}

function payingAccount({ random }: Group, wallet: Wallet, currency: Code): Account | undefined {
  const hasPayday = wallet.plans.some(({ kind }) => kind === 'payday');
  const usable = openAccounts(wallet).filter(
    (account) => !hasPayday || account !== wallet.main || currency === 'USD',
  );
  const direct = usable.filter((account) => account.currency === currency);
  const funded = usable.filter(({ balanceMinor }) => balanceMinor > 0);
  return (random.percent(60) && random.oneOf(direct)) || random.oneOf(funded);
}

function anyBillAmount(group: Group, { from }: Route): number {
  const { random } = group;
  const amountMinor = random.oneOf([
    12_34,
    random.between(20_00, 400_00),
    group.amountUpTo(from.balanceMinor),
  ]);
  return Math.min(Math.max(amountMinor, LEAST_MINOR), MOST_MINOR);
}

function anyMaximum({ random, weather }: Group, wallet: Wallet, { billerAccount }: Payee): number {
  const leftMinor = billerAccount.leftFor(wallet, weather.now);
  return Math.max(random.oneOf([500_00, 500_00, leftMinor, leftMinor - 1]), LEAST_MINOR);
}

/** Often today, or the last of the month. */
function anyDate({ random, weather: { day } }: Group): string {
  const lastOfMonth = addDays(`${addDays(`${day.slice(0, 8)}01`, 31).slice(0, 8)}01`, -1);
  return random.oneOf([day, day, addDays(day, 1), addDays(day, random.between(2, 8)), lastOfMonth]);
}

function anyTarget({ random, weather }: Group, { from, toCurrency }: Route): bigint {
  const present = clientRate(weather.offered, from.currency, toCurrency) ?? 1n;
  const lower = (present * BigInt(random.between(90, 102))) / 100n;
  return random.oneOf([lower, lower, present, present + 1n]) || 1n;
}

function anyShare({ random }: Group): PaydayPlan['share'] {
  return random.percent(50)
    ? { percent: random.between(1, 70) }
    : { amountMinor: random.between(20_00, 1500_00) };
}

function draftBillPlan(group: Group, wallet: Wallet, payee: Payee): Draft | undefined {
  const toCurrency = payee.billerAccount.biller.currency;
  const from = payingAccount(group, wallet, toCurrency);
  if (!from) return undefined;
  const route = { wallet, from, toCurrency };
  const accounts = { payeeId: payee.id, accountId: from.id };
  if (group.random.percent(60)) {
    const maxMinor = anyMaximum(group, wallet, payee);
    return { plan: new Autopay(route, payee, maxMinor), body: { ...accounts, maxMinor } };
  }
  const terms = {
    amountMinor: anyBillAmount(group, route),
    date: anyDate(group),
    monthly: group.random.percent(60),
  };
  const plan = Object.assign(new ScheduledBill(route, payee, terms.amountMinor), terms);
  return { plan, body: { ...accounts, ...terms } };
}

function draftConversion(group: Group, wallet: Wallet, kind: 'targetRate' | 'payday'): Draft | undefined {
  const { random, weather } = group;
  const from = kind === 'payday' ? wallet.main : (random.oneOf(openAccounts(wallet)) as Account);
  const others = openAccounts(wallet).filter(
    (account) => account !== from && (kind === 'payday' || account.currency !== from.currency),
  );
  const savings = others.filter(({ currency }) => currency === from.currency);
  const to = random.oneOf(random.oneOf([savings, savings, others, []]));
  const toCurrency = to?.currency ?? (random.oneOf(CODES.filter((code) => code !== from.currency)) as Code);
  const route = { wallet, from, to, toCurrency };
  const destination = to ? { toAccountId: to.id } : { toCurrency };
  if (kind === 'payday') {
    if (wallet.plans.some((plan) => plan instanceof BillPlan && exchangesFromMain(plan))) return undefined;
    const share = anyShare(group);
    return { plan: Object.assign(new PaydayPlan(route), { share }), body: { ...destination, ...share } };
  }
  const target = anyTarget(group, route);
  const amountMinor = random.percent(75) ? Math.max(group.amountUpTo(from.balanceMinor), 10_00) : undefined;
  const plan = Object.assign(new TargetRate(route), { target, amountMinor, madeAt: weather.now });
  return {
    plan,
    body: { ...destination, fromAccountId: from.id, targetRate: pointed(target, 8), amountMinor },
  };
}

async function setUp(group: Group, wallet: Wallet): Promise<void> {
  const { random, caller } = group;
  const kind = random.oneOf(['bill', 'bill', 'targetRate', 'payday']);
  const payee = random.oneOf(
    wallet.payees.filter(
      (free) =>
        !free.removed && !wallet.plans.some((plan) => plan instanceof BillPlan && plan.payee === free),
    ),
  );
  if (kind === 'bill' && !payee) return addPayee(group, wallet);
  const draft =
    kind === 'bill' ? payee && draftBillPlan(group, wallet, payee) : draftConversion(group, wallet, kind);
  if (!draft) return;
  const { plan, body } = draft;
  const made = await caller.write(wallet, 'POST /plans', { body: { kind: plan.kind, ...body } });
  if (!made) return;
  caller.note(`${plan.kind}: set up`, made.id);
  plan.id = made.id;
  wallet.plans.push(plan);
}

/** Gives the change as the API takes it, and as the model does. */
function anyEdit(group: Group, plan: Plan): [body: object, apply: () => unknown] {
  const { random } = group;
  const { route } = plan;
  const both = (terms: object, body = terms): [object, () => unknown] => [
    body,
    () => Object.assign(plan, terms),
  ];
  if (plan instanceof TargetRate) {
    const target = anyTarget(group, route);
    return both({ target }, { targetRate: pointed(target, 8) });
  }
  if (!(plan instanceof BillPlan)) {
    const share = anyShare(group);
    return both({ share }, share);
  }
  const from = random.percent(40) && payingAccount(group, route.wallet, route.toCurrency);
  if (from) return [{ accountId: from.id }, () => (route.from = from)];
  if (plan instanceof ScheduledBill) {
    const mayMove = plan.monthsPassed === 0 && random.percent(50);
    return both(mayMove ? { date: anyDate(group) } : { amountMinor: anyBillAmount(group, route) });
  }
  const maxMinor = anyMaximum(group, route.wallet, plan.payee);
  return both({ amountMinor: maxMinor }, { maxMinor });
}

export async function managePlans(group: Group): Promise<void> {
  const { random, caller, weather, stage } = group;
  const wallet = group.anyWallet();
  const plan = random.oneOf(wallet.plans);
  if (!plan || random.between(0, USUAL_PLANS) > wallet.plans.length) return setUp(group, wallet);

  const params = { id: plan.id };
  const maySkip = plan.status === 'active' && !plan.skipsNext && wallet.paydays.length === 0;
  const action = random.weighted([
    [4, 'edited'],
    [plan.status === 'paused' ? 12 : 0, 'resumed'],
    [plan.status === 'active' ? 3 : 0, 'paused'],
    [maySkip ? 3 : 0, 'skipped'],
    [3, 'ended'],
  ] as const);
  if (action === 'skipped') {
    if (!(await caller.write(wallet, 'POST /plans/{id}/skip', { params }))) return;
    plan.skip(weather);
  } else if (action === 'ended') {
    if (!(await caller.write(wallet, 'DELETE /plans/{id}', { params }))) return;
    plan.status = 'ended';
  } else {
    const status = action === 'paused' ? 'paused' : 'active';
    const [body, apply] =
      action === 'edited' ? anyEdit(group, plan) : [{ status }, () => (plan.status = status)];
    const changed = await caller.write(wallet, 'PATCH /plans/{id}', { params, body });
    if (!changed) return;
    apply();
    assertHas(changed, { status: plan.status });
  }
  stage.tally.add(`${plan.kind}: ${action}`);
}
