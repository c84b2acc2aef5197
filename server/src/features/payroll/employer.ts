import type { Queryable } from '../../db/database';
import { fundingOf } from '../../ledger/postings';
import { found, Refusal } from '../../refusal';

export interface EmployerTerms {
  name: string;
  code: string;
  contractActive: boolean;
}

const SELECT_EMPLOYER = 'select name, code, contract_active as "contractActive" from employers where id = $1';

export async function employerTerms(db: Queryable, employerId: string): Promise<EmployerTerms> {
  return found((await db.query<EmployerTerms>(SELECT_EMPLOYER, [employerId]))[0]);
}

/** One employer's runs and roster changes take turns under this lock. It is taken after any wallet's. */
export async function lockEmployer(tx: Queryable, employerId: string): Promise<EmployerTerms> {
  return found((await tx.query<EmployerTerms>(`${SELECT_EMPLOYER} for no key update`, [employerId]))[0]);
}

export async function fundingLeft(db: Queryable, employerId: string): Promise<bigint> {
  return (await fundingOf(db, [employerId])).get(employerId) ?? 0n;
}

export function requireContract({ contractActive }: EmployerTerms): void {
  if (!contractActive)
    throw new Refusal('NOT_ELIGIBLE', 'Your contract has ended, so no payroll can be posted.');
}
