import { hasBoardKey, LIMITS, requireCenter } from '@outgate/domain';
import { centerQuery } from '@outgate/domain/schemas';
import { createLimiter } from '../../core/limiter.ts';
import { createStreams } from '../../live/streams.ts';
import { holdSlot } from '../../middlewares/concurrency.ts';
import { bearerToken } from '../../middlewares/session.ts';
import { identify } from '../../services/sessions.ts';
import { fileOf, type Routes } from '../routes.ts';

export const streamRoutes: Routes = async (app) => {
  const streams = createStreams(app.deps.pool, app.log);
  app.addHook('preClose', () => streams.close());
  const limiter = createLimiter({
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
          200: fileOf(
            'text/event-stream',
            'Events named `ping`, `trip`, `yard_event`, `setup` and `end`',
          ),
        },
      },
    },
    async (request, reply) => {
      const token = bearerToken(request);
      await holdSlot(limiter, reply, { owner: token });
      const centerId = request.query.center;
      requireCenter(request.caller, centerId);
      const events = await streams.open({
        userId: request.caller.user.id,
        centerId,
        isBoardKey: hasBoardKey(request.caller),
        checkAccess: async () => requireCenter(await identify(app.deps, token), centerId),
      });
      // Without these headers, proxies buffer or compress the events, which delays them.
      reply.header('cache-control', 'no-store, no-transform').header('x-accel-buffering', 'no');
      return reply.type('text/event-stream; charset=utf-8').send(events);
    },
  );
};
