import type { TFunction } from 'i18next';

const DAY_MS = 86_400_000;

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** `YYYY-MM-DD` on the phone's own calendar. */
export function calendarDateOf(moment: Date): string {
  return `${moment.getFullYear()}-${twoDigits(moment.getMonth() + 1)}-${twoDigits(moment.getDate())}`;
}

/** Local noon, which is on that day in every zone and on every change of the clocks. */
export function noonOn(calendarDate: string): Date {
  const [year = 0, month = 1, day = 1] = calendarDate.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

/** Whole days from today on the phone's calendar; negative for a day that has passed. */
export function daysFromToday(calendarDate: string): number {
  return Math.round((noonOn(calendarDate).getTime() - noonOn(calendarDateOf(new Date())).getTime()) / DAY_MS);
}

/** `when` is an instant or a calendar date. */
function momentOf(when: string): Date {
  return when.includes('T') ? new Date(when) : noonOn(when);
}

/** `18:02` */
export function timeText(instant: string): string {
  const moment = new Date(instant);
  return `${twoDigits(moment.getHours())}:${twoDigits(moment.getMinutes())}`;
}

/** `Jan 5`, with the year if it is not this one or is asked for. */
export function dateText(t: TFunction, when: string, { withYear = false } = {}): string {
  const moment = momentOf(when);
  const year = moment.getFullYear();
  const parts = { day: moment.getDate(), month: t('dates.months').split(' ')[moment.getMonth()], year };
  return t(withYear || year !== new Date().getFullYear() ? 'dates.withYear' : 'dates.short', parts);
}

/** `Today`, `Yesterday` or `Jan 5`. */
export function dayText(t: TFunction, when: string): string {
  const day = calendarDateOf(momentOf(when));
  const now = new Date();
  if (day === calendarDateOf(now)) return t('dates.today');
  now.setDate(now.getDate() - 1);
  return day === calendarDateOf(now) ? t('dates.yesterday') : dateText(t, when);
}

/** `Jan 5, 18:02` */
export function dateTimeText(t: TFunction, instant: string, options?: { withYear: boolean }): string {
  return `${dateText(t, instant, options)}, ${timeText(instant)}`;
}

/** `as of 18:02`, with the date if that was not today. */
export function asOfText(t: TFunction, instant: string): string {
  const isToday = calendarDateOf(new Date(instant)) === calendarDateOf(new Date());
  return t('dates.asOf', { time: isToday ? timeText(instant) : dateTimeText(t, instant) });
}
