import { employeeKey } from '@wallet/core/identifiers';
import type { Queryable } from '../../db/database';
import { indexBy } from '../../db/table';
import { spellDate } from '../sheets/dates';
import type { RosterRow } from '../sheets/rosterRows';
import { queryInSlices } from './queryInSlices';
import { type RosterEntry, SELECT_ENTRIES } from './roster';
import type { Import, ReviewedRow } from './tables';

const DETAIL_NAMES = {
  name: 'name',
  email: 'e-mail',
  phone: 'phone',
  country: 'country',
  state: 'state',
} as const;

function verdict(
  person: RosterRow,
  entry: RosterEntry | undefined,
): Pick<ReviewedRow, 'outcome' | 'message'> {
  if (!entry) return { outcome: 'add' };
  if (entry.claimedBy && entry.dob !== person.dob) {
    const message = `This ID is claimed by someone born on ${spellDate(entry.dob)}. If it was reused, remove the old entry first.`;
    return { outcome: 'problem', message };
  }
  const changes: string[] = Object.entries(DETAIL_NAMES).flatMap(([field, name]) => {
    const detail = field as keyof typeof DETAIL_NAMES;
    return person[detail] && person[detail] !== entry[detail] ? [name] : [];
  });
  if (entry.dob !== person.dob) changes.push('date of birth');
  return changes.length > 0
    ? { outcome: 'update', message: `Changes the ${changes.join(', ')}.` }
    : { outcome: 'unchanged' };
}

/** Holds a file's people against the roster as it stands. */
export async function reviewRoster(
  db: Queryable,
  { id, employerId }: Pick<Import, 'id' | 'employerId'>,
  people: RosterRow[],
): Promise<ReviewedRow[]> {
  const rows: ReviewedRow[] = [];
  const entriesOf = (slice: RosterRow[]): Promise<RosterEntry[]> =>
    db.query(
      `select entry.* from unnest($2::text[]) as asked,
       lateral (${SELECT_ENTRIES} where employer_id = $1 and employee_key = asked limit 1) as entry`,
      [employerId, slice.map(({ employeeId }) => employeeKey(employeeId))],
    );
  await queryInSlices(people, entriesOf, (slice, entries) => {
    const entryByKey = indexBy(entries, (entry) => entry.employeeKey);
    for (const person of slice) {
      const key = employeeKey(person.employeeId);
      rows.push({
        importId: id,
        rowNumber: person.row,
        employeeKey: key,
        ...person,
        ...verdict(person, entryByKey.get(key)),
      });
    }
  });
  return rows;
}
