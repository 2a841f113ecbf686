import { tzOffset } from '@date-fns/tz';
import {
  DAY,
  dayText,
  instantAt,
  MINUTE,
  type DateOrder,
  type Day,
  type ImportColumn,
  type Instant,
} from '@outgate/domain';
import { excerptOf } from './cells.ts';
import { offsetOf, readWrittenTime, type WrittenTime } from './writtenTime.ts';

/** A row's cell under a date or time column, and what could be made of it. */
export interface TimeCell {
  column: number;
  text: string;
  time: WrittenTime | undefined;
  /** Why its time cannot be trusted, though it can be read. */
  doubt?: string;
}

/** What is needed to turn a row's date and time into an instant. */
interface ListCalendar {
  timezone: string;
  order: DateOrder;
  /** For a row that has no date: its day, or why that is not known. */
  day?: Day;
  problem?: string;
}

export type PlannedTime = { instant: Instant } | { problem: string };

/** A row's date and time cells, each read on its own. */
export const timeCellsOf = (cells: string[], columns: ImportColumn[], today: Day): TimeCell[] =>
  columns.flatMap(({ field, heading }, index) => {
    if (field !== 'planned_load_at' || !cells[index]) return [];
    // Splitting a column at its spaces leaves AM and PM in the next one.
    const next = cells[index + 1] ?? '';
    const continues =
      /^[ap]\W*m\W?$/i.test(next) && /^(am\W*pm)?$/i.test(columns[index + 1]?.heading ?? '');
    const text = continues ? `${cells[index]} ${next}` : cells[index];

    const time = readWrittenTime(text, today);
    const zone = /\b(utc|gmt)\b( ?[+-][\d:]+)?/i.exec(heading)?.[0];
    return { column: index, text, time: time && zone ? { offset: offsetOf(zone), ...time } : time };
  });

/** A short name will not do: CST is one time in Chicago and another in Monterrey. */
const isZone = (name: string) =>
  /^UTC$|\//.test(name) && !Number.isNaN(tzOffset(name, new Date(0)));

/** When a zone's clocks show this time: never in the hour they skip, twice in the one they repeat. */
const momentsShowing = (wallClock: number, timezone: string) => {
  const offsetAt = (moment: number) => tzOffset(timezone, new Date(moment)) * MINUTE;
  const offsets = new Set([offsetAt(wallClock - DAY), offsetAt(wallClock + DAY)]);
  return [...offsets]
    .map((offset) => wallClock - offset)
    .filter((moment) => moment + offsetAt(moment) === wallClock);
};

/** The instant that a row's date and time cells name together. */
export const plannedTime = (cells: TimeCell[], calendar: ListCalendar): PlannedTime => {
  if (cells.length === 0) return { problem: 'Planned loading time is required' };
  const unread = cells.find(({ time }) => !time);
  if (unread) {
    return {
      problem: `“${excerptOf(unread.text)}” is not one date or time. Write it like 2027-04-15 14:30`,
    };
  }

  const doubt = cells.find((cell) => cell.doubt)?.doubt;
  if (doubt) return { problem: doubt };

  const written = `“${cells.map(({ text }) => excerptOf(text)).join(' ')}”`;
  const times = cells.flatMap(({ time }) => time ?? []);
  const dates = times.flatMap(({ date }) => date ?? []);
  const impossible = dates.find((date) => !date[calendar.order]);
  if (impossible) {
    const first = calendar.order === 'day_first' ? 'day' : 'month';
    const why = (impossible.day_first ?? impossible.month_first) ? ` with the ${first} first` : '';
    return { problem: `There is no such date as ${impossible.text}${why}` };
  }

  const timed = times.filter(({ minutes }) => minutes !== undefined);
  // Beside a column of times, a date's midnight is only padding.
  const clocks = timed.length > 1 ? timed.filter(({ date, minutes }) => !date || minutes) : timed;
  const days = new Set(dates.map((date) => date[calendar.order]));
  if (days.size > 1 || new Set(clocks.map(({ minutes }) => minutes)).size > 1) {
    return { problem: `${written} gives two different loading times` };
  }
  const [day = calendar.day] = days;
  const { minutes, offset } = clocks[0] ?? {};
  if (!day) return { problem: calendar.problem ?? `Planned loading time ${written} has no date` };
  if (minutes === undefined) {
    return { problem: `Planned loading time ${written} has no time of day` };
  }

  const wallClock = Date.parse(day) + minutes * MINUTE;
  if (offset !== undefined) return { instant: instantAt(wallClock - offset * MINUTE) };
  if (!isZone(calendar.timezone)) {
    return {
      problem: `Time zone “${excerptOf(calendar.timezone)}” must be written like America/Chicago`,
    };
  }
  const [moment, again] = momentsShowing(wallClock, calendar.timezone);
  if (moment !== undefined && again === undefined) return { instant: instantAt(moment) };

  const when = `${instantAt(wallClock).slice(11, 16)} on ${dayText(day)}`;
  const fault = again
    ? 'comes twice, as the clocks go back'
    : 'is skipped, as the clocks go forward';
  return { problem: `${when} ${fault}. Choose another time` };
};
