import { LIMITS } from '@outgate/domain';
import { centerQuery } from '@outgate/domain/schemas';
import { createLimiter } from '../../core/limiter.ts';
import { bearerToken } from '../../middlewares/session.ts';
import { holdTurn } from '../../middlewares/turns.ts';
import { gatherAudience } from '../../services/live/audience.ts';
import { watchCenter } from '../../services/live/watchCenter.ts';
import { fileOf, type Routes } from '../routes.ts';

export const streamRoutes: Routes = async (app) => {
  const audience = gatherAudience(app.parts.pool, app.log);
  app.addHook('preClose', () => audience.close());
  const streams = createLimiter({
    capacity: LIMITS.streamsPerServer,
    perOwner: LIMITS.streamsPerSession,
    waitMs: 0,
    message: 'Too many streams are open. Try again shortly',
  });

  app.get(
    '/stream',
    {
      compress: false,
      exposeHeadRoute: false,
      schema: {
        summary: 'Follow a center’s changes',
        querystring: centerQuery,
        response: {
          200: fileOf('text/event-stream', 'Events named `ping`, `trip`, `setup` and `end`'),
        },
      },
    },
    async (request, reply) => {
      const token = bearerToken(request);
      await holdTurn(streams, reply, { owner: token });
      const events = await watchCenter({ ...app.parts, audience }, request.caller, {
        centerId: request.query.center,
        token,
      });
      // Left to themselves, proxies would hold events back to buffer or compress them.
      reply.header('cache-control', 'no-store, no-transform').header('x-accel-buffering', 'no');
      return reply.type('text/event-stream; charset=utf-8').send(events);
    },
  );
};
