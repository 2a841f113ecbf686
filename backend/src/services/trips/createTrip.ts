import { Refusal, requireCenter, type Caller } from '@outgate/domain';
import { createLimiter } from '../../core/limiter.ts';
import { REQUEST_TIMEOUTS } from '../../database/pool.ts';
import { findTrip } from '../../repositories/trips.ts';
import type { TripDependencies } from './changeTrip.ts';
import { openTrips, type TripEntry } from './openTrips.ts';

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
  if (!earlier) {
    const message = `Trip code ${entry.code} is already in use`;
    throw new Refusal('duplicate', message, { code: message });
  }
  if (earlier.center_id !== center_id) throw new Refusal('duplicate', 'Another trip has this id');
  return { trip: earlier, created: false };
};
