import pg from 'pg';
import type { Log } from '../log';
import { listEncoderFor } from './binaryArrays';
import { type Connection, Connections } from './connections';
import {
  awaitedLater,
  BIGINT_TYPE_ID,
  ConnectionSilent,
  type Database,
  type DatabaseShare,
  DatabaseUnavailable,
  DATE_TYPE_ID,
  type DbTransaction,
} from './database';
import { Listening } from './listening';
import { CONNECT_WITHIN_MS } from './sessionSetup';

export interface PostgresOptions {
  /** For a server, whose waits end soon. Without it, as for migrations and audits, a statement may take any time. */
  serving?: boolean;
  /** The most that it opens, of every kind. */
  connections?: number;
}

const RESERVED_SIZE = 4;
/** Those for card approvals, and one each to listen, watch and check health. */
const OUTSIDE_POOL = RESERVED_SIZE + 3;
const DISK_FULL_FOR_MS = 5000;
const ONLY_READS = /^\s*select\b/;

/** The row proves that a commit goes through. The temporary table is emptied each time, so it needs room on the disk. */
const TRY_WRITING = `do $$ begin
  update health_checks set checked_at = now()
  where slot = (select slot from health_checks limit 1 for update skip locked);
  begin
    if to_regclass('pg_temp.health_room') is null then
      create temporary table health_room (filler integer) on commit delete rows;
    end if;
    insert into health_room values (1);
  exception when insufficient_privilege then null;
  end;
end $$`;

const statements = new Map<string, { name: string; encodeLists(params: unknown[]): unknown[] }>();

async function run<Row>(connection: Connection, text: string, values: unknown[] = []): Promise<Row[]> {
  let statement = statements.get(text);
  if (!statement)
    statements.set(text, (statement = { name: `s${statements.size}`, encodeLists: listEncoderFor(text) }));
  const query = { name: statement.name, text, values: statement.encodeLists(values) };
  return (await connection.send(query)).rows as Row[];
}

/** Holds the socket's writes until this turn's statements are all made, so that they leave in one system call. */
function sendTogether({ socket }: Connection): void {
  if (socket.writableCorked > 0) return;
  socket.cork();
  process.nextTick(() => socket.uncork());
}

async function inTransaction<Result>(
  connection: Connection,
  work: (tx: DbTransaction) => Promise<Result>,
): Promise<Result> {
  // The first statements leave with `begin`, and fail if it does.
  sendTogether(connection);
  const begun = awaitedLater(connection.send('begin'));
  const inside = async <Rows>(statement: Promise<Rows>): Promise<Rows> =>
    (await Promise.all([begun, statement]))[1];
  const query: DbTransaction['query'] = (sql, params) => {
    sendTogether(connection);
    return inside(run(connection, sql, params));
  };
  let onlyWrite: Promise<unknown> | undefined;
  const result = await inside(
    work({
      query,
      script: async (sql) => void (await inside(connection.send(sql))),
      writeWithCommit: (sql, params) => void (onlyWrite = awaitedLater(query(sql, params))),
    }),
  );
  const committed = awaitedLater(connection.send('commit'));
  await onlyWrite;
  if ((await committed).command !== 'COMMIT')
    throw new Error('A failed statement rolled the transaction back');
  return result;
}

function shareOf(connections: Connections, size: number): DatabaseShare {
  const borrow = connections.share(size);
  return {
    async query<Row>(sql: string, params?: unknown[]) {
      const ask = (connection: Connection): Promise<Row[]> => run(connection, sql, params);
      try {
        return await borrow(ask);
      } catch (error) {
        if (error instanceof ConnectionSilent && ONLY_READS.test(sql)) return borrow(ask);
        throw error;
      }
    },
    transaction: (work) => borrow((connection) => inTransaction(connection, work)),
  };
}

export function openPostgres(
  url: string,
  log: Log,
  { serving, connections: most = 20 }: PostgresOptions = {},
): Database {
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
    connectionTimeoutMillis: CONNECT_WITHIN_MS,
  };
  const connections = new Connections(config, log, serving ? 'serving' : 'patient');
  const listening = new Listening(config, log);
  const forHealth = shareOf(connections, 1);

  return {
    ...shareOf(connections, most - OUTSIDE_POOL),
    reserved: shareOf(connections, RESERVED_SIZE),
    async checkWrites() {
      await forHealth.query(TRY_WRITING);
      // Tables may lie on a disk of their own.
      if (performance.now() - connections.diskFullAtMs < DISK_FULL_FOR_MS)
        throw new DatabaseUnavailable("The database's disk is full");
    },
    listen: (channel, listener) => listening.listen(channel, listener),
    close() {
      listening.close();
      return connections.close();
    },
  };
}
