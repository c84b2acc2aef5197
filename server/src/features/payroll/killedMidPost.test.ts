import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { type Sandbox, startSandbox } from '../../../../sandbox/src/sandbox';
import { emptyDatabaseUrl, ENGINES } from '../../testing/engines';
import { ledgerFaults } from '../../testing/ledgerFaults';
import { ApiEmployer } from './testing/apiEmployer';
import { PAID_ONCE, sampleFile } from './testing/sampleFiles';

it.each(ENGINES)(
  'a run on %s is posted once or not at all when its server is killed',
  { timeout: 240_000 },
  async (engine) => {
    const dataDir = mkdtempSync(path.join(tmpdir(), 'payroll-kill-'));
    const options = { port: 0, standInPort: 0, dataDir, databaseUrl: await emptyDatabaseUrl(engine) };
    let sandbox: Sandbox = await startSandbox(options);
    onTestFinished(() => sandbox.close().then(() => rmSync(dataDir, { recursive: true })));
    const employer = await ApiEmployer.join(sandbox);
    const review = await employer.review(sampleFile('payroll-clean.csv'));

    async function balancesAfterKill(moment: string) {
      await sandbox.close();
      const server = fork(
        new URL('testing/dyingSandboxProcess.ts', import.meta.url),
        [dataDir, moment, options.databaseUrl ?? ''],
        { execArgv: ['--import=tsx'] },
      );
      onTestFinished(() => void server.kill('SIGKILL'));
      const death = once(server, 'exit');
      [employer.url] = await once(server, 'message');
      await expect(employer.commit(review, 'week 1')).rejects.toThrow('fetch failed');
      expect(await death).toEqual([null, 'SIGKILL']);

      sandbox = await startSandbox(options);
      employer.url = sandbox.url;
      expect(await ledgerFaults(sandbox.db)).toEqual([]);
      return employer.balances();
    }

    expect(await balancesAfterKill('amid its writes')).toEqual({});
    expect(await balancesAfterKill('before its commit')).toEqual({});
    expect(await balancesAfterKill('before its reply')).toEqual(PAID_ONCE);

    expect(await employer.commit(review, 'week 1')).toMatchObject({ status: 200, count: 5 });
    expect(await employer.post(sampleFile('payroll-clean.csv'))).toMatchObject({ code: 'DUPLICATE_RUN' });
    expect(await employer.balances()).toEqual(PAID_ONCE);
  },
);
