import type { Dependencies } from '@outgate/backend/core/dependencies.ts';
import { inTransaction } from '@outgate/backend/database/transaction.ts';
import type { Pool } from 'pg';
import { makeSampleYard } from './makeSampleYard.ts';
import { serverHost } from './serverHost.ts';

/** A table that exists only while the sample is being made, which reveals an interrupted run. */
const UNFINISHED = 'unfinished_sample_yard';

/** Triggers forbid deleting records, so they are disabled for one transaction. */
const clearRecords = (pool: Pool) =>
  inTransaction(pool, async (db) => {
    const { rows: guarded } = await db.query<{ name: string }>(
      `SELECT DISTINCT tgrelid::regclass AS name FROM pg_trigger WHERE tgfoid = 'refuse_change'::regproc`,
    );
    for (const { name } of guarded) await db.query(`ALTER TABLE ${name} DISABLE TRIGGER USER`);
    await db.query('TRUNCATE centers, users CASCADE');
    for (const { name } of guarded) await db.query(`ALTER TABLE ${name} ENABLE TRIGGER USER`);
    await db.query(`DROP TABLE ${UNFINISHED}`);
  });

/** Makes the sample yard in a migrated database, unless that already has a center. */
export const seedDatabase = async (
  stores: Pick<Dependencies, 'pool' | 'photos'>,
  onStart?: () => void,
) => {
  const { pool } = stores;
  const holds = async (condition: string) =>
    !!(await pool.query(`SELECT WHERE ${condition}`)).rowCount;
  if (await holds(`to_regclass('${UNFINISHED}') IS NOT NULL`)) await clearRecords(pool);
  if (await holds('EXISTS (SELECT FROM centers)')) return;

  onStart?.();
  await pool.query(`CREATE TABLE ${UNFINISHED} ()`);
  await makeSampleYard(serverHost(stores), Date.now());
  await pool.query(`DROP TABLE ${UNFINISHED}`);
};
