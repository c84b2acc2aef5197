import type { Database } from '@wallet/server/database';
import { addAdministrator, addEmployer, type AdministratorRow, recordFunding } from '@wallet/server/operator';

export function administratorOf(employerCode: string): string {
  return `payroll@${employerCode.toLowerCase()}.example`;
}

/** Gives its administrator. The funding's reference is `FIRST-` and the code. */
export async function addFundedEmployer(
  db: Database,
  employer: { code: string; name?: string; fundingMinor?: bigint },
): Promise<AdministratorRow> {
  const { name = 'Acme Foods', fundingMinor = 100_000_000_00n } = employer;
  const { id, code } = await addEmployer(db, name, employer.code);
  const desk = { db, clock: { now: () => new Date() }, operator: 'test', reason: null };
  if (fundingMinor > 0n) await recordFunding(desk, code, `FIRST-${code}`, fundingMinor);
  return addAdministrator(db, id, administratorOf(code));
}
