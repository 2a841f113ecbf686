import assert from 'node:assert/strict';
import { memoryApi } from '@outgate/dev/memoryApi/memoryApi.ts';
import { MINUTE } from '@outgate/domain';
import { createLedger } from './ledger.ts';
import { agentActs, coordinatorActs } from './people.ts';
import { createPhone } from './phone.ts';
import { createWorld } from './world.ts';

const STORM_MINUTES = 10;
const CALM_MINUTES = 6;

/** Three phones and a coordinator work through a storm. Throws if the queue let anyone down. */
export const workShift = async (seed: number) => {
  const world = createWorld(seed);
  const server = memoryApi({ now: world.now });
  const ledger = createLedger(server);
  const center = server.addCenter();
  const staff = [1, 2, 3].map(() => server.addPerson('operations', center));
  const coordinator = server.signIn('supervisor', center);
  const yard = { world, server, ledger, center, staff, coordinator, dock: server.addDock(center) };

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

  /** Each person signs in on each phone, and stays long enough for it to send what it can. */
  const everyoneReturns = async () => {
    for (const person of staff) {
      for (const phone of phones) phone.setSession(server.sessionFor(person));
      await world.run(CALM_MINUTES);
      for (const [first] of phones.flatMap(({ queue }) => [
        ...queue.view.getState().byTrip.values(),
      ])) {
        const isDue = first.state === 'pending' && first.owner.id === person.id;
        assert(!isDue || ledger.isBroken(first.payload.trip_id), 'held up with a good signal');
      }
    }
  };
  const queued = () => phones.flatMap(({ disk }) => [...disk.storage.values()]).join();

  world.stormy = false;
  for (const phone of phones) phone.hasSignal = true;
  await everyoneReturns();
  ledger.brokenTrips.clear();
  for (let before; before !== queued(); await everyoneReturns()) before = queued();

  ledger.audit();
  for (const { queue } of phones) {
    assert.deepEqual(queue.sessions.getState().kept, {}, 'a token was kept with nothing to send');
  }
  return ledger.counts;
};
