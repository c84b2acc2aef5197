import {
  appendFileSync,
  closeSync,
  existsSync,
  mkdirSync,
  openSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';

/** Rows in the order they were first saved. */
export interface Table<Row> {
  readonly rows: ReadonlyMap<string, Row>;
  save(key: string, row: Row): void;
  remove(key: string): void;
}

export interface Setting<Value> {
  get(): Value;
  set(value: Value): void;
}

/** A change without a row is a removal. */
type Change = [table: string, key: string, row?: unknown];

const SPARE_LINES = 10_000;

// Each line starts with its line break, so one that a kill cut short cannot spoil the next.
function lineOf(change: Change): string {
  return `\n${JSON.stringify(change)}`;
}

function changeIn(line: string): Change | undefined {
  try {
    return JSON.parse(line) as Change;
  } catch {
    return undefined;
  }
}

/** The stand-in's state: maps in memory and, given a folder, a journal with one line for each change. */
export class Store {
  private readonly tables = new Map<string, Map<string, unknown>>();
  private journal?: { path: string; descriptor: number; lines: number };

  constructor(folder?: string) {
    if (folder === undefined) return;
    mkdirSync(folder, { recursive: true });
    const path = join(folder, 'standin.jsonl');
    const lines = existsSync(path) ? readFileSync(path, 'utf8').split('\n') : [];
    for (const change of lines.map(changeIn)) if (change) this.apply(change);
    this.journal = { path, descriptor: openSync(path, 'a', 0o600), lines: lines.length };
  }

  table<Row>(name: string): Table<Row> {
    return {
      rows: this.rowsOf(name) as Map<string, Row>,
      save: (key, row) => this.record([name, key, row]),
      remove: (key) => this.record([name, key]),
    };
  }

  setting<Value>(name: string, initial: Value): Setting<Value> {
    const settings = this.table<Value>('settings');
    return { get: () => settings.rows.get(name) ?? initial, set: (value) => settings.save(name, value) };
  }

  close(): void {
    if (this.journal) closeSync(this.journal.descriptor);
    this.journal = undefined;
  }

  private rowsOf(table: string): Map<string, unknown> {
    const rows = this.tables.get(table) ?? new Map<string, unknown>();
    this.tables.set(table, rows);
    return rows;
  }

  private apply([table, key, row]: Change): void {
    if (row === undefined) this.rowsOf(table).delete(key);
    else this.rowsOf(table).set(key, row);
  }

  private record(change: Change): void {
    if (this.journal) {
      this.dropOldLines(this.journal);
      appendFileSync(this.journal.descriptor, lineOf(change));
      this.journal.lines += 1;
    }
    this.apply(change);
  }

  /** Rewrites the journal once most of it is out of date, which keeps the average cost of a change constant. */
  private dropOldLines(journal: NonNullable<Store['journal']>): void {
    const rowCount = [...this.tables.values()].reduce((count, rows) => count + rows.size, 0);
    if (journal.lines < 5 * rowCount + SPARE_LINES) return;
    const lines = [...this.tables].flatMap(([table, rows]) =>
      [...rows].map(([key, row]) => lineOf([table, key, row])),
    );
    writeFileSync(`${journal.path}.new`, lines.join(''), { mode: 0o600, flush: true });
    closeSync(journal.descriptor);
    renameSync(`${journal.path}.new`, journal.path);
    journal.descriptor = openSync(journal.path, 'a');
    journal.lines = lines.length;
  }
}

export function newestFirst<Row>(table: Table<Row>): Row[] {
  return [...table.rows.values()].reverse();
}
