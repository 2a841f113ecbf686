import { earliestTimeFor, pickedTimeProblem, unitNamedBy, type Trip } from '@outgate/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useYard } from '../../data/cache/useYard';
import { useYardEvents } from '../../data/cache/useYardEvents';
import { useQueue } from '../../data/queue/useQueue';
import { projectYard } from '../../data/queue/yardProjection';
import { now } from '../../services/clock';

/** When a trip's unit was logged as a visitor, if it is still inside and can have arrived then. */
export const useLoggedTime = (trip: Trip) => {
  const { center, user, tripCache } = useYard();
  const queries = useQueryClient();
  const { view } = useQueue();
  const yardEvents = useYardEvents();
  // Read once, as the form opens.
  const [time] = useState(() => {
    const trips = queries.getQueryData(tripCache.boardQuery(center.id).queryKey) ?? [];
    const known = { centerId: center.id, trips, yardEvents };
    const { units } = projectYard(known, view.getState().byTrip, user.id);
    const visitors = units.filter(({ entry }) => entry);
    const visitor = unitNamedBy(trip.unit_plate, visitors);
    const latest = now();
    const bounds = {
      earliest: earliestTimeFor(trip, 'arrival', latest),
      latest,
      timezone: center.timezone,
    };
    return visitor && !pickedTimeProblem(visitor.since, bounds) ? visitor.since : null;
  });
  return time;
};
