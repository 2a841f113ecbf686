import { exceeds, isOverdue, limitFor, minutesInStatus, type Trip } from '@outgate/domain';
import { useNow } from '../../data/cache/useNow';
import { useYardSetup } from '../../data/cache/useYardSetup';

/** A trip's ticking minutes in its status, against the center's limit. Redraws once a minute. */
export const useWait = (trip: Trip) => {
  const limit = limitFor(trip.status, useYardSetup().data?.thresholds ?? []);
  const minutes = useNow((now) => minutesInStatus(trip, now));
  const overdue = useNow((now) => isOverdue(trip, now));
  return { minutes, limit, late: exceeds(minutes, limit), overdue };
};

export type Wait = ReturnType<typeof useWait>;
