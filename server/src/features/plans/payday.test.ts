import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS } from '../../clock';
import { reverseWage } from '../payroll/operator';
import { PlanScene } from './testing/planScene';

const scene = new PlanScene();

async function saver(share, usdMinor = 0) {
  const ana = await scene.planner(usdMinor);
  const plan = await ana.make({ kind: 'payday', toAccountId: await ana.subAccount('Rent'), ...share });
  return { ana, plan };
}

async function paid(ana, usdMinor, payDate?) {
  await ana.earn(usdMinor, payDate);
  await scene.settle();
}

test('a percentage is taken from each wage that arrives after it was made, rounded down', async () => {
  const { ana } = await saver({ percent: 25 }, 100_00);
  await paid(ana, 912_43);
  await paid(ana, 40_00);
  expect(await ana.user.balances()).toEqual({ USD: 814_33, Rent: 238_10 });
  expect((await ana.told('planDone')).map(({ title }) => title)).toEqual([
    'Set aside USD 228.10',
    'Set aside USD 10.00',
  ]);
});

test('an amount is taken once for each pay date, from the first wage that it fits', async () => {
  const { ana, plan } = await saver({ amountMinor: 300_00 });
  for (const usdMinor of [50_00, 900_00, 800_00]) await paid(ana, usdMinor);
  await paid(ana, 700_00, scene.inDays(-7));
  expect(await ana.outcomes(plan)).toEqual(['missed: doesNotFit', 'paid', 'paid']);
});

test('other money that arrives is no wage', async () => {
  const { ana, plan } = await saver({ percent: 50 });
  const luis = await scene.planner(100_00);
  await luis.user.call('POST /transfers', {
    body: { to: ana.user.email, amountMinor: 60_00, currency: 'USD' },
  });
  await scene.settle();
  expect(await ana.outcomes(plan)).toEqual([]);
});

test('plans share the wage from the oldest; one that does not fit is skipped, whatever the balance', async () => {
  const { ana } = await saver({ amountMinor: 300_00 }, 5000_00);
  const large = await ana.make({ kind: 'payday', toAccountId: await ana.subAccount('Car'), percent: 50 });
  await ana.make({ kind: 'payday', toAccountId: await ana.subAccount('Trip'), amountMinor: 200_00 });
  await paid(ana, 500_00);
  expect(await ana.user.balances()).toEqual({ USD: 5000_00, Rent: 300_00, Car: 0, Trip: 200_00 });
  expect(await ana.told('planBlocked')).toMatchObject([
    { planId: large.id, body: expect.stringContaining('USD 250.00') },
  ]);
});

test('what is owed on the card goes first, then a bill that waits for funds, then the plans', async () => {
  const { ana, plan } = await saver({ amountMinor: 351_00 });
  await ana.make({ kind: 'payday', toAccountId: await ana.subAccount('Trip'), amountMinor: 350_00 });
  const { issuerRef } = await ana.user.call('GET /card');
  await scene.backstage.control('POST /control/purchases', {
    issuerRef,
    amountMinor: 70_00,
    merchant: 'Hotel',
    forced: true,
  });
  await expect.poll(async () => (await ana.user.call('GET /card')).owedMinor).toBe(70_00);
  const payee = await ana.addPayee('us-comed');
  await scene.bill(payee, 80_00, scene.inBusinessDays(1));
  await ana.autopay(payee);
  await scene.settle();

  await paid(ana, 500_00);
  expect(await ana.user.balances()).toEqual({ USD: 0, Rent: 0, Trip: 350_00 });
  expect([await ana.billAmounts(), await ana.outcomes(plan)]).toEqual([[80_00], ['missed: doesNotFit']]);
});

test('a bill and a conversion that wait for a rate keep their shares', async () => {
  const ana = await scene.planner();
  const payee = await ana.addPayee('mx-cfe');
  await scene.bill(payee, 1782_00, scene.inBusinessDays(1));
  await ana.autopay(payee, 2000_00);
  await ana.make({ kind: 'payday', toCurrency: 'MXN', amountMinor: 200_00 });
  const tooMuch = await ana.make({
    kind: 'payday',
    toAccountId: await ana.subAccount('Car'),
    amountMinor: 200_01,
  });
  await ana.make({ kind: 'payday', toAccountId: await ana.subAccount('Rent'), amountMinor: 200_00 });
  await scene.settle();
  await scene.rates({ down: true });
  await paid(ana, 500_00);
  expect(await ana.user.balances()).toEqual({ USD: 300_00, Car: 0, Rent: 200_00 });

  await scene.advance(23 * HOUR_MS);
  await scene.rates({ down: false });
  await scene.letRateHold();
  expect(await ana.user.balances()).toEqual({ USD: 0, MXN: 3564_00, Car: 0, Rent: 200_00 });
  expect(await ana.outcomes(tooMuch)).toEqual(['missed: doesNotFit']);
});

test('a conversion waits for a rate for 24 hours, and is then told as passed over', async () => {
  const ana = await scene.planner();
  const plan = await ana.make({ kind: 'payday', toCurrency: 'MXN', amountMinor: 100_00 });
  await scene.rates({ down: true });
  await paid(ana, 500_00);
  await scene.advance(DAY_MS);
  await scene.rates({ down: false });
  await scene.letRateHold();
  expect([await ana.outcomes(plan), await ana.user.balances()]).toEqual([['missed: rate'], { USD: 500_00 }]);
  expect(await ana.told('planBlocked')).toHaveLength(1);
});

test('a reversal lowers what is left for a plan that still waits', async () => {
  const ana = await scene.planner(1000_00);
  const plan = await ana.make({ kind: 'payday', toCurrency: 'MXN', percent: 40 });
  await scene.rates({ down: true });
  await paid(ana, 500_00);
  const [{ id }] = await ana.user.transactions('payroll');
  await reverseWage(scene.desk, id, 300_01n);
  await scene.rates({ down: false });
  await scene.letRateHold();
  expect(await ana.outcomes(plan)).toEqual(['missed: doesNotFit']);
});

test('a pause drops the occurrence that waits, without a word; a skip leaves out one pay date', async () => {
  const ana = await scene.planner();
  const plan = await ana.make({ kind: 'payday', toCurrency: 'MXN', amountMinor: 100_00 });
  await scene.rates({ down: true });
  await paid(ana, 500_00, scene.inDays(-14));
  await ana.change(plan, { status: 'paused' });
  await paid(ana, 501_00, scene.inDays(-7));
  await ana.change(plan, { status: 'active' });
  expect(await ana.skip(plan)).toMatchObject({ skipsNext: true });
  await scene.rates({ down: false });
  await paid(ana, 502_00);
  await paid(ana, 503_00);
  await scene.letRateHold();
  expect([await ana.outcomes(plan), await ana.told('planBlocked')]).toEqual([['skipped'], []]);

  await paid(ana, 504_00, scene.inDays(-1));
  await scene.letRateHold();
  expect(await ana.outcomes(plan)).toEqual(['skipped', 'paid']);
});

test.each([
  [{ amountMinor: 100_00 }, { amountMinor: 150_00 }],
  [{ percent: 20 }, { percent: 30 }],
])('a plan of %j that is changed while it waits states and takes the new amount', async (first, change) => {
  const ana = await scene.planner();
  const plan = await ana.make({ kind: 'payday', toCurrency: 'MXN', ...first });
  await ana.earn(500_00);
  await scene.settle();
  expect((await ana.change(plan, change)).estimate.debit.amountMinor).toBe(150_00);
  await scene.letRateHold();
  expect((await ana.user.balances()).USD).toBe(350_00);
});
