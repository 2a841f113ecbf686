import { stripVTControlCharacters } from 'node:util';

/** In lower case and without accents, for comparing. */
export const plain = (text: string) => text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();

export const oneLine = (text: string) => text.replace(/\s+/g, ' ');

/** Word processors turn the hyphens of codes, plates and dates into dashes. */
export const withHyphens = (text: string) => text.replace(/[\u2010-\u2015\u2212]/g, '-');

/** Enough of a text to know it by. */
export const excerptOf = (text: string, length = 40) =>
  oneLine(text).replace(new RegExp(`^(.{${length}}).+`, 'u'), '$1…');

/** What a person sees in a cell: no invisible characters, and no guard against formulas. */
export const tidyCell = (cell: string) =>
  stripVTControlCharacters(cell)
    .normalize('NFC')
    .replace(/[^\S\n]/g, ' ')
    .replace(/(?!\n)[\p{Cc}\u200B\u200E\u200F\u202A-\u202E\u2060]/gu, '')
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[=+@-]|\d+$)/, '');

const PLACEHOLDER =
  /^([-?.*_" ]*|x{2,}|n\/?[ad]|s\/[nd]|tb[acd]|none|null|pending|unassigned|unknown|ditto|idem|pendi?ente|(por|a|sin) (asignar|confirmar|definir))$/;

/** Whether a cell only says that its value is not known yet. An empty one says so too. */
export const isPlaceholder = (cell: string) => PLACEHOLDER.test(plain(withHyphens(cell)));

/** What becomes of León in the wrong encoding: LeÃ³n, or a mark in place of the ó. */
const GARBLED_LETTER = /\uFFFD|[ÂÃ][¡-¿‘“‰š‡ƒ•]|â€/;

/** What becomes of it in Excel's CSV for MS-DOS or Macintosh: Le¢n or Le—n. */
const OLD_ACCENT =
  /[A-Za-z]([¡-¥‚‡„‹][A-Za-z]|[ÆŽ][a-z])|[a-z][‚‡Ž]|([a-z]—n|[cjr]’[ao]|[aeiu]–([ao]|[eo]z))\b/;

export const hasOldAccent = (text: string) => OLD_ACCENT.test(text);

/** What was done to a cell before it reached us, if its value did not survive. */
export const damageTo = (cell: string) => {
  if (/^#(#+|N\/[AD]|[¡¿]?[\p{Lu}/0]+[!?])$/u.test(cell)) return 'is a spreadsheet error';
  if (/^\d([.,]\d+)?E\+\d\d$/.test(cell)) return 'lost its digits. Format the column as text';
  if (GARBLED_LETTER.test(cell) || hasOldAccent(cell)) return 'has a damaged letter. Type it again';
  return undefined;
};
