import type { Trip } from '@outgate/domain';
import type { FastifyBaseLogger } from 'fastify';
import type { Pool } from 'pg';
import type { Clock } from './clock.ts';
import type { Mailer } from './mailer.ts';
import type { PhotoStore } from './photoStore.ts';

/** What an entry point builds, hands to the server and closes after it. */
export interface ServerDependencies {
  pool: Pool;
  mailer: Mailer;
  photos: PhotoStore;
  clock: Clock;
}

export type ChangedTrip = Pick<Trip, 'id' | 'center_id'>;

/** Tells every server which trips changed, and which events with no trip. */
export interface TripPublisher {
  add(trips: readonly ChangedTrip[]): void;
  /** Resolves once everything added so far has been published. */
  finished(): Promise<void>;
}

/** What services work with. Each takes the ones it needs, as its first argument. */
export interface Dependencies extends ServerDependencies {
  /** The address that people use, with no trailing slash. */
  publicUrl: string;
  log: FastifyBaseLogger;
  publisher: TripPublisher;
}

/** What a write to a trip, or to an event with no trip, needs. */
export type TripDependencies = Pick<Dependencies, 'pool' | 'clock' | 'publisher'>;

declare module 'fastify' {
  interface FastifyInstance {
    deps: Dependencies;
  }
}
