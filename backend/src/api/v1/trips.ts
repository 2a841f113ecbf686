import { randomUUID } from 'node:crypto';
import { SEARCHED_FIELDS } from '@outgate/domain';
import { recordShape, suggestionShape, tripShape } from '@outgate/domain/records';
import {
  cancellationSchema,
  centerQuery,
  idParams,
  newTripSchema,
  tripEditSchema,
  tripSearchSchema,
} from '@outgate/domain/schemas';
import * as z from 'zod';
import { changeTrip } from '../../services/trips/changeTrip.ts';
import { createTrip } from '../../services/trips/openTrips.ts';
import { readTripRecord, searchTrips, suggestTrips } from '../../services/trips/readTrips.ts';
import { dataOf, itemsOf, pageOf, type Routes } from '../routes.ts';

const oneTrip = dataOf(z.object({ trip: tripShape }));

const tripMatch = tripShape.extend({
  matched: z.array(z.enum(SEARCHED_FIELDS)).optional().describe('Where `text` was found'),
});

export const tripRoutes: Routes = async (app) => {
  const { deps } = app;

  app.get(
    '/trips',
    {
      schema: {
        summary: 'Find trips, latest planned loading first',
        querystring: tripSearchSchema,
        response: { 200: pageOf(tripMatch) },
      },
    },
    async ({ caller, query }) => ({ data: await searchTrips(deps, caller, query) }),
  );

  app.get(
    '/trips/suggestions',
    {
      schema: {
        summary: 'The plans of recent trips, without repeats',
        querystring: centerQuery,
        response: { 200: itemsOf(suggestionShape) },
      },
    },
    async ({ caller, query }) => ({
      data: { items: await suggestTrips(deps, caller, query.center) },
    }),
  );

  app.get(
    '/trips/:id',
    {
      schema: {
        summary: 'A trip with its events, changes and billing',
        params: idParams,
        response: { 200: dataOf(recordShape) },
      },
    },
    async ({ caller, params }) => ({ data: await readTripRecord(deps, caller, params.id) }),
  );

  app.post(
    '/trips',
    {
      config: { permission: 'planTrips' },
      schema: {
        summary: 'Create a trip',
        body: newTripSchema,
        response: { 200: oneTrip, 201: oneTrip },
      },
    },
    async ({ caller, body }, reply) => {
      const { trip, created } = await createTrip(deps, caller, body);
      return reply.code(created ? 201 : 200).send({ data: { trip } });
    },
  );

  app.patch(
    '/trips/:id',
    {
      config: { permission: 'planTrips' },
      schema: {
        summary: 'Edit a trip that is Assigned or Arrived',
        params: idParams,
        body: tripEditSchema,
        response: { 200: oneTrip },
      },
    },
    async ({ caller, params, body: input }) => {
      const { record } = await changeTrip(deps, caller, params.id, { kind: 'editTrip', input });
      return { data: { trip: record.trip } };
    },
  );

  app.post(
    '/trips/:id/cancel',
    {
      config: { permission: 'planTrips' },
      schema: {
        summary: 'Cancel a trip',
        params: idParams,
        body: cancellationSchema,
        response: { 200: oneTrip },
      },
    },
    async ({ caller, params, body }) => {
      const input = { ...body, event_id: randomUUID() };
      const { record } = await changeTrip(deps, caller, params.id, { kind: 'cancelTrip', input });
      return { data: { trip: record.trip } };
    },
  );
};
