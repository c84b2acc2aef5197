import { expect, test } from 'vitest';
import { addDays, atHour } from '../../calendar';
import { DAY_MS } from '../../clock';
import { dateAfter } from './schedule';
import { wakePlansOfWallet } from './steps';
import { PlanScene } from './testing/planScene';

const scene = new PlanScene();
const monthAfter = (date) => dateAfter({ date, monthly: true }, date);

async function household(usdMinor = 500_00) {
  const ana = await scene.planner(usdMinor);
  // No month lacks this day.
  const date = `${scene.inDays(35).slice(0, 8)}20`;
  return { ana, payee: await ana.addPayee('us-comed'), date };
}

test('pays once from 09:00 on its date, and ends', async () => {
  const { ana, payee, date } = await household();
  const plan = await ana.schedule(payee, 40_00, date);
  await scene.goTo(date, 8);
  expect([await ana.billAmounts(), (await ana.told('planUpcoming')).length]).toEqual([[], 1]);
  await scene.goTo(date);
  expect(await ana.billAmounts()).toEqual([40_00]);
  expect(await ana.read(plan)).toMatchObject({
    status: 'ended',
    endedBecause: 'done',
    lastRun: { outcome: 'paid' },
  });
  expect((await ana.user.call('GET /plans')).items).toEqual([]);
});

test('after an outage only the latest date is paid, and the user is told of the others', async () => {
  const { ana, payee, date } = await household();
  const plan = await ana.schedule(payee, 40_00, date, true);
  const third = monthAfter(monthAfter(date));
  await scene.goTo(addDays(third, 6));
  expect(await ana.outcomes(plan)).toEqual(['missed: tooLate', 'missed: tooLate', 'paid']);
  expect(await ana.told('planBlocked')).toHaveLength(2);
  expect((await ana.read(plan)).nextDate).toBe(monthAfter(third));
});

test('waits 7 days for money, and no longer', async () => {
  const { ana, payee, date } = await household(10_00);
  const plan = await ana.schedule(payee, 40_00, date, true);
  await scene.goTo(date);
  await scene.goTo(addDays(date, 7), 8);
  await ana.earn(30_00);
  await scene.settle();

  await scene.goTo(monthAfter(date));
  await scene.goTo(addDays(monthAfter(date), 7));
  await ana.earn(100_00);
  await scene.settle();
  expect(await ana.outcomes(plan)).toEqual(['paid', 'missed: funds']);
  expect(await ana.user.balances()).toEqual({ USD: 100_00 });
});

test('an amount paid by hand in the last 7 days is not paid again, not even later', async () => {
  const { ana, payee, date } = await household();
  const plan = await ana.schedule(payee, 40_00, date);
  await scene.goTo(addDays(date, -5));
  await ana.payByHand(payee, 40_00);
  await scene.goTo(date);
  await scene.advance(4 * DAY_MS);
  expect([await ana.billAmounts(), await ana.outcomes(plan)]).toEqual([[40_00], ['missed: repeat']]);
  expect(await ana.told('planBlocked')).toHaveLength(1);
});

test('never gives the second confirmation', async () => {
  const { ana, payee, date } = await household();
  await scene.bill(payee, 80_00, addDays(date, 5));
  await scene.goTo(addDays(date, -1));
  await ana.payByHand(payee, 70_00);
  const plan = await ana.schedule(payee, 40_00, date);
  await scene.goTo(date);
  expect(await ana.outcomes(plan)).toEqual(['missed: repeat']);
});

test('a date that has paid does not pay again after edits', async () => {
  const { ana, payee, date } = await household();
  const plan = await ana.schedule(payee, 40_00, date, true);
  await scene.goTo(date);
  await ana.change(plan, { date: addDays(date, 3) });
  const back = await ana.change(plan, { date, amountMinor: 41_00 });
  await scene.settle();
  expect([back.nextDate, await ana.billAmounts()]).toEqual([monthAfter(date), [40_00]]);
});

test('a skip leaves out one date; a pause pays nothing, and says what it passed over', async () => {
  const { ana, payee, date } = await household();
  const plan = await ana.schedule(payee, 40_00, date, true);
  expect((await ana.skip(plan)).nextAt).toBe(atHour(monthAfter(date), 9).toISOString());
  expect((await ana.change(plan, { status: 'paused' })).nextAt).toBeUndefined();
  await scene.goTo(addDays(monthAfter(date), 7));
  expect(await ana.outcomes(plan)).toEqual(['skipped', 'missed: paused']);
  expect(await ana.told('planBlocked')).toHaveLength(1);
});

test('in a held wallet it says so once, and pays when the hold is released', async () => {
  const { ana, payee, date } = await household();
  await ana.schedule(payee, 40_00, date);
  await scene.holdWallet(ana);
  await scene.goTo(date);
  await scene.advance(2 * DAY_MS);
  expect(await ana.told('planBlocked')).toMatchObject([{ body: expect.stringContaining('on hold') }]);

  await scene.db.query(`update users set wallet_status = 'open'`);
  const release = scene.services.context.money.define({
    decide: ({ actorId }, books) => wakePlansOfWallet(books, actorId),
  });
  await release({ actorId: ana.user.id });
  await scene.settle();
  expect(await ana.billAmounts()).toEqual([40_00]);
});

test('a biller that takes only the full amount is asked first, and another amount is not sent', async () => {
  const { ana, date } = await household();
  const payee = await ana.addPayee('mx-siapa-guadalajara');
  await scene.bill(payee, 300_00, addDays(date, 5));
  const plan = await ana.schedule(payee, 250_00, date);
  await scene.goTo(date);
  await scene.letRateHold();
  expect((await ana.read(plan)).waiting).toEqual({ reason: 'amountRefused' });
  await ana.change(plan, { amountMinor: 300_00 });
  await scene.letRateHold();
  expect(await ana.outcomes(plan)).toEqual(['paid']);
});
