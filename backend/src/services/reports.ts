import { Readable } from 'node:stream';
import {
  periodBefore,
  reportFrom,
  requireCenter,
  tripsCsvFor,
  type Caller,
  type ReportScope,
} from '@outgate/domain';
import type { ReportRange } from '@outgate/domain/schemas';
import pLimit from 'p-limit';
import type { Dependencies } from '../core/dependencies.ts';
import type { Db } from '../database/pool.ts';
import { inSnapshot } from '../database/transaction.ts';
import { listEventTypes } from '../repositories/eventTypes.ts';
import { tallyDepartures, tallyPeriod } from '../repositories/reportTallies.ts';
import { listTripBatches, readTripBatch } from '../repositories/reportTrips.ts';
import { listThresholds } from '../repositories/thresholds.ts';

type ReportDependencies = Pick<Dependencies, 'pool' | 'clock'>;

// However many are asked for, reports use at most four of the pool's connections, and files one.
const limitReports = pLimit(4);
const limitFiles = pLimit(1);

/** Few enough that writing their lines never holds up another request for long. */
const TRIPS_PER_BATCH = 100;

const scopeOf = async (
  db: Db,
  now: Date,
  caller: Caller,
  { center, from, to }: ReportRange,
): Promise<ReportScope> => ({
  center: requireCenter(caller, center),
  from,
  to,
  now: now.toISOString(),
  thresholds: await listThresholds(db, center),
  event_types: await listEventTypes(db, center),
});

export const readReport = (
  { pool, clock }: ReportDependencies,
  caller: Caller,
  range: ReportRange,
) =>
  limitReports(() =>
    inSnapshot(pool, async (db) => {
      const scope = await scopeOf(db, clock.now(), caller, range);
      const tallies = await tallyPeriod(db, scope);
      const departedBefore = await tallyDepartures(db, scope.center, periodBefore(scope));
      return reportFrom(tallies, departedBefore, scope);
    }),
  );

/**
 * The file's trips are settled first, so that one that moves meanwhile is neither lost nor
 * repeated. Each batch is then read only when the reader is ready for it, and no connection is
 * held in between: a slow reader costs the database nothing.
 */
export const exportTrips = async (deps: ReportDependencies, caller: Caller, range: ReportRange) => {
  const scope = await scopeOf(deps.pool, deps.clock.now(), caller, range);
  const batches = await limitFiles(() => listTripBatches(deps.pool, scope, TRIPS_PER_BATCH));
  const { name, mime, head, lineOf } = tripsCsvFor(scope);

  async function* text() {
    yield head;
    for (const ids of batches) {
      yield (await limitFiles(() => readTripBatch(deps.pool, ids))).map(lineOf).join('');
    }
  }

  return { name, mime, body: Readable.from(text(), { objectMode: false }) };
};
