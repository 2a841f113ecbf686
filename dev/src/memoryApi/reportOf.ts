import {
  arrivalDelay,
  countedAt,
  countsOf,
  detentionMinutes,
  groupsOf,
  holdsDay,
  isLate,
  isOpen,
  localDay,
  minutesInStatus,
  minutesOnSite,
  msBetween,
  periodBefore,
  stageMinutes,
  STEPS,
  sumOf,
  type LateTrip,
  type OverrunTrip,
  type ReportScope,
  type Trip,
  type TripRecord,
  type YardEvent,
} from '@outgate/domain';
import {
  holdsCarrier,
  MOST_LISTED,
  reportFrom,
  tripsCsvFor,
  type VisitTally,
} from '@outgate/domain/server';

const byId = (a: { id: string }, b: { id: string }) => (a.id < b.id ? -1 : 1);

const longestFirst = <Late extends LateTrip>(late: Late[]) =>
  [...late].sort((a, b) => b.minutes - a.minutes || byId(a, b));

const dayOf = (trip: Trip, { center, now }: ReportScope) =>
  localDay(countedAt(trip, now), center.timezone);

const inScope = (records: readonly TripRecord[], scope: ReportScope) =>
  records.filter(
    ({ trip }) => trip.center_id === scope.center.id && holdsCarrier(scope, trip.carrier),
  );

/** In the order they closed, with the open ones last. */
const countedIn = (records: readonly TripRecord[], scope: ReportScope) =>
  inScope(records, scope)
    .filter(({ trip }) => holdsDay(scope, dayOf(trip, scope)))
    .sort(
      ({ trip: a }, { trip: b }) =>
        Number(isOpen(a.status)) - Number(isOpen(b.status)) ||
        msBetween(b.status_since, a.status_since) ||
        byId(a, b),
    );

const visitTally = (trips: Trip[], { center }: ReportScope): VisitTally => {
  const delays = trips.flatMap((trip) => arrivalDelay(trip) ?? []);
  const visits = trips.map((trip) => ({
    onSite: minutesOnSite(trip),
    detention: detentionMinutes(trip, center.free_minutes),
  }));
  return {
    trips: trips.length,
    pallets: sumOf(trips, 'pallet_count'),
    arrivals: delays.length,
    on_time: delays.filter((delay) => delay <= 0).length,
    timed: visits.filter(({ onSite }) => onSite !== null).length,
    on_site_minutes: sumOf(visits, 'onSite'),
    detention_minutes: sumOf(visits, 'detention'),
  };
};

const departedBefore = (records: readonly TripRecord[], scope: ReportScope) => {
  const { until, ...period } = periodBefore(scope);
  return countedIn(records, { ...scope, ...period })
    .map(({ trip }) => trip)
    .filter((trip) => trip.status === 'departed' && (!until || trip.status_since <= until));
};

const listed = ({ id, code, unit_plate, carrier }: Trip) => ({ id, code, unit_plate, carrier });

const listing = <Item>(items: Item[]) => ({
  total: items.length,
  items: items.slice(0, MOST_LISTED.trips),
});

const lateNow = (trip: Trip, { thresholds, now }: ReportScope): LateTrip[] =>
  isOpen(trip.status) && isLate(trip, thresholds, now)
    ? [{ ...listed(trip), stage: trip.status, minutes: minutesInStatus(trip, now) }]
    : [];

const ranLate = (trip: Trip, { late_stage }: ReportScope): OverrunTrip[] => {
  const overruns = STEPS.filter((step) => trip.over_limit.includes(step.from)).map((step) => ({
    stage: step.from,
    minutes: stageMinutes(trip, step) ?? 0,
  }));
  return overruns
    .filter(({ stage }) => !late_stage || stage === late_stage)
    .sort((a, b) => b.minutes - a.minutes)
    .slice(0, 1)
    .map((overrun) => ({ ...listed(trip), ...overrun, overruns }));
};

const flaggedAmong = (trips: Trip[], scope: ReportScope) =>
  trips
    .filter((trip) => trip.seal_mismatch)
    .reverse()
    .map((trip) => ({
      ...listed(trip),
      day: dayOf(trip, scope),
      expected_seal: trip.expected_seal,
      seal_no: trip.seal_no,
    }));

const billedIn = (records: TripRecord[]) =>
  records.flatMap(({ trip, billing }) =>
    billing && trip.status !== 'cancelled' ? { ...billing, trips: 1 } : [],
  );

const eventsIn = (records: readonly TripRecord[], yardEvents: YardEvent[], scope: ReportScope) =>
  [...inScope(records, scope).flatMap(({ events }) => events), ...(scope.carrier ? [] : yardEvents)]
    .filter((event) => !event.voided)
    .filter((event) => holdsDay(scope, localDay(event.occurred_at, scope.center.timezone)));

/** A report computed from trip records, of any centers. Tests check the server's SQL against it. */
export const reportOf = (
  records: readonly TripRecord[],
  scope: ReportScope,
  yardEvents: YardEvent[] = [],
) => {
  const counted = countedIn(records, scope);
  const trips = counted.map(({ trip }) => trip);
  const late = trips.flatMap((trip) => lateNow(trip, scope));
  const tallies = {
    visits: groupsOf(trips, ({ status, carrier }) => `${status} ${carrier}`).map((group) => ({
      carrier: group[0].carrier,
      status: group[0].status,
      ...visitTally(group, scope),
    })),
    turned_away: trips.map(({ carrier, times_turned_away: units }) => ({ carrier, units })),
    stage_minutes: Object.fromEntries(
      STEPS.map((step) => [
        step.from,
        countsOf(trips.flatMap((trip) => stageMinutes(trip, step) ?? [])),
      ]),
    ),
    late_now: listing(longestFirst(late)),
    late_now_by_stage: countsOf(late.map(({ stage }) => stage)),
    over_limit: listing(longestFirst(trips.flatMap((trip) => ranLate(trip, scope)))),
    over_limit_by_stage: countsOf(trips.flatMap((trip) => trip.over_limit)),
    flagged: listing(flaggedAmong(trips, scope)),
    departures_by_day: countsOf(
      trips.filter((trip) => trip.status === 'departed').map((trip) => dayOf(trip, scope)),
    ),
    events_by_type: countsOf(eventsIn(records, yardEvents, scope).map((event) => event.type_key)),
    billed: billedIn(counted),
  };
  return reportFrom(tallies, visitTally(departedBefore(records, scope), scope), scope);
};

/** The whole file at once. */
export const tripsCsvOf = (records: readonly TripRecord[], scope: ReportScope) => {
  const { name, mime, head, lineOf } = tripsCsvFor(scope);
  const lines = countedIn(records, scope).map(({ trip, events, billing, clearings }) => {
    const sealAt = (key: string) =>
      events.find((event) => event.type_key === key && !event.voided)?.seal_no ?? null;
    return lineOf({
      ...trip,
      billing,
      clearings,
      arrival_seal: sealAt('arrival'),
      loading_seal: sealAt('loading_end'),
    });
  });
  return { name, mime, text: head + lines.join('') };
};
