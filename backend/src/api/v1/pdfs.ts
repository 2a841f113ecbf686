import { centerQuery, choiceField, dayField, idParams } from '@outgate/domain/schemas';
import type { FastifyReply } from 'fastify';
import * as z from 'zod';
import { createLimiter } from '../../core/limiter.ts';
import { holdSlot } from '../../middlewares/concurrency.ts';
import type { PdfFile } from '../../services/pdf/document.ts';
import { printDayPasses, printPass } from '../../services/pdf/printPasses.ts';
import { printRecord } from '../../services/pdf/printRecord.ts';
import { fileOf, type Routes } from '../routes.ts';

const response = { 200: fileOf('application/pdf', 'The PDF') };

export const pdfRoutes: Routes = async (app) => {
  const printing = createLimiter({
    capacity: 6,
    perOwner: 2,
    message: 'The server is busy with other PDFs. Try again shortly',
  });

  const send = async (reply: FastifyReply, print: () => Promise<PdfFile>) => {
    await holdSlot(printing, reply);
    const { name, body } = await print();
    // For HEAD, Fastify would draw the whole PDF only to discard it.
    if (reply.request.method === 'HEAD') body.destroy();
    return reply
      .type('application/pdf')
      .header('content-disposition', `attachment; filename="${name}"`)
      .send(body);
  };

  app.get(
    '/trips/:id/pass.pdf',
    { schema: { summary: 'Print a trip’s gate pass', params: idParams, response } },
    async ({ caller, params }, reply) => send(reply, () => printPass(app.deps, caller, params.id)),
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
      send(reply, () => printDayPasses(app.deps, caller, query.center, query.day)),
  );

  app.get(
    '/trips/:id/record.pdf',
    {
      schema: {
        summary: 'Print a trip’s times, seals, timeline and photos',
        params: idParams,
        querystring: z.object({
          billing: choiceField('Billing', ['true', 'false']).default('true'),
        }),
        response,
      },
    },
    async ({ caller, params, query }, reply) =>
      send(reply, () =>
        printRecord(app.deps, caller, params.id, { billing: query.billing === 'true' }),
      ),
  );
};
