import { expect, test } from 'vitest';
import { addBusinessDays, addDays, atHour } from '../../calendar';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../clock';
import { PlanScene } from './testing/planScene';

const scene = new PlanScene();

/** A bill of USD 80 at a biller that takes a day, so that autopay's day is three business days before it is due. */
async function household({ usdMinor = 500_00, dueIn = 12, lagging = false, billerId = 'us-comed' } = {}) {
  const ana = await scene.planner(usdMinor);
  const payee = await ana.addPayee(billerId, undefined, 'Mamá');
  const dueDate = scene.inBusinessDays(dueIn);
  await scene.bill(payee, 80_00, dueDate, lagging);
  return { ana, payee, dueDate, payDay: addBusinessDays(dueDate, -3) };
}

test('tells three days ahead, and pays what is left from 09:00 two business days before Pay by', async () => {
  const { ana, payee, payDay } = await household();
  const plan = await ana.autopay(payee);
  expect(plan).toMatchObject({
    nextAt: atHour(payDay, 9).toISOString(),
    nextAmountMinor: 80_00,
    covered: true,
  });
  await ana.payByHand(payee, 30_00);

  await scene.goTo(addDays(payDay, -3), 8);
  expect(await ana.told('planUpcoming')).toEqual([]);
  await scene.goTo(payDay, 8);
  expect(await ana.told('planUpcoming')).toMatchObject([
    { planId: plan.id, body: 'USD 50.00 from your main account.' },
  ]);
  expect(await ana.billAmounts()).toEqual([30_00]);

  await scene.goTo(payDay);
  const [paid] = await ana.user.transactions('bill');
  expect(paid).toMatchObject({
    amountMinor: 50_00,
    planId: plan.id,
    planKind: 'autopay',
    status: 'completed',
  });
  expect(await ana.told('planDone')).toMatchObject([
    { planId: plan.id, payeeId: payee.id, transactionId: paid.id },
  ]);
  expect(await ana.read(plan)).toMatchObject({ status: 'active', lastRun: { transaction: { id: paid.id } } });
  expect(await ana.told('billDue')).toEqual([]);
});

test('pays at once when its day has passed, by a fresh look-up, and never twice at a slow biller', async () => {
  const { ana, payee, dueDate } = await household({ dueIn: 1, lagging: true });
  const body = { kind: 'autopay', payeeId: payee.id, accountId: ana.main, maxMinor: 100_00 };
  await scene.advance(10 * MINUTE_MS);
  expect(await ana.user.call('POST /plans/preview', { body })).toMatchObject({
    paysAtOnce: true,
    nextAmountMinor: 80_00,
  });
  await ana.autopay(payee);
  await scene.settle();
  await scene.bill(payee, 80_00, addDays(dueDate, 5), true);
  await scene.advance(15 * DAY_MS);
  expect(await ana.billAmounts()).toEqual([80_00]);
});

test('pays the amount of the moment, not the one remembered', async () => {
  const { ana, payee, dueDate, payDay } = await household();
  await ana.autopay(payee);
  await scene.goTo(payDay, 8);
  await scene.bill(payee, 64_10, dueDate);
  await scene.goTo(payDay);
  expect(await ana.billAmounts()).toEqual([64_10]);
});

test('a bill above the maximum is told once, gets its reminder, and is paid once the maximum is raised', async () => {
  const { ana, payee, payDay } = await household();
  const plan = await ana.autopay(payee, 79_99);
  await scene.goTo(payDay);
  await scene.goTo(addBusinessDays(payDay, 2));
  expect(await ana.told('planBlocked')).toMatchObject([
    { needsAction: true, body: expect.stringContaining('USD 80.00 is above your maximum, USD 79.99.') },
  ]);
  expect(await ana.told('billDue')).toHaveLength(1);
  expect(await ana.billAmounts()).toEqual([]);

  await ana.change(plan, { maxMinor: 80_00 });
  await scene.settle();
  expect(await ana.billAmounts()).toEqual([80_00]);
  expect(await ana.told('planBlocked')).toMatchObject([{ needsAction: false }]);
});

test("pays the biller's minimum when less is left", async () => {
  const { ana, payee, dueDate } = await household({ dueIn: 1 });
  await scene.bill(payee, 60, dueDate);
  await ana.autopay(payee);
  await scene.settle();
  expect(await ana.billAmounts()).toEqual([1_00]);
});

test('short of funds it takes from no other account, says once by how much, and pays when money arrives', async () => {
  const { ana, payee, payDay } = await household({ usdMinor: 150_00 });
  const rent = await ana.subAccount('Rent');
  const move = (direction, amountMinor) =>
    ana.user.call('POST /sub-accounts/{id}/move', { params: { id: rent }, body: { direction, amountMinor } });
  await move('in', 100_00);
  const plan = await ana.autopay(payee);
  await scene.goTo(addDays(payDay, -1));
  expect((await ana.told('planUpcoming'))[0].body).toContain('USD 30.00 short');

  await scene.goTo(payDay);
  await move('out', 10_00);
  await scene.advance(DAY_MS);
  expect(await ana.told('planBlocked')).toMatchObject([{ body: expect.stringContaining('USD 30.00 short') }]);
  expect(await ana.read(plan)).toMatchObject({ covered: false, waiting: { short: { amountMinor: 20_00 } } });

  await move('out', 20_00);
  await scene.settle();
  expect(await ana.user.balances()).toEqual({ USD: 0, Rent: 70_00 });
});

test.each([
  ['an unknown bill', (payee) => scene.bill(payee, null), 'does not tell us'],
  ['an amount with no date', (payee) => scene.bill(payee, 80_00), 'no due date'],
  ['a failed look-up', () => scene.network('down'), 'could not ask'],
])('%s is never guessed at, and is told once after three days', async (_, cause, words) => {
  const { ana, payee } = await household({ dueIn: 15 });
  await cause(payee);
  await ana.autopay(payee);
  await scene.settle();
  await scene.advance(3 * DAY_MS - HOUR_MS);
  expect(await ana.told('planBlocked')).toEqual([]);
  await scene.advance(HOUR_MS);
  expect(await ana.told('planBlocked')).toMatchObject([{ body: expect.stringContaining(words) }]);
  await scene.advance(20 * DAY_MS);
  expect(await ana.told('planBlocked')).toHaveLength(1);
  expect(await ana.billAmounts()).toEqual([]);
});

test('a failed look-up is told at 09:00 on Pay by if that is sooner, and the bill is paid when it works again', async () => {
  const { ana, payee, dueDate } = await household();
  const plan = await ana.autopay(payee);
  await ana.change(plan, { status: 'paused' });
  const payBy = addBusinessDays(dueDate, -1);
  await scene.goTo(payBy, 6);
  await scene.network('down');
  await ana.change(plan, { status: 'active' });
  await scene.settle();
  await scene.goTo(payBy, 8);
  expect(await ana.told('planBlocked')).toEqual([]);
  await scene.goTo(payBy);
  expect(await ana.told('planBlocked')).toHaveLength(1);

  await scene.network('complete');
  await scene.advance(HOUR_MS);
  expect(await ana.billAmounts()).toEqual([80_00]);
});

test("waits while a relative's payment may be under way, says only that, and pays if it fails", async () => {
  const { ana, payee } = await household({ dueIn: 1 });
  const luis = await scene.planner(100_00);
  await scene.network('hold');
  const his = await luis.payByHand(await luis.samePayee(payee), 55_00);
  await ana.autopay(payee);
  await scene.advance(DAY_MS);
  const [blocked, ...more] = await ana.told('planBlocked');
  expect([blocked.body, more]).toEqual([
    'This bill may already be paid. We pay nothing until that is clear.',
    [],
  ]);

  await scene.backstage.control(`POST /control/payments/${his.id}/reject`);
  await scene.network('complete');
  await scene.settle();
  expect(await ana.billAmounts()).toEqual([80_00]);
});

test('pays no remainder of a bill that was lowered and then paid by hand, while the biller still shows it', async () => {
  const { ana, payee, dueDate, payDay } = await household();
  await ana.autopay(payee);
  await scene.bill(payee, 50_00, dueDate, true);
  await scene.advance(2 * DAY_MS);
  await ana.payByHand(payee, 50_00);
  await scene.goTo(payDay);
  expect(await ana.billAmounts()).toEqual([50_00]);
  expect(await ana.told('planBlocked')).toMatchObject([
    { body: expect.stringContaining('may already be paid') },
  ]);
});

test('does not repeat an amount paid in the last 7 days, even for a new bill', async () => {
  const { ana, payee } = await household({ dueIn: -22 });
  await ana.user.call('GET /payees/{id}/due', { params: { id: payee.id } });
  await ana.payByHand(payee, 80_00);
  await scene.settle();
  await scene.advance(2 * DAY_MS);
  await scene.bill(payee, 80_00, scene.inBusinessDays(1));
  const plan = await ana.autopay(payee);
  await scene.settle();
  expect(await ana.billAmounts()).toEqual([80_00]);
  expect(await ana.told('planBlocked')).toMatchObject([{ body: expect.stringContaining('might repeat') }]);
  expect((await ana.read(plan)).waiting).toEqual({ reason: 'repeat' });
});

test('its own failed payment is not made again, and the next bill is paid', async () => {
  const { ana, payee, dueDate } = await household({ dueIn: 1 });
  await scene.network('hold');
  const plan = await ana.autopay(payee);
  await scene.settle();
  const [{ id }] = await ana.user.transactions('bill');
  await scene.backstage.control(`POST /control/payments/${id}/reject`, { reason: 'AMOUNT_REFUSED' });
  await scene.network('complete');
  await scene.advance(9 * DAY_MS);
  expect(await ana.read(plan)).toMatchObject({ status: 'active', waiting: { reason: 'paymentFailed' } });
  expect(await ana.user.balances()).toEqual({ USD: 500_00 });

  await scene.bill(payee, 90_00, addDays(dueDate, 30));
  await scene.goTo(addDays(dueDate, 30));
  expect(await ana.user.balances()).toEqual({ USD: 410_00 });
});

test('"account not found" pauses it, and says so', async () => {
  const { ana, payee } = await household({ dueIn: 1 });
  await scene.network('reject');
  const plan = await ana.autopay(payee);
  await scene.settle();
  expect(await ana.read(plan)).toMatchObject({ status: 'paused', pausedBecause: 'accountNotFound' });
  expect(await ana.told('planBlocked')).toMatchObject([
    { title: expect.stringContaining('is paused'), needsAction: true },
  ]);
  await ana.change(plan, { status: 'active' });
  expect(await ana.told('planBlocked')).toMatchObject([{ needsAction: false }]);
});

test('skips one bill, whether it is known yet or not, which then gets its reminder', async () => {
  const { ana, payee, dueDate } = await household();
  const plan = await ana.autopay(payee);
  expect((await ana.skip(plan)).nextAt).toBeUndefined();
  expect(await ana.skip(plan)).toMatchObject({ skipsNext: true });
  await scene.goTo(dueDate);
  expect(await ana.told('billDue')).toHaveLength(1);
  for (const months of [1, 2]) {
    await scene.bill(payee, 80_00 + months, addDays(dueDate, 30 * months));
    await scene.goTo(addDays(dueDate, 30 * months));
  }
  expect(await ana.outcomes(plan)).toEqual(['skipped', 'skipped', 'paid']);
  expect(await ana.billAmounts()).toEqual([80_02]);
});

test('a bill that gave way to the next while it was paused is told as passed over', async () => {
  const { ana, payee, dueDate } = await household();
  const plan = await ana.autopay(payee);
  await ana.change(plan, { status: 'paused' });
  await scene.goTo(dueDate);
  await scene.bill(payee, 160_00, addDays(dueDate, 30));
  await scene.advance(2 * DAY_MS);
  expect(await ana.outcomes(plan)).toEqual(['missed: paused']);
  expect(await ana.told('planBlocked')).toMatchObject([{ body: 'The plan was paused.' }]);
});

test('abroad it waits for a rate, says so after an hour, and then pays the ordinary price', async () => {
  const { ana, payee } = await household({ dueIn: 1, billerId: 'mx-cfe' });
  await scene.rates({ down: true });
  const plan = await ana.autopay(payee);
  await scene.settle();
  await scene.advance(59 * MINUTE_MS);
  expect(await ana.told('planBlocked')).toEqual([]);
  await scene.advance(MINUTE_MS);
  expect(await ana.told('planBlocked')).toMatchObject([{ body: expect.stringContaining('exchange rate') }]);

  await scene.rates({ down: false });
  await scene.settle();
  expect((await ana.read(plan)).waiting).toEqual({ reason: 'rate' });
  await scene.letRateHold();
  expect(await ana.user.transactions('bill')).toMatchObject([
    { amountMinor: 4_49, counterAmountMinor: 80_00, rate: '17.82000000', feeMinor: 0 },
  ]);
});

test('a bill that was paid by hand just before an outage is not called missed after it', async () => {
  const { ana, payee, dueDate } = await household();
  const plan = await ana.autopay(payee);
  await scene.settle();
  await ana.payByHand(payee, 80_00);
  await scene.settle();
  await scene.bill(payee, 90_00, addDays(dueDate, 30));
  await scene.goTo(addDays(dueDate, 1));
  expect([await ana.outcomes(plan), await ana.told('planBlocked')]).toEqual([[], []]);
});

test('a reminder stays open while autopay is a little short, each time that it asks for a rate again', async () => {
  const { ana, payee, payDay } = await household({ usdMinor: 4_40, billerId: 'mx-sacmex' });
  await ana.autopay(payee);
  await scene.goTo(payDay);
  await scene.letRateHold();
  await scene.goTo(addBusinessDays(payDay, 1), 23);
  await scene.letRateHold();
  await scene.advance(DAY_MS);
  await scene.letRateHold();
  expect(await ana.told('planBlocked')).toMatchObject([{ needsAction: true }]);
  expect(await ana.told('billDue')).toMatchObject([{ needsAction: true }]);
});
