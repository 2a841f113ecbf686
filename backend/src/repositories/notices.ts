import type { Trip } from '@outgate/domain';
import type { Db } from '../database/pool.ts';

/** Carries the id of a center whose docks, event types, thresholds or own settings changed. */
export const SETUP_CHANNEL = 'setup_changed';

/** Carries the id of a person whose open streams must end and be authorized again. */
export const ACCESS_CHANNEL = 'access_changed';

export const announceSetupChange = (db: Db, centerId: string) =>
  db.query('SELECT pg_notify($1, $2)', [SETUP_CHANNEL, centerId]);

export const announceAccessChange = (db: Db, userIds: string[]) =>
  db.query('SELECT pg_notify($1, id) FROM unnest($2::text[]) id', [ACCESS_CHANNEL, userIds]);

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
