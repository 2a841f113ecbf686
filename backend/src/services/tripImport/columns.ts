import {
  IMPORT_FIELDS,
  IMPORT_FIELD_NAMES,
  invalidInput,
  mostColumnsFor,
  type Day,
  type ImportColumn,
  type ImportField,
} from '@outgate/domain';
import { excerptOf } from './cells.ts';
import { senseOf } from './headings.ts';
import type { TripTable } from './table.ts';
import { readWrittenTime } from './writtenTime.ts';

interface Candidate {
  index: number;
  rank: number;
  values: string[];
}

const VALUES_TO_JUDGE_BY = 50;

const bestRanked = <Column extends Candidate>(candidates: Column[]) =>
  candidates.filter(({ rank }) => candidates.every((other) => rank <= other.rank));

/** With two that are equally likely, neither: the person chooses. */
const likeliest = <Column extends Candidate>(candidates: Column[]) => {
  const best = bestRanked(candidates);
  return best.length === 1 ? best : [];
};

/** The column with the date and the one with the time, which may be the same. */
const timeColumns = (candidates: Candidate[], today: Day): Candidate[] => {
  const judged = candidates.map((column) => {
    const times = column.values.map((value) => readWrittenTime(value, today));
    const hasDates = times.some((time) => time?.date);
    // Exports pad a plain date with midnight.
    const hasClocks = times.some((time) => (time?.date ? time.minutes : time));
    return {
      ...column,
      hasDates,
      hasClocks,
      rank: column.rank - (hasDates && hasClocks ? 0.5 : 0),
    };
  });
  const dated = judged.filter(({ hasDates }) => hasDates);
  const clocks = judged.filter(({ hasDates, hasClocks }) => hasClocks && !hasDates);
  // Where nothing could be read, the column is still taken, so that each row says what is wrong.
  const unread = judged.filter(
    (column) => !column.hasDates && !column.hasClocks && column.values.length > 0,
  );

  const [date] = likeliest(dated.length > 0 ? dated : unread);
  if (dated.length > 0 && !date) return [];
  // A column of times that is as likely still counts, so that a disagreement comes to light.
  if (date?.hasClocks) {
    return [date, ...likeliest(clocks.filter(({ rank }) => rank <= Math.ceil(date.rank)))];
  }
  return [...(date ? [date] : []), ...likeliest(clocks.length > 0 ? clocks : unread)];
};

const suggestFields = (columns: { heading: string; values: string[] }[], today: Day) => {
  const sensed = columns.flatMap(({ heading, values }, index) => {
    const sense = senseOf(heading);
    return sense ? [{ ...sense, index, values }] : [];
  });
  const fields: (ImportField | null)[] = [];
  for (const field of IMPORT_FIELDS) {
    let chosen: Candidate[] = sensed.filter((column) => column.field === field);
    if (field === 'planned_load_at') chosen = timeColumns(chosen, today);
    else chosen = field === 'notes' ? bestRanked(chosen) : likeliest(chosen);
    for (const { index } of chosen) fields[index] = field;
  }
  return fields;
};

const requireOneColumnEach = (fields: (ImportField | null)[]) => {
  for (const field of IMPORT_FIELDS) {
    if (fields.filter((held) => held === field).length > mostColumnsFor(field)) {
      throw invalidInput({ columns: `Too many columns are read as ${IMPORT_FIELD_NAMES[field]}` });
    }
  }
};

/** What each column holds: as the person says, or else as its heading and values suggest. */
export const readColumns = (
  { headings, rows }: TripTable,
  answered: (ImportField | null)[] | undefined,
  today: Day,
): ImportColumn[] => {
  const columns = headings.map((heading, index) => ({
    heading,
    values: rows.flatMap(({ cells }) => cells[index] || []).slice(0, VALUES_TO_JUDGE_BY),
  }));
  const fields = answered ?? suggestFields(columns, today);
  requireOneColumnEach(fields);

  const width = columns.findLastIndex(({ heading, values }) => heading || values.length > 0) + 1;
  return columns.slice(0, width).map(({ heading, values: [sample = ''] }, index) => ({
    heading: excerptOf(heading, 80),
    sample: excerptOf(sample),
    field: fields[index] ?? null,
  }));
};
