import { headOf, platesAndDocksIn } from '@outgate/domain';
import type { Stay, YardRecord } from '@outgate/domain';
import type { Db } from '../database/pool.ts';
import { findTripRecords, storeOutcome } from './tripRecords.ts';
import { findYardEvents, updateYardEvent } from './yardEvents.ts';

// These statements only narrow the search. The domain decides what ends a stay.

const inBothTables = (select: (table: string) => string) =>
  ['trips', 'yard_events'].map(select).join(' UNION ALL ');

const staysTouchedIn = (table: string) => `
  SELECT id FROM ${table} WHERE stay IS NOT NULL AND stay->>'ended_by' = $2
  UNION ALL
  SELECT id FROM ${table} WHERE stay IS NOT NULL AND inside AND center_id = $1 AND (
    stay->>'plate' = ANY ($3) OR coalesce(stay->>'dock_taken_by' = $2, stay->>'dock_id' = ANY ($4))
  )`;

/** The ids of the records whose stay this one has ended, or may end. */
export const findStaysTouchedBy = async (db: Db, record: YardRecord) => {
  const { id, center_id } = headOf(record);
  const { plates, docks } = platesAndDocksIn(record);
  const { rows } = await db.query<{ id: string }>({
    name: 'find-stays-touched',
    text: inBothTables(staysTouchedIn),
    values: [center_id, id, plates, docks],
  });
  return rows.map((row) => row.id);
};

const staysInDoubtIn = (table: string) => `
  SELECT id FROM ${table} WHERE stay IS NOT NULL AND inside
  UNION ALL
  SELECT id FROM ${table} WHERE stay IS NOT NULL
    AND stay->>'ended_by' IN (SELECT coalesce(trip_id, id)::text FROM trip_events WHERE voided)`;

/** In every center, the ids of the records whose stay goes on, or was ended by a record with a void. */
export const findStaysInDoubt = async (db: Db) =>
  (await db.query<{ id: string }>(inBothTables(staysInDoubtIn))).rows.map(({ id }) => id);

const FIND_LATER_RECORDS = `
  WITH seen AS (
    SELECT id, trip_id, captured_at FROM trip_events
    WHERE center_id = $1 AND extra_fields ? 'seen' AND seen_plate(extra_fields) = $3
  )
  SELECT id FROM seen WHERE trip_id IS NULL AND captured_at >= $2
  UNION
  SELECT id FROM trips WHERE center_id = $1 AND updated_at >= $2 AND id = ANY (ARRAY(
    SELECT id FROM trip_search WHERE center_id = $1 AND terms LIKE '% ' || $3 || '%'
    UNION ALL SELECT trip_id FROM seen
    UNION ALL SELECT trip_id FROM trip_changes WHERE kind = 'edit' AND former_plate(fields) = $3
  ))
  UNION (
    SELECT trip_id FROM trip_events
    WHERE dock_id = $4 AND type_key = 'loading_start' AND NOT voided AND captured_at > $2
    ORDER BY captured_at FETCH FIRST ROW WITH TIES
  )`;

/** The ids of the records that may have had a stay's plate since it began, or were first at its dock. */
export const findLaterRecords = async (db: Db, centerId: string, stay: Stay) => {
  const values = [centerId, stay.captured_at, stay.plate, stay.dock_id];
  return (await db.query<{ id: string }>(FIND_LATER_RECORDS, values)).rows.map(({ id }) => id);
};

export const findYardRecords = async (db: Db, ids: string[]): Promise<YardRecord[]> => [
  ...(await findTripRecords(db, ids)),
  ...(await findYardEvents(db, ids)),
];

/** False if the record was written since it was read. */
export const storeYardRecord = (db: Db, record: YardRecord) =>
  'trip' in record ? storeOutcome(db, { changed: true, record }) : updateYardEvent(db, record);
