import { reportShape } from '@outgate/domain/records';
import { reportRangeSchema } from '@outgate/domain/schemas';
import { exportTrips, readReport } from '../../services/reports.ts';
import { dataOf, fileOf, type Routes } from '../routes.ts';

export const reportRoutes: Routes = async (app) => {
  app.get(
    '/reports',
    {
      config: { permission: 'readReports' },
      schema: {
        summary: 'A center’s figures for a range of days',
        querystring: reportRangeSchema,
        response: { 200: dataOf(reportShape) },
      },
    },
    async ({ caller, query }) => ({ data: await readReport(app.deps, caller, query) }),
  );

  app.get(
    '/reports/trips.csv',
    {
      config: { permission: 'readReports' },
      // Brotli makes this file no smaller, and takes far more memory over it.
      compress: { encodings: ['gzip'] },
      schema: {
        summary: 'The trips behind a report',
        querystring: reportRangeSchema,
        response: { 200: fileOf('text/csv', 'One row per trip, with times in the center’s zone') },
      },
    },
    async ({ caller, query }, reply) => {
      const { name, mime, body } = await exportTrips(app.deps, caller, query);
      return reply
        .type(mime)
        .header('content-disposition', `attachment; filename="${name}"`)
        .send(body);
    },
  );
};
