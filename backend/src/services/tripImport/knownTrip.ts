import { HOUR, minuteOf, type TripChange, type TripPlan } from '@outgate/domain';
import type { StoredTrip } from '../../repositories/tripImport.ts';
import { foldText } from './cells.ts';

/** How far apart in time a row and a trip can be and still resemble each other. */
export const RESEMBLING_MS = 12 * HOUR;

const lettersOf = (text: string) => foldText(text).replace(/[\p{P}\s]/gu, '');

/** What identifies a trip that has no code: its plate, destination and time. */
export const fingerprintOf = (
  trip: Pick<TripPlan, 'unit_plate' | 'destination' | 'planned_load_at'>,
) => {
  const [plate, destination] = [lettersOf(trip.unit_plate), lettersOf(trip.destination)];
  const time = Date.parse(minuteOf(trip.planned_load_at));
  return { plate, destination, time, key: [plate, destination, time].join('\n') };
};

export type Fingerprint = ReturnType<typeof fingerprintOf>;

export const resemble = (a: Fingerprint, b: Fingerprint) =>
  Math.abs(a.time - b.time) <= RESEMBLING_MS &&
  Number(a.plate === b.plate) +
    Number(a.destination === b.destination) +
    Number(a.time === b.time) >=
    2;

/** A stored trip, with every code and fingerprint that a list may use for it. */
export interface KnownTrip extends StoredTrip {
  /** The codes that people gave it, in the form or in a list. */
  givenCodes: string[];
  current: Fingerprint;
  /** As a list last gave it, or else as it was made. */
  lastListed: Fingerprint;
  /** Those two, and every other that it has had. */
  fingerprints: Fingerprint[];
}

export const codesOf = ({ trip, givenCodes }: KnownTrip) => [trip.code, ...givenCodes];

const undo = (plan: TripPlan, { fields }: TripChange): TripPlan => ({
  ...plan,
  ...Object.fromEntries(fields.map(({ field, from }) => [field, from])),
});

export const knownTrip = (stored: StoredTrip): KnownTrip => {
  const { trip, edits, listings, code_was_drawn } = stored;
  let plan: TripPlan = trip;
  const earlier = edits.toReversed().map((edit) => fingerprintOf((plan = undo(plan, edit))));
  const listed = listings.map(fingerprintOf);
  const current = fingerprintOf(trip);
  const listedCodes = listings.flatMap(({ code }) => code ?? []);
  return {
    ...stored,
    givenCodes: code_was_drawn
      ? listedCodes.filter((code) => code !== trip.code)
      : [trip.code, ...listedCodes],
    current,
    lastListed: listed.at(-1) ?? earlier.at(-1) ?? current,
    fingerprints: [current, ...earlier, ...listed],
  };
};
