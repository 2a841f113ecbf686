import type { FastifyReply } from 'fastify';
import type { Limiter, SlotRequest } from '../core/limiter.ts';
import { onReplyClosed } from './drain.ts';

/** A connection that moves no byte for this long is cut, which frees its turn. */
const STALL_MS = 30_000;

/**
 * Waits for a turn, by default the caller's, and holds it until the reply has been sent or the
 * caller has gone. The signal that it gives aborts then.
 */
export const holdSlot = async (
  limiter: Limiter,
  reply: FastifyReply,
  { owner = reply.request.caller.user.id, cost }: Partial<Omit<SlotRequest, 'signal'>> = {},
) => {
  // Fastify's `request.signal` will not do: it aborts as soon as the request's body has been read.
  const closing = new AbortController();
  onReplyClosed(reply, () => closing.abort());
  const { signal } = closing;
  const release = await limiter.acquire({ owner, cost, signal });
  if (signal.aborted) release();
  else signal.addEventListener('abort', release);
  reply.raw.setTimeout(STALL_MS, () => reply.raw.destroy());
  return signal;
};
