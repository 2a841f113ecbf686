import {
  isOnBoard,
  Refusal,
  requireCenter,
  searchAmong,
  searchedTripOf,
  type Trip,
} from '@outgate/domain';
import { suggestionShape } from '@outgate/domain/records';
import { tripSearchSchema } from '@outgate/domain/schemas';
import { parse } from './access.ts';
import type { Handlers, CallContext } from './handlers.ts';
import { pageOf, tripsIn, withId, yardEventsIn } from './records.ts';

export const visibleRecord = ({ records, caller }: CallContext, tripId?: string, what = 'Trip') => {
  const record = tripId && records.trips.get(tripId);
  if (record && withId(caller.centers, record.trip.center_id)) return record;
  throw new Refusal('not_found', `${what} not found`);
};

const centerTrips = ({ records, caller }: CallContext, centerId: string) =>
  tripsIn(records, requireCenter(caller, centerId).id);

const isOnlyFlagged = ({ flags, inside }: Pick<Trip, 'flags' | 'inside'>) =>
  flags.length > 0 && !inside;

export const tripReads = {
  board(context, centerId) {
    const now = context.records.now();
    const trips = centerTrips(context, centerId);
    const others = trips.filter((trip) => !isOnBoard(trip, now));
    const events = yardEventsIn(context.records, centerId);
    return {
      trips: trips.filter((trip) => isOnBoard(trip, now)),
      cancelled_inside: others.filter(({ inside }) => inside),
      visitors: events.filter(({ inside }) => inside),
      flagged_trips: others.filter(isOnlyFlagged),
      flagged_events: events.filter(isOnlyFlagged),
    };
  },

  searchTrips(context, search) {
    const { center, cursor, limit, ...filter } = parse(tripSearchSchema, search);
    const trips = centerTrips(context, center).map(({ id }) =>
      searchedTripOf(visibleRecord(context, id)),
    );
    const { timezone } = requireCenter(context.caller, center);
    return pageOf(searchAmong(trips, filter, timezone), { cursor, limit });
  },

  tripRecord: (context, tripId) => visibleRecord(context, tripId),

  tripSuggestions(context, centerId) {
    const recent = centerTrips(context, centerId)
      .reverse()
      .map((trip) => suggestionShape.parse(trip));
    return [...new Map(recent.map((each) => [JSON.stringify(each), each])).values()];
  },
} satisfies Partial<Handlers>;
