import type { Board, Flag, Trip, YardEvent } from './model.ts';

/** The fields to show. One that holds records has a list of its own. */
type Shown<Fields = Record<string, unknown>> = { [Name in keyof Fields]?: true | Shown };

const SEEN: Shown = { unit_plate: true, trailer_no: true, driver_name: true };

const FLAG: Shown<Flag> = {
  event_id: true,
  kind: true,
  title: true,
  detail: true,
  raised_at: true,
  raised_by_name: true,
};

const TRIP: Shown<Trip> = {
  id: true,
  center_id: true,
  code: true,
  destination: true,
  carrier: true,
  unit_plate: true,
  trailer_no: true,
  driver_name: true,
  planned_load_at: true,
  status: true,
  status_since: true,
  assigned_at: true,
  arrived_at: true,
  loading_at: true,
  loaded_at: true,
  billed_at: true,
  departed_at: true,
  cancelled_at: true,
  dock_id: true,
  dock_label: true,
  inside: true,
  at_dock: true,
  seen: SEEN,
  turned_away: true,
  times_turned_away: true,
  returned_at: true,
  cancelled_from: true,
  stay: true,
  seal_mismatch: true,
  flags: FLAG,
  pallet_count: true,
  over_limit: true,
  created_by: true,
  created_at: true,
  updated_at: true,
  version: true,
  revision: true,
};

const YARD_EVENT: Shown<YardEvent> = {
  id: true,
  center_id: true,
  type_key: true,
  occurred_at: true,
  captured_at: true,
  synced_at: true,
  recorded_by: true,
  recorded_by_name: true,
  seen: SEEN,
  voided: true,
  inside: true,
  stay: true,
  flags: FLAG,
  revision: true,
};

const BOARD: Required<Shown<Board>> = {
  trips: TRIP,
  cancelled_inside: TRIP,
  visitors: YARD_EVENT,
  flagged_trips: TRIP,
  flagged_events: YARD_EVENT,
};

const emptied = (value: unknown) => {
  if (Array.isArray(value)) return [];
  return typeof value === 'boolean' ? false : null;
};

const narrowed = (value: unknown, shown: Shown[string]): unknown => {
  if (!shown) return emptied(value);
  if (shown === true || value === null) return value;
  if (Array.isArray(value)) return value.map((item) => narrowed(item, shown));
  const fields = Object.entries(value as object);
  return Object.fromEntries(fields.map(([name, field]) => [name, narrowed(field, shown[name])]));
};

/** Board itself, and each kind of push. */
const SHOWN = { board: BOARD, trip: TRIP, yard_event: YARD_EVENT, setup: {} };

/** What a `board` key sees. Every field that is not listed above is empty, so a new one is hidden. */
export const forBoardKey = <Value>(kind: keyof typeof SHOWN, value: Value) =>
  narrowed(value, SHOWN[kind]) as Value;
