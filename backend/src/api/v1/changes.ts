import { recordShape } from '@outgate/domain/records';
import { pageQuery, trimmedText } from '@outgate/domain/schemas';
import * as z from 'zod';
import { readChanges } from '../../services/trips/readChanges.ts';
import { dataOf, type Routes } from '../routes.ts';

// This cursor grows with the number of transactions that were running, so it has no length limit.
const changesQuery = pageQuery.extend({ cursor: trimmedText('Cursor').optional() });

const changesShape = z.object({
  items: z.array(recordShape),
  cursor: z.string().describe('Pass it back to get what has changed since'),
  more: z.boolean().describe('Whether further changes are ready now'),
});

export const changeRoutes: Routes = async (app) => {
  app.get(
    '/changes',
    {
      schema: {
        summary: 'The records of the trips that changed since a cursor, or of all with none',
        querystring: changesQuery,
        response: { 200: dataOf(changesShape) },
      },
    },
    async ({ caller, query }) => ({ data: await readChanges(app.deps, caller, query) }),
  );
};
