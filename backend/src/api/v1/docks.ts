import assert from 'node:assert';
import { dockShape } from '@outgate/domain/records';
import {
  centerQuery,
  dockEditSchema,
  dockRunSchema,
  idParams,
  newDockSchema,
} from '@outgate/domain/schemas';
import { addDocks, editDock, readDocks } from '../../services/admin/docks.ts';
import { dataOf, FOR_SUPERVISORS, itemsOf, type Routes } from '../routes.ts';

export const dockRoutes: Routes = async (app) => {
  app.get(
    '/docks',
    {
      schema: {
        summary: 'A center’s docks',
        querystring: centerQuery,
        response: { 200: itemsOf(dockShape) },
      },
    },
    async ({ caller, query }) => ({
      data: { items: await readDocks(app.deps, caller, query.center) },
    }),
  );

  app.post(
    '/docks',
    {
      config: FOR_SUPERVISORS,
      schema: { summary: 'Add a dock', body: newDockSchema, response: { 201: dataOf(dockShape) } },
    },
    async ({ caller, body: { label, ...fields } }, reply) => {
      const [dock] = await addDocks(app.deps, caller, { ...fields, labels: [label] });
      assert(dock, 'A run that adds nothing is refused');
      return reply.code(201).send({ data: dock });
    },
  );

  app.post(
    '/docks/run',
    {
      config: FOR_SUPERVISORS,
      schema: {
        summary: 'Add a run of docks, skipping those that exist',
        body: dockRunSchema,
        response: { 201: itemsOf(dockShape) },
      },
    },
    async ({ caller, body }, reply) =>
      reply.code(201).send({ data: { items: await addDocks(app.deps, caller, body) } }),
  );

  app.patch(
    '/docks/:id',
    {
      config: FOR_SUPERVISORS,
      schema: {
        summary: 'Rename, deactivate or restore a dock',
        params: idParams,
        body: dockEditSchema,
        response: { 200: dataOf(dockShape) },
      },
    },
    async ({ caller, params, body }) => ({
      data: await editDock(app.deps, caller, params.id, body),
    }),
  );
};
