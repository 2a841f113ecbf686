import { OPEN_STATUSES, type Threshold } from '@outgate/domain';
import type { Db } from '../database/pool.ts';

/** One for each open status, in the order of a trip's steps. */
export const listThresholds = async (db: Db, centerId: string) => {
  const { rows } = await db.query<Threshold>(
    'SELECT * FROM thresholds WHERE center_id = $1 ORDER BY array_position($2::text[], status)',
    [centerId, OPEN_STATUSES],
  );
  return rows;
};

export const saveThresholds = (db: Db, thresholds: Threshold[]) =>
  db.query(
    `INSERT INTO thresholds SELECT * FROM json_populate_recordset(null::thresholds, $1)
     ON CONFLICT (center_id, status) DO UPDATE
       SET max_minutes = excluded.max_minutes, last_minutes = excluded.last_minutes`,
    [JSON.stringify(thresholds)],
  );
