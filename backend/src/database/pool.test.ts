import { once } from 'node:events';
import { createScratchDatabase } from '@outgate/dev/localDatabase.ts';
import { afterAll, expect, it } from 'vitest';
import { isOutage } from './failures.ts';
import { openPool } from './pool.ts';
import { inTransaction } from './transaction.ts';

const database = await createScratchDatabase();
const pool = openPool(database.url);
afterAll(() => pool.end().then(database.drop));
await pool.query('CREATE TABLE notes (text text)');

const storedNotes = async () => (await pool.query('SELECT FROM notes')).rowCount;
const failureOf = (work) =>
  inTransaction(pool, (db) =>
    db.query(`INSERT INTO notes VALUES ('a')`).then(() => work(db)),
  ).catch((error) => error);

it('reads instants, days and big numbers as the domain writes them', async () => {
  const { rows } = await pool.query(
    `SELECT timestamptz '2027-01-07 10:00-06' AS at, date '2027-01-07' AS day, 9007199254740991 AS amount`,
  );
  expect(rows).toEqual([
    { at: '2027-01-07T16:00:00.000Z', day: '2027-01-07', amount: Number.MAX_SAFE_INTEGER },
  ]);
});

it('keeps nothing of a transaction that fails, and calls that no outage', async () => {
  const failure = await failureOf((db) => db.query('SELECT 1 / 0'));
  expect([failure.code, isOutage(failure), await storedNotes()]).toEqual(['22012', false, 0]);
});

it.each([
  ['during a query', (db) => db.query('SELECT pg_terminate_backend(pg_backend_pid())')],
  [
    'between two',
    async (db) => {
      const { rows } = await db.query('SELECT pg_backend_pid() AS pid');
      await Promise.all([
        once(db, 'error'),
        pool.query('SELECT pg_terminate_backend($1)', [rows[0].pid]),
      ]);
    },
  ],
])('calls a connection cut %s an outage, and carries on', async (_, cut) => {
  expect([isOutage(await failureOf(cut)), await storedNotes()]).toEqual([true, 0]);
});
