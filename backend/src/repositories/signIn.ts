import type { Instant } from '@outgate/domain';
import type { Db } from '../database/pool.ts';

export interface SignInCode {
  id: number;
  address: string;
  network: string;
  user_id: string | null;
  attempt_hash: Buffer;
  code_hash: Buffer;
  issued_at: Instant;
  wrong_tries: number;
  used: boolean;
}

/** Locks an address, across all servers, until the transaction ends. */
export const lockAddress = (db: Db, address: string) =>
  db.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [address]);

/** Newest first. */
export const listCodes = async (db: Db, address: string, since: Instant) => {
  const { rows } = await db.query<SignInCode>(
    'SELECT * FROM sign_in_codes WHERE address = $1 AND issued_at > $2 ORDER BY id DESC',
    [address, since],
  );
  return rows;
};

export const findLatestCode = async (db: Db, attemptHash: Buffer) => {
  const sql = 'SELECT * FROM sign_in_codes WHERE attempt_hash = $1 ORDER BY id DESC LIMIT 1';
  return (await db.query<SignInCode>(sql, [attemptHash])).rows[0];
};

export const insertCode = (db: Db, code: Omit<SignInCode, 'id' | 'wrong_tries' | 'used'>) =>
  db.query(
    `INSERT INTO sign_in_codes (address, network, user_id, attempt_hash, code_hash, issued_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [code.address, code.network, code.user_id, code.attempt_hash, code.code_hash, code.issued_at],
  );

export const countWrongTry = (db: Db, id: number) =>
  db.query('UPDATE sign_in_codes SET wrong_tries = wrong_tries + 1 WHERE id = $1', [id]);

export const spendCode = (db: Db, id: number) =>
  db.query('UPDATE sign_in_codes SET used = true WHERE id = $1', [id]);

export const spendCodesOf = (db: Db, userId: string) =>
  db.query('UPDATE sign_in_codes SET used = true WHERE user_id = $1', [userId]);

export const deleteCodesFor = (db: Db, address: string) =>
  db.query('DELETE FROM sign_in_codes WHERE address = $1', [address]);

export const deleteCodesIssuedBy = (db: Db, moment: Instant) =>
  db.query('DELETE FROM sign_in_codes WHERE issued_at <= $1', [moment]);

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

export const saveKnownNetwork = (db: Db, network: string, expiresAt: Instant) =>
  db.query(
    `INSERT INTO sign_in_networks VALUES ($1, $2)
     ON CONFLICT (network) DO UPDATE SET expires_at = $2`,
    [network, expiresAt],
  );

export const isKnownNetwork = async (db: Db, network: string, now: Date) => {
  const sql = 'SELECT FROM sign_in_networks WHERE network = $1 AND expires_at > $2';
  return (await db.query(sql, [network, now])).rowCount === 1;
};

export const deleteExpiredNetworks = (db: Db, now: Date) =>
  db.query('DELETE FROM sign_in_networks WHERE expires_at <= $1', [now]);
