import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Log } from '../log';
import { listEncoderFor } from './binaryArrays';
import {
  awaitedLater,
  BIGINT_TYPE_ID,
  type Database,
  DatabaseUnavailable,
  DATE_TYPE_ID,
  type DbTransaction,
  type Listener,
} from './database';

const POOL_SIZE = 20;
const RELISTEN_MS = 500;
/** Lost or refused connections, exhausted resources, shutdowns, lock timeouts, and a primary that became a standby. */
const UNAVAILABLE_STATES = /^(08|28|3D|53|57|55000|55P03|25006|25P03)/;

const SESSION_SETTINGS = {
  synchronous_commit: 'on',
  lock_timeout: '60s',
  idle_in_transaction_session_timeout: '120s',
  timezone: 'UTC',
  datestyle: 'ISO',
  jit: 'off',
  random_page_cost: '1.1',
};

function classify(error: unknown): never {
  if (error instanceof pg.DatabaseError && !UNAVAILABLE_STATES.test(error.code ?? '')) throw error;
  throw new DatabaseUnavailable(`The database is unavailable: ${(error as Error).message}`, { cause: error });
}

/** Holds the socket's writes until this turn's statements are all made, so that they leave in one system call. */
function sendTogether(client: pg.PoolClient): void {
  const { stream } = (client as unknown as pg.Client).connection;
  if (stream.writableCorked > 0) return;
  stream.cork();
  process.nextTick(() => stream.uncork());
}

export function openPostgres(url: string, log: Log): Database {
  const types = new pg.TypeOverrides();
  types.setTypeParser(BIGINT_TYPE_ID, BigInt);
  types.setTypeParser(DATE_TYPE_ID, String);
  types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => new Date(text));
  const config: pg.ClientConfig = {
    connectionString: url,
    types,
    pipeline: true,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    connectionTimeoutMillis: 5000,
    options: Object.entries(SESSION_SETTINGS)
      .map(([name, value]) => `-c ${name}=${value}`)
      .join(' '),
  };
  const pool = new pg.Pool({ ...config, max: POOL_SIZE, idleTimeoutMillis: 300_000 });
  const logLoss = (err: Error): void => log.warn({ err }, 'database connection lost');
  // The pool watches only idle clients; without a listener of its own, a busy one's error would end the process.
  pool.on('connect', (client) => client.on('error', logLoss));
  pool.on('error', () => undefined);

  const statements = new Map<string, { name: string; encodeLists(params: unknown[]): unknown[] }>();
  const listening = new Set<pg.Client>();
  let closed = false;

  async function run<Row>(on: pg.Pool | pg.PoolClient, text: string, values: unknown[] = []): Promise<Row[]> {
    const statement = statements.get(text) ?? {
      name: `s${statements.size}`,
      encodeLists: listEncoderFor(text),
    };
    statements.set(text, statement);
    const query = { name: statement.name, text, values: statement.encodeLists(values) };
    return (await on.query(query).catch(classify)).rows as Row[];
  }

  async function transaction<Result>(work: (tx: DbTransaction) => Promise<Result>): Promise<Result> {
    const client = await pool.connect().catch(classify);
    let reusable = false;
    try {
      // The first statements leave with `begin`, and fail if it does.
      sendTogether(client);
      const begun = awaitedLater(client.query('begin').catch(classify));
      const inside = async <Rows>(statement: Promise<Rows>): Promise<Rows> =>
        (await Promise.all([begun, statement]))[1];
      const query: DbTransaction['query'] = (sql, params) => {
        sendTogether(client);
        return inside(run(client, sql, params));
      };
      let onlyWrite: Promise<unknown> | undefined;
      const result = await inside(
        work({
          query,
          script: async (sql) => void (await inside(client.query(sql).catch(classify))),
          writeWithCommit: (sql, params) => void (onlyWrite = awaitedLater(query(sql, params))),
        }),
      );
      const committed = awaitedLater(client.query('commit').catch(classify));
      await onlyWrite;
      const { command } = await committed;
      if (command !== 'COMMIT') throw new Error('A failed statement rolled the transaction back');
      reusable = true;
      return result;
    } finally {
      // After a failure, statements of `work` may still be on their way. Closing the connection rolls back
      // and stops them, where a rollback would let them run outside the transaction.
      client.release(!reusable);
    }
  }

  async function listen(channel: string, listener: Listener): Promise<void> {
    const client = new pg.Client(config);
    client.on('error', logLoss);
    client.on('notification', ({ payload }) => listener.onMessage(payload ?? ''));
    try {
      await client.connect();
      await client.query(`listen ${pg.escapeIdentifier(channel)}`);
    } catch (error) {
      await client.end();
      classify(error);
    }
    if (closed) return client.end();
    listening.add(client);
    client.once('end', () => {
      listening.delete(client);
      void listenAgain(channel, listener);
    });
  }

  async function listenAgain(channel: string, listener: Listener): Promise<void> {
    while (!closed) {
      try {
        await listen(channel, listener);
        return listener.onGap();
      } catch {
        await sleep(RELISTEN_MS);
      }
    }
  }

  return {
    query: (sql, params) => run(pool, sql, params),
    transaction,
    listen,
    async close() {
      closed = true;
      await Promise.all([pool.end(), ...[...listening].map((client) => client.end())]);
    },
  };
}
