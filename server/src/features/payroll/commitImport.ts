import type { Reply } from '../../ledger/replies';
import { deferRefusal, Refusal, unlessRefused } from '../../refusal';
import type { Context } from '../context';
import { spellDate } from '../sheets/dates';
import { checkRoster, ROSTER_SLICE_ROWS } from './applyRoster';
import {
  type Applied,
  type Decision,
  defineImportCommand,
  type ImportRequest,
  type LockedImport,
} from './importCommands';
import { planRun, type PostChoices, postRun } from './postRun';
import type { Reviews } from './reviews';
import { cutIntoSlices, type FinishImport } from './slices';
import { sumOf } from './steps';
import { type Import, isRun, type Run } from './tables';
import { countOf, dollars, timeText } from './wording';

type CommitRequest = ImportRequest & PostChoices;
export type CommitImport = (request: CommitRequest) => Promise<Reply<Applied>>;

function commitRoster(upload: Import, rowNumbers: number[]): Decision {
  return {
    upload,
    change: {
      write: (books) => cutIntoSlices(books, { importId: upload.id, rowNumbers }, ROSTER_SLICE_ROWS),
      description: `Applied ${countOf(upload.rowCount, 'row')} to the roster (${upload.fileName})`,
    },
  };
}

async function commitRun(
  { tx, employer, now }: LockedImport,
  run: Run,
  choices: PostChoices,
): Promise<Decision> {
  const plan = await planRun(tx, run, employer, choices, now);
  const { payments, creditAt, confirmed } = plan;
  const totalMinor = sumOf(payments);
  const verb = creditAt ? 'scheduled' : 'posted';
  const what = `${dollars(totalMinor)} for ${spellDate(run.payDate)}`;
  const paragraphs = [
    `${run.committedBy} ${verb} ${countOf(payments.length, 'payment')} of ${employer.name}, ${what} (${run.fileName})${confirmed}.`,
    creditAt
      ? `The funding is taken now. The wages reach the wallets on ${timeText(creditAt)}, and until then the run can be cancelled under Payroll on the employer pages.`
      : 'Its rows are under Payroll on the employer pages. If it is a mistake, contact us within five business days.',
  ];
  return {
    upload: { ...run, rowCount: payments.length, totalMinor, creditAt },
    change: {
      write: (books) => postRun(books, run, plan),
      description: `${creditAt ? 'Scheduled' : 'Posted'} ${what} (${run.fileName})${confirmed}`,
      mail: { subject: `Payroll ${verb}: ${what}`, paragraphs },
    },
  };
}

/** Applies a review, whole or not at all: one commit fixes its rows, and the reply waits for their slices. */
export function defineCommitImport(
  context: Pick<Context, 'db' | 'clock' | 'money'>,
  reviews: Reviews,
  finish: FinishImport,
): CommitImport {
  const commit = defineImportCommand<CommitRequest & { rosterRows: number[] | Refusal }>(
    context,
    async (locked, request) => {
      const { upload, now } = locked;
      const { question } = upload.reading.layout;
      if (upload.cancelledAt)
        throw new Refusal('REVIEW_OUTDATED', 'This run was cancelled. Review the file again to pay it.');
      if (upload.committedAt && isRun(upload)) throw new Refusal('DUPLICATE_RUN');
      if (upload.committedAt) return { upload };
      if (question) throw new Refusal('FILE_UNREADABLE', question);
      if (upload.problemCount > 0) throw new Refusal('FILE_HAS_PROBLEMS');
      const committed = { ...upload, committedAt: now, committedBy: request.actor.email };
      return isRun(committed)
        ? commitRun(locked, committed, request)
        : commitRoster(committed, unlessRefused(request.rosterRows));
    },
  );

  async function rosterRowsOf({ actor, importId }: CommitRequest): Promise<number[]> {
    const upload = await reviews.find(actor, importId);
    return isRun(upload) || upload.committedAt ? [] : checkRoster(context.db, upload);
  }

  return async (request) => {
    const reply = await commit({ ...request, rosterRows: await deferRefusal(rosterRowsOf(request)) });
    if (reply.status === 200 && !(await reviews.find(request.actor, request.importId)).creditAt)
      await finish(request.importId);
    return reply;
  };
}
