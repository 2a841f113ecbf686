import type { Center } from '@outgate/domain';
import type { Db } from '../database/pool.ts';

export const listCenters = async (db: Db) =>
  (await db.query<Center>('SELECT * FROM centers ORDER BY code')).rows;

export const findCenter = async (db: Db, id: string) =>
  (await db.query<Center>('SELECT * FROM centers WHERE id = $1', [id])).rows[0];

export const findCenterByCode = async (db: Db, code: string) =>
  (await db.query<Center>('SELECT * FROM centers WHERE code = $1', [code])).rows[0];

export const saveCenter = (db: Db, center: Center) =>
  db.query(
    `INSERT INTO centers SELECT * FROM json_populate_record(null::centers, $1)
     ON CONFLICT (id) DO UPDATE SET name = excluded.name, timezone = excluded.timezone,
       free_minutes = excluded.free_minutes, active = excluded.active`,
    [center],
  );

/** PostgreSQL's name for a time zone, if it has one. It must, since SQL works out a center's days. */
export const findTimeZone = async (db: Db, name: string) => {
  const sql = 'SELECT name FROM pg_timezone_names WHERE lower(name) = lower($1)';
  return (await db.query<{ name: string }>(sql, [name])).rows[0]?.name;
};
