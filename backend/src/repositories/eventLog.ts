import type { LoggedEvent } from '@outgate/domain';
import type { Db } from '../database/pool.ts';
import { OF_CARRIER, onDays, periodValues, type SpeltScope } from './reportTrips.ts';
import { LOGGED_EVENT_JSON } from './recordJson.ts';

/** A trip's events of one instant keep the order in which they were stored. */
const POSITION = ['occurred_at', 'coalesce(revision, 0)', 'id'];

/** The limit is a subquery so that the planner always reads in index order, and stops early. */
const candidates = (condition: string) => `
  SELECT occurred_at, revision, id FROM trip_events
  WHERE center_id = $1 AND ${condition} AND ${onDays('occurred_at')}
    AND ($5::text[] IS NULL OR (SELECT ${OF_CARRIER} FROM trips WHERE id = trip_id))
    AND ($7::uuid IS NULL OR
      occurred_at <= (SELECT occurred_at FROM trip_events WHERE id = $7)
      AND (${POSITION.join()}) < (SELECT ${POSITION.join()} FROM trip_events WHERE id = $7))
  ORDER BY occurred_at DESC FETCH FIRST (SELECT $8::int) ROWS WITH TIES`;

/** Merges the newest of each type from the report's index, so that writes need keep no other. */
const LIST_IDS = `
  SELECT ARRAY(
    SELECT id FROM (
      SELECT live.* FROM unnest($6::text[]) key, LATERAL (${candidates('type_key = key AND NOT voided')}) live
      UNION ALL (${candidates('type_key = ANY ($6) AND voided')})
    ) merged
    ORDER BY ${POSITION.map((part) => `${part} DESC`).join()} LIMIT $8
  ) AS ids`;

interface LogPart {
  typeKeys: string[];
  /** The id of the event to go on from. */
  after?: string;
  limit?: number;
}

/** Newest first. */
export const listLoggedIds = async (db: Db, scope: SpeltScope, part: LogPart) => {
  const values = [...periodValues(scope), part.typeKeys, part.after, part.limit];
  return (await db.query<{ ids: string[] }>(LIST_IDS, values)).rows.flatMap(({ ids }) => ids);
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
