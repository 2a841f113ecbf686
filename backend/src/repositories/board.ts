import { OPEN_STATUSES, type Instant } from '@outgate/domain';
import type { Db } from '../database/pool.ts';
import { RESTORE_MARKER } from './restores.ts';
import { TRIP_JSON } from './tripJson.ts';

const ON_BOARD = `trips t WHERE center_id = $1
  AND (status = ANY ('{${OPEN_STATUSES.join()}}') OR status = 'departed' AND status_since >= $2)`;

// Every write raises a revision, so the tag changes when a trip changes, is added or leaves. A
// restore rolls revisions back and they are used again, so the tag includes the restore too.
const ETAG = `format('W/"%s"', to_hex(hashtextextended(
  ${RESTORE_MARKER}, coalesce(bit_xor(hashtextextended(id::text, revision)), 0))))`;

const FIND_BOARD = `
  SELECT etag, CASE WHEN strpos($3, etag) = 0 THEN
    (SELECT coalesce(json_agg(${TRIP_JSON}), '[]')::text FROM ${ON_BOARD})
  END AS trips
  FROM (SELECT ${ETAG} AS etag FROM ${ON_BOARD}) board`;

/** `trips` is a JSON list of Trips, as text, or null if the caller has already seen this ETag. */
export const findBoard = async (
  db: Db,
  centerId: string,
  departedSince: Instant,
  seenEtags = '',
) => {
  const values = [centerId, departedSince, seenEtags];
  const { rows } = await db.query({ name: 'find-board', text: FIND_BOARD, values });
  return rows[0] as { etag: string; trips: string | null };
};
