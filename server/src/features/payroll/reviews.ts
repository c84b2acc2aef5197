import { DAY_MS, type Clock, later } from '../../clock';
import type { Database } from '../../db/database';
import { newId } from '../../db/ids';
import { Refusal } from '../../refusal';
import { employerById, requireContract } from '../employers/employers';
import type { FileKind } from '../sheets/headings';
import type { RowNote } from '../sheets/lines';
import { type ReadingChoices, readPayrollFile, readRosterFile } from '../sheets/readFile';
import { queryInSlices } from './queryInSlices';
import { reviewPayroll } from './reviewPayroll';
import { reviewRoster } from './reviewRoster';
import {
  type Actor,
  APPLIED_OUTCOMES,
  type Import,
  importRows,
  imports,
  type Outcome,
  type Reading,
  type ReviewedRow,
} from './tables';

const REVIEW_LIFETIME_MS = DAY_MS;
/** Files past this size are read one at a time, which bounds the memory that uploads can take. */
const LARGE_FILE_BYTES = 1024 * 1024;

export const REVIEW_GONE =
  'There is no such review. One that is not posted is deleted after a day: upload the file again.';

export interface FileToReview {
  kind: FileKind;
  bytes: Buffer;
  fileName: string;
  payDate?: string | null | undefined;
  choices?: ReadingChoices;
}

export interface Review {
  summary: Import;
  rows: ReviewedRow[];
}

type Findings = Pick<Reading, 'layout' | 'warnings' | 'dateOrder' | 'earlierRunCount'> & {
  rows: ReviewedRow[];
  fingerprint?: string;
};

export function hasExpired({ createdAt, committedAt }: Import, now: Date): boolean {
  return !committedAt && later(createdAt, REVIEW_LIFETIME_MS) <= now;
}

function notedRows(
  importId: string,
  notes: Record<'problems' | 'skipped' | 'leftOut', RowNote[]>,
): ReviewedRow[] {
  const withOutcome = (list: RowNote[], outcome: Outcome): ReviewedRow[] =>
    list.map(({ row, employeeId, message }) => ({
      importId,
      rowNumber: row,
      outcome,
      employeeId: employeeId?.slice(0, 80),
      message,
    }));
  return [
    withOutcome(notes.problems, 'problem'),
    withOutcome(notes.skipped, 'skipped'),
    withOutcome(notes.leftOut, 'leftOut'),
  ].flat();
}

/** Reads files and records what posting them would do. Nothing here changes a roster or a balance. */
export class Reviews {
  private largeFileTurn: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  /** A file whose columns are in question is refused, since the caller can send it again with choices. */
  async review(actor: Actor, file: FileToReview): Promise<Review> {
    const review = await this.examine(actor, file, null);
    const { question } = review.summary.reading.layout;
    if (question) throw new Refusal('FILE_UNREADABLE', question);
    await this.save(review);
    return review;
  }

  /** Also keeps the file, so that a question can be answered, or the review repeated, without another upload. */
  async reviewAndKeep(actor: Actor, file: FileToReview): Promise<Review> {
    const review = await this.examine(actor, file, newId());
    await this.db.query('insert into uploads (id, employer_id, bytes, created_at) values ($1, $2, $3, $4)', [
      review.summary.uploadId,
      actor.employerId,
      file.bytes,
      review.summary.createdAt,
    ]);
    await this.save(review);
    return review;
  }

  async reviewAgain(
    actor: Actor,
    importId: string,
    changes: Pick<FileToReview, 'choices' | 'payDate'>,
  ): Promise<Review> {
    const { kind, fileName, uploadId, payDate, reading } = await this.find(actor, importId);
    const [upload] = await this.db.query<{ bytes: Uint8Array }>(
      'select bytes from uploads where id = $1 and employer_id = $2',
      [uploadId, actor.employerId],
    );
    if (!upload) throw new Refusal('NOT_FOUND', 'The file is no longer kept. Upload it again.');
    const bytes = Buffer.from(upload.bytes.buffer, upload.bytes.byteOffset, upload.bytes.length);
    const file = {
      kind,
      fileName,
      bytes,
      payDate: changes.payDate ?? payDate,
      choices: changes.choices ?? reading.choices,
    };
    const review = await this.examine(actor, file, uploadId);
    await this.save(review);
    return review;
  }

  async find(actor: Actor, importId: string): Promise<Import> {
    const [summary] = await this.db.query<Import>(`${imports.select} where id = $1 and employer_id = $2`, [
      importId,
      actor.employerId,
    ]);
    if (!summary || hasExpired(summary, this.clock.now())) throw new Refusal('NOT_FOUND', REVIEW_GONE);
    return summary;
  }

  async deleteExpired(): Promise<void> {
    const oldest = later(this.clock.now(), -REVIEW_LIFETIME_MS);
    await this.db.query('delete from uploads where created_at <= $1', [oldest]);
    await this.db.query('delete from imports where committed_at is null and created_at <= $1', [oldest]);
  }

  private async examine(actor: Actor, file: FileToReview, uploadId: string | null): Promise<Review> {
    const identity = {
      id: newId(),
      employerId: actor.employerId,
      payDate: file.kind === 'payroll' ? (file.payDate ?? null) : null,
    };
    const { rows, fingerprint, ...reading } = await this.inTurn(file.bytes, () =>
      file.kind === 'payroll' ? this.examinePayroll(identity, file) : this.examineRoster(identity, file),
    );
    const applied = rows.filter(({ outcome }) => APPLIED_OUTCOMES.includes(outcome));
    const summary: Import = {
      ...identity,
      kind: file.kind,
      fileName: file.fileName,
      uploadId,
      fingerprint: fingerprint ?? null,
      reading: { ...reading, choices: file.choices ?? {} },
      rowCount: applied.length,
      totalMinor: applied.reduce((sum, { amountMinor }) => sum + (amountMinor ?? 0n), 0n),
      problemCount: rows.filter(({ outcome }) => outcome === 'problem').length,
      createdAt: this.clock.now(),
      committedAt: null,
      committedBy: null,
    };
    if (summary.totalMinor > Number.MAX_SAFE_INTEGER)
      throw new Refusal('LIMIT', 'The amounts add up to more than a run can pay.');
    return { summary, rows: rows.sort((one, other) => one.rowNumber - other.rowNumber) };
  }

  private async examinePayroll(
    run: Pick<Import, 'id' | 'employerId' | 'payDate'>,
    file: FileToReview,
  ): Promise<Findings> {
    if (!run.payDate) throw Refusal.ofField('payDate', 'A payroll needs a pay date');
    requireContract(await employerById(this.db, run.employerId));
    const { layout, content } = await readPayrollFile(file.bytes, run.payDate, file.choices);
    if (!content) return { layout, warnings: [], rows: [] };
    const { rows, warnings, fingerprint, earlierRunCount } = await reviewPayroll(this.db, run, content.rows);
    return {
      layout,
      fingerprint,
      earlierRunCount,
      warnings: [...content.warnings, ...warnings],
      rows: rows.concat(notedRows(run.id, content)),
    };
  }

  private async examineRoster(
    upload: Pick<Import, 'id' | 'employerId'>,
    file: FileToReview,
  ): Promise<Findings> {
    const today = this.clock.now().toISOString().slice(0, 10);
    const { layout, content } = await readRosterFile(file.bytes, today, file.choices);
    if (!content) return { layout, warnings: [], rows: [] };
    const rows = await reviewRoster(this.db, upload, content.rows);
    return {
      layout,
      warnings: content.warnings,
      dateOrder: content.dateOrder,
      rows: rows.concat(notedRows(upload.id, content)),
    };
  }

  private inTurn<Result>(bytes: Buffer, work: () => Promise<Result>): Promise<Result> {
    // A small archive can unzip to a large workbook.
    if (bytes.length < LARGE_FILE_BYTES && bytes.toString('latin1', 0, 2) !== 'PK') return work();
    const result = this.largeFileTurn.then(work);
    this.largeFileTurn = result.then(
      () => undefined,
      () => undefined,
    );
    return result;
  }

  private save({ summary, rows }: Review): Promise<void> {
    return this.db.transaction(async (tx) => {
      await imports.insert(tx, [summary]);
      await queryInSlices(rows, (slice) => importRows.insert(tx, slice));
    });
  }
}
