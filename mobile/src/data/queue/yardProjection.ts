import { whoIsInside, type Trip, type UnsentEvent, type YardEvent } from '@outgate/domain';
import { keptWithNoTrip } from './handOver';
import type { QueueView } from './opStore';
import { hasTrip, type PendingOp } from './pendingOp';
import { countedOn, tripAfter, type ProjectedTrip } from './projection';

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

const projectionOf = (from: Trip, ops: PendingOp[], userId?: string) => {
  let trip = from;
  const unsent = countedOn(from.status, ops, userId).map((op): UnsentEvent => ({
    event: eventOf(op),
    trip: (trip = tripAfter(trip, op)),
  }));
  const projected: ProjectedTrip = { ...trip, projected: true };
  return { from, userId, projected, unsent };
};

/** Kept by a trip's ops, so that one more event reprojects, and redraws, only its own trip. */
const projections = new WeakMap<PendingOp[], ReturnType<typeof projectionOf>>();

/** Every unit in the yard, and Board's trips, as if the whole queue had gone through. */
export const projectYard = (
  { centerId, trips, yardEvents }: KnownYard,
  byTrip: QueueView['byTrip'],
  userId?: string,
) => {
  const onTrips: UnsentEvent[] = [];
  const projected = trips.map((trip): ProjectedTrip => {
    const ops = byTrip.get(trip.id);
    if (!ops) return trip;
    let known = projections.get(ops);
    if (known?.from !== trip || known.userId !== userId) known = projectionOf(trip, ops, userId);
    projections.set(ops, known);
    onTrips.push(...known.unsent);
    return known.projected;
  });
  const listed = new Set<string | null>(trips.map(({ id }) => id));
  // A unit that came in under a trip that has left Board, as by being cancelled, is still here.
  const withNoTrip = [...byTrip]
    .flatMap(([tripId, ops]) => (listed.has(tripId) ? [] : ops))
    .filter(({ center_id }) => center_id === centerId)
    .filter(({ state, trip, owner }) => state === 'pending' || (!trip && owner.id === userId))
    .map((op) => ({ event: eventOf(asYardOp(op)) }));
  return whoIsInside(projected, yardEvents, [...onTrips, ...withNoTrip]);
};
