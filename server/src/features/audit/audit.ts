import type { Database, Queryable } from '../../db/database';
import { auditChecks } from '../../ledger/auditChecks';
import { cardAudit } from '../cards/audit';
import { caseAudit } from '../cases/audit';
import { payoutAudit } from '../payouts/audit';
import { payrollAudit } from '../payroll/audit';
import { planAudit } from '../plans/audit';
import { requestAudit } from '../requests/audit';
import { statementAudit } from '../statements/audit';

export const AUDIT_CHECKS = auditChecks([
  payoutAudit,
  cardAudit,
  payrollAudit,
  requestAudit,
  caseAudit,
  planAudit,
  statementAudit,
]);

const MAX_FINDINGS_PER_CHECK = 100;

export interface Difference {
  check: string;
  finding: string;
  /** How many this check found. Only the first hundred are given. */
  total: bigint;
}

const STATEMENTS = AUDIT_CHECKS.map(
  ([check, sql]) =>
    `(select '${check}' as "check", finding, count(*) over () as total
        from (${sql}) as findings order by finding limit ${MAX_FINDINGS_PER_CHECK})`,
);

/** Recomputes the books from the postings. It is one statement, so it sees one moment while servers write. */
export function auditLedger(db: Queryable): Promise<Difference[]> {
  return db.query(STATEMENTS.join(' union all '));
}

type LedgerSize = Record<'postings' | 'transactions' | 'accounts', bigint>;

async function ledgerSize(db: Queryable): Promise<LedgerSize> {
  const [size] = await db.query<LedgerSize>(
    `select (select count(*) from postings) as postings, (select count(*) from transactions) as transactions,
            (select count(*) from accounts) as accounts`,
  );
  return size as LedgerSize;
}

const READ_ONE_MOMENT = 'set transaction isolation level repeatable read, read only';
/** A connection that has no more checks to run waits for the others. */
const TUNING = `set local work_mem = '64MB'; set local idle_in_transaction_session_timeout = 0`;

/** The same for a large ledger: the checks are shared among connections that all see the same moment. */
export function auditOnConnections(db: Database, connections: number): Promise<[LedgerSize, Difference[]]> {
  const waiting = STATEMENTS.entries();
  const found: Difference[][] = [];
  async function takeChecks(tx: Queryable): Promise<void> {
    for (const [index, sql] of waiting) found[index] = await tx.query(sql);
  }

  return db.transaction(async (first) => {
    await first.script(`${READ_ONE_MOMENT}; ${TUNING}`);
    const [moment] = await first.query<{ id: string }>('select pg_export_snapshot() as id');
    const others = Array.from({ length: connections - 1 }, () =>
      db.transaction(async (tx) => {
        await tx.script(`${READ_ONE_MOMENT}; set transaction snapshot '${moment?.id}'; ${TUNING}`);
        await takeChecks(tx);
      }),
    );
    const [size] = await Promise.all([ledgerSize(first), takeChecks(first), ...others]);
    return [size, found.flat()];
  });
}
