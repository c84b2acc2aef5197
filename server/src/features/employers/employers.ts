import type { Queryable } from '../../db/database';
import { newId } from '../../db/ids';
import { defineTable, indexBy } from '../../db/table';
import { fundingOf } from '../../ledger/postings';
import { found, Refusal } from '../../refusal';

export interface EmployerRow {
  id: string;
  name: string;
  code: string;
  contractActive: boolean;
}

export interface AdministratorRow {
  id: string;
  employerId: string;
  email: string;
}

const employers = defineTable<EmployerRow>('employers', {
  id: 'uuid',
  name: 'text',
  code: 'text',
  contractActive: 'boolean',
});

export const administrators = defineTable<AdministratorRow>('administrators', {
  id: 'uuid',
  employerId: 'uuid',
  email: 'text',
});

export async function employersById(
  db: Queryable,
  ids: readonly string[],
): Promise<Map<string, EmployerRow>> {
  return indexBy(
    await db.query<EmployerRow>(`${employers.select} where id = any ($1::uuid[])`, [ids]),
    ({ id }) => id,
  );
}

export async function employerByCode(db: Queryable, code: string): Promise<EmployerRow | undefined> {
  return (await db.query<EmployerRow>(`${employers.select} where code = $1`, [code.toUpperCase()]))[0];
}

export async function addEmployer(db: Queryable, name: string, code: string): Promise<EmployerRow> {
  const employer = { id: newId(), name, code: code.toUpperCase(), contractActive: true };
  await employers.insert(db, [employer]);
  return employer;
}

export async function addAdministrator(
  db: Queryable,
  employerId: string,
  email: string,
): Promise<AdministratorRow> {
  const administrator = { id: newId(), employerId, email };
  await administrators.insert(db, [administrator]);
  return administrator;
}

export async function employerById(db: Queryable, id: string): Promise<EmployerRow> {
  return found((await db.query<EmployerRow>(`${employers.select} where id = $1`, [id]))[0]);
}

/** One employer's runs, funding and roster changes take turns under this lock. It is taken after any wallet's. */
export async function lockEmployer(tx: Queryable, id: string): Promise<EmployerRow> {
  return found((await tx.query<EmployerRow>(`${employers.select} where id = $1 for no key update`, [id]))[0]);
}

export async function fundingLeft(db: Queryable, employerId: string): Promise<bigint> {
  return (await fundingOf(db, [employerId])).get(employerId) ?? 0n;
}

export function requireContract({ contractActive }: EmployerRow): void {
  if (!contractActive)
    throw new Refusal('NOT_ELIGIBLE', 'Your contract has ended, so no payroll can be posted.');
}
