import type { Trip } from './model.ts';
import { PLATE_PATTERN, platesOf } from './seenUnit.ts';
import { isOpen } from './statuses.ts';
import { naturalOrder, tidyCode, tidyPlate, withoutInvisibles } from './text.ts';
import { msBetween } from './time.ts';
import { APP_SCHEME } from './tripLink.ts';

export const NO_TRIP_FOR_CODE = 'No trip found for this code in your center';

type Findable = Pick<
  Trip,
  'code' | 'unit_plate' | 'seen' | 'inside' | 'status' | 'status_since' | 'planned_load_at'
>;

/**
 * A handheld scanner presses the keys of a US keyboard. Under another layout its punctuation comes
 * out as other marks (`T-1042` as `T'1042`), so only letters and digits are compared.
 */
const alphanumeric = (text: string) => text.toLowerCase().replace(/[^a-z0-9]/g, '');

/** Where the punctuation is, counted in letters and digits: 2 in `R1-12`, and 3 in `R11-2`. */
const punctuationPlaces = (text: string) =>
  Array.from(
    text.matchAll(/[a-z0-9][^a-z0-9]+(?=[a-z0-9])/gi),
    ({ index }) => alphanumeric(text.slice(0, index + 1)).length,
  );

/** Whether `text` equals `whole`, allowing punctuation to be changed or left out, but not added. */
const spells = (text: string, whole: string) =>
  alphanumeric(text) !== '' &&
  alphanumeric(text) === alphanumeric(whole) &&
  punctuationPlaces(text).every((place) => punctuationPlaces(whole).includes(place));

const retype = (text: string, typed: string, meant: string) =>
  Array.from(text.toLowerCase(), (key) => meant[typed.indexOf(key)] ?? key).join('');

/** The text, and its corrections for the French and German layouts, which also move letters. */
const spellingsOf = (text: string) => [
  text,
  retype(text, `aqzw,?m!)&é"'(-è_çà1234567890`, 'qawzmm:/-1234567890!@#$%^&*()'),
  // A German layout turns the link's colon into ö. Without that sign, Y and Z are not swapped.
  ...(/ö/i.test(text) ? [retype(text, 'yz', 'zy')] : []),
];

// A scanner may first name the kind of barcode, as in `]Q1`. Other layouts make the ] a + or a [.
const SYMBOLOGY = /^[\]+[][a-z]\d/i;

// Such a prefix under any layout, then whatever marks stand for the colon and the slash.
const LINK = new RegExp(`^(?:.{3})?${APP_SCHEME}.(.)\\1trip\\1(.+?)\\1(.+)$`, 'i');

const unescaped = (part: string) => {
  try {
    return decodeURIComponent(part);
  } catch {
    return part;
  }
};

/** The texts to look up for a scan or a typed text. A link to another center's trip gives none. */
const readScan = (scan: string, centerCode: string) => {
  const text = withoutInvisibles(scan).trim();
  // Also try the whole text: a trip's code may only look like it starts with a barcode prefix.
  const spellings = [...spellingsOf(text.replace(SYMBOLOGY, '')), text];
  const links = spellings.map((each) => LINK.exec(each)).filter((link) => link !== null);
  if (links.length === 0) return { kind: 'typed', wanted: spellings } as const;
  const wanted = links.flatMap(([, , center = '', code = '']) =>
    alphanumeric(unescaped(center)) === alphanumeric(centerCode) ? [unescaped(code)] : [],
  );
  return { kind: text.includes('://') ? 'link' : 'garbledLink', wanted } as const;
};

const latestFirst = (a: Findable, b: Findable) =>
  msBetween(a.planned_load_at, b.planned_load_at) || msBetween(a.status_since, b.status_since);

const openThenLatest = (a: Findable, b: Findable) =>
  Number(isOpen(b.status)) - Number(isOpen(a.status)) ||
  (isOpen(a.status)
    ? naturalOrder(a.code, b.code)
    : Number(b.inside) - Number(a.inside) || latestFirst(a, b));

const knownKeys = new WeakMap<Findable, string[]>();

/** The letters and digits of a trip's code and plates. Kept, since every keypress reads them all. */
const keysOf = (trip: Findable) => {
  const keys = knownKeys.get(trip) ?? [trip.code, ...platesOf(trip)].map(alphanumeric);
  knownKeys.set(trip, keys);
  return keys;
};

const spellsPlate = (text: string, trip: Findable) =>
  platesOf(trip).some((plate) => spells(alphanumeric(text), plate));

/** Every trip that a QR code, a trip code, the number of a code that we made, or a plate names. */
export const tripsNamedBy = <Found extends Findable>(
  scan: string,
  centerCode: string,
  trips: readonly Found[],
) => {
  const { kind, wanted } = readScan(scan, centerCode);
  const codes = new Set(wanted.map(tidyCode));
  const exact = trips.filter(({ code }) => codes.has(code));
  if (kind === 'link' || (kind === 'garbledLink' && exact.length > 0)) return exact;

  const [first = ''] = wanted;
  const numbered = kind === 'typed' && /^\d+$/.test(first) && `${centerCode}-${first}`;
  // A scanner only changes punctuation. A person may also add it or leave it out.
  const names = (text: string, trip: Found) =>
    kind === 'garbledLink'
      ? spells(text, trip.code) && spells(trip.code, text)
      : spells(text, trip.code) || spells(trip.code, text) || spellsPlate(text, trip);
  // Rules out nearly every trip before the slower comparison of punctuation.
  const keys = new Set(wanted.map(alphanumeric));
  const hasKey = (trip: Found) => keysOf(trip).some((key) => keys.has(key));
  const isNamed = (trip: Found) =>
    codes.has(trip.code) ||
    trip.code === numbered ||
    (hasKey(trip) && wanted.some((text) => names(text, trip)));
  return trips.filter(isNamed).sort(openThenLatest);
};

/** Whether a text is this trip's plate, which the unit's other trips have too. */
export const isPlateOf = (scan: string, centerCode: string, trip: Findable) =>
  readScan(scan, centerCode).wanted.some((text) => spellsPlate(text, trip));

/** Tests whether a key holds what has been typed, once that is two letters or digits. */
const holding = (typed: string) => {
  const part = alphanumeric(typed);
  return (key: string) => part.length >= 2 && key.includes(part);
};

/** Trips whose code or plate holds a text, to offer while it is being typed. */
export const tripsResembling = <Found extends Findable>(typed: string, trips: readonly Found[]) => {
  const holds = holding(typed);
  return trips.filter((trip) => keysOf(trip).some(holds)).sort(openThenLatest);
};

type Plated = Pick<Trip, 'unit_plate'>;

/** The unit whose plate a text is. */
export const unitNamedBy = <Unit extends Plated>(text: string, units: readonly Unit[]) =>
  units.find(({ unit_plate }) => spells(alphanumeric(text), unit_plate));

export const unitsResembling = <Unit extends Plated>(typed: string, units: readonly Unit[]) => {
  const holds = holding(typed);
  return units.filter(({ unit_plate }) => holds(alphanumeric(unit_plate)));
};

/** A text that found no trip, if it could be a plate and is not a code that we make. */
export const plateIn = (text: string, centerCode: string) => {
  const plate = tidyPlate(text);
  return PLATE_PATTERN.test(plate) && !plate.startsWith(`${centerCode}-`) ? plate : undefined;
};

/** What to search the server for after a miss; nothing if the scan cannot be one of our trips. */
export const searchTextFor = (scan: string, centerCode: string) => {
  const [text] = readScan(scan, centerCode).wanted;
  if (!text || text.length > 20 || text.includes('://')) return undefined;
  // Where Spanish and German layouts put the hyphen.
  return text.replace(/['ß]/g, '-');
};
