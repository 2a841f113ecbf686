import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

/** One line per request, with no query string or header: those carry grants and tokens. */
export class RequestLog extends LogController {
  override incomingRequest() {}

  override requestCompleted(error: Error | null, request: FastifyRequest, reply: FastifyReply) {
    const line = {
      method: request.method,
      path: request.url.split('?', 1)[0],
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
      ip: request.ip,
      user: request.caller?.user.id,
      err: error ?? undefined,
    };
    reply.log[error ? 'error' : 'info'](line, 'request');
  }
}
