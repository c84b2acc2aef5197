import { calendarDateOf, noonOn } from '../../text/dates';

/** Calendar dates, both included. */
export interface Span {
  from: string;
  to: string;
}

/** `YYYY-MM`, so many months from that of a date. */
export function monthFrom(date: string, months: number): string {
  const moment = noonOn(date);
  return calendarDateOf(new Date(moment.getFullYear(), moment.getMonth() + months, 1, 12)).slice(0, 7);
}

/** Today's month first, and back to that of `firstDay`. */
export function monthsSince(firstDay: string, today: string): string[] {
  const months = [monthFrom(today, 0)];
  while (monthFrom(today, -months.length) >= firstDay.slice(0, 7))
    months.push(monthFrom(today, -months.length));
  return months;
}

/** The month that is still running ends today. */
export function spanOfMonth(month: string, today: string): Span {
  const first = noonOn(`${month}-01`);
  const last = calendarDateOf(new Date(first.getFullYear(), first.getMonth() + 1, 0, 12));
  return { from: `${month}-01`, to: last < today ? last : today };
}
