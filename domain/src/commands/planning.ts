import { clampTime } from '../eventTime.ts';
import type { Instant, Trip, TripRecord } from '../model.ts';
import { planOf, type PlanEntry, type TripPlan } from '../planFields.ts';
import { requirePermission } from '../roles.ts';
import { OPEN_STATUSES, isEditable, type OpenStatus } from '../statuses.ts';
import { summarize } from '../summary.ts';
import { requireStatus, requireVersion } from './guards.ts';
import { newEvent } from './newEvent.ts';
import {
  differences,
  newValues,
  write,
  type CommandContext,
  type EventOutcome,
  type Outcome,
} from './outcome.ts';

export interface TripOpening extends PlanEntry {
  id: string;
  /** The id for its `trip_assigned` event. */
  event_id: string;
  center_id: string;
  code: string;
  assigned_at?: Instant | null;
}

/** A new trip in Assigned, with its automatic first event. */
export const openTrip = (
  { id, event_id, center_id, code, assigned_at, ...plan }: TripOpening,
  context: Pick<CommandContext, 'actor' | 'now' | 'timezone'>,
): EventOutcome => {
  const { actor, now, timezone } = context;
  requirePermission(actor.role, 'planTrips');
  const bounds = { earliest: undefined, latest: now, timezone };
  const occurred_at = clampTime('assigned_at', assigned_at, bounds);
  const event = newEvent(
    {
      id: event_id,
      trip_id: id,
      type_key: 'trip_assigned',
      occurred_at,
      trip_version: 1,
      revision: 1,
    },
    context,
  );
  const trip: Trip = {
    ...planOf(plan),
    id,
    center_id,
    code,
    status: 'assigned',
    status_since: occurred_at,
    ...summarize([event], { status: 'assigned', cancelled_from: null }),
    flags: [],
    cancelled_at: null,
    cancel_reason: null,
    cancelled_from: null,
    stay: null,
    created_by: actor.id,
    created_at: now,
    updated_at: now,
    version: 1,
    revision: 1,
  };
  return {
    changed: true,
    event,
    record: { trip, events: [event], changes: [], clearings: [], billing: null },
  };
};

export const editTrip = (
  record: TripRecord,
  { version, ...wanted }: Partial<TripPlan> & { version: number },
  context: CommandContext,
): Outcome => {
  requirePermission(context.actor.role, 'planTrips');
  requireStatus(record.trip, OPEN_STATUSES.filter(isEditable), 'Editing');
  requireVersion(record.trip, version);
  const fields = differences(record.trip, wanted);
  if (fields.length === 0) return { changed: false, record };
  const trip = { ...newValues(fields), version: version + 1 };
  return write(record, { trip, change: { kind: 'edit', reason: null, fields } }, context);
};

interface Cancellation {
  reason: string;
  /** Left out, the unit stays wherever the gate last recorded it. */
  still_here?: boolean | null;
  /** The id for its exit, if it turns out to have left. */
  event_id: string;
}

/** An exit that the gate missed. As an event, it shows on the timeline and can be voided. */
const missedExit = ({ trip }: TripRecord, id: string, context: CommandContext) =>
  newEvent(
    {
      id,
      trip_id: trip.id,
      type_key: 'gate:exit',
      occurred_at: context.now,
      note: 'Had left when the trip was cancelled',
      trip_version: trip.version + 1,
      revision: trip.revision + 1,
    },
    context,
  );

export const cancelTrip = (
  record: TripRecord,
  { reason, still_here, event_id }: Cancellation,
  context: CommandContext,
): Outcome => {
  requirePermission(context.actor.role, 'planTrips');
  requireStatus(record.trip, OPEN_STATUSES, 'Cancelling');
  const trip: Partial<Trip> = {
    status: 'cancelled',
    status_since: context.now,
    cancelled_at: context.now,
    cancel_reason: reason,
    cancelled_from: record.trip.status as OpenStatus,
    version: record.trip.version + 1,
  };
  const hasLeft = record.trip.inside && still_here === false;
  const event = hasLeft ? missedExit(record, event_id, context) : undefined;
  return write(
    record,
    { trip, event, change: { kind: 'cancellation', reason, fields: [] } },
    context,
  );
};
