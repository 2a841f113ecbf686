import { EventEmitter, once } from 'node:events';
import type { FastifyInstance, FastifyReply } from 'fastify';

const PATIENCE_MS = 20_000;

/** Calls back once, when a reply has been sent or its caller has gone. */
export const onReplyClosed = ({ raw, request: { socket } }: FastifyReply, callback: () => void) => {
  const close = () => {
    raw.off('close', close);
    socket.off('close', close);
    callback();
  };
  raw.on('close', close);
  // A reply that is pipelined behind another is never told that its connection has closed.
  if (!raw.socket) socket.prependListener('close', close);
  if (socket.destroyed) close();
};

/** Counts the requests under way. The returned function waits, within reason, until none is. */
export const trackRequests = (app: FastifyInstance) => {
  const traffic = new EventEmitter();
  let underWay = 0;
  const finish = () => --underWay || traffic.emit('drained');

  app.addHook('onRequest', (_request, reply, done) => {
    underWay++;
    onReplyClosed(reply, finish);
    done();
  });

  return async () => {
    if (!underWay) return;
    await once(traffic, 'drained', { signal: AbortSignal.timeout(PATIENCE_MS) }).catch(() =>
      app.log.warn({ requests: underWay }, 'closing with requests unfinished'),
    );
  };
};
