import { OPEN_STATUSES, holdsToday } from '@outgate/domain';
import type { ReportScope, Trip } from '@outgate/domain';
import type { CsvTrip } from '@outgate/domain/server';
import type { Db } from '../database/pool.ts';
import { TRIP_JSON } from './recordJson.ts';

export interface SpeltScope extends ReportScope {
  /** Every way that the center's trips spell its carrier. Null if it is of all carriers. */
  spellings: string[] | null;
  /** How many trips the center has ever had with those spellings. */
  carrierTrips: number | null;
}

/** The id and carrier of all of center $1's trips. The closed ones are read from one index. */
export const TRIP_CARRIERS = `(
  SELECT id, carrier FROM closed_trip_figures WHERE center_id = $1
  UNION ALL
  SELECT id, carrier FROM trips WHERE center_id = $1 AND status = ANY ('{${OPEN_STATUSES.join()}}')
)`;

/** Every spelling of every carrier, with how many trips have it. */
export const listCarriers = async (db: Db, centerId: string) => {
  const sql = `SELECT carrier, count(*) AS trips FROM ${TRIP_CARRIERS} t GROUP BY carrier`;
  return (await db.query<{ carrier: string; trips: number }>(sql, [centerId])).rows;
};

/** $1 to $5 of a statement that uses `onDays` and `OF_CARRIER`. */
export const periodValues = ({ center, from, to, spellings }: SpeltScope) => [
  center.id,
  center.timezone,
  from,
  to,
  spellings,
];

/** $1 to $6 of a statement that uses `COUNTED`. Open trips count only today. */
export const countedValues = (scope: SpeltScope) => [
  ...periodValues(scope),
  holdsToday(scope) ? OPEN_STATUSES : [],
];

/** SQL for a moment that falls on these days of the center: by default, those of the period. */
export const onDays = (moment: string, first = '$3::date', last = '$4::date') =>
  `${moment} >= day_start(${first}, $2) AND ${moment} < day_start(${last} + 1, $2)`;

export const OF_CARRIER = '($5::text[] IS NULL OR carrier = ANY ($5))';

/** A common table of the figures of the report's trips. */
export const COUNTED = `counted AS (
  SELECT * FROM closed_trip_figures WHERE center_id = $1 AND ${onDays('status_since')} AND ${OF_CARRIER}
  UNION ALL
  SELECT * FROM trip_figures WHERE center_id = $1 AND status = ANY ($6) AND ${OF_CARRIER}
)`;

/** A list of ids as PostgreSQL writes it, which takes a fraction of an array's memory. */
type IdList = string;

/** The ids of the report's trips, in the order they closed and with the open ones last. */
export const listTripBatches = async (db: Db, scope: SpeltScope, batchSize: number) => {
  const { rows } = await db.query<{ ids: IdList }>(
    `WITH ${COUNTED}
     SELECT array_agg(id ORDER BY place)::text AS ids
     FROM (
       SELECT id, row_number() OVER (ORDER BY status = ANY ($6), status_since, id) - 1 AS place
       FROM counted
     ) placed
     GROUP BY place / $7 ORDER BY place / $7`,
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
