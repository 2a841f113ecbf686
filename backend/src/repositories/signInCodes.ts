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
