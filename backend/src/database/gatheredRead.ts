import DataLoader from 'dataloader';
import type { Db } from './pool.ts';

/**
 * A read that requests arriving together share one round trip for, since a round trip costs a busy
 * server more than the lookup does. Nothing is cached. `query` selects one JSON value for the key
 * whose fields, of the given SQL types, are the columns of `asked`.
 */
export const gatheredRead = <Key extends object, Found>(
  name: string,
  types: Record<keyof Key, string>,
  query: string,
) => {
  const columns = Object.entries<string>(types).map((column) => column.join(' '));
  const text = `
    SELECT (${query}) AS found
    FROM ROWS FROM (json_to_recordset($1) AS (${columns.join()})) WITH ORDINALITY asked
    ORDER BY ordinality`;
  const loaders = new WeakMap<Db, DataLoader<Key, Found | undefined>>();

  const loaderOn = (db: Db) =>
    new DataLoader(
      async (keys: readonly Key[]) => {
        const values = [JSON.stringify(keys)];
        const { rows } = await db.query<{ found: Found | null }>({ name, text, values });
        return rows.map(({ found }) => found ?? undefined);
      },
      { cache: false, batchScheduleFn: setImmediate },
    );

  return (db: Db, key: Key) => {
    const loader = loaders.get(db) ?? loaderOn(db);
    loaders.set(db, loader);
    return loader.load(key);
  };
};
