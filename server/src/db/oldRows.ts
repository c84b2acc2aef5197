import { setImmediate } from 'node:timers/promises';
import type { Queryable } from './database';

const ROWS_AT_ONCE = 10_000;

/** Deletes the matching rows in short statements, so that a backlog of any size goes, and holds up nobody. */
export async function deleteInBatches(
  db: Queryable,
  table: string,
  condition: string,
  params: unknown[],
): Promise<void> {
  const sql = `delete from ${table} where ctid = any (array(
    select ctid from ${table} where ${condition} limit ${ROWS_AT_ONCE} for update skip locked)) returning 1`;
  while ((await db.query(sql, params)).length === ROWS_AT_ONCE) await setImmediate();
}
