import { LIMITS, type Day } from '@outgate/domain';
import { oneLine, plain } from './cells.ts';
import { senseOf } from './headings.ts';
import { FEWEST_CELLS, tooManyRows, unreadable, type SheetRow } from './sheet.ts';
import { readWrittenTime } from './writtenTime.ts';

/** The part of a sheet that lists trips. */
export interface TripTable {
  /** One for each column; all empty when the rows came without them. */
  headings: string[];
  rows: (SheetRow & { spills: boolean })[];
  skippedLines: number[];
}

const ROWS_ABOVE_A_TABLE = 50;

const filled = ({ cells }: SheetRow) => cells.filter(Boolean);

const isWide = (row: SheetRow) => filled(row).length >= FEWEST_CELLS;

const hasDigit = ({ cells }: SheetRow) => /\d/.test(cells.join());

const fieldsNamedIn = ({ cells }: SheetRow) =>
  new Set(cells.flatMap((cell) => senseOf(cell)?.field ?? [])).size;

const isHeader = (row: SheetRow) => fieldsNamedIn(row) >= 3;

/** Where the trips begin, and the row that heads them if one does. */
const findStart = (rows: SheetRow[], today: Day) => {
  const top = rows.slice(0, ROWS_ABOVE_A_TABLE);
  const hasTime = ({ cells }: SheetRow) => cells.some((cell) => readWrittenTime(cell, today));
  const firstTrip = top.findIndex((row) => isWide(row) && hasTime(row) && !isHeader(row));

  // A title can pass for a trip, so failing the rows above that one, any of them may be the header.
  const above = firstTrip < 0 ? top : top.slice(0, firstTrip);
  const [header = top.find(isHeader)] = above
    .filter(isHeader)
    .sort((a, b) => fieldsNamedIn(b) - fieldsNamedIn(a));
  if (header) return { header, start: top.indexOf(header) + 1 };

  // The headings are strange to us, or were not copied: the person will say what each column is.
  if (firstTrip >= 0) return { header: above.findLast(isWide), start: firstTrip };
  throw unreadable(
    'No list of trips was found. It needs columns for destination, carrier, plate, driver and planned loading time',
  );
};

const isTotal = (row: SheetRow) => {
  const words = filled(row).filter((cell) => !/^[$€£]? ?\d/.test(cell));
  return words.length === 1 && /^\W*(sub|grand? )?-?tota(l|ls|les|is)\b/.test(plain(words.join()));
};

/** Like "Night shift". With a digit in it, it may be a trip that someone left unfinished. */
const isSubtitle = (row: SheetRow) => filled(row).length === 1 && !hasDigit(row);

const isRuledLine = ({ cells }: SheetRow) => !/[\p{L}\d]/u.test(cells.join());

const usualWidth = (rows: SheetRow[]) =>
  rows.map(({ cells }) => cells.length).sort((a, b) => a - b)[(rows.length - 1) >> 1] ?? 0;

/** Finds the trips among a sheet's titles, headings and totals. */
export const findTripTable = (sheet: SheetRow[], today: Day): TripTable => {
  const { header, start } = findStart(sheet, today);
  const repeatsHeader = (row: SheetRow) => header && filled(row).join() === filled(header).join();

  const body = sheet.slice(start);
  const skipped = new Set(
    body.filter((row) => isRuledLine(row) || isSubtitle(row) || isTotal(row) || repeatsHeader(row)),
  );
  const rows = body.filter((row) => !skipped.has(row));
  if (rows.length === 0) throw unreadable('The list has headings, but no trips under them');
  if (rows.length > LIMITS.importRows) throw tooManyRows();
  const otherHeader = rows.find((row) => !hasDigit(row) && isHeader(row));
  if (otherHeader) {
    throw unreadable(
      `Line ${otherHeader.line} starts a table with other columns. Import one table at a time`,
    );
  }

  const usual = usualWidth(rows);
  const headings = header?.cells.map(oneLine) ?? Array<string>(usual).fill('');
  // A separator typed inside a value pushes every later cell into the wrong column.
  const spills = ({ cells }: SheetRow) =>
    cells.length > Math.max(headings.length, usual) || cells.slice(headings.length).some(Boolean);
  return {
    headings,
    rows: rows.map((row) => ({ ...row, spills: spills(row) })),
    skippedLines: [
      ...sheet.slice(0, start).filter((row) => row !== header && isWide(row)),
      ...skipped,
    ].map(({ line }) => line),
  };
};
