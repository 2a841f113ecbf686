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
import { listEventTypes } from '../repositories/eventTypes.ts';
import { tallyDepartures } from '../repositories/reportTallies.ts';
import { listTripBatches, readTripBatch } from '../repositories/reportTrips.ts';
import { listThresholds } from '../repositories/thresholds.ts';
import { reportTurn, tallyByMonth } from './monthTallies.ts';

type ReportDependencies = Pick<Dependencies, 'pool' | 'clock'>;

/** However many are asked for, files share one of the pool's connections. */
const fileTurn = pLimit(1);

/** Few enough that writing their lines never holds up another request for long. */
const TRIPS_PER_BATCH = 100;

const scopeOf = async (
  { pool, clock }: ReportDependencies,
  caller: Caller,
  { center, from, to }: ReportRange,
): Promise<ReportScope> => ({
  center: requireCenter(caller, center),
  from,
  to,
  now: clock.now().toISOString(),
  thresholds: await listThresholds(pool, center),
  event_types: await listEventTypes(pool, center),
});

export const readReport = async (deps: ReportDependencies, caller: Caller, range: ReportRange) => {
  const scope = await scopeOf(deps, caller, range);
  const [tallies, departedBefore] = await Promise.all([
    tallyByMonth(deps, scope),
    reportTurn(() => tallyDepartures(deps.pool, scope.center, periodBefore(scope))),
  ]);
  return reportFrom(tallies, departedBefore, scope);
};

/**
 * The file's trips are settled first, so that one that moves meanwhile is neither lost nor
 * repeated. Each batch is then read only when the reader is ready for it, and no connection is
 * held in between: a slow reader costs the database nothing.
 */
export const exportTrips = async (deps: ReportDependencies, caller: Caller, range: ReportRange) => {
  const scope = await scopeOf(deps, caller, range);
  const batches = await fileTurn(() => listTripBatches(deps.pool, scope, TRIPS_PER_BATCH));
  const { name, mime, head, lineOf } = tripsCsvFor(scope);

  async function* text() {
    yield head;
    for (const ids of batches) {
      yield (await fileTurn(() => readTripBatch(deps.pool, ids))).map(lineOf).join('');
    }
  }

  return { name, mime, body: Readable.from(text(), { objectMode: false }) };
};
