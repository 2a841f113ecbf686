import {
  differences,
  minuteOf,
  nameKey,
  type Actor,
  type Center,
  type FieldChange,
  type ImportAnswers,
  type ImportColumn,
  type ImportRow,
  type Instant,
  type ListedTrip,
  type TripPlan,
} from '@outgate/domain';
import type { Db } from '../../database/pool.ts';
import { findTripsLike, type StoredTrip } from '../../repositories/tripImport.ts';
import { rowExcerpt } from './cells.ts';
import { knownTrip, RESEMBLING_MS } from './knownTrip.ts';
import { mapYielding } from './mapYielding.ts';
import { matchRows, type ListedRow, type Match } from './matchRows.ts';

/** One call of the import. Retries share their `id`. */
export interface ImportRun {
  id: string;
  actor: Actor;
  now: Instant;
  center: Center;
  answers: ImportAnswers;
  columns: ImportColumn[];
}

export interface ComparedRow extends Match {
  result: ImportRow;
}

const fieldsOf = (changes: FieldChange[]) => changes.map(({ field }) => field);

/** How a row differs from a stored trip, to the minute, in the list's own columns and in `also`. */
const differencesIn = (
  run: ImportRun,
  stored: TripPlan,
  { id, code, ...plan }: ListedTrip,
  also?: FieldChange['field'],
) =>
  differences({ ...stored, planned_load_at: minuteOf(stored.planned_load_at) }, plan).filter(
    ({ field }) => field === also || run.columns.some((column) => column.field === field),
  );

/** What a row does to the trip that it stands for, or what this import has already done to it. */
export const rowBeside = (
  run: ImportRun,
  { line, trip: listed }: ListedRow,
  { trip: stored, edits, listings }: StoredTrip,
): Exclude<ImportRow, { outcome: 'invalid' }> => {
  const { update, leave_unchanged, make_anew } = run.answers;
  const { status } = stored;
  const trip = { ...listed, id: stored.id, code: stored.code };
  const listed_code = (listed.code !== stored.code && listed.code) || undefined;
  const importOf = (revision: number) =>
    listings.find((listing) => listing.revision === revision)?.import_id;

  if (importOf(1) === run.id) return { line, outcome: 'new', trip, listed_code };
  if (status === 'cancelled' && make_anew?.includes(line)) {
    // A cancelled trip keeps its code, so its replacement gets a new one.
    const anew = { trip: { ...listed, code: null }, listed_code: listed.code ?? undefined };
    return { line, outcome: 'new', ...anew, replaces: stored.code };
  }

  const inApp = edits.flatMap((edit) => (importOf(edit.revision) ? [] : fieldsOf(edit.fields)));
  const replacesDriver =
    status === 'assigned' &&
    !inApp.includes('driver_name') &&
    nameKey(listed.driver_name) !== nameKey(stored.driver_name);
  // A phone number leaves with its driver, whoever typed it and even if the list gives no other.
  const outdated = replacesDriver ? 'driver_phone' : undefined;
  const differing = differencesIn(run, stored, listed, outdated);
  const edited = fieldsOf(differing).filter((field) => field !== outdated && inApp.includes(field));
  const row = { line, trip, listed_code, status, edited };

  const applied = edits.findLast(({ revision }) => importOf(revision) === run.id)?.fields;
  if (applied) {
    const updatable = fieldsOf(applied);
    const others = differing.filter(({ field }) => !updatable.includes(field));
    return { ...row, outcome: 'updated', differences: [...applied, ...others], updatable };
  }

  const mayChange = ({ field, to }: FieldChange) =>
    status === 'assigned' && (to !== null || field === outdated) && !edited.includes(field);
  const updatable = fieldsOf(differing.filter(mayChange));
  const isUpdated = update && updatable.length > 0 && !leave_unchanged?.includes(line);
  return { ...row, outcome: isUpdated ? 'updated' : 'exists', differences: differing, updatable };
};

const resultOf = (run: ImportRun, { row, same, resembling, repeats }: Match): ImportRow => {
  if (repeats) {
    const { code, destination, carrier, unit_plate, driver_name } = row.trip;
    return {
      line: row.line,
      outcome: 'invalid',
      problem: `This is trip ${repeats.code}, and so is line ${repeats.line}. Remove one, or give each a code of its own`,
      excerpt: rowExcerpt([code, destination, carrier, unit_plate, driver_name]),
    };
  }
  const result = same ? rowBeside(run, row, same) : row;
  if (!resembling) return result;
  const { id, code } = resembling.trip;
  const resembles = { id, code, differences: differencesIn(run, resembling.trip, row.trip) };
  return { ...result, resembles };
};

/** Compares a list's rows with the center's trips, and says what each would do. */
export const compareRows = async (db: Db, run: ImportRun, rows: ListedRow[]) => {
  const { same_as = {} } = run.answers;
  const stored = await findTripsLike(db, run.center, {
    codes: [...rows.map(({ trip }) => trip.code), ...Object.values(same_as)],
    times: rows.map(({ trip }) => trip.planned_load_at),
    nearMs: RESEMBLING_MS,
  });
  const matches = await matchRows(rows, await mapYielding(stored, knownTrip), same_as);
  return mapYielding(matches, (match): ComparedRow => ({ ...match, result: resultOf(run, match) }));
};
