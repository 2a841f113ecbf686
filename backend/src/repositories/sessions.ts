import type { Center, Identity, Instant, User } from '@outgate/domain';
import type { Db } from '../database/pool.ts';

export const findIdentity = async (
  db: Db,
  tokenHash: Buffer,
  now: Date,
): Promise<Identity | undefined> => {
  const { rows } = await db.query<Omit<User, 'center_ids'> & { centers: Center[] }>({
    name: 'find-identity',
    text: `
      SELECT u.id, u.external_subject, u.name, u.role, u.active,
        (SELECT coalesce(json_agg(c ORDER BY c.name), '[]')
         FROM user_centers m JOIN centers c ON c.id = m.center_id
         WHERE m.user_id = u.id AND c.active) AS centers
      FROM sessions s JOIN users u ON u.id = s.user_id
      WHERE s.token_hash = $1 AND s.expires_at > $2 AND u.active`,
    values: [tokenHash, now],
  });
  if (!rows[0]) return undefined;
  const { centers, ...person } = rows[0];
  return { user: { ...person, center_ids: centers.map(({ id }) => id) }, centers };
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
