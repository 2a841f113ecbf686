import {
  MINUTE,
  Refusal,
  hasReached,
  instantAt,
  isEditable,
  nextMoves,
  statusesAccepting,
  stepOf,
  stepsSkipped,
  unitMoves,
} from '@outgate/domain';
import { choicesFor } from '@outgate/mobile/src/data/queue/choices.ts';
import { asSeen } from '@outgate/mobile/src/data/queue/pendingOp.ts';
import { expectedVersion } from '@outgate/mobile/src/data/queue/projection.ts';
import { DiskFull } from './phone.ts';
import { unless } from './world.ts';

export const nextStep = (status) => nextMoves('operations', status).find(stepOf);

/** Fills in an event form for a trip, as the phone shows it, and saves. */
export const saveEvent = async ({ world, ledger, center, docks }, phone, seen, typeKey, facts) => {
  const { queue, session } = phone;
  const trip = phone.shown(seen);
  const id = world.newId();
  const drafts = Array.from(
    { length: typeKey === 'departure' ? 1 + world.upTo(3) : world.upTo(3) },
    () => ({ id: world.newId(), uri: `file:///cache/${world.newId()}.jpg` }),
  );
  const captured_at = instantAt(world.now() + phone.clockError);
  const entry = {
    id,
    phone,
    typeKey,
    tripId: trip.id,
    owner: session.user,
    seal: `S-${world.upTo(9999)}`,
    photos: drafts.map(({ uri }) => uri),
    trueTime: world.now(),
    clockError: phone.clockError,
    versionKnown: seen.version,
    sawLoading: hasReached(trip.status, 'loading'),
    save: 'interrupted',
    ...facts,
  };
  ledger.entries.set(id, entry);
  const payload = {
    trip_id: trip.id,
    type_key: typeKey,
    trip_version: expectedVersion(trip, typeKey),
    occurred_at: captured_at,
    captured_at,
    note: `Capture ${id}`,
    seal_no: entry.seal,
    pallet_count: typeKey === 'loading_end' ? 22 : null,
    dock_id: ['loading_start', 'dock_assigned'].includes(typeKey) ? world.oneOf(docks).id : null,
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

/** The events that cannot go by themselves, and for which Sync queue gives this person a button. */
export const awaitingDecision = (phone, ops) =>
  ops.filter(
    (op) =>
      (op.state === 'failed' || !phone.hasSession(op.owner.id)) &&
      choicesFor(op, phone.session, phone.hasSession).retry,
  );

/** Retry or Take over, with the answer that its dialog asks for. */
export const sendAgain = async ({ world, ledger }, phone, op) => {
  const entry = ledger.entries.get(op.id);
  const { trip } = ledger.recordOf(entry);
  const by = phone.session.user;
  entry.everStuck = true;
  if (op.remedy === 'time') {
    entry.retimed = true;
    const time = instantAt(world.now());
    return phone.queue.retry(op.id, { by, times: { occurred_at: time, captured_at: time } });
  }
  if (op.remedy !== 'version') return phone.queue.retry(op.id, { by });
  await phone.queue.retry(op.id, { by, trip });
  return Object.assign(entry, { versionKnown: trip.version, guessed: false });
};

/** One thing that the person holding a phone might do next. */
export const agentActs = async (yard, phone) => {
  const { world, server, ledger, staff } = yard;
  const { queue, session } = phone;
  const truthOf = (tripId) => server.records.trips.get(tripId).trip;

  const capture = () => {
    const seen = world.oneOf([...phone.trips.values()]);
    const shown = phone.shown(seen);
    const { status } = shown;
    // The agent sees the truck, and so knows of steps that the phone has missed.
    const due = nextStep(truthOf(seen.id).status);
    if (due && stepsSkipped(status, due) > 0) {
      const versionKnown = seen.version + stepsSkipped(seen.status, due);
      return saveEvent(yard, phone, seen, due, { versionKnown });
    }
    const guess = { assigned: 'loading_start', loaded: 'departure' }[status];
    if (guess && world.chance(0.1)) return saveEvent(yard, phone, seen, guess, { guessed: true });
    const move = world.chance(0.85) && world.oneOf(nextMoves('operations', status));
    return saveEvent(yard, phone, seen, move || world.oneOf(['incident', ...unitMoves(shown)]));
  };

  const decide = (op) => {
    const entry = ledger.entries.get(op.id);
    const fits = statusesAccepting(op.payload.type_key).includes(truthOf(entry.tripId).status);
    if (fits || op.state === 'pending') return sendAgain(yard, phone, op);
    entry.everStuck = true;
    if (choicesFor(op, session, phone.hasSession).discard && world.chance(0.3)) {
      entry.withdrawn = 'discarded';
      return queue.discard(op);
    }
    entry.withdrawn ??= 'noted';
    return queue.keepAsNote(op.id, session.user);
  };

  if (!queue) return;
  if (!session) {
    return phone.setSession(phone.hasSignal ? server.sessionFor(world.oneOf(staff)) : null);
  }
  if (world.chance(0.08)) {
    await queue.keepSession().then(() => ledger.signedOut.push(session), unless(DiskFull));
    return phone.setSession(null);
  }
  const [undecided] = awaitingDecision(phone, queue.view.getState().ops);
  return undecided && world.chance(0.3) ? decide(undecided).catch(unless(DiskFull)) : capture();
};

/** One thing that a supervisor might do from a desk with a good line. */
export const coordinatorActs = async ({ world, server, ledger, docks, coordinator: { yard } }) => {
  const { trip, events } = world.oneOf([...server.records.trips.values()]);
  const sendToDock = () => {
    const id = world.newId();
    const sawLoading = hasReached(trip.status, 'loading');
    ledger.deskSends.set(id, { trueTime: world.now(), sawLoading });
    return yard.recordEvent({
      id,
      trip_id: trip.id,
      type_key: 'dock_assigned',
      trip_version: trip.version,
      dock_id: world.oneOf(docks).id,
    });
  };
  const act = async () => {
    if (trip.status === 'loaded') return { trip: await server.advanceTrip(trip, 'billed') };
    if (world.chance(0.03)) return yard.cancelTrip(trip.id, 'Order withdrawn');
    if (world.chance(0.05)) return yard.voidEvent(events.at(-1).id, 'Wrong trip');
    if (world.chance(0.15)) return sendToDock();
    if (!isEditable(trip.status) || world.chance(0.8)) return undefined;
    const planned_load_at = instantAt(Date.parse(trip.planned_load_at) + MINUTE);
    return yard.editTrip(trip.id, { version: trip.version, planned_load_at });
  };
  const reply = await act().catch(unless(Refusal));
  if (reply?.trip.version > trip.version) ledger.coordinatorWrote(reply.trip);
};
