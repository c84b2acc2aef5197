import * as field from '@wallet/core/contract/fields';
import { stringify } from 'csv-stringify/sync';
import { z } from 'zod';
import { cellText } from '../features/payroll/files/cells';
import type { FileKind } from '../features/payroll/files/headings';
import { LIMITS_TEXT } from '../features/payroll/files/limits';
import type { FileToReview, Review } from '../features/payroll/reviews';
import { Refusal } from '../refusal';
import { readInput, type Visit } from './context';
import { type Html, html } from './html';

const NO_FILE = 'Choose a file to upload.';

export const payDateInput = z
  .string()
  .refine((text) => field.calendarDate.safeParse(text).success, 'Enter the pay date.');

export const FILE_FIELD: Html = html`<label>File<input type="file" name="file" required /></label>
  <p class="meta">
    CSV, tab-separated text or an Excel workbook (.xlsx), up to ${LIMITS_TEXT}. You review it before anything
    changes.
  </p>`;

export function uploadedFile({ request }: Visit): Pick<FileToReview, 'bytes' | 'fileName'> {
  const file = z.object(
    { fileName: z.string(NO_FILE).min(1, NO_FILE), bytes: z.instanceof(Buffer) },
    NO_FILE,
  );
  const { fileName, bytes } = readInput(z.object({ file }), request.body).file;
  return { bytes, fileName: cellText(fileName.slice(0, 120)) };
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
    fileName: 'entered by hand',
    payDate,
  });
  const problem = review.rows.find(({ outcome }) => outcome === 'problem')?.message;
  if (problem) throw new Refusal('FILE_HAS_PROBLEMS', problem);
  return review;
}
