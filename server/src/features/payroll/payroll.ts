import { type Clock, HOUR_MS } from '../../clock';
import type { Database } from '../../db/database';
import type { Jobs } from '../../jobs';
import type { MoneyPath } from '../../ledger/moneyPath';
import { type CommitImport, defineCommitImport } from './commitImport';
import { Reports } from './reports';
import { Reviews } from './reviews';
import { Roster } from './roster';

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
}: {
  db: Database;
  clock: Clock;
  money: MoneyPath;
  jobs: Jobs;
}): Payroll {
  const reviews = new Reviews(db, clock);
  jobs.every(HOUR_MS, 'delete expired uploads', () => reviews.deleteExpired());
  return {
    reviews,
    commit: defineCommitImport(db, clock, money),
    roster: new Roster(db, clock),
    reports: new Reports(db, clock),
  };
}
