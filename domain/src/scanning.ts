import type { Trip } from './model.ts';
import { isOpen } from './statuses.ts';
import { byCount, tidyCode } from './text.ts';
import { APP_SCHEME } from './tripLink.ts';

export const NO_TRIP_FOR_CODE = 'No trip found for this code in your center';

type Findable = Pick<Trip, 'code' | 'unit_plate' | 'status'>;

/**
 * A handheld scanner presses the keys of a US keyboard. Under another layout its punctuation comes
 * out as other marks (`T-1042` as `T'1042`), so only letters and digits are compared.
 */
const skeleton = (text: string) => text.toLowerCase().replace(/[^a-z0-9]/g, '');

const retype = (text: string, typed: string, meant: string) =>
  Array.from(text.toLowerCase(), (key) => meant[typed.indexOf(key)] ?? key).join('');

/** The text, and what it was meant to be under the two layouts that move letters as well. */
const spellingsOf = (text: string) => [
  text,
  retype(text, `aqzw,?m!)&é"'(-è_çà1234567890`, 'qawzmm:/-1234567890!@#$%^&*()'),
  // German is known by the link's colon. Without that, a typed Z could only be taken for a Z.
  ...(/ö/i.test(text) ? [retype(text, 'yz', 'zy')] : []),
];

// Whatever marks stand for the colon and the slash.
const LINK = new RegExp(`^${APP_SCHEME}.(.)\\1trip\\1(.+?)\\1(.+)$`, 'i');

const unescaped = (part: string) => {
  try {
    return decodeURIComponent(part);
  } catch {
    return part;
  }
};

/** What a scan or a typed text asks for. A link to another center's trip asks for nothing. */
const readScan = (scan: string, centerCode: string) => {
  const spellings = spellingsOf(scan.trim());
  const links = spellings.map((text) => LINK.exec(text)).filter((link) => link !== null);
  if (links.length === 0) return { isLink: false, wanted: spellings };
  const wanted = links.flatMap(([, , center = '', code = '']) =>
    skeleton(unescaped(center)) === skeleton(centerCode) ? [unescaped(code)] : [],
  );
  return { isLink: true, wanted };
};

const openFirst = (a: Findable, b: Findable) =>
  Number(isOpen(b.status)) - Number(isOpen(a.status)) || byCount(a.code, b.code);

/** Every trip that a QR code, a trip code, the number of a code that we made, or a plate names. */
export const tripsNamedBy = <Found extends Findable>(
  scan: string,
  centerCode: string,
  trips: readonly Found[],
) => {
  const { isLink, wanted } = readScan(scan, centerCode);
  const exact = trips.filter(({ code }) => wanted.some((text) => tidyCode(text) === code));
  if (isLink && exact.length > 0) return exact;

  const keys = new Set(wanted.map(skeleton).filter(Boolean));
  const numbered = /^\d+$/.test(scan.trim()) && `${centerCode}-${scan.trim()}`;
  const isNamed = (trip: Found) =>
    trip.code === numbered ||
    keys.has(skeleton(trip.code)) ||
    (!isLink && keys.has(skeleton(trip.unit_plate)));
  return trips.filter((trip) => exact.includes(trip) || isNamed(trip)).sort(openFirst);
};

/** Trips whose code or plate holds a text, to offer while it is being typed. */
export const tripsResembling = <Found extends Findable>(typed: string, trips: readonly Found[]) => {
  const key = skeleton(typed);
  const resembles = ({ code, unit_plate }: Found) =>
    skeleton(code).includes(key) || skeleton(unit_plate).includes(key);
  return key.length < 2 ? [] : trips.filter(resembles).sort(openFirst);
};

/** What to search the server for after a miss; nothing if the scan cannot be one of our trips. */
export const searchTextFor = (scan: string, centerCode: string) => {
  const [text] = readScan(scan, centerCode).wanted;
  if (!text || text.length > 20 || text.includes('://')) return undefined;
  // Where Spanish and German layouts put the hyphen.
  return text.replace(/['ß]/g, '-');
};
