import {
  holdsCarrier,
  holdsDay,
  localDay,
  msBetween,
  plateOf,
  type LoggedEvent,
  type ReportScope,
  type TripRecord,
  type YardEvent,
} from '@outgate/domain';
import { loggedEventShape } from '@outgate/domain/records';

/** A center's log of every type, newest first. Tests check the server's SQL against it. */
export const logOf = (
  records: readonly TripRecord[],
  scope: ReportScope,
  yardEvents: YardEvent[] = [],
) =>
  [
    ...records.flatMap(({ trip, events, clearings }) =>
      events.map((event) => ({ ...event, trip, flags: trip.flags, clearings })),
    ),
    ...yardEvents.map((event) => ({ ...event, trip: null, billing: null, revision: 0 })),
  ]
    .filter(({ occurred_at }) => holdsDay(scope, localDay(occurred_at, scope.center.timezone)))
    .filter(({ trip }) => holdsCarrier(scope, trip && trip.carrier))
    .sort(
      (a, b) =>
        msBetween(a.occurred_at, b.occurred_at) ||
        b.revision - a.revision ||
        (a.id < b.id ? 1 : -1),
    )
    .map(({ trip, flags, clearings, ...event }) =>
      // Parsing drops the fields that the log does not give.
      loggedEventShape.parse({
        ...event,
        trip_code: trip && trip.code,
        carrier: trip && trip.carrier,
        unit_plate: event.seen?.unit_plate || (trip && plateOf(trip)),
        flag: flags.find(({ event_id }) => event_id === event.id) ?? null,
        clearing: clearings.find(({ event_id }) => event_id === event.id) ?? null,
      } satisfies LoggedEvent),
    );
