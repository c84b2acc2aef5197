import type { Socket } from 'node:net';
import pg from 'pg';
import type { Log } from '../log';
import { ConnectionSilent, DatabaseUnavailable } from './database';
import { askQuickly, CONNECT_WITHIN_MS, LONGEST_STATEMENT_SECONDS, sessionSetup } from './sessionSetup';

/** Lost or refused connections, exhausted resources, shutdowns, timeouts, and a primary that became a standby. */
const UNAVAILABLE_STATES = /^(08|28|3D|53|57|58|55000|55P03|25006|25P03)/;
const DISK_FULL = '53100';
const IDLE_FOR_MS = 300_000;

/** Quiet is counted in looks and not by the clock, so that a stall of this process is not taken for it. */
const LOOKS_A_SECOND = 2;
const ASK_AFTER_LOOKS = 3;
const LAST_LOOK = (LONGEST_STATEMENT_SECONDS + 5) * LOOKS_A_SECOND;
const ANSWER_WITHIN_MS = 1500;
/** Once may be a reply that is just on its way. */
const MISSES_ALLOWED = 1;
/** A backend also looks idle while it takes in a large value. */
const SLOWEST_BYTES_A_LOOK = 500_000;
const AT_WORK = `select pid from pg_stat_activity where pid = any ($1) and wait_event_type is distinct from 'Client'`;

export interface Connection {
  client: pg.PoolClient;
  socket: Socket;
  backend: number | undefined;
  /** Sends a statement. It fails with the database's own error, or with `DatabaseUnavailable`. */
  send(query: pg.QueryConfig | string): Promise<pg.QueryResult>;
}

interface Watched extends Connection {
  unanswered: number;
  bytesRead: number;
  quietLooks: number;
  misses: number;
  isInUse: boolean;
  givenUp?: DatabaseUnavailable;
}

export function classify(error: unknown): never {
  if (error instanceof pg.DatabaseError && !UNAVAILABLE_STATES.test(error.code ?? '')) throw error;
  throw new DatabaseUnavailable(`The database is unavailable: ${(error as Error).message}`, { cause: error });
}

/**
 * The pools of one database. On a server they are watched: when a connection is slow to answer, the database is asked
 * over another whether it is at work on it. So a long statement goes on, and a silent connection is given up.
 */
export class Connections {
  /** When a statement last found the disk full. */
  diskFullAtMs = -Infinity;
  private readonly open = new Map<pg.ClientBase, Watched>();
  private readonly pools: pg.Pool[] = [];
  private readonly setUp: ReturnType<typeof sessionSetup>;
  private watch: NodeJS.Timeout | undefined;

  constructor(
    private readonly config: pg.ClientConfig,
    private readonly log: Log,
    use: 'serving' | 'patient',
  ) {
    this.setUp = sessionSetup(config, use);
    if (use === 'patient') return;
    const asking = this.newPool(1);
    this.watch = setTimeout(
      () => void this.look(asking).then(() => this.watch?.refresh()),
      1000 / LOOKS_A_SECOND,
    ).unref();
  }

  /** Gives the function that borrows one of `size` connections. One whose work fails is closed. */
  share(size: number): <Result>(work: (connection: Connection) => Promise<Result>) => Promise<Result> {
    const pool = this.newPool(size);
    return async (work) => {
      const client = await pool.connect().catch(classify);
      let isReusable = false;
      try {
        const connection = this.open.get(client) ?? classify(new Error('The connection was closed'));
        const result = await work(connection);
        isReusable = true;
        return result;
      } finally {
        // After a failure, statements may still be on their way. Closing the connection rolls back
        // and stops them, where a rollback would let them run outside the transaction.
        client.release(!isReusable);
      }
    };
  }

  async close(): Promise<void> {
    await Promise.all(this.pools.map((pool) => pool.end()));
    clearTimeout(this.watch);
    this.watch = undefined;
    // A silent one would never answer the goodbye.
    for (const { socket } of this.open.values()) socket.unref();
  }

  private newPool(max: number): pg.Pool {
    // The pool waits for `onConnect`, though its types do not say so.
    const config = {
      ...this.config,
      max,
      connectionTimeoutMillis: CONNECT_WITHIN_MS,
      idleTimeoutMillis: IDLE_FOR_MS,
      onConnect: (client: pg.ClientBase) => this.adopt(client as pg.PoolClient),
    };
    const pool = new pg.Pool(config);
    const markInUse = (client: pg.PoolClient, isInUse: boolean): void => {
      const connection = this.open.get(client);
      if (connection) connection.isInUse = isInUse;
    };
    this.pools.push(pool);
    return pool
      .on('error', () => undefined)
      .on('acquire', (client) => markInUse(client, true))
      .on('release', (_error, client) => markInUse(client, false));
  }

  private async adopt(client: pg.PoolClient): Promise<void> {
    // The pool listens only to idle clients; without this, a busy one's error would end the process.
    client.on('error', (err) => this.log.warn({ err }, 'database connection lost'));
    const backend = await this.setUp(client);
    const answered = (result: pg.QueryResult): pg.QueryResult => {
      connection.unanswered -= 1;
      return result;
    };
    const failed = (error: unknown): never => {
      connection.unanswered -= 1;
      if (error instanceof pg.DatabaseError && error.code === DISK_FULL)
        this.diskFullAtMs = performance.now();
      if (connection.givenUp) throw connection.givenUp;
      return classify(error);
    };
    const connection: Watched = {
      client,
      socket: (client as unknown as pg.Client).connection.stream as Socket,
      backend,
      unanswered: 0,
      bytesRead: 0,
      quietLooks: 0,
      misses: 0,
      isInUse: true,
      send(query) {
        connection.unanswered += 1;
        return client.query(query).then(answered, failed);
      },
    };
    this.open.set(client, connection);
    client.once('end', () => this.open.delete(client));
  }

  private async look(asking: pg.Pool): Promise<void> {
    const isWaiting = ({ unanswered, socket, bytesRead }: Watched): boolean =>
      unanswered > 0 && socket.bytesRead === bytesRead;
    const quiet: Watched[] = [];
    for (const connection of this.open.values()) {
      if (!isWaiting(connection)) connection.quietLooks = connection.misses = 0;
      else if (++connection.quietLooks >= ASK_AFTER_LOOKS) quiet.push(connection);
      connection.bytesRead = connection.socket.bytesRead;
    }
    if (quiet.length === 0) return;

    const backends = quiet.map(({ backend }) => backend);
    const atWork = await askQuickly<{ pid: number }>(asking, AT_WORK, [backends], ANSWER_WITHIN_MS).then(
      (rows) => rows.map(({ pid }) => pid),
      // A database that refuses, say for too many connections, may well be at work.
      (error: unknown) => (error instanceof pg.DatabaseError ? backends : undefined),
    );
    for (const connection of quiet.filter(isWaiting)) {
      connection.misses = atWork?.includes(connection.backend ?? 0) ? 0 : connection.misses + 1;
      const allowed = MISSES_ALLOWED + Math.floor(connection.socket.writableLength / SLOWEST_BYTES_A_LOOK);
      if (connection.misses > allowed && atWork)
        this.giveUp(connection, new ConnectionSilent('A database connection went silent'));
      else if (connection.misses > allowed || connection.quietLooks > LAST_LOOK)
        this.giveUp(connection, new DatabaseUnavailable('The database does not answer'));
    }
  }

  /** Whatever silenced one has often silenced the idle ones too, and each would cost its own wait. */
  private giveUp(connection: Watched, reason: DatabaseUnavailable): void {
    this.log.warn({ err: reason }, 'database connection given up');
    connection.givenUp = reason;
    connection.socket.destroy();
    for (const { isInUse, socket } of this.open.values()) if (!isInUse) socket.destroy();
  }
}
