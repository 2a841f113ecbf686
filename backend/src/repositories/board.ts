import { OPEN_STATUSES, type Instant } from '@outgate/domain';
import type { Db } from '../database/pool.ts';
import { TRIP_JSON } from './tripJson.ts';

const ON_BOARD = `(
  (SELECT * FROM trips WHERE center_id = $1 AND status = ANY ('{${OPEN_STATUSES.join()}}')
   ORDER BY status, status_since)
  UNION ALL
  (SELECT * FROM trips WHERE center_id = $1 AND status = 'departed' AND status_since >= $2
   ORDER BY status_since)
) t`;

// Every write raises a revision, so the tag changes whenever a trip does, or comes, or goes.
const FIND_BOARD = `
  SELECT tag, CASE WHEN strpos($3, tag) = 0 THEN
    (SELECT concat('[', string_agg(${TRIP_JSON}::text, ','), ']') FROM ${ON_BOARD})
  END AS trips
  FROM (
    SELECT left(encode(sha256(
      coalesce(string_agg(uuid_send(id) || int4send(revision), '' ORDER BY id), '')
    ), 'hex'), 32) AS tag
    FROM ${ON_BOARD}
  ) fingerprint`;

export interface BoardJson {
  tag: string;
  /** A JSON list of Trips, as text. Null, and never built, if the tag is among those seen. */
  trips: string | null;
}

export const findBoard = async (db: Db, centerId: string, departedSince: Instant, seen: string) => {
  const query = { name: 'find-board', text: FIND_BOARD, values: [centerId, departedSince, seen] };
  return (await db.query(query)).rows[0] as BoardJson;
};
