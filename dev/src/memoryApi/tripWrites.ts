import {
  applyCommand,
  invalidInput,
  openTrip,
  Refusal,
  requireCenter,
  type Center,
  type CommandInput,
  type CommandKind,
  type Outcome,
  type TripRecord,
} from '@outgate/domain';
import {
  billingCorrectionSchema,
  cancellationSchema,
  newBillingSchema,
  newEventSchema,
  newTripSchema,
  tripEditSchema,
  voidSchema,
} from '@outgate/domain/schemas';
import { inputFor, parse } from './access.ts';
import type { Answers, Asking } from './answers.ts';
import { inCenter, tripsIn, withId, type Records } from './records.ts';
import { visibleRecord } from './tripReads.ts';

const FIRST_TRIP_NUMBER = 1001;

const decide = <Kind extends CommandKind>(
  { records, caller }: Asking,
  record: TripRecord,
  kind: Kind,
  input: CommandInput<Kind>,
) => {
  const { id, timezone } = requireCenter(caller, record.trip.center_id);
  const setup = {
    docks: inCenter(records.docks, id),
    event_types: inCenter(records.event_types, id),
    thresholds: inCenter(records.thresholds, id),
  };
  const context = { ...setup, actor: caller.user, now: records.now(), timezone };
  return applyCommand(record, { kind, input }, context);
};

const store = ({ records, streams }: Asking, { record, changed }: Outcome) => {
  records.trips.set(record.trip.id, record);
  if (changed) streams.publishTrip(record.trip);
  return record.trip;
};

const tripHolding = ({ trips }: Records, eventId: string) =>
  [...trips.values()].find(({ events }) => withId(events, eventId))?.trip.id;

const freeCode = (center: Center, taken: Set<string>) => {
  let number = FIRST_TRIP_NUMBER;
  while (taken.has(`${center.code}-${number}`)) number++;
  return `${center.code}-${number}`;
};

export const tripWrites = {
  createTrip(asking, input) {
    const { records, caller } = asking;
    const {
      id = records.newId(),
      code,
      ...plan
    } = inputFor(asking, 'planTrips', newTripSchema, input);
    const center = requireCenter(caller, plan.center_id);
    if (records.trips.has(id)) return { trip: visibleRecord(asking, id).trip };

    const taken = new Set(tripsIn(records, center.id).map((trip) => trip.code));
    if (code && taken.has(code)) {
      const message = `Trip code ${code} is already in use`;
      throw new Refusal('duplicate', message, { code: message });
    }
    const outcome = openTrip(
      { ...plan, id, event_id: records.newId(), code: code ?? freeCode(center, taken) },
      { actor: caller.user, now: records.now(), timezone: center.timezone },
    );
    return { trip: store(asking, outcome) };
  },

  editTrip(asking, tripId, edit) {
    const input = inputFor(asking, 'planTrips', tripEditSchema, edit);
    const outcome = decide(asking, visibleRecord(asking, tripId), 'editTrip', input);
    return { trip: store(asking, outcome) };
  },

  cancelTrip(asking, tripId, reason) {
    const input = inputFor(asking, 'planTrips', cancellationSchema, { reason });
    const outcome = decide(asking, visibleRecord(asking, tripId), 'cancelTrip', input);
    return { trip: store(asking, outcome) };
  },

  recordBilling(asking, tripId, billing) {
    const input = {
      id: asking.records.newId(),
      ...inputFor(asking, 'bill', newBillingSchema, billing),
    };
    const outcome = decide(asking, visibleRecord(asking, tripId), 'recordBilling', input);
    return { trip: store(asking, outcome), event: outcome.event, billing: outcome.billing };
  },

  correctBilling(asking, tripId, correction) {
    const input = inputFor(asking, 'bill', billingCorrectionSchema, correction);
    const outcome = decide(asking, visibleRecord(asking, tripId), 'correctBilling', input);
    return { trip: store(asking, outcome), billing: outcome.record.billing };
  },

  recordEvent(asking, event) {
    const { trip_id, ...entry } = parse(newEventSchema, event);
    const outcome = decide(asking, visibleRecord(asking, trip_id), 'recordEvent', entry);
    const isUploaded = (path: string) => asking.records.photos.get(path)?.trip_id === trip_id;
    if (!outcome.event.photo_paths.every(isUploaded)) {
      throw invalidInput({ photo_paths: 'A photo was not uploaded for this trip' });
    }
    if (outcome.changed && tripHolding(asking.records, entry.id)) {
      throw new Refusal('duplicate', 'Another event has this id');
    }
    return { trip: store(asking, outcome), event: outcome.event };
  },

  voidEvent(asking, id, reason) {
    const input = { id, ...parse(voidSchema, { reason }) };
    const record = visibleRecord(asking, tripHolding(asking.records, id), 'Event');
    const outcome = decide(asking, record, 'voidEvent', input);
    return { trip: store(asking, outcome), event: outcome.event };
  },

  uploadPhoto(asking, { id, trip_id, file }) {
    const { photos } = asking.records;
    visibleRecord(asking, trip_id);
    const path = `${id}.jpg`;
    const first = photos.get(path);
    if (!first) {
      photos.set(path, { trip_id, uri: 'uri' in file ? file.uri : URL.createObjectURL(file) });
    } else if (first.trip_id !== trip_id) {
      throw new Refusal('duplicate', 'Another photo has this id');
    }
    return { path };
  },
} satisfies Partial<Answers>;
