import { flagsAfter } from '../flags.ts';
import type {
  Actor,
  Billing,
  FieldChange,
  FlagClearing,
  Instant,
  Trip,
  TripChange,
  TripEvent,
  TripRecord,
  YardSetup,
} from '../model.ts';
import { lastPlacedAt, withTripStay } from '../stays.ts';
import { summarize } from '../summary.ts';
import { inTimelineOrder } from '../timeline.ts';

/** Who asks, when and where. The setup need only hold the dock and type that the command names. */
export interface CommandContext extends YardSetup {
  actor: Actor;
  now: Instant;
  timezone: string;
}

export interface Outcome {
  record: TripRecord;
  /** False for a repeat, which leaves nothing to store. */
  changed: boolean;
  /** The event that was added or altered, or the stored one that a repeat names. */
  event?: TripEvent;
  /** The edit, cancellation or correction that was added. */
  change?: TripChange;
  clearing?: FlagClearing;
}

export interface EventOutcome extends Outcome {
  event: TripEvent;
}

interface Write {
  trip?: Partial<Trip>;
  event?: TripEvent;
  change?: Pick<TripChange, 'kind' | 'reason' | 'fields'>;
  clearing?: FlagClearing;
}

export const billingOf = ({ id, trip_id, recorded_by, billing }: TripEvent): Billing | null =>
  billing && { id, trip_id, recorded_by, ...billing };

export const liveBilling = (events: readonly TripEvent[]) => {
  const event = events.find(({ billing, voided }) => billing && !voided);
  return event ? billingOf(event) : null;
};

/**
 * The last step of every accepted command: adds the write to the record, and recomputes the
 * summary and the flags.
 */
export const write = (
  record: TripRecord,
  { trip: fields, event, change: made, clearing }: Write,
  { actor, now, event_types }: CommandContext,
): Outcome => {
  const revision = record.trip.revision + 1;
  const events = event
    ? inTimelineOrder([...record.events.filter(({ id }) => id !== event.id), event])
    : record.events;
  const change = made && {
    ...made,
    revision,
    made_at: now,
    made_by: actor.id,
    made_by_name: actor.name,
  };
  const summary = summarize(events, { ...record.trip, ...fields });
  // An event keeps the label that its dock had then. A trip still at that dock follows a renaming.
  if (summary.dock_id === record.trip.dock_id) summary.dock_label = record.trip.dock_label;
  const written = {
    trip: withTripStay(
      { ...record.trip, ...fields, ...summary, revision, updated_at: now },
      lastPlacedAt(events),
    ),
    events,
    changes: change ? [...record.changes, change] : record.changes,
    clearings: clearing ? [...record.clearings, clearing] : record.clearings,
    billing: liveBilling(events),
  };
  written.trip.flags = flagsAfter(record, written, event_types);
  return { changed: true, event, change, clearing, record: written };
};

type Values = Partial<Record<FieldChange['field'], FieldChange['to']>>;

/** The fields that `wanted` gives another value. One left undefined is not being changed. */
export const differences = (current: Values, wanted: Values): FieldChange[] =>
  (Object.keys(wanted) as FieldChange['field'][]).flatMap((field) => {
    const [from = null, to] = [current[field], wanted[field]];
    return to === undefined || to === from ? [] : [{ field, from, to }];
  });

export const newValues = (changes: FieldChange[]) =>
  Object.fromEntries(changes.map(({ field, to }) => [field, to]));
