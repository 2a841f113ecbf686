import { whoIsInside, type Trip, type UnsentEvent, type YardEvent } from '@outgate/domain';
import type { QueueView } from './opStore';
import type { PendingOp } from './pendingOp';
import { countedOn, projectTrip } from './projection';

/** A center's Board as the server last gave it. */
interface KnownYard {
  centerId: string;
  trips: readonly Trip[];
  yardEvents: readonly YardEvent[];
}

const eventOf = ({ id, payload }: PendingOp) => ({ ...payload, id });

/** Every unit in the yard, and Board's trips, as if the whole queue had gone through. */
export const projectYard = (
  { centerId, trips, yardEvents }: KnownYard,
  byTrip: QueueView['byTrip'],
  userId?: string,
) => {
  const opsOf = (tripId: string | null) => byTrip.get(tripId) ?? [];
  const onTrips = trips.flatMap((trip) =>
    countedOn(trip.status, opsOf(trip.id), userId).map((op, at, counted): UnsentEvent => ({
      event: eventOf(op),
      trip: projectTrip(trip, counted.slice(0, at + 1), userId),
    })),
  );
  const withNoTrip = opsOf(null)
    .filter(({ center_id }) => center_id === centerId)
    .filter(({ state, owner }) => state === 'pending' || owner.id === userId)
    .map((op) => ({ event: eventOf(op) }));
  const projected = trips.map((trip) => projectTrip(trip, opsOf(trip.id), userId));
  return whoIsInside(projected, yardEvents, [...onTrips, ...withNoTrip]);
};
