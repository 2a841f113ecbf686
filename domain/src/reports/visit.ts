import type { Instant, Trip } from '../model.ts';
import { isOpen } from '../statuses.ts';
import { minutesBetween } from '../time.ts';

/**
 * The instant that decides which day a trip counts on. A Departed trip keeps it even if its
 * departure is voided.
 */
export const countedAt = (trip: Pick<Trip, 'status' | 'status_since'>, now: Instant) =>
  isOpen(trip.status) ? now : trip.status_since;

/** Minutes from planned loading to arrival: on time at zero, and negative when early. */
export const arrivalDelay = (trip: Pick<Trip, 'planned_load_at' | 'arrived_at'>) =>
  trip.arrived_at ? minutesBetween(trip.planned_load_at, trip.arrived_at) : null;

export const minutesOnSite = (trip: Pick<Trip, 'arrived_at' | 'departed_at'>) =>
  trip.arrived_at && trip.departed_at ? minutesBetween(trip.arrived_at, trip.departed_at) : null;
