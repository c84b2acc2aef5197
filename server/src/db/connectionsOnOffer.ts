import pg from 'pg';
import { classify } from './connections';
import { askQuickly, CONNECT_WITHIN_MS } from './sessionSetup';

/** Two servers fit, with room for commands and backups. */
const SHARE_OF_ALL = 0.4;

/** How many connections one server may take unasked. A pooler does not tell its limit, so there it is 0. */
export async function connectionsOnOffer(url: string): Promise<number> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: CONNECT_WITHIN_MS });
  try {
    await client.on('error', () => undefined).connect();
    const [row] = await askQuickly<{ backend: number; most: number }>(
      client,
      `select pg_backend_pid() as backend, least(
         current_setting('max_connections')::integer,
         (select nullif(rolconnlimit, -1) from pg_roles where rolname = session_user),
         (select nullif(datconnlimit, -1) from pg_database where datname = current_database())) as most`,
    );
    return row && row.backend === Reflect.get(client, 'processID') ? Math.floor(row.most * SHARE_OF_ALL) : 0;
  } catch (error) {
    return classify(error);
  } finally {
    void client.end();
  }
}
