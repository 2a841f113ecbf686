import type { FastifyBaseLogger } from 'fastify';
import type { Pool } from 'pg';
import type { Announcer } from '../services/live/announcer.ts';
import type { Clock } from './clock.ts';
import type { Mailer } from './mailer.ts';
import type { PhotoStore } from './photoStore.ts';

/** What an entry point builds, hands to the server and closes after it. */
export interface ServerParts {
  pool: Pool;
  mailer: Mailer;
  photos: PhotoStore;
  clock: Clock;
}

/** What services work with. Each takes the ones it needs, as its first argument. */
export interface Parts extends ServerParts {
  /** The address that people use, with no trailing slash. */
  publicUrl: string;
  log: FastifyBaseLogger;
  announcer: Announcer;
}

declare module 'fastify' {
  interface FastifyInstance {
    parts: Parts;
  }
}
