import { issuedKeyShape, keyShape } from '@outgate/domain/records';
import { centerQuery, idParams, newKeySchema } from '@outgate/domain/schemas';
import * as z from 'zod';
import { addKey, readKeys, revokeKey } from '../../services/admin/keys.ts';
import { dataOf, FOR_SUPERVISORS, itemsOf, type Routes } from '../routes.ts';

export const keyRoutes: Routes = async (app) => {
  app.get(
    '/keys',
    {
      config: FOR_SUPERVISORS,
      schema: {
        summary: 'A center’s keys, newest first',
        querystring: centerQuery,
        response: { 200: itemsOf(keyShape) },
      },
    },
    async ({ caller, query }) => ({
      data: { items: await readKeys(app.deps, caller, query.center) },
    }),
  );

  app.post(
    '/keys',
    {
      config: FOR_SUPERVISORS,
      schema: {
        summary: 'Make a key, whose token is given only this once',
        body: newKeySchema,
        response: { 201: dataOf(issuedKeyShape) },
      },
    },
    async ({ caller, body }, reply) =>
      reply.code(201).send({ data: await addKey(app.deps, caller, body) }),
  );

  app.delete(
    '/keys/:id',
    {
      config: FOR_SUPERVISORS,
      schema: {
        summary: 'Revoke a key, and end its streams',
        params: idParams,
        response: { 200: dataOf(z.object({ key: keyShape })) },
      },
    },
    async ({ caller, params }) => ({ data: { key: await revokeKey(app.deps, caller, params.id) } }),
  );
};
