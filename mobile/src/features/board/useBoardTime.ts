import { isLate, isOnBoard, minuteOf, type Threshold, type Trip } from '@outgate/domain';
import { useNow } from '../../data/cache/useNow';

/** The time for Board. It rerenders only when the minute changes, or a trip becomes late or leaves. */
export const useBoardTime = (trips: Trip[] = [], thresholds: Threshold[] = []) => {
  useNow((time) => {
    const turned = trips.filter((trip) => isLate(trip, thresholds, time) || !isOnBoard(trip, time));
    return `${minuteOf(time)} ${turned.length}`;
  });
  return useNow.getState();
};
