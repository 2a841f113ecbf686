import { Readable } from 'node:stream';
import {
  LIMITS,
  addDays,
  addTallies,
  cutAround,
  localDay,
  monthOf,
  periodBefore,
  reportFrom,
  requireCenter,
  tripsCsvFor,
  wholeMonthsIn,
  type Caller,
  type CenterPeriod,
  type Period,
  type ReportScope,
} from '@outgate/domain';
import type { ReportRange } from '@outgate/domain/schemas';
import pLimit from 'p-limit';
import type { Parts } from '../core/parts.ts';
import { listCenters } from '../repositories/centers.ts';
import { listEventTypes } from '../repositories/eventTypes.ts';
import { findSettledMonths, keepMonth, type SettledMonth } from '../repositories/monthTallies.ts';
import { tallyDepartures, tallyPeriod } from '../repositories/reportTallies.ts';
import { listTripBatches, readTripBatch } from '../repositories/reportTrips.ts';
import { listThresholds } from '../repositories/thresholds.ts';

type ReportParts = Pick<Parts, 'pool' | 'clock'>;

// However many are asked for, reports share four of the pool's connections, and files one.
const reportTurn = pLimit(4);
const fileTurn = pLimit(1);

/** Few enough that writing their lines never holds up another request for long. */
const TRIPS_PER_BATCH = 100;

const scopeOf = async (
  { pool, clock }: ReportParts,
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

/** A month that is over is counted once, and again only if something in it changes. */
const tally = async ({ pool }: ReportParts, scope: CenterPeriod) => {
  const { center, now } = scope;
  const today = localDay(now, center.timezone);
  const months = wholeMonthsIn(scope).filter(({ to }) => to < today);
  let finding: Promise<SettledMonth[]> | undefined;
  const settled = async (month: Period) => {
    finding ??= reportTurn(() => findSettledMonths(pool, center, months));
    return (await finding).find(({ from }) => from === month.from);
  };

  const tallyPart = async (part: Period) => {
    const month = months.includes(part) ? await settled(part) : undefined;
    if (month?.tallies) return month.tallies;
    const tallies = await reportTurn(() => tallyPeriod(pool, { center, now, ...part }));
    if (month) await keepMonth(pool, center, { ...month, tallies });
    return tallies;
  };
  return addTallies(await Promise.all(cutAround(scope, months).map(tallyPart)));
};

/** Counts each center's last year, so that nobody who asks for it has to wait for its months. */
export const prepareReports = async (parts: ReportParts) => {
  const now = parts.clock.now().toISOString();
  for (const center of await listCenters(parts.pool)) {
    const to = localDay(now, center.timezone);
    await tally(parts, { center, now, from: monthOf(addDays(to, -LIMITS.reportDays)).from, to });
  }
};

export const readReport = async (parts: ReportParts, caller: Caller, range: ReportRange) => {
  const scope = await scopeOf(parts, caller, range);
  const [tallies, departedBefore] = await Promise.all([
    tally(parts, scope),
    reportTurn(() => tallyDepartures(parts.pool, scope.center, periodBefore(scope))),
  ]);
  return reportFrom(tallies, departedBefore, scope);
};

/**
 * The file's trips are settled first, so that one that moves meanwhile is neither lost nor
 * repeated. Each batch is then read only when the reader is ready for it, and no connection is
 * held in between: a slow reader costs the database nothing.
 */
export const exportTrips = async (parts: ReportParts, caller: Caller, range: ReportRange) => {
  const scope = await scopeOf(parts, caller, range);
  const batches = await fileTurn(() => listTripBatches(parts.pool, scope, TRIPS_PER_BATCH));
  const { name, mime, head, lineOf } = tripsCsvFor(scope);

  async function* text() {
    yield head;
    for (const ids of batches) {
      yield (await fileTurn(() => readTripBatch(parts.pool, ids))).map(lineOf).join('');
    }
  }

  return { name, mime, body: Readable.from(text(), { objectMode: false }) };
};
