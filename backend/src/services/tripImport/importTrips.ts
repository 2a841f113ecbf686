import { randomUUID } from 'node:crypto';
import {
  invalidInput,
  missingColumnProblem,
  requireCenter,
  type Caller,
  type ImportAnswers,
  type ImportReading,
} from '@outgate/domain';
import type { TripDependencies } from '../../core/dependencies.ts';
import type { Db } from '../../database/pool.ts';
import { inTransaction } from '../../database/transaction.ts';
import { lockImports } from '../../repositories/tripImport.ts';
import { compareRows } from './compareRows.ts';
import { readTripList } from './readTripList.ts';
import { storeRows } from './storeRows.ts';

interface ImportOrder {
  centerId: string;
  bytes: Buffer;
  answers: ImportAnswers;
  commit: boolean;
}

/** Says what a list would do to a center and, on `commit`, does it: all or nothing. */
export const importTrips = async (
  { pool, clock, publisher }: TripDependencies,
  caller: Caller,
  { centerId, bytes, answers, commit }: ImportOrder,
): Promise<ImportReading> => {
  const center = requireCenter(caller, centerId);
  const now = clock.now().toISOString();
  const list = await readTripList(bytes, answers, { timezone: center.timezone, now });
  const id = answers.import_id ?? randomUUID();
  const run = { id, actor: caller.user, now, center, answers, columns: list.columns };
  const listed = list.rows.filter((row) => row.outcome === 'new');
  const compare = (db: Db) => compareRows(db, run, listed);

  if (commit) {
    const missing = missingColumnProblem(list.columns);
    if (missing) throw invalidInput({ columns: missing });
    const written = await inTransaction(pool, async (db) => {
      await lockImports(db, center.id);
      return storeRows(db, run, await compare(db));
    });
    publisher.add(written);
  }

  // The reply comes from what is stored, so a retry with the same id gets the same one.
  const compared = new Map((await compare(pool)).map(({ result }) => [result.line, result]));
  return { ...list, rows: list.rows.map((row) => compared.get(row.line) ?? row) };
};
