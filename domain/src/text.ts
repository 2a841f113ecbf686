// Each is made once, when first needed, since that takes a slow phone several frames.
let countFormat: Intl.NumberFormat | undefined;
let collator: Intl.Collator | undefined;

/** `12345` as `12,345`. */
export const countText = (count: number) =>
  (countFormat ??= new Intl.NumberFormat('en-US')).format(count);

/** `1 trip`, `1,200 trips` */
export const countOf = (count: number, noun: string) =>
  `${countText(count)} ${noun}${count === 1 ? '' : 's'}`;

/** What codes and plates are compared by: ignores case, spaces and hyphens. */
export const matchKey = (text: string) => text.toUpperCase().replace(/[\s\u2010-\u2015-]/g, '');

export const lettersAndDigits = (text: string) => text.replace(/[^\p{L}\p{N}]/gu, '');

// Control codes, soft hyphens, zero-width spaces and direction marks. A NUL is left to be refused.
const INVISIBLE =
  /(?![\s\0])[\p{Cc}\xAD\u061C\u200B\u200E\u200F\u202A-\u202E\u2060-\u206F]|\uFEFF/gu;

// Joiners shape emoji, Persian and Indic text. Among Latin, Greek and Cyrillic they do nothing.
const IDLE_JOINERS = /(^|[\s!-\u052F])[\u200C\u200D]+(?=$|[\s!-\u052F])/g;

/** Drops the invisible characters that text picks up in a chat, a PDF or a scanner. */
export const withoutInvisibles = (text: string) =>
  text.replace(INVISIBLE, '').replace(IDLE_JOINERS, '$1');

/** What names are compared by: also ignores accents, dots, commas and apostrophes. */
export const nameKey = (text: string) =>
  matchKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f.,'’]/g, '');

export const tidyPlate = (text: string) => text.toUpperCase().replace(/\s/g, '');

export const tidyCode = (text: string) => text.trim().toUpperCase();

/** Sorts labels in natural order: D2 before D10. */
export const naturalOrder = (a: string, b: string) =>
  (collator ??= new Intl.Collator('en', { numeric: true })).compare(a, b);

// A NUL or half of a surrogate pair: PostgreSQL stores neither.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

/** Why a text cannot be kept, if it cannot. */
export const textProblem = (label: string, text: string, maxLength: number) => {
  if (Array.from(text).length > maxLength) {
    return `${label} can have at most ${countText(maxLength)} characters`;
  }
  return UNSTORABLE.test(text) ? `${label} has a character that cannot be stored` : undefined;
};
