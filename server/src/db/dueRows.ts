import type { Queryable } from './database';

export interface JobTable {
  name: string;
  columns: string;
  /** Which rows still have work to do. */
  unfinished: string;
  firstRetrySeconds: number;
  longestRetrySeconds: number;
}

/**
 * Takes rows whose `next_attempt_at` has come, and books their next attempt, twice as far off each time.
 * So work that fails, or whose server dies, is taken again without anyone reporting the failure.
 */
export function claimDueRows<Row>(db: Queryable, table: JobTable, limit: number): Promise<Row[]> {
  return db.query<Row>(
    `update ${table.name} set
       attempts = attempts + 1,
       next_attempt_at = now() + make_interval(
         secs => least(${table.firstRetrySeconds} * 2 ^ least(attempts, 20), ${table.longestRetrySeconds}))
     where id = any (array(
       select id from ${table.name} where ${table.unfinished} and next_attempt_at <= now()
       order by next_attempt_at limit $1 for no key update skip locked))
     returning ${table.columns}`,
    [limit],
  );
}
