import { SYSTEM_EVENT_KEYS, type EventType } from '@outgate/domain';
import type { Db } from '../database/pool.ts';

/** Includes deactivated types. System types come first, in the order of a trip's steps. */
export const listEventTypes = async (db: Db, centerId: string) => {
  const { rows } = await db.query<EventType>(
    `SELECT * FROM event_types WHERE center_id = $1
     ORDER BY array_position($2::text[], key::text), lower(label)`,
    [centerId, SYSTEM_EVENT_KEYS],
  );
  return rows;
};

export const findEventType = async (db: Db, id: string) =>
  (await db.query<EventType>('SELECT * FROM event_types WHERE id = $1', [id])).rows[0];

export const saveEventTypes = (db: Db, types: EventType[]) =>
  db.query(
    `INSERT INTO event_types SELECT * FROM json_populate_recordset(null::event_types, $1)
     ON CONFLICT (id) DO UPDATE SET label = excluded.label,
       requires_photo = excluded.requires_photo, photo_required_at = excluded.photo_required_at,
       raises_flag = excluded.raises_flag, checklist = excluded.checklist,
       active = excluded.active, deactivated_at = excluded.deactivated_at`,
    [JSON.stringify(types)],
  );
