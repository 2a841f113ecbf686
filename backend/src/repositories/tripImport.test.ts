import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../test/testServer.ts';
import { testYard } from '../../test/testTrips.ts';
import { inSnapshot } from '../database/transaction.ts';
import { findTripsLike } from './tripImport.ts';

const TRIPS = 50;

const server = await startTestServer();
afterAll(server.close);

const insertChanges = (kind, first, last) => `
  INSERT INTO trip_changes (trip_id, revision, kind, made_at, made_by, made_by_name, reason, fields)
  SELECT id, number, '${kind}', now(), created_by, 'Teresa', 'Typing slip', '[]'
  FROM trips, generate_series(${first}, ${last}) number`;

const editsScanned = async (db) => {
  const { rows } = await db.query(
    `SELECT sum(pg_stat_get_xact_tuples_returned(indexrelid))::int AS count FROM pg_index
     WHERE indrelid = 'trip_changes'::regclass AND indpred IS NOT NULL`,
  );
  return rows[0].count;
};

test('a trip’s edits are read by trip, also when the statistics know of none', async () => {
  const { addTrip, center } = await testYard(server);
  const trips = [];
  while (trips.length < TRIPS) trips.push(await addTrip());
  await server.pool.query('ALTER TABLE trip_changes SET (autovacuum_enabled = false)');
  await server.pool.query(insertChanges('billing_correction', 2, 400));
  // To ANALYZE, edits that were rolled back look like those of an import that is still running.
  await server.pool.query(`BEGIN; ${insertChanges('edit', 401, 401)}; ROLLBACK`);
  await server.pool.query('ANALYZE trip_changes');
  await server.pool.query(insertChanges('edit', 401, 401));

  await inSnapshot(server.pool, async (db) => {
    const before = await editsScanned(db);
    const listed = { codes: trips.map(({ code }) => code), times: [trips[0].planned_load_at] };
    const found = await findTripsLike(db, center, { ...listed, nearMs: 0 });
    expect(found.map(({ edits }) => edits.length)).toEqual(trips.map(() => 1));
    expect((await editsScanned(db)) - before).toBeLessThanOrEqual(TRIPS);
  });
});
