import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { SANDBOX_SECRETS } from '@wallet/sandbox/secrets';
import { startStandIn } from '@wallet/sandbox/standIn';
import { bodyOf, ledgerFaults, runCli, send } from '@wallet/testkit';
import { onBothEngines, scratchSandbox, scratchStorage } from '@wallet/testkit/vitest';
import { expect, test } from 'vitest';
import manifest from '#manifest' with { type: 'json' };
import { assertAuditIsClean } from '../support/audit';
import { expectKnownWallet } from './expectKnownWallet';

const DUMPS = path.join(import.meta.dirname, 'dumps');
const releases = readdirSync(DUMPS).flatMap((name) => (name.endsWith('.sql') ? path.parse(name).name : []));
const read = (name: string) => readFileSync(path.join(DUMPS, name), 'utf8');

/** A new stand-in would otherwise complete the pending bill before the test has read it. */
async function makeBillsWait(stateDir: string) {
  const standIn = await startStandIn({ port: 0, stateDir });
  bodyOf(await send(standIn.url, { route: 'PUT /control/bills', body: { outcome: 'hold' } }));
  await standIn.close();
}

test('this release has a dump', () => expect(releases).toContain(manifest.version));

for (const release of releases)
  onBothEngines(`the database of release ${release}`, (engine) => {
    test('opens, and its wallet is as it was', { timeout: 300_000 }, async () => {
      const storage = await scratchStorage('empty', engine);
      const [{ dataDir, databaseUrl }, db] = [storage, await storage.open()];
      await db.transaction((tx) => tx.script(read(`${release}.sql`))).finally(() => db.close());

      const env = { DATA_DIR: dataDir, DATABASE_URL: databaseUrl };
      const { code, stderr } = await runCli(['migrate'], env);
      expect(code, `${stderr}If an unreleased migration has changed, run npm run make-release-dump`).toBe(0);
      await assertAuditIsClean(env);

      await makeBillsWait(dataDir);
      const known = JSON.parse(read(`${release}.json`));
      const sandbox = await scratchSandbox({ storage, stoppedAtMs: Date.parse(known.recordedAt) });
      await expectKnownWallet(sandbox.url, SANDBOX_SECRETS.billersSigningSecret, known);
      expect(await ledgerFaults(sandbox.db)).toEqual([]);
    });
  });
