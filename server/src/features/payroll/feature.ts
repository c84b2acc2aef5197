import { type Clock, HOUR_MS } from '../../clock';
import type { Context } from '../context';
import { claimDisputed, claimKept, claimReleased } from '../employers/messages';
import type { Feature } from '../handler';
import { mergeSlice } from './applyRoster';
import { type CancelRun, defineCancelRun } from './cancelRun';
import { type CommitImport, defineCommitImport } from './commitImport';
import { defineCreditSlice } from './creditSlice';
import { EntryActions } from './entryActions';
import { FileQueue } from './fileQueue';
import { wageReversed, wages } from './messages';
import { Reports } from './reports';
import { Reviews } from './reviews';
import { Roster } from './roster';
import { payrollRoutes } from './routes';
import { type FinishImport, startSlices } from './slices';

/** The services behind both the employer's pages and the employer's API. */
export interface Payroll {
  clock: Clock;
  files: FileQueue;
  reviews: Reviews;
  commit: CommitImport;
  finish: FinishImport;
  cancel: CancelRun;
  roster: Roster;
  entries: EntryActions;
  reports: Reports;
}

export function createPayroll(
  context: Pick<Context, 'db' | 'clock' | 'money' | 'jobs'>,
): Payroll & Feature<'/admin/api/imports'> {
  const { db, clock, jobs } = context;
  const files = new FileQueue();
  const reviews = new Reviews(db, clock, files);
  jobs.every(HOUR_MS, 'delete expired uploads', () => reviews.deleteExpired());
  const creditSlice = defineCreditSlice(context);
  const finish = startSlices(context, (slice) =>
    slice.kind === 'payroll' ? creditSlice(slice) : mergeSlice(db, slice),
  );
  const payroll = {
    clock,
    files,
    reviews,
    commit: defineCommitImport(context, reviews, finish),
    finish,
    cancel: defineCancelRun(context),
    roster: new Roster(db),
    entries: new EntryActions(db, clock),
    reports: new Reports(db),
  };
  return {
    ...payroll,
    handlers: payrollRoutes(payroll),
    messageKinds: [wages, wageReversed, claimDisputed, claimKept, claimReleased],
  };
}
