import { DAY_MS } from '../../clock';
import { type Cell, cellText, plainWords, quoted } from './cells';

export type DateOrder = 'monthFirst' | 'dayFirst';

const MONTHS = [
  'january enero',
  'february febrero',
  'march marzo',
  'april abril',
  'may mayo',
  'june junio',
  'july julio',
  'august agosto',
  'september septiembre setiembre',
  'october octubre',
  'november noviembre',
  'december diciembre',
].map((names) => names.split(' '));

const TIME_OR_ZONE = /(?:T|,? )\d{1,2}:\d\d.*$|(?<=\d)(?:Z|[+-]\d\d:\d\d)$/;
const FILLER =
  /\b(?:del?|of|st|nd|rd|th|(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?|lunes|martes|miercoles|jueves|viernes|sabado|domingo)\b/g;
const SPREADSHEET_EPOCH_MS = Date.UTC(1899, 11, 30);
const MAC_EPOCH_MS = Date.UTC(1904, 0, 1);

/** A date's three numbers. Where `ordered` is false, the month and the day may be the other way round. */
interface DateParts {
  year: string;
  month: number;
  day: number;
  ordered: boolean;
}

function dateWords(cell: Cell): string[] {
  const text = cellText(cell).replace(TIME_OR_ZONE, '');
  const numeric = /^(\d+)[-/](\d+)[-/](\d+)$/.exec(text);
  if (numeric) return numeric.slice(1);
  const epochMs = typeof cell === 'object' && cell.countsFrom1904 ? MAC_EPOCH_MS : SPREADSHEET_EPOCH_MS;
  const serialDay = /^(\d{5})(?:[.,]\d+)?$/.exec(text)?.[1];
  if (serialDay) return new Date(epochMs + Number(serialDay) * DAY_MS).toISOString().split(/[-T]/, 3);
  const packed = /^((?:19|20)\d\d)(0\d|1[0-2])(\d\d)$/.exec(text) ?? /^(\d\d?)(\d\d)(\d{4})$/.exec(text);
  if (packed) return packed.slice(1);
  return plainWords(text).replace(/\d+/g, ' $& ').replace(FILLER, '').trim().split(/ +/);
}

function dateParts(cell: Cell): DateParts | undefined {
  const words = dateWords(cell);
  if (words.length !== 3) return undefined;
  const monthName = words.find((word) => /^[a-z]{3,}$/.test(word));
  const numbers = words.filter((word) => word !== monthName);
  const yearFirst = numbers[0]?.length === 4;
  const year = (yearFirst ? numbers.shift() : numbers.pop()) ?? '';
  if (!/^(?:\d\d){1,2}$/.test(year) || !numbers.every((word) => /^\d\d?$/.test(word))) return undefined;
  const [first = 0, second = 0] = numbers.map(Number);
  if (!monthName) return { year, month: first, day: second, ordered: yearFirst };
  const month = MONTHS.findIndex((names) => names.some((name) => name.startsWith(monthName))) + 1;
  return { year, month, day: first, ordered: true };
}

export function looksLikeDate(cell: Cell): boolean {
  return dateParts(cell) !== undefined;
}

export interface DateStyle {
  order: DateOrder;
  /** Whether some dates fit both orders and no other date settles it. */
  assumed: boolean;
}

/** The order that most of a column's dates can only be read in; else the one in its heading; else month first. */
export function dateStyleOf(cells: Cell[], heading = ''): DateStyle {
  const votes = { monthFirst: 0, dayFirst: 0, either: 0 };
  for (const cell of cells) {
    const parts = dateParts(cell);
    if (!parts || parts.ordered || parts.month === parts.day) continue;
    if (parts.month <= 12) votes[parts.day > 12 ? 'monthFirst' : 'either'] += 1;
    else if (parts.day <= 12) votes.dayFirst += 1;
  }
  if (votes.dayFirst + votes.monthFirst === 0) {
    if (/\bdd\W?mm\W?[ya]/i.test(heading)) votes.dayFirst += 1;
    if (/\bmm\W?dd\W?[ya]/i.test(heading)) votes.monthFirst += 1;
  }
  return {
    order: votes.dayFirst > votes.monthFirst ? 'dayFirst' : 'monthFirst',
    assumed: votes.either > 0 && votes.dayFirst + votes.monthFirst === 0,
  };
}

/** `YYYY-MM-DD`, if the cell is a real date. A two-digit year is the last such year up to `latest`. */
export function readDate(cell: Cell, order: DateOrder, latest: string): string | undefined {
  const parts = dateParts(cell);
  if (!parts) return undefined;
  const [month, day] =
    parts.ordered || order === 'monthFirst' ? [parts.month, parts.day] : [parts.day, parts.month];
  const inYear = (year: string): string =>
    `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
  const century = parts.year.length === 4 ? '' : inYear(`20${parts.year}`) <= latest ? '20' : '19';
  const date = inYear(century + parts.year);
  return new Date(date).getUTCDate() === day ? date : undefined;
}

export function readBirthDate(
  cell: Cell,
  order: DateOrder,
  today: string,
): { dob: string } | { problem: string } {
  const dob = readDate(cell, order, today);
  if (dob && dob >= '1900' && dob < today) return { dob };
  const text = cellText(cell);
  if (!text) return { problem: 'The date of birth is empty.' };
  const subject = `The date of birth ${quoted(text)}`;
  if (dob) return { problem: `${subject} is ${dob < today ? 'before 1900' : 'not in the past'}.` };
  const [first, otherOrder] =
    order === 'monthFirst' ? (['month', 'dayFirst'] as const) : (['day', 'monthFirst'] as const);
  return readDate(cell, otherOrder, today)
    ? { problem: `${subject} does not fit this column, where the ${first} comes first.` }
    : { problem: `${subject} is not a date. Write it like 1988-04-19.` };
}

const SPELLED_OUT = new Intl.DateTimeFormat('en-US', { dateStyle: 'long', timeZone: 'UTC' });

/** "April 19, 1988", which nobody can read in the wrong order. */
export function spellDate(date: string): string {
  return SPELLED_OUT.format(new Date(date));
}
