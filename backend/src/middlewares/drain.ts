import { EventEmitter, once } from 'node:events';
import type { FastifyInstance, FastifyReply } from 'fastify';

const DRAIN_TIMEOUT_MS = 20_000;

/** Calls back once, when a reply has been sent or its caller has gone. */
export const onReplyClosed = ({ raw, request: { socket } }: FastifyReply, callback: () => void) => {
  const close = () => {
    raw.off('close', close);
    socket.off('close', close);
    callback();
  };
  raw.on('close', close);
  // A reply that is pipelined behind another gets no close event, so listen on the socket.
  if (!raw.socket) socket.prependListener('close', close);
  if (socket.destroyed) close();
};

/** Counts the requests in flight. The returned function waits for them to finish, up to a timeout. */
export const trackRequests = (app: FastifyInstance) => {
  const emitter = new EventEmitter();
  let inFlight = 0;
  const finish = () => --inFlight || emitter.emit('drained');

  app.addHook('onRequest', (_request, reply, done) => {
    inFlight++;
    onReplyClosed(reply, finish);
    done();
  });

  return async () => {
    if (!inFlight) return;
    await once(emitter, 'drained', { signal: AbortSignal.timeout(DRAIN_TIMEOUT_MS) }).catch(() =>
      app.log.warn({ requests: inFlight }, 'closing with requests unfinished'),
    );
  };
};
