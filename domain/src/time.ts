import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

/** A moment in `toISOString()` form, so that comparing the text compares the time. */
export type Instant = string;

/** A calendar day in no time zone: `YYYY-MM-DD`. */
export type Day = string;

export const MINUTE = millisecondsInMinute;
export const HOUR = millisecondsInHour;
export const DAY = millisecondsInDay;

/** The reply header with the server's clock in epoch milliseconds, by which phones correct theirs. */
export const SERVER_TIME_HEADER = 'x-server-time';

export const instantAt = (epochMs: number): Instant => new Date(epochMs).toISOString();

export const msBetween = (from: Instant, to: Instant) => differenceInMilliseconds(to, from);

export const latestOf = (times: readonly (Instant | null | undefined)[]) =>
  times
    .flatMap((time) => time ?? [])
    .sort()
    .at(-1);

/** Whole minutes, rounded down. */
export const minutesBetween = (from: Instant, to: Instant) =>
  differenceInMinutes(to, from, { roundingMethod: 'floor' });

/** By arithmetic: Date's setters go through the device's own zone, where an hour can repeat. */
export const minuteOf = (instant: Instant) =>
  instantAt(Math.floor(Date.parse(instant) / MINUTE) * MINUTE);

export const addDays = (day: Day, days: number): Day =>
  instantAt(Date.parse(day) + days * DAY).slice(0, 10);

/** How many days a range holds, both ends included. */
export const daysIn = (from: Day, to: Day) => msBetween(from, to) / DAY + 1;
