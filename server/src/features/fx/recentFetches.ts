import { later, MINUTE_MS } from '../../clock';
import type { Queryable } from '../../db/database';
import { defineTable } from '../../db/table';
import { RateTable } from './rateTable';

const SHORTEST_HOLD_MS = MINUTE_MS;
const LONGEST_HOLD_MS = 5 * MINUTE_MS;

export interface FetchRow {
  at: Date;
  stampedAt: Date | null;
  perBase: Readonly<Record<string, string>>;
  /** Each currency's rate per USD, accepted or not. */
  offered: Record<string, string>;
  /** Why the whole fetch failed. */
  problem: string | null;
}

const fetches = defineTable<FetchRow>('rate_fetches', {
  at: 'timestamptz',
  stampedAt: 'timestamptz',
  perBase: 'json',
  offered: 'json',
  problem: 'text',
});

/** Also forgets those too old to count, so the table stays small. */
export async function recordFetch(db: Queryable, fetch: FetchRow): Promise<void> {
  await fetches.insert(db, [fetch]);
  await db.query(
    'delete from rate_fetches where seq in (select seq from rate_fetches where at < $1 for update skip locked)',
    [later(fetch.at, -2 * LONGEST_HOLD_MS)],
  );
}

export async function latestFetch(db: Queryable): Promise<FetchRow | undefined> {
  return (await db.query<FetchRow>(`${fetches.select} order by seq desc limit 1`))[0];
}

/**
 * The latest fetch made 1 to 5 minutes before this one, and every one since; or none. A slow feed gives one tick
 * for minutes on end, so the earlier fetch must be of an earlier tick.
 */
export async function fetchesBefore(db: Queryable, at: Date, stampedAt: Date): Promise<RateTable[]> {
  const rows = await db.query<Pick<FetchRow, 'perBase'>>(
    `select per_base as "perBase" from rate_fetches
     where problem is null
       and at >= (select max(at) from rate_fetches where at between $1 and $2 and stamped_at < $3)`,
    [later(at, -LONGEST_HOLD_MS), later(at, -SHORTEST_HOLD_MS), stampedAt],
  );
  return rows.map(({ perBase }) => new RateTable(perBase));
}
