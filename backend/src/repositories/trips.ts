import { OPEN_STATUSES, searchTermsOf } from '@outgate/domain';
import type { Center, Day, EventOutcome, Trip, TripSuggestion } from '@outgate/domain';
import type { Db } from '../database/pool.ts';
import { eventRow } from './recordJson.ts';

export const findTrip = async (db: Db, id: string) =>
  (await db.query<Trip>('SELECT * FROM trips WHERE id = $1', [id])).rows[0];

export const findTakenTripIds = async (db: Db, among: { id: string }[]) => {
  const sql = 'SELECT id FROM trips WHERE id = ANY ($1)';
  const { rows } = await db.query<{ id: string }>(sql, [among.map(({ id }) => id)]);
  return new Set(rows.map(({ id }) => id));
};

/** Inserts new trips in one statement and gives them, skipping any whose id or code is taken. */
export const insertTrips = async (db: Db, opened: EventOutcome[]) => {
  const trips = opened.map(({ record }) => record.trip);
  const events = opened.map(({ event, record }) => eventRow(event, record.trip.center_id));
  const byId = <Row>(rows: Row[]) => Object.fromEntries(trips.map(({ id }, at) => [id, rows[at]]));
  const { rows } = await db.query<{ id: string }>({
    name: 'insert-trips',
    text: `
      WITH trip AS (
        INSERT INTO trips SELECT * FROM json_populate_recordset(null::trips, $1)
        ON CONFLICT DO NOTHING
        RETURNING id, center_id, planned_load_at, search_details(trips, null) AS details
      ), event AS (
        INSERT INTO trip_events
        SELECT e.* FROM trip, jsonb_populate_record(null::trip_events, $2::jsonb -> trip.id::text) e
      )
      INSERT INTO trip_search
      SELECT id, center_id, planned_load_at, $3::jsonb ->> id::text, details FROM trip RETURNING id`,
    values: [
      JSON.stringify(trips),
      byId(events),
      byId(trips.map((trip) => searchTermsOf({ trip }))),
    ],
  });
  const stored = new Set(rows.map(({ id }) => id));
  return trips.filter(({ id }) => stored.has(id));
};

/** The distinct plans among a center's latest trips, newest first. */
export const findRecentPlans = async (db: Db, centerId: string, trips: number) => {
  const { rows } = await db.query<TripSuggestion>(
    `SELECT destination, carrier, unit_plate, trailer_no, driver_name
     FROM (SELECT * FROM trips WHERE center_id = $1 ORDER BY created_at DESC LIMIT $2) recent
     GROUP BY destination, carrier, unit_plate, trailer_no, driver_name
     ORDER BY max(created_at) DESC, max(code) DESC`,
    [centerId, trips],
  );
  return rows;
};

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
