import { parseArgs } from 'node:util';
import { runServerFaults } from './serverFaults';

const { seed = String(Date.now()) } = parseArgs({ options: { seed: { type: 'string' } } }).values;
const seconds = (): number => Math.round(performance.now() / 1000);

console.log(`Seed ${seed}`);
console.table(
  await runServerFaults({
    seed,
    customers: 32,
    outages: true,
    serverKills: 50,
    databaseKills: 5,
    onFault: (name) => console.log(`${seconds()} s: ${name}`),
  }),
);
console.log(`Nothing was lost or doubled, every payout ended, and the books balance (${seconds()} s).`);
