import { whoIsInside, type Trip, type UnsentEvent, type YardEvent } from '@outgate/domain';
import { keptWithNoTrip } from './handOver';
import type { QueueView } from './opStore';
import { hasTrip, type PendingOp } from './pendingOp';
import { countedOn, projectTrip, type ProjectedTrip } from './projection';

/** A center's Board as the server last gave it. */
interface KnownYard {
  centerId: string;
  trips: readonly Trip[];
  yardEvents: readonly YardEvent[];
}

const eventOf = ({ id, payload }: PendingOp) => ({ ...payload, id });

/** A queued event as it would be with no trip. */
export const asYardOp = (op: PendingOp): PendingOp =>
  hasTrip(op) ? { ...op, ...keptWithNoTrip(op, op.owner) } : op;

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
  const listed = new Set<string | null>(trips.map(({ id }) => id));
  // A unit that came in under a trip that has left Board, as by being cancelled, is still here.
  const withNoTrip = [...byTrip]
    .flatMap(([tripId, ops]) => (listed.has(tripId) ? [] : ops))
    .filter(({ center_id }) => center_id === centerId)
    .filter(({ state, trip, owner }) => state === 'pending' || (!trip && owner.id === userId))
    .map((op) => ({ event: eventOf(asYardOp(op)) }));
  const projected = trips.map((trip): ProjectedTrip =>
    byTrip.has(trip.id) ? { ...projectTrip(trip, opsOf(trip.id), userId), projected: true } : trip,
  );
  return whoIsInside(projected, yardEvents, [...onTrips, ...withNoTrip]);
};
