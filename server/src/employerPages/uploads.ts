import * as contractField from '@wallet/core/contract/fields';
import { MAX_UPLOAD_BYTES } from '@wallet/core/limits';
import { stringify } from 'csv-stringify/sync';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { cellText } from '../features/sheets/cells';
import type { FileKind } from '../features/sheets/headings';
import { LIMITS_TEXT } from '../features/sheets/limits';
import type { FileQueue } from '../features/payroll/fileQueue';
import type { FileToReview, Review } from '../features/payroll/reviews';
import { Refusal } from '../refusal';
import { goTo, orRetry, readInput, type Retry, retryOf, type Visit } from './context';
import { type Html, html } from './html';
import { card, field, notice, postForm, submit, type Viewer } from './parts';

/** Stands for the file's name where there was no file. */
export const BY_HAND = 'entered by hand';
/** No form without a file is longer. */
const FORM_BYTES = 16 * 1024;
const NO_FILE = 'Choose a file to upload.';

export const payDateInput = z
  .string()
  .refine((text) => contractField.calendarDate.safeParse(text).success, 'Enter the pay date.');

/** Counts a request's body against the room for uploads until it is answered. One of unknown length counts as the largest. */
export function reserveRoom(
  files: FileQueue,
  employerId: string,
  { headers }: FastifyRequest,
  reply: FastifyReply,
): void {
  const length = headers['transfer-encoding'] ? MAX_UPLOAD_BYTES : Number(headers['content-length'] ?? 0);
  if (length > FORM_BYTES)
    reply.raw.once('close', files.reserve(employerId, Math.min(length, MAX_UPLOAD_BYTES)));
}

export function payDateField(value: string | undefined): Html {
  return field('Pay date', 'payDate', value, html`type="date" required`);
}

export function uploadCard({ csrfToken }: Viewer, kind: FileKind, hint: string, retry?: Retry): Html {
  const { message, values } = retryOf(retry, 'upload');
  const fields = html`${notice('bad', message)}
    <p class="dim">${hint}</p>
    <label>File<input type="file" name="file" required /></label>
    <p class="meta">
      CSV, Excel (.xlsx or .xls) or OpenDocument, up to ${LIMITS_TEXT}. You review it before anything changes.
    </p>
    ${kind === 'payroll' && payDateField(values.payDate)}${submit('Review file', 'Uploading and reading the file')}`;
  const form = postForm(csrfToken, `/admin/${kind}/upload`, fields, { hasFile: true });
  return card(`Upload a ${kind} file`, form, { label: 'Template', href: `/admin/${kind}/template.csv` });
}

function uploadedFile({ request }: Visit): Pick<FileToReview, 'bytes' | 'fileName'> {
  const file = z.object(
    { fileName: z.string(NO_FILE).min(1, NO_FILE), bytes: z.instanceof(Buffer) },
    NO_FILE,
  );
  const { fileName, bytes } = readInput(z.object({ file }), request.body).file;
  return { bytes, fileName: cellText(fileName.slice(0, 120)) };
}

/** Takes the form of `uploadCard`, and goes on to the file's review. */
export function reviewUpload(
  visit: Visit,
  kind: FileKind,
  showAgain: (retry: Retry) => Html | Promise<Html>,
): Promise<Html | FastifyReply> {
  const { payroll, actor, request, reply } = visit;
  return orRetry(visit, 'upload', showAgain, async () => {
    const run = kind === 'payroll' && readInput(z.object({ payDate: payDateInput }), request.body);
    const { summary } = await payroll.reviews.reviewAndKeep(actor, { kind, ...run, ...uploadedFile(visit) });
    return goTo(reply, `/imports/${summary.id}`);
  });
}

/** A form is reviewed as a file of one row, so that both follow the same rules. Its problem is thrown. */
export async function reviewByHand(
  { payroll, actor }: Visit,
  kind: FileKind,
  row: Record<string, string>,
  payDate?: string,
): Promise<Review> {
  const bytes = Buffer.from(stringify([row], { header: true, quoted: true }));
  const review = await payroll.reviews.reviewAndKeep(actor, {
    kind,
    bytes,
    fileName: BY_HAND,
    payDate,
  });
  const problem = review.unapplied.find(({ outcome }) => outcome === 'problem')?.message;
  if (problem) throw new Refusal('FILE_HAS_PROBLEMS', problem);
  return review;
}
