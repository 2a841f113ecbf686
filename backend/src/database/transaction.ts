import type pg from 'pg';
import { isOutage } from './failures.ts';

/** Commits what `work` did if it returns, and nothing if it throws. */
export const inTransaction = async <Result>(
  pool: pg.Pool,
  work: (db: pg.PoolClient) => Promise<Result>,
): Promise<Result> => {
  const client = await pool.connect();
  let broken = false;
  try {
    await client.query('BEGIN');
    const result = await work(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    // Closing the connection also rolls back, and does not wait on an unreachable database again.
    broken = isOutage(error as Error);
    if (!broken) await client.query('ROLLBACK').catch(() => (broken = true));
    throw error;
  } finally {
    client.release(broken);
  }
};

/** Every read that `work` makes sees the database as it was at the first of them. */
export const inSnapshot = <Result>(pool: pg.Pool, work: (db: pg.PoolClient) => Promise<Result>) =>
  inTransaction(pool, async (db) => {
    await db.query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY');
    return work(db);
  });
