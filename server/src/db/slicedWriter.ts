import { awaitedLater, type DbTransaction } from './database';
import type { RowWriter, TableWrite } from './table';

const ROWS_PER_SLICE = 2000;

/** Statements as one, found again by its parts. Foreign keys are checked at its end. */
class Joined {
  readonly sql: string;
  private readonly longer = new Map<string, Joined>();

  constructor(private readonly parts: string[]) {
    this.sql = `with ${parts.map((part, index) => `part${index} as (${part})`).join(', ')} select`;
  }

  and(sql: string, paramsBefore: number): Joined {
    const joined =
      this.longer.get(sql) ??
      new Joined([...this.parts, sql.replace(/\$(\d+)/g, (_, place) => `$${Number(place) + paramsBefore}`)]);
    this.longer.set(sql, joined);
    return joined;
  }
}

const NOTHING_JOINED = new Joined([]);

function joined(writes: TableWrite[]): [sql: string, params: unknown[]] {
  let statement = NOTHING_JOINED;
  const allParams: unknown[] = [];
  for (const { sql, params } of writes) {
    statement = statement.and(sql, allParams.length);
    allParams.push(...params);
  }
  return [statement.sql, allParams];
}

/**
 * Writes the last rows of a transaction. Short writes to different tables become one statement. A long one goes in
 * slices, one ahead of the database, which bounds its memory and lets other requests be served in between.
 */
export class SlicedWriter {
  private readonly sent: Promise<unknown>[] = [];
  private readonly held: TableWrite[] = [];

  constructor(private readonly tx: DbTransaction) {}

  async write<Row>(
    writer: RowWriter<Row>,
    rows: readonly Row[],
    mayStartSlice: (row: Row) => boolean = () => true,
  ): Promise<void> {
    if (rows.length === 0) return;
    if (writer.statementFor && rows.length <= ROWS_PER_SLICE) return this.hold(writer.statementFor(rows));
    this.sendHeld();
    for (let start = 0, end = 0; start < rows.length; start = end) {
      end = start + ROWS_PER_SLICE;
      while (end < rows.length && !mayStartSlice(rows[end] as Row)) end += 1;
      const earlier = end < rows.length ? this.sent.splice(0) : [];
      this.sent.push(awaitedLater(writer(this.tx, rows.slice(start, end))));
      await Promise.all(earlier);
    }
  }

  async finish(): Promise<void> {
    if (this.sent.length === 0 && this.held.length > 0) return this.tx.writeWithCommit(...joined(this.held));
    this.sendHeld();
    await Promise.all(this.sent);
  }

  private hold(write: TableWrite): void {
    // The parts of one statement do not see each other's rows.
    if (this.held.some(({ table }) => table === write.table)) this.sendHeld();
    this.held.push(write);
  }

  private sendHeld(): void {
    if (this.held.length > 0) this.sent.push(awaitedLater(this.tx.query(...joined(this.held.splice(0)))));
  }
}
