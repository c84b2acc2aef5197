import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { until } from '@wallet/testkit';
import { assertHas } from './caller';
import type { Group } from './group';
import { Autopay, BillPlan, type Deed, type Plan, ScheduledBill } from './model/plans';
import { billPayout } from './operations/bills';
import { follow } from './operations/payouts';
import type { PlanRun } from './stage';

function collectDebts({ stage, wallets }: Group): void {
  for (const wallet of wallets) if (wallet.collectDebts() > 0) stage.tally.add('debt collected');
}

/** Holds what a plan has done to what the model allows, and enters it. */
async function enterRun(group: Group, plan: Plan, { transactionId: id }: PlanRun): Promise<void> {
  const { caller, weather } = group;
  const { wallet, from, to, toCurrency } = plan.route;
  const made = id ? await caller.read(wallet, 'GET /transactions/{id}', { params: { id } }) : undefined;
  const debitMinor = made?.amountMinor ?? 0;
  const deed: Deed = { debitMinor, creditMinor: made?.counterAmountMinor ?? debitMinor };
  caller.note(`${plan.kind}: ${made ? `made ${made.type}` : 'told'}`, [wallet.email, plan.id, deed]);
  const allowed = [plan.due(weather), ...(group.dueMeanwhile.get(plan) ?? [])];
  if (!allowed.some((other) => isDeepStrictEqual(other, deed)))
    assert.fail(`Plan ${plan.id} should do ${JSON.stringify(allowed[0]) ?? 'nothing'}`);
  plan.pass(weather);
  group.dueMeanwhile.delete(plan);
  if (!made) return;

  assertHas(made, { planId: plan.id, debitAccountId: from.id, feeMinor: 0 });
  if (plan instanceof BillPlan) {
    if (from === wallet.main) wallet.paydays.at(-1)?.payBill(debitMinor);
    return follow(group, { ...billPayout(plan.payee, { id: made.id, wallet, account: from }, deed), plan });
  }
  from.balanceMinor -= debitMinor;
  (to ?? wallet.balanceIn(toCurrency)).balanceMinor += deed.creditMinor;
  wallet.record(from.currency === toCurrency ? 'internal' : 'fx', debitMinor, from.currency);
}

/** A scheduled bill gives its date up if it finds a repeat. The rules leave open when it looks, so the server says. */
async function learnIfGivenUp(group: Group, plan: ScheduledBill): Promise<void> {
  const { caller, stage, weather, dueMeanwhile } = group;
  if (plan.status === 'ended' || !(plan.isRepeat(weather) || dueMeanwhile.has(plan))) return;
  const shown = await caller.read(plan.route.wallet, 'GET /plans/{id}', { params: { id: plan.id } });
  const isOver = shown.status === 'ended' || (shown.nextDate ?? '') > plan.nextDate;
  if (!isOver || shown.lastRun?.reason !== 'repeat') return;
  stage.tally.add('scheduledBill: gave up a repeat');
  plan.pass();
}

/** Autopay may learn of a tap, or of a doubt's end, only at the next daily look-up. That is brought forward. */
async function remindAutopay({ plans, stage, weather }: Group): Promise<void> {
  if (weather.networks.billers.outcome === 'down') return;
  for (const plan of plans)
    if (plan instanceof Autopay && plan.hasNews(weather)) await stage.lookUpAsDue(plan.account);
}

/** Gives false if there was nothing new. */
async function enterNewRuns(group: Group): Promise<boolean> {
  const { stage, wallets, plans, enteredRuns } = group;
  const runs = await stage.runsOnceQuiet([...wallets, ...plans].map(({ id }) => id));
  const unseen = runs.filter(({ id }) => !enteredRuns.has(id));
  for (const run of unseen) {
    enteredRuns.add(run.id);
    await enterRun(group, plans.find(({ id }) => id === run.planId) as Plan, run);
    collectDebts(group);
  }
  return unseen.length > 0;
}

/**
 * Follows what the server does by itself after an operation. Where several plans are due, the rules leave their
 * order open, so it is taken from the server. Each must be allowed at its turn, and none may be left due.
 */
export async function followBackground(group: Group): Promise<void> {
  const { wallets, plans, weather } = group;
  const isWaiting = plans.length > 0 || wallets.some(({ debts }) => debts.size > 0);
  collectDebts(group);
  for (const plan of plans) plan.age(weather);
  const stillDue = (): object[] =>
    plans.filter((plan) => plan.due(weather)).map((plan) => ({ id: plan.id, ...plan.due(weather) }));

  const isDone = async (): Promise<boolean> => {
    do await remindAutopay(group);
    while (await enterNewRuns(group));
    for (const plan of plans) if (plan instanceof ScheduledBill) await learnIfGivenUp(group, plan);
    if (stillDue().length === 0) return true;
    await group.stage.repeatFailedLookUps(group.billerAccounts);
    return false;
  };
  if (isWaiting)
    await until('plans have paid', isDone, { everyMs: 100, withinMs: 30_000 }).catch((cause: unknown) => {
      throw new Error(`${String(cause)}\nStill due: ${JSON.stringify(stillDue())}`, { cause });
    });

  group.dueMeanwhile.clear();
  for (const wallet of wallets) {
    wallet.plans = wallet.plans.filter(({ status }) => status !== 'ended');
    wallet.paydays = wallet.paydays.filter((payday) => payday.review(weather.now));
  }
}
