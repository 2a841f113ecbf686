import { runner } from 'node-pg-migrate';
import type pg from 'pg';
import { MIGRATIONS_FOLDER } from '../folders.ts';

/** Applies the missing migrations in one transaction, under a lock, and gives their names. */
export const migrate = async (pool: pg.Pool): Promise<string[]> => {
  const client = await pool.connect();
  try {
    const applied = await runner({
      dbClient: client,
      dir: MIGRATIONS_FOLDER,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => {},
    });
    return applied.map(({ name }) => name);
  } finally {
    client.release();
  }
};
