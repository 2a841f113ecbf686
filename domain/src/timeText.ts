import type { Day, Instant } from './model.ts';
import { countText } from './text.ts';

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

// Making a formatter costs a hundred times more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

const wallClock = (instant: Instant, timeZone: string) => {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  formatters.set(timeZone, formatter);
  const parts = formatter.formatToParts(new Date(instant));
  return Object.fromEntries(parts.map(({ type, value }) => [type, value]));
};

/** The day that it is in a zone at an instant. */
export const localDay = (instant: Instant, timezone: string): Day => {
  const { year, month, day } = wallClock(instant, timezone);
  return `${year}-${month}-${day}`;
};

/** `14:05` */
export const clockText = (instant: Instant, timezone: string) => {
  const { hour, minute } = wallClock(instant, timezone);
  // Hermes on Android can count the hours from 1 to 24.
  return `${hour === '24' ? '00' : hour}:${minute}`;
};

/** `7 Jan` */
export const shortDayText = (day: Day) =>
  `${Number(day.slice(8))} ${MONTHS[Number(day.slice(5, 7)) - 1]}`;

/** `7 Jan 2027` */
export const dayText = (day: Day) => `${shortDayText(day)} ${day.slice(0, 4)}`;

/** `7 Jan 2027, 14:05` */
export const dayAndClockText = (instant: Instant, timezone: string) =>
  `${dayText(localDay(instant, timezone))}, ${clockText(instant, timezone)}`;

/** As short as is clear from `now`: `14:05` today, `6 Jan, 14:05` this year, else in full. */
export const momentText = (instant: Instant, timezone: string, now: Instant) => {
  const day = localDay(instant, timezone);
  const today = localDay(now, timezone);
  const clock = clockText(instant, timezone);
  if (day === today) return clock;
  return `${day.slice(0, 4) === today.slice(0, 4) ? shortDayText(day) : dayText(day)}, ${clock}`;
};

/** `1,250 min` */
export const minutesText = (minutes: number) => `${countText(minutes)} min`;
