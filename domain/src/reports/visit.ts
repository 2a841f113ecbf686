import type { Instant, Trip } from '../model.ts';
import { visitStart, type Visit } from '../stages.ts';
import { isOpen } from '../statuses.ts';
import { minutesBetween } from '../time.ts';

/**
 * The instant that decides which day a trip counts on. A Departed trip keeps it even if its
 * departure is voided.
 */
export const countedAt = (trip: Pick<Trip, 'status' | 'status_since'>, now: Instant) =>
  isOpen(trip.status) ? now : trip.status_since;

/** Minutes from planned loading to arrival: on time at zero, and negative when early. */
export const arrivalDelay = (trip: Visit) => {
  const start = visitStart(trip);
  return start ? minutesBetween(trip.planned_load_at, start) : null;
};

export const minutesOnSite = (trip: Visit) => {
  const start = visitStart(trip);
  return start && trip.departed_at ? minutesBetween(start, trip.departed_at) : null;
};
