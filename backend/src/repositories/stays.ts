import { headOf, platesAndDocksIn, SIGHTING_KEYS } from '@outgate/domain';
import type { Stay, YardRecord } from '@outgate/domain';
import type { Db } from '../database/pool.ts';
import { findTripRecords, storeOutcome } from './tripRecords.ts';
import { findYardEvents, updateYardEvent } from './yardEvents.ts';

// These statements only narrow the search. The domain decides what ends a stay.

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
    text: ['trips', 'yard_events'].map(staysTouchedIn).join(' UNION ALL '),
    values: [center_id, id, plates, docks],
  });
  return rows.map((row) => row.id);
};

const isPlate = (text: string) => `replace(${text}, '-', '') = $4`;
const SAW_PLATE = isPlate(`extra_fields->'seen'->>'unit_plate'`);

// An event occurs at most 24 hours before its capture, which lets events_for_reports find these.
const FIND_LATER_RECORDS = `
  WITH later AS MATERIALIZED (
    SELECT coalesce(trip_id, id) AS id, bool_or(dock_id = $5 OR ${SAW_PLATE}) AS is_match
    FROM trip_events
    WHERE center_id = $1 AND type_key = ANY ($2) AND NOT voided
      AND captured_at >= $3 AND occurred_at >= $3 - interval '24 hours'
    GROUP BY 1
  )
  SELECT id FROM later WHERE is_match
    OR (SELECT ${isPlate('unit_plate')} FROM trips WHERE id = later.id)
    OR (SELECT bool_or(${SAW_PLATE}) FROM trip_events WHERE trip_id = later.id)
    OR (SELECT bool_or(fields @> '[{"field": "unit_plate"}]') FROM trip_changes WHERE trip_id = later.id)`;

/** The ids of the records that may have had a stay's plate or dock since it was captured. */
export const findLaterRecords = async (db: Db, centerId: string, stay: Stay) => {
  const values = [centerId, SIGHTING_KEYS, stay.captured_at, stay.plate, stay.dock_id];
  return (await db.query<{ id: string }>(FIND_LATER_RECORDS, values)).rows.map(({ id }) => id);
};

export const findYardRecords = async (db: Db, ids: string[]): Promise<YardRecord[]> => [
  ...(await findTripRecords(db, ids)),
  ...(await findYardEvents(db, ids)),
];

/** False if the record was written since it was read. */
export const storeYardRecord = (db: Db, record: YardRecord) =>
  'trip' in record ? storeOutcome(db, { changed: true, record }) : updateYardEvent(db, record);
