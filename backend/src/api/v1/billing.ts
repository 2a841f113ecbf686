import { randomUUID } from 'node:crypto';
import { billingShape, eventShape, tripShape } from '@outgate/domain/records';
import { billingCorrectionSchema, idParams, newBillingSchema } from '@outgate/domain/schemas';
import * as z from 'zod';
import { changeTrip } from '../../services/trips/changeTrip.ts';
import { dataOf, type Routes } from '../routes.ts';

const billedTrip = z.object({ trip: tripShape, billing: billingShape.nullable() });
const receipt = dataOf(z.object({ trip: tripShape, event: eventShape, billing: billingShape }));

export const billingRoutes: Routes = async (app) => {
  app.post(
    '/trips/:id/billing',
    {
      config: { permission: 'bill' },
      schema: {
        summary: 'Bill a trip that is Loaded, or replace a voided billing',
        params: idParams,
        body: newBillingSchema,
        response: { 200: receipt, 201: receipt },
      },
    },
    async ({ caller, params, body }, reply) => {
      const { changed, record, event, billing } = await changeTrip(app.deps, caller, params.id, {
        kind: 'recordBilling',
        input: { ...body, id: body.id ?? randomUUID() },
      });
      return reply.code(changed ? 201 : 200).send({ data: { trip: record.trip, event, billing } });
    },
  );

  app.patch(
    '/trips/:id/billing',
    {
      config: { permission: 'bill' },
      schema: {
        summary: 'Correct the billing of a trip that is Billed or Departed',
        params: idParams,
        body: billingCorrectionSchema,
        response: { 200: dataOf(billedTrip) },
      },
    },
    async ({ caller, params, body }) => {
      const { record } = await changeTrip(app.deps, caller, params.id, {
        kind: 'correctBilling',
        input: body,
      });
      return { data: { trip: record.trip, billing: record.billing } };
    },
  );
};
