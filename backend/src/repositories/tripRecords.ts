import {
  liveBilling,
  searchDetailsOf,
  searchedTripOf,
  searchTermsOf,
  type Outcome,
  type TripRecord,
  type YardSetup,
} from '@outgate/domain';
import type { Db } from '../database/pool.ts';
import {
  CHANGE_JSON,
  CHANGING_TRIP_COLUMNS,
  CLEARING_JSON,
  DOCK_JSON,
  EVENT_JSON,
  EVENT_TYPE_JSON,
  TRIP_JSON,
  eventRow,
} from './recordJson.ts';

type RecordRow = Omit<TripRecord, 'billing'>;

// One statement reads all of a record, so its parts always agree.
const RECORD_COLUMNS = `
  ${TRIP_JSON} AS trip,
  to_json(ARRAY(
    SELECT ${EVENT_JSON} FROM trip_events e WHERE e.trip_id = t.id ORDER BY e.occurred_at, e.revision
  )) AS events,
  to_json(ARRAY(
    SELECT ${CHANGE_JSON} FROM trip_changes c WHERE c.trip_id = t.id ORDER BY c.revision
  )) AS changes,
  to_json(ARRAY(
    SELECT ${CLEARING_JSON} FROM flag_clearings f WHERE f.trip_id = t.id ORDER BY f.revision
  )) AS clearings`;

const recordOf = (row: RecordRow): TripRecord => ({ ...row, billing: liveBilling(row.events) });

const FIND_RECORDS = `
  SELECT ${RECORD_COLUMNS}
  FROM unnest($1::uuid[]) WITH ORDINALITY wanted (id, place) JOIN trips t USING (id) ORDER BY place`;

/** In the order of the ids. */
export const findTripRecords = async (db: Db, tripIds: string[]) => {
  const query = { name: 'find-trip-records', text: FIND_RECORDS, values: [tripIds] };
  return (await db.query<RecordRow>(query)).rows.map(recordOf);
};

export const findTripRecord = async (db: Db, tripId: string) =>
  (await findTripRecords(db, [tripId]))[0];

interface Named {
  type_key?: string;
  dock_id?: string | null;
}

const FIND_RECORD_AND_SETUP = `
  SELECT ${RECORD_COLUMNS},
    to_json(ARRAY(
      SELECT ${EVENT_TYPE_JSON} FROM event_types y WHERE center_id = t.center_id AND key = $2
    )) AS event_types,
    to_json(ARRAY(SELECT ${DOCK_JSON} FROM docks d WHERE center_id = t.center_id AND id = $3)) AS docks,
    to_json(ARRAY(SELECT h FROM thresholds h WHERE center_id = t.center_id)) AS thresholds
  FROM trips t WHERE t.id = $1`;

/** A trip's record, with its center's thresholds and the one event type and dock that are named. */
export const findRecordAndSetup = async (db: Db, trip: string, { type_key, dock_id }: Named) => {
  const { rows } = await db.query<RecordRow & YardSetup>({
    name: 'find-record-and-setup',
    text: FIND_RECORD_AND_SETUP,
    values: [trip, type_key, dock_id],
  });
  if (!rows[0]) return undefined;
  const { event_types, docks, thresholds, ...row } = rows[0];
  const setup = { event_types, docks, thresholds };
  return { center_id: row.trip.center_id, record: recordOf(row), setup };
};

const STORE_OUTCOME = `
  WITH trip AS (
    UPDATE trips t SET ${CHANGING_TRIP_COLUMNS.map((name) => `${name} = next.${name}`).join(', ')}
    FROM json_populate_record(null::trips, $1) next
    WHERE t.id = next.id AND t.revision = next.revision - 1
    RETURNING t.id, t.planned_load_at, search_details(t, $7) AS details
  ), event AS (
    INSERT INTO trip_events
    SELECT e.* FROM trip, json_populate_record(null::trip_events, $2) e WHERE $2 IS NOT NULL
    ON CONFLICT (trip_id, revision) DO UPDATE
      SET voided = excluded.voided, void_reason = excluded.void_reason,
        voided_at = excluded.voided_at, voided_by = excluded.voided_by,
        voided_by_name = excluded.voided_by_name
      WHERE excluded.voided
  ), billing AS (
    INSERT INTO billings
    SELECT b.* FROM trip, json_populate_record(null::billings, $3) b WHERE $3 IS NOT NULL
    ON CONFLICT (id) DO UPDATE
      SET voided = excluded.voided, document_no = excluded.document_no,
        amount_minor = excluded.amount_minor, currency = excluded.currency,
        document_date = excluded.document_date
  ), change AS (
    INSERT INTO trip_changes
    SELECT c.* FROM trip, json_populate_record(null::trip_changes, $4) c WHERE $4 IS NOT NULL
  ), clearing AS (
    INSERT INTO flag_clearings
    SELECT f.* FROM trip, json_populate_record(null::flag_clearings, $6) f WHERE $6 IS NOT NULL
  ), search AS (
    UPDATE trip_search s SET terms = $5, details = trip.details, planned_load_at = trip.planned_load_at
    FROM trip WHERE s.id = trip.id
      AND (s.terms, s.details, s.planned_load_at) <> ($5, trip.details, trip.planned_load_at)
  )
  SELECT FROM trip`;

/** Stores all that a command decided, or nothing if the trip was written since it was read. */
export const storeOutcome = async (db: Db, { record, event, change, clearing }: Outcome) => {
  const { trip } = record;
  const searched = searchedTripOf(record);
  const { rowCount } = await db.query({
    name: 'store-outcome',
    text: STORE_OUTCOME,
    values: [
      trip,
      event && eventRow(event, trip.center_id),
      event?.billing && { ...event, ...event.billing },
      change && { ...change, trip_id: trip.id },
      searchTermsOf(searched),
      clearing && { ...clearing, trip_id: trip.id, revision: trip.revision },
      searchDetailsOf(searched),
    ],
  });
  return rowCount === 1;
};

/** Waits for the trip's other writers, and keeps them waiting until the transaction ends. */
export const lockTrip = (db: Db, tripId: string) =>
  db.query('SELECT FROM trips WHERE id = $1 FOR NO KEY UPDATE', [tripId]);

export const findEventPlace = async (db: Db, eventId: string) => {
  const sql = 'SELECT trip_id, center_id FROM trip_events WHERE id = $1';
  return (await db.query<{ trip_id: string | null; center_id: string }>(sql, [eventId])).rows[0];
};
