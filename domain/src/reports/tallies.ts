import type { Day, Report, VisitFigures } from '../model.ts';
import { CURRENCIES } from '../money.ts';
import { OPEN_STATUSES, TRIP_STATUSES, type OpenStatus, type TripStatus } from '../statuses.ts';
import { naturalOrder, nameKey } from '../text.ts';
import { addDays, daysIn } from '../time.ts';
import { loggedTypeName } from './eventLog.ts';
import { periodBefore, type ReportScope } from './period.ts';
import { groupsOf, roundedRatio, spreadOf, sumOf, type Histogram } from './statistics.ts';

export const MOST_LISTED = { trips: 50, carriers: 100 } as const;

/** Sums over some trips. */
export interface VisitTally {
  trips: number;
  pallets: number;
  /** Trips with a live arrival, and those of them that were on time. */
  arrivals: number;
  on_time: number;
  /** Trips with a live arrival and a live departure, and their minutes. */
  timed: number;
  on_site_minutes: number;
  detention_minutes: number;
}

type CarrierTally = VisitTally & { carrier: string; status: TripStatus };

type TripLists = Pick<Report, 'late_now' | 'over_limit' | 'flagged'>;

/** The counts and sums behind a report. Whatever is missing from one counted nothing. */
export interface PeriodTallies extends TripLists {
  /** Each is of one carrier, as spelt, and one status. Several may be of the same. */
  visits: CarrierTally[];
  /** Each is of one carrier, as spelt. */
  turned_away: { carrier: string; units: number }[];
  /** Each is of one currency. Several may be of the same. */
  billed: Report['billed'];
  stage_minutes: Partial<Record<OpenStatus, Histogram>>;
  late_now_by_stage: Partial<Record<OpenStatus, number>>;
  over_limit_by_stage: Partial<Record<OpenStatus, number>>;
  departures_by_day: Record<Day, number>;
  events_by_type: Record<string, number>;
}

const visitFigures = (tallies: VisitTally[]): VisitFigures => ({
  trips: sumOf(tallies, 'trips'),
  pallets: sumOf(tallies, 'pallets'),
  on_time_percent: roundedRatio(100 * sumOf(tallies, 'on_time'), sumOf(tallies, 'arrivals')),
  average_on_site_minutes: roundedRatio(sumOf(tallies, 'on_site_minutes'), sumOf(tallies, 'timed')),
  detention_minutes: sumOf(tallies, 'detention_minutes'),
});

type CarrierTrips = Pick<CarrierTally, 'carrier' | 'trips'>;

const busiestFirst = (a: CarrierTrips, b: CarrierTrips) =>
  b.trips - a.trips || naturalOrder(a.carrier, b.carrier);

const usualSpelling = (tallies: CarrierTally[]) =>
  groupsOf(tallies, ({ carrier }) => carrier)
    .map((group) => ({ carrier: group[0].carrier, trips: sumOf(group, 'trips') }))
    .reduce((usual, other) => (busiestFirst(usual, other) <= 0 ? usual : other)).carrier;

/** A carrier's departed trips. One with none is listed only if a unit of theirs was turned away. */
const carrierFigures = (visits: CarrierTally[], turnedAway: PeriodTallies['turned_away']) => {
  const spellings = new Set(visits.map(({ carrier }) => carrier));
  const turned_away = sumOf(
    turnedAway.filter(({ carrier }) => spellings.has(carrier)),
    'units',
  );
  const departed = visits.filter(({ status }) => status === 'departed');
  if (departed.length === 0 && turned_away === 0) return [];
  const carrier = usualSpelling(departed.length > 0 ? departed : visits);
  return [{ carrier, ...visitFigures(departed), turned_away }];
};

/** Carriers are typed by hand, so one may have several spellings. */
const carriersOf = ({ visits, turned_away }: PeriodTallies) => {
  const carriers = groupsOf(visits, ({ carrier }) => nameKey(carrier))
    .flatMap((tallies) => carrierFigures(tallies, turned_away))
    .sort(busiestFirst);
  return { total: carriers.length, items: carriers.slice(0, MOST_LISTED.carriers) };
};

/** Whether a carrier's name is the one that a report is narrowed to, if it is to any. */
export const holdsCarrier = ({ carrier }: Pick<ReportScope, 'carrier'>, name: string | null) =>
  !carrier || (name !== null && nameKey(name) === nameKey(carrier));

/** Works out a report's averages, shares and order, whoever did the counting. */
export const reportFrom = (
  tallies: PeriodTallies,
  departedBefore: VisitTally,
  scope: ReportScope,
): Report => {
  const { center, from, to, now, event_types } = scope;
  const visitsIn = (status: TripStatus) => tallies.visits.filter((row) => row.status === status);
  const days = Array.from({ length: daysIn(from, to) }, (_, index) => addDays(from, index));
  return {
    center_id: center.id,
    from,
    to,
    carrier: scope.carrier || null,
    late_stage: scope.late_stage ?? null,
    as_of: now,
    trips: sumOf(tallies.visits, 'trips'),
    statuses: TRIP_STATUSES.map((status) => ({ status, trips: sumOf(visitsIn(status), 'trips') })),
    stages: OPEN_STATUSES.map((stage) => ({
      stage,
      ...spreadOf(tallies.stage_minutes[stage] ?? {}),
      late_now: tallies.late_now_by_stage[stage] ?? 0,
      over_limit: tallies.over_limit_by_stage[stage] ?? 0,
    })),
    departures: days.map((day) => ({ day, trips: tallies.departures_by_day[day] ?? 0 })),
    departed: visitFigures(visitsIn('departed')),
    departed_before: { ...periodBefore(scope), ...visitFigures([departedBefore]) },
    late_now: tallies.late_now,
    over_limit: tallies.over_limit,
    flagged: tallies.flagged,
    carriers: carriersOf(tallies),
    events: event_types
      .map(({ key }) => ({
        key,
        label: loggedTypeName(key, event_types),
        events: tallies.events_by_type[key] ?? 0,
      }))
      .filter(({ events }) => events > 0),
    billed: CURRENCIES.map((currency) => {
      const rows = tallies.billed.filter((row) => row.currency === currency);
      return { currency, trips: sumOf(rows, 'trips'), amount_minor: sumOf(rows, 'amount_minor') };
    }).filter(({ trips }) => trips > 0),
  };
};
