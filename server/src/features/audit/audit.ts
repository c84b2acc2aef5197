import type { Queryable } from '../../db/database';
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

const AUDIT = AUDIT_CHECKS.map(
  ([check, sql]) =>
    `(select '${check}' as "check", finding, count(*) over () as total
        from (${sql}) as findings order by finding limit ${MAX_FINDINGS_PER_CHECK})`,
).join(' union all ');

/** Recomputes the books from the postings. It is one statement, so it sees one moment while servers write. */
export function auditLedger(db: Queryable): Promise<Difference[]> {
  return db.query(AUDIT);
}

type LedgerSize = Record<'postings' | 'transactions' | 'accounts', bigint>;

export async function ledgerSize(db: Queryable): Promise<LedgerSize> {
  const [size] = await db.query<LedgerSize>(
    `select (select count(*) from postings) as postings, (select count(*) from transactions) as transactions,
            (select count(*) from accounts) as accounts`,
  );
  return size as LedgerSize;
}
