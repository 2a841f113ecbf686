import { OPEN_STATUSES } from '@outgate/domain';
import { MOST_LISTED } from '@outgate/domain/server';
import type { EarlierPeriod, OpenStatus } from '@outgate/domain';
import type { PeriodTallies, VisitTally } from '@outgate/domain/server';
import type { Db } from '../database/pool.ts';
import {
  COUNTED,
  countedValues,
  OF_CARRIER,
  onDays,
  periodValues,
  TRIP_CARRIERS,
  type SpeltScope,
} from './reportTrips.ts';

const list = (rows: string) => `(SELECT coalesce(json_agg(item), '[]') FROM (${rows}) item)`;

const countsBy = (key: string, source: string) => `(
  SELECT coalesce(json_object_agg(key, count), '{}')
  FROM (SELECT ${key} AS key, count(*) FROM ${source} GROUP BY key) counts
)`;

/** Only the trips that make the list are looked up by id. */
const listing = (source: string, order: string, columns: string) => `json_build_object(
  'total', (SELECT count(*) FROM ${source}),
  'items', ${list(`
    SELECT id, code, unit_plate, carrier, ${columns}
    FROM (SELECT * FROM ${source} ORDER BY ${order} LIMIT ${MOST_LISTED.trips}) listed
    JOIN trips USING (id) ORDER BY ${order}`)}
)`;

const visitTally = (freeMinutes: string) => `
  count(*) AS trips,
  coalesce(sum(pallet_count), 0) AS pallets,
  count(arrival_delay) AS arrivals,
  count(*) FILTER (WHERE arrival_delay <= 0) AS on_time,
  count(on_site_minutes) AS timed,
  coalesce(sum(on_site_minutes), 0) AS on_site_minutes,
  coalesce(sum(greatest(held_minutes - ${freeMinutes}, 0)), 0) AS detention_minutes`;

const STAGES = OPEN_STATUSES.join();

const histogramOf = (stage: OpenStatus) =>
  `'${stage}', coalesce(json_object_agg(${stage}, count) FILTER (WHERE ${stage} IS NOT NULL), '{}')`;

const ALL_EVENTS = `
  SELECT key, (
    SELECT count(*) FROM trip_events
    WHERE center_id = $1 AND type_key = key AND NOT voided AND ${onDays('occurred_at')}
  )
  FROM event_types WHERE center_id = $1`;

/** Naming every type lets the planner use events_for_reports. */
const CARRIER_EVENTS = `
  SELECT type_key AS key, count(*)
  FROM trip_events e JOIN ${TRIP_CARRIERS} t ON t.id = e.trip_id
  WHERE center_id = $1 AND ${OF_CARRIER}
    AND type_key = ANY (ARRAY(SELECT key::text FROM event_types WHERE center_id = $1))
    AND NOT voided AND ${onDays('occurred_at')}
  GROUP BY type_key`;

const overrunIn = (stage: OpenStatus) => `(
  SELECT id, '${stage}' AS stage, ${stage} AS minutes FROM counted WHERE '${stage}' = ANY (over_limit)
) overrun`;

const OVERRUNS = list(`
  SELECT stage, minutes
  FROM trip_figures f,
    unnest('{${STAGES}}'::text[], ARRAY[${STAGES}]) WITH ORDINALITY AS stages (stage, minutes, place)
  WHERE f.id = trips.id AND stage = ANY (f.over_limit) ORDER BY place`);

const tallyStatement = ({ spellings, late_stage }: SpeltScope) => `
  WITH ${COUNTED},
  visits AS (
    SELECT carrier, status, currency, sum(amount_minor) AS amount_minor, ${visitTally('$7')}
    FROM counted GROUP BY carrier, status, currency
  ),
  turned_away AS (
    SELECT carrier, sum(times_turned_away) AS units FROM trips
    WHERE center_id = $1 AND times_turned_away > 0 AND ${OF_CARRIER}
      AND (status = ANY ($6) OR status IN ('departed', 'cancelled') AND ${onDays('status_since')})
    GROUP BY carrier
  ),
  billed AS (
    SELECT currency, sum(trips) AS trips, sum(amount_minor) AS amount_minor
    FROM visits WHERE currency IS NOT NULL GROUP BY currency
  ),
  stages AS (SELECT ${STAGES}, count(*) FROM counted GROUP BY GROUPING SETS (${STAGES})),
  departures AS (
    SELECT day, (
      SELECT count(*) FROM closed_trip_figures
      WHERE center_id = $1 AND status = 'departed' AND ${onDays('status_since', 'day', 'day')}
        AND ${OF_CARRIER}
    )
    FROM (SELECT $3::date + generate_series(0, $4::date - $3::date) AS day) days
  ),
  events AS (${spellings ? CARRIER_EVENTS : ALL_EVENTS}),
  late AS (
    SELECT id, status AS stage, minutes_between(status_since, $8) AS minutes
    FROM trips JOIN thresholds USING (center_id, status)
    WHERE center_id = $1 AND status = ANY ($6) AND minutes_between(status_since, $8) > max_minutes
      AND ${OF_CARRIER}
  ),
  overrun AS (
    SELECT id, overrun_stage AS stage, overrun_minutes AS minutes, over_limit
    FROM counted WHERE overrun_minutes IS NOT NULL
  ),
  flagged AS (
    SELECT id, status_since AS left_at, (status_since AT TIME ZONE $2)::date AS day
    FROM counted WHERE seal_mismatch
  )
  SELECT
    ${list('TABLE visits')} AS visits,
    ${list('TABLE turned_away')} AS turned_away,
    ${list('TABLE billed')} AS billed,
    (SELECT json_build_object(${OPEN_STATUSES.map(histogramOf).join()}) FROM stages) AS stage_minutes,
    (SELECT json_object_agg(day, count) FROM departures) AS departures_by_day,
    (SELECT coalesce(json_object_agg(key, count), '{}') FROM events) AS events_by_type,
    ${countsBy('stage', 'late')} AS late_now_by_stage,
    ${countsBy('unnest(over_limit)', 'overrun')} AS over_limit_by_stage,
    ${listing('late', 'minutes DESC, id', 'stage, minutes')} AS late_now,
    ${listing(
      late_stage ? overrunIn(late_stage) : 'overrun',
      'minutes DESC, id',
      `stage, minutes, ${OVERRUNS} AS overruns`,
    )} AS over_limit,
    ${listing('flagged', 'left_at DESC, id DESC', 'day, expected_seal, seal_no')} AS flagged`;

/** One statement, so that the counts agree with each other while trips move. */
export const tallyPeriod = async (db: Db, scope: SpeltScope) => {
  const values = [...countedValues(scope), scope.center.free_minutes, scope.now];
  return (await db.query(tallyStatement(scope), values)).rows[0] as PeriodTallies;
};

export const tallyDepartures = async (db: Db, scope: SpeltScope, period: EarlierPeriod) => {
  const { rows } = await db.query(
    `SELECT ${visitTally('$6')} FROM closed_trip_figures
     WHERE center_id = $1 AND status = 'departed' AND ${onDays('status_since')} AND ${OF_CARRIER}
       AND ($7::timestamptz IS NULL OR status_since <= $7)`,
    [...periodValues({ ...scope, ...period }), scope.center.free_minutes, period.until],
  );
  return rows[0] as VisitTally;
};
