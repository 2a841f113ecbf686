import type { Center, ClockChange, TimeZoneTables } from './records/setup.ts';
import { DAY, MINUTE, instantAt, type Instant } from './time.ts';

/** How many years a table reaches before and after the present one. */
const TABLE_YEARS = 10;
/** No zone has changed its clocks twice within a week. */
const WEEK = 7 * DAY;

// Making a formatter costs a hundred times more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

const newFormatter = (timeZone?: string): Intl.DateTimeFormat =>
  new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    hourCycle: 'h23',
  });

const formatterFor = (timezone: string) => {
  try {
    return newFormatter(timezone);
  } catch {
    // An older phone lacks the newer zones. It is at the yard, so its own clock is the best guess.
    return newFormatter();
  }
};

/** The offset according to the runtime's own zone data, which on a phone may be years old. */
const builtInOffset = (epochMs: number, timezone: string) => {
  const formatter = formatters.get(timezone) ?? formatterFor(timezone);
  formatters.set(timezone, formatter);
  const parts = formatter.formatToParts(epochMs);
  const part = (name: string) => Number(parts.find(({ type }) => type === name)?.value);
  // Date.UTC would take the year 2, of a half-typed date, for 1902.
  const midnight = new Date(0).setUTCFullYear(part('year'), part('month') - 1, part('day'));
  // Hermes on Android can count the hours from 1 to 24.
  const minutes = (part('hour') % 24) * 60 + part('minute');
  return midnight / MINUTE + minutes - Math.floor(epochMs / MINUTE);
};

const clockChangesBetween = (from: number, to: number, timezone: string): ClockChange[] => {
  const offset_minutes = builtInOffset(to, timezone);
  if (to - from <= WEEK && offset_minutes === builtInOffset(from, timezone)) return [];
  if (to - from === MINUTE) return [{ at: instantAt(to), offset_minutes }];
  const middle = from + Math.floor((to - from) / 2 / MINUTE) * MINUTE;
  return [
    ...clockChangesBetween(from, middle, timezone),
    ...clockChangesBetween(middle, to, timezone),
  ];
};

// Cached: building a table takes tens of milliseconds, and a whole shift asks for it at once.
const found = new Map<string, ClockChange[]>();

const tableOf = (timezone: string, year: number) => {
  const [from, to] = [Date.UTC(year - TABLE_YEARS), Date.UTC(year + TABLE_YEARS + 1)];
  const table = found.get(`${timezone} ${year}`) ?? [
    { at: instantAt(from), offset_minutes: builtInOffset(from, timezone) },
    ...clockChangesBetween(from, to, timezone),
  ];
  found.set(`${timezone} ${year}`, table);
  return table;
};

/** What the server tells phones of these centers' zones. */
export const timeZoneTablesOf = (centers: Center[], now: Instant): TimeZoneTables =>
  Object.fromEntries(
    centers.map(({ timezone }) => [timezone, tableOf(timezone, Number(now.slice(0, 4)))]),
  );

let loaded: TimeZoneTables = {};

/** Puts the server's tables in place of the built-in zone data, wherever a zone is named. */
export const loadTimeZones = (tables: TimeZoneTables) => {
  loaded = tables;
};

/** How many minutes a zone's clocks are ahead of UTC at a moment. */
export const utcOffsetAt = (epochMs: number, timezone: string) => {
  const instant = instantAt(epochMs);
  const change = loaded[timezone]?.findLast(({ at }, place) => at <= instant || place === 0);
  return change?.offset_minutes ?? builtInOffset(epochMs, timezone);
};

/** What a zone's clocks show at an instant: `2027-01-07T14:05`. */
export const wallClockAt = (instant: Instant, timezone: string) => {
  const time = Date.parse(instant);
  return instantAt(time + utcOffsetAt(time, timezone) * MINUTE).slice(0, 16);
};

/**
 * The instant that a person means by a time on a zone's clocks. Of a time that comes twice it is
 * the latest that has passed, or else the first. A time that is skipped moves on with the clocks.
 */
export const instantShowing = (wallClock: string, timezone: string, now: Instant) => {
  const shown = Date.parse(`${wallClock}Z`);
  const byOffsetAt = (time: number) => instantAt(shown - utcOffsetAt(time, timezone) * MINUTE);
  const [before, after] = [byOffsetAt(shown - DAY), byOffsetAt(shown + DAY)];
  const fitting = [before, after].filter((each) => wallClockAt(each, timezone) === wallClock);
  return fitting.findLast((each) => each <= now) ?? fitting[0] ?? before;
};
