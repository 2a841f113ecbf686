import {
  MINUTE,
  Refusal,
  instantAt,
  isEditable,
  nextMoves,
  statusesAccepting,
  stepOf,
  stepsSkipped,
} from '@outgate/domain';
import { asSeen } from '@outgate/mobile/src/features/sync/pendingOp.ts';
import { expectedVersion, projectTrip } from '@outgate/mobile/src/features/sync/projection.ts';
import { DiskFull } from './phone.ts';

const unless = (Expected) => (error) => {
  if (!(error instanceof Expected)) throw error;
};

/** One thing that the person holding a phone might do next. */
export const agentActs = async ({ world, server, ledger, center, dock, staff }, phone) => {
  const { queue, session } = phone;
  const truthOf = (tripId) => server.records.trips.get(tripId).trip;

  const capture = async () => {
    const seen = world.oneOf([...phone.trips.values()]);
    const trip = projectTrip(seen, queue.view.getState().byTrip.get(seen.id) ?? []);
    // The agent sees the truck, and so knows of steps that the phone has missed.
    const truth = truthOf(seen.id);
    const [due] = nextMoves('operations', truth.status);
    const missedSteps = due && stepsSkipped(trip.status, due) > 0;
    const guessed = trip.status === 'loaded' && !missedSteps && world.chance(0.1);
    const usual =
      (world.chance(0.85) && world.oneOf(nextMoves('operations', trip.status))) || 'incident';
    const typeKey = (missedSteps && due) || (guessed && 'departure') || usual;

    const id = world.newId();
    const trip_version = expectedVersion(trip, typeKey);
    const drafts = Array.from(
      { length: typeKey === 'departure' ? 1 + world.upTo(3) : world.upTo(3) },
      () => ({
        id: world.newId(),
        uri: `file:///cache/${world.newId()}.jpg`,
      }),
    );
    const captured_at = instantAt(world.now() + phone.clockError);
    const entry = {
      id,
      phone,
      typeKey,
      guessed,
      tripId: trip.id,
      ownerId: session.user.id,
      seal: `S-${world.upTo(9999)}`,
      photos: drafts.map(({ uri }) => uri),
      trueTime: world.now(),
      clockError: phone.clockError,
      versionKnown: seen.version + (missedSteps ? stepsSkipped(seen.status, due) : 0),
      save: 'interrupted',
    };
    ledger.entries.set(id, entry);
    const payload = {
      trip_id: trip.id,
      type_key: typeKey,
      trip_version,
      occurred_at: captured_at,
      captured_at,
      note: `Capture ${id}`,
      seal_no: entry.seal,
      pallet_count: typeKey === 'loading_end' ? 22 : null,
      dock_id: ['loading_start', 'dock_assigned'].includes(typeKey) ? dock.id : null,
    };
    const labels = { type_label: typeKey, dock_label: null, timezone: center.timezone };
    try {
      await queue.save(
        { ...labels, id, payload, owner: session.user, center_id: center.id, trip: asSeen(seen) },
        drafts,
      );
      entry.save = 'done';
    } catch (error) {
      unless(DiskFull)(error);
      entry.save = 'refused';
    }
  };

  const dealWithFailure = async (op) => {
    const entry = ledger.entries.get(op.id);
    const trip = truthOf(entry.tripId);
    entry.everFailed = true;
    if (op.remedy === 'time') {
      entry.retimed = true;
      const time = instantAt(world.now());
      return queue.retry(op.id, { times: { occurred_at: time, captured_at: time } });
    }
    if (stepOf(entry.typeKey) && statusesAccepting(entry.typeKey).includes(trip.status)) {
      await queue.retry(op.id, { trip });
      return Object.assign(entry, { versionKnown: trip.version, guessed: false });
    }
    if (world.chance(0.7)) {
      entry.withdrawn ??= 'noted';
      return queue.keepAsNote(op.id, session.user);
    }
    entry.withdrawn = 'discarded';
    return queue.discard(op);
  };

  if (!queue) return;
  if (!session) {
    return phone.setSession(phone.hasSignal ? server.sessionFor(world.oneOf(staff)) : null);
  }
  if (world.chance(0.04)) {
    await queue.keepSession().catch(unless(DiskFull));
    return phone.setSession(null);
  }
  const failure = queue.view
    .getState()
    .ops.find((op) => op.state === 'failed' && op.owner.id === session.user.id);
  return failure && world.chance(0.3)
    ? dealWithFailure(failure).catch(unless(DiskFull))
    : capture();
};

/** One thing that Traffic might do from a desk with a good line. */
export const coordinatorActs = async ({ world, server, ledger, coordinator: { yard } }) => {
  const { trip, events } = world.oneOf([...server.records.trips.values()]);
  const act = async () => {
    if (trip.status === 'loaded') return { trip: await server.advanceTrip(trip, 'billed') };
    if (world.chance(0.03)) return yard.cancelTrip(trip.id, 'Order withdrawn');
    if (world.chance(0.05)) return yard.voidEvent(events.at(-1).id, 'Wrong trip');
    if (!isEditable(trip.status) || world.chance(0.8)) return undefined;
    const planned_load_at = instantAt(Date.parse(trip.planned_load_at) + MINUTE);
    return yard.editTrip(trip.id, { version: trip.version, planned_load_at });
  };
  const reply = await act().catch(unless(Refusal));
  if (reply?.trip.version > trip.version) ledger.coordinatorWrote(reply.trip);
};
