import type { Trip, TripEvent, User } from './model.ts';
import { isOpen } from './statuses.ts';
import { lettersAndDigits } from './text.ts';

type Seals = Pick<Trip, 'seal_no' | 'expected_seal' | 'seal_mismatch'>;

const NO_SEALS: Seals = { seal_no: null, expected_seal: null, seal_mismatch: false };

// A handheld scanner's hyphen comes out as ß under a German layout.
const sealKey = (seal: string) =>
  lettersAndDigits(seal.normalize('NFKC').replaceAll('ß', '')).toUpperCase();

/** A unit may carry several seals, which are read in any order. */
const partsOf = (seals: string) => seals.split(/[,;/]/).map(sealKey).filter(Boolean);
const partsKey = (seals: string) => partsOf(seals).sort().join();

/** Whether a text is the whole of these seals, or the whole of one of them. */
export const listsSeal = (seals: string, text: string) =>
  sealKey(text) !== '' && [sealKey(seals), ...partsOf(seals)].includes(sealKey(text));

/** Whether a unit is leaving with another seal than it should. With none on record, it is not. */
export const sealDiffers = (expected: string | null, outgoing: string | null) =>
  expected !== null &&
  outgoing !== null &&
  sealKey(expected) !== sealKey(outgoing) &&
  partsKey(expected) !== partsKey(outgoing);

/** The seal that is kept from this person, who has to read it off the unit as it leaves. */
export const sealHiddenFrom = ({ role }: Pick<User, 'role'>, trip: Trip) =>
  role === 'operations' && isOpen(trip.status) ? trip.expected_seal : null;

/** A text with these seals blanked out, however they are spaced, and their bare numbers too. */
export const withoutSeals = (text: string, seals: readonly (string | null | undefined)[]) => {
  const spellings = seals
    .flatMap((seal) => partsOf(seal ?? ''))
    .flatMap((part) => [part, ...(part.match(/\d{4,}/g) ?? [])])
    // "N/A", "none" and "0" are typed where a unit has no seal.
    .filter((part) => part.length > 1 && /\d/.test(part))
    .map((part) => Array.from(part).join('[^\\p{L}\\p{N}]*'));
  if (spellings.length === 0) return text;
  const anySeal = `(^|[^\\p{L}\\p{N}])(?:${spellings.join('|')})(?![\\p{L}\\p{N}])`;
  return text.replace(new RegExp(anySeal, 'giu'), '$1•••');
};

type EventTexts = Partial<Pick<TripEvent, 'seal_no' | 'note' | 'void_reason'>>;

/** An event, stored or queued, for someone from whom the seal `hidden` is kept. */
export const withSealHidden = <Event extends EventTexts>(
  event: Event,
  hidden?: string | null,
): Event => {
  if (!hidden) return event;
  const { seal_no, note, void_reason } = event;
  return {
    ...event,
    seal_no: seal_no && !sealDiffers(hidden, seal_no) ? 'hidden until departure' : seal_no,
    note: note && withoutSeals(note, [hidden]),
    void_reason: void_reason && withoutSeals(void_reason, [hidden]),
  };
};

/** The seals of a unit in the yard, after one more event. From loading end on, one is expected. */
export const sealsAfter = (
  seals: Seals,
  { type_key, seal_no }: { type_key: string; seal_no?: string | null },
): Seals => {
  if (!seal_no) return seals;
  switch (type_key) {
    case 'arrival':
    case 'seal_replaced':
      return { ...seals, seal_no, expected_seal: seals.expected_seal && seal_no };
    case 'loading_end':
      return { ...seals, seal_no, expected_seal: seal_no };
    case 'departure':
      return { ...seals, seal_no, seal_mismatch: sealDiffers(seals.expected_seal, seal_no) };
    default:
      return seals;
  }
};

const enteredBefore = (a: TripEvent, b: TripEvent) =>
  a.captured_at === b.captured_at ? a.revision < b.revision : a.captured_at < b.captured_at;

/**
 * A trip's seals, from its live events in timeline order. A replacement dated after the departure
 * explains the outgoing seal only if it was entered first, as when the departure is backdated.
 */
export const sealsOf = (live: readonly TripEvent[]) => {
  const departure = live.findLast(({ type_key }) => type_key === 'departure');
  if (!departure) return live.reduce(sealsAfter, NO_SEALS);
  const explains = (event: TripEvent) =>
    event.type_key === 'seal_replaced' &&
    enteredBefore(event, departure) &&
    !sealDiffers(event.seal_no, departure.seal_no);
  const inYard = live.filter((event, index) => index < live.indexOf(departure) || explains(event));
  return [...inYard, departure].reduce(sealsAfter, NO_SEALS);
};
