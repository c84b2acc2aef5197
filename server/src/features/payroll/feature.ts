import { HOUR_MS } from '../../clock';
import type { Context } from '../context';
import type { Feature } from '../handler';
import { type CommitImport, defineCommitImport } from './commitImport';
import { wages } from './messages';
import { Reports } from './reports';
import { Reviews } from './reviews';
import { Roster } from './roster';
import { payrollRoutes } from './routes';

/** The services behind both the employer's pages and the employer's API. */
export interface Payroll {
  reviews: Reviews;
  commit: CommitImport;
  roster: Roster;
  reports: Reports;
}

export function createPayroll({
  db,
  clock,
  money,
  jobs,
}: Pick<Context, 'db' | 'clock' | 'money' | 'jobs'>): Payroll & Feature<'/admin/api/imports'> {
  const reviews = new Reviews(db, clock);
  jobs.every(HOUR_MS, 'delete expired uploads', () => reviews.deleteExpired());
  const payroll = {
    reviews,
    commit: defineCommitImport(db, clock, money),
    roster: new Roster(db, clock),
    reports: new Reports(db, clock),
  };
  return { ...payroll, handlers: payrollRoutes(payroll), messageKinds: [wages] };
}
