import { OPEN_STATUSES, type Center, type Day, type Trip } from '@outgate/domain';
import type { Db } from '../database/pool.ts';

/** The open trips planned to load on one of the center's days, earliest first. */
export const findTripsLoadingOn = async (db: Db, center: Center, day: Day, limit: number) => {
  const { rows } = await db.query<Trip>(
    `SELECT * FROM trips
     WHERE center_id = $1 AND status = ANY ($2)
       AND planned_load_at >= day_start($3, $4) AND planned_load_at < day_start($3::date + 1, $4)
     ORDER BY planned_load_at, code LIMIT $5`,
    [center.id, OPEN_STATUSES, day, center.timezone, limit],
  );
  return rows;
};
