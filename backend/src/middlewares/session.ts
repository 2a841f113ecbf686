import { requirePermission, type Caller, type Permission } from '@outgate/domain';
import type { FastifyRequest } from 'fastify';
import { identify } from '../services/sessions.ts';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route behind `requireSession`. */
    caller: Caller;
  }
  interface FastifyContextConfig {
    /** Keeps a route to the roles that have this permission. */
    permission?: Permission;
  }
}

export const bearerToken = ({ headers }: FastifyRequest) =>
  /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';

/** Runs before the body is read, so that an unauthorized caller's upload is never taken in. */
export const requireSession = async (request: FastifyRequest) => {
  request.caller = await identify(request.server.deps, bearerToken(request));
  const { permission } = request.routeOptions.config;
  if (permission) requirePermission(request.caller.user.role, permission);
};
