import type { Instant } from '@outgate/domain';
import type { Db } from '../database/pool.ts';

interface SignInGrant {
  grant_hash: Buffer;
  user_id: string;
  code_challenge: string;
  expires_at: Instant;
}

export const insertGrant = (db: Db, grant: SignInGrant) =>
  db.query(
    `INSERT INTO sign_in_grants (grant_hash, user_id, code_challenge, expires_at)
     VALUES ($1, $2, $3, $4)`,
    [grant.grant_hash, grant.user_id, grant.code_challenge, grant.expires_at],
  );

/** Reading a grant removes it, so of two callers only one gets it. */
export const takeGrant = async (db: Db, grantHash: Buffer, now: Date) => {
  const { rows } = await db.query<SignInGrant>(
    'DELETE FROM sign_in_grants WHERE grant_hash = $1 AND expires_at > $2 RETURNING *',
    [grantHash, now],
  );
  return rows[0];
};

export const deleteGrantsOf = (db: Db, userId: string) =>
  db.query('DELETE FROM sign_in_grants WHERE user_id = $1', [userId]);

export const deleteExpiredGrants = (db: Db, now: Date) =>
  db.query('DELETE FROM sign_in_grants WHERE expires_at <= $1', [now]);
