import { fork } from 'node:child_process';
import { on, once } from 'node:events';
import { expect, onTestFinished, test } from 'vitest';
import { Backstage } from '../../../../e2e/support/backstage';
import { scratchFolder } from '../../../../sandbox/src/standin/testing/connectedStandIn';
import { emptyDatabaseUrl, ENGINES } from '../../testing/engines';
import { newPayer, PATIENTLY, takenByNetwork } from '../bills/testing/payer';

async function startProcess(dataDir, databaseUrl) {
  const child = fork(new URL('../../testing/sandboxProcess.ts', import.meta.url), [dataDir], {
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
  const exited = once(child, 'exit');
  async function kill() {
    child.kill('SIGKILL');
    await exited;
  }
  onTestFinished(kill);
  const urls = [];
  for await (const [url] of on(child, 'message', { close: ['exit'] })) if (urls.push(url) === 2) break;
  expect(urls).toHaveLength(2);
  return { backstage: new Backstage(...urls), kill };
}

test.each(ENGINES)(
  'on %s, a kill after the commit or the submission neither pays twice nor leaves a bill pending',
  { timeout: 180_000 },
  async (engine) => {
    const [dataDir, databaseUrl] = [scratchFolder(), await emptyDatabaseUrl(engine)];
    const before = await startProcess(dataDir, databaseUrl);
    const payer = await newPayer(before.backstage, 'us-comed');
    const behave = (behaviour) => before.backstage.control('PUT /control/bills', behaviour);

    const acknowledged = await payer.payAndHold(10_00);
    // The reply is lost, so the server does not know that this one was submitted.
    await behave({ outcome: 'silent', delayMs: 3_600_000 });
    const { id: submitted } = await payer.pay(20_00);
    await expect.poll(() => takenByNetwork(before.backstage, submitted), PATIENTLY).toHaveLength(1);
    await behave({ outcome: 'down' });
    const { id: committed } = await payer.pay(30_00);
    await before.kill();

    const { backstage } = await startProcess(dataDir, databaseUrl);
    const read = async (route) => (await backstage.call(payer.token, route)).items;
    const bills = async () =>
      Object.fromEntries(
        (await read('GET /transactions'))
          .filter(({ type }) => type === 'bill')
          .map(({ id, status }) => [id, status]),
      );
    expect(await bills()).toEqual({
      [acknowledged]: 'pending',
      [submitted]: 'pending',
      [committed]: 'pending',
    });

    await backstage.control('PUT /control/bills', { outcome: 'complete', delayMs: 0 });
    await backstage.control(`POST /control/payments/${acknowledged}/reject`);
    await backstage.control(`POST /control/payments/${submitted}/complete`);
    await expect
      .poll(bills, { ...PATIENTLY, timeout: 60_000, interval: 250 })
      .toEqual({ [acknowledged]: 'failed', [submitted]: 'completed', [committed]: 'completed' });
    expect((await backstage.control('GET /control/payments')).items).toMatchObject([
      { reference: committed, amountMinor: 30_00, status: 'completed' },
      { reference: submitted, amountMinor: 20_00, status: 'completed' },
      { reference: acknowledged, amountMinor: 10_00, status: 'rejected' },
    ]);
    expect(await read('GET /accounts')).toMatchObject([{ balanceMinor: 50_00 }]);
  },
);
