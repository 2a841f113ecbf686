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
  const minutes = listed.flatMap((trip) => (trip.code ? [] : trip.planned_load_at)).sort();
  const { rows } = await db.query<ListedTrip>(
    `SELECT ${COLUMNS} FROM trips WHERE center_id = $1 AND code = ANY ($2)
     UNION ALL
     SELECT ${COLUMNS} FROM trips
     WHERE center_id = $1 AND planned_load_at BETWEEN $3 AND $4::timestamptz + '1 minute'
       AND date_trunc('minute', planned_load_at) = ANY ($5)`,
    [centerId, codes, minutes[0], minutes.at(-1), minutes],
  );
  return rows;
};
