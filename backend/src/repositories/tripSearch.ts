import {
  addDays,
  matchKey,
  type Center,
  type Day,
  type Trip,
  type TripStatus,
} from '@outgate/domain';
import type { Db } from '../database/pool.ts';
import { TRIP_JSON } from './tripJson.ts';

/**
 * What `trip_search` holds for a trip. Text of one or two letters has no trigram, so a search for
 * it may read all of a center's terms. They must stay short for that to be quick.
 */
export const searchTermsOf = ({ code, unit_plate }: Pick<Trip, 'code' | 'unit_plate'>) =>
  [code, unit_plate].map(matchKey).join(' ');

const patternFor = (key: string) => `%${key.replace(/[\\%_]/g, '\\$&')}%`;

export type TripPosition = Pick<Trip, 'planned_load_at' | 'id'>;

interface TripFilter {
  status?: TripStatus;
  q?: string;
  from?: Day;
  to?: Day;
  after?: TripPosition;
  limit: number;
}

/** Latest planned loading first. Not prepared, because the best index depends on the values. */
export const findTrips = async (db: Db, center: Center, filter: TripFilter) => {
  const { status, q = '', from, to, after, limit } = filter;
  const key = matchKey(q);
  const values: unknown[] = [];
  const bind = (value: unknown) => `$${values.push(value)}`;
  const startOf = (day: Day) => `day_start(${bind(day)}, ${bind(center.timezone)})`;

  const listed = key ? 's' : 't';
  const planned = `${listed}.planned_load_at`;
  const conditions = [
    `${listed}.center_id = ${bind(center.id)}`,
    key && `s.terms LIKE ${bind(patternFor(key))}`,
    status && `t.status = ${bind(status)}`,
    from && `${planned} >= ${startOf(from)}`,
    to && `${planned} < ${startOf(addDays(to, 1))}`,
    after && `(${planned}, ${listed}.id) < (${bind(after.planned_load_at)}, ${bind(after.id)})`,
  ];
  const order = `ORDER BY ${planned} DESC, ${listed}.id DESC`;
  // By id alone would do, but ids are scattered, and a page's trips lie together in trips_by_plan.
  const withTrips = 'JOIN trips t USING (center_id, planned_load_at, id)';
  const source = key ? `trip_search s ${status ? withTrips : ''}` : 'trips t';

  // The page is chosen first, so that of a search's many matches only those are read in full.
  const { rows } = await db.query<{ trip: Trip }>(
    `SELECT ${TRIP_JSON} AS trip
     FROM (
       SELECT ${listed}.* FROM ${source}
       WHERE ${conditions.filter(Boolean).join(' AND ')} ${order} LIMIT ${bind(limit)}
     ) ${listed} ${key && withTrips} ${order}`,
    values,
  );
  return rows.map(({ trip }) => trip);
};
