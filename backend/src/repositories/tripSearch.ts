import {
  addDays,
  fieldsMatching,
  matchesOnlyWhole,
  matchKey,
  type Center,
  type Day,
  type SearchedTrip,
  type Trip,
  type TripFilter,
  type TripMatch,
} from '@outgate/domain';
import type { Db } from '../database/pool.ts';
import { TRIP_JSON } from './recordJson.ts';

/** What `search_details` puts around each field. */
const EDGE = '\u0001';

const escaped = (text: string) => text.replace(/[\\%_]/g, '\\$&');

/** What else a trip is searched by, to say which of it matched. */
const ALSO_SEARCHED = `
  (SELECT document_no FROM billings WHERE trip_id = t.id AND NOT voided) AS document_no,
  ARRAY(SELECT seal_no::text FROM sealed WHERE trip_id = t.id) AS seals,
  CASE WHEN t.seen IS NOT NULL OR t.times_turned_away > 0 THEN
    ARRAY(SELECT extra_fields->'seen' FROM trip_events WHERE trip_id = t.id AND NOT voided)
  ELSE '{}' END AS units_seen`;

export type TripPosition = Pick<Trip, 'planned_load_at' | 'id'>;

/** Latest planned loading first. Not prepared, because the best index depends on the values. */
export const findTrips = async (
  db: Db,
  center: Center,
  filter: TripFilter & { after?: TripPosition; limit: number },
): Promise<TripMatch[]> => {
  const { q, text, carrier, flagged, status, from, to, after } = filter;
  const values: unknown[] = [];
  const bind = (value: unknown) => `$${values.push(value)}`;
  const startOf = (day: Day) => `day_start(${bind(day)}, ${bind(center.timezone)})`;
  const termsHave = (part: string) => `s.terms LIKE ${bind(`%${escaped(matchKey(part))}%`)}`;
  const detailsLike = (pattern: string) => `s.details LIKE name_key(${bind(pattern)})`;

  const isSearch = [q, text, carrier].some(Boolean);
  const listed = isSearch ? 's' : 't';
  const planned = `${listed}.planned_load_at`;
  const conditions = [
    `${listed}.center_id = ${bind(center.id)}`,
    q && termsHave(q),
    carrier && detailsLike(`${EDGE}${escaped(carrier)}${EDGE}%`),
    flagged && `t.flags ${flagged === 'true' ? '<>' : '='} '[]'`,
    status && `t.status = ${bind(status)}`,
    from && `${planned} >= ${startOf(from)}`,
    to && `${planned} < ${startOf(addDays(to, 1))}`,
    after && `(${planned}, ${listed}.id) < (${bind(after.planned_load_at)}, ${bind(after.id)})`,
  ].filter(Boolean);
  const page = `ORDER BY ${planned} DESC, ${listed}.id DESC LIMIT ${bind(filter.limit)}`;
  // By id alone would do, but ids are scattered, and a page's trips lie together in trips_by_plan.
  const withTrips = isSearch ? 'JOIN trips t USING (center_id, planned_load_at, id)' : '';
  const source = isSearch ? `trip_search s ${status || flagged ? withTrips : ''}` : 'trips t';

  // The page is chosen first, so that of a search's many matches only those are read in full.
  const pageWhere = (...more: string[]) => `(
    SELECT ${isSearch ? 'center_id, planned_load_at, id' : '*'} FROM ${source}
    WHERE ${[...conditions, ...more].join(' AND ')} ${page})`;

  if (!text) {
    const sql = `SELECT ${TRIP_JSON} AS trip FROM ${pageWhere()} ${listed} ${withTrips} ${page}`;
    return (await db.query<{ trip: Trip }>(sql, values)).rows.map(({ trip }) => trip);
  }

  // A page for each place to look. Joined by OR, they could not each use their own index.
  const edge = matchesOnlyWhole(text) ? EDGE : '';
  const pages = [
    pageWhere(termsHave(text)),
    pageWhere(detailsLike(`%${edge}${escaped(text)}${edge}%`)),
    pageWhere('s.id = ANY (ARRAY(SELECT trip_id FROM sealed))'),
  ];
  const { rows } = await db.query<SearchedTrip>(
    `WITH sealed AS MATERIALIZED (
       SELECT trip_id, seal_no FROM trip_events
       WHERE seal_keys(seal_no) && (seal_keys(${bind(text)}))[1:1] AND seal_no IS NOT NULL AND NOT voided
     )
     SELECT ${TRIP_JSON} AS trip, ${ALSO_SEARCHED}
     FROM (SELECT * FROM (${pages.join(' UNION ')}) s ${page}) s ${withTrips} ${page}`,
    values,
  );
  return rows.map((found) => ({ ...found.trip, matched: fieldsMatching(found, text) }));
};
