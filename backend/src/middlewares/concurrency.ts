import type { FastifyReply } from 'fastify';
import type { Limiter, SlotRequest } from '../core/limiter.ts';
import { onReplyClosed } from './drain.ts';

/** A connection that is idle for this long is closed, which frees its slot. */
const STALL_MS = 30_000;

/**
 * Takes a slot, by default in the caller's name, until the reply has been sent or the caller has
 * disconnected. The returned signal aborts at that point.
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
