import { eventFieldsOf } from '../eventFields.ts';
import type { Actor, Instant, TripEvent } from '../model.ts';

type Essentials = Pick<
  TripEvent,
  'id' | 'trip_id' | 'type_key' | 'occurred_at' | 'trip_version' | 'revision'
>;

interface Recording {
  actor: Actor;
  now: Instant;
}

/** What every event starts as, with or without a trip: live, by this person, and empty. */
export const blankEvent = ({ actor, now }: Recording) => ({
  captured_at: now,
  synced_at: now,
  recorded_by: actor.id,
  recorded_by_name: actor.name,
  ...eventFieldsOf({}),
  dock_label: null,
  voided: false,
  void_reason: null,
  voided_at: null,
  voided_by: null,
  voided_by_name: null,
});

/** An event of a trip, with whatever is not given left empty. */
export const newEvent = (
  given: Essentials & Partial<TripEvent>,
  recording: Recording,
): TripEvent => ({
  ...blankEvent(recording),
  billing: null,
  limit_minutes: null,
  ...given,
});
