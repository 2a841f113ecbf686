import { isOpen, type ImportAnswers, type ImportRow } from '@outgate/domain';
import {
  codesOf,
  fingerprintOf,
  resemble,
  RESEMBLING_MS,
  type KnownTrip,
  type Fingerprint,
} from './knownTrip.ts';
import { mapYielding } from './mapYielding.ts';

export type ListedRow = Extract<ImportRow, { outcome: 'new' }>;

/** A row, and what it turned out to be. */
export interface Match {
  row: ListedRow;
  fingerprint: Fingerprint;
  /** The trip that it stands for. No other row has the same. */
  same?: KnownTrip;
  /** A similar trip. The person must say whether it is the same one. */
  resembling?: KnownTrip;
  /** The line that already stands for its trip. */
  repeats?: { line: number; code: string };
}

const isCancelled = ({ trip }: KnownTrip) => trip.status === 'cancelled';

/** Two different codes given by people are two trips. */
const codesAgree = ({ row: { trip } }: Match, { givenCodes }: KnownTrip) =>
  !trip.code || givenCodes.length === 0 || givenCodes.includes(trip.code);

const indexBy = (trips: KnownTrip[], keysOf: (known: KnownTrip) => string[]) => {
  const index = new Map<string | null | undefined, KnownTrip[]>();
  for (const known of trips) {
    for (const key of keysOf(known)) {
      if (!index.has(key)) index.set(key, []);
      index.get(key)?.push(known);
    }
  }
  return index;
};

/** Most reliable first: an edit in the app can give one trip the fingerprint that another had. */
const FINGERPRINT_KEYS: ((known: KnownTrip) => string[])[] = [
  ({ lastListed }) => [lastListed.key],
  ({ current }) => [current.key],
  ({ fingerprints }) => fingerprints.map(({ key }) => key),
];

/** Lowest for the trip with the row's driver, and then for the nearest in time. */
const distance = ({ row, fingerprint }: Match, { trip, current }: KnownTrip) =>
  (row.trip.driver_name === trip.driver_name ? 0 : RESEMBLING_MS) +
  Math.abs(fingerprint.time - current.time);

const nearestResembling = (match: Match, trips: Iterable<KnownTrip>) => {
  let nearest: { known?: KnownTrip; apart: number } = { apart: Number.MAX_VALUE };
  for (const known of trips) {
    const isAlike = known.fingerprints.some((fingerprint) =>
      resemble(fingerprint, match.fingerprint),
    );
    if (!isAlike || !codesAgree(match, known)) continue;
    const apart = distance(match, known);
    if (apart < nearest.apart) nearest = { known, apart };
  }
  return { match, ...nearest };
};

/**
 * Suggests each trip for its most similar row, and for the next row only if the person rejected
 * that.
 */
const offerResembling = async (
  matches: Match[],
  trips: KnownTrip[],
  wasRejected: (match: Match) => boolean,
) => {
  const free = new Set(trips);
  const ranked = await mapYielding(matches, (match) => nearestResembling(match, free));
  const alike = ranked.filter(({ known }) => known).sort((a, b) => a.apart - b.apart);
  await mapYielding(alike, ({ match }) => {
    match.resembling = nearestResembling(match, free).known;
    if (match.resembling && !wasRejected(match)) free.delete(match.resembling);
  });
};

/** Pairs a list's rows with the center's trips, one to one. Of equals, the first in `trips` wins. */
export const matchRows = async (
  rows: ListedRow[],
  trips: KnownTrip[],
  sameAs: ImportAnswers['same_as'] = {},
) => {
  const matches = await mapYielding(rows, (row): Match => ({
    row,
    fingerprint: fingerprintOf(row.trip),
  }));
  const takenBy = new Map<KnownTrip, Match>();
  const unsettled = () => matches.filter(({ same, repeats }) => !same && !repeats);
  const pair = (candidatesOf: (match: Match) => KnownTrip[] | undefined) =>
    mapYielding(unsettled(), (match) => {
      match.same = candidatesOf(match)?.find((known) => !takenBy.has(known));
      if (match.same) takenBy.set(match.same, match);
    });

  // A cancelled trip comes last, so that the one that replaced it is found in its place.
  for (const group of [trips.filter((known) => !isCancelled(known)), trips.filter(isCancelled)]) {
    const byCode = indexBy(group, codesOf);
    await pair(({ row }) => byCode.get(row.trip.code));
    for (const keysOf of FINGERPRINT_KEYS) {
      const byFingerprint = indexBy(group, keysOf);
      await pair((match) =>
        byCode.has(match.row.trip.code)
          ? []
          : byFingerprint.get(match.fingerprint.key)?.filter((known) => codesAgree(match, known)),
      );
    }
  }

  const byCode = indexBy(trips, codesOf);
  const answeredFor = (match: Match) =>
    byCode.get(sameAs[match.row.line])?.filter((known) => codesAgree(match, known)) ?? [];
  const answered = unsettled();
  await pair(answeredFor);
  for (const match of answered) match.resembling = match.same;

  const open = trips.filter(({ trip }) => isOpen(trip.status));
  const byCurrent = indexBy(open, ({ current }) => [current.key]);
  await mapYielding(unsettled(), (match) => {
    const { code } = match.row.trip;
    const mayBe = (known: KnownTrip) =>
      codesAgree(match, known) && !(code && takenBy.get(known)?.row.trip.code);
    const wanted =
      byCode.get(code)?.[0] ??
      answeredFor(match)[0] ??
      byCurrent.get(match.fingerprint.key)?.find(mayBe);
    const other = wanted && takenBy.get(wanted);
    if (other) match.repeats = { line: other.row.line, code: wanted.trip.code };
  });

  const unlisted = open.filter((known) => !takenBy.has(known));
  await offerResembling(unsettled(), unlisted, ({ row }) => sameAs[row.line] === null);
  return matches;
};
