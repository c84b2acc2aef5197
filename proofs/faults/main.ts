import { parseArgs } from 'node:util';
import { Cluster } from './cluster';
import { runServerFaults } from './serverFaults';

const { seed = String(Date.now()) } = parseArgs({ options: { seed: { type: 'string' } } }).values;
const seconds = (): number => Math.round(performance.now() / 1000);

const cluster = await Cluster.start();
process.once('SIGINT', () => void cluster.stop().finally(() => process.exit(130)));
console.log(`Seed ${seed}`);
const counts = await runServerFaults(cluster, {
  seed,
  customers: 32,
  outages: true,
  serverKills: 50,
  databaseKills: 5,
  onFault: (name) => console.log(`${seconds()} s: ${name}`),
}).finally(() => cluster.stop());
console.table(counts);
console.log(`Nothing was lost or doubled, every payout ended, and the books balance (${seconds()} s).`);
