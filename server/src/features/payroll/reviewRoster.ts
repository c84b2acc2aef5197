import { employeeKey } from '@wallet/core/identifiers';
import type { Queryable } from '../../db/database';
import { indexBy } from '../../db/table';
import { spellDate } from '../sheets/dates';
import type { FileReading } from '../sheets/readFile';
import type { RosterRow } from '../sheets/rosterRows';
import { inBatches } from './pacing';
import type { Findings, ReviewRecord } from './reviewRecord';
import { type RosterEntry, SELECT_ENTRIES } from './roster';
import type { ReviewedRow } from './tables';
import { rowsText, timeText } from './wording';

const DETAIL_NAMES = {
  name: 'name',
  email: 'e-mail',
  phone: 'phone',
  country: 'country',
  state: 'state',
  dob: 'date of birth',
} as const;

interface Removal {
  employeeKey: string;
  revision: bigint;
  removedAt: Date;
}

function verdict(
  person: RosterRow,
  entry?: RosterEntry,
  removal?: Removal,
): Pick<ReviewedRow, 'outcome' | 'message'> {
  if (!entry)
    return {
      outcome: 'add',
      message: removal && `Removed on ${timeText(removal.removedAt)}. This adds them again.`,
    };
  if (entry.claimedBy && entry.dob !== person.dob) {
    const message = `This ID is claimed by someone born on ${spellDate(entry.dob)}. If it was reused, remove the old entry first.`;
    return { outcome: 'problem', message };
  }
  const changes = Object.entries(DETAIL_NAMES).flatMap(([field, name]) => {
    const detail = field as keyof typeof DETAIL_NAMES;
    return person[detail] && person[detail] !== entry[detail] ? [name] : [];
  });
  return changes.length > 0
    ? { outcome: 'update', message: `Changes the ${changes.join(', ')}.` }
    : { outcome: 'unchanged' };
}

async function byKey<Row extends { employeeKey: string }>(
  db: Queryable,
  select: string,
  employerId: string,
  people: { employeeId?: string | undefined }[],
): Promise<(employeeId?: string) => Row | undefined> {
  const rows = await db.query<Row>(
    `select found.* from unnest($2::text[]) as asked,
     lateral (${select} where employer_id = $1 and employee_key = asked limit 1) as found`,
    [employerId, people.map(({ employeeId = '' }) => employeeKey(employeeId))],
  );
  const found = indexBy(rows, (row) => row.employeeKey);
  return (employeeId = '') => found.get(employeeKey(employeeId));
}

const SELECT_REMOVALS = `select employee_key as "employeeKey", revision, removed_at as "removedAt" from roster_removals`;

/** Holds a file's people against the roster as it stands. */
export async function reviewRoster(
  db: Queryable,
  employerId: string,
  { content }: Required<FileReading<'roster'>>,
  record: ReviewRecord,
): Promise<Findings> {
  await record.addNotes(content);
  const returning: number[] = [];
  for await (const people of inBatches(content.rows)) {
    const entryOf = await byKey<RosterEntry>(db, SELECT_ENTRIES, employerId, people);
    const removalOf = await byKey<Removal>(db, SELECT_REMOVALS, employerId, people);
    await record.add(
      people.map((person) => {
        const [entry, removal] = [entryOf(person.employeeId), removalOf(person.employeeId)];
        if (removal && !entry) returning.push(person.row);
        return {
          ...person,
          ...verdict(person, entry, removal),
          rowNumber: person.row,
          employeeKey: employeeKey(person.employeeId),
          entryRevision: (entry ?? removal)?.revision,
        };
      }),
    );
  }

  const staying: number[] = [];
  for await (const leavers of inBatches(content.leavers)) {
    const entryOf = await byKey<RosterEntry>(db, SELECT_ENTRIES, employerId, leavers);
    await record.add(
      leavers.map(({ row, employeeId, name, message }) => {
        const isOnRoster = entryOf(employeeId) !== undefined;
        if (isOnRoster) staying.push(row);
        const fate = isOnRoster
          ? 'They stay on the roster, and can still enroll and be paid. Post their last wages, then remove their entry.'
          : 'They are not on the roster, and are not added.';
        return { rowNumber: row, employeeId, name, outcome: 'skipped', message: `${message} ${fate}` };
      }),
    );
  }

  const warnings = [...content.warnings];
  if (staying.length > 0)
    warnings.push(
      `Some people marked as no longer employed stay on the roster (${rowsText(staying)}). A file never removes anyone: remove them on the Roster page.`,
    );
  if (returning.length > 0)
    warnings.push(`Some people who were removed from the roster are added again (${rowsText(returning)}).`);
  return { warnings, dateOrder: content.dateOrder };
}
