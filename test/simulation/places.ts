import assert from 'node:assert/strict';
import { memoryApi } from '@outgate/dev/memoryApi/memoryApi.ts';
import {
  MINUTE,
  dockStates,
  eventFit,
  instantAt,
  plateOf,
  tripsOf,
  yardEventsOf,
} from '@outgate/domain';
import { asSeen } from '@outgate/mobile/src/data/queue/pendingOp.ts';
import { expectedVersion } from '@outgate/mobile/src/data/queue/projection.ts';
import { projectYard } from '@outgate/mobile/src/data/queue/yardProjection.ts';
import { deskActs, voidMistakes } from './desk.ts';
import { DiskFull, createPhone } from './phone.ts';
import { movesOf, newTruck } from './trucks.ts';
import { createWorld, unless } from './world.ts';

const STORMS = 3;
const MOVES_PER_STORM = 16;
const OFFLINE_MOVES = 6;
const CALM_MINUTES = 30;

/** The guard keeps at it until the event is safe, through restarts and a full disk. */
const saveOn = async ({ world, unsent }, phone, capture) => {
  const { id, payload } = capture;
  const hasPhoto = payload.type_key === 'departure' || world.chance(0.2);
  const drafts = hasPhoto ? [{ id: world.newId(), uri: `file:///cache/${id}.jpg` }] : [];
  unsent.set(id, payload);
  while (unsent.has(id) && ![...phone.disk.storage.keys()].some((key) => key.endsWith(id))) {
    world.after(0, () => phone.queue?.save(capture, drafts).catch(unless(DiskFull)));
    await world.pause(1000);
  }
};

/** A truck makes one of its moves, and the guard with this phone records it. */
const moveTruck = async (yard, phone) => {
  const { world, server, center, trucks, phones } = yard;
  const [name, move] = world.oneOf(Object.entries(movesOf(yard, world.oneOf(trucks)))) ?? [];
  if (!move) return;
  const { trip, ...fields } = await move();
  yard.count(name);

  // Every phone has the plan. Only one with a signal knows what has happened since.
  const hears = ({ hasSignal, trips }) => trip && (hasSignal || !trips.has(trip.id));
  for (const { hear } of phones.filter(hears)) hear(server.records.trips.get(trip.id).trip);
  const known = trip && phone.trips.get(trip.id);
  const captured_at = instantAt(world.now());
  await saveOn(yard, phone, {
    id: world.newId(),
    payload: {
      ...fields,
      trip_id: known?.id ?? null,
      trip_version:
        known && expectedVersion(phone.queue ? phone.shown(known) : known, fields.type_key),
      occurred_at: captured_at,
      captured_at,
    },
    trip: known && asSeen(known),
    owner: phone.session.user,
    center_id: center.id,
    type_label: name,
    dock_label: null,
    timezone: center.timezone,
  });
};

/** What a guard does in Sync queue. A step that came ahead of another phone's waits for that one. */
const resolveFailures = ({ world, server, unsent, count }, { queue, session }) => {
  const resolve = (op) => {
    const { trip_id, type_key } = op.payload;
    assert(trip_id, `an event with no trip was refused: ${op.last_error}`);
    const { trip } = server.records.trips.get(trip_id);
    const fit = eventFit(trip.status, type_key);
    if (fit === 'fits') return queue.retry(op.id, { trip });
    if (type_key === 'arrival') {
      return queue.keepWithNoTrip(op.id, session.user).then(() => count('keptAsVisitor'));
    }
    if (trip.status === 'departed') return queue.discard(op).then(() => unsent.delete(op.id));
    // As when a try that had timed out was stored after a later one was refused.
    return fit === 'passed' && queue.keepAsNote(op.id, session.user);
  };
  for (const op of queue?.view.getState().ops.filter(({ state }) => state === 'failed') ?? []) {
    world.after(0, () => Promise.resolve(resolve(op)).catch(unless(DiskFull)));
  }
};

/** Holds Board's Inside filter and Docks, as a phone shows them, to where the trucks really are. */
const requireTruePlaces = async ({ desk, center, docks, trucks, unsent }, phone) => {
  const board = await desk.board(center.id);
  const known = { centerId: center.id, trips: tripsOf(board), yardEvents: yardEventsOf(board) };
  const { byTrip } = phone.queue.view.getState();
  const { units, trips } = projectYard(known, byTrip, phone.session.user.id);

  const place = (plate, dockId) =>
    `${plate} at ${docks.find(({ id }) => id === dockId)?.label ?? 'no dock'}`;
  const requireSame = (shown, truth, what) =>
    assert.deepEqual(shown.sort(), truth.sort(), `${what} shows [${shown}], not [${truth}]`);
  const inside = trucks.filter((truck) => truck.inside);
  const placesOf = (some) => some.map(({ plate, dock }) => place(plate, dock?.id));

  requireSame(
    units.map((unit) => place(unit.unit_plate, unit.dock_id)),
    placesOf(inside),
    'Inside',
  );
  requireSame(
    dockStates(docks, trips).flatMap((state) =>
      state.trips.map((trip) => place(plateOf(trip), state.dock.id)),
    ),
    placesOf(inside.filter(({ dock }) => dock)),
    'Docks',
  );
  if (unsent.size > 0) return;
  // The app shows a plate once whatever it is sent, so the server's lists are checked as well.
  const sent = [...known.trips, ...board.visitors].filter((record) => record.inside);
  requireSame(
    sent.map(plateOf),
    inside.map(({ plate }) => plate),
    'The server',
  );
};

const storm = async (yard) => {
  const { world, phones } = yard;
  world.stormy = true;
  for (let moves = 0; moves < MOVES_PER_STORM; moves++) {
    if (world.chance(0.3)) world.oneOf(phones).hasSignal = world.chance(0.6);
    await moveTruck(yard, world.oneOf(phones));
    await world.pause(1000 + world.upTo(30_000));
    await deskActs(yard);
    resolveFailures(yard, world.oneOf(phones));
    await world.pause(1000);
  }
};

const syncEverything = async (yard) => {
  const { world, phones, unsent } = yard;
  world.stormy = false;
  for (const phone of phones) phone.hasSignal = true;
  const isBusy = ({ queue }) => !queue || queue.view.getState().ops.length > 0;
  for (let minutes = 0; phones.some(isBusy); minutes++) {
    assert(minutes < CALM_MINUTES, 'a queue never emptied');
    for (const phone of phones) resolveFailures(yard, phone);
    await world.pause(MINUTE);
  }
  assert.deepEqual([...unsent.values()], [], 'a saved event is lost');
  await voidMistakes(yard);
};

const playDay = async (yard) => {
  const [phone] = yard.phones;
  for (let storms = 0; storms < STORMS; storms++) {
    await storm(yard);
    await syncEverything(yard);
    await requireTruePlaces(yard, phone);
  }

  // What one phone records with no signal shows on it at once.
  phone.hasSignal = false;
  for (const { trip } of yard.server.records.trips.values()) phone.hear(trip);
  for (let moves = 0; moves < OFFLINE_MOVES; moves++) {
    await moveTruck(yard, phone);
    await requireTruePlaces(yard, phone);
  }
  await syncEverything(yard);
  await requireTruePlaces(yard, phone);
};

/** Trucks come and go, and three unreliable phones record it. Throws if one is ever misplaced. */
export const followTrucks = async (seed: number) => {
  const world = createWorld(seed);
  const server = memoryApi({ now: world.now });
  const center = server.addCenter();
  const counts = {};
  const count = (what) => void (counts[what] = (counts[what] ?? 0) + 1);
  /** By id: the events that were captured and that the server does not have. */
  const unsent = new Map();
  const ledger = {
    count,
    isBroken: () => false,
    stored: ({ id }) => unsent.delete(id),
    failed() {},
  };
  const phones = [1, 2, 3].map(() => createPhone(world, server, ledger, 1));
  for (const phone of phones) phone.setSession(server.signIn('operations', center));

  const yard = {
    world,
    server,
    center,
    phones,
    unsent,
    count,
    desk: server.signIn('supervisor', center).yard,
    docks: [1, 2, 3].map(() => server.addDock(center)),
    trucks: [1, 2, 3, 4].map((number) => newTruck(`TRK-00${number}`)),
    /** The ids of events that the desk has yet to void. */
    mistakes: [],
  };
  let isOver = false;
  world.after(0, () => playDay(yard).then(() => (isOver = true)));
  while (!isOver) await world.run(1);
  return counts;
};
