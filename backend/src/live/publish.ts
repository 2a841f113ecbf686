import { setTimeout as pause } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import type { ChangedTrip, TripPublisher } from '../core/dependencies.ts';
import type { Db } from '../database/pool.ts';
import { inBatches } from './batches.ts';

/**
 * Carries a center's id, a space and the id of a trip, or of an event with no trip. The whole record
 * might not fit NOTIFY's 8,000 bytes.
 */
export const TRIP_CHANNEL = 'trip_changed';

/** Carries the id of a center whose docks, event types, thresholds or own settings changed. */
export const SETUP_CHANNEL = 'setup_changed';

/** Carries the id of a person whose open streams must end and be authorized again. */
export const ACCESS_CHANNEL = 'access_changed';

export const publishSetupChange = (db: Db, centerId: string) =>
  db.query('SELECT pg_notify($1, $2)', [SETUP_CHANNEL, centerId]);

export const publishAccessChange = (db: Db, userIds: string[]) =>
  db.query('SELECT pg_notify($1, id) FROM unnest($2::text[]) id', [ACCESS_CHANNEL, userIds]);

export const publishTripChanges = (db: Db, trips: ChangedTrip[]) =>
  db.query({
    name: 'publish-trip-changes',
    text: 'SELECT count(pg_notify($1, payload)) FROM unnest($2::text[]) payload',
    values: [TRIP_CHANNEL, trips.map(({ center_id, id }) => `${center_id} ${id}`)],
  });

/** Lets a busy server collect many writes into its next batch. */
const BATCH_INTERVAL_MS = 5;

/**
 * PostgreSQL commits one notifying transaction at a time, so this notifies after the writes have
 * committed, and does not hold them up. A lost notification only delays a screen.
 */
export const createTripPublisher = (db: Db, log: Pick<FastifyBaseLogger, 'warn'>): TripPublisher =>
  inBatches(
    (trips) => publishTripChanges(db, trips).then(() => pause(BATCH_INTERVAL_MS)),
    (err) => log.warn({ err }, 'changed trips were not published'),
  );
