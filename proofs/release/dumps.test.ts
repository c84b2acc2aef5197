import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createLog } from '@wallet/server/basics';
import { openPostgres } from '@wallet/server/database';
import { openEmbedded } from '@wallet/server/embedded';
import { describe, expect, test } from 'vitest';
import manifest from '#manifest' with { type: 'json' };
import { runCli } from '../../cli/src/testing/cli';
import { startSandbox } from '../../sandbox/src/sandbox';
import { SANDBOX_SECRETS } from '../../sandbox/src/standin/secrets';
import { startStandIn } from '../../sandbox/src/standin/standIn';
import { emptyDatabaseUrl, ENGINES } from '../../server/src/testing/engines';
import { ledgerFaults } from '../../server/src/testing/ledgerFaults';
import { assertAuditIsClean } from '../support/audit';
import { scratchFolder } from '../support/databases';
import { bodyOf, send } from '../support/http';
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

describe.each(releases)('the database of release %s', (release) => {
  test.each(ENGINES)('opens on %s, and its wallet is as it was', { timeout: 300_000 }, async (engine) => {
    const [dataDir, databaseUrl] = [scratchFolder(), await emptyDatabaseUrl(engine)];
    const db = databaseUrl
      ? openPostgres(databaseUrl, createLog('silent'))
      : await openEmbedded(path.join(dataDir, 'database'));
    await db.transaction((tx) => tx.script(read(`${release}.sql`))).finally(() => db.close());

    const env = { DATA_DIR: dataDir, DATABASE_URL: databaseUrl };
    const { code, stderr } = await runCli(['migrate'], env);
    expect(code, `${stderr}If an unreleased migration has changed, run npm run make-release-dump`).toBe(0);
    await assertAuditIsClean(env);

    await makeBillsWait(dataDir);
    const known = JSON.parse(read(`${release}.json`));
    const clock = { now: () => new Date(known.recordedAt) };
    const sandbox = await startSandbox({ port: 0, standInPort: 0, dataDir, databaseUrl, clock });
    try {
      await expectKnownWallet(sandbox.url, SANDBOX_SECRETS.billersSigningSecret, known);
      expect(await ledgerFaults(sandbox.db)).toEqual([]);
    } finally {
      await sandbox.close();
    }
  });
});
