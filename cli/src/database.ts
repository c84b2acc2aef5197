import { existsSync } from 'node:fs';
import path from 'node:path';
import { type Clock, createLog } from '@wallet/server/basics';
import {
  checkedClock,
  clockOfDatabase,
  type Database,
  openPostgres,
  requireMigrated,
} from '@wallet/server/database';
import { z } from 'zod';
import { dataDir, postgresUrl, readEnvironment } from './environment';

type Work<Result> = (db: Database, clock: Clock) => Promise<Result>;

const environment = z.object({ DATABASE_URL: postgresUrl.optional(), DATA_DIR: dataDir });

async function openSandbox(sandboxFolder: string): Promise<[Database, Clock]> {
  const folder = path.join(sandboxFolder, 'database');
  // A forgotten DATABASE_URL must not make an empty database, whose audit would pass.
  if (!existsSync(folder))
    throw new Error(
      `Set DATABASE_URL, or DATA_DIR to a sandbox's folder. There is no database in ${folder}.`,
    );
  console.error(`DATABASE_URL is not set, so this works on the sandbox in ${sandboxFolder}.`);
  const db = await (await import('@wallet/server/embedded')).openEmbedded(folder);
  return [db, await clockOfDatabase(db, { now: () => new Date() })];
}

async function open(): Promise<[Database, Clock]> {
  const { DATABASE_URL, DATA_DIR } = readEnvironment(environment);
  if (!DATABASE_URL) return openSandbox(path.resolve(DATA_DIR));
  const log = createLog('silent');
  const db = openPostgres(DATABASE_URL, log);
  return [db, await clockOfDatabase(db, await checkedClock(db, log))];
}

/** Works on DATABASE_URL, or else on the embedded database of a sandbox that is not running. */
export async function withAnyDatabase<Result>(work: Work<Result>): Promise<Result> {
  const [db, clock] = await open();
  try {
    return await work(db, clock);
  } finally {
    await db.close();
  }
}

export function withDatabase<Result>(work: Work<Result>): Promise<Result> {
  return withAnyDatabase((db, clock) => requireMigrated(db).then(() => work(db, clock)));
}
