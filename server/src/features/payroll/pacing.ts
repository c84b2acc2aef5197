import { setImmediate } from 'node:timers/promises';
import type { Queryable } from '../../db/database';

const BATCH_LENGTH = 1000;

/** A long list in batches, between which the server answers other people. */
export async function* inBatches<Item>(items: readonly Item[]): AsyncGenerator<Item[]> {
  for (let start = 0; start < items.length; start += BATCH_LENGTH) {
    if (start > 0) await setImmediate();
    yield items.slice(start, start + BATCH_LENGTH);
  }
}

export async function visitInBatches<Item>(
  items: readonly Item[],
  visit: (item: Item) => void,
): Promise<void> {
  for await (const batch of inBatches(items)) batch.forEach((item) => visit(item));
}

/** Parameters 1 to 3 of a query for one batch of an import's rows. */
export const IN_BATCH = 'import_id = $1 and row_number between $2 and $3';

/** The parameters of `IN_BATCH` for each batch. A range is read by the index, whatever the planner believes. */
export async function* batchesOf(db: Queryable, importId: string): AsyncGenerator<[string, number, number]> {
  const [last] = await db.query<{ row: number }>(
    'select row_number as row from import_rows where import_id = $1 order by row_number desc limit 1',
    [importId],
  );
  for (let first = 1; first <= (last?.row ?? 0); first += BATCH_LENGTH) {
    if (first > 1) await setImmediate();
    yield [importId, first, first + BATCH_LENGTH - 1];
  }
}
