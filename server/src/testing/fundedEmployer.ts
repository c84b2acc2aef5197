import type { Database } from '../db/database';
import { addAdministrator, addEmployer, type AdministratorRow } from '../features/employers/employers';
import { recordFunding } from '../features/employers/funding';

/** Gives its administrator. The funding's reference is `FIRST-` and the code. */
export async function addFundedEmployer(
  db: Database,
  employer: { name: string; code: string; email: string; fundingMinor: bigint },
): Promise<AdministratorRow> {
  const { id, code } = await addEmployer(db, employer.name, employer.code);
  const desk = { db, clock: { now: () => new Date() }, operator: 'test', reason: null };
  if (employer.fundingMinor > 0n) await recordFunding(desk, code, `FIRST-${code}`, employer.fundingMinor);
  return addAdministrator(db, id, employer.email);
}
