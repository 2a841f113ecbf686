import assert from 'node:assert/strict';
import { memoryApi } from '@outgate/dev/memoryApi/memoryApi.ts';
import { MINUTE, isOtherEvent, stepsSkipped } from '@outgate/domain';
import { requireTrueDock } from './docks.ts';
import { finishTrips } from './lastShift.ts';
import { createLedger } from './ledger.ts';
import { agentActs, coordinatorActs } from './people.ts';
import { createPhone } from './phone.ts';
import { createWorld } from './world.ts';

const STORM_MINUTES = 10;
const CALM_MINUTES = 6;

/** With a signal and a session, an event may wait only behind a step that its trip still lacks. */
const requireGoodReasonsToWait = (ledger, phone) => {
  for (const [tripId, ops] of phone.queue.view.getState().byTrip) {
    if (ledger.isBroken(tripId)) continue;
    const { status } = ledger.recordOf({ tripId }).trip;
    const isLacking = ({ payload }) => stepsSkipped(status, payload.type_key) >= 0;
    for (const [index, { state, owner, payload }] of ops.entries()) {
      if (state === 'failed' || !phone.hasSession(owner.id)) continue;
      const hasReason = !isOtherEvent(payload.type_key) && ops.slice(0, index).some(isLacking);
      assert(hasReason && stepsSkipped(status, payload.type_key) !== 0, 'left waiting for nothing');
      ledger.count('waitedForStep');
    }
  }
};

/** Three phones and a coordinator work through a storm. Throws if the queue let anyone down. */
export const workShift = async (seed: number) => {
  const world = createWorld(seed);
  const server = memoryApi({ now: world.now });
  const ledger = createLedger(server);
  const center = server.addCenter();
  const staff = [1, 2, 3].map(() => server.addPerson('operations', center));
  const coordinator = server.signIn('supervisor', center);
  const docks = [1, 2, 3, 4].map(() => server.addDock(center));
  const yard = { world, server, ledger, center, staff, coordinator, docks };

  const phones = [1, 1, 1 + world.upTo(2)].map((tabs) => createPhone(world, server, ledger, tabs));
  const shared = [await server.makeTrip(center), await server.makeTrip(center)];
  for (const phone of phones) {
    const own = [
      await server.makeTrip(center),
      await server.makeTrip(center, { status: 'loading' }),
    ];
    [...shared, ...own].forEach(phone.hear);
  }
  if (world.chance(0.3)) ledger.brokenTrips.add(shared[0].id);

  const nowAndThen = (withinMs, action) =>
    world.after(1000 + world.upTo(withinMs), () => {
      if (!world.stormy) return undefined;
      nowAndThen(withinMs, action);
      return action();
    });

  nowAndThen(20_000, () => coordinatorActs(yard));
  nowAndThen(20 * MINUTE, () => server.expireSessions(world.oneOf(staff)));
  for (const phone of phones) {
    nowAndThen(MINUTE, () => agentActs(yard, phone));
    nowAndThen(4 * MINUTE, () => (phone.hasSignal = world.chance(0.6)));
    nowAndThen(40 * MINUTE, () => (phone.clockError = world.oneOf([-10, 10]) * MINUTE));
    nowAndThen(MINUTE, () => {
      if (!phone.hasSignal) return;
      for (const id of phone.trips.keys()) phone.hear(server.records.trips.get(id).trip);
    });
  }
  await world.run(STORM_MINUTES);

  world.stormy = false;
  await world.run(1);
  for (const phone of phones) {
    phone.hasSignal = true;
    phone.clockError = 0;
    phone.setSession(server.sessionFor(phone.session?.user ?? world.oneOf(staff)));
  }
  await world.run(CALM_MINUTES);
  for (const phone of phones) requireGoodReasonsToWait(ledger, phone);
  ledger.brokenTrips.clear();
  await world.run(CALM_MINUTES);
  for (const phone of phones) await finishTrips(yard, phone);

  // What is left belongs to people whose sessions ended. Each signs in on each phone again.
  for (const person of staff) {
    for (const phone of phones) phone.setSession(server.sessionFor(person));
    await world.run(CALM_MINUTES);
  }

  ledger.audit();
  for (const record of server.records.trips.values()) requireTrueDock(ledger, record);
  for (const { queue } of phones) {
    assert.deepEqual(queue.sessions.getState().kept, {}, 'a token was kept with nothing to send');
  }
  for (const session of ledger.signedOut) {
    await assert.rejects(session.yard.me(), { status: 401 }, 'a session outlasted Sign out');
  }
  return ledger.counts;
};
