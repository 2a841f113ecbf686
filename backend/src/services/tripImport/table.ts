import { LIMITS, type Day } from '@outgate/domain';
import { foldText, oneLine } from './cells.ts';
import { dayBandOf, type DayBand } from './dayBands.ts';
import { namesOtherMoment, senseOf } from './headings.ts';
import { mapYielding } from './mapYielding.ts';
import { tooManyRows, unreadable, type SheetRow } from './sheet.ts';
import { FEWEST_CELLS, median } from './splitRows.ts';
import { readWrittenTime } from './writtenTime.ts';

/** A heading may be numbered, like "Trailer 2". A date, a time or a plate has more digits. */
const holdsNumbers = ({ cells }: SheetRow) => cells.some((cell) => /\d\D*\d/.test(cell));

/** Whether a cell of `upper` was merged over two headings in `lower`, which leaves a blank after it. */
const spans = (upper: SheetRow, lower: SheetRow) => {
  const isTitle = upper.cells.findLastIndex(Boolean) <= lower.cells.findIndex(Boolean);
  if (isTitle || upper.line + 1 !== lower.line || [upper, lower].some(holdsNumbers)) return false;
  return upper.cells.some(
    (cell, at) => cell && !upper.cells[at + 1] && lower.cells[at] && lower.cells[at + 1],
  );
};

const joinedHeading = (upper: string, lower: string) => {
  const both = `${upper} ${lower}`.trim();
  const known = [both, `${lower} ${upper}`].find(senseOf);
  return known ?? (senseOf(lower) && !namesOtherMoment(upper) ? lower : both);
};

const joinedHeadings = (upper: string[], lower: string[]) =>
  Array.from({ length: Math.max(upper.length, lower.length) }, (_, at) => {
    const above = upper.slice(0, at + 1).findLast(Boolean) ?? '';
    return lower[at] ? joinedHeading(above, lower[at]) : (upper[at] ?? '');
  });

/** A header's headings, which may run over two rows, and the rows that hold them. */
const readHeader = (sheet: SheetRow[], header: SheetRow) => {
  const at = sheet.indexOf(header);
  for (const first of [at, at - 1]) {
    const [upper, lower] = [sheet[first], sheet[first + 1]];
    if (upper && lower && spans(upper, lower)) {
      return {
        headings: joinedHeadings(upper.cells, lower.cells).map(oneLine),
        rows: [upper, lower],
      };
    }
  }
  return { headings: header.cells.map(oneLine), rows: [header] };
};

/** The part of a sheet that lists trips. */
export interface TripTable {
  /** One for each column; all empty when the rows came without them. */
  headings: string[];
  rows: (SheetRow & { spills: boolean })[];
  bands: DayBand[];
  /** Every line that is neither blank, the header nor one of `rows`. */
  skippedLines: number[];
}

const ROWS_ABOVE_A_TABLE = 50;

const filled = ({ cells }: SheetRow) => cells.filter(Boolean);

const isWide = (row: SheetRow) => filled(row).length >= FEWEST_CELLS;

const hasDigit = ({ cells }: SheetRow) => /\d/.test(cells.join());

const fieldsNamedIn = ({ cells }: SheetRow) =>
  new Set([...new Set(cells)].flatMap((cell) => senseOf(cell)?.field ?? [])).size;

const FIELDS_OF_A_HEADER = 3;

/** The row that heads the trips, if one does. */
const findHeader = async (rows: SheetRow[], today: Day) => {
  const top = await mapYielding(
    rows.filter((row) => row.cells.length > 1).slice(0, ROWS_ABOVE_A_TABLE),
    (row) => {
      const named = fieldsNamedIn(row);
      const isHeader = named >= FIELDS_OF_A_HEADER;
      const hasTime = row.cells.some((cell) => readWrittenTime(cell, today));
      return { row, named, isHeader, isTrip: !isHeader && isWide(row) && hasTime };
    },
  );
  const firstTrip = top.findIndex(({ isTrip }) => isTrip);

  // A title can look like a trip, so if no header is above the first trip, look below it too.
  const above = firstTrip < 0 ? top : top.slice(0, firstTrip);
  const [header = top.find(({ isHeader }) => isHeader)] = above
    .filter(({ isHeader }) => isHeader)
    .sort((a, b) => b.named - a.named);
  if (header) return header.row;
  if (firstTrip < 0) {
    throw unreadable(
      'No list of trips was found. It needs columns for destination, carrier, plate, driver and planned loading time',
    );
  }
  // The headings are unknown or missing: the person will say what each column is.
  return above.findLast(({ row }) => isWide(row) && !holdsNumbers(row))?.row;
};

const isTotal = (row: SheetRow) => {
  const words = filled(row).filter((cell) => !/^[$€£]? ?\d/.test(cell));
  return (
    words.length === 1 && /^\W*(sub|grand? )?-?tota(l|ls|les|is)\b/.test(foldText(words.join()))
  );
};

/** Like "Night shift". With a digit in it, it may be a trip that someone left unfinished. */
const isSubtitle = (row: SheetRow) => filled(row).length === 1 && !hasDigit(row);

const isRuledLine = ({ cells }: SheetRow) => !/[\p{L}\d]/u.test(cells.join());

/** The rows that divide a list by day. The first of them may stand just above the headings. */
const findBands = async (title: SheetRow | undefined, body: SheetRow[], today: Day) => {
  const bandsIn = async (rows: SheetRow[]) =>
    (await mapYielding(rows, (row) => dayBandOf(row, today) ?? [])).flat();
  const bands = await bandsIn(body.slice(0, body.findLastIndex(isWide) + 1));
  const startsWithTrips = (body.find(isWide)?.line ?? 0) < (bands[0]?.line ?? 0);
  return title && startsWithTrips ? [...(await bandsIn([title])), ...bands] : bands;
};

/** Finds the trips among a sheet's titles, headings and totals. */
export const findTripTable = async (sheet: SheetRow[], today: Day): Promise<TripTable> => {
  const header = await findHeader(sheet, today);
  const head = header && readHeader(sheet, header);
  const headRows = head?.rows ?? [];
  const top = sheet.findIndex((row) => (head ? headRows.includes(row) : isWide(row)));
  const headTexts = new Set(headRows.map((row) => filled(row).join()));

  const body = (
    await mapYielding(sheet.slice(top + headRows.length), (row) =>
      isRuledLine(row) || isTotal(row) || headTexts.has(filled(row).join()) ? [] : row,
    )
  ).flat();
  const bands = await findBands(sheet[top - 1], body, today);
  const bandLines = new Set(bands.map(({ line }) => line));
  const rows = (
    await mapYielding(body, (row) => {
      if (!hasDigit(row) && fieldsNamedIn(row) >= FIELDS_OF_A_HEADER) {
        throw unreadable(
          `Line ${row.line} starts a table with other columns. Import one table at a time`,
        );
      }
      return bandLines.has(row.line) || isSubtitle(row) ? [] : row;
    })
  ).flat();
  if (rows.length === 0) throw unreadable('The list has headings, but no trips under them');
  if (rows.length > LIMITS.importRows) throw tooManyRows();

  const usual = median(rows.map(({ cells }) => cells.length));
  const headings = head?.headings ?? Array<string>(usual).fill('');
  // A separator typed inside a value pushes every later cell into the wrong column.
  const spills = ({ cells }: SheetRow) =>
    cells.length > Math.max(headings.length, usual) || cells.slice(headings.length).some(Boolean);
  const used = new Set([header, ...rows]);
  return {
    headings,
    rows: rows.map((row) => ({ ...row, spills: spills(row) })),
    bands,
    skippedLines: sheet.filter((row) => !used.has(row)).map(({ line }) => line),
  };
};
