import { OPEN_STATUSES } from '../statuses.ts';
import { addedCounts, sumOf } from './statistics.ts';
import { MOST_LISTED, longestFirst, type PeriodTallies } from './tallies.ts';

const joined = <Item>(
  listings: { total: number; items: Item[] }[],
  ordered = (items: Item[]) => items,
) => ({
  total: sumOf(listings, 'total'),
  items: ordered(listings.flatMap(({ items }) => items)).slice(0, MOST_LISTED.trips),
});

/** The tallies of a period, from those of its parts, earliest first. */
export const addTallies = (parts: readonly PeriodTallies[]): PeriodTallies => {
  const each = <Key extends keyof PeriodTallies>(key: Key) => parts.map((part) => part[key]);
  return {
    visits: each('visits').flat(),
    billed: each('billed').flat(),
    stage_minutes: Object.fromEntries(
      OPEN_STATUSES.map((stage) => [
        stage,
        addedCounts(each('stage_minutes').map((stages) => stages[stage] ?? {})),
      ]),
    ),
    departures_by_day: addedCounts(each('departures_by_day')),
    events_by_type: addedCounts(each('events_by_type')),
    late_now_by_stage: addedCounts(each('late_now_by_stage')),
    over_limit_by_stage: addedCounts(each('over_limit_by_stage')),
    late_now: joined(each('late_now'), longestFirst),
    over_limit: joined(each('over_limit'), longestFirst),
    flagged: joined(each('flagged').reverse()),
  };
};
