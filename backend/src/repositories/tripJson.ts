import type { BillingFields, Dock, EventType, Trip, TripChange, TripEvent } from '@outgate/domain';

// PostgreSQL writes these records as JSON several times faster than Node can assemble their rows.

type Columns<Row> = Record<keyof Row, (column: string) => string>;

const plain = (column: string) => column;

/** The colons are quoted so that pgbench, which the benchmarks run this in, sees no variables. */
const instant = (column: string) =>
  `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24":"MI":"SS.MS"Z"')`;

const jsonOf = <Row>(table: string, columns: Columns<Row>) => {
  const fields = Object.entries<typeof plain>(columns).map(
    ([name, read]) => `${read(`${table}.${name}`)} AS ${name}`,
  );
  return `(SELECT row_to_json(shaped) FROM (SELECT ${fields.join(', ')}) shaped)`;
};

const CHANGING = {
  destination: plain,
  carrier: plain,
  unit_plate: plain,
  trailer_no: plain,
  driver_name: plain,
  planned_load_at: instant,
  notes: plain,
  status: plain,
  status_since: instant,
  assigned_at: instant,
  arrived_at: instant,
  loading_at: instant,
  loaded_at: instant,
  billed_at: instant,
  departed_at: instant,
  cancelled_at: instant,
  dock_id: plain,
  dock_label: plain,
  seal_no: plain,
  expected_seal: plain,
  seal_mismatch: plain,
  pallet_count: plain,
  over_limit: plain,
  cancel_reason: plain,
  updated_at: instant,
  version: plain,
  revision: plain,
};

/** The columns of a trip that a write may change. */
export const CHANGING_TRIP_COLUMNS = Object.keys(CHANGING);

/** The row `t` of trips, as a Trip. */
export const TRIP_JSON = jsonOf<Trip>('t', {
  id: plain,
  center_id: plain,
  code: plain,
  created_by: plain,
  created_at: instant,
  ...CHANGING,
});

const BILLING_JSON = jsonOf<BillingFields>('b', {
  document_no: plain,
  amount_minor: plain,
  currency: plain,
  document_date: plain,
});

/** The row `e` of trip_events, as a TripEvent. */
export const EVENT_JSON = jsonOf<TripEvent>('e', {
  id: plain,
  trip_id: plain,
  type_key: plain,
  occurred_at: instant,
  captured_at: instant,
  synced_at: instant,
  recorded_by: plain,
  recorded_by_name: plain,
  note: plain,
  seal_no: plain,
  pallet_count: plain,
  dock_id: plain,
  dock_label: plain,
  photo_paths: plain,
  billing: () =>
    `(SELECT ${BILLING_JSON} FROM billings b WHERE e.type_key = 'billing' AND b.id = e.id)`,
  limit_minutes: plain,
  trip_version: plain,
  revision: plain,
  voided: plain,
  void_reason: plain,
  voided_at: instant,
  voided_by: plain,
  voided_by_name: plain,
});

/** The row `c` of trip_changes, as a TripChange. */
export const CHANGE_JSON = jsonOf<TripChange>('c', {
  kind: plain,
  revision: plain,
  made_at: instant,
  made_by: plain,
  made_by_name: plain,
  reason: plain,
  fields: plain,
});

const LABELLED = {
  id: plain,
  center_id: plain,
  label: plain,
  active: plain,
  deactivated_at: instant,
};

/** The row `d` of docks, as a Dock. */
export const DOCK_JSON = jsonOf<Dock>('d', LABELLED);

/** The row `y` of event_types, as an EventType. */
export const EVENT_TYPE_JSON = jsonOf<EventType>('y', {
  ...LABELLED,
  key: plain,
  is_system: plain,
  requires_photo: plain,
  photo_required_at: instant,
});
