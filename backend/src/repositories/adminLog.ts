import type { AdminLogEntry } from '@outgate/domain';
import type { Db } from '../database/pool.ts';

type NewLogEntry = Omit<AdminLogEntry, 'id'> & { made_by: string | null };

/** Blocks other admin changes, and nothing else, until the transaction ends. */
export const lockAdministration = (db: Db) =>
  db.query(`SELECT pg_advisory_xact_lock(hashtextextended('administration', 0))`);

const COLUMNS = 'center_id, made_at, made_by_name, subject, subject_name, action, before, after';

export const insertLogEntries = (db: Db, entries: NewLogEntry[]) =>
  db.query(
    `INSERT INTO admin_log (made_by, ${COLUMNS})
     SELECT made_by, ${COLUMNS} FROM json_populate_recordset(null::admin_log, $1)`,
    [JSON.stringify(entries)],
  );

/** Newest first, starting below the entry with the given id. */
export const listLogEntries = async (db: Db, centerId: string, count: number, below?: string) => {
  const { rows } = await db.query<AdminLogEntry>(
    `SELECT id::text, ${COLUMNS} FROM admin_log
     WHERE center_id = $1 AND ($3::bigint IS NULL OR id < $3)
     ORDER BY admin_log.id DESC LIMIT $2`,
    [centerId, count, below],
  );
  return rows;
};
