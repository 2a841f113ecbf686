import { isIP } from 'node:net';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { MINUTE, Refusal } from '@outgate/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';

/** One customer of an IPv6 provider may hold every address under a prefix this long. */
const IPV6_PREFIX = 48;

/**
 * The network that rate limits count a request under. A forwarded value that is not a bare address
 * counts as the proxy's: with a port in it, each connection would look like a new network.
 */
export const networkOf = ({ ip, socket }: FastifyRequest) =>
  normalizeIP(isIP(ip) ? ip : (socket.remoteAddress ?? ''), IPV6_PREFIX);

/**
 * A route's `config` when anyone may call it. The limit is high because a whole shift shares one
 * network. Each route has its own count, so that someone who has a code can still finish.
 */
export const SIGNED_OUT = { rateLimit: { max: 500, timeWindow: 10 * MINUTE } };

export const limitByNetwork = (app: FastifyInstance) =>
  void app.register(rateLimit, {
    global: false,
    keyGenerator: networkOf,
    errorResponseBuilder: (_request, { ttl }) =>
      new Refusal(
        'too_many_requests',
        `Too many requests have come from this network. Try again in ${Math.ceil(ttl / MINUTE)} min`,
      ),
  });
