import { adminLogEntryShape } from '@outgate/domain/records';
import { pageQuery } from '@outgate/domain/schemas';
import { readAdminLog } from '../../services/admin/adminLog.ts';
import { FOR_SUPERVISORS, pageOf, type Routes } from '../routes.ts';

export const adminLogRoutes: Routes = async (app) => {
  app.get(
    '/admin-log',
    {
      config: FOR_SUPERVISORS,
      schema: {
        summary: 'A center’s admin changes, newest first',
        querystring: pageQuery,
        response: { 200: pageOf(adminLogEntryShape) },
      },
    },
    async ({ caller, query }) => ({ data: await readAdminLog(app.deps, caller, query) }),
  );
};
