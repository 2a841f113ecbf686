import { FIELD_NAMES } from './changeText.ts';
import type { Day, FieldChange, TripPlan } from './model.ts';
import { Refusal } from './refusal.ts';
import type { TripStatus } from './statuses.ts';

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
  /** It stands, unless most of the list's dates contradict it. */
  date_order?: DateOrder;
  /** The order was chosen for this very list, so it stands even then. */
  date_order_confirmed?: boolean;
  /** The day of a list that gives times and no dates, or the first day of one divided by weekdays. */
  day?: Day;
  /** What each column holds, from the left, in place of what the headings suggest. */
  columns?: (ImportField | null)[];
  /** A blank destination, carrier, date or time is a cell merged with the one above. */
  fill_down?: boolean;
  /** By line: the code of the trip that a row stands for, or null if the row is a new trip. */
  same_as?: Record<number, string | null>;
  /** The lines whose cancelled trips are to be made again. */
  make_anew?: number[];
  /** Applies the list's differences to the trips that are still Assigned. */
  update?: boolean;
  /** The lines that `update` leaves out. */
  leave_unchanged?: number[];
  /** Made by the caller. A retry with the same one reports what the first try did. */
  import_id?: string;
}

export interface ImportColumn {
  heading: string;
  /** Its first value. */
  sample: string;
  /** Null when unused. */
  field: ImportField | null;
  /** It is one of several that could hold the planned time, so none was taken. */
  may_be_time?: boolean;
}

/** A trip as the list gives it. It has an id once stored, and then always a code. */
export interface ListedTrip extends TripPlan {
  id: string | null;
  code: string | null;
}

interface TripRow {
  trip: ListedTrip;
  /** The list's code, where the trip has another: a stored code never changes. */
  listed_code?: string;
  /** An open trip that the row may stand for. The `same_as` answer says whether it does. */
  resembles?: { id: string; code: string; differences: FieldChange[] };
}

interface StoredTripRow extends TripRow {
  outcome: 'exists' | 'updated';
  status: TripStatus;
  differences: FieldChange[];
  /** The differing fields that an update changes. */
  updatable: FieldChange['field'][];
  /** The differing fields that were edited in the app, and so keep their values. */
  edited: FieldChange['field'][];
}

interface NewTripRow extends TripRow {
  outcome: 'new';
  /** The code of the cancelled trip that it is to be made in place of. */
  replaces?: string;
}

/** `line` is the row's number in a spreadsheet: titles and blank lines count. */
export type ImportRow = { line: number } & (
  NewTripRow | StoredTripRow | { outcome: 'invalid'; problem: string; excerpt: string }
);

export type ImportOutcome = ImportRow['outcome'];

/** A date of the list, like `03/04/2027`, with its two readings: `3 April` and `March 4`. */
export type DateDoubt = Record<'written' | DateOrder, string>;

export interface ImportReading {
  columns: ImportColumn[];
  rows: ImportRow[];
  /** Titles, totals and repeated headings: every line that is not blank, the header or a row. */
  skipped_lines: number[];
  /** How the dates were read; null if the order changes none of them. */
  date_order: DateOrder | null;
  /** Set when the `date_order` answer decided how dates were read. */
  date_doubt: DateDoubt | null;
  /** The list gives times and no dates, so it needs the `day` answer. */
  undated: boolean;
  /** Some blank cells may be merged with those above, so the `fill_down` answer counts. */
  has_blanks: boolean;
}

export const IMPORT_FIELD_NAMES: Record<ImportField, string> = {
  ...FIELD_NAMES,
  code: 'Trip code',
  timezone: 'Time zone',
};

/** Notes may be gathered from any number of columns, and a time or the trailers from two. */
export const mostColumnsFor = (field: ImportField) => {
  if (field === 'notes') return Infinity;
  return field === 'planned_load_at' || field === 'trailer_no' ? 2 : 1;
};

/** Names what every trip needs and no column holds. */
export const missingColumnProblem = (columns: readonly ImportColumn[]) => {
  const held = [...OPTIONAL_FIELDS, ...columns.map(({ field }) => field)];
  const names = IMPORT_FIELDS.flatMap((field) =>
    held.includes(field) ? [] : IMPORT_FIELD_NAMES[field],
  );
  if (names.length === 0) return undefined;
  const times = columns.flatMap(({ heading, may_be_time }) =>
    may_be_time && heading ? `“${heading}”` : [],
  );
  const choice = times.length > 1 ? `. Several hold dates or times: ${times.join(', ')}` : '';
  return `No column was found for ${names.join(', ')}${choice}`;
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
