import type { MemoryApi } from '@outgate/dev/memoryApi/memoryApi.ts';
import { Refusal, instantAt } from '@outgate/domain';
import { Unreachable } from '@outgate/mobile/src/api/Unreachable.ts';
import { projectTrip } from '@outgate/mobile/src/data/queue/projection.ts';
import { createQueue } from '@outgate/mobile/src/data/queue/queue.ts';
import { tokenOf } from '@outgate/mobile/src/data/queue/tokenStore.ts';
import type { Ledger } from './ledger.ts';
import type { World } from './world.ts';

const TIMEOUT_MS = 15_000;
const never = () => new Promise(() => undefined);

export class DiskFull extends Error {}

/** The real queue on an unreliable device. A second tab shares its disk and sends as well. */
export const createPhone = (world: World, server: MemoryApi, ledger: Ledger, tabCount: number) => {
  const disk = { storage: new Map(), secrets: new Map(), photos: new Map() };
  let tabs = [];

  const phone = {
    disk,
    /** The trips as last heard of. */
    trips: new Map(),
    session: null,
    hasSignal: true,
    /** How wrong the time is until the next reply corrects it. */
    clockError: 0,
    /** The queue of the tab in use, once it has read the disk. */
    get queue() {
      return tabs[0]?.loaded ? tabs[0].queue : undefined;
    },
    opsOf: (tripId) => phone.queue.view.getState().byTrip.get(tripId) ?? [],
    hasSession: (ownerId) => !!tokenOf(phone.queue.sessions.getState(), ownerId),
    /** A trip as the screens show it to the person signed in. */
    shown: (trip) => projectTrip(trip, phone.opsOf(trip.id), phone.session.user.id),
    hear: (trip) => {
      if (trip.revision > (phone.trips.get(trip.id)?.revision ?? 0)) phone.trips.set(trip.id, trip);
    },
    setSession: (session) => {
      phone.session = session;
      const current = session && { ownerId: session.user.id, token: session.token };
      for (const { queue } of tabs) queue.setSession(current);
    },
  };

  const restart = () => {
    for (const tab of tabs) tab.dead = true;
    tabs = [];
    ledger.count('restarts');
    world.after(world.upTo(20_000), launch);
    return never();
  };

  const openTab = () => {
    const tab = { dead: false, loaded: false, queue: undefined };
    const pause = (ms) => world.pause(ms).then(() => tab.dead && never());
    const read = (look) => pause(world.upTo(20)).then(look);

    /** The app can die on either side of any write. */
    const write = async (change, { needsRoom = true } = {}) => {
      await pause(world.upTo(20));
      if (needsRoom && world.mishap(0.02)) throw new DiskFull('The disk is full');
      if (world.mishap(0.015)) await restart();
      change();
      if (world.mishap(0.015)) await restart();
      for (const other of tabs) {
        if (other !== tab) world.after(world.upTo(50), () => other.queue.load());
      }
    };

    const keyValues = (values) => ({
      getAllKeys: () => read(() => [...values.keys()].reverse()),
      multiGet: (keys) => read(() => keys.map((key) => [key, values.get(key) ?? null])),
      getItem: (key) => read(() => values.get(key) ?? null),
      setItem: (key, value) => write(() => values.set(key, value)),
      removeItem: (key) => write(() => values.delete(key), { needsRoom: false }),
    });

    const call = (token, name) => async (input) => {
      const arrive = async () => {
        if (input && ledger.isBroken(input.trip_id)) throw new Refusal('server_error', 'Broken');
        if (world.mishap(0.1)) {
          throw new Refusal(
            world.oneOf(['unavailable', 'server_error', 'too_many_requests']),
            'Busy',
          );
        }
        const reply = await server.actAs(token)[name](input);
        if (reply?.event) ledger.stored(reply.event);
        return reply;
      };
      const timeOut = async () => {
        await pause(TIMEOUT_MS);
        throw new Unreachable();
      };

      await pause(world.upTo(2000));
      if (!phone.hasSignal) throw new Unreachable();
      if (world.mishap(0.1)) {
        // Lost, or so slow that it turns up after the phone has tried again.
        if (world.chance(0.3)) {
          world.after(world.upTo(60_000), () => Promise.allSettled([arrive()]));
        }
        return timeOut();
      }
      // Somebody else's JSON.
      if (input && world.mishap(0.02)) return {};
      const [outcome] = await Promise.allSettled([arrive()]);
      if (world.mishap(0.15)) {
        ledger.count('lostReplies');
        return timeOut();
      }
      await pause(world.upTo(2000));
      phone.clockError = 0;
      if (outcome.status === 'fulfilled') return outcome.value;
      if (outcome.reason.status === 401 && phone.session?.token === token) phone.setSession(null);
      throw outcome.reason;
    };

    tab.queue = createQueue({
      api: {
        actAs: (token) => ({
          recordEvent: call(token, 'recordEvent'),
          recordYardEvent: call(token, 'recordYardEvent'),
          uploadPhoto: call(token, 'uploadPhoto'),
          tripRecord: call(token, 'tripRecord'),
          closeSession: call(token, 'closeSession'),
        }),
      },
      storage: keyValues(disk.storage),
      secrets: keyValues(disk.secrets),
      photos: {
        keep: (id, uri) => write(() => disk.photos.set(id, { uri })),
        open: (id) => read(() => disk.photos.get(id)),
        remove: (id) => write(() => disk.photos.delete(id), { needsRoom: false }),
      },
      now: () => instantAt(world.now() + phone.clockError),
      after: (ms, action) => world.after(ms, () => tab.dead || action()),
      onAccepted: ({ trip }) => trip && phone.hear(trip),
      onFailed: (op) => world.after(0, () => ledger.failed(op)),
    });
    tab.queue.start();
    tab.queue.load().then(() => (tab.loaded = true));
    return tab;
  };

  const launch = () => {
    tabs = Array.from({ length: tabCount }, openTab);
    phone.setSession(phone.session);
  };

  launch();
  return phone;
};
