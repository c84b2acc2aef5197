import { employeeKey, readEmail } from '@wallet/core/identifiers';
import { MAX_LENGTH } from '@wallet/core/limits';
import { readPhone } from '@wallet/core/phone';
import { plainWords, quoted } from './cells';
import { type DateOrder, dateStyleOf, readBirthDate } from './dates';
import { type TableRow, noteOn, type RowNote } from './tableRows';
import { readResidence } from './places';

export interface RosterRow {
  row: number;
  employeeId: string;
  dob: string;
  name?: string | undefined;
  email?: string | undefined;
  phone?: string | undefined;
  country?: string | undefined;
  state?: string | undefined;
}

export interface RosterRows {
  rows: RosterRow[];
  problems: RowNote[];
  skipped: RowNote[];
  /** Rows marked as no longer employed. */
  leavers: RowNote[];
  warnings: string[];
  /** The order that was used, where the file itself does not settle it. */
  dateOrder?: DateOrder | undefined;
}

const NO_LONGER_EMPLOYED =
  /^[tb]$|^(?:\w )?(?:terminated|inactive|dismissed|deceased|retired|baja|inactiv[oa])\b/;
const NOTHING = /^(?:n\/?a|none|null|[-0() ]+)$/i;

/** One person's details, from a file or a form. */
function readPerson(line: TableRow, order: DateOrder, today: string): RosterRow | { problem: string } {
  const given = (text = ''): string => (NOTHING.test(text) ? '' : text);
  if (line.fault) return { problem: line.fault };
  if (!line.employeeId) return { problem: 'The employee ID is empty.' };
  const birth = readBirthDate(line.value, order, today);
  if ('problem' in birth) return birth;
  const place = readResidence(given(line.texts.state), given(line.texts.country));
  if ('problem' in place) return place;

  const { name } = line;
  if (name.length > MAX_LENGTH.personName)
    return { problem: `The name is longer than ${MAX_LENGTH.personName} characters.` };
  const emailText = given(line.texts.email);
  const email = emailText.length > MAX_LENGTH.email ? undefined : readEmail(emailText);
  if (emailText && !email) return { problem: `${quoted(emailText)} is not an e-mail address.` };
  const phoneText = given(line.texts.phone).replace(/\.0$/, '');
  const phone = phoneText ? readPhone(phoneText, place.residence?.country ?? 'US') : undefined;
  if (phoneText && !phone) {
    return {
      problem: `${quoted(phoneText)} is not a phone number. Start a foreign one with + and its country code.`,
    };
  }
  return {
    row: line.row,
    employeeId: line.employeeId,
    dob: birth.dob,
    name: name || undefined,
    email,
    phone,
    ...place.residence,
  };
}

function isSamePerson(one: RosterRow, other: RosterRow): boolean {
  return (['dob', 'name', 'email', 'phone', 'country', 'state'] as const).every(
    (field) => one[field] === other[field],
  );
}

export function readRosterRows(
  lines: TableRow[],
  today: string,
  dobHeading: string | undefined,
  chosenOrder?: DateOrder,
): RosterRows {
  const style = dateStyleOf(
    lines.map(({ value }) => value),
    dobHeading,
  );
  const order = chosenOrder ?? style.order;
  const result: RosterRows = { rows: [], problems: [], skipped: [], leavers: [], warnings: [] };
  if (style.assumed || chosenOrder) result.dateOrder = order;
  if (style.assumed && !chosenOrder) {
    result.warnings.push(
      'The dates of birth fit both orders. They were read month first, so 03/04 is March 4.',
    );
  }

  const firstWithKey = new Map<string, RosterRow>();
  for (const line of lines) {
    const note = (message: string): RowNote => noteOn(line, message);
    const person = readPerson(line, order, today);
    const { status = '' } = line.texts;
    if (line.totalsLabel && 'problem' in person) continue;
    if (status && NO_LONGER_EMPLOYED.test(plainWords(status))) {
      result.leavers.push(note(`The status is ${quoted(status)}.`));
    } else if ('problem' in person) {
      result.problems.push(note(person.problem));
    } else {
      const key = employeeKey(person.employeeId);
      const first = firstWithKey.get(key);
      if (!first) {
        firstWithKey.set(key, person);
        result.rows.push(person);
      } else if (isSamePerson(first, person)) result.skipped.push(note(`Repeats row ${first.row}.`));
      else
        result.problems.push(
          note(`Row ${first.row} gives the same employee ID to someone with other details.`),
        );
    }
  }
  return result;
}
