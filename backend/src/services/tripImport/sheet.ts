import { countText, invalidInput, LIMITS, Refusal } from '@outgate/domain';
import Papa from 'papaparse';
import { isOverlong, tidyCell } from './cells.ts';
import { mapYielding } from './mapYielding.ts';
import { hasEnoughCells, splitRows, separatorOf, tooManyColumns } from './splitRows.ts';

export interface SheetRow {
  /** Its number in a spreadsheet, where a cell with line breaks is still one row. */
  line: number;
  cells: string[];
  /** The columns whose cells no field could hold. `cells` has only the start of each. */
  overlong: number[];
}

/** Leaves room for a subtitle or a total beside every trip. */
const MAX_SHEET_ROWS = 2 * LIMITS.importRows;

/** Blank lines and a cell's own line breaks count too. An old workbook saves 65,536 rows. */
const MAX_LINES = 100_000;

/** More quotation marks than a real row holds, and few enough to parse without yielding. */
const MAX_QUOTES_IN_A_ROW = 10_000;

const KEPT_OF_OVERLONG = 100;

// How a ZIP archive (.xlsx, .ods, .numbers) and an old Office file (.xls) begin.
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0'];

const PDF_OR_PICTURE = /^%PDF|[\u0001-\u0007]/;

export const unreadable = (message: string) => invalidInput({ file: message });

export const tooManyRows = () =>
  new Refusal('too_large', `An import can have at most ${countText(LIMITS.importRows)} rows`);

/** Many programs export HTML or XML under the name .xls. */
const isMarkup = (text: string) =>
  /^\s*(<|MIME-Version:)/i.test(text) && /<(\w+:)?(\?xml|html|table|workbook)\b/i.test(text);

const requireText = (bytes: Buffer, text: string) => {
  if (WORKBOOK_SIGNATURES.includes(bytes.toString('hex', 0, 4)) || isMarkup(text)) {
    throw unreadable('This file is a workbook. Paste its rows, or save it as CSV and choose that');
  }
  if (PDF_OR_PICTURE.test(text)) {
    throw unreadable('This file is not text. Paste the rows, or choose a CSV file');
  }
  if (!text.trim()) throw unreadable('The list is empty');
};

/** Wide enough to be a row of trips, or part of a cell that wraps. Titles and footers are neither. */
const isOfTable = (line: string) =>
  hasEnoughCells(line, /[,;\t|]/) || line.split('"').length % 2 === 0;

/** Each line's cells as they were written. A title or a footer is one cell. */
function* writtenRows(lines: string[], start: number, end: number) {
  let line = 0;
  for (const title of lines.slice(0, start)) yield { line: ++line, cells: [title] };

  const table = lines.slice(start, end);
  const delimiter = separatorOf(table);
  for (const record of splitRows(table, delimiter)) {
    line += 1;
    if (record.split('"', MAX_QUOTES_IN_A_ROW).length === MAX_QUOTES_IN_A_ROW) {
      throw new Refusal('too_large', `Line ${line} has too many quotation marks`);
    }
    const { data, errors } = Papa.parse<string[]>(`${record}\n`, { delimiter, newline: '\n' });
    if (errors.length > 0) {
      throw unreadable(`Line ${line} has a stray quotation mark. Remove it and try again`);
    }
    yield { line, cells: data[0] ?? [] };
  }

  for (const footer of lines.slice(end)) yield { line: ++line, cells: [footer] };
}

/** The rows of a CSV file or of pasted text, without the blank ones. */
export const readSheet = async (bytes: Buffer, text: string): Promise<SheetRow[]> => {
  requireText(bytes, text);
  const lines = text.split(/\r\n?|\n/, MAX_LINES + 1);
  if (lines.length > MAX_LINES) throw tooManyRows();
  const ofTable = await mapYielding(lines, isOfTable);
  const [start, end] = [ofTable.indexOf(true), ofTable.lastIndexOf(true) + 1];
  if (start < 0) return [];

  const rows: SheetRow[] = [];
  await mapYielding(writtenRows(lines, start, end), async ({ line, cells }) => {
    const width = cells.findLastIndex((cell) => cell.trim()) + 1;
    if (width === 0) return;
    if (width > LIMITS.importColumns) throw tooManyColumns();
    if (rows.length === MAX_SHEET_ROWS) throw tooManyRows();

    const written = cells.slice(0, LIMITS.importColumns);
    rows.push({
      line,
      overlong: [...written.keys()].filter((index) => isOverlong(written[index] ?? '')),
      // Normalizing a cell that is all accents takes quadratic time, so overlong cells are cut first.
      cells: await mapYielding(written, (cell) =>
        tidyCell(isOverlong(cell) ? cell.slice(0, KEPT_OF_OVERLONG) : cell),
      ),
    });
  });
  return rows;
};
