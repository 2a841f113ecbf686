import type { Trip } from '../model.ts';
import { Refusal, TRIP_IS_CANCELLED } from '../refusal.ts';
import { STATUS_NAMES, type TripStatus } from '../statuses.ts';

/** Refuses `what` unless the trip is in one of these statuses, naming anyone who did it first. */
export const requireStatus = (
  trip: Trip,
  allowed: readonly TripStatus[],
  what: string,
  doneBy?: string,
) => {
  if (allowed.includes(trip.status)) return;
  if (trip.status === 'cancelled') throw new Refusal('trip_closed', TRIP_IS_CANCELLED);
  const repeat = doneBy && `${what} was already recorded by ${doneBy}`;
  if (trip.status === 'departed') {
    throw new Refusal('trip_closed', repeat ?? 'Trip has already departed');
  }
  const needed = allowed.map((status) => STATUS_NAMES[status]).join(' or ');
  throw new Refusal(
    'invalid_transition',
    repeat ?? `${what} needs the trip to be ${needed}, but it is ${STATUS_NAMES[trip.status]}`,
  );
};

export const requireVersion = (trip: Trip, seen: number) => {
  if (seen !== trip.version) {
    throw new Refusal('version_mismatch', 'Trip has changed since you last saw it');
  }
};
