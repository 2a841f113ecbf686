import type { Instant } from '@outgate/domain';
import type { Db } from '../database/pool.ts';

interface PhotoRow {
  id: string;
  /** It has a trip, or else a center. */
  trip_id?: string | null;
  center_id?: string;
  uploaded_by: string;
  uploaded_at: Instant;
  /** Its name in the photo store. */
  file: string;
}

export const findPhotos = async (db: Db, ids: string[]) => {
  const { rows } = await db.query<
    Pick<PhotoRow, 'id' | 'trip_id' | 'file'> & { center_id: string }
  >({
    name: 'find-photos',
    text: `
      SELECT id, trip_id, file,
        coalesce(center_id, (SELECT t.center_id FROM trips t WHERE t.id = trip_id)) AS center_id
      FROM photos WHERE id = ANY ($1)`,
    values: [ids],
  });
  return rows;
};

/** False if another upload got there first with the same id. */
export const insertPhoto = async (db: Db, photo: PhotoRow) => {
  const { rowCount } = await db.query(
    'INSERT INTO photos SELECT * FROM json_populate_record(null::photos, $1) ON CONFLICT DO NOTHING',
    [photo],
  );
  return rowCount === 1;
};
