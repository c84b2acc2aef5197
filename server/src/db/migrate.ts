import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import Postgrator from 'postgrator';
import type { Database, DbTransaction } from './database';

// Both package.json files declare `#migrations`, so it is found alike from the source and from the bundle.
const MIGRATIONS_FOLDER = dirname(createRequire(import.meta.url).resolve('#migrations/001.do.wallet.sql'));
const MIGRATION_LOCK = 7_001;

function migratorOn(tx: DbTransaction): Postgrator {
  // The pattern is a glob: it wants forward slashes, and brackets in the folder's name must not act as wildcards.
  const folder = MIGRATIONS_FOLDER.replaceAll('\\', '/').replace(/[[\](){}*?]/g, '\\$&');
  return new Postgrator({
    driver: 'pg',
    migrationPattern: `${folder}/*.sql`,
    newline: 'LF',
    execQuery: async (sql) => ({ rows: await tx.query(sql) }),
    execSqlScript: (sql) => tx.script(sql),
  });
}

/** Whether the database lacks migrations. One that is ahead of this release is refused. */
async function isBehind(migrator: Postgrator): Promise<boolean> {
  const [stored, known] = [await migrator.getDatabaseVersion(), await migrator.getMaxVersion()];
  if (stored > known) {
    throw new Error(
      `The database is at version ${stored}, and this release knows only ${known}. Run a newer release.`,
    );
  }
  return stored < known;
}

/** Applies what is missing, all or nothing, one process at a time. Gives the names applied. */
export function migrate(db: Database): Promise<string[]> {
  return db.transaction(async (tx) => {
    // The sandbox migrates on a server's connections, whose limits are meant for requests.
    await tx.script(
      `set local statement_timeout = 0; set local idle_in_transaction_session_timeout = '120s'`,
    );
    await tx.query('select pg_advisory_xact_lock($1)', [MIGRATION_LOCK]);
    const migrator = migratorOn(tx);
    await isBehind(migrator);
    return (await migrator.migrate()).map(({ version, name }) => `${version} ${name}`);
  });
}

export async function requireMigrated(db: Database): Promise<void> {
  if (await db.transaction((tx) => isBehind(migratorOn(tx))))
    throw new Error('The database is not migrated to this release. Run `payroll-wallet migrate` first.');
}
