import { isUtf8 } from 'node:buffer';
import { countText, invalidInput, LIMITS, Refusal } from '@outgate/domain';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { hasOldAccent } from './cells.ts';

export interface SheetRow {
  /** Its number in a spreadsheet, where a cell with line breaks is still one row. */
  line: number;
  cells: string[];
}

/** Destination, carrier, plate, driver and time. */
export const FEWEST_CELLS = 5;

/** Leaves room for a subtitle or a total beside every trip. */
const MAX_SHEET_ROWS = 2 * LIMITS.importRows;

// How a ZIP archive (.xlsx, .ods, .numbers) and an old Office file (.xls) begin.
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0'];

const PDF_OR_PICTURE = /^%PDF|[\u0001-\u0007]/;

/** Given more code pages to choose from, the few accents of a short list would be guessed at. */
const SAVED_AS = {
  includeEncodings: ['utf-8', 'utf-16', 'utf-16-le', 'utf-16-be', 'windows-1252'],
  maxBytes: LIMITS.importBytes,
};

export const unreadable = (message: string) => invalidInput({ file: message });

export const tooManyRows = () =>
  new Refusal('too_large', `An import can have at most ${countText(LIMITS.importRows)} rows`);

const textOf = (bytes: Buffer) => {
  if (WORKBOOK_SIGNATURES.includes(bytes.toString('hex', 0, 4))) {
    throw unreadable('This file is a workbook. Paste its rows, or save it as CSV and choose that');
  }
  const text = iconv.decode(bytes, chardet.detect(bytes, SAVED_AS).encoding ?? 'utf-8');
  if (PDF_OR_PICTURE.test(text)) {
    throw unreadable('This file is not text. Paste the rows, or choose a CSV file');
  }
  return text;
};

/** Wide enough to be a row of trips, or part of a cell that wraps. Titles and footers are neither. */
const isOfTable = (line: string) =>
  line.split(/[,;\t|]/, FEWEST_CELLS).length === FEWEST_CELLS || line.split('"').length % 2 === 0;

const lineBreaksIn = (text: string) => text.split('\n').length - 1;

/** The rows of a CSV file or of pasted text, from where its table starts, without the blank ones. */
export const readSheet = (bytes: Buffer): SheetRow[] => {
  const lines = textOf(bytes).split(/\r\n?|\n/);
  if (!lines.some((line) => line.trim())) throw unreadable('The list is empty');
  // Not every accent of such a file shows its damage, so none of its rows can be trusted.
  if (!isUtf8(bytes) && lines.some(hasOldAccent)) {
    throw unreadable('This file was saved for MS-DOS or an old Mac. Save it as CSV UTF-8');
  }

  // Titles and footers would mislead the parser as to which separator the table uses.
  const [start, end] = [lines.findIndex(isOfTable), lines.findLastIndex(isOfTable) + 1];
  if (start < 0) return [];
  const table = `${lines.slice(start, end).join('\n')}\n`;

  const rows: SheetRow[] = [];
  const addRow = (line: number, cells: string[]) => {
    if (cells.findLastIndex((cell) => cell.trim()) >= LIMITS.importColumns) {
      throw new Refusal('too_large', `An import can have at most ${LIMITS.importColumns} columns`);
    }
    if (rows.length === MAX_SHEET_ROWS) throw tooManyRows();
    rows.push({ line, cells: cells.slice(0, LIMITS.importColumns) });
  };

  let [line, cursor] = [start, 0];
  Papa.parse<string[]>(table, {
    skipEmptyLines: 'greedy',
    step: ({ data: cells, errors, meta }) => {
      line += lineBreaksIn(table.slice(cursor, meta.cursor)) - lineBreaksIn(cells.join(''));
      cursor = meta.cursor;
      if (errors.some(({ type }) => type === 'Quotes')) {
        // A mark that never closes takes the last line break into its cell too.
        if (errors.some(({ code }) => code === 'MissingQuotes')) line += 1;
        throw unreadable(`Line ${line} has a stray quotation mark. Remove it and try again`);
      }
      addRow(line, cells);
    },
  });

  line += lineBreaksIn(table.slice(cursor));
  for (const footer of lines.slice(end)) {
    line += 1;
    if (footer.trim()) addRow(line, [footer]);
  }
  return rows;
};
