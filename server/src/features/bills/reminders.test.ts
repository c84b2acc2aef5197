import { Scene } from '@wallet/testkit/vitest';
import { expect, onTestFinished, test } from 'vitest';
import { addDays, atHour } from '../../calendar';
import { DAY_MS, later, MINUTE_MS } from '../../clock';
import { billPayer, inDays, untilBillsAreQuiet } from './testing/billPayer';

const scene = new Scene();

async function moveTo(time) {
  await scene.backstage.advanceTo(time);
  await untilBillsAreQuiet(scene);
}

async function payerDueIn(days, terms) {
  const payer = await billPayer(scene);
  const dueDate = inDays(scene, days);
  await payer.owes(100_00, { dueDate, ...terms });
  return { payer, dueDate, payBy: (await payer.lookUp()).payBy };
}

test('a bill gets one reminder from three days before Pay by and one after it is due, on two servers', async () => {
  await scene.sandbox.anotherServer();
  onTestFinished(() => scene.sandbox.restart());
  const { payer, dueDate, payBy } = await payerDueIn(14);
  const start = atHour(addDays(payBy, -3), 0);
  await moveTo(later(start, -MINUTE_MS));
  expect(await payer.told('billDue')).toEqual([]);
  await moveTo(start);
  expect(await payer.told('billDue')).toMatchObject([{ payeeId: payer.payee.id, needsAction: true }]);

  await payer.pay(30_00);
  await moveTo(atHour(dueDate, 23));
  expect(await payer.told('billDue')).toMatchObject([{ needsAction: true }]);
  await moveTo(atHour(addDays(dueDate, 1), 0));
  await moveTo(atHour(addDays(dueDate, 3), 0));
  const [first, second, ...others] = await payer.told('billDue');
  expect([first.needsAction, second.needsAction, others]).toEqual([false, true, []]);
  expect(second.body).toMatch(/^On \w+ \d+, USD 70.00 was left to pay/);
  const mails = await scene.mailsTo(payer.email, /ComEd/);
  expect(mails.map(({ text }) => text.includes(payer.payee.accountNumber))).toEqual([false, false]);

  await payer.pay(70_00);
  expect(await payer.told('billDue')).toMatchObject([{ needsAction: false }, { needsAction: false }]);
});

test('a due date that moves is not reminded of twice, and the next bill is', async () => {
  const { payer } = await payerDueIn(2);
  expect(await payer.told('billDue')).toHaveLength(1);
  await payer.owes(100_00, { dueDate: inDays(scene, 3) });
  await payer.lookUp();
  expect(await payer.told('billDue')).toHaveLength(1);

  await payer.owes(90_00, { dueDate: inDays(scene, 23) });
  await moveTo(later(scene.now(), 21 * DAY_MS));
  expect(await payer.told('billDue')).toMatchObject([{ needsAction: false }, { needsAction: true }]);
});

test('a reminder is settled when someone else pays, or the payee is removed', async () => {
  const [paidByOthers, removing] = [(await payerDueIn(2)).payer, (await payerDueIn(2)).payer];
  await untilBillsAreQuiet(scene);
  await paidByOthers.owes(0);
  await paidByOthers.lookUp();
  await removing.call('DELETE /payees/{id}', { params: removing.payee });
  for (const payer of [paidByOthers, removing])
    expect(await payer.told('billDue')).toMatchObject([{ needsAction: false }]);
});

test('a payment that fails near Pay by brings the reminder that it had made needless', async () => {
  const { payer, payBy } = await payerDueIn(14);
  const id = await payer.payAndHold(100_00);
  await moveTo(atHour(addDays(payBy, -1), 12));
  expect(await payer.told('billDue')).toEqual([]);
  await scene.backstage.control(`POST /control/payments/${id}/reject`);
  expect(await payer.told('billDue')).toHaveLength(1);
});

test('a paid bill that is still shown after 10 days is told once, until the biller catches up', async () => {
  const { payer } = await payerDueIn(8, { lagging: true });
  await payer.call('PATCH /me', { body: { language: 'es' } });
  const { id, createdAt } = await payer.receipt(await payer.payInFull(100_00));
  const before = await payer.told('billDue');
  const tenDaysOn = later(new Date(createdAt), 10 * DAY_MS);
  await moveTo(later(tenDaysOn, -MINUTE_MS));
  expect(await payer.told('billStillShown')).toEqual([]);
  await moveTo(tenDaysOn);
  const told = [{ transactionId: id, needsAction: true, title: 'ComEd aún muestra USD 100.00 por pagar' }];
  expect(await payer.told('billStillShown')).toMatchObject(told);
  await moveTo(later(tenDaysOn, 2 * DAY_MS));
  expect(await payer.told('billStillShown')).toMatchObject(told);
  expect(await payer.told('billDue')).toHaveLength(before.length);

  await payer.owes(0);
  await moveTo(later(scene.now(), DAY_MS));
  expect(await payer.told('billStillShown')).toMatchObject([{ needsAction: false }]);
});
