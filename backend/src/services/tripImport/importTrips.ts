import { randomUUID } from 'node:crypto';
import {
  differences,
  invalidInput,
  minuteOf,
  missingColumnProblem,
  requireCenter,
  type Caller,
  type ImportAnswers,
  type ImportReading,
  type ImportRow,
  type ListedTrip,
} from '@outgate/domain';
import type { Parts } from '../../core/parts.ts';
import type { Db } from '../../database/pool.ts';
import { inTransaction } from '../../database/transaction.ts';
import { findTripsLike, takeImportTurn } from '../../repositories/tripImport.ts';
import { storeNewTrips } from '../trips/openTrips.ts';
import { readTripList } from './readTripList.ts';
import { tripRegister } from './sameTrip.ts';

interface ImportOrder {
  centerId: string;
  bytes: Buffer;
  answers: ImportAnswers;
  commit: boolean;
}

const newRowsOf = ({ rows }: ImportReading) => rows.filter((row) => row.outcome === 'new');

const planOf = ({ id, code, ...plan }: ListedTrip) => plan;

/** Turns each unstored row that the center already has into `exists`, with how the two differ. */
const withStoredTrips = async (db: Db, centerId: string, reading: ImportReading) => {
  const unstored = newRowsOf(reading).flatMap(({ trip }) => (trip.id ? [] : trip));
  const register = tripRegister<ListedTrip>();
  for (const trip of await findTripsLike(db, centerId, unstored)) register.add(trip, trip);
  const listedFields = new Set<unknown>(reading.columns.map(({ field }) => field));

  const rows = reading.rows.map((row): ImportRow => {
    const stored = row.outcome === 'new' && !row.trip.id && register.find(row.trip);
    if (!stored) return row;
    // A list gives times to the minute.
    const asListed = { ...stored, planned_load_at: minuteOf(stored.planned_load_at) };
    return {
      line: row.line,
      outcome: 'exists',
      trip: { ...row.trip, id: stored.id, code: stored.code },
      differences: differences(asListed, planOf(row.trip)).filter(({ field }) =>
        listedFields.has(field),
      ),
    };
  });
  return { ...reading, rows };
};

/** Says what a list would do to a center and, on `commit`, stores its new rows: all or none. */
export const importTrips = async (
  { pool, clock, announcer }: Pick<Parts, 'pool' | 'clock' | 'announcer'>,
  caller: Caller,
  { centerId, bytes, answers, commit }: ImportOrder,
): Promise<ImportReading> => {
  const center = requireCenter(caller, centerId);
  const now = clock.now().toISOString();
  const list = await readTripList(bytes, answers, { timezone: center.timezone, now });
  if (!commit) return withStoredTrips(pool, center.id, list);

  const missing = missingColumnProblem(list.columns);
  if (missing) throw invalidInput({ columns: missing });

  const { reading, trips } = await inTransaction(pool, async (db) => {
    await takeImportTurn(db, center.id);
    const preview = await withStoredTrips(db, center.id, list);
    const entries = new Map(
      newRowsOf(preview).map(({ line, trip }) => [line, { ...trip, id: randomUUID() }]),
    );
    const trips = await storeNewTrips(db, { actor: caller.user, now, center }, [
      ...entries.values(),
    ]);

    const codes = new Map(trips.map(({ id, code }) => [id, code]));
    const rows = preview.rows.map((row) => {
      const entry = entries.get(row.line);
      const code = entry && codes.get(entry.id);
      return code ? { ...row, trip: { ...entry, code } } : row;
    });
    // A row still unstored had its code typed into the trip form in the last instant.
    return { trips, reading: await withStoredTrips(db, center.id, { ...preview, rows }) };
  });
  announcer.add(trips);
  return reading;
};
