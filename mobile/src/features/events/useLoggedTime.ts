import { earliestTimeFor, pickedTimeProblem, unitNamedBy, type Trip } from '@outgate/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useYard } from '../../data/cache/useYard';
import { useYardEvents } from '../../data/cache/useYardEvents';
import { useQueue } from '../../data/queue/useQueue';
import { projectYard } from '../../data/queue/yardProjection';
import { now } from '../../services/clock';

/** Tells when a plate was logged as a visitor, if it is still inside. */
export const useVisitorSince = () => {
  const { center, user, tripCache } = useYard();
  const queries = useQueryClient();
  const { view } = useQueue();
  const yardEvents = useYardEvents();
  return (plate: string) => {
    const trips = queries.getQueryData(tripCache.boardQuery(center.id).queryKey) ?? [];
    const known = { centerId: center.id, trips, yardEvents };
    const { units } = projectYard(known, view.getState().byTrip, user.id);
    const visitors = units.filter(({ entry }) => entry);
    return unitNamedBy(plate, visitors)?.since;
  };
};

/** When a trip's unit was logged as a visitor, if it is still inside and can have arrived then. */
export const useLoggedTime = (trip: Trip) => {
  const { timezone } = useYard().center;
  const visitorSince = useVisitorSince();
  // Read once, as the form opens.
  const [time] = useState(() => {
    const since = visitorSince(trip.unit_plate);
    const latest = now();
    const bounds = { earliest: earliestTimeFor(trip, 'arrival', latest), latest, timezone };
    return since && !pickedTimeProblem(since, bounds) ? since : null;
  });
  return time;
};
