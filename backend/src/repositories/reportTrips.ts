import { OPEN_STATUSES, holdsToday } from '@outgate/domain';
import type { Center, CenterPeriod, CsvTrip, Period, Trip } from '@outgate/domain';
import type { Db } from '../database/pool.ts';
import { TRIP_JSON } from './tripJson.ts';

/** $1 to $4 of a statement that uses `onDays`. */
export const periodValues = ({ id, timezone }: Center, { from, to }: Period) => [
  id,
  timezone,
  from,
  to,
];

/** $1 to $5 of a statement that uses `COUNTED`. Open trips count only today. */
export const countedValues = (scope: CenterPeriod) => [
  ...periodValues(scope.center, scope),
  holdsToday(scope) ? OPEN_STATUSES : [],
];

/** SQL for a moment that falls on these days of the center: by default, those of the period. */
export const onDays = (moment: string, first = '$3::date', last = '$4::date') =>
  `${moment} >= day_start(${first}, $2) AND ${moment} < day_start(${last} + 1, $2)`;

/** A common table of the figures of the report's trips. */
export const COUNTED = `counted AS (
  SELECT * FROM closed_trip_figures WHERE center_id = $1 AND ${onDays('status_since')}
  UNION ALL
  SELECT * FROM trip_figures WHERE center_id = $1 AND status = ANY ($5)
)`;

/** A list of ids as PostgreSQL writes it, which takes a fraction of an array's memory. */
type IdList = string;

/** The ids of the report's trips, in the order they closed and with the open ones last. */
export const listTripBatches = async (db: Db, scope: CenterPeriod, batchSize: number) => {
  const { rows } = await db.query<{ ids: IdList }>(
    `WITH ${COUNTED}
     SELECT array_agg(id ORDER BY place)::text AS ids
     FROM (
       SELECT id, row_number() OVER (ORDER BY status = ANY ($5), status_since, id) - 1 AS place
       FROM counted
     ) placed
     GROUP BY place / $6 ORDER BY place / $6`,
    [...countedValues(scope), batchSize],
  );
  return rows.map(({ ids }) => ids);
};

export const readTripBatch = async (db: Db, ids: IdList) => {
  const { rows } = await db.query<Omit<CsvTrip, keyof Trip> & { trip: Trip }>(
    `SELECT ${TRIP_JSON} AS trip,
       seals.*,
       to_json(ARRAY(SELECT f FROM flag_clearings f WHERE trip_id = t.id ORDER BY revision)) AS clearings,
       (SELECT to_json(figures) FROM (
          SELECT document_no, amount_minor, currency, document_date FROM billings
          WHERE trip_id = t.id AND NOT voided
        ) figures) AS billing
     FROM unnest($1::uuid[]) WITH ORDINALITY AS batch (id, place) JOIN trips t USING (id)
     -- A trip has at most one live event of each step.
     CROSS JOIN LATERAL (
       SELECT min(seal_no) FILTER (WHERE type_key = 'arrival') AS arrival_seal,
         min(seal_no) FILTER (WHERE type_key = 'loading_end') AS loading_seal
       FROM trip_events WHERE trip_id = t.id AND NOT voided
     ) seals
     ORDER BY place`,
    [ids],
  );
  return rows.map(({ trip, ...more }): CsvTrip => Object.assign(trip, more));
};
