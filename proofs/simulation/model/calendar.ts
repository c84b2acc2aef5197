// Days are Chicago's, written YYYY-MM-DD.

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const inChicago = new Intl.DateTimeFormat('sv', {
  timeZone: 'America/Chicago',
  dateStyle: 'short',
  timeStyle: 'short',
});
const [SUNDAY, MONDAY, THURSDAY, FRIDAY, SATURDAY] = [0, 1, 4, 5, 6];
const FIXED_HOLIDAYS = ['01-01', '06-19', '07-04', '11-11', '12-25'];
/** Each is its weekday within the seven days from the first. */
const MOVING_HOLIDAYS = [
  { month: 1, weekday: MONDAY, first: 15 },
  { month: 2, weekday: MONDAY, first: 15 },
  { month: 5, weekday: MONDAY, first: 25 },
  { month: 9, weekday: MONDAY, first: 1 },
  { month: 10, weekday: MONDAY, first: 8 },
  { month: 11, weekday: THURSDAY, first: 22 },
];

const written = (time: number): string => new Date(time).toISOString().slice(0, 10);

export const dayOf = (time: number): string => inChicago.format(time).slice(0, 10);
export const addDays = (day: string, days: number): string => written(Date.parse(day) + days * DAY);
export const daysApart = (one: string, other: string): number =>
  Math.abs(Date.parse(one) - Date.parse(other)) / DAY;

export function timeAt(day: string, hour: number): number {
  const inSummer = Date.parse(day) + (hour + 5) * HOUR;
  return Number(inChicago.format(inSummer).slice(11, 13)) === hour ? inSummer : inSummer + HOUR;
}

/** A month without that day uses its last. */
export function monthsLater(day: string, months: number): string {
  const date = new Date(day);
  const [year, month] = [date.getUTCFullYear(), date.getUTCMonth() + months];
  return written(Math.min(Date.UTC(year, month, date.getUTCDate()), Date.UTC(year, month + 1, 0)));
}

export function isBusinessDay(day: string): boolean {
  const date = new Date(day);
  const [weekday, month, number] = [date.getUTCDay(), date.getUTCMonth() + 1, date.getUTCDate()];
  const isFixed = (offset: number): boolean => FIXED_HOLIDAYS.includes(addDays(day, offset).slice(5));
  const isMoving = MOVING_HOLIDAYS.some(
    (holiday) =>
      holiday.month === month &&
      holiday.weekday === weekday &&
      number >= holiday.first &&
      number < holiday.first + 7,
  );
  const isObserved = isFixed(0) || (weekday === FRIDAY && isFixed(1)) || (weekday === MONDAY && isFixed(-1));
  return weekday !== SATURDAY && weekday !== SUNDAY && !isMoving && !isObserved;
}

export function addBusinessDays(day: string, days: number): string {
  if (days === 0) return day;
  const next = addDays(day, Math.sign(days));
  return addBusinessDays(next, isBusinessDay(next) ? days - Math.sign(days) : days);
}
