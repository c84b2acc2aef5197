import { existsSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import type { Database } from '../../server/src/db/database';
import { requireMigrated } from '../../server/src/db/migrate';
import { createLog } from '../../server/src/log';
import { dataDir, postgresUrl, readEnvironment } from './environment';

const environment = z.object({ DATABASE_URL: postgresUrl.optional(), DATA_DIR: dataDir });

async function openDatabase(): Promise<Database> {
  const { DATABASE_URL, DATA_DIR } = readEnvironment(environment);
  if (DATABASE_URL) {
    const { openPostgres } = await import('../../server/src/db/postgres');
    return openPostgres(DATABASE_URL, createLog('silent'));
  }
  const folder = path.resolve(DATA_DIR, 'database');
  // A forgotten DATABASE_URL must not make an empty database, whose audit would pass.
  if (!existsSync(folder))
    throw new Error(
      `Set DATABASE_URL, or DATA_DIR to a sandbox's folder. There is no database in ${folder}.`,
    );
  console.error(`DATABASE_URL is not set, so this works on the sandbox in ${path.dirname(folder)}.`);
  const { openEmbedded } = await import('../../server/src/db/embedded');
  return openEmbedded(folder);
}

/** Works on DATABASE_URL, or else on the embedded database of a sandbox that is not running. */
export async function withAnyDatabase<Result>(work: (db: Database) => Promise<Result>): Promise<Result> {
  const db = await openDatabase();
  try {
    return await work(db);
  } finally {
    await db.close();
  }
}

export function withDatabase<Result>(work: (db: Database) => Promise<Result>): Promise<Result> {
  return withAnyDatabase((db) => requireMigrated(db).then(() => work(db)));
}
