import { maskEmail } from '@wallet/core/identifiers';
import type { Database } from '../../db/database';
import { found } from '../../refusal';
import { wasReleased } from '../employers/claims';
import { employerById, type EmployerRow, fundingLeft } from '../employers/employers';
import { type FundingRow, fundings } from '../employers/funding';
import { numberedPage, type Paged } from './numberedPage';
import { batchesOf, IN_BATCH } from './pacing';
import type { RosterEntry } from './roster';
import { hasSlices } from './slices';
import {
  type Actor,
  type EmployerAction,
  employerActions,
  type Import,
  importRows,
  imports,
  type Outcome,
  type ReviewedRow,
  type Run,
} from './tables';

/** `isWaiting`: some of its rows are not credited, or not merged, yet. */
export type WithProgress<Upload> = Upload & { isWaiting: boolean };

export interface Tally {
  outcome: Outcome;
  count: number;
  totalMinor: bigint;
  /** Of the rows that have a wallet to pay. */
  payableCount: number;
  payableMinor: bigint;
}

export interface EmployeePayment extends WithProgress<Pick<Run, 'payDate' | 'creditAt' | 'cancelledAt'>> {
  importId: string;
  outcome: Outcome;
  amountMinor: bigint;
  reversedMinor: bigint;
  maskedEmail: string;
  wasReleased: boolean;
}

const RUNS = `imports where employer_id = $1 and kind = 'payroll' and committed_at is not null`;
const IS_WAITING = 'exists (select from import_slices where import_id = imports.id) as "isWaiting"';

/** What an employer can read. An `Import` comes from `Reviews.find`, which checks whose it is. */
export class Reports {
  constructor(private readonly db: Database) {}

  employer({ employerId }: Actor): Promise<EmployerRow> {
    return employerById(this.db, employerId);
  }

  funding({ employerId }: Actor): Promise<bigint> {
    return fundingLeft(this.db, employerId);
  }

  async fundingTotals({ employerId }: Actor): Promise<Record<'paidInMinor' | 'takenMinor', bigint>> {
    const [totals] = await this.db.query<Record<'paidInMinor' | 'takenMinor', bigint>>(
      `select (select coalesce(sum(amount_minor), 0)::bigint from fundings where employer_id = $1 and not reversed) as "paidInMinor",
         (select coalesce(sum(total_minor - returned_minor), 0)::bigint from ${RUNS}) as "takenMinor"`,
      [employerId],
    );
    return found(totals);
  }

  fundings({ employerId }: Actor, page: number): Promise<Paged<FundingRow>> {
    const sql = `${fundings.select} where employer_id = $1 order by created_at desc, id desc`;
    return numberedPage(this.db, sql, [employerId], page);
  }

  /** Scheduled runs first, then the latest. */
  runs({ employerId }: Actor, page: number): Promise<Paged<WithProgress<Run>>> {
    const sql = `select ${imports.columns}, ${IS_WAITING} from ${RUNS} order by "isWaiting" desc, committed_at desc, id desc`;
    return numberedPage(this.db, sql, [employerId], page);
  }

  /** What runs sent to the entry's wallet, and to those whose claims on it were released. */
  async payments({ employerId }: Actor, entry: RosterEntry, page: number): Promise<Paged<EmployeePayment>> {
    const paged = await numberedPage<Omit<EmployeePayment, 'maskedEmail'> & { email: string }>(
      this.db,
      `select import_id as "importId", outcome, amount_minor as "amountMinor", reversed_minor as "reversedMinor",
         pay_date as "payDate", credit_at as "creditAt", cancelled_at as "cancelledAt",
         (select email from users where id = user_id), ${wasReleased('wage', '$1')} as "wasReleased",
         exists (select from import_slices where import_id = wage.import_id and wage.row_number = any (row_numbers)) as "isWaiting"
       from import_rows as wage, lateral (select * from ${RUNS} and id = import_id limit 1) as run
       where outcome in ('pay', 'returned', 'reversed') and employee_key = $2 and user_id = any (
         array(select user_id from released_claims where employer_id = $1 and employee_key = $2) || $3::uuid)
       order by pay_date desc, import_id desc, row_number`,
      [employerId, entry.employeeKey, entry.claimedBy],
      page,
    );
    return {
      ...paged,
      items: paged.items.map(({ email, ...paid }) => ({ ...paid, maskedEmail: maskEmail(email) })),
    };
  }

  actions({ employerId }: Actor, page: number): Promise<Paged<EmployerAction>> {
    return numberedPage(
      this.db,
      `${employerActions.select} where employer_id = $1 order by seq desc`,
      [employerId],
      page,
    );
  }

  async withProgress(upload: Import): Promise<WithProgress<Import>> {
    return { ...upload, isWaiting: await hasSlices(this.db, upload.id) };
  }

  tallies({ id }: Import): Promise<Tally[]> {
    return this.db.query(
      `select outcome, count(*)::integer as count, coalesce(sum(amount_minor), 0)::bigint as "totalMinor",
         count(user_id)::integer as "payableCount",
         coalesce(sum(amount_minor) filter (where user_id is not null), 0)::bigint as "payableMinor"
       from import_rows where import_id = $1 group by outcome`,
      [id],
    );
  }

  /** Rows with a note come first, so that a new wallet among thousands is seen. */
  rows({ id }: Import, outcome: Outcome, page: number): Promise<Paged<ReviewedRow>> {
    return numberedPage(
      this.db,
      `${importRows.select} where import_id = $1 and outcome = $2 order by message is null, row_number`,
      [id, outcome],
      page,
    );
  }

  async *rowBatches({ id }: Import): AsyncGenerator<ReviewedRow[]> {
    for await (const batch of batchesOf(this.db, id))
      yield await this.db.query(`${importRows.select} where ${IN_BATCH} order by row_number`, batch);
  }
}
