import { Refusal, requireCenter, type Caller } from '@outgate/domain';
import { findTrip } from '../../repositories/trips.ts';
import type { TripParts } from './changeTrip.ts';
import { openTrips, type TripEntry } from './openTrips.ts';

/** Sending the same id again gives the trip that it made, so a lost reply makes nothing twice. */
export const createTrip = async (
  parts: TripParts,
  caller: Caller,
  { center_id, ...entry }: TripEntry & { center_id: string },
) => {
  const center = requireCenter(caller, center_id);
  const findEarlier = async () => (entry.id ? findTrip(parts.pool, entry.id) : undefined);

  let earlier = await findEarlier();
  if (!earlier) {
    const [trip] = await openTrips(parts, caller, center, [entry]);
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
