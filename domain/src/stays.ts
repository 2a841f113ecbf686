import { STEPS } from './eventKinds.ts';
import type { Instant, Stay, Trip, TripEvent, TripRecord, YardEvent } from './model.ts';
import { presenceOf } from './presence.ts';
import { plateOf } from './seenUnit.ts';
import { matchKey } from './text.ts';
import { latestOf, msBetween } from './time.ts';

// The rules between records: how one trip or event with no trip ends the stay of another.

export type YardRecord = TripRecord | YardEvent;

/** The part of a record that has its id, its center and its stay. */
export const headOf = (record: YardRecord) => ('trip' in record ? record.trip : record);

/** An event as these rules need it, whether it is stored or still queued. */
export type CapturedEvent = Pick<TripEvent, 'id' | 'type_key' | 'occurred_at' | 'captured_at'> &
  Partial<Pick<TripEvent, 'seen' | 'dock_id' | 'note' | 'voided'>>;

/** A live event that shows where a plate was. */
export interface Sighting extends Pick<TripEvent, 'type_key' | 'captured_at' | 'dock_id'> {
  /** The id of its trip, or its own if it has none. */
  recordId: string;
  plate: string;
}

export const SIGHTING_KEYS: string[] = [
  ...STEPS.map(({ key }) => key),
  'gate:entry',
  'gate:exit',
  'yard:present',
];

/** `trip` is the event's trip, with that event counted. */
export const sightingsBy = (
  { id, type_key, captured_at, dock_id = null, seen, voided }: CapturedEvent,
  trip?: Pick<Trip, 'id' | 'unit_plate' | 'seen'>,
): Sighting[] => {
  const plate = trip ? plateOf(trip) : seen?.unit_plate;
  if (!plate || voided || !SIGHTING_KEYS.includes(type_key)) return [];
  return [{ recordId: trip?.id ?? id, plate: matchKey(plate), type_key, captured_at, dock_id }];
};

/** An edit may have corrected the plate or replaced the unit, so the plates on both sides count. */
const platesPlannedSince = ({ trip, changes }: TripRecord, time: Instant) => [
  trip.unit_plate,
  ...changes
    .flatMap(({ made_at, fields }) => (made_at >= time ? fields : []))
    .flatMap(({ field, from }) => (field === 'unit_plate' ? String(from) : [])),
];

/** It takes the voided billing's time, and may be entered long after the unit has gone. */
const replacesBilling = (event: TripEvent, earlier: readonly TripEvent[]) =>
  !!event.billing &&
  earlier.some(({ billing, occurred_at }) => billing && occurred_at === event.occurred_at);

/** Where another plate was seen, the planned one did not come, and so was not sighted. */
export const sightingsIn = (record: YardRecord): Sighting[] => {
  if (!('trip' in record)) return sightingsBy(record);
  const { trip, events } = record;
  return events.flatMap((event, at) => {
    if (!SIGHTING_KEYS.includes(event.type_key)) return [];
    const earlier = events.slice(0, at);
    if (replacesBilling(event, earlier)) return [];
    const { seen } = presenceOf([...earlier, event], trip);
    return platesPlannedSince(record, event.captured_at).flatMap((unit_plate) =>
      sightingsBy(event, { id: trip.id, unit_plate, seen }),
    );
  });
};

/** Every plate and dock whose stay a record could end, or could have ended before a void. */
export const platesAndDocksIn = (record: YardRecord) => {
  const events: CapturedEvent[] = 'trip' in record ? record.events : [record];
  const planned = 'trip' in record ? platesPlannedSince(record, record.trip.created_at) : [];
  const starts = events.filter(({ type_key }) => type_key === 'loading_start');
  return {
    plates: [...planned, ...events.flatMap(({ seen }) => seen?.unit_plate ?? [])].map(matchKey),
    docks: starts.flatMap(({ dock_id }) => dock_id ?? []),
  };
};

const newStay = (plate: string, dock_id: string | null, captured_at: Instant): Stay => ({
  plate: matchKey(plate),
  dock_id,
  captured_at,
  confirmed_at: null,
  ended_by: null,
  dock_taken_by: null,
});

/** Whether an event with no trip puts a visitor in the yard, before other records have their say. */
export const visitorStayOf = ({ type_key, captured_at, seen, voided }: CapturedEvent) => {
  const plate = type_key === 'gate:entry' && !voided && seen?.unit_plate;
  return { inside: !!plate, stay: plate ? newStay(plate, null, captured_at) : null };
};

type Staying = Pick<Trip, 'id' | 'inside' | 'stay'> & { at_dock?: boolean };

const withStay = <Head extends Staying>(head: Head, stay: Stay): Head => ({
  ...head,
  stay,
  inside: !stay.ended_by,
  ...(head.at_dock && { at_dock: !stay.ended_by && !stay.dock_taken_by }),
});

/** The events that someone records with the unit in sight, or that send it somewhere. */
const PLACING_KEYS = ['arrival', 'gate:entry', 'dock_assigned', 'loading_start', 'loading_end'];

export const lastPlacedAt = (events: readonly CapturedEvent[]) =>
  latestOf(
    events
      .filter(({ type_key, voided }) => PLACING_KEYS.includes(type_key) && !voided)
      .map(({ captured_at }) => captured_at),
  );

/**
 * Gives a trip its stay, where `inside` and `at_dock` are as its own events say. What had ended
 * the stay still holds, unless the unit was placed at another time.
 */
export const withTripStay = (trip: Trip, placedAt = trip.status_since): Trip => {
  if (trip.status !== 'cancelled' || !trip.inside) return { ...trip, stay: null };
  const stay = newStay(plateOf(trip), trip.at_dock ? trip.dock_id : null, placedAt);
  const known = trip.stay?.captured_at === placedAt ? trip.stay : stay;
  return withStay(trip, { ...known, plate: stay.plate, dock_id: stay.dock_id });
};

const confirms = (typeKey: string) => typeKey === 'yard:present';

type Findings = Pick<Stay, 'ended_by' | 'dock_taken_by' | 'confirmed_at'>;

/** The same object, unless something differs. */
const withFindings = (stay: Stay, found: Findings): Stay =>
  found.ended_by === stay.ended_by &&
  found.dock_taken_by === stay.dock_taken_by &&
  found.confirmed_at === stay.confirmed_at
    ? stay
    : { ...stay, ...found };

/** Only the order of capture counts, so the order in which phones sync changes nothing. */
const stayAfter = (ownId: string, stay: Stay, sightings: readonly Sighting[]): Stay => {
  const isLater = ({ captured_at, type_key }: Sighting) =>
    type_key === 'gate:exit' ? captured_at >= stay.captured_at : captured_at > stay.captured_at;
  const first = (matches: (sighting: Sighting) => boolean) =>
    sightings
      .filter((sighting) => sighting.recordId !== ownId && matches(sighting) && isLater(sighting))
      .sort((a, b) => msBetween(b.captured_at, a.captured_at) || (a.recordId < b.recordId ? -1 : 1))
      .at(0)?.recordId ?? null;
  const ended_by = first(({ plate, type_key }) => plate === stay.plate && !confirms(type_key));
  if (ended_by) return withFindings(stay, { ended_by, dock_taken_by: null, confirmed_at: null });

  const confirmations = sightings
    .filter(({ plate, type_key }) => plate === stay.plate && confirms(type_key))
    .filter(isLater);
  return withFindings(stay, {
    ended_by,
    dock_taken_by: first(
      ({ type_key, dock_id }) => type_key === 'loading_start' && dock_id === stay.dock_id,
    ),
    confirmed_at: latestOf(confirmations.map(({ captured_at }) => captured_at)) ?? null,
  });
};

export const endsStay = ({ id, stay }: Staying, sightings: readonly Sighting[]) =>
  !!stay && stayAfter(id, stay, sightings).ended_by !== null;

/**
 * A record as it should be stored, or undefined if it already is. `sightings` must hold one that
 * ends its stay, or else all that could.
 */
export const reviewStay = (
  record: YardRecord,
  sightings: readonly Sighting[],
  now: Instant,
): YardRecord | undefined => {
  const head = headOf(record);
  const stay = head.stay && stayAfter(head.id, head.stay, sightings);
  if (!stay || stay === head.stay) return undefined;
  const revision = head.revision + 1;
  if (!('trip' in record)) return withStay({ ...record, revision }, stay);
  const trip = { ...record.trip, at_dock: stay.dock_id !== null, revision, updated_at: now };
  return { ...record, trip: withStay(trip, stay) };
};

/** A trip or entry once a few more sightings are counted. They undo nothing that others had done. */
export const afterSightings = <Head extends Staying>(
  head: Head,
  sightings: readonly Sighting[],
): Head => {
  if (!head.inside || !head.stay) return head;
  const { ended_by, dock_taken_by, confirmed_at } = stayAfter(head.id, head.stay, sightings);
  const stay = withFindings(head.stay, {
    ended_by,
    dock_taken_by: head.stay.dock_taken_by ?? dock_taken_by,
    confirmed_at: latestOf([head.stay.confirmed_at, confirmed_at]) ?? null,
  });
  return stay === head.stay ? head : withStay(head, stay);
};
