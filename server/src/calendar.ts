// Dates are `YYYY-MM-DD` in Chicago. Business days leave out weekends and US federal holidays.
import { allForYear } from '@18f/us-federal-holidays';
import { TZDate } from '@date-fns/tz';
import { DAY_MS, later, OPERATOR_ZONE } from './clock';

const holidaysByYear = new Map<number, Set<string>>();

function holidaysOf(year: number): Set<string> {
  // New Year's Day on a Saturday is observed in the year before.
  const holidays =
    holidaysByYear.get(year) ??
    new Set([year, year + 1].flatMap((each) => allForYear(each)).map(({ dateString }) => dateString));
  holidaysByYear.set(year, holidays);
  return holidays;
}

export function addDays(date: string, days: number): string {
  return later(new Date(date), days * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function isBusinessDay(date: string): boolean {
  const day = new Date(date);
  return day.getUTCDay() % 6 !== 0 && !holidaysOf(day.getUTCFullYear()).has(date);
}

/** Counts forward, or back if `days` is negative. With 0 it gives the date itself, business day or not. */
export function addBusinessDays(date: string, days: number): string {
  let reached = date;
  for (let left = Math.abs(days); left > 0;) {
    reached = addDays(reached, Math.sign(days));
    if (isBusinessDay(reached)) left -= 1;
  }
  return reached;
}

/** The moment that Chicago's clocks show this hour on this date. */
export function atHour(date: string, hour: number): Date {
  const day = new Date(date);
  return new Date(
    new TZDate(day.getUTCFullYear(), day.getUTCMonth(), day.getUTCDate(), hour, OPERATOR_ZONE).getTime(),
  );
}
