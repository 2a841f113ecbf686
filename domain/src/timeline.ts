import { statusSetBy } from './eventKinds.ts';
import type { TripEvent } from './model.ts';
import type { TripStatus } from './statuses.ts';
import { msBetween } from './time.ts';

/** By when they happened, then by the order stored. */
export const inTimelineOrder = (events: readonly TripEvent[]) =>
  [...events].sort((a, b) => msBetween(b.occurred_at, a.occurred_at) || a.revision - b.revision);

/** A trip's live status events, plus its assignment even when that is voided. */
export const standingStatusEvents = (events: readonly TripEvent[]) =>
  events.filter(
    (event) => statusSetBy(event.type_key) && (!event.voided || event.type_key === 'trip_assigned'),
  );

/** The event that last put the trip in a status, voided since or not. */
export const lastEventSetting = (events: readonly TripEvent[], status: TripStatus) =>
  events
    .filter((event) => statusSetBy(event.type_key) === status)
    .sort((a, b) => a.revision - b.revision)
    .at(-1);
