import { timeZoneTablesOf } from '@outgate/domain';
import { identityShape, sessionShape, timeZonesShape } from '@outgate/domain/records';
import { sessionRequestSchema } from '@outgate/domain/schemas';
import { SIGNED_OUT } from '../../middlewares/rateLimit.ts';
import { bearerToken } from '../../middlewares/session.ts';
import { closeSession } from '../../services/sessions.ts';
import { redeemGrant } from '../../services/signIn/grants.ts';
import { dataOf, type Routes } from '../routes.ts';

/** The one call that needs no session. */
export const grantRoutes: Routes = async (app) => {
  app.post(
    '/auth/session',
    {
      config: SIGNED_OUT,
      schema: {
        summary: 'Exchange a sign-in grant for a session',
        security: [],
        body: sessionRequestSchema,
        response: { 200: dataOf(sessionShape) },
      },
    },
    async ({ body }) => ({ data: await redeemGrant(app.deps, body) }),
  );
};

export const sessionRoutes: Routes = async (app) => {
  const response = { 200: dataOf(identityShape) };

  app.get(
    '/me',
    { schema: { summary: 'The caller and their centers', response } },
    ({ caller }) => ({
      data: caller,
    }),
  );

  app.get(
    '/time-zones',
    {
      schema: {
        summary: 'The clock changes of the caller’s centers, by time zone',
        response: { 200: dataOf(timeZonesShape) },
      },
    },
    ({ caller }) => ({
      data: timeZoneTablesOf(caller.centers, app.deps.clock.now().toISOString()),
    }),
  );

  app.delete('/auth/session', { schema: { summary: 'Sign out', response } }, async (request) => {
    await closeSession(app.deps, request.caller, bearerToken(request));
    return { data: request.caller };
  });
};
