import { centerShape } from '@outgate/domain/records';
import { centerEditSchema, idParams } from '@outgate/domain/schemas';
import { editCenter } from '../../services/admin/centers.ts';
import { dataOf, FOR_SUPERVISORS, type Routes } from '../routes.ts';

export const centerRoutes: Routes = async (app) => {
  app.patch(
    '/centers/:id',
    {
      config: FOR_SUPERVISORS,
      schema: {
        summary: 'Set a center’s free time',
        params: idParams,
        body: centerEditSchema,
        response: { 200: dataOf(centerShape) },
      },
    },
    async ({ caller, params, body }) => ({
      data: await editCenter(app.deps, caller, params.id, body),
    }),
  );
};
