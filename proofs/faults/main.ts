import { execFileSync } from 'node:child_process';
import { parseArgs } from 'node:util';
import { requirePostgres, ROOT, startPostgres } from '@wallet/testkit';
import { Cluster } from './cluster';
import { runServerFaults } from './serverFaults';
import { runTroubles, TROUBLES } from './troubles/runTroubles';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { seed: { type: 'string', default: String(Date.now()) }, size: { type: 'string', default: '1' } },
});
const size = Number(values.size);
const asked = positionals.length > 0 ? positionals : ['troubles', 'kills'];
const names = asked.flatMap((name) => (name === 'troubles' ? Object.keys(TROUBLES) : name));
const seconds = (): number => Math.round(performance.now() / 1000);

async function thenStop<Result>(database: { stop(): Promise<void> }, work: Promise<Result>): Promise<Result> {
  const onInterrupt = (): void => void database.stop().finally(() => process.exit(130));
  process.once('SIGINT', onInterrupt).once('SIGTERM', onInterrupt);
  return work.finally(
    () => (process.off('SIGINT', onInterrupt).off('SIGTERM', onInterrupt), database.stop()),
  );
}

async function troubles(): Promise<void> {
  const postgres = await startPostgres(requirePostgres(), [
    'max_connections = 300',
    'shared_buffers = 512MB',
  ]);
  const missed = await thenStop(postgres, runTroubles(names, postgres, size));
  console.log(
    `${missed.length > 0 ? `Missed: ${missed.join(', ')}` : 'Every figure is met'} (${seconds()} s).`,
  );
  if (missed.length > 0) process.exitCode = 1;
}

async function kills(): Promise<void> {
  const cluster = await Cluster.start();
  console.log(`Seed ${values.seed}`);
  const run = runServerFaults(cluster, {
    seed: values.seed,
    customers: 32,
    outages: size >= 1,
    serverKills: Math.ceil(50 * size),
    databaseKills: Math.ceil(5 * size),
    serving: { built: true, env: { PROCESSES: '2' } },
    onFault: (name) => console.log(`${seconds()} s: ${name}`),
  });
  console.table(await thenStop(cluster, run));
  console.log(
    `Nothing was lost or doubled, every payout and plan ended, and the books balance (${seconds()} s).`,
  );
}

if (!(size > 0 && size <= 1) || names.some((name) => name !== 'kills' && !(name in TROUBLES))) {
  console.error(`Usage: npm run faults -- [NAME…] [--size 0.1] [--seed 1]`);
  console.error(`Names: kills; troubles, which is all of ${Object.keys(TROUBLES).join(', ')}`);
  process.exit(1);
}
execFileSync(process.execPath, ['--import', 'tsx', 'scripts/buildCli.ts'], { cwd: ROOT, stdio: 'inherit' });
if (names.some((name) => name in TROUBLES)) await troubles();
if (names.includes('kills')) await kills();
