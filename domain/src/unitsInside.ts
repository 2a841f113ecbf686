import type { Instant, Trip, YardEvent } from './model.ts';
import { unitOf } from './seenUnit.ts';
import {
  afterSightings,
  lastPlacedAt,
  sightingsBy,
  visitorStayOf,
  withTripStay,
  type CapturedEvent,
} from './stays.ts';
import { matchKey } from './text.ts';
import { DAY, latestOf, msBetween } from './time.ts';

/** The event that logged a visitor in, stored or still queued. */
export type VisitorEntry = CapturedEvent & Pick<YardEvent, 'stay'>;

export interface UnitInside extends Pick<Trip, 'unit_plate' | 'trailer_no'> {
  /** Its trip's id, or a visitor's entry's. */
  id: string;
  driver_name: string | null;
  /** Null unless it holds a dock. */
  dock_id: string | null;
  dock_label: string | null;
  /** When it came in. */
  since: Instant;
  trip?: Trip;
  entry?: VisitorEntry;
}

/** An event in a phone's queue. `trip` has that event counted. */
export interface UnsentEvent {
  event: CapturedEvent;
  trip?: Trip;
}

const tripUnit = (trip: Trip): UnitInside => ({
  ...unitOf(trip),
  id: trip.id,
  dock_id: trip.at_dock ? trip.dock_id : null,
  dock_label: trip.at_dock ? trip.dock_label : null,
  since: trip.returned_at ?? trip.arrived_at ?? trip.status_since,
  trip,
});

const visitorUnit = (entry: VisitorEntry): UnitInside => ({
  id: entry.id,
  unit_plate: entry.seen?.unit_plate ?? '',
  trailer_no: entry.seen?.trailer_no || null,
  driver_name: entry.seen?.driver_name || null,
  dock_id: null,
  dock_label: null,
  since: entry.occurred_at,
  entry,
});

/** A queued return starts a cancelled trip's stay afresh. */
const withQueuedStay = (trip: Trip, unsent: readonly UnsentEvent[]) => {
  if (trip.status !== 'cancelled') return trip;
  const placedAt = lastPlacedAt(unsent.flatMap((op) => (op.trip?.id === trip.id ? op.event : [])));
  const isNewer = placedAt && placedAt > (trip.stay?.captured_at ?? '');
  return isNewer ? withTripStay(trip, placedAt) : trip;
};

/** Of two records of one plate, an open trip says the most, and more so if it has a dock. */
const rankOf = ({ trip, dock_id }: UnitInside) =>
  (trip && trip.status !== 'cancelled' ? 2 : 0) + (dock_id ? 1 : 0);

// Instants sort as text, which spares parsing each one for every comparison.
const longestFirst = (a: UnitInside, b: UnitInside) =>
  Number(a.since > b.since) - Number(a.since < b.since);

const eachPlateOnce = (units: UnitInside[]) => {
  const bestLast = units.sort((a, b) => rankOf(a) - rankOf(b) || longestFirst(a, b));
  return [...new Map(bestLast.map((unit) => [matchKey(unit.unit_plate), unit])).values()];
};

/**
 * Every unit in the yard, longest inside first, and the trips as Docks should count them.
 * `projected` are Board's trips, each with its own unsent events counted.
 */
export const whoIsInside = (
  projected: readonly Trip[],
  yardEvents: readonly YardEvent[],
  unsent: readonly UnsentEvent[] = [],
) => {
  const sightings = unsent.flatMap(({ event, trip }) => sightingsBy(event, trip));
  const trips = projected.map((trip) => afterSightings(withQueuedStay(trip, unsent), sightings));
  const queued = unsent.flatMap(({ event, trip }) =>
    trip ? [] : { ...event, ...visitorStayOf(event) },
  );
  const entries = [...queued, ...yardEvents].map((event) => afterSightings(event, sightings));
  const units = eachPlateOnce([
    ...trips.filter(({ inside }) => inside).map(tripUnit),
    ...entries.filter(({ inside }) => inside).map(visitorUnit),
  ]);
  return { trips, units: units.sort(longestFirst) };
};

/** Whether to ask "Still here?": nobody has vouched for a visitor or cancelled unit in 24 hours. */
export const needsStillHereCheck = ({ trip, entry, since }: UnitInside, now: Instant) => {
  const stay = (trip ?? entry)?.stay;
  if (!stay) return false;
  const vouchedAt = latestOf([trip?.status_since, trip?.stay?.captured_at, stay.confirmed_at]);
  return msBetween(vouchedAt ?? since, now) > DAY;
};
