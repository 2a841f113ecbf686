import { versionSeenBy } from '../docks.ts';
import { eventFieldProblems, eventFieldsOf } from '../eventFields.ts';
import {
  eventKind,
  eventName,
  isOtherEvent,
  isServerWritten,
  statusesAccepting,
  stepOf,
} from '../eventKinds.ts';
import { earliestTimeFor, notAfter, clampTime } from '../eventTime.ts';
import type { EventFields, Instant, TripEvent, TripRecord } from '../model.ts';
import { invalidInput } from '../refusal.ts';
import { requirePermission } from '../roles.ts';
import { limitFor } from '../stages.ts';
import { lastEventSetting, standingStatusEvents } from '../timeline.ts';
import { requireStatus, requireVersion } from './guards.ts';
import { newEvent } from './newEvent.ts';
import { write, type CommandContext, type EventOutcome } from './outcome.ts';

interface EventHead {
  id: string;
  type_key: string;
  occurred_at?: Instant | null;
  captured_at?: Instant | null;
}

export interface EventEntry extends EventHead, Partial<EventFields> {
  /** The version seen. Status events need it, a send to a dock keeps it, and others ignore it. */
  trip_version?: number | null;
}

/**
 * Adds an event. The order of the checks gives a queued event its most useful refusal: permission,
 * a repeat, the trip's status, `checkedDetails`, then its time.
 */
export const addEvent = (
  record: TripRecord,
  head: EventHead,
  context: CommandContext,
  checkedDetails: (capturedAt: Instant) => Partial<TripEvent>,
): EventOutcome => {
  const { trip, events } = record;
  const { id, type_key } = head;
  const { permission } = eventKind(type_key);
  if (permission) requirePermission(context.actor.role, permission);
  const stored = events.find((event) => event.id === id);
  if (stored) return { changed: false, record, event: stored };
  const sameStep = standingStatusEvents(events).find((event) => event.type_key === type_key);
  requireStatus(trip, statusesAccepting(type_key), eventName(type_key), sameStep?.recorded_by_name);

  const captured_at = notAfter(head.captured_at, context.now);
  const details = checkedDetails(captured_at);
  // The trip's summary leaves out a voided assignment, but nothing can have come before it.
  const assigned_at = lastEventSetting(events, 'assigned')?.occurred_at ?? null;
  const occurred_at = clampTime('occurred_at', head.occurred_at, {
    earliest: earliestTimeFor({ ...trip, assigned_at }, type_key, captured_at),
    latest: captured_at,
    timezone: context.timezone,
  });

  const step = stepOf(type_key);
  const moved = step && { status: step.to, status_since: occurred_at, version: trip.version + 1 };
  const event = newEvent(
    {
      ...details,
      id,
      trip_id: trip.id,
      type_key,
      occurred_at,
      captured_at,
      limit_minutes: step ? limitFor(step.from, context.thresholds) : null,
      trip_version: details.trip_version ?? moved?.version ?? trip.version,
      revision: trip.revision + 1,
    },
    context,
  );
  return { ...write(record, { trip: moved, event }, context), event };
};

/** Checked against the setup at the time of capture, so a later change never fails a queued event. */
const wasActive = (item: { active: boolean; deactivated_at: Instant | null }, at: Instant) =>
  item.active || (item.deactivated_at !== null && at < item.deactivated_at);

export const checkedFields = (entry: EventEntry, capturedAt: Instant, context: CommandContext) => {
  const type = context.event_types.find(({ key }) => key === entry.type_key);
  if (!type) throw invalidInput({ type_key: 'This center has no such event type' });
  if (!wasActive(type, capturedAt)) {
    throw invalidInput({ type_key: `Event type ${type.label} is deactivated` });
  }

  const raises_flag = isOtherEvent(type.key) && (entry.raises_flag ?? type.raises_flag);
  const fields = eventFieldsOf({ ...entry, raises_flag });
  const requires_photo = type.requires_photo && (type.photo_required_at ?? '') <= capturedAt;
  const problems = eventFieldProblems({ key: type.key, requires_photo }, fields);
  if (Object.keys(problems).length > 0) throw invalidInput(problems);
  if (!fields.dock_id) return fields;

  const dock = context.docks.find(({ id }) => id === fields.dock_id);
  if (!dock) throw invalidInput({ dock_id: 'This center has no such dock' });
  if (!wasActive(dock, capturedAt)) {
    throw invalidInput({ dock_id: `Dock ${dock.label} is deactivated` });
  }
  return { ...fields, dock_label: dock.label };
};

export const recordEvent = (record: TripRecord, entry: EventEntry, context: CommandContext) => {
  if (isServerWritten(entry.type_key)) {
    throw invalidInput({ type_key: `${eventName(entry.type_key)} is not recorded as an event` });
  }
  return addEvent(record, entry, context, (capturedAt) => {
    if (stepOf(entry.type_key)) {
      if (typeof entry.trip_version !== 'number') {
        throw invalidInput({ trip_version: 'Trip version is required for this event' });
      }
      requireVersion(record.trip, entry.trip_version);
    }
    const fields = checkedFields(entry, capturedAt, context);
    if (entry.type_key !== 'dock_assigned') return fields;
    const send = { ...entry, captured_at: capturedAt, recorded_by: context.actor.id };
    return { ...fields, trip_version: versionSeenBy(send, record) };
  });
};
