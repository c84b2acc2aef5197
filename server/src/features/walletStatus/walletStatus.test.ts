import { newPayer } from '@wallet/testkit';
import { eventually, Scene } from '@wallet/testkit/vitest';
import { expect, test } from 'vitest';
import { operatorDay } from '../../clock';
import { newCardholder } from '../cards/testing/cardholder';
import { latestActions } from '../operator/desk';
import { findHolders } from '../users/finding';
import { closeWallet, setHold } from './operator';

const scene = new Scene();
const send = (from, to) =>
  from.attempt('POST /transfers', { body: { to: to.email, amountMinor: 5_00, currency: 'USD' } });
const titles = async (user) => (await user.call('GET /messages')).items.map(({ title }) => title);

test('a held wallet pays nothing, still receives and cancels, and its plans go on once it is released', async () => {
  const [payer, friend] = [await newPayer(scene.backstage, 'us-comed'), await newCardholder(scene, 50_00)];
  const pending = await payer.payAndHold(10_00);
  await setHold(scene.desk, payer.email, true);
  await expect(setHold(scene.desk, payer.email, true)).rejects.toThrow('already held');

  expect((await send(payer, friend)).outcome).toBe('WALLET_HELD');
  await expect(payer.pay(11_00)).rejects.toThrow('WALLET_HELD');
  expect((await send(friend, payer)).outcome).toBe('OK');
  expect((await payer.cancel(pending)).status).toBe('failed');
  await scene.backstage.advance(24 * 3_600_000);
  const date = operatorDay(new Date(scene.now().getTime() + 24 * 3_600_000));
  await payer.call('POST /plans', {
    body: { kind: 'scheduledBill', ...payer.order, amountMinor: 20_00, date },
  });
  await scene.backstage.advance(48 * 3_600_000);
  await eventually(async () => expect((await payer.call('GET /messages')).items[0].kind).toBe('planBlocked'));
  expect(await payer.balances()).toEqual({ USD: 105_00 });

  await setHold(scene.desk, payer.email, false);
  await eventually(async () => expect(await payer.balances()).toEqual({ USD: 85_00 }));
  expect(await titles(payer)).toEqual(
    expect.arrayContaining(['Your wallet is on hold', 'Your wallet is no longer on hold']),
  );
  expect((await latestActions(scene.db, 1))[0].description).toBe(`Released the wallet of ${payer.email}`);
});

test('closing waits for what is pending or owed, ends everything, and money that comes later opens a case', async () => {
  const [holder, friend] = [
    await newCardholder(scene, 20_00),
    await scene.backstage.newUser({ usdMinor: 50_00 }),
  ];
  const purchase = await holder.buy(20_00);
  await expect(closeWallet(scene.desk, holder.email)).rejects.toThrow('pending payments');
  await purchase.settle(25_00);
  await expect(closeWallet(scene.desk, holder.email)).rejects.toThrow('owed');
  await scene.backstage.payWages(holder, 105_00);
  await eventually(async () => expect(await holder.standing()).toEqual([100_00, 0]));
  await holder.confirm(await holder.quote(10_00));
  await holder.call('POST /plans', { body: { kind: 'payday', toCurrency: 'MXN', percent: 10 } });

  expect(await closeWallet(scene.desk, holder.email, 'CHECK-7')).toContain(
    'USD 90.00 and MXN 178.20 as paid out under CHECK-7',
  );
  expect(await holder.balances()).toEqual({ USD: 0, MXN: 0 });
  expect((await holder.call('GET /card')).status).toBe('closed');
  expect((await holder.call('GET /plans')).items).toEqual([]);
  expect(await scene.db.query('select from roster_entries where claimed_by = $1', [holder.id])).toEqual([]);
  expect((await send(friend, holder)).outcome).toBe('RECIPIENT_NOT_FOUND');
  await expect(closeWallet(scene.desk, holder.email)).rejects.toThrow('already closed');

  await purchase.refund(7_00);
  await eventually(async () =>
    expect((await holder.call('GET /cases')).items).toMatchObject([{ reason: 'moneyAfterClosing' }]),
  );
  expect(await closeWallet(scene.desk, holder.email, 'CHECK-8')).toContain('USD 7.00');
});

test('closing ends the requests that a wallet made or got, and it can make no more', async () => {
  const [ana, luis] = [await scene.backstage.newUser(), await scene.backstage.newUser()];
  const ask = (from, to) =>
    from.attempt('POST /requests', { body: { to: to.email, amountMinor: 5_00, currency: 'USD' } });
  await ask(ana, luis);
  await ask(luis, ana);
  await closeWallet(scene.desk, ana.email);

  expect((await luis.call('GET /requests')).items.map(({ status }) => status)).toEqual([
    'declined',
    'cancelled',
  ]);
  expect((await luis.call('GET /messages')).needingAction).toEqual([]);
  expect((await ask(ana, luis)).outcome).toBe('WALLET_CLOSED');
  expect((await ask(luis, ana)).outcome).toBe('RECIPIENT_NOT_FOUND');
});

test('a caller is found by name without accents, by part of a phone, or by employee ID', async () => {
  const { id, phone, employeeId } = await scene.backstage.newUser();
  await scene.db.query(`update users set name = 'Peña O’Brien, Ángel' where id = $1`, [id]);
  for (const said of ["angel pena o'brien", phone.slice(-7), employeeId.toLowerCase()])
    expect((await findHolders(scene.db, said)).map((holder) => holder.id)).toEqual([id]);
  expect(await findHolders(scene.db, '%')).toEqual([]);
});
