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
import { likeliest, senseOf } from './headings.ts';
import { mapYielding } from './mapYielding.ts';
import type { TripTable } from './table.ts';
import { findTimeColumns, type SampledColumn } from './timeColumns.ts';

const VALUES_TO_JUDGE_BY = 50;

const suggestFields = async (columns: SampledColumn[], today: Day) => {
  const times = await findTimeColumns(columns, today);
  const fields: (ImportField | null)[] = [];
  for (const field of IMPORT_FIELDS) {
    const named = columns.filter((column) => column.field === field);
    const chosen =
      field === 'planned_load_at' ? times.chosen : likeliest(named, mostColumnsFor(field));
    for (const { index } of chosen) fields[index] = field;
  }
  return { fields, openTimes: times.open.map(({ index }) => index) };
};

const requireOneColumnEach = (fields: (ImportField | null)[]) => {
  for (const field of IMPORT_FIELDS) {
    if (fields.filter((held) => held === field).length > mostColumnsFor(field)) {
      throw invalidInput({ columns: `Too many columns are read as ${IMPORT_FIELD_NAMES[field]}` });
    }
  }
};

/** What each column holds: as the person says, or else as its heading and values suggest. */
export const readColumns = async (
  { headings, rows }: TripTable,
  answered: (ImportField | null)[] | undefined,
  today: Day,
): Promise<ImportColumn[]> => {
  const columns = await mapYielding(headings.entries(), ([index, heading]) => ({
    ...senseOf(heading),
    index,
    heading,
    values: rows.flatMap(({ cells }) => cells[index] || []).slice(0, VALUES_TO_JUDGE_BY),
  }));
  const suggested = answered ? undefined : await suggestFields(columns, today);
  const fields = answered ?? suggested?.fields ?? [];
  requireOneColumnEach(fields);

  const width = columns.findLastIndex(({ heading, values }) => heading || values.length > 0) + 1;
  return columns.slice(0, width).map(({ heading, values: [sample = ''] }, index) => ({
    heading: excerptOf(heading, 80),
    sample: excerptOf(sample),
    field: fields[index] ?? null,
    ...(suggested?.openTimes.includes(index) && { may_be_time: true }),
  }));
};
