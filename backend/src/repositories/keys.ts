import { keyRole, type ApiKey, type Center, type Instant } from '@outgate/domain';
import { keyShape } from '@outgate/domain/records';
import type { Db } from '../database/pool.ts';

const COLUMNS = keyShape.keyof().options.join(', ');
const KEYS = 'api_keys JOIN users USING (id)';

/** Revoked and expired ones too, newest first. */
export const listKeys = async (db: Db, centerId: string) => {
  const sql = `SELECT ${COLUMNS} FROM ${KEYS} WHERE center_id = $1 ORDER BY position DESC`;
  return (await db.query<ApiKey>(sql, [centerId])).rows;
};

export const listUnrevokedKeys = async (db: Db) =>
  (await db.query<ApiKey>(`SELECT ${COLUMNS} FROM ${KEYS} WHERE revoked_at IS NULL`)).rows;

export const findKey = async (db: Db, id: string) =>
  (await db.query<ApiKey>(`SELECT ${COLUMNS} FROM ${KEYS} WHERE id = $1`, [id])).rows[0];

const IS_VALID = 'token_hash = $1 AND expires_at > $2 AND revoked_at IS NULL';

// A use is written once a minute at most, and never waited for.
const FIND_AND_MARK_USED = `
  WITH used AS (
    UPDATE api_keys SET last_used_at = $2 WHERE id = (
      SELECT id FROM api_keys
      WHERE ${IS_VALID} AND (last_used_at IS NULL OR last_used_at + interval '1 minute' <= $2)
      FOR NO KEY UPDATE SKIP LOCKED
    )
  )
  SELECT ${COLUMNS}, (SELECT to_json(c) FROM centers c WHERE c.id = center_id) AS center
  FROM ${KEYS} WHERE ${IS_VALID}`;

/** The key that a token stands for, if it is still good, with its center. */
export const findKeyAndMarkUsed = async (db: Db, tokenHash: Buffer, now: Date) => {
  const query = { name: 'find-key', text: FIND_AND_MARK_USED, values: [tokenHash, now] };
  return (await db.query<ApiKey & { center: Center }>(query)).rows[0];
};

export const insertKey = (db: Db, key: ApiKey, tokenHash: Buffer) =>
  db.query(
    `WITH actor AS (INSERT INTO users (id, name, role) VALUES ($1, $2, $3))
     INSERT INTO api_keys (id, center_id, access, created_at, expires_at, token_hash)
     VALUES ($1, $4, $5, $6, $7, $8)`,
    [
      key.id,
      key.name,
      keyRole(key.access),
      key.center_id,
      key.access,
      key.created_at,
      key.expires_at,
      tokenHash,
    ],
  );

export const markKeysRevoked = (db: Db, ids: string[], now: Instant) =>
  db.query('UPDATE api_keys SET revoked_at = $2 WHERE id = ANY ($1)', [ids, now]);
