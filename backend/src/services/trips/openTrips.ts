import { randomUUID } from 'node:crypto';
import {
  idTaken,
  requireCenter,
  valueTaken,
  type Actor,
  type Caller,
  type Center,
  type Instant,
  type Trip,
} from '@outgate/domain';
import { openTrip, type TripOpening } from '@outgate/domain/server';
import type { TripDependencies } from '../../core/dependencies.ts';
import { createLimiter } from '../../core/limiter.ts';
import { REQUEST_TIMEOUTS, type Db } from '../../database/pool.ts';
import { drawTripCodes } from '../../repositories/tripCodes.ts';
import { findTakenTripIds, findTrip, insertTrips } from '../../repositories/trips.ts';

/** A trip to open. The server makes whichever of its id and code is missing. */
export interface TripEntry extends Omit<TripOpening, 'id' | 'event_id' | 'center_id' | 'code'> {
  id?: string;
  code?: string | null;
}

/** Few enough that getting them ready never holds up another request for long. */
const TRIPS_PER_STATEMENT = 100;

const withCodes = async <Entry extends TripEntry>(db: Db, center: Center, entries: Entry[]) => {
  const typed = new Set(entries.map(({ code }) => code));
  const needed = entries.filter(({ code }) => !code).length;
  const free: string[] = [];
  while (free.length < needed) {
    const drawn = await drawTripCodes(db, center, needed - free.length);
    free.push(...drawn.filter((code) => !typed.has(code)));
  }
  return entries.flatMap((entry) => {
    const code = entry.code || free.shift();
    return code ? { ...entry, code } : [];
  });
};

/**
 * Gives the trips that it stored: all but those whose id or typed code a trip already has. A long
 * list takes several statements, so `db` must be a transaction if it is to be all or nothing.
 */
export const storeNewTrips = async (
  db: Db,
  context: { actor: Actor; now: Instant; center: Center },
  wanted: TripEntry[],
): Promise<Trip[]> => {
  const { actor, now, center } = context;
  const entries = wanted.map((entry) => ({ ...entry, id: entry.id ?? randomUUID() }));
  const waiting = await withCodes(db, center, entries);
  const trips: Trip[] = [];
  while (waiting.length > 0) {
    const opened = waiting
      .splice(0, TRIPS_PER_STATEMENT)
      .map((entry) => ({ event_id: randomUUID(), ...entry, center_id: center.id }))
      .map((opening) => openTrip(opening, { actor, now, timezone: center.timezone }));
    trips.push(...(await insertTrips(db, opened)));
  }

  // Someone may have typed one of the drawn codes since it was drawn. Such a trip draws again.
  const stored = new Set(trips.map(({ id }) => id));
  const missed = entries.filter(({ id, code }) => !code && !stored.has(id));
  if (missed.length === 0) return trips;
  const taken = await findTakenTripIds(db, missed);
  const collided = missed.filter(({ id }) => !taken.has(id));
  return [...trips, ...(await storeNewTrips(db, context, collided))];
};

export const openTrips = async (
  { pool, clock, publisher }: TripDependencies,
  { user: actor }: Caller,
  center: Center,
  entries: TripEntry[],
) => {
  const now = clock.now().toISOString();
  const trips = await storeNewTrips(pool, { actor, now, center }, entries);
  publisher.add(trips);
  return trips;
};

/**
 * An import locks its center's code counter until it ends. Calls wait for it here, so that they
 * don't use up the pool's connections, which Board and the gate need.
 */
const openings = createLimiter({
  capacity: 4,
  perOwner: 2,
  waitMs: REQUEST_TIMEOUTS.connection,
  message: 'Other trips are being added. Try again shortly',
});

/** Sending the same id again gives the trip that it made, so a lost reply makes nothing twice. */
export const createTrip = async (
  deps: TripDependencies,
  caller: Caller,
  { center_id, ...entry }: TripEntry & { center_id: string },
) => {
  const center = requireCenter(caller, center_id);
  const findEarlier = async () => (entry.id ? findTrip(deps.pool, entry.id) : undefined);

  let earlier = await findEarlier();
  if (!earlier) {
    const release = await openings.acquire({ owner: center.id });
    const [trip] = await openTrips(deps, caller, center, [entry]).finally(release);
    if (trip) return { trip, created: true };
    earlier = await findEarlier();
  }
  if (!earlier) throw valueTaken('code', `Trip code ${entry.code} is already in use`);
  if (earlier.center_id !== center_id) throw idTaken('trip');
  return { trip: earlier, created: false };
};
