import { countOf, dayText, minutesText, shortDayText, type Period } from '@outgate/domain';

/** Shown for a figure that has no data, which is not the same as zero. */
export const NO_FIGURE = '–';

export const HOW_TRIPS_COUNT =
  'A trip counts on the day it departed or was cancelled; an open trip counts today.';

export const tripsText = (trips: number) => countOf(trips, 'trip');

export const minutesOrNone = (minutes: number | null) =>
  minutes === null ? NO_FIGURE : minutesText(minutes);

/** `4 – 10 Jan 2027`, saying the month and the year once where both ends share them. */
export const periodText = ({ from, to }: Period) => {
  const sameUpTo = (length: number) => from.slice(0, length) === to.slice(0, length);
  if (from === to) return dayText(to);
  if (sameUpTo(7)) return `${Number(from.slice(8))} – ${dayText(to)}`;
  return `${sameUpTo(4) ? shortDayText(from) : dayText(from)} – ${dayText(to)}`;
};
