import { sealsAfter, statusesAccepting, stepOf, stepsSkipped, type Trip } from '@outgate/domain';
import type { PendingOp } from './pendingOp';

const tripAfter = (trip: Trip, { payload, dock_label, state }: PendingOp): Trip => {
  const { type_key, occurred_at, dock_id, pallet_count, trip_version } = payload;
  const fits = statusesAccepting(type_key).includes(trip.status);
  // A skip that the server has refused says nothing about where the trip is.
  const skipsAhead = state === 'pending' && stepsSkipped(trip.status, type_key) > 0;
  if (!fits && !skipsAhead) return trip;

  const step = stepOf(type_key);
  return {
    ...trip,
    ...(trip.status !== 'departed' && sealsAfter(trip, payload)),
    ...(dock_id && { dock_id, dock_label }),
    ...(pallet_count && { pallet_count }),
    ...(step && {
      status: step.to,
      status_since: occurred_at,
      [`${step.to}_at`]: occurred_at,
      version: (trip_version ?? trip.version) + 1,
    }),
  };
};

/** A trip as if its queued events had gone through. Those that it already shows are passed over. */
export const projectTrip = (trip: Trip, tripOps: readonly PendingOp[]) =>
  tripOps.reduce(tripAfter, trip);

/** The version that a new event should expect of a projected trip: one more for each step skipped. */
export const expectedVersion = (projected: Trip, typeKey: string) =>
  stepOf(typeKey) ? projected.version + Math.max(0, stepsSkipped(projected.status, typeKey)) : null;
