import {
  idTaken,
  isPhotoOf,
  requireCenter,
  requirePhotosOf,
  valueTaken,
  type Center,
  type Outcome,
  type TripRecord,
} from '@outgate/domain';
import {
  applyCommand,
  openTrip,
  type CommandInput,
  type CommandKind,
} from '@outgate/domain/server';
import {
  billingCorrectionSchema,
  cancellationSchema,
  newBillingSchema,
  newEventSchema,
  newTripSchema,
  tripEditSchema,
  reasonSchema,
} from '@outgate/domain/schemas';
import { inputFor, parse } from './access.ts';
import type { Handlers, CallContext } from './handlers.ts';
import { inCenter, tripsIn, withId, type Records } from './records.ts';
import { storeRecord } from './stays.ts';
import { visibleRecord } from './tripReads.ts';

const FIRST_TRIP_NUMBER = 1001;

export const commandContext = ({ records, caller }: CallContext, centerId: string) => ({
  docks: inCenter(records.docks, centerId),
  event_types: inCenter(records.event_types, centerId),
  thresholds: inCenter(records.thresholds, centerId),
  actor: caller.user,
  now: records.now(),
  timezone: requireCenter(caller, centerId).timezone,
});

const decide = <Kind extends CommandKind>(
  context: CallContext,
  record: TripRecord,
  kind: Kind,
  input: CommandInput<Kind>,
) => applyCommand(record, { kind, input }, commandContext(context, record.trip.center_id));

const store = (context: CallContext, { record, changed }: Outcome) =>
  (changed ? storeRecord(context, record) : record).trip;

export const tripHolding = ({ trips }: Records, eventId: string) =>
  [...trips.values()].find(({ events }) => withId(events, eventId))?.trip.id;

const freeCode = (center: Center, taken: Set<string>) => {
  let number = FIRST_TRIP_NUMBER;
  while (taken.has(`${center.code}-${number}`)) number++;
  return `${center.code}-${number}`;
};

export const tripWrites = {
  createTrip(context, input) {
    const { records, caller } = context;
    const {
      id = records.newId(),
      code,
      ...plan
    } = inputFor(context, 'planTrips', newTripSchema, input);
    const center = requireCenter(caller, plan.center_id);
    if (records.trips.has(id)) return { trip: visibleRecord(context, id).trip };

    const taken = new Set(tripsIn(records, center.id).map((trip) => trip.code));
    if (code && taken.has(code)) throw valueTaken('code', `Trip code ${code} is already in use`);
    const outcome = openTrip(
      { ...plan, id, event_id: records.newId(), code: code ?? freeCode(center, taken) },
      { actor: caller.user, now: records.now(), timezone: center.timezone },
    );
    return { trip: store(context, outcome) };
  },

  editTrip(context, tripId, edit) {
    const input = inputFor(context, 'planTrips', tripEditSchema, edit);
    const outcome = decide(context, visibleRecord(context, tripId), 'editTrip', input);
    return { trip: store(context, outcome) };
  },

  cancelTrip(context, tripId, reason, still_here) {
    const input = {
      event_id: context.records.newId(),
      ...inputFor(context, 'planTrips', cancellationSchema, { reason, still_here }),
    };
    const outcome = decide(context, visibleRecord(context, tripId), 'cancelTrip', input);
    return { trip: store(context, outcome) };
  },

  recordBilling(context, tripId, billing) {
    const input = {
      id: context.records.newId(),
      ...inputFor(context, 'bill', newBillingSchema, billing),
    };
    const outcome = decide(context, visibleRecord(context, tripId), 'recordBilling', input);
    return { trip: store(context, outcome), event: outcome.event, billing: outcome.billing };
  },

  correctBilling(context, tripId, correction) {
    const input = inputFor(context, 'bill', billingCorrectionSchema, correction);
    const outcome = decide(context, visibleRecord(context, tripId), 'correctBilling', input);
    return { trip: store(context, outcome), billing: outcome.record.billing };
  },

  recordEvent(context, event) {
    const { trip_id, ...entry } = parse(newEventSchema, event);
    const outcome = decide(context, visibleRecord(context, trip_id), 'recordEvent', entry);
    const { records } = context;
    requirePhotosOf(outcome.event, (path) => records.photos.get(path));
    if (outcome.changed && (records.yardEvents.has(entry.id) || tripHolding(records, entry.id))) {
      throw idTaken('event');
    }
    return { trip: store(context, outcome), event: outcome.event };
  },

  voidEvent(context, id, reason) {
    const input = { id, ...parse(reasonSchema, { reason }) };
    const record = visibleRecord(context, tripHolding(context.records, id), 'Event');
    const outcome = decide(context, record, 'voidEvent', input);
    return { trip: store(context, outcome), event: outcome.event };
  },

  clearFlag(context, id, reason) {
    const input = { id, ...inputFor(context, 'clearFlags', reasonSchema, { reason }) };
    const record = visibleRecord(context, tripHolding(context.records, id), 'Event');
    return { trip: store(context, decide(context, record, 'clearFlag', input)) };
  },

  uploadPhoto(context, { id, file, ...owner }) {
    const { photos } = context.records;
    const center_id =
      'center_id' in owner
        ? requireCenter(context.caller, owner.center_id).id
        : visibleRecord(context, owner.trip_id).trip.center_id;
    const path = `${id}.jpg`;
    const first = photos.get(path);
    if (!first) {
      const uri = 'uri' in file ? file.uri : URL.createObjectURL(file);
      photos.set(path, { ...owner, center_id, uri });
    } else if (!isPhotoOf(owner, first)) {
      throw idTaken('photo');
    }
    return { path };
  },
} satisfies Partial<Handlers>;
