import type { Queryable } from '../../db/database';
import { groupBy } from '../../db/table';
import { quoted } from '../sheets/cells';
import { nameKeys } from '../sheets/names';
import { FURTHER_LINE, NO_AMOUNT, type PayrollRow, type PayrollRows } from '../sheets/payrollRows';
import type { RowNote } from '../sheets/tableRows';
import { visitInBatches } from './pacing';

interface Named {
  employeeId: string;
  name: string;
  isRemoved: boolean;
}

type Matched = Omit<PayrollRows, 'bareNames'> & { leftOut: RowNote[] };

/** Finds the IDs that a name fits. People who were removed count only if nobody on the roster fits. */
async function loadNames(db: Queryable, employerId: string): Promise<(name: string) => string[]> {
  const people = await db.query<Named>(
    `select employee_id as "employeeId", name, false as "isRemoved" from roster_entries
     where employer_id = $1 and name is not null
     union all select employee_id, name, true from roster_removals as removal
     where employer_id = $1 and name is not null
       and (select true from roster_entries where employer_id = $1 and employee_key = removal.employee_key) is null`,
    [employerId],
  );
  const byKey = new Map<string, Named[]>();
  await visitInBatches(people, (person) => {
    for (const key of nameKeys(person.name)) {
      const namesakes = byKey.get(key) ?? [];
      // A few are enough to show that the name is ambiguous.
      if (namesakes.length < 5) byKey.set(key, [...namesakes, person]);
    }
  });
  return (name) => {
    const fitting = nameKeys(name).flatMap((key) => byKey.get(key) ?? []);
    const present = fitting.filter(({ isRemoved }) => !isRemoved);
    return [...new Set((present.length > 0 ? present : fitting).map(({ employeeId }) => employeeId))];
  };
}

/** Gives each row of a file without IDs the ID of the one person whose full name it has. */
export async function matchNames(
  db: Queryable,
  employerId: string,
  file: PayrollRows & Matched,
): Promise<Matched> {
  const idsOf = await loadNames(db, employerId);
  const { problems, skipped, leftOut } = file;
  const matched: PayrollRow[] = [];
  await visitInBatches(file.rows, (fileRow) => {
    const { row, name = '' } = fileRow;
    const [employeeId, ...others] = idsOf(name);
    const message = employeeId
      ? `Several people have this name (${[employeeId, ...others].join(', ')}). Give the file a column of employee IDs.`
      : 'Nobody with this full name is on the roster. Spell it as the roster does, add them, or give employee IDs.';
    if (employeeId && others.length === 0) matched.push({ ...fileRow, employeeId });
    else problems.push({ row, name, message });
  });

  const rowsById = groupBy(matched, ({ employeeId }) => employeeId);
  const rows = matched.filter(({ row, name, employeeId }) => {
    const [first, second] = rowsById.get(employeeId) ?? [];
    if (!second) return true;
    const message = `Row ${(first?.row === row ? second : first)?.row} also pays this name, and may be someone else. Give the file a column of employee IDs, or add the two up.`;
    problems.push({ row, name, employeeId, message });
    return false;
  });
  await visitInBatches(file.bareNames, ({ row, name }) => {
    const [employeeId] = idsOf(name);
    if (!employeeId) leftOut.push({ row, message: `Left out as a heading or a footer: ${quoted(name)}.` });
    else if (rowsById.has(employeeId)) skipped.push({ row, name, employeeId, message: FURTHER_LINE });
    else problems.push({ row, name, employeeId, message: NO_AMOUNT });
  });
  return { rows, problems, skipped, leftOut };
}
