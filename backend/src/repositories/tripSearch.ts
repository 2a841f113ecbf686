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

// A trigram index needs three letters. So each key is also stored with an x around every letter,
// where `xAx` finds A and `AxB` finds AB. Keys are upper case, so this x is never one of theirs.
const spread = (key: string) => Array.from(key).join('x');

/** What `trip_search` holds for a trip. */
export const searchTermsOf = ({ code, unit_plate }: Pick<Trip, 'code' | 'unit_plate'>) =>
  [code, unit_plate]
    .map(matchKey)
    .map((key) => `${key} x${spread(key)}x`)
    .join(' ');

const patternFor = (key: string) => {
  const letters = Array.from(key).length;
  const term = letters === 1 ? `x${key}x` : letters === 2 ? spread(key) : key;
  return `%${term.replace(/[\\%_]/g, '\\$&')}%`;
};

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
