import type { SeenUnit, Trip, TripRecord } from './model.ts';
import type { PageQuery } from './schemas/fields.ts';
import type { TripSearch } from './schemas/trips.ts';
import { listsSeal } from './seals.ts';
import type { SeenKey } from './seenUnit.ts';
import { matchKey, nameKey } from './text.ts';
import { localDay } from './timeText.ts';

/** Where a search by `text` looks. */
export const SEARCHED_FIELDS = [
  'code',
  'unit_plate',
  'trailer_no',
  'carrier',
  'driver_name',
  'destination',
  'document_no',
  'seal_no',
] as const;

export type SearchedField = (typeof SEARCHED_FIELDS)[number];

/** A search by `text` says which fields matched. */
export type TripMatch = Trip & { matched?: SearchedField[] };

export type TripFilter = Omit<TripSearch, keyof PageQuery>;

/** A trip with what its live billing and events add to it, which a phone may not have. */
export interface SearchedTrip {
  trip: Trip;
  document_no?: string | null;
  seals?: (string | null)[];
  /** The trip itself keeps only the last, and so none that was turned away and replaced. */
  units_seen?: (SeenUnit | null)[];
}

export const searchedTripOf = ({ trip, events, billing }: TripRecord): SearchedTrip => {
  const live = events.filter(({ voided }) => !voided);
  return {
    trip,
    document_no: billing?.document_no,
    seals: live.map(({ seal_no }) => seal_no),
    units_seen: live.map(({ seen }) => seen),
  };
};

const allSeen = ({ trip, units_seen = [] }: SearchedTrip, key: SeenKey) => [
  ...new Set([trip.seen, ...units_seen].flatMap((seen) => seen?.[key] || [])),
];

/** Beyond codes and plates, one or two letters would be found in nearly every trip. */
export const matchesOnlyWhole = (text: string) => nameKey(text).length < 3;

export const fieldsMatching = (found: SearchedTrip, text: string) => {
  const { trip, document_no, seals = [] } = found;
  const key = nameKey(text);
  const inCodes = (...values: string[]) =>
    values.some((value) => matchKey(value).includes(matchKey(text)));
  const inDetails = (...values: (string | null | undefined)[]) =>
    values
      .flatMap((value) => nameKey(value ?? '') || [])
      .some((value) => (matchesOnlyWhole(text) ? value === key : value.includes(key)));
  const matches: Record<SearchedField, boolean> = {
    code: inCodes(trip.code),
    unit_plate: inCodes(trip.unit_plate, ...allSeen(found, 'unit_plate')),
    trailer_no: inDetails(trip.trailer_no, ...allSeen(found, 'trailer_no')),
    carrier: inDetails(trip.carrier),
    driver_name: inDetails(trip.driver_name, ...allSeen(found, 'driver_name')),
    destination: inDetails(trip.destination),
    document_no: inDetails(document_no),
    // Only whole, or a search could spell out the seal that the gate has to read off the unit.
    seal_no: [trip.seal_no, ...seals].some((seal) => seal && listsSeal(seal, text)),
  };
  return SEARCHED_FIELDS.filter((field) => matches[field]);
};

/** The server's search, over trips that are at hand. Latest planned loading first. */
export const searchAmong = (trips: SearchedTrip[], filter: TripFilter, timezone: string) => {
  const { q = '', text, carrier, flagged, status, from, to } = filter;
  return trips
    .filter(({ trip }) => !status || trip.status === status)
    .filter(({ trip }) => !flagged || String(trip.flags.length > 0) === flagged)
    .filter(({ trip }) => !carrier || nameKey(trip.carrier) === nameKey(carrier))
    .filter((found) => searchTermsOf(found).includes(matchKey(q)))
    .filter(({ trip }) => !from || localDay(trip.planned_load_at, timezone) >= from)
    .filter(({ trip }) => !to || localDay(trip.planned_load_at, timezone) <= to)
    .map((found): TripMatch =>
      text ? { ...found.trip, matched: fieldsMatching(found, text) } : found.trip,
    )
    .filter(({ matched }) => matched?.length !== 0)
    .sort((a, b) => (a.planned_load_at + a.id < b.planned_load_at + b.id ? 1 : -1));
};

/**
 * What `q` looks in. Text of one or two letters has no trigram, so the server may read all of a
 * center's terms for it. They must stay short for that to be quick.
 */
export const searchTermsOf = (found: SearchedTrip) => {
  const plates = new Set([found.trip.unit_plate, ...allSeen(found, 'unit_plate')]);
  return [found.trip.code, ...plates].map(matchKey).join(' ');
};

/** What `text` looks in besides those terms, the seals and the trip's plan. */
export const searchDetailsOf = (found: SearchedTrip) => [
  found.document_no,
  ...allSeen(found, 'trailer_no'),
  ...allSeen(found, 'driver_name'),
];
