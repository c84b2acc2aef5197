import { parseArgs } from 'node:util';
import { createLog } from '@wallet/server/basics';
import { openPostgres } from '@wallet/server/database';
import { requirePostgres, startPostgres } from '@wallet/testkit';
import { z } from 'zod';
import { simulate } from './simulate';

const { values } = parseArgs({
  options: { operations: { type: 'string' }, seed: { type: 'string' }, groups: { type: 'string' } },
});
const count = z.coerce.number().int().positive();
const plan = z
  .object({
    operations: count.default(50_000),
    seed: z.string().default(String(Date.now())),
    // The server works on lists, so many groups are quicker than a few. Too many starve its time-outs.
    groups: count.max(2000).default(100),
  })
  .parse(values);

const postgres = await startPostgres(requirePostgres(), [
  'fsync = off',
  'shared_buffers = 1GB',
  'max_wal_size = 4GB',
]);
const db = openPostgres(postgres.url, createLog('error'));
const seconds = (): number => Math.round(performance.now() / 1000);
process.once('SIGINT', () => void postgres.stop().finally(() => process.exit(130)));
console.log(`Seed ${plan.seed}, ${plan.groups} groups`);
try {
  const { counts, ...totals } = await simulate(db, {
    ...plan,
    roundLength: 20,
    onRound: (done) => console.log(`${done} operations after ${seconds()} s`),
  });
  console.table(counts);
  console.log('The server agreed with the model throughout.', { ...totals, seconds: seconds() });
} finally {
  await db.close();
  await postgres.stop();
}
