import { eventName, isOtherEvent } from '../eventKinds.ts';
import { clampTime, notAfter } from '../eventTime.ts';
import { flagRaisedBy } from '../flags.ts';
import type { YardEvent } from '../model.ts';
import { invalidInput } from '../refusal.ts';
import { SIGHTING_KEYS, visitorStayOf } from '../stays.ts';
import { clearingOf } from './clearing.ts';
import { blankEvent } from './newEvent.ts';
import type { CommandContext } from './outcome.ts';
import { checkedFields, type EventEntry } from './recording.ts';
import { voidedCopy } from './voiding.ts';

export interface YardEventEntry extends Omit<EventEntry, 'trip_version'> {
  center_id: string;
}

/** A new event with no trip. Anyone may record one, of any "other" type. */
export const newYardEvent = (entry: YardEventEntry, context: CommandContext): YardEvent => {
  const { id, center_id, type_key } = entry;
  if (!isOtherEvent(type_key)) {
    throw invalidInput({ type_key: `${eventName(type_key)} needs a trip` });
  }
  const captured_at = notAfter(entry.captured_at, context.now);
  const fields = checkedFields(entry, captured_at, context);
  if (SIGHTING_KEYS.includes(type_key) && !fields.seen?.unit_plate) {
    throw invalidInput({ seen: 'Plate is required' });
  }
  const bounds = { earliest: undefined, latest: captured_at, timezone: context.timezone };
  const event = {
    ...blankEvent(context),
    ...fields,
    id,
    trip_id: null,
    center_id,
    type_key,
    occurred_at: clampTime('occurred_at', entry.occurred_at, bounds),
    captured_at,
    revision: 1,
  };
  const flag = flagRaisedBy(event, context.event_types);
  return { ...event, ...visitorStayOf(event), flags: flag ? [flag] : [], clearings: [] };
};

/** Gives an event's next revision, or undefined for a repeat, which leaves nothing to store. */
export type YardEventChange = (
  target: YardEvent,
  reason: string,
  context: Pick<CommandContext, 'actor' | 'now'>,
) => YardEvent | undefined;

export const voidedYardEvent: YardEventChange = (target, reason, context) => {
  const event = voidedCopy(target, reason, context);
  return event && { ...event, ...visitorStayOf(event), flags: [], revision: target.revision + 1 };
};

export const clearedYardEvent: YardEventChange = (target, reason, context) => {
  const clearing = clearingOf(target, { id: target.id, reason }, context);
  return clearing && { ...target, flags: [], clearings: [clearing], revision: target.revision + 1 };
};
