import { Scene } from '@wallet/testkit/vitest';
import { expect, test } from 'vitest';
import { DAY_MS } from '../../clock';
import { closeCase } from '../cases/operator';
import { billPayer, untilBillsAreQuiet } from './testing/billPayer';

const scene = new Scene();
const control = (route, body) => scene.backstage.control(route, body);

test('opening a case asks at once, and the later checks still follow', async () => {
  const payer = await billPayer(scene);
  const [kept, returned] = [await payer.payInFull(40_00), await payer.payInFull(60_00)];
  await control(`POST /control/payments/${returned}/return`, { silent: true });
  for (const transactionId of [kept, returned])
    await payer.call('POST /cases', { body: { transactionId, reason: 'notReceived' } });
  await payer.once(returned, 'reversed');
  await untilBillsAreQuiet(scene);

  await control(`POST /control/payments/${kept}/return`, { silent: true });
  await scene.backstage.advance(DAY_MS);
  await payer.once(kept, 'reversed');
});

test('a payment that the operator has credited in full counts as refunded, and one credited in part does not', async () => {
  const payer = await billPayer(scene);
  await payer.owes(100_00, { lagging: true });
  for (const [amountMinor, creditMinor] of [
    [60_00, 60_00n],
    [40_00, 39_99n],
  ]) {
    const body = { transactionId: await payer.payInFull(amountMinor), reason: 'notReceived' };
    const { reference } = await payer.call('POST /cases', { body });
    await closeCase(scene.desk, reference, { reply: 'We have credited it.', creditMinor });
  }
  expect(await payer.lookUp()).toMatchObject({ leftMinor: 60_00, paidMinor: 40_00 });
  expect(await payer.pay(60_00)).toMatchObject({ status: 'pending' });
});
