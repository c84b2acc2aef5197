import type { Queryable } from '@wallet/server/database';
import { auditLedger } from '@wallet/server/operator';

/** What the audit finds, a line each. */
export async function ledgerFaults(db: Queryable): Promise<string[]> {
  return (await auditLedger(db)).map(({ check, finding }) => `${check}: ${finding}`);
}
