import { findPostgres } from '@wallet/testkit';
import { expect, onTestFinished, test } from 'vitest';
import { Cluster } from './cluster';
import { runSandboxFaults } from './sandboxFaults';
import { runServerFaults } from './serverFaults';

const SLOW_MACHINE = { timeout: 900_000 };
const LOAD = { seed: 'short', customers: 10, outages: false };

test.skipIf(!findPostgres())(
  'two servers lose and double nothing through kills and a failover',
  SLOW_MACHINE,
  async () => {
    const cluster = await Cluster.start();
    onTestFinished(() => cluster.stop());
    const counts = await runServerFaults(cluster, { ...LOAD, serverKills: 3, databaseKills: 1 });
    expect(counts['tried again after UNAVAILABLE']).toBeGreaterThan(0);
    expect(counts['acknowledged fx']).toBeGreaterThan(0);
    expect(counts['by a plan: internal']).toBeGreaterThan(0);
  },
);

test('the sandbox loses and doubles nothing when it is killed under load', SLOW_MACHINE, async () => {
  const counts = await runSandboxFaults(3, LOAD);
  expect(counts['acknowledged fx']).toBeGreaterThan(0);
});
