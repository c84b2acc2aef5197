import { randomUUID } from 'node:crypto';
import { atOnce } from '@wallet/testkit';
import { PATIENTLY, Scene } from '@wallet/testkit/vitest';
import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../../clock';
import { HOOK_PATHS } from '../../providers/protocol';
import { latestCardConflicts } from './conflicts';
import { debtsByUser, paidForPurchaseMinor, writeOffDebt } from './debts';
import { bookCardEvents } from './operator';
import { asIssuer, newCardholder, playedPurchase } from './testing/cardholder';

const scene = new Scene();
const holder = (usdMinor) => newCardholder(scene, usdMinor);
const listed = async ({ reference }) =>
  (await latestCardConflicts(scene.db, 1000))
    .filter((each) => each.reference === reference)
    .map(({ reason }) => reason);
const freeze = (user, status = 'frozen') => user.call('PATCH /card', { body: { status } });

describe('a settlement', () => {
  test('above its hold is booked whole, once, and a second amount is only listed', async () => {
    const ana = await holder(100_00);
    const dinner = await ana.buy(20_00);
    await atOnce(5, () => dinner.settle(24_00));
    expect(await listed(dinner)).toEqual([]);
    await dinner.settle(30_00);
    await dinner.void();
    expect(await ana.standing()).toEqual([76_00, 0]);
    expect(await ana.transactions('card')).toMatchObject([
      { status: 'completed', amountMinor: 24_00, heldMinor: 20_00 },
    ]);
    expect((await listed(dinner)).sort()).toEqual(['otherAmount', 'voidAfterSettlement']);
  });

  test('in parts leaves the rest held until the hold is used up', async () => {
    const ana = await holder(150_00);
    const order = await ana.buy(100_00);
    await atOnce(3, () => order.settle(50_00, 'first'));
    expect(await ana.transactions('card')).toMatchObject([
      { status: 'pending', amountMinor: 100_00, settledMinor: 50_00 },
    ]);
    await order.settle(50_00, 'second');
    const [row] = await ana.transactions('card');
    expect([row.status, row.amountMinor, row.heldMinor, row.settledMinor]).toEqual([
      'completed',
      100_00,
      undefined,
      undefined,
    ]);
    expect(await ana.standing()).toEqual([50_00, 0]);
  });

  test('of a part stands after a void, and another may still follow', async () => {
    const ana = await holder(100_00);
    const order = await ana.buy(100_00);
    await order.settle(30_00, 'first');
    await order.void();
    expect(await ana.standing()).toEqual([70_00, 0]);
    await order.settle(20_00, 'second');
    expect(await ana.transactions('card')).toMatchObject([
      { status: 'completed', amountMinor: 50_00, heldMinor: 100_00 },
    ]);
    expect(await listed(order)).toEqual([]);
  });

  test('after the seven days is a new row, even on a card frozen since', async () => {
    const ana = await holder(200_00);
    const [hotel, order] = [await ana.buy(100_00), await ana.buy(40_00)];
    await order.settle(10_00, 'first');
    scene.stopClockAt(scene.now().getTime() + 7 * DAY_MS);
    await expect.poll(ana.standing, PATIENTLY).toEqual([190_00, 0]);
    await freeze(ana);
    await playedPurchase(scene, undefined, hotel.reference).settle(120_00);
    expect(await ana.transactions('card')).toMatchObject([
      { status: 'completed', amountMinor: 120_00, counterpartyName: 'La Chiquita' },
      { status: 'completed', amountMinor: 10_00 },
      { status: 'reversed', failureReason: 'EXPIRED' },
    ]);
  });

  test("that was never approved is the holder's on an active card", async () => {
    const ana = await holder(100_00);
    const voided = ana.purchase();
    await voided.void();
    await voided.settle(5_00);
    const forced = { issuerRef: ana.card.issuerRef, amountMinor: 10_00, forced: true };
    await scene.backstage.control('POST /control/purchases', forced);
    expect(await ana.standing()).toEqual([85_00, 0]);
  });

  test("that was never approved is the operator's on a card that is or was frozen, and so is its refund", async () => {
    const ana = await holder(100_00);
    await freeze(ana);
    const [forced, declined] = [ana.purchase(), await ana.buy(50_00)];
    await forced.settle(9000_00);
    await freeze(ana, 'active');
    await declined.settle(50_00);
    await forced.refund(9000_00);
    expect(await ana.standing()).toEqual([100_00, 0]);
    expect(await ana.transactions('card')).toEqual([]);
    expect([await listed(forced), await listed(declined)]).toEqual([['operatorsLoss'], ['operatorsLoss']]);
    expect(await bookCardEvents(scene.desk, forced.reference)).toContain('Nothing was missing');
  });

  test('that names no known card is listed, and can be booked once its purchase is known', async () => {
    const ana = await holder(100_00);
    const early = playedPurchase(scene, undefined);
    await early.settle(12_00);
    expect(await listed(early)).toEqual(['unknownPurchase']);
    await expect(bookCardEvents(scene.desk, early.reference)).rejects.toThrow('No wallet');
    await ana.purchase(early.reference).ask(10_00);
    const [{ reference }] = await ana.transactions('card');
    expect(await bookCardEvents(scene.desk, reference)).toContain('Booked USD 12.00');
    await early.settle(12_00);
    expect([await ana.standing(), await listed(early)]).toEqual([[88_00, 0], []]);
  });
});

describe('a refund', () => {
  test('that comes again with more is listed, and the operator books each difference', async () => {
    const ana = await holder(100_00);
    const purchase = await ana.buy(50_00);
    await purchase.settle(50_00);
    await purchase.refund(10_00, 'grown');
    for (const amountMinor of [25_00, 30_00]) {
      await purchase.refund(amountMinor, 'grown');
      await bookCardEvents(scene.desk, purchase.reference);
      expect(await ana.standing()).toEqual([50_00 + amountMinor, 0]);
    }
    await purchase.refund(30_00, 'grown');
    expect([await ana.standing(), await listed(purchase)]).toEqual([[80_00, 0], []]);
  });

  test('is credited whatever its size, order or purchase, once for each id on each purchase', async () => {
    const ana = await holder(100_00);
    const [first, second] = [await ana.buy(50_00), await ana.buy(10_00)];
    await first.settle(60_00);
    await atOnce(3, () => first.refund(60_00, 'shared'));
    await second.refund(15_00, 'shared');
    await ana.purchase().refund(2_00);
    const unlinked = {
      type: 'refund',
      refundId: randomUUID(),
      amountMinor: 1_00,
      issuerRef: ana.card.issuerRef,
    };
    await atOnce(3, () => asIssuer(scene, HOOK_PATHS.purchaseEvent, unlinked));
    expect(await ana.standing()).toEqual([108_00, 0]);
  });
});

describe('a known reference', () => {
  test('is declined with another card or amount, and settles apart on the other card', async () => {
    const [ana, luis] = [await holder(100_00), await holder(100_00)];
    const { reference, ask } = await ana.buy(10_00);
    await freeze(luis);
    expect(await luis.purchase(reference).ask(9000_00)).toEqual({ approved: false, reason: 'FROZEN' });
    expect(await ask(11_00)).toEqual({ approved: false, reason: 'REFERENCE_REUSED' });
    expect(await ask(10_00)).toEqual({ approved: true });
    await luis.purchase(reference).settle(9000_00);
    expect([await ana.standing(), await luis.standing()]).toEqual([
      [90_00, 0],
      [100_00, 0],
    ]);
  });

  test('is approved for only one of two cards that ask at once', async () => {
    const [both, reference] = [[await holder(100_00), await holder(100_00)], randomUUID()];
    const answers = await Promise.all(both.map((each) => each.purchase(reference).ask(10_00)));
    expect(answers.filter(({ approved }) => approved)).toHaveLength(1);
  });
});

test('declines are shown with their reasons, and one an hour is mailed', async () => {
  const ana = await holder(10_00);
  const tooMuch = await ana.buy(10_01);
  await tooMuch.ask(10_01);
  const held = await ana.buy(5_00);
  await scene.db.query(`update users set wallet_status = 'held' where id = $1`, [ana.id]);
  await ana.buy(1_00);
  await held.settle(6_00);
  expect((await ana.call('GET /card/declines')).items).toMatchObject([
    { amountMinor: 1_00, reason: 'WALLET_HELD' },
    { amountMinor: 10_01, reason: 'INSUFFICIENT_FUNDS', merchant: 'La Chiquita' },
  ]);
  expect(await ana.standing()).toEqual([4_00, 0]);
  expect(await ana.told('cardDeclined')).toHaveLength(2);
  expect((await scene.mailsTo(ana.email)).filter(({ subject }) => /declined/.test(subject))).toHaveLength(1);
});

describe('what the account cannot cover', () => {
  test('is owed, and collected oldest first as money arrives', async () => {
    const ana = await holder(21_00);
    await (await ana.buy(20_00)).settle(24_00);
    await ana.purchase().settle(10_00);
    expect(await ana.standing()).toEqual([0, 13_00]);
    const [forced, dinner] = await ana.transactions('card');
    expect([forced, dinner]).toMatchObject([
      { status: 'completed', amountMinor: 0, settledMinor: 10_00 },
      { status: 'completed', amountMinor: 21_00, settledMinor: 24_00 },
    ]);

    await scene.backstage.payWages(ana, 5_00);
    await expect.poll(ana.standing, PATIENTLY).toEqual([0, 8_00]);
    expect((await ana.told('cardOwed')).map(({ needsAction }) => needsAction)).toEqual([true, false]);
    await scene.backstage.payWages(ana, 100_00);
    await expect.poll(ana.standing, PATIENTLY).toEqual([92_00, 0]);
    expect(
      (await ana.transactions('card')).filter(({ adjustment }) => adjustment === 'collection'),
    ).toMatchObject([
      { amountMinor: 8_00, correctsId: forced.id },
      { amountMinor: 2_00, correctsId: forced.id },
      { amountMinor: 3_00, correctsId: dinner.id },
    ]);
    expect(await ana.told('cardCollected')).toHaveLength(3);
    expect(await paidForPurchaseMinor(scene.db, dinner.id)).toBe(24_00n);
  });

  test('waits while a case on that purchase is open, but its refund still lowers it first', async () => {
    const ana = await holder(50_00);
    const disputed = await ana.buy(50_00);
    await disputed.settle(60_00);
    const [{ id }] = await ana.transactions('card');
    await ana.call('POST /cases', { body: { transactionId: id, reason: 'wrongAmount' } });
    await ana.purchase().settle(1_00);
    await scene.backstage.payWages(ana, 100_00);
    await expect.poll(ana.standing, PATIENTLY).toEqual([99_00, 10_00]);
    await disputed.refund(4_00);
    expect(await ana.standing()).toEqual([99_00, 6_00]);
    await disputed.refund(56_00);
    expect(await ana.standing()).toEqual([149_00, 0]);
  });

  test('once written off, comes back to the operator only after the holder is whole', async () => {
    const ana = await holder(50_00);
    const stolen = ana.purchase();
    await stolen.settle(900_00);
    await scene.services.context.money.define({
      load: (tx) => debtsByUser(tx, [ana.id]),
      decide: (_command, books, debts) => void writeOffDebt(books, debts.get(ana.id)[0]),
    })({ actorId: ana.id });
    await stolen.refund(30_00);
    expect(await ana.standing()).toEqual([30_00, 0]);
    await stolen.refund(871_00);
    expect(await ana.standing()).toEqual([51_00, 0]);
  });
});
