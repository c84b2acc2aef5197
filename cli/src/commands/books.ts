import { groupBy, migrate } from '@wallet/server/database';
import { auditOnConnections } from '@wallet/server/operator';
import { withAnyDatabase, withDatabase } from '../database';

/** Apart from 1, so that a script can tell wrong books from an audit that could not run. */
const BOOKS_DIFFER = 2;
const AUDIT_CONNECTIONS = 3;

export async function runMigrations(): Promise<void> {
  const applied = await withAnyDatabase(migrate);
  for (const name of applied) console.log(`Applied ${name}`);
  console.log('The database is up to date.');
}

export async function audit(): Promise<void> {
  // The embedded database has one connection.
  const connections = process.env.DATABASE_URL ? AUDIT_CONNECTIONS : 1;
  const [size, differences] = await withDatabase((db) => auditOnConnections(db, connections));
  console.log(
    `Audited ${size.postings} postings, ${size.transactions} transactions and ${size.accounts} accounts.`,
  );
  if (differences.length === 0) return console.log('The books balance.');

  for (const [check, found] of groupBy(differences, (difference) => difference.check)) {
    console.log(`\nFailed: ${check} (${found[0]?.total} found)`);
    for (const { finding } of found) console.log(`  ${finding}`);
  }
  console.log('\nThe books do not balance. Amounts are in minor units.');
  process.exitCode = BOOKS_DIFFER;
}
