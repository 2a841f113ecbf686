import { isLate, isOnBoard, isOverdue, minuteOf, type Threshold, type Trip } from '@outgate/domain';
import { useCallback } from 'react';
import { useNow } from '../../data/cache/useNow';

const NONE: Threshold[] = [];

/**
 * The time for Board. It rerenders only when the minute changes, or a trip becomes late or overdue,
 * or leaves.
 */
export const useBoardTime = (trips: Trip[], thresholds: Threshold[] = NONE) => {
  useNow(
    useCallback(
      (time: string) => {
        const late = trips.filter((trip) => isLate(trip, thresholds, time));
        const due = trips.filter((trip) => isOverdue(trip, time) || !isOnBoard(trip, time));
        return `${minuteOf(time)} ${late.length} ${due.length}`;
      },
      [trips, thresholds],
    ),
  );
  return useNow.getState();
};
