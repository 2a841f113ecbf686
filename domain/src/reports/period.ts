import { LIMITS } from '../limits.ts';
import type { Center, Day, Instant, YardSetup } from '../model.ts';
import type { OpenStatus } from '../statuses.ts';
import { DAY, addDays, daysIn, instantAt } from '../time.ts';
import { localDay } from '../timeText.ts';

/** Whole days in a center's time zone, both ends included. */
export interface Period {
  from: Day;
  to: Day;
}

export interface EarlierPeriod extends Period {
  /** Set while the later period is unfinished: this one is counted only up to this instant. */
  until: Instant | null;
}

/** What a report is asked of, and when. */
interface CenterPeriod extends Period {
  center: Center;
  now: Instant;
}

export interface ReportScope extends CenterPeriod, Omit<YardSetup, 'docks'> {
  /** Narrows everything to one carrier, in any of its spellings. */
  carrier?: string;
  /** Narrows the list of trips that ran late. */
  late_stage?: OpenStatus;
  /** Narrows the log to one event type, by its key. */
  type?: string;
}

export const ENDS_BEFORE_START = 'The range cannot end before it starts';

/** Why a period cannot be reported on, if it cannot. */
export const periodProblem = ({ from, to }: Period) => {
  if (to < from) return ENDS_BEFORE_START;
  return daysIn(from, to) > LIMITS.reportDays
    ? `A report can cover at most ${LIMITS.reportDays} days`
    : undefined;
};

export const holdsDay = ({ from, to }: Period, day: Day) => from <= day && day <= to;

export const holdsToday = (scope: CenterPeriod) =>
  holdsDay(scope, localDay(scope.now, scope.center.timezone));

/** Monday is 0. */
export const weekdayOf = (day: Day) => (new Date(day).getUTCDay() + 6) % 7;

export const weekOf = (day: Day): Period => {
  const from = addDays(day, -weekdayOf(day));
  return { from, to: addDays(from, 6) };
};

const firstOfMonth = (day: Day) => `${day.slice(0, 7)}-01`;

const monthOf = (day: Day): Period => {
  const from = firstOfMonth(day);
  return { from, to: addDays(firstOfMonth(addDays(from, 31)), -1) };
};

const yearOf = (day: Day): Period => ({
  from: `${day.slice(0, 4)}-01-01`,
  to: `${day.slice(0, 4)}-12-31`,
});

/** A range relative to today. `key` names it in a URL. */
interface PresetPeriod extends Period {
  key: string;
  label: string;
}

export const presetPeriods = (today: Day): PresetPeriod[] => [
  { key: 'today', label: 'Today', from: today, to: today },
  { key: 'yesterday', label: 'Yesterday', from: addDays(today, -1), to: addDays(today, -1) },
  { key: 'this-week', label: 'This week', ...weekOf(today) },
  { key: 'last-week', label: 'Last week', ...weekOf(addDays(today, -7)) },
  { key: 'this-month', label: 'This month', ...monthOf(today) },
  { key: 'last-month', label: 'Last month', ...monthOf(addDays(firstOfMonth(today), -1)) },
  { key: 'this-year', label: 'This year', ...yearOf(today) },
];

/**
 * The period to compare with: the previous month or year for a whole one, or else as many days just
 * before. If the period includes today, the earlier one is counted only up to the same point in it.
 */
export const periodBefore = (scope: ReportScope): EarlierPeriod => {
  const calendarUnitOf = [monthOf, yearOf].find((unitOf) => {
    const { from, to } = unitOf(scope.from);
    return from === scope.from && to === scope.to;
  });
  const to = addDays(scope.from, -1);
  const from = calendarUnitOf?.(to).from ?? addDays(scope.from, -daysIn(scope.from, scope.to));
  const asFar = instantAt(Date.parse(scope.now) - daysIn(from, to) * DAY);
  const cutShort = holdsToday(scope) && localDay(asFar, scope.center.timezone) <= to;
  return { from, to, until: cutShort ? asFar : null };
};
