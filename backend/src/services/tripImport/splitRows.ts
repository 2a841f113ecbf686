import { LIMITS, Refusal } from '@outgate/domain';
import Papa from 'papaparse';

/** Destination, carrier, plate, driver and time. */
export const FEWEST_CELLS = 5;

const SAMPLE_LINES = 50;
const SAMPLE_LENGTH = 16_000;

/** A properly quoted cell, in which each quotation mark is doubled. */
const QUOTED_CELL = '"[^"]*(?:""[^"]*)*" *';

export const tooManyColumns = () =>
  new Refusal('too_large', `An import can have at most ${LIMITS.importColumns} columns`);

export const median = (numbers: number[]) =>
  numbers.toSorted((a, b) => a - b)[(numbers.length - 1) >> 1] ?? 0;

export const hasEnoughCells = (line: string, separator: string | RegExp) =>
  line.split(separator, FEWEST_CELLS).length === FEWEST_CELLS;

export const separatorOf = (lines: string[]) => {
  const sample = lines.slice(0, SAMPLE_LINES);
  const rowsWith = (separator: string) =>
    sample.filter((line) => hasEnoughCells(line, separator)).length;
  // Pasted text has unescaped quotation marks, which mislead the parser's guess of the separator.
  if (rowsWith('\t') > Math.max(...[',', ';', '|'].map(rowsWith))) return '\t';
  const text = sample.join('\n').slice(0, SAMPLE_LENGTH);
  return Papa.parse(text, { preview: 1, skipEmptyLines: 'greedy' }).meta.delimiter;
};

/**
 * The text of each row, ready for the parser: a cell's line breaks stay inside its row, and
 * quotation marks that are only text are escaped. A clipboard leaves those as they were typed.
 */
export function* splitRows(lines: string[], separator: string) {
  const table = `${lines.join('\n')}\n`;
  const ends = `${separator}\n`;
  const breakOrMark = new RegExp(`\n|(?<![^${ends}])"[^${ends}]*`, 'g');
  const quotedCell = new RegExp(`${QUOTED_CELL}(?=[${ends}])`, 'y');
  const mayBePasted = separator === '\t';

  const widthOf = (line: string) => line.split(separator, LIMITS.importColumns).length;
  const widths = lines.slice(0, SAMPLE_LINES).map(widthOf);
  const tableWidth = Math.max(widths[0] ?? 0, median(widths), FEWEST_CELLS);
  const swallowsCells = (quoted: string, itsLines: string[]) =>
    (mayBePasted && hasEnoughCells(quoted, separator)) ||
    itsLines.every((line) => !line || widthOf(line) === tableWidth);

  let [record, copied, line, marks] = ['', 0, 0, 0];
  for (let found = breakOrMark.exec(table); found; found = breakOrMark.exec(table)) {
    const { 0: text, index } = found;
    if (text === '\n') {
      yield record + table.slice(copied, index);
      [record, copied, line, marks] = ['', index + 1, line + 1, 0];
      continue;
    }
    if (++marks > LIMITS.importColumns) throw tooManyColumns();

    quotedCell.lastIndex = index;
    const quoted = quotedCell.exec(table)?.[0] ?? '';
    if (quoted === text) continue;
    const lastLine = line + quoted.split('\n').length - 1;
    // Text that was not pasted is properly quoted, except for a ditto mark typed in by hand.
    const mayBeText = mayBePasted || text === '"';
    if (mayBeText && (!quoted || swallowsCells(quoted, lines.slice(line, lastLine + 1)))) {
      record += `${table.slice(copied, index)}"${text.replaceAll('"', '""')}"`;
      copied = breakOrMark.lastIndex;
    } else if (quoted) {
      breakOrMark.lastIndex = index + quoted.length;
      line = lastLine;
    }
  }
}
