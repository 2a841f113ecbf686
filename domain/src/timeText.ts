import { countText } from './text.ts';
import type { Day, Instant } from './time.ts';
import { wallClockAt } from './timeZones.ts';

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** The day that it is in a zone at an instant. */
export const localDay = (instant: Instant, timezone: string): Day =>
  wallClockAt(instant, timezone).slice(0, 10);

/** `14:05` */
export const clockText = (instant: Instant, timezone: string) =>
  wallClockAt(instant, timezone).slice(11);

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

const HOURS_FROM = 180;

/** A wait that is still going on: `95 min`, and from three hours `3 h 20 min`. */
export const waitText = (minutes: number) =>
  minutes < HOURS_FROM
    ? minutesText(minutes)
    : `${countText(Math.floor(minutes / 60))} h ${minutesText(minutes % 60)}`;
