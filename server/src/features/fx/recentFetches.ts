import { later, MINUTE_MS } from '../../clock';
import type { Queryable } from '../../db/database';
import { type DatedRates, RateTable } from './rateTable';

const SHORTEST_HOLD_MS = MINUTE_MS;
const LONGEST_HOLD_MS = 5 * MINUTE_MS;

/** Also forgets those too old to count, so the table stays small. */
export async function recordFetch(db: Queryable, { at, table }: DatedRates): Promise<void> {
  await db.query(
    `with forgotten as (
       delete from rate_fetches
       where ctid = any (array(select ctid from rate_fetches where at < $3 for update skip locked))
     )
     insert into rate_fetches (at, per_base) values ($1, $2::text::json)`,
    [at, JSON.stringify(table.perBase), later(at, -2 * LONGEST_HOLD_MS)],
  );
}

/** The latest fetch made 1 to 5 minutes before `now`, and every one since. Empty if there was no such fetch. */
export async function fetchesOfLastMinute(db: Queryable, now: Date): Promise<RateTable[]> {
  const rows = await db.query<{ perBase: Record<string, string> }>(
    `select per_base as "perBase" from rate_fetches
     where at >= (select max(at) from rate_fetches where at between $1 and $2)`,
    [later(now, -LONGEST_HOLD_MS), later(now, -SHORTEST_HOLD_MS)],
  );
  return rows.map(({ perBase }) => new RateTable(perBase));
}
