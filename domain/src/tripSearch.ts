import type { Trip } from './model.ts';
import type { PageQuery } from './schemas/fields.ts';
import type { TripSearch } from './schemas/trips.ts';
import { listsSeal } from './seals.ts';
import { platesOf } from './seenUnit.ts';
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

/** A trip with its live billing's number and live events' seals, which a phone may not have. */
export interface SearchedTrip {
  trip: Trip;
  document_no?: string | null;
  seals?: (string | null)[];
}

/** Beyond codes and plates, one or two letters would be found in nearly every trip. */
export const matchesOnlyWhole = (text: string) => nameKey(text).length < 3;

export const fieldsMatching = ({ trip, document_no, seals = [] }: SearchedTrip, text: string) => {
  const key = nameKey(text);
  const inCodes = (...values: string[]) =>
    values.some((value) => matchKey(value).includes(matchKey(text)));
  const inDetails = (...values: (string | null | undefined)[]) =>
    values
      .flatMap((value) => nameKey(value ?? '') || [])
      .some((value) => (matchesOnlyWhole(text) ? value === key : value.includes(key)));
  const matches: Record<SearchedField, boolean> = {
    code: inCodes(trip.code),
    unit_plate: inCodes(...platesOf(trip)),
    trailer_no: inDetails(trip.trailer_no, trip.seen?.trailer_no),
    carrier: inDetails(trip.carrier),
    driver_name: inDetails(trip.driver_name, trip.seen?.driver_name),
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
    .filter(({ trip }) => searchTermsOf(trip).includes(matchKey(q)))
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
export const searchTermsOf = (trip: Pick<Trip, 'code' | 'unit_plate' | 'seen'>) =>
  [trip.code, ...platesOf(trip)].map(matchKey).join(' ');
