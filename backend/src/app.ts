import { randomUUID } from 'node:crypto';
import type { SecureContextOptions } from 'node:tls';
import { LIMITS, MINUTE } from '@outgate/domain';
import Fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { healthRoutes } from './api/health.ts';
import { signInPages } from './api/signInPages.ts';
import { apiV1 } from './api/v1/router.ts';
import { webApp } from './api/webApp.ts';
import type { ServerDependencies } from './core/dependencies.ts';
import { RequestLog } from './core/requestLog.ts';
import { createTripPublisher } from './live/publish.ts';
import { trackRequests } from './middlewares/drain.ts';
import { refuseUnknownAddress, sendRefusal } from './middlewares/errors.ts';
import { limitByNetwork } from './middlewares/rateLimit.ts';
import { parseWithSchemas } from './middlewares/schemas.ts';
import { securityHeaders, requireHttps } from './middlewares/security.ts';
import { housekeeping } from './services/housekeeping.ts';

export interface ServerOptions {
  /** The address that people use, with no trailing slash. */
  publicUrl: string;
  /** Where sign-in may return to, besides the phone app and this server's own web app. */
  returnAddresses?: string[];
  /** Without it the server speaks plain HTTP. */
  tls?: SecureContextOptions;
  /** Addresses of the proxies whose forwarding headers are believed. */
  trustProxy?: string;
  /** The folder of the web build to serve at `/`. */
  webBuild?: string;
  logger?: FastifyServerOptions['logger'];
}

/** The whole server, not yet listening, so that an entry point can still add to it. */
export const buildServer = (deps: ServerDependencies, options: ServerOptions): FastifyInstance => {
  const app: FastifyInstance = Fastify({
    https: options.tls ?? null,
    trustProxy: options.trustProxy,
    logger: options.logger,
    logController: new RequestLog(),
    genReqId: () => randomUUID(),
    bodyLimit: LIMITS.jsonBytes,
    // Long enough for a photo on one bar of signal.
    requestTimeout: 5 * MINUTE,
    // This also limits close hooks, and one of those waits 20 s for requests in flight.
    pluginTimeout: MINUTE,
    frameworkErrors: sendRefusal,
    forceCloseConnections: true,
  });

  const publisher = createTripPublisher(deps.pool, app.log);
  app.addHook('onClose', () => publisher.finished());
  app.decorate('deps', { ...deps, publisher, publicUrl: options.publicUrl, log: app.log });
  app.decorateRequest('caller');
  app.setErrorHandler(sendRefusal);
  app.addHook('onRequest', securityHeaders);
  if (options.trustProxy) app.addHook('onRequest', requireHttps);
  limitByNetwork(app);
  parseWithSchemas(app);
  const requestsFinished = trackRequests(app);

  app.register(healthRoutes);
  app.register(signInPages, { prefix: '/sign-in', returnAddresses: options.returnAddresses });
  app.register(apiV1, { prefix: '/api/v1' });
  if (options.webBuild) app.register(webApp, { folder: options.webBuild });
  else app.setNotFoundHandler(refuseUnknownAddress);
  app.register(housekeeping);
  // Last, so that streams have been told to end by the time it waits.
  app.register(async (last) => void last.addHook('preClose', requestsFinished));
  return app;
};
