import { FIELD_NAMES } from './changeText.ts';
import type { Day, FieldChange, TripPlan } from './model.ts';
import { Refusal } from './refusal.ts';

/** What a column of a trip list can hold. */
export const IMPORT_FIELDS = [
  'code',
  'destination',
  'carrier',
  'unit_plate',
  'trailer_no',
  'driver_name',
  'planned_load_at',
  'timezone',
  'notes',
] as const;

export type ImportField = (typeof IMPORT_FIELDS)[number];

const OPTIONAL_FIELDS: ImportField[] = ['code', 'trailer_no', 'timezone', 'notes'];

export const DATE_ORDERS = ['day_first', 'month_first'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

/** What the person has said about a list that could be read more than one way. */
export interface ImportAnswers {
  /** Counts only when the list's own dates leave the order open. */
  date_order?: DateOrder;
  /** The day of a list that gives times and no dates. */
  day?: Day;
  /** What each column holds, from the left, in place of what the headings suggest. */
  columns?: (ImportField | null)[];
}

export interface ImportColumn {
  heading: string;
  /** Its first value. */
  sample: string;
  /** Null when unused. */
  field: ImportField | null;
}

/** A trip as the list gives it. It has an id once stored, and then always a code. */
export interface ListedTrip extends TripPlan {
  id: string | null;
  code: string | null;
}

/** `line` is the row's number in a spreadsheet: titles and blank lines count. */
export type ImportRow = { line: number } & (
  | { outcome: 'new'; trip: ListedTrip }
  | { outcome: 'exists'; trip: ListedTrip; differences: FieldChange[] }
  | { outcome: 'invalid'; problem: string; excerpt: string }
);

export type ImportOutcome = ImportRow['outcome'];

/** A date of the list, like `03/04/2027`, with its two readings: `3 April` and `March 4`. */
export type DateDoubt = Record<'written' | DateOrder, string>;

export interface ImportReading {
  columns: ImportColumn[];
  rows: ImportRow[];
  /** Totals, subtitles and repeated headings among the rows. */
  skipped_lines: number[];
  /** Set when the `date_order` answer decided how dates were read. */
  date_doubt: DateDoubt | null;
  /** The list gives times and no dates, so it needs the `day` answer. */
  undated: boolean;
}

export const IMPORT_FIELD_NAMES: Record<ImportField, string> = {
  ...FIELD_NAMES,
  code: 'Trip code',
  timezone: 'Time zone',
};

/** Notes may be gathered from any number of columns, and a date and its time from two. */
export const mostColumnsFor = (field: ImportField) => {
  if (field === 'notes') return Infinity;
  return field === 'planned_load_at' ? 2 : 1;
};

/** Names what every trip needs and no column holds. */
export const missingColumnProblem = (columns: readonly ImportColumn[]) => {
  const held = [...OPTIONAL_FIELDS, ...columns.map(({ field }) => field)];
  const names = IMPORT_FIELDS.flatMap((field) =>
    held.includes(field) ? [] : IMPORT_FIELD_NAMES[field],
  );
  return names.length > 0 ? `No column was found for ${names.join(', ')}` : undefined;
};

/** Asks for the `date_order` answer. The doubt travels in `fields`, where `dateDoubtIn` finds it. */
export const askDateOrder = (line: number, doubt: DateDoubt) => {
  const message = `The date ${doubt.written} on line ${line} is ambiguous: ${doubt.day_first} or ${doubt.month_first}? Say whether the day or the month comes first`;
  return new Refusal('invalid_input', message, { date_order: message, ...doubt });
};

export const dateDoubtIn = (error: unknown): DateDoubt | undefined => {
  const { written, day_first, month_first } = (error instanceof Refusal && error.fields) || {};
  return written && day_first && month_first ? { written, day_first, month_first } : undefined;
};
