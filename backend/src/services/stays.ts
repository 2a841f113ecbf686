import { endsStay, headOf, reviewStay, sightingsIn, type YardRecord } from '@outgate/domain';
import type { TripDependencies } from '../core/dependencies.ts';
import type { Db } from '../database/pool.ts';
import {
  findLaterRecords,
  findStaysInDoubt,
  findStaysTouchedBy,
  findYardRecords,
  storeYardRecord,
} from '../repositories/stays.ts';

const sightingsAmong = async (db: Db, ids: string[]) =>
  (await findYardRecords(db, ids)).flatMap(sightingsIn);

/** A regular unit's old stay has many later records, so the likeliest are tried first. */
const sightingsFor = async (db: Db, record: YardRecord, writtenId: string) => {
  const head = headOf(record);
  if (!head.stay) return [];
  const likeliest = await sightingsAmong(db, [writtenId, head.stay.ended_by ?? writtenId]);
  if (endsStay(head, likeliest)) return likeliest;
  return sightingsAmong(db, await findLaterRecords(db, head.center_id, head.stay));
};

/** Looks again after storing, since a write in between may have seen the stay as it was before. */
const updateStay = async (
  deps: TripDependencies,
  id: string,
  writtenId: string,
): Promise<YardRecord | undefined> => {
  const { pool, clock, publisher } = deps;
  const [record] = await findYardRecords(pool, [id]);
  const now = clock.now().toISOString();
  const next = record && reviewStay(record, await sightingsFor(pool, record, writtenId), now);
  if (!next) return record;
  if (await storeYardRecord(pool, next)) publisher.add([headOf(next)]);
  return updateStay(deps, id, writtenId);
};

/**
 * Ends or renews the stays that a record bears on, and gives it with its own stay up to date.
 *
 * It runs once the write has committed, so of two at once the later sees both and no lock is
 * needed. It runs for a repeat too, which finishes the work of a server that died in between.
 */
export const updateStays = async <Written extends YardRecord>(
  deps: TripDependencies,
  written: Written,
) => {
  const { id, stay } = headOf(written);
  for (const other of await findStaysTouchedBy(deps.pool, written)) {
    if (other !== id) await updateStay(deps, other, id);
  }
  return stay ? ((await updateStay(deps, id, id)) as Written) : written;
};

/** Finishes the work of a server that died after a write that nobody repeats, such as a cancellation. */
export const reviewStays = async (deps: TripDependencies) => {
  for (const id of await findStaysInDoubt(deps.pool)) await updateStay(deps, id, id);
};
