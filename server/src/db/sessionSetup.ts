import pg from 'pg';

export const CONNECT_WITHIN_MS = 5000;
export const LONGEST_STATEMENT_SECONDS = 120;

type Settings = Record<string, string>;

const ALWAYS: Settings = { synchronous_commit: 'on', timezone: 'UTC', datestyle: 'ISO' };
const TUNING: Settings = { jit: 'off', random_page_cost: '1.1' };

/** `fixed` settings always apply. `usual` ones give way to `?options=` in the address. */
const SETTINGS = {
  serving: {
    // The database itself ends the transaction of a server that has stopped sending, or stopped reading.
    fixed: { ...ALWAYS, idle_in_transaction_session_timeout: '4s', tcp_user_timeout: '4s' },
    usual: { ...TUNING, lock_timeout: '10s', statement_timeout: `${LONGEST_STATEMENT_SECONDS}s` },
  },
  patient: {
    fixed: ALWAYS,
    usual: {
      ...TUNING,
      idle_in_transaction_session_timeout: '120s',
      lock_timeout: '60s',
      statement_timeout: '0',
    },
  },
} satisfies Record<string, { fixed: Settings; usual: Settings }>;

const APPLY = `
  select set_config(given.key, given.value, false) from jsonb_each_text($2::jsonb || $1::jsonb) as given
  where $1::jsonb ? given.key or not exists (select from pg_settings where name = given.key and source = 'client')`;

const POOLER_ROUNDS = 4;

/** A short statement, whose connection is closed if no answer comes. */
export async function askQuickly<Row>(
  client: pg.ClientBase | pg.Pool,
  text: string,
  values: unknown[] = [],
  withinMs = CONNECT_WITHIN_MS,
): Promise<Row[]> {
  const query = { text, values, query_timeout: withinMs };
  return (await client.query(query)).rows as Row[];
}

async function backendOf(client: pg.ClientBase): Promise<number | undefined> {
  return (await askQuickly<{ pid: number }>(client, 'select pg_backend_pid() as pid'))[0]?.pid;
}

/** In any other mode, one of two clients that take turns soon meets a second backend, or the other's. */
async function requireSessionMode(client: pg.ClientBase, config: pg.ClientConfig): Promise<void> {
  const other = new pg.Client(config).on('error', () => undefined);
  const [ours, theirs] = [new Set(), new Set()];
  try {
    await other.connect();
    for (let round = 0; round < POOLER_ROUNDS; round += 1) {
      ours.add(await backendOf(client)).add(await backendOf(client));
      theirs.add(await backendOf(other));
    }
  } finally {
    void other.end();
  }
  if (ours.size > 1 || theirs.size > 1 || theirs.has([...ours][0]))
    throw new Error(
      'DATABASE_URL leads to a pooler, such as PgBouncer, in transaction mode. Use session mode (pool_mode = session), or connect to PostgreSQL directly',
    );
}

/**
 * Gives the function that readies a new connection and names its backend. The settings are set by a statement,
 * since poolers refuse them as start-up options, and `?options=` would replace those.
 */
export function sessionSetup(
  config: pg.ClientConfig,
  use: keyof typeof SETTINGS,
): (client: pg.ClientBase) => Promise<number | undefined> {
  const { fixed, usual } = SETTINGS[use];
  let modeChecked: Promise<void> | undefined;
  return async (client) => {
    const backend = await backendOf(client);
    // A pooler greets with a process id of its own making.
    if (backend !== Reflect.get(client, 'processID')) {
      await (modeChecked ??= requireSessionMode(client, config).catch((error: unknown) => {
        modeChecked = undefined;
        throw error;
      }));
    }
    await askQuickly(client, APPLY, [fixed, usual]);
    return backend;
  };
}
