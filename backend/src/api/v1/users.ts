import { centerQuery, idParams, newUserSchema, userEditSchema } from '@outgate/domain/schemas';
import * as z from 'zod';
import {
  addUser,
  clearSignInLimits,
  editUser,
  endSessions,
  readUsers,
} from '../../services/admin/people.ts';
import { sendWelcome } from '../../services/admin/welcome.ts';
import { dataOf, FOR_SUPERVISORS, itemsOf, type Routes } from '../routes.ts';
import { userShape } from './setupShapes.ts';

const person = dataOf(userShape);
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
      data: { items: await readUsers(app.parts, caller, query.center) },
    }),
  );

  app.post(
    '/users',
    {
      config: FOR_SUPERVISORS,
      schema: {
        summary: 'Add a person, or give a known one more centers',
        body: newUserSchema,
        response: { 200: person, 201: person },
      },
    },
    async ({ caller, body, log }, reply) => {
      const addition = await addUser(app.parts, caller, body);
      // The person can sign in without the mail, so a slow mail server holds nothing up.
      sendWelcome(app.parts, addition).catch((err: unknown) =>
        log.error({ err }, 'welcome not mailed'),
      );
      return reply.code(addition.joined.length > 0 ? 201 : 200).send({ data: addition.user });
    },
  );

  app.patch(
    '/users/:id',
    {
      config: FOR_SUPERVISORS,
      schema: {
        summary: 'Edit, deactivate or restore a person; center_ids is their whole list',
        params: idParams,
        body: userEditSchema,
        response: { 200: person },
      },
    },
    async ({ caller, params, body }) => ({
      data: await editUser(app.parts, caller, params.id, body),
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
      await endSessions(app.parts, caller, params.id);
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
      await clearSignInLimits(app.parts, caller, params.id);
      return { data: null };
    },
  );
};
