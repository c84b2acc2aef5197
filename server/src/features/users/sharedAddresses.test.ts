import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tidyPasted } from '@wallet/core/pasted';
import { Scene } from '@wallet/testkit/vitest';
import { expect, it } from 'vitest';
import { describeHolder } from './operator';
import { walletsSharingAddresses } from './sharedAddresses';

const scene = new Scene();
const MIGRATION = readFileSync(
  createRequire(import.meta.url).resolve('#migrations/014.do.pasted.sql'),
  'utf8',
);

const upgrade = () => scene.db.transaction((tx) => tx.script(MIGRATION));
const store = (user, email) => scene.db.query('update users set email = $2 where id = $1', [user.id, email]);
const emailOf = async (user) => (await user.call('GET /me')).email;

it('gives an enrolled user the clean address, in place of an empty account', async () => {
  const ana = await scene.backstage.newUser({ usdMinor: 5_00 });
  const everyMark = Array.from({ length: 0xe1000 }, (_, point) => String.fromCodePoint(point))
    .filter((mark) => tidyPasted(`a${mark}a`) === 'aa' && mark.codePointAt(0) < 0xe0010)
    .join('');
  await store(ana, `\u202d${ana.email}${everyMark}`);
  const empty = await scene.backstage.client(ana.email);
  await upgrade();

  expect(await emailOf(ana)).toBe(ana.email);
  expect((await empty.attempt('GET /me')).outcome).toBe('UNAUTHORIZED');
  await ana.signInAgain();
  expect(await ana.balances()).toEqual({ USD: 5_00 });
});

it('changes neither of two wallets that would share an address, lists them, and matches the exact text first', async () => {
  const [plain, hidden] = [await scene.backstage.newUser(), await scene.backstage.newUser()];
  await store(hidden, `${plain.email}\u200b`);
  await upgrade();

  expect([await emailOf(plain), await emailOf(hidden)]).toEqual([plain.email, `${plain.email}\u200b`]);
  expect((await walletsSharingAddresses(scene.db)).map(({ id }) => id)).toEqual([plain.id, hidden.id]);

  for (const [email, user] of [
    [`${plain.email}\u200b`, hidden],
    [`\u202a${plain.email}`, plain],
  ]) {
    await scene.backstage.call(undefined, 'POST /auth/request', { body: { email } });
    const body = { email, code: await scene.backstage.codeFor(plain.email) };
    expect((await scene.backstage.call(undefined, 'POST /auth/verify', { body })).userId).toBe(user.id);
    expect((await describeHolder(scene.db, email, scene.now())).id).toBe(user.id);
  }
  const sender = await scene.backstage.newUser({ usdMinor: 5_00 });
  await sender.call('POST /transfers', {
    body: { to: `${plain.email}\u200b`, amountMinor: 5_00, currency: 'USD' },
  });
  expect(await hidden.balances()).toEqual({ USD: 5_00 });
});

it('still pays, and only once, an employee whose ID was stored with a mark', async () => {
  const ana = await scene.backstage.newUser({ usdMinor: 5_00 });
  for (const table of ['roster_entries', 'import_rows'])
    await scene.db.query(`update ${table} set employee_key = $2 where employee_key = $1`, [
      ana.employeeId,
      `\u200e00${ana.employeeId}`,
    ]);
  await upgrade();

  const [{ payDate }] = await ana.transactions();
  const administrator = await scene.backstage.administrator();
  const review = (net) =>
    administrator.call('POST /admin/api/imports', {
      query: { kind: 'payroll', payDate },
      body: `Employee ID,Net Pay\n${ana.employeeId},${net}\n`,
    });
  expect(await review('5.00')).toMatchObject({ count: 0, problems: [] });
  expect(await review('6.00')).toMatchObject({ count: 1, problems: [] });
});
