import { LIMITS, Refusal } from '@outgate/domain';
import { refusalFromZod } from '@outgate/domain/schemas';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ZodError } from 'zod';
import { PhotoStoreUnwritable } from '../core/photoStore.ts';
import { isOutage } from '../database/failures.ts';

const UNREADABLE: Record<string, string> = {
  FST_ERR_CTP_INVALID_JSON_BODY: 'The request body is not valid JSON',
  FST_ERR_CTP_INVALID_MEDIA_TYPE: 'The request body must be sent as application/json',
  FST_ERR_BAD_URL: 'The address is not valid',
};

/** When to try again after finding no turn. A rate limit has already set its own. */
const RETRY_AFTER_SECONDS = 5;

/** What to tell the caller about an error. One that is not the caller's doing is also logged. */
export const refusalFor = (error: FastifyError | ZodError, request: FastifyRequest): Refusal => {
  if (error instanceof Refusal) return error;
  if (error instanceof ZodError) return refusalFromZod(error);
  if (error.statusCode === 413) {
    return new Refusal('too_large', `A request body can be at most ${LIMITS.jsonBytes / 1024} KB`);
  }
  if (error.statusCode && error.statusCode < 500) {
    return new Refusal('invalid_input', UNREADABLE[error.code] ?? 'The request could not be read');
  }
  request.log.error({ err: error }, 'request failed');
  if (error instanceof PhotoStoreUnwritable) {
    return new Refusal('unavailable', 'The server’s photo folder is full or cannot be written to');
  }
  return isOutage(error)
    ? new Refusal('unavailable', 'The server cannot reach its database. Try again shortly')
    : new Refusal('server_error', 'Something went wrong on the server. Try again shortly');
};

/** Every failure leaves in the same envelope. */
export const sendRefusal = (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => {
  const { status, code, message, fields } = refusalFor(error, request);
  // The route may already have set the headers of a file.
  reply.removeHeader('content-disposition').removeHeader('etag');
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  if (status === 429 && !reply.hasHeader('retry-after')) {
    reply.header('retry-after', RETRY_AFTER_SECONDS);
  }
  reply.code(status).type('application/json').header('cache-control', 'no-store');
  reply.send({ error: { code, message, fields } });
};

export const unknownAddress = () => new Refusal('not_found', 'There is nothing at this address');

export const refuseUnknownAddress = (): never => {
  throw unknownAddress();
};
