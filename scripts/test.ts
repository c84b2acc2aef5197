// `npm test`, `npm run test:changed [-- COMMIT]` and `npm run test:all`, which is what CI runs.
import { parseArgs } from 'node:util';
import { providePostgres } from '@wallet/testkit/postgres';
import { allStages, changedStages, usualStages } from './test/plans';
import { runStages } from './test/runStages';

const { values, positionals } = parseArgs({
  options: { all: { type: 'boolean' }, changed: { type: 'boolean' } },
  allowPositionals: true,
});
const stages = values.all ? allStages() : values.changed ? changedStages(positionals[0]) : usualStages();

const stopPostgres = await providePostgres();
try {
  process.exitCode = (await runStages(stages)) ? 0 : 1;
} finally {
  await stopPostgres?.();
}
