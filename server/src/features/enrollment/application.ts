import type { CheckedInput } from '@wallet/core/contract';
import { canonicalResidence, US_STATES } from '@wallet/core/gate';
import { employeeKey } from '@wallet/core/identifiers';
import { isKnownCountry, readPhone } from '@wallet/core/phone';
import type { Queryable } from '../../db/database';
import { indexBy } from '../../db/table';
import { Refusal } from '../../refusal';
import { type RosterEntryRow, rosterEntries } from '../employers/rosterEntries';
import { isHolder, type UserRow } from '../users/users';

interface Whereabouts {
  residenceCountry: string;
  residenceState: string | null;
}

export interface Application extends Whereabouts {
  employerCode: string;
  employeeKey: string;
  dob: string;
  phone: string;
}

export type OfferedEntry = RosterEntryRow & {
  employerCode: string;
  employerName: string;
  holderPhone: string | null;
  /** Their e-mail addresses. */
  administrators: string[];
};

export function readWhereabouts(givenCountry: string, givenState: string | null | undefined): Whereabouts {
  const { country, state } = canonicalResidence({ country: givenCountry, state: givenState ?? undefined });
  // An invented country would pass the gate, since it is on no list.
  if (!isKnownCountry(country)) throw Refusal.ofField('residenceCountry', 'Must be an ISO 3166 country code');
  if (country === 'US' && !US_STATES.includes(state ?? '')) {
    throw Refusal.ofField('residenceState', 'Must be the two-letter code of a US state');
  }
  return { residenceCountry: country, residenceState: state ?? null };
}

export function readApplication(form: CheckedInput<'POST /enroll'>['body']): Application {
  const whereabouts = readWhereabouts(form.residenceCountry, form.residenceState);
  const phone = readPhone(form.phone, whereabouts.residenceCountry);
  if (!phone)
    throw Refusal.ofField(
      'phone',
      'Must be a phone number; start with + and the country code if it is foreign',
    );
  return {
    employerCode: form.employerCode.toUpperCase(),
    employeeKey: employeeKey(form.employeeId),
    dob: form.dob,
    phone,
    ...whereabouts,
  };
}

export function entryName({
  employerCode,
  employeeKey: key,
}: Pick<Application, 'employerCode' | 'employeeKey'>): string {
  return JSON.stringify([employerCode, key]);
}

/** The entries that these applications name, where the contract is active. */
export async function offeredEntries(
  db: Queryable,
  applications: Application[],
  lock: '' | 'for no key update of roster_entries' = '',
): Promise<Map<string, OfferedEntry>> {
  const rows = await db.query<OfferedEntry>(
    `select ${rosterEntries.columns}, employers.code as "employerCode", employers.name as "employerName",
       (select phone from users where id = claimed_by) as "holderPhone",
       array(select email from administrators where employer_id = employers.id and claimed_by is not null) as administrators
     from unnest($1::text[], $2::text[]) as asked (code, key)
     join employers on employers.code = asked.code and contract_active
     join roster_entries on employer_id = employers.id and employee_key = asked.key
     order by roster_entries.id ${lock}`,
    [
      applications.map(({ employerCode }) => employerCode),
      applications.map((application) => application.employeeKey),
    ],
  );
  return indexBy(rows, entryName);
}

export function entriesHeldBy(db: Queryable, userIds: string[]): Promise<RosterEntryRow[]> {
  return db.query(`${rosterEntries.select} where claimed_by = any ($1::uuid[])`, [userIds]);
}

/** Only the operator changes a holder's phone and residence, so a second enrollment is checked on the stored ones. */
export function fitsEntry(user: UserRow, application: Application, entry: RosterEntryRow): boolean {
  const person = isHolder(user) ? user : application;
  const agrees = (onRoster: string | null, given: string | null): boolean =>
    onRoster === null || onRoster === given;
  return (
    entry.dob === application.dob &&
    entry.dob === person.dob &&
    agrees(entry.email, user.email) &&
    agrees(entry.phone, person.phone) &&
    agrees(entry.residenceCountry, person.residenceCountry) &&
    agrees(entry.residenceState, person.residenceState)
  );
}
