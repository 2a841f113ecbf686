import { eventFieldsOf } from '../eventFields.ts';
import type { Actor, Instant, TripEvent } from '../model.ts';

type Essentials = Pick<
  TripEvent,
  'id' | 'trip_id' | 'type_key' | 'occurred_at' | 'trip_version' | 'revision'
>;

/** A live event by this person, with whatever is not given left empty. */
export const newEvent = (
  given: Essentials & Partial<TripEvent>,
  { actor, now }: { actor: Actor; now: Instant },
): TripEvent => ({
  captured_at: now,
  synced_at: now,
  recorded_by: actor.id,
  recorded_by_name: actor.name,
  ...eventFieldsOf({}),
  dock_label: null,
  billing: null,
  limit_minutes: null,
  voided: false,
  void_reason: null,
  voided_at: null,
  voided_by: null,
  voided_by_name: null,
  ...given,
});
