import {
  isLate,
  isOnBoard,
  isOverdue,
  minuteOf,
  type Instant,
  type Threshold,
  type Trip,
} from '@outgate/domain';
import { useMemo } from 'react';
import { useNow } from '../../data/cache/useNow';

const NONE: Threshold[] = [];

/** Gives a selector whose time moves on only when that changes what Board shows. */
const boardClock = (trips: Trip[], thresholds: Threshold[]) => {
  const stateAt = (time: Instant) => {
    const late = trips.filter((trip) => isLate(trip, thresholds, time));
    const due = trips.filter((trip) => isOverdue(trip, time) || !isOnBoard(trip, time));
    return `${minuteOf(time)} ${late.length} ${due.length}`;
  };
  let last = { checkedAt: '', state: '', time: '' };
  return (time: Instant) => {
    if (time === last.checkedAt) return last.time;
    const state = stateAt(time);
    last = { checkedAt: time, state, time: state === last.state ? last.time : time };
    return last.time;
  };
};

/**
 * The time for Board. It rerenders only when the minute changes, or a trip becomes late or overdue,
 * or leaves.
 */
export const useBoardTime = (trips: Trip[], thresholds: Threshold[] = NONE) =>
  useNow(useMemo(() => boardClock(trips, thresholds), [trips, thresholds]));
