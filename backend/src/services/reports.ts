import { Readable } from 'node:stream';
import {
  addDays,
  eventsCsvFor,
  loggedTypeKeys,
  periodBefore,
  requireCenter,
  sumOf,
  type Caller,
  type CsvFile,
} from '@outgate/domain';
import { holdsCarrier, reportFrom, tripsCsvFor } from '@outgate/domain/server';
import {
  idField,
  type logQuerySchema,
  type LogRange,
  type ReportQuery,
  type ReportRange,
} from '@outgate/domain/schemas';
import pLimit from 'p-limit';
import type * as z from 'zod';
import type { Dependencies } from '../core/dependencies.ts';
import type { Db } from '../database/pool.ts';
import { inSnapshot } from '../database/transaction.ts';
import {
  centerHasEvent,
  isReadByTrip,
  listLoggedIds,
  readLoggedEvents,
} from '../repositories/eventLog.ts';
import { listEventTypes } from '../repositories/eventTypes.ts';
import { tallyDepartures, tallyPeriod } from '../repositories/reportTallies.ts';
import {
  listCarriers,
  listTripBatches,
  readTripBatch,
  type SpeltScope,
} from '../repositories/reportTrips.ts';
import { listThresholds } from '../repositories/thresholds.ts';
import { invalidCursor, readPage } from './paging.ts';

type ReportDependencies = Pick<Dependencies, 'pool' | 'clock'>;

// However many are asked for, reports use at most four of the pool's connections, and files one.
const limitReports = pLimit(4);
const limitFiles = pLimit(1);

/** Few enough that writing their lines never holds up another request for long. */
const TRIPS_PER_BATCH = 100;
const EVENTS_PER_BATCH = 200;

const scopeOf = async (
  db: Db,
  now: Date,
  caller: Caller,
  { center, ...asked }: ReportQuery & LogRange,
): Promise<SpeltScope> => {
  const place = requireCenter(caller, center);
  const spelt = asked.carrier
    ? (await listCarriers(db, center)).filter(({ carrier }) => holdsCarrier(asked, carrier))
    : null;
  return {
    ...asked,
    center: place,
    now: now.toISOString(),
    thresholds: await listThresholds(db, center),
    event_types: await listEventTypes(db, center),
    spellings: spelt && spelt.map(({ carrier }) => carrier),
    carrierTrips: spelt && sumOf(spelt, 'trips'),
  };
};

export const readReport = (
  { pool, clock }: ReportDependencies,
  caller: Caller,
  query: ReportQuery,
) =>
  limitReports(() =>
    inSnapshot(pool, async (db) => {
      const scope = await scopeOf(db, clock.now(), caller, query);
      const tallies = await tallyPeriod(db, scope);
      const departedBefore = await tallyDepartures(db, scope, periodBefore(scope));
      return reportFrom(tallies, departedBefore, scope);
    }),
  );

/** A page of the log. Its cursor is the id of its last event. */
export const readLog = async (
  { pool, clock }: ReportDependencies,
  caller: Caller,
  { cursor, limit, ...range }: z.output<typeof logQuerySchema>,
) => {
  const scope = await limitReports(() => scopeOf(pool, clock.now(), caller, range));
  const typeKeys = loggedTypeKeys(scope);
  const after = idField('Cursor').safeParse(cursor).data;
  if (cursor && !(after && (await centerHasEvent(pool, range.center, after)))) {
    throw invalidCursor();
  }
  const find = async (count: number) =>
    readLoggedEvents(pool, await listLoggedIds(pool, scope, { typeKeys, after, limit: count }));
  return limitReports(() => readPage(limit, find, ({ id }) => id));
};

/**
 * Each batch is read only when the reader is ready for it, and no connection is held in between:
 * a slow reader costs the database nothing.
 */
const streamCsv = <Row>(
  { name, mime, head, lineOf }: CsvFile<Row>,
  batches: AsyncIterable<Row[]>,
) => {
  async function* text() {
    yield head;
    for await (const rows of batches) yield rows.map(lineOf).join('');
  }
  return { name, mime, body: Readable.from(text(), { objectMode: false }) };
};

export type CsvStream = ReturnType<typeof streamCsv>;

/** The trips are settled first, so that one that moves meanwhile is neither lost nor repeated. */
export const exportTrips = async (
  { pool, clock }: ReportDependencies,
  caller: Caller,
  range: ReportRange,
) => {
  const scope = await limitFiles(() => scopeOf(pool, clock.now(), caller, range));
  const idLists = await limitFiles(() => listTripBatches(pool, scope, TRIPS_PER_BATCH));
  async function* batches() {
    for (const ids of idLists) yield await limitFiles(() => readTripBatch(pool, ids));
  }
  return streamCsv(tripsCsvFor(scope), batches());
};

/** An event never changes its day, so a long log can be settled a day at a time, newest first. */
function* partsOfLog(scope: SpeltScope): Generator<SpeltScope, void, void> {
  if (isReadByTrip(scope)) return yield scope;
  for (let day = scope.to; day >= scope.from; day = addDays(day, -1)) {
    yield { ...scope, from: day, to: day };
  }
}

export const exportLog = async (
  { pool, clock }: ReportDependencies,
  caller: Caller,
  range: LogRange,
) => {
  const scope = await limitFiles(() => scopeOf(pool, clock.now(), caller, range));
  const typeKeys = loggedTypeKeys(scope);
  async function* batches() {
    for (const part of partsOfLog(scope)) {
      const ids = await limitFiles(() => listLoggedIds(pool, part, { typeKeys }));
      while (ids.length > 0) {
        yield await limitFiles(() => readLoggedEvents(pool, ids.splice(0, EVENTS_PER_BATCH)));
      }
    }
  }
  return streamCsv(eventsCsvFor(scope), batches());
};
