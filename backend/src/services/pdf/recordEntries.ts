import {
  CHANGE_NAMES,
  dayAndClockText,
  eventSummaryText,
  eventName,
  FIELD_NAMES,
  fieldValueText,
  flagWording,
  isBackdated,
  msBetween,
  syncedLate,
  type EventType,
  type FlagClearing,
  type Instant,
  type TripChange,
  type TripEvent,
  type TripRecord,
} from '@outgate/domain';

/** One step of a printed timeline. */
export interface RecordEntry {
  at: Instant;
  revision: number;
  title: string;
  person: string;
  details: string[];
  /** Who voided it, when and why. */
  voiding: string | null;
  photoPaths: string[];
}

const present = (lines: (string | false | null)[]) => lines.flatMap((line) => line || []);

const eventEntry = (event: TripEvent, types: EventType[], timezone: string): RecordEntry => {
  const at = (instant: Instant) => dayAndClockText(instant, timezone);
  const { occurred_at, captured_at, synced_at, voided_at } = event;
  return {
    at: occurred_at,
    revision: event.revision,
    title: eventName(event.type_key, types),
    person: event.recorded_by_name,
    details: present([
      eventSummaryText(event),
      event.note,
      isBackdated(event) && `Backdated: entered ${at(captured_at)}`,
      syncedLate(event) && `Synced late: received ${at(synced_at)}`,
    ]),
    voiding:
      voided_at && `Voided by ${event.voided_by_name}, ${at(voided_at)}: ${event.void_reason}`,
    photoPaths: event.photo_paths,
  };
};

const changeEntry = (change: TripChange, timezone: string): RecordEntry => ({
  at: change.made_at,
  revision: change.revision,
  title: CHANGE_NAMES[change.kind],
  person: change.made_by_name,
  details: present([
    ...change.fields.map(
      ({ field, from, to }) =>
        `${FIELD_NAMES[field]}: ${fieldValueText(field, from, timezone)} → ${fieldValueText(field, to, timezone)}`,
    ),
    change.reason && `Reason: ${change.reason}`,
  ]),
  voiding: null,
  photoPaths: [],
});

const clearingEntry = (clearing: FlagClearing, revision: number): RecordEntry => ({
  at: clearing.cleared_at,
  revision,
  title: 'Flag cleared',
  person: clearing.cleared_by_name,
  details: [flagWording(clearing), `Reason: ${clearing.reason}`],
  voiding: null,
  photoPaths: [],
});

export const recordEntries = (
  { trip, events, changes, clearings }: TripRecord,
  types: EventType[],
  timezone: string,
) =>
  [
    ...events.map((event) => eventEntry(event, types, timezone)),
    ...changes.map((change) => changeEntry(change, timezone)),
    ...clearings.map((clearing) => clearingEntry(clearing, trip.revision)),
  ].sort((a, b) => msBetween(b.at, a.at) || a.revision - b.revision);
