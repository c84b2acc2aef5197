import type { Database, Queryable } from '../../db/database';
import { Refusal } from '../../refusal';
import { batchesOf, IN_BATCH } from './pacing';
import { dropSlice, lockSlice, type Slice } from './slices';
import { changeOutcomes, type Import } from './tables';
import { firstFew } from './wording';

export const ROSTER_SLICE_ROWS = 500;

const DETAILS =
  'entry.dob, entry.name, entry.email, entry.phone, entry.residence_country, entry.residence_state';
/** A detail that the file leaves out stays as it is. */
const MERGED = `given.dob, coalesce(given.name, entry.name), coalesce(given.email, entry.email),
  coalesce(given.phone, entry.phone), coalesce(given.country, entry.residence_country),
  coalesce(given.state, case when coalesce(given.country, 'US') = 'US' then entry.residence_state end)`;
const OF_GIVEN = 'where employer_id = $4 and employee_key = given.employee_key limit 1';
const AS_REVIEWED = 'coalesce(given.entry_revision, 0)';
const NOT_REMOVED_SINCE = `coalesce((select revision from roster_removals ${OF_GIVEN}), 0) = ${AS_REVIEWED}`;

/** What has happened to each row's entry since the review, if that changes what the row would do. */
const SELECT_CHANGES = `
  select row_number as "rowNumber", given.employee_id as "employeeId", outcome, case
    when entry.id is null then case when outcome <> 'add' or not ${NOT_REMOVED_SINCE} then 'was removed' end
    when entry.claimed_by is not null and entry.dob <> given.dob then 'has enrolled with the old date of birth'
    when entry.revision <> ${AS_REVIEWED} and (${DETAILS}) is distinct from (${MERGED}) then 'has other details'
  end as change
  from import_rows as given left join lateral (select * from roster_entries ${OF_GIVEN}) as entry on true
  where ${IN_BATCH} and outcome in ('add', 'update', 'unchanged') order by row_number`;

interface CheckedRow {
  rowNumber: number;
  employeeId: string;
  outcome: 'add' | 'update' | 'unchanged';
  change: string | null;
}

const ADD = `
  insert into roster_entries
    (id, employer_id, employee_id, employee_key, dob, name, email, phone, residence_country, residence_state)
  select gen_random_uuid(), $4, employee_id, employee_key, dob, name, email, phone, country, state
  from import_rows as given where ${IN_BATCH} and outcome = 'add' and ${NOT_REMOVED_SINCE}
  on conflict (employer_id, employee_key) do nothing returning 1`;

const UPDATE = `
  update roster_entries as entry
  set (dob, name, email, phone, residence_country, residence_state, revision) = (${MERGED}, nextval('roster_revisions'))
  from (
    select given.*, (select id from roster_entries ${OF_GIVEN}) as entry_id from import_rows as given
    where ${IN_BATCH} and outcome = 'update' offset 0
  ) as given
  where entry.id = entry_id and entry.revision = ${AS_REVIEWED} and (claimed_by is null or entry.dob = given.dob)
  returning 1`;

/** The numbers of the rows to merge. It reads a batch at a time, outside the commit, so that nobody waits for it. */
export async function checkRoster(db: Queryable, { id, employerId }: Import): Promise<number[]> {
  const toMerge: number[] = [];
  const changes: string[] = [];
  for await (const batch of batchesOf(db, id)) {
    for (const row of await db.query<CheckedRow>(SELECT_CHANGES, [...batch, employerId])) {
      if (row.change) changes.push(`${row.employeeId} ${row.change}`);
      else if (row.outcome !== 'unchanged') toMerge.push(row.rowNumber);
    }
  }
  if (changes.length === 0) return toMerge;
  throw new Refusal(
    'REVIEW_OUTDATED',
    `The roster has changed since the review: ${firstFew(changes, '; ')}. Review the file again.`,
  );
}

/**
 * Adds and updates. It never removes anyone, or changes a claimed entry's date of birth. An entry that has changed
 * since the check is left as it is, and its row says so.
 */
export function mergeSlice(db: Database, slice: Slice): Promise<void> {
  return db.transaction(async (tx) => {
    const rowNumbers = await lockSlice(tx, slice);
    if (rowNumbers.length === 0) return;
    const params = [slice.importId, rowNumbers[0], rowNumbers.at(-1), slice.employerId];
    const [added, updated] = await Promise.all([
      tx.query(ADD, params),
      tx.query(UPDATE, params),
      dropSlice(tx, [slice]),
    ]);
    if (added.length + updated.length === rowNumbers.length) return;
    const overtaken = (await tx.query<CheckedRow>(SELECT_CHANGES, params)).filter(({ change }) => change);
    await changeOutcomes(
      tx,
      overtaken.map(({ rowNumber, change }) => ({
        importId: slice.importId,
        rowNumber,
        outcome: 'skipped',
        message: `Not applied: this employee ${change} since the review.`,
      })),
    );
  });
}
