import type { Instant } from '@outgate/domain';
import type { Db } from '../database/pool.ts';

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
