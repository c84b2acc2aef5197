import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { startSandbox } from '@wallet/sandbox';
import { Backstage, type LocalPostgres, requirePostgres, startPostgres } from '@wallet/testkit';
import { format, resolveConfig } from 'prettier';
import manifest from '#manifest' with { type: 'json' };
import { type KnownWallet, makeKnownWallet } from './knownWallet';

/** Comments, empty lines, psql's own commands, and a setting that older servers lack. */
const NOT_PORTABLE = /^(--.*|\\.*|SET transaction_timeout.*|)\n/gm;

async function fill({ url: databaseUrl, folder }: LocalPostgres): Promise<KnownWallet> {
  const sandbox = await startSandbox({
    port: 0,
    standInPort: 0,
    dataDir: path.join(folder, 'sandbox'),
    databaseUrl,
  });
  try {
    // The samples' month of rates would be most of the file.
    await sandbox.db.query(
      'delete from rate_snapshots where slot < (select max(slot) - 3 from rate_snapshots)',
    );
    return await makeKnownWallet(new Backstage(sandbox.url, sandbox.standInUrl));
  } finally {
    await sandbox.close();
  }
}

const stem = path.join(import.meta.dirname, 'dumps', manifest.version);
const postgres = await startPostgres(requirePostgres(), ['fsync = off']);
try {
  const known = await fill(postgres);
  const { stdout } = await postgres.run(
    'pg_dump',
    '--no-owner',
    '--no-privileges',
    '--rows-per-insert=100',
    postgres.url,
  );
  writeFileSync(`${stem}.sql`, stdout.replace(NOT_PORTABLE, ''));
  const style = { ...(await resolveConfig(stem)), parser: 'json' };
  writeFileSync(`${stem}.json`, await format(JSON.stringify(known), style));
  console.log(`Wrote ${stem}.sql and .json`);
} finally {
  await postgres.stop();
}
