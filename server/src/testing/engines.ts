import { newId } from '../db/ids';
import { openPostgres } from '../db/postgres';
import { createLog } from '../log';

const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export const ENGINES = POSTGRES_URL ? ['embedded', 'postgres'] : ['embedded'];

/** The address of a new, empty database, or undefined for the embedded engine. */
export async function emptyDatabaseUrl(engine: string): Promise<string | undefined> {
  if (engine !== 'postgres' || !POSTGRES_URL) return undefined;
  const server = openPostgres(POSTGRES_URL, createLog('silent'));
  const name = `test_${newId().replaceAll('-', '')}`;
  await server.query(`create database ${name}`);
  await server.close();
  return Object.assign(new URL(POSTGRES_URL), { pathname: name }).href;
}
