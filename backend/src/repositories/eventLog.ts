import type { LoggedEvent } from '@outgate/domain';
import type { Db } from '../database/pool.ts';
import { OF_CARRIER, onDays, periodValues, TRIP_CARRIERS, type SpeltScope } from './reportTrips.ts';
import { LOGGED_EVENT_JSON } from './recordJson.ts';

/** A trip's events of one instant keep the order in which they were stored. */
const POSITION = ['occurred_at', 'coalesce(revision, 0)', 'id'];

const PAGE = `ORDER BY ${POSITION.map((part) => `${part} DESC`).join()} LIMIT $8`;

const STILL_TO_LIST = `center_id = $1 AND ${onDays('occurred_at')}
  AND ($7::uuid IS NULL OR
    occurred_at <= (SELECT occurred_at FROM trip_events WHERE id = $7)
    AND (${POSITION.join()}) < (SELECT ${POSITION.join()} FROM trip_events WHERE id = $7))`;

/** The limit is a subquery so that the planner always reads in index order, and stops early. */
const candidates = (condition: string) => `
  SELECT occurred_at, revision, id FROM trip_events
  WHERE ${condition} AND ${STILL_TO_LIST}
    AND ($5::text[] IS NULL OR (SELECT ${OF_CARRIER} FROM trips WHERE id = trip_id))
  ORDER BY occurred_at DESC FETCH FIRST (SELECT $8::int) ROWS WITH TIES`;

/** Merges the newest of each type from the report's index, so that writes need keep no other. */
const BY_TIME = `
  SELECT id FROM (
    SELECT live.* FROM unnest($6::text[]) key, LATERAL (${candidates('type_key = key AND NOT voided')}) live
    UNION ALL (${candidates('type_key = ANY ($6) AND voided')})
  ) merged`;

const BY_TRIP = `
  SELECT id FROM trip_events
  WHERE trip_id = ANY (ARRAY(SELECT id FROM ${TRIP_CARRIERS} t WHERE ${OF_CARRIER}))
    AND type_key = ANY ($6) AND ${STILL_TO_LIST}`;

/** Up to this many, a carrier's trips are quicker to read whole than to come upon in the log. */
const FEW_TRIPS = 2000;

export const isReadByTrip = ({ carrierTrips }: SpeltScope) =>
  carrierTrips !== null && carrierTrips <= FEW_TRIPS;

interface LogPart {
  typeKeys: string[];
  /** The id of the event to go on from. */
  after?: string;
  limit?: number;
}

/** Newest first. */
export const listLoggedIds = async (db: Db, scope: SpeltScope, part: LogPart) => {
  const sql = `SELECT ARRAY(${isReadByTrip(scope) ? BY_TRIP : BY_TIME} ${PAGE}) AS ids`;
  const values = [...periodValues(scope), part.typeKeys, part.after, part.limit];
  return (await db.query<{ ids: string[] }>(sql, values)).rows.flatMap(({ ids }) => ids);
};

export const readLoggedEvents = async (db: Db, ids: string[]) => {
  const { rows } = await db.query<{ event: LoggedEvent }>({
    name: 'read-logged-events',
    text: `SELECT ${LOGGED_EVENT_JSON} AS event
      FROM unnest($1::uuid[]) WITH ORDINALITY AS batch (id, place) JOIN trip_events e USING (id)
      LEFT JOIN trips t ON t.id = e.trip_id
      ORDER BY place`,
    values: [ids],
  });
  return rows.map(({ event }) => event);
};

export const centerHasEvent = async (db: Db, centerId: string, eventId: string) => {
  const found = await db.query('SELECT FROM trip_events WHERE center_id = $1 AND id = $2', [
    centerId,
    eventId,
  ]);
  return found.rowCount === 1;
};
