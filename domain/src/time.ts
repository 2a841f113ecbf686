import type { Day, Instant } from './model.ts';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The reply header with the server's clock in epoch milliseconds, by which phones correct theirs. */
export const SERVER_TIME_HEADER = 'x-server-time';

export const instantAt = (epochMs: number): Instant => new Date(epochMs).toISOString();

export const msBetween = (from: Instant, to: Instant) => Date.parse(to) - Date.parse(from);

/** Whole minutes, rounded down. */
export const minutesBetween = (from: Instant, to: Instant) =>
  Math.floor(msBetween(from, to) / MINUTE);

export const addDays = (day: Day, days: number): Day =>
  instantAt(Date.parse(day) + days * DAY).slice(0, 10);

/** How many days a range holds, both ends included. */
export const daysIn = (from: Day, to: Day) => msBetween(from, to) / DAY + 1;
