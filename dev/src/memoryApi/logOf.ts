import {
  holdsDay,
  localDay,
  msBetween,
  type LoggedEvent,
  type ReportScope,
  type TripEvent,
  type TripRecord,
  type YardEvent,
} from '@outgate/domain';
import { holdsCarrier } from '@outgate/domain/server';
import { loggedEventShape } from '@outgate/domain/records';

/** The plate that the gate last saw in these events, unless it turned that unit away. */
const plateSeenIn = (events: TripEvent[]) =>
  events
    .filter(({ voided }) => !voided)
    .reduce<string | undefined>((plate, { type_key, seen, turned_away }) => {
      if (type_key === 'gate:exit' && turned_away) return undefined;
      return (['arrival', 'gate:entry'].includes(type_key) && seen?.unit_plate) || plate;
    }, undefined);

/** A center's log of every type, newest first. Tests check the server's SQL against it. */
export const logOf = (
  records: readonly TripRecord[],
  scope: ReportScope,
  yardEvents: YardEvent[] = [],
) =>
  [
    ...records.flatMap(({ trip, events, clearings }) =>
      events.map((event, at) => {
        const plateBefore = plateSeenIn(events.slice(0, at)) ?? trip.unit_plate;
        return { ...event, trip, plateBefore, flags: trip.flags, clearings };
      }),
    ),
    ...yardEvents.map((event) => ({
      ...event,
      trip: null,
      plateBefore: null,
      billing: null,
      revision: 0,
    })),
  ]
    .filter(({ occurred_at }) => holdsDay(scope, localDay(occurred_at, scope.center.timezone)))
    .filter(({ trip }) => holdsCarrier(scope, trip && trip.carrier))
    .sort(
      (a, b) =>
        msBetween(a.occurred_at, b.occurred_at) ||
        b.revision - a.revision ||
        (a.id < b.id ? 1 : -1),
    )
    .map(({ trip, plateBefore, flags, clearings, ...event }) =>
      // Parsing drops the fields that the log does not give.
      loggedEventShape.parse({
        ...event,
        trip_code: trip && trip.code,
        carrier: trip && trip.carrier,
        unit_plate: event.seen?.unit_plate || plateBefore,
        flag: flags.find(({ event_id }) => event_id === event.id) ?? null,
        clearing: clearings.find(({ event_id }) => event_id === event.id) ?? null,
      } satisfies LoggedEvent),
    );
