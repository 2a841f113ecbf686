import { thresholdShape } from '@outgate/domain/records';
import { centerQuery, thresholdSchema } from '@outgate/domain/schemas';
import { readThresholds, setThreshold } from '../../services/admin/thresholds.ts';
import { dataOf, FOR_SUPERVISORS, itemsOf, type Routes } from '../routes.ts';

export const thresholdRoutes: Routes = async (app) => {
  app.get(
    '/thresholds',
    {
      schema: {
        summary: 'A center’s thresholds',
        querystring: centerQuery,
        response: { 200: itemsOf(thresholdShape) },
      },
    },
    async ({ caller, query }) => ({
      data: { items: await readThresholds(app.deps, caller, query.center) },
    }),
  );

  app.put(
    '/thresholds',
    {
      config: FOR_SUPERVISORS,
      schema: {
        summary: 'Set a threshold, or deactivate it with null minutes',
        body: thresholdSchema,
        response: { 200: dataOf(thresholdShape) },
      },
    },
    async ({ caller, body }) => ({ data: await setThreshold(app.deps, caller, body) }),
  );
};
