import type { Queryable } from '../db/database';
import { auditLedger } from '../features/audit/audit';

/** What the audit finds, a line each. */
export async function ledgerFaults(db: Queryable): Promise<string[]> {
  return (await auditLedger(db)).map(({ check, finding }) => `${check}: ${finding}`);
}
