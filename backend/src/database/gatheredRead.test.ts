import { createScratchDatabase } from '@outgate/dev/localDatabase.ts';
import { expect, onTestFinished, test, vi } from 'vitest';
import { gatheredRead } from './gatheredRead.ts';
import { openPool } from './pool.ts';

test('reads made together share a statement, and each gets its own fresh answer', async () => {
  const database = await createScratchDatabase();
  const pool = openPool(database.url);
  onTestFinished(() => pool.end().then(database.drop));
  await pool.query(
    `CREATE TABLE bays AS SELECT n, 'Bay ' || n AS label FROM generate_series(1, 9) n`,
  );
  const read = gatheredRead(
    'bay',
    { n: 'integer' },
    'SELECT to_json(label) FROM bays WHERE n = asked.n',
  );
  const query = vi.spyOn(pool, 'query');

  const labels = await Promise.all([7, 99, 2, 7].map((n) => read(pool, { n })));
  expect(labels).toEqual(['Bay 7', undefined, 'Bay 2', 'Bay 7']);
  expect(query).toHaveBeenCalledTimes(1);

  await pool.query('DELETE FROM bays');
  expect(await read(pool, { n: 7 })).toBeUndefined();
});
