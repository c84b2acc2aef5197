/** The time that business rules use. Signatures and job timers use real time instead. */
export interface Clock {
  now(): Date;
  /** Why this machine's clock cannot be trusted at the moment. No money moves and no job runs meanwhile. */
  fault?(): string | undefined;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function later(time: Date, milliseconds: number): Date {
  return new Date(time.getTime() + milliseconds);
}

export const OPERATOR_ZONE = 'America/Chicago';

const chicagoDate = new Intl.DateTimeFormat('en-CA', { timeZone: OPERATOR_ZONE });
let lastAsked = { hour: NaN, day: '' };

/** The calendar day in Chicago, as `YYYY-MM-DD`. */
export function operatorDay(time: Date): string {
  // Formatting is slow, and the day there changes only on the hour.
  const hour = Math.floor(time.getTime() / HOUR_MS);
  if (hour !== lastAsked.hour) lastAsked = { hour, day: chicagoDate.format(time) };
  return lastAsked.day;
}
