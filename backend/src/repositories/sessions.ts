import type { Identity, Instant } from '@outgate/domain';
import type { Db } from '../database/pool.ts';

const FIND_IDENTITY = `
  SELECT
    json_build_object('id', u.id, 'external_subject', u.external_subject, 'name', u.name,
      'role', u.role, 'active', u.active, 'center_ids', coalesce(own.ids, '[]')) AS user,
    coalesce(own.centers, '[]') AS centers
  FROM sessions s JOIN users u ON u.id = s.user_id, LATERAL (
    SELECT json_agg(c.id ORDER BY c.name) AS ids, json_agg(c ORDER BY c.name) AS centers
    FROM user_centers m JOIN centers c ON c.id = m.center_id
    WHERE m.user_id = u.id AND c.active
  ) own
  WHERE s.token_hash = $1 AND s.expires_at > $2 AND u.active`;

export const findIdentity = async (db: Db, tokenHash: Buffer, now: Date) => {
  const query = { name: 'find-identity', text: FIND_IDENTITY, values: [tokenHash, now] };
  return (await db.query<Identity>(query)).rows[0];
};

export const insertSession = (db: Db, tokenHash: Buffer, userId: string, expiresAt: Instant) =>
  db.query('INSERT INTO sessions (token_hash, user_id, expires_at) VALUES ($1, $2, $3)', [
    tokenHash,
    userId,
    expiresAt,
  ]);

export const deleteSession = (db: Db, tokenHash: Buffer) =>
  db.query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);

export const deleteSessionsOf = (db: Db, userId: string) =>
  db.query('DELETE FROM sessions WHERE user_id = $1', [userId]);

export const deleteExpiredSessions = (db: Db, now: Date) =>
  db.query('DELETE FROM sessions WHERE expires_at <= $1', [now]);
