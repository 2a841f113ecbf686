import {
  headOf,
  platesAndDocksIn,
  reviewStay,
  sightingsIn,
  type YardRecord,
} from '@outgate/domain';
import type { CallContext } from './handlers.ts';
import { recordsIn, yardEventsIn } from './records.ts';

const put = ({ records, streams }: CallContext, record: YardRecord) => {
  const { id, stay } = headOf(record);
  if (stay) records.stays.set(id, record);
  else records.stays.delete(id);
  if ('trip' in record) {
    records.trips.set(id, record);
    streams.publishTrip(record.trip);
  } else {
    records.yardEvents.set(id, record);
    streams.publishYardEvent(record);
  }
};

const staysTouchedBy = ({ records }: CallContext, written: YardRecord) => {
  const { id, center_id } = headOf(written);
  const { plates, docks } = platesAndDocksIn(written);
  return [...records.stays.values()].filter((record) => {
    const { stay, ...head } = headOf(record);
    if (!stay || head.center_id !== center_id) return false;
    return head.id === id || plates.includes(stay.plate) || docks.includes(stay.dock_id ?? '');
  });
};

/** Stores and publishes a record, and ends or renews the stays that it bears on, its own too. */
export const storeRecord = <Written extends YardRecord>(context: CallContext, written: Written) => {
  const { records } = context;
  const { id, center_id } = headOf(written);
  put(context, written);
  for (const record of staysTouchedBy(context, written)) {
    const since = headOf(record).stay?.captured_at ?? '';
    const later = recordsIn(records, center_id).filter(({ trip }) => trip.updated_at >= since);
    const sightings = [...later, ...yardEventsIn(records, center_id)].flatMap(sightingsIn);
    const next = reviewStay(record, sightings, records.now());
    if (next) put(context, next);
  }
  return (records.stays.get(id) ?? written) as Written;
};
