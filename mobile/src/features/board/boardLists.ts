import {
  isLate,
  isOnBoard,
  isOpen,
  isOverdue,
  type Flag,
  type Instant,
  type Threshold,
  type Trip,
  type UnitInside,
} from '@outgate/domain';

export const BOARD_FILTERS = ['all', 'overdue', 'late', 'flagged', 'inside'] as const;

export type BoardFilter = (typeof BOARD_FILTERS)[number];

/** A flagged event with no trip, stored or still queued. */
export interface FlaggedEvent {
  id: string;
  plate: string | null;
  flag: Flag;
}

interface WholeYard {
  trips: readonly Trip[];
  units: UnitInside[];
  flaggedEvents: FlaggedEvent[];
}

// Instants sort as text. The code settles a tie, so that cards never swap places on a refresh.
const sortKey = ({ status, planned_load_at, status_since, code }: Trip) =>
  (status === 'assigned' ? planned_load_at : status_since) + code;

/** Within a status: the first due or the longest wait first, and of closed trips the latest. */
const inBoardOrder = (trips: readonly Trip[]) => {
  const sorted = trips
    .map((trip) => ({ trip, key: sortKey(trip) }))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ trip }) => trip);
  const closed = sorted.filter(({ status }) => !isOpen(status));
  return [...sorted.filter(({ status }) => isOpen(status)), ...closed.reverse()];
};

/** What each of Board's filters holds at this moment. */
export const boardLists = (
  { trips, units, flaggedEvents }: WholeYard,
  thresholds: readonly Threshold[],
  now: Instant,
) => {
  const ordered = inBoardOrder(trips);
  const all = ordered.filter((trip) => isOnBoard(trip, now));
  const overdue = all.filter((trip) => isOverdue(trip, now));
  const late = all
    .filter((trip) => isLate(trip, thresholds, now))
    .sort((a, b) => Number(b.inside) - Number(a.inside));
  const flagged = ordered.filter(({ flags }) => flags.length > 0);
  const counts: Record<BoardFilter, number> = {
    all: all.length,
    overdue: overdue.length,
    late: late.length,
    flagged: flagged.length + flaggedEvents.length,
    inside: units.length,
  };
  return { all, overdue, late, flagged, flaggedEvents, units, counts };
};

export type BoardLists = ReturnType<typeof boardLists>;
