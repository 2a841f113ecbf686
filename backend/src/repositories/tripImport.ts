import type { ListedTrip } from '@outgate/domain';
import type { Db } from '../database/pool.ts';

/** Until its transaction ends, any other import to the center waits here. */
export const takeImportTurn = (db: Db, centerId: string) =>
  db.query(`SELECT pg_advisory_xact_lock(hashtextextended('import ' || $1, 0))`, [centerId]);

const COLUMNS =
  'id, code, destination, carrier, unit_plate, trailer_no, driver_name, planned_load_at, notes';

/** The center's trips that have a listed code, or load in the same minute as a trip without one. */
export const findTripsLike = async (db: Db, centerId: string, listed: ListedTrip[]) => {
  const codes = listed.flatMap(({ code }) => code ?? []);
  const minutes = new Set(listed.flatMap((trip) => (trip.code ? [] : trip.planned_load_at)));
  const { rows } = await db.query<ListedTrip>(
    `SELECT ${COLUMNS} FROM trips WHERE center_id = $1 AND code = ANY ($2)
     UNION ALL
     SELECT ${COLUMNS} FROM unnest($3::timestamptz[]) listed JOIN trips
       ON center_id = $1 AND planned_load_at >= listed AND planned_load_at < listed + '1 minute'`,
    [centerId, codes, [...minutes]],
  );
  return rows;
};
