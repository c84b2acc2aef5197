import { newPayer, type User } from '@wallet/testkit';
import { openSocket, PATIENTLY, Scene } from '@wallet/testkit/vitest';
import { expect, test } from 'vitest';
import { DAY_MS } from '../../clock';
import { moneyReceived } from '../transfers/messages';
import { tellIn } from './tell';

const scene = new Scene();
const inbox = (user: User, query = {}) => user.call('GET /messages', { query });
const ofKind = async (user: User, kind: string) =>
  (await inbox(user)).items.filter((message) => message.kind === kind);
const subjects = async (user: User) => (await scene.mailsTo(user.email)).map(({ subject }) => subject);
const pair = () => Promise.all([scene.backstage.newUser({ usdMinor: 100_00 }), scene.backstage.newUser()]);
const order = (to: User, note?: string) => ({
  body: { to: to.email, amountMinor: 5_00, currency: 'USD', note },
});

test("money received is told once, in the reader's language, and mailed without the sender's note", async () => {
  const [ana, luis] = await pair();
  await luis.call('PATCH /me', { body: { language: 'es' } });
  for (let sent = 0; sent < 2; sent += 1)
    await ana.call('POST /transfers', { ...order(luis, 'Click evil.example'), key: 'once' });

  const [received] = await luis.transactions();
  expect(await inbox(luis)).toMatchObject({
    unread: 1,
    items: [
      {
        kind: 'moneyReceived',
        transactionId: received.id,
        body: 'Recibiste USD 5.00 en tu cuenta principal.',
      },
    ],
  });
  expect((await inbox(luis, { language: 'en' })).items[0].body).toBe('USD 5.00 is in your main account.');
  const mails = await scene.mailsTo(luis.email);
  expect(mails).toMatchObject([{ text: expect.stringContaining(`Referencia: ${received.reference}`) }]);
  expect(mails[0].text).not.toContain('evil');
});

test('a choice in Profile stops its own mail, and neither the inbox nor other mail', async () => {
  const [ana, luis] = await pair();
  await luis.call('PATCH /me', { body: { mailMoneyIn: false, mailReminders: false } });
  await ana.call('POST /transfers', order(luis));
  await ana.call('POST /requests', order(luis));
  expect((await inbox(luis)).unread).toBe(2);
  expect(await subjects(luis)).toEqual([expect.stringContaining('asks for USD 5.00')]);
});

test('three requests a day from one person are mailed, and each needs action until it is answered', async () => {
  const [[ana, luis], rosa] = await Promise.all([pair(), scene.backstage.newUser()]);
  const asked = [];
  for (const asker of [ana, ana, ana, ana, rosa]) asked.push(await asker.call('POST /requests', order(luis)));
  expect(await subjects(luis)).toHaveLength(4);

  await luis.call('POST /requests/{id}/decline', { params: { id: asked[0].id } });
  await ana.call('POST /requests/{id}/cancel', { params: { id: asked[1].id } });
  const { needingAction, unread } = await inbox(luis, { limit: 1 });
  expect([needingAction.map(({ requestId }) => requestId), unread]).toEqual([
    [4, 3, 2].map((index) => asked[index].id),
    3,
  ]);

  scene.stopClockAt(scene.now().getTime() + 15 * DAY_MS);
  expect((await inbox(luis)).needingAction).toEqual([]);
  await ana.call('POST /requests', order(luis));
  expect(await subjects(luis)).toHaveLength(5);
});

test('a failure is settled by paying the bill again, also through a payee saved anew', async () => {
  const payer = await newPayer(scene.backstage, 'mx-sacmex');
  const id = await payer.payAndHold(500_00);
  await scene.backstage.control(`POST /control/payments/${id}/reject`);
  await payer.once(id, 'failed');
  expect(await ofKind(payer, 'paymentFailed')).toMatchObject([
    { needsAction: true, read: false, payeeId: payer.payee.id },
  ]);

  await payer.call('DELETE /payees/{id}', { params: { id: payer.payee.id } });
  const { country, category, billerId, accountNumber } = payer.payee;
  const payee = await payer.call('POST /payees', { body: { country, category, billerId, accountNumber } });
  await payer.pay(500_00, { payeeId: payee.id });
  expect(await ofKind(payer, 'paymentFailed')).toMatchObject([{ needsAction: false, read: true }]);
  expect(await payer.alerts()).toEqual([]);
});

test("pages follow each other, and only one's own messages are marked read", async () => {
  const [ana, luis] = await pair();
  for (let sent = 0; sent < 4; sent += 1) await ana.call('POST /transfers', order(luis));
  const first = await inbox(luis, { limit: 2 });
  const ids = [...first.items, ...(await inbox(luis, { cursor: first.nextCursor })).items].map(
    ({ id }) => id,
  );
  expect(new Set(ids).size).toBe(4);

  await ana.call('POST /messages/read', { body: { ids, throughId: ids[0] } });
  await luis.call('POST /messages/read', { body: { ids: [ids[0]], throughId: ids[2] } });
  expect((await inbox(luis)).items.map(({ read }) => read)).toEqual([true, false, true, true]);
});

test('a key is told once, the socket hears of it, and it is kept for 13 months', async () => {
  const luis = await scene.backstage.newUser();
  const changed = [];
  (await openSocket(scene.sandbox.url, luis.token)).on('wallet.changed', (part) => changed.push(part));
  const told = (daysAgo: number, once: string) =>
    scene.db.transaction((tx) =>
      tellIn(tx, new Date(scene.now().getTime() - daysAgo * DAY_MS), moneyReceived, [
        { userId: luis.id, facts: { amountMinor: daysAgo, currency: 'USD', from: 'Ana' }, once },
      ]),
    );
  await told(390, 'kept');
  await told(1, 'kept');
  await told(400, 'old');
  await scene.sandbox.runJobs();

  expect((await inbox(luis)).items).toMatchObject([{ body: expect.stringContaining('USD 3.90') }]);
  await expect.poll(() => changed, PATIENTLY).toContain('messages');
});
