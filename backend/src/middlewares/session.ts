import {
  requireKeyAccess,
  requirePermission,
  type Caller,
  type CallKind,
  type Permission,
} from '@outgate/domain';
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

/** All that a `board` key may read. */
const BOARD_READS = [
  '/me',
  '/time-zones',
  '/board',
  '/stream',
  '/docks',
  '/event-types',
  '/thresholds',
];

const kindOf = ({ method, routeOptions, server }: FastifyRequest): CallKind => {
  const path = routeOptions.url?.slice(server.prefix.length) ?? '';
  if (path === '/auth/session') return 'signOut';
  if (method !== 'GET' && method !== 'HEAD') return 'write';
  return BOARD_READS.includes(path) ? 'board' : 'read';
};

/** Runs before the body is read, so that an unauthorized caller's upload is never taken in. */
export const requireSession = async (request: FastifyRequest) => {
  request.caller = await identify(request.server.deps, bearerToken(request));
  requireKeyAccess(request.caller, kindOf(request));
  const { permission } = request.routeOptions.config;
  if (permission) requirePermission(request.caller.user.role, permission);
};
