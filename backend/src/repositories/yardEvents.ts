import type { YardEvent } from '@outgate/domain';
import type { Db } from '../database/pool.ts';
import { eventRow, YARD_EVENT_JSON, YARD_EVENTS } from './recordJson.ts';

export const findYardEvents = async (db: Db, ids: string[]) => {
  const { rows } = await db.query<{ event: YardEvent }>({
    name: 'find-yard-events',
    text: `SELECT ${YARD_EVENT_JSON} AS event FROM ${YARD_EVENTS} WHERE id = ANY ($1)`,
    values: [ids],
  });
  return rows.map(({ event }) => event);
};

/** False if any event has its id. */
export const insertYardEvent = async (db: Db, event: YardEvent) => {
  const { rowCount } = await db.query(
    `WITH event AS (
       INSERT INTO trip_events SELECT * FROM json_populate_record(null::trip_events, $1)
       ON CONFLICT DO NOTHING RETURNING id
     )
     INSERT INTO yard_events SELECT v.* FROM event, json_populate_record(null::yard_events, $2) v`,
    [{ ...eventRow(event, event.center_id), revision: null }, event],
  );
  return rowCount === 1;
};

/** Stores the next revision of an event, or nothing if it was written since it was read. */
export const updateYardEvent = async (db: Db, event: YardEvent) => {
  const { rowCount } = await db.query(
    `WITH summary AS (
       UPDATE yard_events v
       SET revision = next.revision, inside = next.inside, stay = next.stay, flags = next.flags
       FROM json_populate_record(null::yard_events, $1) next
       WHERE v.id = next.id AND v.revision = next.revision - 1
       RETURNING v.id
     ), voiding AS (
       UPDATE trip_events e
       SET voided = true, void_reason = next.void_reason, voided_at = next.voided_at,
         voided_by = next.voided_by, voided_by_name = next.voided_by_name
       FROM summary, json_populate_record(null::trip_events, $1) next
       WHERE e.id = summary.id AND next.voided AND NOT e.voided
     ), clearing AS (
       INSERT INTO flag_clearings
       SELECT f.* FROM summary, json_populate_recordset(null::flag_clearings, $1->'clearings') f
       ON CONFLICT DO NOTHING
     )
     SELECT FROM summary`,
    [event],
  );
  return rowCount === 1;
};
