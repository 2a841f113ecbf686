import { addedPersonShape, userShape } from '@outgate/domain/records';
import { centerQuery, idParams, newUserSchema, userEditSchema } from '@outgate/domain/schemas';
import * as z from 'zod';
import {
  addUser,
  clearSignInLimits,
  editUser,
  endSessions,
  readUsers,
} from '../../services/admin/people.ts';
import { tryToWelcome } from '../../services/admin/welcome.ts';
import { dataOf, FOR_SUPERVISORS, itemsOf, type Routes } from '../routes.ts';

const person = dataOf(userShape);
const addedPerson = dataOf(addedPersonShape);
const nothing = dataOf(z.null());

export const userRoutes: Routes = async (app) => {
  app.get(
    '/users',
    {
      config: FOR_SUPERVISORS,
      schema: {
        summary: 'A center’s people',
        querystring: centerQuery,
        response: { 200: itemsOf(userShape) },
      },
    },
    async ({ caller, query }) => ({
      data: { items: await readUsers(app.deps, caller, query.center) },
    }),
  );

  app.post(
    '/users',
    {
      config: FOR_SUPERVISORS,
      schema: {
        summary: 'Add a person, or give a known one more centers',
        body: newUserSchema,
        response: { 200: addedPerson, 201: addedPerson },
      },
    },
    async ({ caller, body, log }, reply) => {
      const addition = await addUser(app.deps, caller, body);
      const added = addition.joined.length > 0;
      const invited = await tryToWelcome(app.deps, addition, log);
      return reply.code(added ? 201 : 200).send({ data: { ...addition.user, added, invited } });
    },
  );

  app.patch(
    '/users/:id',
    {
      config: FOR_SUPERVISORS,
      schema: {
        summary:
          'Edit, deactivate or restore a person; add or remove centers, or give center_ids whole',
        params: idParams,
        body: userEditSchema,
        response: { 200: person },
      },
    },
    async ({ caller, params, body }) => ({
      data: await editUser(app.deps, caller, params.id, body),
    }),
  );

  app.delete(
    '/users/:id/sessions',
    {
      config: FOR_SUPERVISORS,
      schema: {
        summary: 'Sign a person out everywhere',
        params: idParams,
        response: { 200: nothing },
      },
    },
    async ({ caller, params }) => {
      await endSessions(app.deps, caller, params.id);
      return { data: null };
    },
  );

  app.delete(
    '/users/:id/sign-in-limits',
    {
      config: FOR_SUPERVISORS,
      schema: {
        summary: 'Let a locked-out person ask for a code again',
        params: idParams,
        response: { 200: nothing },
      },
    },
    async ({ caller, params }) => {
      await clearSignInLimits(app.deps, caller, params.id);
      return { data: null };
    },
  );
};
