import { hasTable } from '@wallet/server/database';
import type { WalletServer } from '@wallet/server';
import { employerByCode } from '@wallet/server/operator';
import { addSampleEmployers, addSampleRates } from './sampleData';
import { addSampleWallets } from './sampleWallets';

/** An empty table that exists from the first sample to the last, so that a start after a kill finishes them. */
const UNFINISHED = 'unfinished_samples';

/** Gives a new database its samples. The server must not be listening yet. */
export async function seedSamples(server: WalletServer): Promise<void> {
  const { context } = server.services;
  const { db } = context;
  if (!(await employerByCode(db, 'DEMO'))) await db.query(`create table if not exists ${UNFINISHED} ()`);
  if (!(await hasTable(db, UNFINISHED))) return;

  const administrator = await addSampleEmployers(context);
  await addSampleRates(context);
  await addSampleWallets(server, administrator);
  // The samples' messages are history, not news for the mailbox.
  await db.query(`update messages set mail = 'skipped'`);
  await db.query(`drop table ${UNFINISHED}`);
}
