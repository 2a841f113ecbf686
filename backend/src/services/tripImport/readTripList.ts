import {
  localDay,
  missingColumnProblem,
  type ImportAnswers,
  type ImportColumn,
  type ImportField,
  type ImportReading,
  type ImportRow,
  type Instant,
  type ListedTrip,
} from '@outgate/domain';
import { rowExcerpt } from './cells.ts';
import { readColumns } from './columns.ts';
import { settleDateOrder } from './dateOrder.ts';
import { dayFinder } from './dayBands.ts';
import { decodeList } from './encoding.ts';
import { fingerprintOf } from './knownTrip.ts';
import { listedTrip } from './listedTrip.ts';
import { mapYielding } from './mapYielding.ts';
import { plannedTime, timeCellsOf } from './plannedTime.ts';
import { readSheet, type SheetRow } from './sheet.ts';
import { findTripTable } from './table.ts';
import { timeDoubts } from './timeDoubts.ts';

/** The fields that lists merge across rows. A blank plate or driver usually means "not known yet". */
const SHARED: (ImportField | null)[] = ['destination', 'carrier', 'planned_load_at'];

/** The rows as they would be if their blanks were cells merged downward. Others stay the same objects. */
const filledDown = <Row extends SheetRow>(rows: Row[], columns: ImportColumn[]) => {
  const shared = columns.flatMap(({ field }, index) => (SHARED.includes(field) ? index : []));
  let above: Row | undefined;
  return rows.map((row) => {
    // No merged cell reaches across a blank line, a subtitle or a total.
    const upper = above?.line === row.line - 1 ? above.cells : [];
    const blanks = shared.filter((index) => upper[index] && !row.cells[index]);
    const cellAt = (index: number) => (blanks.includes(index) ? upper : row.cells)[index] ?? '';
    above = blanks.length > 0 ? { ...row, cells: [...columns.keys()].map(cellAt) } : row;
    return above;
  });
};

const SPILLS =
  'This row has more cells than the list has columns. Put quotes around a value that holds the separator';

const IF_MERGED = 'If its blank cell is merged with the one above, choose “Fill blanks from above”';

/** Gives a function to call on each row in order, which finds repeats of an earlier row. */
const repeatFinder = () => {
  const lines = new Map<string, number>();
  return (trip: ListedTrip, line: number) => {
    const { key } = fingerprintOf(trip);
    const earlier = lines.get(trip.code ?? key);
    if (earlier) {
      return `Repeats the ${trip.code ? 'trip code' : 'plate, destination and time'} of line ${earlier}`;
    }
    lines.set(trip.code ?? key, line).set(key, line);
    return undefined;
  };
};

/** Reads a list on its own, so each row comes out new or invalid. */
export const readTripList = async (
  bytes: Buffer,
  answers: ImportAnswers,
  center: { timezone: string; now: Instant },
): Promise<ImportReading> => {
  const today = localDay(center.now, center.timezone);
  const decoded = decodeList(bytes, answers.encoding);
  const table = await findTripTable(await readSheet(bytes, decoded.text), today);
  const columns = await readColumns(table, answers.columns, today);
  const missing = missingColumnProblem(columns);

  const filledRows = filledDown(table.rows, columns);
  const linesWithBlanks = new Set(
    filledRows.flatMap((row, at) => (row === table.rows[at] ? [] : row.line)),
  );
  const timedRows = await mapYielding(answers.fill_down ? filledRows : table.rows, (row) => ({
    ...row,
    times: timeCellsOf(row.cells, columns, today),
  }));
  const withDoubts = timeDoubts(
    timedRows.map(({ times }) => times),
    columns,
    center,
  );

  const rowDates = timedRows.flatMap(({ line, times }) =>
    times.flatMap(({ time }) => (time?.date ? [{ ...time.date, line }] : [])),
  );
  // Where rows have dates of their own, the bands are only subtitles.
  const bands = rowDates.length === 0 ? table.bands : [];
  const bandDates = bands.flatMap(({ date, line }) => (date ? { ...date, line } : []));
  const settled = settleDateOrder([...rowDates, ...bandDates], answers, today);
  const order = settled.order ?? 'day_first';
  const firstDateLine = rowDates.length > 0 ? 0 : (bandDates[0]?.line ?? Infinity);
  const undated = timedRows.some(
    ({ line, times }) => line < firstDateLine && times.length === 1 && times[0]?.time,
  );
  const dayOfLine = dayFinder(bands, order, undated ? answers.day : undefined);
  const zoneColumn = columns.findIndex(({ field }) => field === 'timezone');

  const repeatOf = repeatFinder();
  const rows = await mapYielding(timedRows, (row): ImportRow => {
    const { line, cells, spills, times } = row;
    const invalid = (problem: string): ImportRow => ({
      line,
      outcome: 'invalid',
      problem,
      excerpt: rowExcerpt(cells),
    });
    if (missing ?? spills) return invalid(missing ?? SPILLS);
    const calendar = { ...dayOfLine(line), order, timezone: cells[zoneColumn] || center.timezone };
    const read = listedTrip(row, columns, plannedTime(withDoubts(times), calendar));
    if ('problem' in read) {
      const mayBeMerged = linesWithBlanks.has(line) && !answers.fill_down;
      return invalid(mayBeMerged ? `${read.problem}. ${IF_MERGED}` : read.problem);
    }
    const repeat = repeatOf(read.trip, line);
    return repeat ? invalid(repeat) : { line, outcome: 'new', trip: read.trip };
  });
  return {
    columns,
    rows,
    skipped_lines: table.skippedLines,
    date_order: settled.order,
    date_doubt: settled.doubt,
    encoding_doubt: decoded.doubt,
    undated,
    has_blanks: linesWithBlanks.size > 0,
  };
};
