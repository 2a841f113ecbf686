import { eventTypeShape } from '@outgate/domain/records';
import {
  centerQuery,
  eventTypeEditSchema,
  idParams,
  newEventTypeSchema,
} from '@outgate/domain/schemas';
import { addEventType, editEventType, readEventTypes } from '../../services/admin/eventTypes.ts';
import { dataOf, FOR_SUPERVISORS, itemsOf, type Routes } from '../routes.ts';

export const eventTypeRoutes: Routes = async (app) => {
  app.get(
    '/event-types',
    {
      schema: {
        summary: 'A center’s event types',
        querystring: centerQuery,
        response: { 200: itemsOf(eventTypeShape) },
      },
    },
    async ({ caller, query }) => ({
      data: { items: await readEventTypes(app.deps, caller, query.center) },
    }),
  );

  app.post(
    '/event-types',
    {
      config: FOR_SUPERVISORS,
      schema: {
        summary: 'Add an event type',
        body: newEventTypeSchema,
        response: { 201: dataOf(eventTypeShape) },
      },
    },
    async ({ caller, body }, reply) =>
      reply.code(201).send({ data: await addEventType(app.deps, caller, body) }),
  );

  app.patch(
    '/event-types/:id',
    {
      config: FOR_SUPERVISORS,
      schema: {
        summary: 'Edit, deactivate or restore an event type',
        params: idParams,
        body: eventTypeEditSchema,
        response: { 200: dataOf(eventTypeShape) },
      },
    },
    async ({ caller, params, body }) => ({
      data: await editEventType(app.deps, caller, params.id, body),
    }),
  );
};
