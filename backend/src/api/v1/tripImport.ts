import {
  DATE_ORDERS,
  IMPORT_FIELDS,
  invalidInput,
  LIMITS,
  TRIP_STATUSES,
  type ImportReading,
} from '@outgate/domain';
import {
  centerQuery,
  choiceField,
  dayField,
  flagField,
  idField,
  boundedText,
} from '@outgate/domain/schemas';
import * as z from 'zod';
import { createLimiter } from '../../core/limiter.ts';
import { holdSlot } from '../../middlewares/concurrency.ts';
import { readUpload, uploadSize } from '../../middlewares/upload.ts';
import { importTrips } from '../../services/tripImport/importTrips.ts';
import { dataOf, type Routes } from '../routes.ts';
import { fieldChangeShape, planShape } from './tripShapes.ts';

const importQuery = centerQuery.extend({
  commit: choiceField('Commit', ['true', 'false']).default('false'),
});

const NOT_AN_OBJECT = 'Answers must be a JSON object';

const linesField = (label: string) => {
  const error = `${label} must be a list of line numbers`;
  return z.array(z.int(error), error).optional();
};

const answersSchema = z.object(
  {
    date_order: choiceField('Date order', DATE_ORDERS).optional(),
    date_order_confirmed: flagField('Date order confirmed').optional(),
    day: dayField('Day').optional(),
    columns: z
      .array(choiceField('A column', IMPORT_FIELDS).nullable(), 'Columns must be a list')
      .optional(),
    fill_down: flagField('Fill down').optional(),
    same_as: z
      .record(
        z.string().regex(/^\d+$/),
        boundedText('Trip code').toUpperCase().nullable(),
        'Same as must give a trip code, or null, for each line number',
      )
      .optional(),
    make_anew: linesField('Make anew'),
    update: flagField('Update').optional(),
    leave_unchanged: linesField('Leave unchanged'),
    import_id: idField('Import id').optional(),
  },
  NOT_AN_OBJECT,
);

const answersIn = (field: unknown = {}) => {
  try {
    return answersSchema.parse(typeof field === 'string' ? JSON.parse(field) : field);
  } catch (error) {
    throw error instanceof SyntaxError ? invalidInput({ answers: NOT_AN_OBJECT }) : error;
  }
};

const line = z.int().describe('The number of the row in a spreadsheet');
const trip = planShape.extend({ id: z.guid().nullable(), code: z.string().nullable() });
const differences = z.array(fieldChangeShape);
const fieldNames = z.array(fieldChangeShape.shape.field);

const tripRow = z.object({
  line,
  trip,
  listed_code: z.string().optional(),
  resembles: z.object({ id: z.guid(), code: z.string(), differences }).optional(),
});

const readingShape = z.object({
  rows: z.array(
    z.discriminatedUnion('outcome', [
      tripRow.extend({ outcome: z.literal('new'), replaces: z.string().optional() }),
      tripRow.extend({
        outcome: z.enum(['exists', 'updated']),
        status: z.enum(TRIP_STATUSES),
        differences,
        updatable: fieldNames,
        edited: fieldNames,
      }),
      z.object({ line, outcome: z.literal('invalid'), problem: z.string(), excerpt: z.string() }),
    ]),
  ),
  columns: z.array(
    z.object({
      heading: z.string(),
      sample: z.string(),
      field: z.enum(IMPORT_FIELDS).nullable(),
      may_be_time: z.boolean().optional(),
    }),
  ),
  skipped_lines: z.array(line),
  date_order: z.enum(DATE_ORDERS).nullable(),
  date_doubt: z
    .object({ written: z.string(), day_first: z.string(), month_first: z.string() })
    .nullable(),
  undated: z.boolean(),
  has_blanks: z.boolean(),
}) satisfies z.ZodType<ImportReading>;

export const tripImportRoutes: Routes = async (app) => {
  const imports = createLimiter({
    capacity: 4 * LIMITS.importBytes,
    perOwner: LIMITS.importBytes,
    message: 'The server is busy with other imports. Try again shortly',
  });

  app.post(
    '/trips/import',
    {
      config: { permission: 'planTrips', upload: z.object({ answers: answersSchema.optional() }) },
      schema: {
        summary: 'Preview or import a list of trips',
        querystring: importQuery,
        response: { 200: dataOf(readingShape) },
      },
    },
    async (request, reply) => {
      await holdSlot(imports, reply, { cost: uploadSize(request, LIMITS.importBytes) });
      const { fields, bytes } = await readUpload(request, 'An import', LIMITS.importBytes);
      const { center, commit } = request.query;
      const order = {
        centerId: center,
        bytes,
        answers: answersIn(fields.answers),
        commit: commit === 'true',
      };
      return { data: await importTrips(app.deps, request.caller, order) };
    },
  );
};
