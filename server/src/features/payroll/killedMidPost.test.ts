import { fork } from 'node:child_process';
import { once } from 'node:events';
import { ledgerFaults } from '@wallet/testkit';
import { eventually, onBothEngines, scratchSandbox } from '@wallet/testkit/vitest';
import { expect, it, onTestFinished } from 'vitest';
import { WAGE_SLICE_ROWS } from './creditSlice';
import { ApiEmployer } from './testing/apiEmployer';
import { PAID_ONCE, sampleFile } from '../sheets/testing/sampleFiles';

onBothEngines('a run whose server is killed', (engine) => {
  it('is posted not at all, or finished once by the next', { timeout: 240_000 }, async () => {
    const sandbox = await scratchSandbox({ engine });
    const { dataDir, databaseUrl = '' } = sandbox.storage;
    const employer = await ApiEmployer.join(sandbox);
    const staff = await employer.seedStaff(3 * WAGE_SLICE_ROWS);
    const file = `${sampleFile('payroll-clean.csv')}${staff.replace('ID,Net\n', '')}`;
    const review = await employer.review(file);
    const wageCount = async () =>
      (await sandbox.db.query(`select from transactions where type = 'payroll'`)).length;

    async function kill(moment: string) {
      await sandbox.stop();
      const server = fork(
        new URL('testing/dyingSandboxProcess.ts', import.meta.url),
        [dataDir, moment, databaseUrl],
        { execArgv: ['--import=tsx'] },
      );
      onTestFinished(() => void server.kill('SIGKILL'));
      const death = once(server, 'exit');
      [sandbox.backstage.url] = await once(server, 'message');
      await expect(employer.commit(review, {}, 'week 1')).rejects.toThrow(/other side closed|ECONNRESET/);
      expect(await death).toEqual([null, 'SIGKILL']);

      await sandbox.restart();
      expect(await ledgerFaults(sandbox.db)).toEqual([]);
    }

    await kill('before the run commits');
    expect([await wageCount(), await employer.funding()]).toEqual([0, 100_000_000n]);

    await kill('amid its second slice');
    await eventually(async () => expect(await wageCount()).toBe(review.count));
    expect(await employer.commit(review, {}, 'week 1')).toMatchObject({ status: 200, count: review.count });
    expect(await employer.post(file)).toMatchObject({ code: 'DUPLICATE_RUN' });
    expect([await employer.balances(), await ledgerFaults(sandbox.db)]).toEqual([PAID_ONCE, []]);
  });
});
