import type { Clock } from '../../clock';
import type { Database } from '../../db/database';
import { lookalikeWarning } from './earlierRuns';
import { employerById, type EmployerRow, fundingLeft } from '../employers/employers';
import { type Paged, numberedPage } from './numberedPage';
import {
  type Actor,
  type EmployerAction,
  employerActions,
  type Import,
  importRows,
  imports,
  type Outcome,
  type ReviewedRow,
} from './tables';

export type RunSummary = Omit<Import, 'reading'>;

export interface Tally {
  outcome: Outcome;
  count: number;
  totalMinor: bigint;
}

const DOWNLOAD_BATCH = 2000;

/** What an employer can read. An `Import` comes from `Reviews.find`, which checks whose it is. */
export class Reports {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  employer({ employerId }: Actor): Promise<EmployerRow> {
    return employerById(this.db, employerId);
  }

  funding({ employerId }: Actor): Promise<bigint> {
    return fundingLeft(this.db, employerId);
  }

  runs({ employerId }: Actor, page: number): Promise<Paged<RunSummary>> {
    const sql = `${imports.select} where employer_id = $1 and kind = 'payroll' and committed_at is not null order by committed_at desc, id`;
    return numberedPage(this.db, sql, [employerId], page);
  }

  actions({ employerId }: Actor, page: number): Promise<Paged<EmployerAction>> {
    return numberedPage(
      this.db,
      `${employerActions.select} where employer_id = $1 order by seq desc`,
      [employerId],
      page,
    );
  }

  lookalike(run: Import): Promise<string | undefined> {
    return lookalikeWarning(this.db, run, this.clock.now());
  }

  tallies({ id }: Import): Promise<Tally[]> {
    return this.db.query(
      `select outcome, count(*)::integer as count, coalesce(sum(amount_minor), 0)::bigint as "totalMinor"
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
    for (let after: number | undefined = 0; after !== undefined;) {
      const rows: ReviewedRow[] = await this.db.query(
        `${importRows.select} where import_id = $1 and row_number > $2 order by row_number limit ${DOWNLOAD_BATCH}`,
        [id, after],
      );
      yield rows;
      after = rows[DOWNLOAD_BATCH - 1]?.rowNumber;
    }
  }
}
