import { setTimeout as pause } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import { inBatches, type Batches } from '../../core/batches.ts';
import type { Db } from '../../database/pool.ts';
import { sendTripNotices, type TripNotice } from '../../repositories/notices.ts';

export type Announcer = Batches<TripNotice>;

/** Lets a busy server gather many writes into its next batch. */
const GATHERING_MS = 5;

/**
 * Tells every server which trips changed. PostgreSQL commits one notifying transaction at a time,
 * so notices follow their writes instead of holding them up. A lost one only delays a screen.
 */
export const tripAnnouncer = (db: Db, log: Pick<FastifyBaseLogger, 'warn'>): Announcer =>
  inBatches(
    (trips) => sendTripNotices(db, trips).then(() => pause(GATHERING_MS)),
    (err) => log.warn({ err }, 'changed trips were not announced'),
  );
