import { Refusal } from '@outgate/domain';
import type { FastifyRequest, onRequestHookHandler } from 'fastify';
import helmet, { contentSecurityPolicy } from 'helmet';

type Directives = Record<string, string[]>;

export const SELF = "'self'";
const NONE = ["'none'"];

/** Everything is forbidden but what `allowed` names. */
const policy = (allowed: Directives) => ({
  useDefaults: false,
  directives: {
    defaultSrc: NONE,
    baseUri: NONE,
    formAction: NONE,
    frameAncestors: NONE,
    ...allowed,
  },
});

const asHook =
  (setHeaders: ReturnType<typeof helmet>): onRequestHookHandler =>
  (request, reply, done) =>
    setHeaders(request.raw, reply.raw, () => done());

/** For every reply: HSTS, helmet's other headers, and a content policy that allows nothing. */
export const securityHeaders = asHook(
  helmet({
    contentSecurityPolicy: policy({}),
    // Subdomains may be other services, which may not have HTTPS.
    strictTransportSecurity: { includeSubDomains: false },
    // It would cut the web app off from the window in which a person signs in.
    crossOriginOpenerPolicy: false,
  }),
);

/** For pages: widens the content policy to what they need. */
export const allowContent = (allowed: Directives) => asHook(contentSecurityPolicy(policy(allowed)));

const THIS_HOST = /^((::ffff:)?127\.|::1$)/;

/** Behind a proxy, refuses whatever crossed a network unencrypted, to the proxy or around it. */
export const requireHttps = async (request: FastifyRequest) => {
  const { protocol, headers, socket, routeOptions, server } = request;
  const stayedHere = !headers['x-forwarded-proto'] && THIS_HOST.test(socket.remoteAddress ?? '');
  if (protocol === 'https' || stayedHere || routeOptions.url === '/health') return;
  throw new Refusal('forbidden', `Outgate is served only over HTTPS, at ${server.deps.publicUrl}`);
};
