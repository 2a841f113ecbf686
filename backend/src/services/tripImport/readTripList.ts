import { setImmediate as letOthersRun } from 'node:timers/promises';
import {
  localDay,
  missingColumnProblem,
  type ImportAnswers,
  type ImportReading,
  type ImportRow,
  type Instant,
} from '@outgate/domain';
import { excerptOf, tidyCell } from './cells.ts';
import { readColumns } from './columns.ts';
import { settleDateOrder } from './dateOrder.ts';
import { listedTrip } from './listedTrip.ts';
import { plannedTime, timeCellsOf } from './plannedTime.ts';
import { tripRegister } from './sameTrip.ts';
import { readSheet } from './sheet.ts';
import { findTripTable } from './table.ts';

const SPILLS =
  'This row has more cells than the list has columns. Put quotes around a value that holds the separator';

/** Like `map`, but other requests are served between every hundred rows. */
const mapInTurns = async <Row, Result>(rows: Row[], read: (row: Row) => Result) => {
  const results: Result[] = [];
  for (const row of rows) {
    if (results.length % 100 === 0) await letOthersRun();
    results.push(read(row));
  }
  return results;
};

/** Reads a list on its own, so each row comes out new or invalid. */
export const readTripList = async (
  bytes: Buffer,
  answers: ImportAnswers,
  { timezone, now }: { timezone: string; now: Instant },
): Promise<ImportReading> => {
  const today = localDay(now, timezone);
  const sheet = await mapInTurns(readSheet(bytes), ({ line, cells }) => ({
    line,
    cells: cells.map(tidyCell),
  }));
  const table = findTripTable(sheet, today);
  const columns = readColumns(table, answers.columns, today);
  const missing = missingColumnProblem(columns);

  const timedRows = await mapInTurns(table.rows, (row) => ({
    ...row,
    times: timeCellsOf(row.cells, columns, today),
  }));
  const dates = timedRows.flatMap(({ line, times }) =>
    times.flatMap(({ time }) => (time?.date ? [{ ...time.date, line }] : [])),
  );
  const { order, doubt } = settleDateOrder(dates, answers.date_order);
  const undated =
    dates.length === 0 && timedRows.some(({ times }) => times.length === 1 && times[0]?.time);
  const day = undated ? answers.day : undefined;
  const zoneColumn = columns.findIndex(({ field }) => field === 'timezone');

  const earlierLines = tripRegister<number>();
  const rows = await mapInTurns(timedRows, ({ line, cells, spills, times }): ImportRow => {
    const invalid = (problem: string): ImportRow => {
      const excerpt = excerptOf(cells.filter(Boolean).join(' · '), 120);
      return { line, outcome: 'invalid', problem, excerpt };
    };
    if (missing ?? spills) return invalid(missing ?? SPILLS);
    const calendar = { order, day, timezone: cells[zoneColumn] || timezone };
    const read = listedTrip(cells, columns, plannedTime(times, calendar));
    if ('problem' in read) return invalid(read.problem);

    const { trip } = read;
    const earlier = earlierLines.find(trip);
    if (earlier) {
      return invalid(
        `Repeats the ${trip.code ? 'trip code' : 'plate, destination and time'} of line ${earlier}`,
      );
    }
    earlierLines.add(trip, line);
    return { line, outcome: 'new', trip };
  });
  return { columns, rows, skipped_lines: table.skippedLines, date_doubt: doubt, undated };
};
