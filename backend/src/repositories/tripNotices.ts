import type { Trip } from '@outgate/domain';
import type { Db } from '../database/pool.ts';

/** A trip with long notes would not fit in a notice's 8,000 bytes, so a notice only names it. */
export type TripNotice = Pick<Trip, 'id' | 'center_id'>;

export const TRIP_CHANNEL = 'trip_changed';

export const sendTripNotices = (db: Db, trips: TripNotice[]) =>
  db.query({
    name: 'send-trip-notices',
    text: 'SELECT count(pg_notify($1, notice)) FROM unnest($2::text[]) notice',
    values: [TRIP_CHANNEL, trips.map(({ center_id, id }) => `${center_id} ${id}`)],
  });

export const readTripNotice = (payload: string): TripNotice => {
  const [center_id = '', id = ''] = payload.split(' ');
  return { center_id, id };
};
