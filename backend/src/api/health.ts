import { SERVER_TIME_HEADER } from '@outgate/domain';
import type { Routes } from './routes.ts';

export const healthRoutes: Routes = async (app) => {
  // Phones and load balancers poll this, so only failures are logged.
  app.get('/health', { logLevel: 'warn' }, async (_request, reply) => {
    const { pool, photos, clock } = app.deps;
    await pool.query('SELECT 1');
    await photos.check(clock.now());
    reply.header('cache-control', 'no-store').header(SERVER_TIME_HEADER, clock.now().getTime());
    return { data: { status: 'ok' } };
  });
};
