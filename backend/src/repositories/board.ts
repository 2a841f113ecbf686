import { hash } from 'node:crypto';
import { OPEN_STATUSES, type Board, type Instant } from '@outgate/domain';
import type { Db } from '../database/pool.ts';
import { RESTORE_MARKER } from './restores.ts';
import { TRIP_JSON, YARD_EVENT_JSON, YARD_EVENTS } from './recordJson.ts';

const ON_BOARD = `(
  status = ANY ('{${OPEN_STATUSES.join()}}') OR status = 'departed' AND status_since >= $2)`;
const STAYING = 'inside AND stay IS NOT NULL';
const ONLY_FLAGGED = `flags <> '[]' AND NOT inside`;

const listOf = (table: string, json: string, revision: string) => (condition: string) => ({
  json,
  revision,
  rows: `${table} WHERE center_id = $1 AND ${condition}`,
});
const trips = listOf('trips t', TRIP_JSON, 't.revision');
const events = listOf(YARD_EVENTS, YARD_EVENT_JSON, 'v.revision');

const LISTS = Object.entries({
  trips: trips(ON_BOARD),
  cancelled_inside: trips(STAYING),
  visitors: events(STAYING),
  flagged_trips: trips(`${ONLY_FLAGGED} AND NOT ${ON_BOARD}`),
  flagged_events: events(ONLY_FLAGGED),
} satisfies Record<keyof Board, unknown>);

const BOARD_JSON = `SELECT row_to_json(lists)::text FROM (SELECT ${LISTS.map(
  ([name, { json, rows }]) => `(SELECT coalesce(json_agg(${json}), '[]') FROM ${rows}) AS ${name}`,
).join()}) lists`;

const REVISIONS = LISTS.map(
  ([name, { revision, rows }]) => `SELECT '${name}' AS list, id, ${revision} FROM ${rows}`,
).join(' UNION ALL ');

// Every write raises a revision, so the tag changes when a record changes, joins a list or leaves
// one. It also covers a restore, which reuses revisions, and a release that adds a field.
// A board key is shown less, so its tag differs ($4), or a browser would reuse a person's copy.
const ETAG = `format('W/"%s"', to_hex(hashtextextended(
  ${RESTORE_MARKER} || '${hash('sha1', BOARD_JSON)}' || $4::boolean,
  coalesce(bit_xor(hashtextextended(list || id::text, revision)), 0))))`;

const FIND_BOARD = `
  SELECT etag, CASE WHEN strpos($3, etag) = 0 THEN (${BOARD_JSON}) END AS board
  FROM (SELECT ${ETAG} AS etag FROM (${REVISIONS}) listed) tagged`;

/** `board` is a Board as JSON text, or null if the caller has already seen this ETag. */
export const findBoard = async (
  db: Db,
  centerId: string,
  departedSince: Instant,
  isBoardKey: boolean,
  seenEtags = '',
) => {
  const values = [centerId, departedSince, seenEtags, isBoardKey];
  const { rows } = await db.query({ name: 'find-board', text: FIND_BOARD, values });
  return rows[0] as { etag: string; board: string | null };
};
