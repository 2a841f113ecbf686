import * as z from 'zod';
import { CODE_PAGES, DATE_ORDERS, IMPORT_FIELDS } from '../importFields.ts';
import { TRIP_STATUSES } from '../statuses.ts';
import { fieldChangeShape, planShape } from './trips.ts';
import { id, text } from './values.ts';

/** Titles and blank lines count. */
const line = z.int().describe('The number of the row in a spreadsheet');
const differences = z.array(fieldChangeShape);
const fieldNames = z.array(fieldChangeShape.shape.field);

/** A trip as the list gives it. It has an id once stored, and then always a code. */
const listedTrip = planShape.extend({ id: id.nullable(), code: text.nullable() });

const tripRow = z.object({
  line,
  trip: listedTrip,
  /** The list's code, where the trip has another: a stored code never changes. */
  listed_code: text.optional(),
  /** An open trip that the row may stand for. The `same_as` answer says whether it does. */
  resembles: z.object({ id, code: text, differences }).optional(),
});

const row = z.discriminatedUnion('outcome', [
  tripRow.extend({
    outcome: z.literal('new'),
    /** The code of the cancelled trip that it is to be made in place of. */
    replaces: text.optional(),
  }),
  tripRow.extend({
    outcome: z.enum(['exists', 'updated']),
    status: z.enum(TRIP_STATUSES),
    differences,
    /** The differing fields that an update changes. */
    updatable: fieldNames,
    /** The differing fields that were edited in the app, and so keep their values. */
    edited: fieldNames,
  }),
  z.object({ line, outcome: z.literal('invalid'), problem: text, excerpt: text }),
]);

const column = z.object({
  heading: text,
  /** Its first value. */
  sample: text,
  /** Null when unused. */
  field: z.enum(IMPORT_FIELDS).nullable(),
  /** It is one of several that could hold the planned time, so none was taken. */
  may_be_time: z.boolean().optional(),
});

/** A date of the list, like `03/04/2027`, with its two readings: `3 April` and `March 4`. */
const dateDoubt = z.object({ written: text, day_first: text, month_first: text });

const codePage = z.enum(CODE_PAGES);

/** The code page that was used, and a word of the list as each code page spells it. */
const encodingDoubt = z.object({ read_as: codePage, spellings: z.record(codePage, text) });

export const importReadingShape = z.object({
  rows: z.array(row),
  columns: z.array(column),
  /** Titles, totals and repeated headings: every line that is not blank, the header or a row. */
  skipped_lines: z.array(line),
  /** How the dates were read; null if the order changes none of them. */
  date_order: z.enum(DATE_ORDERS).nullable(),
  /** Set when the `date_order` answer decided how dates were read. */
  date_doubt: dateDoubt.nullable(),
  /** Set when the file is neither Unicode nor ASCII, so the `encoding` answer counts. */
  encoding_doubt: encodingDoubt.nullable(),
  /** The list gives times and no dates, so it needs the `day` answer. */
  undated: z.boolean(),
  /** Some blank cells may be merged with those above, so the `fill_down` answer counts. */
  has_blanks: z.boolean(),
});

export type ListedTrip = z.infer<typeof listedTrip>;
export type ImportRow = z.infer<typeof row>;
export type ImportOutcome = ImportRow['outcome'];
export type ImportColumn = z.infer<typeof column>;
export type DateDoubt = z.infer<typeof dateDoubt>;
export type EncodingDoubt = z.infer<typeof encodingDoubt>;
export type ImportReading = z.infer<typeof importReadingShape>;
