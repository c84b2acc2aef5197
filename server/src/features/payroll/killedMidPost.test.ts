import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { ledgerFaults } from '@wallet/testkit';
import { onBothEngines, scratchSandbox } from '@wallet/testkit/vitest';
import { expect, it, onTestFinished } from 'vitest';
import { ApiEmployer } from './testing/apiEmployer';
import { PAID_ONCE, sampleFile } from './testing/sampleFiles';

onBothEngines('a run whose server is killed', (engine) => {
  it('is posted once or not at all', { timeout: 240_000 }, async () => {
    const sandbox = await scratchSandbox({ engine });
    const { dataDir, databaseUrl = '' } = sandbox.storage;
    const employer = await ApiEmployer.join(sandbox);
    const review = await employer.review(sampleFile('payroll-clean.csv'));

    async function balancesAfterKill(moment: string) {
      await sandbox.stop();
      const server = fork(
        new URL('testing/dyingSandboxProcess.ts', import.meta.url),
        [dataDir, moment, databaseUrl],
        { execArgv: ['--import=tsx'] },
      );
      onTestFinished(() => void server.kill('SIGKILL'));
      const death = once(server, 'exit');
      [sandbox.backstage.url] = await once(server, 'message');
      await expect(employer.commit(review, 'week 1')).rejects.toThrow(/other side closed|ECONNRESET/);
      expect(await death).toEqual([null, 'SIGKILL']);

      await sandbox.restart();
      expect(await ledgerFaults(sandbox.db)).toEqual([]);
      return employer.balances();
    }

    expect(await balancesAfterKill('amid its writes')).toEqual({});
    expect(await balancesAfterKill('before its commit')).toEqual({});
    expect(await balancesAfterKill('before its reply')).toEqual(PAID_ONCE);

    expect(await employer.commit(review, 'week 1')).toMatchObject({ status: 200, count: 5 });
    expect(await employer.post(sampleFile('payroll-clean.csv'))).toMatchObject({ code: 'DUPLICATE_RUN' });
    expect(await employer.balances()).toEqual(PAID_ONCE);
  });
});
