import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS } from '../../clock';
import { PlanScene } from './testing/planScene';

const scene = new PlanScene();
/** The mid rate whose client rate is 18.117. */
const HIGH = { rates: { MXN: '18.30' } };
const USUAL = { rates: { MXN: '18.00' } };

async function waiting({ usdMinor = 500_00, amountMinor = 200_00, targetRate = '18.10' } = {}) {
  const ana = await scene.planner(usdMinor);
  const plan = await ana.make({
    kind: 'targetRate',
    fromAccountId: ana.main,
    toCurrency: 'MXN',
    targetRate,
    amountMinor,
  });
  await scene.letRateHold();
  return { ana, plan };
}

test('converts once, at the ordinary price, when the rate has held at the target for a minute', async () => {
  const { ana, plan } = await waiting({ targetRate: '18.117' });
  expect(plan).toMatchObject({ targetRate: '18.11700000', estimate: { credit: { amountMinor: 3623_40 } } });
  await scene.rates(HIGH);
  await scene.settle();
  await scene.advance(30_000);
  expect(await ana.user.balances()).toEqual({ USD: 500_00 });

  await scene.letRateHold();
  await scene.letRateHold();
  expect(await ana.user.balances()).toEqual({ USD: 300_00, MXN: 3623_40 });
  expect(await ana.read(plan)).toMatchObject({
    status: 'ended',
    lastRun: { transaction: { planId: plan.id } },
  });
  expect(await ana.told('planDone')).toHaveLength(1);
});

test.each([
  ['within 1% of the rates around it', '18.10', '17.90'],
  ['far above them', '19.50', '18.10'],
])('a spike of one tick, %s, fills no target', async (_, spike, targetRate) => {
  const { ana } = await waiting({ targetRate });
  await scene.rates({ rates: { MXN: spike } });
  await scene.settle();
  await scene.rates(USUAL);
  await scene.letRateHold();
  await scene.letRateHold();
  expect(await ana.user.balances()).toEqual({ USD: 500_00 });
});

test('with no amount it only tells, once', async () => {
  const { ana, plan } = await waiting({ amountMinor: null });
  await scene.rates(HIGH);
  await scene.letRateHold();
  await scene.letRateHold();
  expect(await ana.told('rateReached')).toMatchObject([
    { planId: plan.id, title: 'Your rate reached 1 USD = 18.10 MXN' },
  ]);
  expect([await ana.outcomes(plan), await ana.user.balances()]).toEqual([['told'], { USD: 500_00 }]);
});

test('short of funds it says so once, and converts on their arrival only while the rate holds', async () => {
  const { ana, plan } = await waiting({ usdMinor: 50_00 });
  await scene.rates(HIGH);
  await scene.letRateHold();
  await scene.rates(USUAL);
  await ana.earn(10_00);
  await scene.letRateHold();
  await ana.earn(140_00, scene.inDays(-1));
  await scene.letRateHold();
  expect(await ana.told('planBlocked')).toMatchObject([
    { body: expect.stringContaining('USD 150.00 short') },
  ]);
  expect(await ana.outcomes(plan)).toEqual([]);

  await scene.rates(HIGH);
  await scene.letRateHold();
  expect(await ana.user.balances()).toEqual({ USD: 0, MXN: 3623_40 });
});

test('a paused target is not filled, and every target ends after 30 days', async () => {
  const { ana, plan } = await waiting();
  await ana.change(plan, { status: 'paused' });
  await scene.rates(HIGH);
  await scene.letRateHold();
  await scene.advance(30 * DAY_MS);
  expect(await ana.read(plan)).toMatchObject({ status: 'ended', endedBecause: 'expired' });
  expect([(await ana.told('targetExpired')).length, await ana.user.balances()]).toEqual([1, { USD: 500_00 }]);
});

test('says once that rates have been down for an hour', async () => {
  const { ana } = await waiting();
  await scene.rates({ down: true });
  await scene.settle();
  await scene.advance(HOUR_MS - 60_000);
  expect(await ana.told('planBlocked')).toEqual([]);
  await scene.advance(60_000);
  await scene.advance(2 * HOUR_MS);
  expect(await ana.told('planBlocked')).toHaveLength(1);
});
