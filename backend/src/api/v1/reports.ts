import { loggedEventShape, reportShape } from '@outgate/domain/records';
import {
  logQuerySchema,
  logRangeSchema,
  reportQuerySchema,
  reportRangeSchema,
} from '@outgate/domain/schemas';
import type { FastifyReply } from 'fastify';
import {
  exportLog,
  exportTrips,
  readLog,
  readReport,
  type CsvStream,
} from '../../services/reports.ts';
import { dataOf, fileOf, pageOf, type Routes } from '../routes.ts';

const config = { permission: 'readReports' } as const;

// Brotli makes these files no smaller, and takes far more memory over them.
const compress = { encodings: ['gzip' as const] };

const sendCsv = (reply: FastifyReply, { name, mime, body }: CsvStream) =>
  reply.type(mime).header('content-disposition', `attachment; filename="${name}"`).send(body);

export const reportRoutes: Routes = async (app) => {
  app.get(
    '/reports',
    {
      config,
      schema: {
        summary: 'A center’s figures for a range of days',
        querystring: reportQuerySchema,
        response: { 200: dataOf(reportShape) },
      },
    },
    async ({ caller, query }) => ({ data: await readReport(app.deps, caller, query) }),
  );

  app.get(
    '/reports/trips.csv',
    {
      config,
      compress,
      schema: {
        summary: 'The trips behind a report',
        querystring: reportRangeSchema,
        response: { 200: fileOf('text/csv', 'One row per trip, with times in the center’s zone') },
      },
    },
    async ({ caller, query }, reply) => sendCsv(reply, await exportTrips(app.deps, caller, query)),
  );

  app.get(
    '/events',
    {
      config,
      schema: {
        summary: 'The events of a range of days, newest first, voided ones too',
        querystring: logQuerySchema,
        response: { 200: pageOf(loggedEventShape) },
      },
    },
    async ({ caller, query }) => ({ data: await readLog(app.deps, caller, query) }),
  );

  app.get(
    '/events.csv',
    {
      config,
      compress,
      schema: {
        summary: 'The events of a range of days, as one file',
        querystring: logRangeSchema,
        response: { 200: fileOf('text/csv', 'One row per event, with times in the center’s zone') },
      },
    },
    async ({ caller, query }, reply) => sendCsv(reply, await exportLog(app.deps, caller, query)),
  );
};
