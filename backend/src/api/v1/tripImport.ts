import { invalidInput, LIMITS } from '@outgate/domain';
import { importReadingShape } from '@outgate/domain/records';
import {
  ANSWERS_NOT_AN_OBJECT,
  centerQuery,
  choiceField,
  importAnswersSchema,
} from '@outgate/domain/schemas';
import * as z from 'zod';
import { createLimiter } from '../../core/limiter.ts';
import { holdSlot } from '../../middlewares/concurrency.ts';
import { readUpload, uploadSize } from '../../middlewares/upload.ts';
import { importTrips } from '../../services/tripImport/importTrips.ts';
import { dataOf, type Routes } from '../routes.ts';

const importQuery = centerQuery.extend({
  commit: choiceField('Commit', ['true', 'false']).default('false'),
});

const answersIn = (field: unknown = {}) => {
  try {
    return importAnswersSchema.parse(typeof field === 'string' ? JSON.parse(field) : field);
  } catch (error) {
    throw error instanceof SyntaxError ? invalidInput({ answers: ANSWERS_NOT_AN_OBJECT }) : error;
  }
};

export const tripImportRoutes: Routes = async (app) => {
  const imports = createLimiter({
    capacity: 4 * LIMITS.importBytes,
    perOwner: LIMITS.importBytes,
    message: 'The server is busy with other imports. Try again shortly',
  });

  app.post(
    '/trips/import',
    {
      config: {
        permission: 'planTrips',
        upload: z.object({ answers: importAnswersSchema.optional() }),
      },
      schema: {
        summary: 'Preview or import a list of trips',
        querystring: importQuery,
        response: { 200: dataOf(importReadingShape) },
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
