import { MAX_LENGTH } from '@wallet/core/limits';
import type { Queryable } from '../../db/database';
import type { RowNote } from '../sheets/tableRows';
import { inBatches } from './pacing';
import { APPLIED_OUTCOMES, importRows, type Outcome, type Reading, type ReviewedRow } from './tables';

/** What holding a file against the database adds to its reading. */
export type Findings = Omit<Reading, 'layout' | 'choices'> & { fingerprint?: string };

type NewRow = Omit<ReviewedRow, 'importId'>;

const cut = (text: string | null | undefined, length: number): string | null | undefined =>
  text && text.length > length ? [...text].slice(0, length).join('') : text;

/** Saves a review's rows as they are made, each batch by itself, so that no long write holds the database. */
export class ReviewRecord {
  readonly counts: Partial<Record<Outcome, number>> = {};
  /** The rows that would not be applied. */
  readonly unapplied: Pick<ReviewedRow, 'rowNumber' | 'outcome' | 'employeeId' | 'message'>[] = [];
  rowCount = 0;
  totalMinor = 0n;

  constructor(
    private readonly db: Queryable,
    private readonly importId: string,
  ) {}

  async add(batch: NewRow[]): Promise<void> {
    const rows = batch.map((row) =>
      Object.assign(row, {
        importId: this.importId,
        employeeId: cut(row.employeeId, 80),
        name: cut(row.name, MAX_LENGTH.personName),
      }),
    );
    for (const { rowNumber, outcome, employeeId, message, amountMinor } of rows) {
      this.counts[outcome] = (this.counts[outcome] ?? 0) + 1;
      if (APPLIED_OUTCOMES.includes(outcome)) {
        this.rowCount += 1;
        this.totalMinor += amountMinor ?? 0n;
      } else this.unapplied.push({ rowNumber, outcome, employeeId, message });
    }
    await importRows.insert(this.db, rows);
  }

  async addNotes({
    problems,
    skipped,
    leftOut,
  }: Record<'problems' | 'skipped' | 'leftOut', RowNote[]>): Promise<void> {
    const lists = [
      [problems, 'problem'],
      [skipped, 'skipped'],
      [leftOut, 'leftOut'],
    ] as const;
    for (const [notes, outcome] of lists) {
      for await (const batch of inBatches(notes))
        await this.add(batch.map(({ row, ...note }) => ({ ...note, rowNumber: row, outcome })));
    }
  }
}
