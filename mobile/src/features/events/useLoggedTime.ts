import { earliestTimeFor, pickedTimeProblem, unitNamedBy, type Trip } from '@outgate/domain';
import { useState } from 'react';
import { useYard } from '../../data/cache/useYard';
import { useYardEvents } from '../../data/cache/useYardEvents';
import { useQueue } from '../../data/queue/useQueue';
import { projectYard } from '../../data/queue/yardProjection';
import { now } from '../../services/clock';

/** When a trip's unit was logged as a visitor, if it is still inside and can have arrived then. */
export const useLoggedTime = (trip: Trip) => {
  const { center, user } = useYard();
  const { view } = useQueue();
  const yardEvents = useYardEvents();
  // Read once, as the form opens.
  const [time] = useState(() => {
    const known = { centerId: center.id, trips: [], yardEvents };
    const visitor = unitNamedBy(
      trip.unit_plate,
      projectYard(known, view.getState().byTrip, user.id).units,
    );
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
