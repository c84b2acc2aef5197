import assert from 'node:assert/strict';
import type { Database } from '@wallet/server/database';
import { ledgerFaults } from '@wallet/testkit';
import { Random } from '../support/random';
import { followBackground } from './background';
import { compareBalances, compareFunding, compareHistories, compareWithNetworks } from './compare';
import { Group } from './group';
import { Weather } from './model/weather';
import { chargeAgain, lookUp, openPayee } from './operations/billers';
import { managePayees, payBill } from './operations/bills';
import { purchase, releaseOldHolds, replace, stepPurchase, toggleFreeze } from './operations/card';
import { close, holdOrRelease, manageCases } from './operations/cases';
import { manageClaims } from './operations/claims';
import { convert } from './operations/convert';
import { sendToMexico } from './operations/mexico';
import { cancelPayout, catchUp, hearFromNetwork } from './operations/payouts';
import { cancelRun, creditScheduledRun, runPayroll, takeWageBack } from './operations/payroll';
import { answerRequest, requestMoney, sendMoney } from './operations/people';
import { managePlans } from './operations/plans';
import { confirmEarlierQuote } from './operations/quotes';
import { manageSubAccounts } from './operations/subAccounts';
import { Stage } from './stage';

export interface Plan {
  seed: string;
  operations: number;
  groups: number;
  /** How many operations each group makes between two changes of the weather. */
  roundLength: number;
  onRound?(operationsDone: number): void;
}

export interface Report {
  operations: number;
  rounds: number;
  simulatedDays: number;
  counts: Record<string, number>;
}

/** For work that takes a database connection a call, of which a server has twenty. */
const FEW = 20;

const MIX: [weight: number, operate: (group: Group) => Promise<void>][] = [
  [6, runPayroll],
  [1, cancelRun],
  [2, takeWageBack],
  [3, manageClaims],
  [20, managePlans],
  [12, manageCases],
  [2, holdOrRelease],
  [10, convert],
  [12, payBill],
  [5, sendToMexico],
  [5, confirmEarlierQuote],
  [3, cancelPayout],
  [8, hearFromNetwork],
  [3, managePayees],
  [3, chargeAgain],
  [2, openPayee],
  [12, sendMoney],
  [4, requestMoney],
  [5, answerRequest],
  [6, purchase],
  [10, stepPurchase],
  [1, replace],
  [2, toggleFreeze],
  [9, manageSubAccounts],
  [4, ({ caller }) => caller.reuseOldKey()],
];

/** Reports the first failure with the steps that led to it, once the others have finished. */
async function inEach(
  groups: Group[],
  work: (group: Group) => Promise<void>,
  atOnce = groups.length,
): Promise<void> {
  const waiting = groups.values();
  const failures: Error[] = [];
  const takeGroups = async (): Promise<void> => {
    for (const group of waiting) {
      await work(group).catch((cause: unknown) => {
        const steps = group.caller.lastSteps.join('\n');
        failures.push(
          new Error(`Group ${group.index} left the model after:\n${steps}\n${String(cause)}`, { cause }),
        );
      });
    }
  };
  await Promise.all(Array.from({ length: atOnce }, takeGroups));
  if (failures[0]) throw failures[0];
}

/** Has the server fetch this round's rates, which it then keeps while the clock stands. */
async function fetchedRates({ caller, wallets: [wallet], weather }: Group): Promise<boolean> {
  const body = { fromAccountId: wallet?.main.id, toCurrency: 'EUR', amountMinor: 100 };
  const { status } = await caller.deliver({ route: 'POST /fx/quote', token: wallet?.token, body });
  return status === 200 || weather.source !== 'up';
}

async function moveClock(stage: Stage, groups: Group[], jumpMs: number): Promise<void> {
  stage.weather.advance(jumpMs);
  await inEach(
    groups,
    async ({ administrator, wallets, caller }) => {
      for (const actor of [administrator, ...wallets]) await caller.keepSignedIn(actor);
    },
    FEW,
  );
  // On a starved machine the fetch can time out. A second later the server asks again.
  if (!(await fetchedRates(groups[0] as Group))) return moveClock(stage, groups, 1000);
  stage.weather.judgeRates();
}

async function playRound(group: Group, length: number): Promise<void> {
  const { caller, random, weather } = group;
  const { now, source, networks } = weather;
  caller.remember('round', [new Date(now), source, networks.billers.outcome, networks.partner.outcome]);
  await group.stage.repeatFailedLookUps(group.billerAccounts);
  releaseOldHolds(group);
  for (const wallet of group.wallets) wallet.collectDebts();
  creditScheduledRun(group);
  await followBackground(group);
  for (const goal = caller.operations + length; caller.operations < goal;) {
    await random.weighted(MIX)(group);
    await followBackground(group);
  }
  await compareBalances(group);
}

async function endOutages(stage: Stage, groups: Group[]): Promise<void> {
  for (const network of ['billers', 'partner'] as const) {
    if (stage.weather.networks[network].outcome !== 'down') continue;
    await stage.setNetwork(network, { outcome: 'hold', delayMs: 0 });
    await inEach(groups, async (group) => {
      await catchUp(group, network);
      if (network === 'billers') for (const account of group.billerAccounts) await lookUp(group, account);
      await followBackground(group);
    });
  }
}

async function play(stage: Stage, plan: Plan): Promise<Report> {
  const { weather } = stage;
  const startedAt = weather.now;
  const groups = Array.from(
    { length: plan.groups },
    (_, index) => new Group(stage, new Random(`${plan.seed} group ${index}`), index),
  );
  const done = (): number => groups.reduce((total, { caller }) => total + caller.operations, 0);
  weather.advance(0);
  await inEach(groups, (group) => group.hire().then(() => runPayroll(group)), FEW);
  await inEach(groups, compareBalances);
  await stage.withJobsAtRest(() => moveClock(stage, groups, 0));

  let rounds = 0;
  for (; done() < plan.operations; rounds += 1) {
    await stage.withJobsAtRest(async () => {
      weather.changeProviders();
      await stage.applyWeather();
      await moveClock(stage, groups, weather.anyJump());
    });
    await inEach(groups, (group) => playRound(group, plan.roundLength));
    await endOutages(stage, groups);
    plan.onRound?.(done());
  }

  await inEach(groups, (group) => compareBalances(group).then(() => compareHistories(group)), FEW);
  await compareWithNetworks(stage, groups);
  await compareFunding(stage, groups);
  await inEach(groups, (group) => close(group, group.anyWallet()), FEW);
  assert.deepEqual(await ledgerFaults(stage.db), []);
  const simulatedDays = Math.round((weather.now - startedAt) / 86_400_000);
  return { operations: done(), rounds, simulatedDays, counts: stage.tally.sorted() };
}

/** Runs the plan on an empty database, and throws at the first difference from the model. */
export async function simulate(db: Database, plan: Plan): Promise<Report> {
  const stage = await Stage.open(db, new Weather(new Random(`${plan.seed} weather`)));
  try {
    return await play(stage, plan);
  } finally {
    await stage.close();
  }
}
