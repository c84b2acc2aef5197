import { type Clock, DAY_MS, later, operatorDay } from '../../clock';
import type { Database } from '../../db/database';
import { newId } from '../../db/ids';
import { Refusal } from '../../refusal';
import { employerById, requireContract } from '../employers/employers';
import type { FileKind } from '../sheets/headings';
import { readOffThread } from '../sheets/offThread';
import type { FileReading, ReadingChoices } from '../sheets/readFile';
import type { FileQueue } from './fileQueue';
import { batchesOf, IN_BATCH } from './pacing';
import { reviewPayroll } from './reviewPayroll';
import { type Findings, ReviewRecord } from './reviewRecord';
import { reviewRoster } from './reviewRoster';
import { disputedEntries } from './roster';
import { type Actor, type Import, imports, isRun } from './tables';
import { employeeText, firstFew } from './wording';

const REVIEW_LIFETIME_MS = DAY_MS;

export const reviewGone = (): Refusal =>
  new Refusal(
    'NOT_FOUND',
    'There is no such review. One that is not posted is deleted after a day: upload the file again.',
  );

export interface FileToReview {
  kind: FileKind;
  bytes: Buffer;
  fileName: string;
  payDate?: string | null | undefined;
  choices?: ReadingChoices;
}

export type Review = { summary: Import } & Pick<ReviewRecord, 'counts' | 'unapplied'>;

const saveFindings = imports.update('id', [
  'fingerprint',
  'reading',
  'rowCount',
  'totalMinor',
  'problemCount',
]);

export function hasExpired({ createdAt, committedAt }: Import, now: Date): boolean {
  return !committedAt && later(createdAt, REVIEW_LIFETIME_MS) <= now;
}

/** Reads files and records what posting them would do. Nothing here changes a roster or a balance. */
export class Reviews {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly queue: FileQueue,
  ) {}

  /** A file whose reading is in question is refused, since the caller can send it again with choices. */
  review(actor: Actor, file: FileToReview): Promise<Review> {
    return this.examineInTurn(actor, file, null);
  }

  /** Also keeps the file, so that a question can be answered, or the review repeated, without another upload. */
  async reviewAndKeep(actor: Actor, file: FileToReview): Promise<Review> {
    const review = await this.examineInTurn(actor, file, newId());
    await this.db.query('insert into uploads (id, employer_id, bytes, created_at) values ($1, $2, $3, $4)', [
      review.summary.uploadId,
      actor.employerId,
      file.bytes,
      review.summary.createdAt,
    ]);
    return review;
  }

  async reviewAgain(
    actor: Actor,
    earlier: Import,
    changes: Pick<FileToReview, 'choices' | 'payDate'>,
  ): Promise<Review> {
    const { kind, fileName, uploadId } = earlier;
    const ofUpload = async <Value>(expression: string): Promise<Value> => {
      const [upload] = await this.db.query<{ value: Value }>(
        `select ${expression} as value from uploads where id = $1 and employer_id = $2`,
        [uploadId, actor.employerId],
      );
      if (!upload) throw new Refusal('NOT_FOUND', 'The file is no longer kept. Upload it again.');
      return upload.value;
    };
    const freeRoom = this.queue.reserve(actor.employerId, await ofUpload<number>('octet_length(bytes)'));
    try {
      const kept = await ofUpload<Uint8Array>('bytes');
      const bytes = Buffer.from(kept.buffer, kept.byteOffset, kept.length);
      const { payDate = earlier.payDate, choices = earlier.reading.choices } = changes;
      return await this.examineInTurn(actor, { kind, fileName, bytes, payDate, choices }, uploadId);
    } finally {
      freeRoom();
    }
  }

  async find(actor: Actor, importId: string): Promise<Import> {
    const [summary] = await this.db.query<Import>(`${imports.select} where id = $1 and employer_id = $2`, [
      importId,
      actor.employerId,
    ]);
    if (!summary || hasExpired(summary, this.clock.now())) throw reviewGone();
    return summary;
  }

  async deleteExpired(): Promise<void> {
    const oldest = later(this.clock.now(), -REVIEW_LIFETIME_MS);
    await this.db.query('delete from uploads where created_at <= $1', [oldest]);
    // Marked first, under the lock that posting takes, so that no server can post one that has lost rows.
    const expired = await this.db.query<{ id: string }>(
      `update imports set created_at = 'epoch' where committed_at is null and created_at <= $1 returning id`,
      [oldest],
    );
    for (const { id } of expired) {
      for await (const batch of batchesOf(this.db, id))
        await this.db.query(`delete from import_rows where ${IN_BATCH}`, batch);
      await this.db.query('delete from imports where id = $1', [id]);
    }
  }

  private async examineInTurn(actor: Actor, file: FileToReview, uploadId: string | null): Promise<Review> {
    const { employerId } = actor;
    if (file.kind === 'payroll') {
      if (!file.payDate) throw Refusal.ofField('payDate', 'A payroll needs a pay date');
      requireContract(await employerById(this.db, employerId));
    }
    return this.queue.inTurn(employerId, file.bytes, () => this.examine(employerId, file, uploadId));
  }

  private async examine(employerId: string, file: FileToReview, uploadId: string | null): Promise<Review> {
    const { kind, bytes, fileName, choices = {} } = file;
    const payDate = kind === 'payroll' ? (file.payDate ?? null) : null;
    const read = await readOffThread({
      kind,
      bytes,
      choices,
      date: payDate ?? operatorDay(this.clock.now()),
    });
    const { layout } = read;
    if (layout.question && !uploadId) throw new Refusal('FILE_UNREADABLE', layout.question);

    // Nobody learns its id before all its rows are saved.
    const started: Import = {
      id: newId(),
      employerId,
      kind,
      fileName,
      uploadId,
      payDate,
      fingerprint: null,
      reading: { layout, choices, warnings: [] },
      rowCount: 0,
      totalMinor: 0n,
      problemCount: 0,
      createdAt: this.clock.now(),
      committedAt: null,
      committedBy: null,
      creditAt: null,
      cancelledAt: null,
      cancelledBy: null,
      returnedMinor: 0n,
    };
    await imports.insert(this.db, [started]);
    const record = new ReviewRecord(this.db, started.id);
    const { fingerprint = null, ...findings } = await this.compare(started, read, record);
    const { rowCount, totalMinor, counts, unapplied } = record;
    if (totalMinor > Number.MAX_SAFE_INTEGER)
      throw new Refusal('LIMIT', 'The amounts add up to more than a run can pay.');

    const warnings = [...(await this.disputeWarnings(employerId)), ...findings.warnings];
    const reading = { ...started.reading, ...findings, warnings };
    const summary = {
      ...started,
      fingerprint,
      reading,
      rowCount,
      totalMinor,
      problemCount: counts.problem ?? 0,
    };
    await saveFindings(this.db, [summary]);
    return { summary, counts, unapplied: unapplied.sort((one, other) => one.rowNumber - other.rowNumber) };
  }

  private async compare(upload: Import, read: FileReading, record: ReviewRecord): Promise<Findings> {
    if (!read.content) return { warnings: [] };
    return isRun(upload)
      ? reviewPayroll(this.db, upload, read as Required<FileReading<'payroll'>>, record)
      : reviewRoster(this.db, upload.employerId, read as Required<FileReading<'roster'>>, record);
  }

  private async disputeWarnings(employerId: string): Promise<string[]> {
    const disputed = await disputedEntries(this.db, employerId);
    if (disputed.length === 0) return [];
    return [
      `A claim is disputed: two people gave the details of ${firstFew(disputed.map(employeeText))}. Keep or release it on the Roster page.`,
    ];
  }
}
