import { DAY_MS } from '@wallet/server/basics';
import { expect, test } from 'vitest';
import { newPayer } from './payer';
import { scratchSandbox } from './vitest';

test('people follow a sandbox through a moved clock, a restart and a second server', async () => {
  const sandbox = await scratchSandbox();
  const payer = await newPayer(sandbox.backstage, 'us-comed');
  await sandbox.backstage.advance(400 * DAY_MS);
  await sandbox.restart();
  await sandbox.runJobs();
  expect((await payer.attempt('GET /me')).outcome).toBe('UNAUTHORIZED');
  await payer.signInAgain();
  await sandbox.backstage.payWages(payer, 5_00);
  expect(await payer.balances()).toEqual({ USD: 105_00 });

  const { backstage } = await sandbox.anotherServer();
  expect((await backstage.call(payer.token, 'GET /me')).id).toBe(payer.id);
});

test('copies of a template share nothing', async () => {
  const [one, other] = await Promise.all([scratchSandbox(), scratchSandbox()]);
  await one.backstage.newUser();
  expect(await other.db.query('select id from users')).toEqual([]);
  expect((await other.backstage.control('GET /control/mail')).items).toEqual([]);
});
