import { payeeAt } from '@wallet/testkit';
import { Scene } from '@wallet/testkit/vitest';
import { expect, test } from 'vitest';
import { HOUR_MS } from '../../clock';
import { billPayer, inDays } from './testing/billPayer';

const scene = new Scene();
const control = (route, body) => scene.backstage.control(route, body);
const tryToPay = async (payer, amountMinor, changes) =>
  (await payer.attempt('POST /bills/pay', { body: { ...payer.order, amountMinor, ...changes } })).body;

test('a saved payee comes with its bill, and two parts on their way leave nothing', async () => {
  const payer = await billPayer(scene);
  expect(payer.payee.standing).toMatchObject({
    lookup: 'known',
    state: 'due',
    due: { amountMinor: 100_00, currency: 'USD', dueDate: inDays(scene, 25) },
    leftMinor: 100_00,
    payBy: expect.any(String),
  });
  await payer.payAndHold(60_00);
  expect(await payer.remembered()).toMatchObject({
    onItsWayMinor: 60_00,
    suggestion: { amountMinor: 40_00 },
  });
  expect(await payer.call('GET /bills/summary')).toMatchObject({
    total: { amountMinor: 40_00 },
    shortMinor: 0,
  });
  const last = await payer.payAndHold(40_00);
  expect(await payer.lookUp()).toMatchObject({ state: 'onItsWay', onItsWayMinor: 100_00, leftMinor: 0 });
  expect(await tryToPay(payer, 100_00)).toMatchObject({
    code: 'DUPLICATE_PAYMENT',
    details: { duplicate: 'moreThanLeft', existingId: last, remainingMinor: 0 },
  });
  expect(await tryToPay(payer, 100_00, { allowDuplicate: true })).toMatchObject({ status: 'pending' });
});

test('a pending payment is known after the payee is removed and added again a day later', async () => {
  const payer = await billPayer(scene);
  const existingId = await payer.payAndHold(30_00);
  await payer.call('DELETE /payees/{id}', { params: payer.payee });
  await scene.backstage.advance(25 * HOUR_MS);
  const again = await payer.call('POST /payees', { body: payeeAt('us-comed', payer.payee.accountNumber) });
  expect(again.standing).toMatchObject({ onItsWayMinor: 30_00, leftMinor: 70_00 });
  expect((await tryToPay(payer, 30_00, { payeeId: again.id })).details).toMatchObject({
    duplicate: 'onItsWay',
    existingId,
  });
});

test("a changed middle digit brings the other account's bill, and none of the payments", async () => {
  const payer = await billPayer(scene);
  const id = await payer.payAndHold(100_00);
  const accountNumber = payer.payee.accountNumber.replace(/(?<=^.{4})./, (digit) =>
    digit === '1' ? '2' : '1',
  );
  await control('PUT /control/due', { billerId: 'us-comed', accountNumber, amountMinor: 77_00 });
  const changed = await payer.call('PATCH /payees/{id}', { params: payer.payee, body: { accountNumber } });
  expect(changed.standing).toMatchObject({ onItsWayMinor: 0, leftMinor: 77_00 });
  expect(await payer.remembered()).toEqual(changed.standing);
  expect((await payer.receipt(id)).bill.accountNumber).toBe(payer.payee.accountNumber);
});

test('a payment being cancelled is shown apart and still counts, and a cancel that came too late is told', async () => {
  const payer = await billPayer(scene);
  const id = await payer.payAndHold(100_00);
  await control('PUT /control/bills', { outcome: 'down' });
  await payer.cancel(id);
  expect(await payer.remembered()).toMatchObject({
    state: 'cancelling',
    onItsWayMinor: 0,
    cancellingMinor: 100_00,
  });
  expect((await tryToPay(payer, 100_00)).details).toMatchObject({ duplicate: 'cancelling' });

  await control(`POST /control/payments/${id}/complete`);
  await scene.sendNotice({ reference: id, status: 'completed' });
  await payer.once(id, 'completed');
  expect(await payer.told('cancelTooLate')).toMatchObject([
    { transactionId: id, title: 'Your payment to ComEd could not be cancelled' },
  ]);
});

test('a failure says whose bill it was, and is settled by paying again', async () => {
  const payer = await billPayer(scene);
  await payer.call('PATCH /payees/{id}', { params: payer.payee, body: { beneficiaryName: 'Mamá' } });
  await control(`POST /control/payments/${await payer.payAndHold(100_00)}/reject`);
  const [failure] = await payer.told('paymentFailed');
  expect(failure).toMatchObject({
    needsAction: true,
    title: 'Your payment to ComEd for Mamá did not go through',
  });
  expect(failure.body).toContain('ending in 0000');
  expect((await payer.remembered()).leftMinor).toBe(100_00);

  await payer.payAndHold(100_00);
  expect([await payer.told('paymentFailed'), await payer.alerts()]).toMatchObject([
    [{ needsAction: false }],
    [],
  ]);
});

test('a failed look-up, an unknown account and nothing due are three answers', async () => {
  const payer = await billPayer(scene);
  await control('PUT /control/bills', { outcome: 'down' });
  const failed = await payer.lookUp();
  expect(failed).toMatchObject({
    lookup: 'failed',
    due: null,
    leftMinor: null,
    lastKnown: { leftMinor: 100_00 },
  });
  expect(await payer.remembered()).toEqual(failed);

  await control('PUT /control/bills', { outcome: 'complete' });
  await payer.owes(null);
  expect(await payer.lookUp()).toMatchObject({
    lookup: 'unknown',
    state: 'unknown',
    due: null,
    leftMinor: null,
  });
  await payer.owes(0);
  expect(await payer.lookUp()).toMatchObject({ lookup: 'known', state: 'nothingDue', leftMinor: 0 });
});

test('when less than the minimum is left, the minimum is offered and needs no second confirmation', async () => {
  const payer = await billPayer(scene);
  await payer.payInFull(99_40);
  expect(await payer.lookUp()).toMatchObject({
    leftMinor: 60,
    suggestion: { amountMinor: 1_00, reason: 'minimum' },
  });
  expect(await tryToPay(payer, 1_00)).toMatchObject({ status: 'pending' });
  expect(await tryToPay(payer, 1_00)).toMatchObject({ code: 'DUPLICATE_PAYMENT' });
});

test('a receipt proves the payment, which counts while a slow biller still shows the bill', async () => {
  const payer = await billPayer(scene);
  await payer.owes(100_00, { lagging: true });
  const id = await payer.payInFull(100_00);
  const [{ confirmation }] = await scene.backstage.payments(id);
  expect(await payer.receipt(id)).toMatchObject({
    payerName: 'Ana Torres',
    confirmation,
    bill: { accountNumber: payer.payee.accountNumber },
  });
  expect(await payer.lookUp()).toMatchObject({
    state: 'paid',
    leftMinor: 0,
    lastPaid: { transactionId: id },
  });
});
