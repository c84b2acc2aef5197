import type { Queryable } from '../../db/database';
import { Refusal } from '../../refusal';
import { addAdministrator, addEmployer, employerByCode, type EmployerRow } from './employers';
import { act, type Desk } from '../operator/desk';

export interface EmployerSummary extends Omit<EmployerRow, 'id'> {
  fundingMinor: bigint;
  administrators: string[];
}

export async function requireEmployer(db: Queryable, code: string): Promise<EmployerRow> {
  const employer = await employerByCode(db, code);
  if (!employer) throw new Refusal('NOT_FOUND', `No employer has the code ${code}.`);
  return employer;
}

async function appoint(tx: Queryable, employerId: string, email: string): Promise<void> {
  const [serving] = await tx.query<{ code: string }>(
    'select code from administrators join employers on employers.id = employer_id where email = $1',
    [email],
  );
  if (serving) throw new Refusal('VALIDATION', `${email} is already an administrator of ${serving.code}.`);
  await addAdministrator(tx, employerId, email);
}

export function signEmployer(desk: Desk, code: string, name: string, emails: string[]): Promise<string> {
  return act(desk, async (tx) => {
    if (await employerByCode(tx, code)) throw new Refusal('VALIDATION', `The code ${code} is taken.`);
    const { id } = await addEmployer(tx, name, code);
    for (const email of new Set(emails)) await appoint(tx, id, email);
    const administered = emails.length > 0 ? `, administered by ${emails.join(', ')}` : '';
    return { subjectId: id, description: `Added employer ${code} (${name})${administered}` };
  });
}

export function appointAdministrator(desk: Desk, code: string, email: string): Promise<string> {
  return act(desk, async (tx) => {
    const { id } = await requireEmployer(tx, code);
    await appoint(tx, id, email);
    return { subjectId: id, description: `Made ${email} an administrator of ${code}` };
  });
}

/** Their sessions go with them. */
export function dismissAdministrator(desk: Desk, code: string, email: string): Promise<string> {
  return act(desk, async (tx) => {
    const { id } = await requireEmployer(tx, code);
    const removed = await tx.query(
      'delete from administrators where employer_id = $1 and email = $2 returning id',
      [id, email],
    );
    if (removed.length === 0) throw new Refusal('NOT_FOUND', `${email} is not an administrator of ${code}.`);
    return { subjectId: id, description: `Removed ${email} as an administrator of ${code}` };
  });
}

/** Waits for a run that is being posted, which holds the employer's row. */
export function setContract(desk: Desk, code: string, active: boolean): Promise<string> {
  return act(desk, async (tx) => {
    const { id } = await requireEmployer(tx, code);
    await tx.query('update employers set contract_active = $2 where id = $1', [id, active]);
    return { subjectId: id, description: `${active ? 'Resumed' : 'Ended'} the contract of ${code}` };
  });
}

export function listEmployers(db: Queryable): Promise<EmployerSummary[]> {
  return db.query(
    `select code, name, contract_active as "contractActive",
       (select coalesce(sum(amount_minor), 0)::bigint from postings where employer_id = employers.id) as "fundingMinor",
       array(select email from administrators where employer_id = employers.id order by email) as administrators
     from employers order by code`,
  );
}
