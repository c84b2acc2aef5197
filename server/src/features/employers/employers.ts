import type { Queryable } from '../../db/database';
import { newId } from '../../db/ids';
import { defineTable, indexBy } from '../../db/table';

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
