import type { Reply } from '../../ledger/replies';
import { Refusal } from '../../refusal';
import type { Context } from '../context';
import { spellDate } from '../sheets/dates';
import { type Applied, defineImportCommand, type ImportRequest } from './importCommands';
import { dropSlice } from './slices';
import { takeFunding } from './steps';
import { isRun } from './tables';
import { countOf, dollars } from './wording';

export type CancelRun = (request: ImportRequest) => Promise<Reply<Applied>>;

export function defineCancelRun(context: Pick<Context, 'clock' | 'money'>): CancelRun {
  return defineImportCommand(context, async ({ tx, upload, employer, now }, { actor }) => {
    if (upload.cancelledAt) return { upload };
    if (!isRun(upload) || !upload.creditAt)
      throw new Refusal('NOT_CANCELLABLE', 'Only a scheduled run can be cancelled.');
    // A server whose clock is ahead may have begun.
    const slices = await tx.query<{ id: string; rows: number }>(
      'select id, cardinality(row_numbers) as rows from import_slices where import_id = $1 for update',
      [upload.id],
    );
    if (upload.creditAt <= now || slices.reduce((sum, { rows }) => sum + rows, 0) < upload.rowCount)
      throw new Refusal('NOT_CANCELLABLE', 'Its pay date has come, so this run can no longer be cancelled.');

    const what = `${dollars(upload.totalMinor)} for ${spellDate(upload.payDate)}`;
    const paragraphs = [
      `${actor.email} cancelled ${countOf(upload.rowCount, 'scheduled payment')} of ${employer.name}, ${what} (${upload.fileName}).`,
      'The money is back in your funding. Nobody is paid by this run.',
    ];
    return {
      upload: { ...upload, cancelledAt: now, cancelledBy: actor.email, returnedMinor: upload.totalMinor },
      change: {
        write(books) {
          takeFunding(books, employer.id, -upload.totalMinor);
          for (const slice of slices) books.write(dropSlice, slice);
        },
        description: `Cancelled the run of ${what} (${upload.fileName})`,
        mail: { subject: `Payroll cancelled: ${what}`, paragraphs },
      },
    };
  });
}
