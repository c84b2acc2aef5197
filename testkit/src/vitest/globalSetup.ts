import { findPostgres, startPostgres } from '../localPostgres';

/** Gives the database tests a PostgreSQL server as TEST_DATABASE_URL, unless that names one already. */
export default async function providePostgres(): Promise<(() => Promise<void>) | undefined> {
  if (process.env.TEST_DATABASE_URL) return undefined;
  const programs = findPostgres();
  if (!programs) {
    if (process.env.REQUIRE_POSTGRES === '1')
      throw new Error('REQUIRE_POSTGRES is 1, but PostgreSQL is not installed.');
    console.warn('PostgreSQL is not installed, so database tests run on the embedded database only.');
    return undefined;
  }
  const postgres = await startPostgres(programs, ['fsync = off', 'max_connections = 300']);
  process.env.TEST_DATABASE_URL = postgres.url;
  return postgres.stop;
}
