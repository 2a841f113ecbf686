import { randomUUID } from 'node:crypto';
import { newValues, type Trip } from '@outgate/domain';
import { applyCommand } from '@outgate/domain/server';
import type { Db } from '../../database/pool.ts';
import { insertListings, type TripListing } from '../../repositories/tripImport.ts';
import { findTripRecord, lockTrip, storeOutcome } from '../../repositories/tripRecords.ts';
import { storeNewTrips } from '../trips/openTrips.ts';
import { rowBeside, type ComparedRow, type ImportRun } from './compareRows.ts';
import { codesOf, type KnownTrip } from './knownTrip.ts';
import type { ListedRow, Match } from './matchRows.ts';

/** Editing a trip reads no setup. */
const NO_SETUP = { docks: [], event_types: [], thresholds: [] };

/** Edits a trip as its row says, judged afresh in case someone wrote it since it was compared. */
const updateTrip = async (db: Db, run: ImportRun, listed: ListedRow, known: KnownTrip) => {
  await lockTrip(db, known.trip.id);
  const record = await findTripRecord(db, known.trip.id);
  if (!record) return undefined;
  const edits = record.changes.filter(({ kind }) => kind === 'edit');
  const row = rowBeside(run, listed, { ...known, trip: record.trip, edits });
  if (row.outcome !== 'updated') return undefined;

  const changes = row.differences.filter(({ field }) => row.updatable.includes(field));
  const outcome = applyCommand(
    record,
    { kind: 'editTrip', input: { ...newValues(changes), version: record.trip.version } },
    { ...NO_SETUP, actor: run.actor, now: run.now, timezone: run.center.timezone },
  );
  await storeOutcome(db, outcome);
  return outcome.record.trip;
};

/** Whether the trip already has the row's code or, if the row has none, its fingerprint. */
const isKnownBy = ({ row: { trip }, fingerprint }: Match, known: KnownTrip) =>
  trip.code
    ? codesOf(known).includes(trip.code)
    : known.fingerprints.some(({ key }) => key === fingerprint.key);

/** Creates and edits trips as the rows say, stores their listings, and gives the trips that changed. */
export const storeRows = async (db: Db, run: ImportRun, compared: ComparedRow[]) => {
  const wasWritten = ({ import_id, revision }: TripListing) => import_id === run.id && revision;
  const pending = compared.filter(({ same }) => !same?.listings.some(wasWritten));
  const written: Trip[] = [];
  const listings: TripListing[] = [];
  const keep = ({ trip }: ListedRow, trip_id: string, revision: number | null) => {
    const { code, destination, unit_plate, planned_load_at } = trip;
    const listed = { code, destination, unit_plate, planned_load_at };
    listings.push({ ...listed, trip_id, revision, import_id: run.id });
  };

  for (const match of pending) {
    const { row, result, same } = match;
    if (!same || result.outcome === 'new') continue;
    const edited = result.outcome === 'updated' ? await updateTrip(db, run, row, same) : undefined;
    if (edited) written.push(edited);
    if (edited ?? !isKnownBy(match, same)) keep(row, same.trip.id, edited?.revision ?? null);
  }

  const wanted = pending.flatMap(({ row, result }) =>
    result.outcome === 'new' ? { row, entry: { ...result.trip, id: randomUUID() } } : [],
  );
  const made = await storeNewTrips(
    db,
    run,
    wanted.map(({ entry }) => entry),
  );
  // A row is missing here if someone took its code in the trip form since the comparison.
  const madeIds = new Set(made.map(({ id }) => id));
  for (const { row, entry } of wanted) if (madeIds.has(entry.id)) keep(row, entry.id, 1);

  await insertListings(db, run.center.id, listings);
  return [...written, ...made];
};
