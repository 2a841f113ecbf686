import { EventEmitter, once } from 'node:events';
import type { FastifyInstance } from 'fastify';

const PATIENCE_MS = 20_000;

/** Counts the requests under way. The returned function waits, within reason, until none is. */
export const trackRequests = (app: FastifyInstance) => {
  const traffic = new EventEmitter();
  let underWay = 0;
  const finish = () => --underWay || traffic.emit('drained');

  app.addHook('onRequest', (_request, reply, done) => {
    underWay++;
    reply.raw.once('close', finish);
    done();
  });

  return async () => {
    if (!underWay) return;
    await once(traffic, 'drained', { signal: AbortSignal.timeout(PATIENCE_MS) }).catch(() =>
      app.log.warn({ requests: underWay }, 'closing with requests unfinished'),
    );
  };
};
