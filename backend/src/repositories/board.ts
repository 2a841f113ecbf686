import { OPEN_STATUSES, type Instant } from '@outgate/domain';
import type { Db } from '../database/pool.ts';
import { RESTORE_MARKER } from './restores.ts';
import { TRIP_JSON } from './tripJson.ts';

const ON_BOARD = `trips t WHERE center_id = $1
  AND (status = ANY ('{${OPEN_STATUSES.join()}}') OR status = 'departed' AND status_since >= $2)`;

// Every write raises a revision, so the tag changes whenever a trip does, or comes, or goes.
// A restore sets revisions back, so the same ones can then stand for other writes.
const TAG = `to_hex(hashtextextended(
  ${RESTORE_MARKER}, coalesce(bit_xor(hashtextextended(id::text, revision)), 0))) AS tag`;

export const findBoardTag = async (db: Db, centerId: string, departedSince: Instant) => {
  const { rows } = await db.query({
    name: 'find-board-tag',
    text: `SELECT ${TAG} FROM ${ON_BOARD}`,
    values: [centerId, departedSince],
  });
  return (rows[0] as { tag: string }).tag;
};

/** `trips` is a JSON list of Trips, as text. */
export const findBoard = async (db: Db, centerId: string, departedSince: Instant) => {
  const { rows } = await db.query({
    name: 'find-board',
    text: `SELECT ${TAG}, coalesce(json_agg(${TRIP_JSON}), '[]')::text AS trips FROM ${ON_BOARD}`,
    values: [centerId, departedSince],
  });
  return rows[0] as { tag: string; trips: string };
};
