import { isOnBoard, localDay, matchKey, Refusal, requireCenter, type Trip } from '@outgate/domain';
import { tripSearchSchema } from '@outgate/domain/schemas';
import { parse } from './access.ts';
import type { Answers, Asking } from './answers.ts';
import { pageOf, tripsIn, withId } from './records.ts';

export const visibleRecord = ({ records, caller }: Asking, tripId?: string, what = 'Trip') => {
  const record = tripId && records.trips.get(tripId);
  if (record && withId(caller.centers, record.trip.center_id)) return record;
  throw new Refusal('not_found', `${what} not found`);
};

const centerTrips = ({ records, caller }: Asking, centerId: string) =>
  tripsIn(records, requireCenter(caller, centerId).id);

const latestPlannedFirst = (a: Trip, b: Trip) =>
  b.planned_load_at.localeCompare(a.planned_load_at) || b.id.localeCompare(a.id);

export const tripReads = {
  board: (asking, centerId) =>
    centerTrips(asking, centerId).filter((trip) => isOnBoard(trip, asking.records.now())),

  searchTrips(asking, search) {
    const { center, status, q = '', from, to, ...page } = parse(tripSearchSchema, search);
    const { timezone } = requireCenter(asking.caller, center);
    const isInRange = (day: string) => day >= (from ?? day) && day <= (to ?? day);
    const found = centerTrips(asking, center).filter(
      (trip) =>
        (!status || trip.status === status) &&
        [trip.code, trip.unit_plate].some((text) => matchKey(text).includes(matchKey(q))) &&
        isInRange(localDay(trip.planned_load_at, timezone)),
    );
    return pageOf(found.sort(latestPlannedFirst), page);
  },

  tripRecord: (asking, tripId) => visibleRecord(asking, tripId),

  tripSuggestions(asking, centerId) {
    const recent = centerTrips(asking, centerId)
      .reverse()
      .map(({ destination, carrier, unit_plate, trailer_no, driver_name }) => ({
        destination,
        carrier,
        unit_plate,
        trailer_no,
        driver_name,
      }));
    return [...new Map(recent.map((each) => [JSON.stringify(each), each])).values()];
  },
} satisfies Partial<Answers>;
