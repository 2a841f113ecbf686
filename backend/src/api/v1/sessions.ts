import * as z from 'zod';
import { bearerToken } from '../../middlewares/session.ts';
import { closeSession } from '../../services/sessions.ts';
import { dataOf, type Routes } from '../routes.ts';
import { centerShape, userShape } from './setupShapes.ts';

const identityShape = z.object({ user: userShape, centers: z.array(centerShape) });

export const sessionRoutes: Routes = async (app) => {
  const response = { 200: dataOf(identityShape) };

  app.get(
    '/me',
    { schema: { summary: 'The caller and their centers', response } },
    ({ caller }) => ({
      data: caller,
    }),
  );

  app.delete('/auth/session', { schema: { summary: 'Sign out', response } }, async (request) => {
    await closeSession(app.parts, request.caller, bearerToken(request));
    return { data: request.caller };
  });
};
