import { SERVER_TIME_HEADER } from '@outgate/domain';
import type { Routes } from './routes.ts';

export const healthRoutes: Routes = async (app) => {
  // Phones and load balancers ask all day long, so only a failure is worth a line in the log.
  app.get('/health', { logLevel: 'warn' }, async (_request, reply) => {
    const { pool, photos, clock } = app.deps;
    await pool.query('SELECT 1');
    await photos.check(clock.now());
    reply.header('cache-control', 'no-store').header(SERVER_TIME_HEADER, clock.now().getTime());
    return { data: { status: 'ok' } };
  });
};
