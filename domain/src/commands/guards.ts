import type { Trip } from '../model.ts';
import { Refusal, TRIP_IS_CANCELLED } from '../refusal.ts';
import { STATUS_NAMES, type TripStatus } from '../statuses.ts';

/** Refuses `what` unless the trip is in one of these statuses. */
export const requireStatus = (trip: Trip, allowed: readonly TripStatus[], what: string) => {
  if (allowed.includes(trip.status)) return;
  if (trip.status === 'cancelled') throw new Refusal('trip_closed', TRIP_IS_CANCELLED);
  if (trip.status === 'departed') throw new Refusal('trip_closed', 'Trip has already departed');
  const needed = allowed.map((status) => STATUS_NAMES[status]).join(' or ');
  throw new Refusal(
    'invalid_transition',
    `${what} needs the trip to be ${needed}, but it is ${STATUS_NAMES[trip.status]}`,
  );
};

export const requireVersion = (trip: Trip, seen: number) => {
  if (seen !== trip.version) {
    throw new Refusal('version_mismatch', 'Trip has changed since you last saw it');
  }
};
