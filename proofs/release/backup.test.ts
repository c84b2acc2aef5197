import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { createLog } from '@wallet/server/basics';
import { openPostgres } from '@wallet/server/database';
import { findPostgres, ROOT } from '@wallet/testkit';
import { onPostgres, scratchFolder, scratchStorage, sharedDeployment } from '@wallet/testkit/vitest';
import { expect, onTestFinished, test } from 'vitest';
import { HttpLink } from '../faults/httpLink';
import { Load } from '../faults/load';
import { expectKnownWallet } from './expectKnownWallet';
import { makeKnownWallet } from './knownWallet';

const FROM_SOURCE = 'payroll-wallet() { (cd "$ROOT" && "$NODE" --import tsx cli/src/main.ts "$@"); }';

/** The runbook's own block of commands that starts with this program. */
function documented(program: string) {
  const blocks = readFileSync(path.join(ROOT, 'docs/operations/runbook.md'), 'utf8').split(/^```.*\n/m);
  const found = blocks.filter((block) => block.startsWith(`${program} `));
  expect(found).toHaveLength(1);
  return found[0];
}

onPostgres('backup and restore', () => {
  const deployment = sharedDeployment();

  test(
    "the runbook's commands, run under load, give a whole wallet and a clean audit",
    { timeout: 300_000 },
    async () => {
      const { server, options, standIn } = deployment;
      const { billers, issuer } = options.providers;
      const restoredUrl = (await scratchStorage('empty', 'postgres')).databaseUrl;
      const cwd = scratchFolder();
      const env = {
        PATH: [findPostgres(), process.env.PATH].filter(Boolean).join(path.delimiter),
        ROOT,
        NODE: process.execPath,
        DATABASE_URL: options.databaseUrl,
        NEW_DATABASE_URL: restoredUrl,
      };
      const follow = (program: string) =>
        promisify(execFile)('bash', ['--norc', '-euc', `${FROM_SOURCE}\n${documented(program)}`], {
          cwd,
          env,
        });

      const known = await makeKnownWallet(server.backstage);
      const link = Object.assign(new HttpLink(), { origins: [server.url], standInUrl: standIn.url });
      onTestFinished(() => link.hangUp());
      const plan = { seed: 'backup', customers: 6, outages: false };
      const load = await Load.start(server.backstage, link, issuer.signingSecret, plan);
      await load.progress(20);
      await follow('pg_dump');
      await load.finish();
      await server.stop();

      expect((await follow('pg_restore')).stdout).toContain('The books balance.');
      const restored = await deployment.serve({ DATABASE_URL: restoredUrl });
      await expectKnownWallet(restored.url, billers.signingSecret, known);

      const db = openPostgres(restoredUrl, createLog('silent'));
      onTestFinished(() => db.close());
      await expect(db.query('delete from postings')).rejects.toMatchObject({
        where: expect.stringContaining('refuse_change'),
      });
    },
  );
});
