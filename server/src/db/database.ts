/** On both engines `bigint` columns read as bigint, `date` and `numeric` as text, `timestamptz` as Date. */
export interface Queryable {
  /** Statements are prepared and kept by their text, so values belong in `params`. */
  query<Row = never>(sql: string, params?: unknown[]): Promise<Row[]>;
}

/** Statements sent without waiting for each other share a round trip, and run in the order sent. */
export interface DbTransaction extends Queryable {
  script(sql: string): Promise<void>;
  /**
   * Sends the transaction's only write in one round trip with its commit; the transaction fails if it does.
   * After other writes it would be unsafe: should it fail before it leaves, they would commit without it.
   */
  writeWithCommit(sql: string, params: unknown[]): Promise<void> | void;
}

export interface Listener {
  onMessage(payload: string): void;
  /** The connection was lost and is back, so messages may have been missed. */
  onGap(): void;
}

/** Some of a database's connections. */
export interface DatabaseShare extends Queryable {
  transaction<Result>(work: (tx: DbTransaction) => Promise<Result>): Promise<Result>;
}

export interface Database extends DatabaseShare {
  /** Kept for card approvals, so that a till never waits behind other work. */
  reserved: DatabaseShare;
  /** Fails unless a write can be committed now. */
  checkWrites(): Promise<void>;
  listen(channel: string, listener: Listener): Promise<void>;
  close(): Promise<void>;
}

/** The database is out of reach or overloaded. A commit that was under way may or may not have happened. */
export class DatabaseUnavailable extends Error {}

/** One connection failed while the database still answers on others, so that a new try is likely to work. */
export class ConnectionSilent extends DatabaseUnavailable {}

export const BIGINT_TYPE_ID = 20;
export const DATE_TYPE_ID = 1082;

/** Whether another transaction won a race (unique value, deadlock), so that running again sees its result. */
export function lostRace(error: unknown): boolean {
  return error instanceof Error && ['23505', '40P01', '40001'].includes(String(Reflect.get(error, 'code')));
}

/** For a statement that may fail before anything waits for it, which must not count as an unhandled failure. */
export function awaitedLater<Result>(statement: Promise<Result>): Promise<Result> {
  statement.catch(() => undefined);
  return statement;
}
