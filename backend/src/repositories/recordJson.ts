import { EVENT_FIELDS, filledFields, type TripEvent, type YardEvent } from '@outgate/domain';
import {
  billingFieldsShape,
  changeShape,
  clearingShape,
  dockShape,
  eventShape,
  eventTypeShape,
  loggedEventShape,
  tripShape,
  yardEventShape,
} from '@outgate/domain/records';
import * as z from 'zod';

// PostgreSQL writes these records as JSON several times faster than Node can assemble their rows.

const isInstant = (field: unknown): boolean =>
  field instanceof z.ZodNullable ? isInstant(field.unwrap()) : field instanceof z.ZodISODateTime;

/** The colons are quoted so that pgbench, which the benchmarks run this in, sees no variables. */
const asInstant = (column: string) =>
  `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24":"MI":"SS.MS"Z"')`;

/** Each field is read from the column of its name, unless `computed` has SQL for it. */
const jsonOf = <Shape extends z.ZodRawShape>(
  table: string,
  { shape }: z.ZodObject<Shape>,
  computed: Partial<Record<keyof Shape, string>> = {},
) => {
  const fields = Object.entries(shape).map(([name, field]) => {
    const column = `${table}.${name}`;
    return `${computed[name] ?? (isInstant(field) ? asInstant(column) : column)} AS ${name}`;
  });
  return `(SELECT row_to_json(shaped) FROM (SELECT ${fields.join(', ')}) shaped)`;
};

/** The columns of a trip that a write may change. */
export const CHANGING_TRIP_COLUMNS = tripShape
  .keyof()
  .exclude(['id', 'center_id', 'code', 'created_by', 'created_at']).options;

/** The row `t` of trips, as a Trip. */
export const TRIP_JSON = jsonOf('t', tripShape);

const BILLING_JSON = jsonOf('b', billingFieldsShape);

/** Constraints and reports read these. An event's other fields are kept in `extra_fields`. */
const FIELD_COLUMNS = ['note', 'seal_no', 'pallet_count', 'dock_id', 'photo_paths'];

const EXTRA_FIELDS = Object.entries(EVENT_FIELDS)
  .filter(([name]) => !FIELD_COLUMNS.includes(name))
  .map(
    ([name, { empty }]) =>
      [name, `coalesce(e.extra_fields->'${name}', '${JSON.stringify(empty)}')`] as const,
  );

/** An event as a row of trip_events. An empty field takes no space. */
export const eventRow = (event: TripEvent | YardEvent, center_id: string) => {
  const extra = filledFields(event)
    .filter(({ name }) => !FIELD_COLUMNS.includes(name))
    .map(({ name, value }) => [name, value] as const);
  return { ...event, center_id, extra_fields: extra.length > 0 ? Object.fromEntries(extra) : null };
};

const ENTERED_FIELDS = {
  ...Object.fromEntries(EXTRA_FIELDS),
  billing: `(SELECT ${BILLING_JSON} FROM billings b WHERE e.type_key = 'billing' AND b.id = e.id)`,
};

/** The row `e` of trip_events, as a TripEvent. */
export const EVENT_JSON = jsonOf('e', eventShape, ENTERED_FIELDS);

/** The row `c` of trip_changes, as a TripChange. */
export const CHANGE_JSON = jsonOf('c', changeShape);

/** The row `f` of flag_clearings, as a FlagClearing. */
export const CLEARING_JSON = jsonOf('f', clearingShape);

export const YARD_EVENTS = 'yard_events v JOIN trip_events e USING (id, center_id)';

/** A row of `YARD_EVENTS`, as a YardEvent. */
export const YARD_EVENT_JSON = jsonOf('e', yardEventShape, {
  ...Object.fromEntries(EXTRA_FIELDS),
  inside: 'v.inside',
  stay: 'v.stay',
  flags: 'v.flags',
  clearings: `to_json(ARRAY(SELECT ${CLEARING_JSON} FROM flag_clearings f WHERE f.event_id = e.id))`,
  revision: 'v.revision',
});

const plateSeenBy = (event: string) => `nullif(${event}.extra_fields #>> '{seen,unit_plate}', '')`;

/** Null if that unit was turned away since. Most trips have neither, and so look nothing up. */
const PLATE_SEEN_BEFORE = `CASE WHEN t.seen IS NOT NULL OR t.times_turned_away > 0 THEN (
  SELECT CASE WHEN g.type_key <> 'gate:exit' THEN ${plateSeenBy('g')} END FROM trip_events g
  WHERE g.trip_id = t.id AND NOT g.voided
    AND (g.occurred_at, g.revision) < (e.occurred_at, e.revision)
    AND (g.type_key IN ('arrival', 'gate:entry') AND ${plateSeenBy('g')} IS NOT NULL
      OR g.type_key = 'gate:exit' AND g.extra_fields @> '{"turned_away": true}')
  ORDER BY g.occurred_at DESC, g.revision DESC LIMIT 1
) END`;

/** The row `e` of trip_events with the row `t` of its trip, if it has one, as a LoggedEvent. */
export const LOGGED_EVENT_JSON = jsonOf('e', loggedEventShape, {
  ...ENTERED_FIELDS,
  trip_code: 't.code',
  carrier: 't.carrier',
  unit_plate: `coalesce(${plateSeenBy('e')}, ${PLATE_SEEN_BEFORE}, t.unit_plate)`,
  flag: `(
    SELECT flag
    FROM jsonb_array_elements(coalesce(t.flags, (SELECT flags FROM yard_events WHERE id = e.id))) flag
    WHERE flag->>'event_id' = e.id::text
  )`,
  clearing: `(SELECT ${CLEARING_JSON} FROM flag_clearings f WHERE f.event_id = e.id)`,
});

/** The row `d` of docks, as a Dock. */
export const DOCK_JSON = jsonOf('d', dockShape);

/** The row `y` of event_types, as an EventType. */
export const EVENT_TYPE_JSON = jsonOf('y', eventTypeShape);
