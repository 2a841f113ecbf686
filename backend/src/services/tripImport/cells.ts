import { stripVTControlCharacters } from 'node:util';
import { LIMITS } from '@outgate/domain';

/** In lower case and without accents, for comparing. */
export const foldText = (text: string) =>
  text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();

export const oneLine = (text: string) => text.replace(/\s+/g, ' ');

/** Word processors turn the hyphens of codes, plates and dates into dashes. */
export const withHyphens = (text: string) => text.replace(/[\u2010-\u2015\u2212]/g, '-');

/** The start of a text, on one line. */
export const excerptOf = (text: string, length = 40) =>
  oneLine(text).replace(new RegExp(`^(.{${length}}).+`, 'u'), '$1…');

export const rowExcerpt = (cells: (string | null)[]) =>
  excerptOf(cells.filter(Boolean).join(' · '), 120);

/** Whether a cell has more characters than the longest field. A character is 1 or 2 UTF-16 units. */
export const isOverlong = (cell: string) =>
  cell.length > LIMITS.noteLength &&
  Array.from(cell.trim().slice(0, 2 * LIMITS.noteLength + 1)).length > LIMITS.noteLength;

/**
 * A cell as a person sees it: without invisible characters, or the apostrophe that escapes a
 * formula. Soft hyphens are left to the schema, since `damageTo` knows a garbled í by one.
 */
export const tidyCell = (cell: string) =>
  stripVTControlCharacters(cell.trim())
    .replace(/((?:^|[;\t\n])[ "]*)'(?=[=+\-@＝＋－＠])/g, '$1')
    .normalize('NFC')
    .replace(/[^\S\n]/g, ' ')
    .replace(/(?!\n)[\p{Cc}\u200B\u200E\u200F\u202A-\u202E\u2060-\u206F]/gu, '')
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=\d+$)/, '');

/** What a pivot table writes for an empty cell. */
export const saysBlank = (cell: string) =>
  /^\((blanks?|empty|en blanco|vac[ií][oa]s?|vazi[oa]s?|em branco)\)$/i.test(cell);

const PLACEHOLDERS = [
  'x{2,}|n/?[ad]|s/[ndp]|tb[acd]|tobe(assigned|confirmed|defined|determined|advised)',
  'none|null|undefined|unassigned|notassigned|unknown|noplates?|ningun[oa]|noaplica|desconocid[oa]',
  'pend(ing|i?entes?)?|(por|a|x|sin|sem)(asignar|confirmar|definir|datos?|placas?|unidad)',
  'ditto|idem|same|igual|mism[oa]|cancell?ed|cancelad[oa]',
];
const PLACEHOLDER = new RegExp(`^(/*|${PLACEHOLDERS.join('|')})$`);

/** Whether a cell only says that its value is not known yet. An empty one says so too. */
export const isPlaceholder = (cell: string) =>
  saysBlank(cell) || PLACEHOLDER.test(foldText(cell).replace(/[^\p{L}\d/]/gu, ''));

/** What becomes of León in the wrong encoding: LeÃ³n, or a mark in place of the ó. */
const GARBLED_LETTER = /\uFFFD|[ÂÃ][¡-¿‘“‰š‡ƒ•]|â€/;

/** The problem with a cell whose value a spreadsheet or a wrong encoding has destroyed. */
export const damageTo = (cell: string) => {
  if (/^#(#+|N\/[AD]|[¡¿]?[\p{Lu}/0]+[!?])$/u.test(cell)) return 'is a spreadsheet error';
  if (/^\d([.,]\d+)?E\+\d\d$/.test(cell)) return 'lost its digits. Format the column as text';
  if (GARBLED_LETTER.test(cell)) return 'has a damaged letter. Type it again';
  return undefined;
};
