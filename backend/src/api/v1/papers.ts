import { centerQuery, dayField, idParams } from '@outgate/domain/schemas';
import type { FastifyReply } from 'fastify';
import type { Printout } from '../../services/papers/paper.ts';
import { printDayPasses, printPass } from '../../services/papers/printPasses.ts';
import { printRecord } from '../../services/papers/printRecord.ts';
import { fileOf, type Routes } from '../routes.ts';

const response = { 200: fileOf('application/pdf', 'The PDF') };

const send = (reply: FastifyReply, { name, bytes }: Printout) =>
  reply
    .type('application/pdf')
    .header('content-disposition', `attachment; filename="${name}"`)
    .send(bytes);

export const paperRoutes: Routes = async (app) => {
  app.get(
    '/trips/:id/pass.pdf',
    { schema: { summary: 'Print a trip’s gate pass', params: idParams, response } },
    async ({ caller, params }, reply) => send(reply, await printPass(app.parts, caller, params.id)),
  );

  app.get(
    '/trips/passes.pdf',
    {
      schema: {
        summary: 'Print a gate pass for every open trip planned to load on a day',
        querystring: centerQuery.extend({ day: dayField('Day') }),
        response,
      },
    },
    async ({ caller, query }, reply) =>
      send(reply, await printDayPasses(app.parts, caller, query.center, query.day)),
  );

  app.get(
    '/trips/:id/record.pdf',
    {
      schema: {
        summary: 'Print a trip’s times, seals, timeline and photos',
        params: idParams,
        response,
      },
    },
    async ({ caller, params }, reply) =>
      send(reply, await printRecord(app.parts, caller, params.id)),
  );
};
