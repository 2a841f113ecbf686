import {
  addDays,
  clockText,
  countOf,
  countText,
  localDay,
  type Day,
  type ImportRow,
  type Instant,
} from '@outgate/domain';
import { plannedTimesOf, rowsWith } from './outcomes';

interface Calendar {
  timezone: string;
  today: Day;
}

const FAR_AHEAD_DAYS = 30;
const MOST_DAYS_NAMED = 3;

/** `Friday 8 January`, with its year if that is not this one. */
const longDayText = (day: Day, today: Day) => {
  const name = (part: 'weekday' | 'month') =>
    new Date(day).toLocaleDateString('en-US', { [part]: 'long', timeZone: 'UTC' });
  const year = day.slice(0, 4) === today.slice(0, 4) ? '' : ` ${day.slice(0, 4)}`;
  return `${name('weekday')} ${Number(day.slice(8))} ${name('month')}${year}`;
};

const spanText = (first: Instant, last: Instant, { timezone, today }: Calendar) => {
  const inFull = (instant: Instant) =>
    `${longDayText(localDay(instant, timezone), today)}, ${clockText(instant, timezone)}`;
  if (first === last) return inFull(first);
  const isOneDay = localDay(first, timezone) === localDay(last, timezone);
  return `${inFull(first)} to ${isOneDay ? clockText(last, timezone) : inFull(last)}`;
};

/** What importing will do, a line for each thing: `40 trips for Friday 8 January, 05:00 to 21:30`. */
export const planLines = (rows: ImportRow[], calendar: Calendar) =>
  (['new', 'updated'] as const).flatMap((outcome) => {
    const times = plannedTimesOf(outcome, rows);
    const [first, last] = [times[0], times.at(-1)];
    const what = countOf(times.length, outcome === 'new' ? 'trip' : 'update');
    return first && last ? `${what} for ${spanText(first, last, calendar)}` : [];
  });

/** Names the days that are more likely a misread date than a plan. */
export const oddDayWarnings = (rows: ImportRow[], { timezone, today }: Calendar) => {
  const times = [...plannedTimesOf('new', rows), ...plannedTimesOf('updated', rows)].sort();
  const days = times.map((time) => localDay(time, timezone));
  const horizon = addDays(today, FAR_AHEAD_DAYS);
  return [
    { when: 'in the past', odd: days.filter((day) => day < today) },
    { when: `more than ${FAR_AHEAD_DAYS} days ahead`, odd: days.filter((day) => day > horizon) },
  ].flatMap(({ when, odd }) => {
    if (odd.length === 0) return [];
    const distinct = [...new Set(odd)];
    const named = distinct.slice(0, MOST_DAYS_NAMED).map((day) => longDayText(day, today));
    const rest = distinct.length - named.length;
    const more = rest > 0 ? ` and ${countOf(rest, 'other day')}` : '';
    const verb = odd.length === 1 ? 'is' : 'are';
    return `${countOf(odd.length, 'trip')} ${verb} ${when}: ${named.join(', ')}${more}.`;
  });
};

/** The main button's words; undefined when there is nothing to store. */
export const commitLabel = (rows: ImportRow[]) => {
  const [made, updated] = [rowsWith('new', rows).length, rowsWith('updated', rows).length];
  if (made === 0) return updated > 0 ? `Update ${countOf(updated, 'trip')}` : undefined;
  return `Import ${countOf(made, 'trip')}${updated > 0 ? ` and update ${countText(updated)}` : ''}`;
};
