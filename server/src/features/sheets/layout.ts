import { type Cell, cellText, columnLetter, MAX_COLUMNS, plainWords, quoted, type Sheet } from './cells';
import {
  BARE_AMOUNT_RANK,
  type FileKind,
  isEarningsHeading,
  isPeriodHeading,
  meaningOf,
  type Role,
  ROLES,
  rolesOf,
  whyNotNetPay,
} from './headings';
import { unreadable } from './limits';

const MAX_HEADING_LENGTH = 120;
/** Columns that can only stop a payment. Of two that fit, reading one is safer than reading none. */
const SAFEGUARDS: Role[] = ['currency', 'payDate', 'payMethod'];

export interface LayoutChoices {
  sheet?: string | undefined;
  /** A column's letter or heading for each role that the administrator chose. An empty text reads no column. */
  columns?: Partial<Record<Role, string | undefined>> | undefined;
}

/** Where the table is, and which column is read as what. */
export interface Layout {
  sheetNames: string[];
  sheet?: string | undefined;
  /** Counted from 1. It is 0 when the table has no header. */
  headerRow: number;
  columns: { heading: string; sample: string }[];
  /** A payroll without `employeeId` is matched on names. */
  columnOf: Partial<Record<Role, number | undefined>>;
  /** The values of a column of pay methods, if it has several. */
  payMethods?: string[];
  /** What the administrator must settle before any row is read. */
  question?: string | undefined;
}

interface Header {
  row: number;
  headings: string[];
  /** The best-ranked columns for each role. */
  matches: Map<Role, number[]>;
  score: number;
}

/** Joins each heading to the one above it where the two belong together, as in "YTD" over "Net Pay". */
function stackedHeadings(own: string[], above: string[]): string[] {
  const isTitle = above.filter(Boolean).length === 1 && above[0] !== '';
  let group = '';
  return Array.from({ length: Math.max(own.length, isTitle ? 0 : above.length) }, (_, index) => {
    const heading = own[index] ?? '';
    if (isTitle) return heading;
    group = above[index] || group;
    if (!heading) return above[index] ?? '';
    const joined = `${group} ${heading}`.trim();
    const meaning = meaningOf(heading);
    // "Pay" alone may head a column of pay methods, but not under "Net".
    if (!meaning || meaning.role === 'payMethod')
      return meaningOf(joined) || isPeriodHeading(heading) ? joined : heading;
    if (meaning.role !== 'netPay') return meaningOf(joined)?.role === 'employeeId' ? joined : heading;
    const qualifies = isPeriodHeading(group) || meaning.rank === BARE_AMOUNT_RANK;
    return qualifies && (meaningOf(joined) || whyNotNetPay(group) || isEarningsHeading(group))
      ? joined
      : heading;
  });
}

function matchHeadings(headings: string[], kind: FileKind): Map<Role, number[]> {
  const listsEarnings = headings.some(isEarningsHeading);
  const meanings = headings.map((heading) => {
    const meaning = meaningOf(heading);
    const unsafe = whyNotNetPay(heading) || (meaning?.rank === BARE_AMOUNT_RANK && listsEarnings);
    return meaning?.role === 'netPay' && unsafe ? undefined : meaning;
  });
  const matches = new Map<Role, number[]>();
  for (const role of rolesOf(kind)) {
    const ranks = meanings.map((meaning) => (meaning?.role === role ? meaning.rank : Infinity));
    const best = Math.min(...ranks);
    if (best < Infinity)
      matches.set(
        role,
        ranks.flatMap((rank, index) => (rank === best ? [index] : [])),
      );
  }
  return matches;
}

const NEEDED_ROLE_SCORE = 1_000_000;
const isComplete = (header: Header): boolean => header.score >= 2 * NEEDED_ROLE_SCORE;
/** Names count for less than IDs, so that a table with IDs wins over a summary by name. */
const NAMES_SHARE = 0.5;
const isCompleteByName = (header: Header): boolean => header.score >= (1 + NAMES_SHARE) * NEEDED_ROLE_SCORE;
const givesNames = (has: (role: Role) => boolean): boolean =>
  has('name') || (has('firstName') && has('lastName'));
const isFigure = (text: string): boolean => /\d/.test(text) && !/\p{L}{4}|^\p{L}+ ?\d$/u.test(text);

/** The first row that names both needed columns; or else the one that names most, or the widest row of words. */
function findHeader(rows: string[][], kind: FileKind): Header {
  let best: Header = { row: 0, headings: [], matches: new Map(), score: 0 };
  rows.forEach((own, index) => {
    const filled = own.filter(Boolean);
    const ownRoles = matchHeadings(own, kind);
    if (filled.length === 0 || (filled.some(isFigure) && ownRoles.size < 2)) return;
    const above = rows[index - 1] ?? [];
    const headings = stackedHeadings(own, above.some(isFigure) ? [] : above);
    const matches = matchHeadings(headings, kind);
    const namesShare = kind === 'payroll' && givesNames((role) => matches.has(role)) ? NAMES_SHARE : 0;
    const needed = (matches.has('employeeId') ? 1 : namesShare) + Number(matches.has(ROLES[kind].value));
    const completesBest = best.row === index && index > 0 && filled.some(isPeriodHeading);
    const score = needed * NEEDED_ROLE_SCORE + matches.size * MAX_COLUMNS + filled.length - 1;
    if (completesBest || (score > best.score && !isComplete(best)))
      best = { row: index + 1, headings, matches, score };
  });
  return best;
}

function headTexts(head: Cell[][]): string[][] {
  return head.map((row) =>
    row.slice(0, MAX_COLUMNS).map((cell) => cellText(cell).slice(0, MAX_HEADING_LENGTH)),
  );
}

function chosenColumn(choice: string, columns: Layout['columns']): number {
  const byLetter = columns.findIndex((_, index) => columnLetter(index) === choice);
  const index =
    byLetter >= 0
      ? byLetter
      : columns.findIndex(({ heading }) => heading.toLowerCase() === choice.toLowerCase());
  if (index < 0) throw unreadable(`The file has no column ${quoted(choice)}.`);
  return index;
}

const ROLE_NOUNS: Partial<Record<Role, string>> = {
  employeeId: 'employee ID',
  netPay: 'net pay',
  dob: 'date of birth',
};

/** A column headed "Employee" may hold IDs, and then it holds figures. */
function hasNames({ columns, columnOf }: Layout): boolean {
  return givesNames((role) => /^\D+$/.test(columns[columnOf[role] ?? -1]?.sample ?? ''));
}

function columnQuestion(
  layout: Layout,
  rivalsFor: (role: Role) => number[],
  kind: FileKind,
): string | undefined {
  const { columns, columnOf } = layout;
  const headingAt = (index: number): string => quoted(columns[index]?.heading ?? '');
  for (const role of ['employeeId', ROLES[kind].value] as const) {
    if (columnOf[role] !== undefined) continue;
    const rivals = rivalsFor(role);
    if (rivals.length > 1) {
      const names = rivals.map((index) => `${columnLetter(index)} ${headingAt(index)}`).join(' and ');
      return `Columns ${names} could each be the ${ROLE_NOUNS[role]}. Choose one.`;
    }
    if (role === 'employeeId' && kind === 'payroll' && hasNames(layout)) continue;
    const hint = role === 'netPay' ? ' Gross pay and year-to-date figures are never paid.' : '';
    return `The file has no ${ROLE_NOUNS[role]} column that we recognize. Choose it, or export the file with one.${hint}`;
  }
  if (columnOf.employeeId === columnOf[ROLES[kind].value])
    return 'One column was chosen twice. Choose again.';
  if (columnOf.netPay === undefined) return undefined;
  const objection = whyNotNetPay(columns[columnOf.netPay]?.heading ?? '');
  return (
    objection && `${headingAt(columnOf.netPay)} is ${objection}. Choose the net pay of this period, in USD.`
  );
}

/** Finds the sheet, its header and its columns. Where two readings would fit, it asks instead. */
export function findLayout(
  sheets: Sheet[],
  kind: FileKind,
  choices: LayoutChoices,
): { sheet: Sheet; layout: Layout } {
  const candidates = sheets
    .filter(({ name }) => !choices.sheet || name === undefined || name === choices.sheet)
    .map((sheet) => ({ sheet, rows: headTexts(sheet.head) }))
    .filter(({ rows }) => rows.some((row) => row.some(plainWords)))
    .map((candidate) => ({ ...candidate, header: findHeader(candidate.rows, kind) }))
    .sort((one, other) => other.header.matches.size - one.header.matches.size);
  const withIds = candidates.filter(({ header }) => isComplete(header));
  const complete = withIds.length > 0 ? withIds : candidates.filter(({ header }) => isCompleteByName(header));
  const found = complete[0] ?? candidates[0];
  if (!found) {
    throw unreadable(
      choices.sheet
        ? `The workbook has no sheet ${quoted(choices.sheet)} with rows in it.`
        : 'The file is empty.',
    );
  }

  const { sheet, rows, header } = found;
  const body = rows.slice(header.row);
  const width = Math.max(header.headings.length, ...body.map((row) => row.findLastIndex(Boolean) + 1));
  const layout: Layout = {
    sheetNames: sheets.flatMap(({ name }) => name ?? []),
    sheet: sheet.name,
    headerRow: header.row,
    columns: Array.from({ length: width }, (_, index) => ({
      heading: header.headings[index] ?? '',
      sample: body.find((row) => row[index])?.[index] ?? '',
    })),
    columnOf: {},
  };
  for (const role of rolesOf(kind)) {
    const choice = choices.columns?.[role];
    const [match, rival] = header.matches.get(role) ?? [];
    if (choice) layout.columnOf[role] = chosenColumn(choice, layout.columns);
    else if (
      choice === undefined &&
      match !== undefined &&
      (rival === undefined || SAFEGUARDS.includes(role))
    )
      layout.columnOf[role] = match;
  }
  // A template's column of IDs may have been left empty.
  const { employeeId } = layout.columnOf;
  const hasNoIds = employeeId !== undefined && body.every((row) => /^$|total/i.test(row[employeeId] ?? ''));
  if (hasNoIds && kind === 'payroll' && hasNames(layout)) layout.columnOf.employeeId = undefined;

  const rivalsFor = (role: Role): number[] =>
    choices.columns?.[role] === undefined ? (header.matches.get(role) ?? []) : [];
  const rivalSheets = complete.flatMap((candidate) => candidate.sheet.name ?? []);
  layout.question =
    rivalSheets.length > 1
      ? `The sheets ${rivalSheets.map(quoted).join(' and ')} could each be the ${kind}. Choose one.`
      : columnQuestion(layout, rivalsFor, kind);
  return { sheet, layout };
}
