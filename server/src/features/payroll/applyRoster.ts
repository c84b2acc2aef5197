import type { Queryable } from '../../db/database';
import type { RowWriter } from '../../db/table';
import type { Books } from '../../ledger/books';
import { Refusal } from '../../refusal';
import type { Applied } from './postRun';
import type { Import } from './tables';

export interface RosterState {
  contradictsClaim: boolean;
}

const PEOPLE = `import_id = $1 and outcome in ('add', 'update', 'unchanged')`;

/** Locks the entries whose date of birth would change, so that nobody claims one meanwhile. */
export async function loadRosterChanges(tx: Queryable, { id, employerId }: Import): Promise<RosterState> {
  const entries = await tx.query<{ claimed: boolean }>(
    `select claimed from import_rows as given, lateral (
       select claimed_by is not null as claimed from roster_entries
       where employer_id = $2 and employee_key = given.employee_key and dob <> given.dob for no key update
     ) as entry where ${PEOPLE}`,
    [id, employerId],
  );
  return { contradictsClaim: entries.some(({ claimed }) => claimed) };
}

/** A detail that the file leaves out stays as it is. */
const MERGED = `excluded.dob, coalesce(excluded.name, entry.name), coalesce(excluded.email, entry.email),
  coalesce(excluded.phone, entry.phone), coalesce(excluded.residence_country, entry.residence_country),
  coalesce(excluded.residence_state, case when coalesce(excluded.residence_country, 'US') = 'US' then entry.residence_state end)`;

const mergeIntoRoster: RowWriter<Import> = (db, uploads) =>
  Promise.all(
    uploads.map(({ id, employerId }) =>
      db.query(
        `insert into roster_entries as entry
           (id, employer_id, employee_id, employee_key, dob, name, email, phone, residence_country, residence_state)
         select gen_random_uuid(), $2, employee_id, employee_key, dob, name, email, phone, country, state
         from import_rows where ${PEOPLE}
         on conflict (employer_id, employee_key) do update
         set (dob, name, email, phone, residence_country, residence_state) = (${MERGED})
         where (entry.dob, entry.name, entry.email, entry.phone, entry.residence_country, entry.residence_state)
           is distinct from (${MERGED})`,
        [id, employerId],
      ),
    ),
  );

/** Adds and updates. It never removes anyone, or changes a claimed entry's date of birth. */
export function applyRoster(books: Books, upload: Import, { contradictsClaim }: RosterState): Applied {
  if (contradictsClaim) throw new Refusal('REVIEW_OUTDATED');
  books.write(mergeIntoRoster, upload);
  const rows = upload.rowCount === 1 ? '1 row' : `${upload.rowCount.toLocaleString('en-US')} rows`;
  return {
    rowCount: upload.rowCount,
    totalMinor: 0n,
    description: `Applied ${rows} to the roster (${upload.fileName})`,
  };
}
