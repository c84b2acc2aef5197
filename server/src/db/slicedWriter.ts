import type { Queryable } from './database';
import type { RowWriter } from './table';

const ROWS_PER_SLICE = 2000;

/**
 * Sends writes without waiting for each, so that short ones share a round trip. A long one goes in slices,
 * one ahead of the database, which bounds its memory and lets other requests be served in between.
 */
export class SlicedWriter {
  private sent: Promise<unknown>[] = [];

  constructor(private readonly db: Queryable) {}

  async write<Row>(
    writer: RowWriter<Row>,
    rows: readonly Row[],
    mayStartSlice: (row: Row) => boolean = () => true,
  ): Promise<void> {
    for (let start = 0, end = 0; start < rows.length; start = end) {
      end = start + ROWS_PER_SLICE;
      while (end < rows.length && !mayStartSlice(rows[end] as Row)) end += 1;
      const earlier = this.sent;
      const slice = writer(this.db, rows.slice(start, end));
      // It may fail before anything waits for it; the failure is then thrown by a later wait.
      slice.catch(() => undefined);
      if (end >= rows.length) this.sent.push(slice);
      else {
        this.sent = [slice];
        await Promise.all(earlier);
      }
    }
  }

  async finish(): Promise<void> {
    await Promise.all(this.sent);
  }
}
