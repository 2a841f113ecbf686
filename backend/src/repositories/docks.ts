import { naturalOrder, OPEN_STATUSES, type Dock } from '@outgate/domain';
import type { ChangedTrip } from '../core/dependencies.ts';
import type { Db } from '../database/pool.ts';

/** Includes deactivated docks. In natural order: D2 before D10. */
export const listDocks = async (db: Db, centerId: string) => {
  const { rows } = await db.query<Dock>('SELECT * FROM docks WHERE center_id = $1', [centerId]);
  return rows.sort((a, b) => naturalOrder(a.label, b.label));
};

export const findDock = async (db: Db, id: string) =>
  (await db.query<Dock>('SELECT * FROM docks WHERE id = $1', [id])).rows[0];

export const saveDocks = (db: Db, docks: Dock[]) =>
  db.query(
    `INSERT INTO docks SELECT * FROM json_populate_recordset(null::docks, $1)
     ON CONFLICT (id) DO UPDATE
       SET label = excluded.label, active = excluded.active, deactivated_at = excluded.deactivated_at`,
    [JSON.stringify(docks)],
  );

/** Copies a dock's label to its trips that are open or inside, and gives the trips that changed. */
export const relabelTripsAt = async (db: Db, { id, center_id, label }: Dock) => {
  const { rows } = await db.query<ChangedTrip>(
    `UPDATE trips SET dock_label = $4::text, revision = revision + 1
     WHERE center_id = $1 AND (status = ANY ($2) OR inside AND stay IS NOT NULL)
       AND dock_id = $3 AND dock_label <> $4
     RETURNING id, center_id`,
    [center_id, OPEN_STATUSES, id, label],
  );
  return rows;
};
