import { shortDayText, utcOffsetAt, type ImportColumn } from '@outgate/domain';
import { senseOf } from './headings.ts';
import type { TimeCell } from './plannedTime.ts';

const ENGLISH_HEADING = /date|day|time|load|pick|app|planned|sched/i;

/** An all-blank column of times is not read, but its heading shows that times belong there. */
const isForTimes = ({ field, heading, sample }: ImportColumn) =>
  (field ?? (sample ? null : senseOf(heading)?.field)) === 'planned_load_at';

/**
 * Gives a check of each row's date and time cells against the rest of their columns, which marks
 * the cells that can be read in two ways.
 */
export const timeDoubts = (
  rows: TimeCell[][],
  columns: ImportColumn[],
  { timezone, now }: { timezone: string; now: string },
) => {
  const times = rows.flat().flatMap(({ time }) => time ?? []);
  const dated = times.filter(({ date }) => date);
  const hasTimeColumn = columns.filter(isForTimes).length > 1;
  const padsDates = hasTimeColumn || (dated.length > 1 && dated.every(({ minutes }) => !minutes));
  const zeroDates = new Set(times.filter(({ date }) => !date).map(({ zeroDate }) => zeroDate));
  const sureOffsets = new Set([
    utcOffsetAt(Date.parse(now), timezone),
    ...times.map(({ offset, mayBeWindow }) => (mayBeWindow ? undefined : offset)),
  ]);

  const doubtOver = ({ text, time, column }: TimeCell, row: TimeCell[]) => {
    if (time?.date && time.minutes === 0 && padsDates && row.length === 1) {
      return `Planned loading time “${text}” has no time of day. For midnight, put 00:00 in a column of times`;
    }
    if (time?.mayBeWindow && !sureOffsets.has(time.offset)) {
      return `“${text}” could be a window or a time in another zone. Write one time, like 14:30`;
    }
    // Beside other bare times, a spreadsheet's 01/01/1900 01:30 is half past one on the next day.
    if (time?.zeroDate && zeroDates.size > 1) {
      return `“${text}” could be on the row’s day or the next. Write the time alone, like 14:30`;
    }
    const tuesday = time?.date?.tuesday;
    if (
      tuesday &&
      (text.includes('mar') || !ENGLISH_HEADING.test(columns[column]?.heading ?? ''))
    ) {
      return `“${text}” could be in March, or Tuesday ${shortDayText(tuesday)}. Write the date like ${tuesday}`;
    }
    return undefined;
  };

  return (row: TimeCell[]) => row.map((cell) => ({ ...cell, doubt: doubtOver(cell, row) }));
};
