import { eventShape, tripShape } from '@outgate/domain/records';
import { idParams, newEventSchema, voidSchema } from '@outgate/domain/schemas';
import * as z from 'zod';
import { changeTrip, voidEvent } from '../../services/trips/changeTrip.ts';
import { dataOf, type Routes } from '../routes.ts';

const receipt = dataOf(z.object({ trip: tripShape, event: eventShape }));

export const eventRoutes: Routes = async (app) => {
  app.post(
    '/events',
    {
      schema: {
        summary: 'Record an event; the same id again gives the stored one',
        body: newEventSchema,
        response: { 200: receipt, 201: receipt },
      },
    },
    async ({ caller, body }, reply) => {
      const { changed, record, event } = await changeTrip(app.deps, caller, body.trip_id, {
        kind: 'recordEvent',
        input: body,
      });
      return reply.code(changed ? 201 : 200).send({ data: { trip: record.trip, event } });
    },
  );

  app.post(
    '/events/:id/void',
    {
      schema: {
        summary: 'Void an event',
        params: idParams,
        body: voidSchema,
        response: { 200: receipt },
      },
    },
    async ({ caller, params, body }) => {
      const { record, event } = await voidEvent(app.deps, caller, { ...params, ...body });
      return { data: { trip: record.trip, event } };
    },
  );
};
