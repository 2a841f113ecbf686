import { yardEventShape } from '@outgate/domain/records';
import { idParams, newYardEventSchema } from '@outgate/domain/schemas';
import * as z from 'zod';
import { readYardEvent, recordYardEvent } from '../../services/yardEvents.ts';
import { dataOf, type Routes } from '../routes.ts';

export const yardEventReceipt = z.object({ event: yardEventShape });
const receipt = dataOf(yardEventReceipt);

export const yardEventRoutes: Routes = async (app) => {
  app.post(
    '/yard-events',
    {
      schema: {
        summary: 'Record an event with no trip; the same id again gives the stored one',
        body: newYardEventSchema,
        response: { 200: receipt, 201: receipt },
      },
    },
    async ({ caller, body }, reply) => {
      const { created, event } = await recordYardEvent(app.deps, caller, body);
      return reply.code(created ? 201 : 200).send({ data: { event } });
    },
  );

  app.get(
    '/yard-events/:id',
    { schema: { summary: 'An event with no trip', params: idParams, response: { 200: receipt } } },
    async ({ caller, params }) => ({
      data: { event: await readYardEvent(app.deps, caller, params.id) },
    }),
  );
};
