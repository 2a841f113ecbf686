import { MINUTE, OPEN_STATUSES } from '@outgate/domain';
import type { Center, Instant, ListedTrip, Trip, TripChange } from '@outgate/domain';
import type { Db } from '../database/pool.ts';
import { CHANGE_JSON, TRIP_JSON } from './recordJson.ts';

/** Until its transaction ends, any other import to the center waits here. */
export const lockImports = (db: Db, centerId: string) =>
  db.query(`SELECT pg_advisory_xact_lock(hashtextextended('import ' || $1, 0))`, [centerId]);

/** How an imported list identified a trip. */
export interface TripListing extends Pick<
  ListedTrip,
  'code' | 'destination' | 'unit_plate' | 'planned_load_at'
> {
  trip_id: string;
  import_id: string;
  /** The trip's revision that the import wrote, if it wrote one. */
  revision: number | null;
}

/** A trip with its edits and listings, oldest first. */
export interface StoredTrip {
  trip: Trip;
  edits: TripChange[];
  listings: TripListing[];
  /** Whether the server made its code. */
  code_was_drawn: boolean;
}

const FIND_TRIPS_LIKE = `
  SELECT ${TRIP_JSON} AS trip,
    (
      -- With the kind in WHERE, stale statistics can have an index of all edits scanned for each trip.
      SELECT coalesce(json_agg(${CHANGE_JSON} ORDER BY c.revision) FILTER (WHERE c.kind = 'edit'), '[]')
      FROM trip_changes c WHERE c.trip_id = t.id
    ) AS edits,
    to_json(ARRAY(SELECT l FROM trip_listings l WHERE l.trip_id = t.id ORDER BY position)) AS listings,
    coalesce(
      (SELECT l.code IS NULL FROM trip_listings l WHERE l.trip_id = t.id AND l.revision = 1),
      -- The form keeps no note of it, so there a code was drawn if the counter has given its number.
      substring(t.code FROM '^' || $2 || '-([0-9]+)$')::numeric
        BETWEEN 1001 AND (SELECT last_number FROM trip_code_counters WHERE center_id = $1),
      false
    ) AS code_was_drawn
  FROM trips t
  WHERE t.center_id = $1 AND t.id = ANY (ARRAY(
    SELECT id FROM trips WHERE center_id = $1 AND code = ANY ($3)
    UNION
    SELECT trip_id FROM trip_listings WHERE center_id = $1 AND code = ANY ($3)
    UNION
    SELECT trip_id FROM trip_listings WHERE center_id = $1 AND planned_load_at = ANY ($4)
    UNION
    SELECT trip_id FROM trip_changes WHERE kind = 'edit' AND former_planned_minute(fields) = ANY ($5)
    UNION
    SELECT id FROM trips
    WHERE center_id = $1
      AND planned_load_at BETWEEN $6::timestamptz - $8::interval AND $7::timestamptz + $8::interval
      AND (status = ANY ($9) OR date_trunc('minute', planned_load_at) = ANY ($4))
  ))
  ORDER BY t.created_at DESC, t.code DESC`;

/**
 * The center's trips that a list may mean, newest first: those that have or have had one of its
 * codes or times, and the open ones that load near them.
 */
export const findTripsLike = async (
  db: Db,
  center: Center,
  listed: { codes: (string | null)[]; times: Instant[]; nearMs: number },
) => {
  const times = [...new Set(listed.times)].sort();
  const { rows } = await db.query<StoredTrip>(FIND_TRIPS_LIKE, [
    center.id,
    center.code,
    listed.codes.filter(Boolean),
    times,
    times.map((time) => time.slice(0, 16)),
    times[0],
    times.at(-1),
    `${listed.nearMs + MINUTE} ms`,
    OPEN_STATUSES,
  ]);
  return rows;
};

const LISTING_COLUMNS =
  'trip_id, import_id, revision, code, destination, unit_plate, planned_load_at';

export const insertListings = (db: Db, centerId: string, listings: TripListing[]) =>
  db.query(
    `INSERT INTO trip_listings (center_id, ${LISTING_COLUMNS})
     SELECT $1, ${LISTING_COLUMNS} FROM json_populate_recordset(null::trip_listings, $2)`,
    [centerId, JSON.stringify(listings)],
  );
