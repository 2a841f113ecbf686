import { isLate, isOnBoard, minuteOf, type Threshold, type Trip } from '@outgate/domain';
import { useNow } from '../../data/cache/useNow';

/** The time for Board, which it redraws for only as the minute turns, or a trip turns late or old. */
export const useBoardTime = (trips: Trip[] = [], thresholds: Threshold[] = []) => {
  useNow((time) => {
    const turned = trips.filter((trip) => isLate(trip, thresholds, time) || !isOnBoard(trip, time));
    return `${minuteOf(time)} ${turned.length}`;
  });
  return useNow.getState();
};
