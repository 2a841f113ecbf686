import {
  STATUS_NAMES,
  YARD_STATUSES,
  isLate,
  isOnBoard,
  type Instant,
  type Threshold,
  type Trip,
  type YardStatus,
} from '@outgate/domain';

export type BoardFilter = 'all' | 'late' | 'flagged';

export interface BoardGroup {
  status: YardStatus;
  trips: Trip[];
  lateCount: number;
}

// Instants sort as text. The code settles a tie, so that cards never swap places on a refresh.
const longestWaitFirst = (a: Trip, b: Trip) =>
  a.status_since + a.code < b.status_since + b.code ? -1 : 1;

/** What Board shows at this moment: a group for each status, and how many trips each filter has. */
export const boardGroups = (
  trips: readonly Trip[],
  thresholds: readonly Threshold[],
  filter: BoardFilter,
  now: Instant,
) => {
  const all = trips.filter((trip) => isOnBoard(trip, now)).sort(longestWaitFirst);
  const late = all.filter((trip) => isLate(trip, thresholds, now));
  const flagged = all.filter((trip) => trip.seal_mismatch);
  const shown = { all, late, flagged }[filter];

  const groups = YARD_STATUSES.map((status): BoardGroup => {
    const inStatus = shown.filter((trip) => trip.status === status);
    return {
      status,
      // Departed trips have no wait, so the latest departure comes first.
      trips: status === 'departed' ? inStatus.reverse() : inStatus,
      lateCount: inStatus.filter((trip) => late.includes(trip)).length,
    };
  });
  return { groups, counts: { all: all.length, late: late.length, flagged: flagged.length } };
};

/** A group as a screen reader says it: "Arrived: 4, 1 late". */
export const groupText = ({ status, trips, lateCount }: BoardGroup) =>
  `${STATUS_NAMES[status]}: ${trips.length}${lateCount > 0 ? `, ${lateCount} late` : ''}`;
