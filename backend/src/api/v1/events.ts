import { eventShape, tripShape } from '@outgate/domain/records';
import { idParams, newEventSchema, reasonSchema } from '@outgate/domain/schemas';
import * as z from 'zod';
import { changeTrip, clearFlag, voidEvent } from '../../services/trips/changeTrip.ts';
import { dataOf, type Routes } from '../routes.ts';
import { yardEventReceipt } from './yardEvents.ts';

const tripEventReceipt = z.object({ trip: tripShape, event: eventShape });
const receipt = dataOf(tripEventReceipt);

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
        summary: 'Void an event, with or without a trip',
        params: idParams,
        body: reasonSchema,
        response: { 200: dataOf(tripEventReceipt.or(yardEventReceipt)) },
      },
    },
    async ({ caller, params, body }) => ({
      data: await voidEvent(app.deps, caller, { ...params, ...body }),
    }),
  );

  app.post(
    '/events/:id/clear-flag',
    {
      config: { permission: 'clearFlags' },
      schema: {
        summary: 'Clear the flag that an event raised; clearing it again changes nothing',
        params: idParams,
        body: reasonSchema,
        response: { 200: dataOf(z.object({ trip: tripShape }).or(yardEventReceipt)) },
      },
    },
    async ({ caller, params, body }) => ({
      data: await clearFlag(app.deps, caller, { ...params, ...body }),
    }),
  );
};
