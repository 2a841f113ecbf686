import { memoryApi } from '@outgate/dev/memoryApi/memoryApi.ts';
import { DAY, MINUTE, Refusal, instantAt } from '@outgate/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Directory, Paths } from 'expo-file-system';
import { photoFile } from '../../../test/fakeCamera';
import firstFormat from '../../../test/fixtures/queue-format-1.json';
import secondFormat from '../../../test/fixtures/queue-format-2.json';
import { queuedPhotos } from '../../services/queuedPhotos';
import { secureStorage } from '../../services/secureStorage';
import { asSeen } from './pendingOp';
import { expectedVersion, projectTrip } from './projection';
import { SEND_AFTER_MS, createQueue } from './queue';

let api, center, dock, ana, time, timers, queue, onFailed;

/** Lets everything happen that needs no timer. */
const settle = () => new Promise((resolve) => setTimeout(resolve));

const signIn = (session) => {
  queue.setSession(session && { ownerId: session.user.id, token: session.token });
  return settle();
};

const signOut = async () => {
  await queue.keepSession();
  await signIn(null);
};

/** Starts the queue on the phone's own storage, as after a restart. */
const restart = async (session = ana, server = api) => {
  queue?.stop();
  timers = new Set();
  queue = createQueue({
    api: server,
    storage: AsyncStorage,
    secrets: secureStorage,
    photos: queuedPhotos,
    now: () => instantAt(time),
    after: (ms, action) => {
      const timer = { ms, action };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    onAccepted: () => undefined,
    onFailed,
  });
  queue.start();
  await queue.load();
  await signIn(session);
};

const waitOutBackoff = async () => {
  const due = [...timers];
  timers.clear();
  for (const { action } of due) action();
  await settle();
  return due[0]?.ms;
};

const ops = () => queue.view.getState().ops;
const recordOf = (trip) => api.records.trips.get(trip.id);
const eventsOf = (trip) => recordOf(trip).events.slice(trip.revision);
const storedPhotos = () => new Directory(Paths.document, 'queued-photos').list();

const save = (trip, type_key, { photos = 0, by = ana, ...fields } = {}) => {
  const projected = projectTrip(trip, queue.view.getState().byTrip.get(trip.id) ?? [], by.user.id);
  const payload = {
    trip_id: trip.id,
    type_key,
    trip_version: expectedVersion(projected, type_key),
    occurred_at: instantAt(time),
    captured_at: instantAt(time),
    note: null,
    seal_no: 'S-1',
    pallet_count: type_key === 'loading_end' ? 22 : null,
    dock_id: type_key === 'loading_start' ? dock.id : null,
    ...fields,
  };
  const labels = {
    type_label: type_key,
    dock_label: payload.dock_id && dock.label,
    timezone: center.timezone,
  };
  return queue.save(
    {
      ...labels,
      id: randomUUID(),
      payload,
      owner: by.user,
      center_id: center.id,
      trip: asSeen(trip),
    },
    Array.from({ length: photos }, () => ({ id: randomUUID(), uri: photoFile() })),
  );
};

/** Lets the queue make its first try of the event that was just saved. */
const firstTry = () => {
  const timer = [...timers].findLast(({ ms }) => ms === SEND_AFTER_MS);
  timers.delete(timer);
  timer.action();
  return settle();
};

const capture = async (...event) => {
  const blocker = await save(...event);
  await firstTry();
  return blocker;
};

/** Captures with no signal, lets `meanwhile` happen, and reconnects. */
const captureOffline = async (trip, typeKeys, meanwhile = () => undefined) => {
  api.fail('unreachable');
  for (const typeKey of typeKeys) await capture(trip, typeKey, { photos: 1 });
  await meanwhile();
  api.recover();
  await waitOutBackoff();
};

const edit = (trip) => () =>
  api.signIn('traffic', center).yard.editTrip(trip.id, { version: trip.version, carrier: 'Other' });

beforeEach(async () => {
  await AsyncStorage.clear();
  for (const entry of Paths.document.list()) entry.delete();
  time = Date.parse('2027-01-07T16:00:00Z');
  api = memoryApi({ now: () => time });
  center = api.addCenter();
  dock = api.addDock(center);
  ana = api.signIn('operations', center, { name: 'Ana' });
  onFailed = jest.fn();
  await restart();
});

describe('sending', () => {
  test('an event whose reply is lost is stored once, and its photo is then cleared', async () => {
    const trip = await api.makeTrip(center);
    api.fail('lostReply', { only: 'recordEvent', times: 1 });
    await capture(trip, 'arrival', { photos: 1 });
    expect([ops().length, storedPhotos().length]).toEqual([1, 1]);

    await waitOutBackoff();
    expect(eventsOf(trip)).toMatchObject([{ type_key: 'arrival' }]);
    expect([ops(), storedPhotos(), onFailed.mock.calls]).toEqual([[], [], []]);
  });

  test.each(['unavailable', 'server_error', 'too_many_requests'])(
    'an answer of %s keeps the event and its photo, and is retried ever more slowly',
    async (code) => {
      api.fail(new Refusal(code, 'Not now'));
      await capture(await api.makeTrip(center), 'arrival', { photos: 1 });
      expect(ops()).toMatchObject([{ state: 'pending', attempts: 1, last_error: 'Not now' }]);
      expect(storedPhotos()).toHaveLength(1);

      const seconds = [];
      while (seconds.length < 8) seconds.push((await waitOutBackoff()) / 1000);
      expect(seconds).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
    },
  );

  test('one more try with no signal redraws no trip, and a refusal does', async () => {
    const trip = await api.makeTrip(center);
    api.fail('unreachable');
    await capture(trip, 'arrival');
    const { byTrip } = queue.view.getState();
    await waitOutBackoff();
    expect(ops()).toMatchObject([{ attempts: 2 }]);
    expect(queue.view.getState().byTrip).toBe(byTrip);

    api.recover();
    api.fail(new Refusal('forbidden', 'Not yours'));
    await waitOutBackoff();
    expect(queue.view.getState().byTrip.get(trip.id)).toMatchObject([{ state: 'failed' }]);
  });

  test('a new event leaves its trip’s earlier ones as they were drawn, however often tried', async () => {
    const trip = await api.makeTrip(center);
    api.fail('unreachable');
    await capture(trip, 'arrival');
    const [drawn] = queue.view.getState().byTrip.get(trip.id);
    await waitOutBackoff();
    await capture(trip, 'loading_start');
    expect(queue.view.getState().byTrip.get(trip.id)[0]).toBe(drawn);
  });

  test('an event is stored at once, and sent once its form has had time to close', async () => {
    const trip = await api.makeTrip(center);
    await save(trip, 'arrival');
    await settle();
    expect([ops().length, eventsOf(trip)]).toEqual([1, []]);

    expect(await waitOutBackoff()).toBe(SEND_AFTER_MS);
    expect([ops(), eventsOf(trip).length]).toEqual([[], 1]);
  });

  test('when the second of three photos fails, the retry sends only what is missing', async () => {
    const trip = await api.makeTrip(center);
    const uploads = () => api.calls.filter(({ name }) => name === 'uploadPhoto').length;
    api.fail('unreachable', { only: 'uploadPhoto', when: () => uploads() === 2 });
    await capture(trip, 'arrival', { photos: 3 });
    expect([ops()[0].state, eventsOf(trip)]).toEqual(['pending', []]);

    await waitOutBackoff();
    expect(new Set(eventsOf(trip)[0].photo_paths).size).toBe(3);
    expect(uploads()).toBe(4);
  });

  test('a reply that does not carry the event’s id sends nothing on its way', async () => {
    await restart(ana, { actAs: () => ({ recordEvent: async () => ({ welcome: true }) }) });
    await capture(await api.makeTrip(center), 'arrival');
    expect(ops()).toMatchObject([{ state: 'pending', attempts: 1 }]);
  });

  test('trips that keep failing hold up no other', async () => {
    const healthy = await api.makeTrip(center);
    api.fail(new Refusal('server_error', 'Broken'), {
      when: ({ args }) => args[0].trip_id !== healthy.id,
    });
    for (let count = 0; count < 5; count++) await capture(await api.makeTrip(center), 'arrival');
    await capture(healthy, 'arrival');
    expect([recordOf(healthy).trip.status, ops().length]).toEqual(['arrived', 5]);
  });

  test('a trip’s events wait their turn when the first times out', async () => {
    const trip = await api.makeTrip(center);
    api.fail('unreachable', { times: 1 });
    const steps = ['arrival', 'incident', 'loading_start', 'loading_end'];
    for (const step of steps) await capture(trip, step);
    expect(eventsOf(trip)).toEqual([]);

    await waitOutBackoff();
    expect(eventsOf(trip).map(({ type_key }) => type_key)).toEqual(steps);
    expect(recordOf(trip).trip.status).toBe('loaded');
  });

  test('Friday’s event syncs on Monday, at Friday’s time', async () => {
    const trip = await api.makeTrip(center);
    await captureOffline(trip, ['arrival'], () => (time += 3 * DAY));
    expect(eventsOf(trip)).toMatchObject([{ occurred_at: '2027-01-07T16:00:00.000Z' }]);
  });

  test('a departure goes through after a billing that the phone never heard of', async () => {
    const trip = await api.makeTrip(center, { status: 'loading' });
    await captureOffline(trip, ['departure'], () => api.advanceTrip(trip, 'billed'));
    expect(recordOf(trip).trip.status).toBe('departed');
  });
});

describe('keeping', () => {
  test('a photo outlasts an emptied cache, a moved documents folder and a restart', async () => {
    const trip = await api.makeTrip(center, { status: 'billed' });
    const moved = new Directory(Paths.bundle, 'after-update');
    const folder = jest.spyOn(Paths, 'document', 'get');
    await captureOffline(trip, ['departure'], async () => {
      for (const file of Paths.cache.list()) file.delete();
      moved.create();
      await new Directory(Paths.document, 'queued-photos').move(moved);
      folder.mockReturnValue(moved);
      await restart();
    });
    folder.mockRestore();

    const [path] = eventsOf(trip)[0].photo_paths;
    expect(api.records.photos.get(path).uri).toContain('/after-update/');
  });

  test('200 events with photos are all there after a restart, and all sync', async () => {
    api.fail('unreachable');
    while (ops().length < 200) await capture(await api.makeTrip(center), 'arrival', { photos: 1 });
    await restart();
    expect([ops().length, storedPhotos().length]).toEqual([200, 200]);

    api.recover();
    await waitOutBackoff();
    const arrived = [...api.records.trips.values()].filter(
      ({ events }) => events[1]?.photo_paths[0],
    );
    expect([arrived.length, ops().length, storedPhotos().length]).toEqual([200, 0, 0]);
  });

  test('a save that cannot be stored fails, and leaves nothing behind', async () => {
    const trip = await api.makeTrip(center);
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));
    await expect(capture(trip, 'arrival', { photos: 2 })).rejects.toThrow('Disk full');
    expect([ops(), storedPhotos(), api.calls]).toEqual([[], [], []]);
  });

  test('an op that this release cannot read is left alone, and stops nothing', async () => {
    const strange = [
      ['outgate.queue.op.torn', '{"format":1,"id'],
      ['outgate.queue.op.later', '{"format":99}'],
    ];
    await AsyncStorage.multiSet(strange);
    const trip = await api.makeTrip(center);
    await captureOffline(trip, ['arrival'], restart);
    expect(recordOf(trip).trip.status).toBe('arrived');
    expect(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).toEqual(strange);
  });
});

// Each fixture is what a phone holds under a release. Never change one to pass these tests.
describe('a queue that a release saved opens whole, and is sent as it was saved', () => {
  const openSaved = async ({ storage, keychain, documents }) => {
    await AsyncStorage.multiSet(Object.entries(storage));
    for (const entry of Object.entries(keychain)) await secureStorage.setItem(...entry);
    for (const path of documents) {
      const [folder, name] = path.split('/');
      Paths.document.createDirectory(folder).createFile(name, 'image/jpeg');
    }
    const calls = [];
    const actAs = (token) => {
      const answer = (name) => async (event) => {
        calls.push([name, token, event]);
        return { event };
      };
      return {
        uploadPhoto: async ({ file }) => ({ path: file.name }),
        recordEvent: answer('recordEvent'),
        recordYardEvent: answer('recordYardEvent'),
        closeSession: answer('closeSession'),
      };
    };
    const saved = Object.values(storage).map((text) => JSON.parse(text));

    api.hold();
    await restart(null);
    expect(ops()).toEqual(saved);
    await restart(null, { actAs });
    expect(ops()).toEqual(saved.filter(({ state }) => state === 'failed'));

    const events = saved.map(({ id, payload, photo_ids }) => ({
      ...payload,
      id,
      photo_paths: photo_ids.map((photoId) => `${photoId}.jpg`),
    }));
    return { events, calls };
  };

  test('in the first format', async () => {
    const { events, calls } = await openSaved(firstFormat);
    expect(calls).toEqual([
      ['recordEvent', 'kept-token', events[0]],
      ['closeSession', 'kept-token', undefined],
    ]);
  });

  test('in the second, with an event that has no trip and a session that has yet to end', async () => {
    const { events, calls } = await openSaved(secondFormat);
    const [visit, arrival, inspection, exit] = events;
    const noTrip = { center_id: ops()[0].center_id, trip_id: undefined, trip_version: undefined };
    expect(new Set(calls)).toEqual(
      new Set([
        ['recordYardEvent', 'kept-token', { ...visit, ...noTrip }],
        ...[arrival, inspection, exit].map((event) => ['recordEvent', 'kept-token', event]),
        ['closeSession', 'earlier-token', undefined],
        ['closeSession', 'kept-token', undefined],
      ]),
    );
  });
});

describe('owners', () => {
  test('events go out as whoever captured them after Sign out, and only then does the session end', async () => {
    const trip = await api.makeTrip(center);
    await captureOffline(trip, ['arrival', 'incident'], async () => {
      await signOut();
      await restart(api.signIn('operations', center));
      expect(ops()).toHaveLength(2);
    });
    expect(eventsOf(trip).map((event) => event.recorded_by_name)).toEqual(['Ana', 'Ana']);
    await expect(ana.yard.me()).rejects.toMatchObject({ status: 401 });
    expect(await secureStorage.getItem('outgate.queue.sessions')).toBe('{}');
  });

  test('every Sign out with no signal ends its session once the signal returns', async () => {
    const again = api.sessionFor(ana.user);
    api.fail('unreachable');
    await signOut();
    await signIn(again);
    await signOut();
    await restart(null);
    api.recover();
    await waitOutBackoff();
    for (const { yard } of [ana, again]) {
      await expect(yard.me()).rejects.toMatchObject({ status: 401 });
    }
    expect(await secureStorage.getItem('outgate.queue.sessions')).toBe('{}');
  });

  test('after a session has ended, its events wait for that person and for nobody else', async () => {
    const trip = await api.makeTrip(center);
    await captureOffline(trip, ['arrival'], () => api.expireSessions());
    await signIn(api.signIn('supervisor', center));
    expect([ops()[0].state, timers.size, eventsOf(trip)]).toEqual(['pending', 0, []]);

    await signIn(api.sessionFor(ana.user));
    expect(eventsOf(trip)).toMatchObject([{ recorded_by_name: 'Ana' }]);
  });
});

describe('failing', () => {
  test('later steps wait behind a failure, notes do not, and all follow on from its retry', async () => {
    const trip = await api.makeTrip(center);
    await captureOffline(trip, ['arrival', 'loading_start', 'incident', 'loading_end'], edit(trip));
    expect(ops().map(({ state }) => state)).toEqual(['failed', 'pending', 'pending']);
    expect(onFailed.mock.calls).toMatchObject([[{ remedy: 'version' }]]);
    expect(eventsOf(trip)).toMatchObject([{ type_key: 'incident' }]);

    time += 30 * MINUTE;
    await queue.retry(ops()[0].id, { trip: recordOf(trip).trip });
    await settle();
    expect(recordOf(trip).trip).toMatchObject({
      status: 'loaded',
      arrived_at: '2027-01-07T16:00:00.000Z',
    });
  });

  test('a step that was saved too early does not hold up the one before it', async () => {
    const trip = await api.makeTrip(center);
    await captureOffline(trip, ['loading_start', 'loading_end']);
    expect(projectTrip(trip, ops(), ana.user.id).status).toBe('assigned');
    await capture(trip, 'arrival');
    await queue.retry(ops()[0].id, { trip: recordOf(trip).trip });
    await settle();
    expect([recordOf(trip).trip.status, ops()]).toEqual(['loaded', []]);
  });

  test('a step that someone else took first holds up nothing', async () => {
    const trip = await api.makeTrip(center);
    await captureOffline(trip, ['arrival', 'loading_start'], () =>
      api.advanceTrip(trip, 'arrived'),
    );
    expect(recordOf(trip).trip.status).toBe('loading');
    expect(ops()).toMatchObject([{ type_label: 'arrival', state: 'failed' }]);
  });

  test('a move waits for its loading start, and counts at whichever version and time that gets', async () => {
    const trip = await api.makeTrip(center, { status: 'arrived' });
    const dock_id = api.addDock(center).id;
    await captureOffline(trip, ['loading_start'], async () => {
      await capture(trip, 'dock_assigned', { dock_id });
      await edit(trip)();
    });
    time += 10 * MINUTE;
    const times = { occurred_at: instantAt(time), captured_at: instantAt(time) };
    await queue.retry(ops()[0].id, { trip: recordOf(trip).trip, times });
    await settle();
    expect(recordOf(trip).trip).toMatchObject({ status: 'loading', dock_id });
  });

  test('a photo that is gone fails its event in plain sight, and Retry goes without it', async () => {
    const trip = await api.makeTrip(center);
    await captureOffline(trip, ['arrival'], () => storedPhotos()[0].delete());
    expect(ops()).toMatchObject([
      { state: 'failed', last_error: 'A photo is no longer on this device' },
    ]);

    await queue.retry(ops()[0].id);
    await settle();
    expect(eventsOf(trip)).toMatchObject([{ type_key: 'arrival', photo_paths: [] }]);
  });

  test('an event with the longest note allowed can still be kept as a note', async () => {
    const trip = await api.makeTrip(center, { status: 'cancelled' });
    await capture(trip, 'arrival', { note: '🚚'.repeat(2000) });
    await queue.keepAsNote(ops()[0].id, ana.user);
    await settle();
    expect([ops(), recordOf(trip).events.at(-1).type_key]).toEqual([[], 'note']);
  });

  test('an event discarded while its photo is on the way is not recorded', async () => {
    const trip = await api.makeTrip(center);
    const release = api.hold();
    await capture(trip, 'arrival', { photos: 1 });
    await queue.discard(ops()[0]);
    release();
    await settle();
    expect([ops(), storedPhotos(), eventsOf(trip)]).toEqual([[], [], []]);
  });
});

describe('what the last shift left stuck on the phone', () => {
  /** Ana's session ends with these unsent, and Beto takes the phone. */
  const handedOver = async (trip, typeKeys) => {
    await captureOffline(trip, typeKeys, () => api.expireSessions());
    const beto = api.signIn('operations', center);
    await signIn(beto);
    return { by: beto };
  };

  test('a note does not hold up the next person’s steps', async () => {
    const trip = await api.makeTrip(center, { status: 'billed' });
    await capture(trip, 'departure', { photos: 1, ...(await handedOver(trip, ['note'])) });
    expect(recordOf(trip).trip.status).toBe('departed');
    expect(ops()).toMatchObject([{ owner: { name: 'Ana' }, state: 'pending' }]);
  });

  test('a failed step is retried by the next person, and the record says who did what', async () => {
    const trip = await api.makeTrip(center);
    const beto = api.signIn('operations', center, { name: 'Beto' });
    await captureOffline(trip, ['arrival', 'loading_start', 'loading_end'], async () => {
      await edit(trip)();
      await signOut();
      await restart(beto);
    });
    time += 30 * MINUTE;
    await queue.retry(ops()[0].id, { by: beto.user, trip: recordOf(trip).trip });
    await settle();

    expect(eventsOf(trip).map((event) => event.recorded_by_name)).toEqual(['Beto', 'Ana', 'Ana']);
    expect(eventsOf(trip)[0]).toMatchObject({
      occurred_at: '2027-01-07T16:00:00.000Z',
      note: 'Taken over from Ana, who captured it.',
      photo_paths: [expect.any(String)],
    });
    await expect(ana.yard.me()).rejects.toMatchObject({ status: 401 });
  });

  test('the event of someone who lost the center says so, and can be taken over', async () => {
    const trip = await api.makeTrip(center);
    const person = api.records.users.find(({ id }) => id === ana.user.id);
    await captureOffline(trip, ['arrival'], () => (person.center_ids = []));
    expect(ops()).toMatchObject([
      { last_error: 'Ana is no longer in this center', remedy: 'owner' },
    ]);

    const beto = api.signIn('operations', center);
    await signIn(beto);
    await queue.retry(ops()[0].id, { by: beto.user });
    await settle();
    expect(eventsOf(trip)).toMatchObject([{ type_key: 'arrival', recorded_by: beto.user.id }]);
  });

  test('a held step keeps its session past Sign out, and goes once the trip gets there', async () => {
    const trip = await api.makeTrip(center);
    const { by } = await handedOver(trip, ['arrival']);
    expect(await capture(trip, 'loading_start', { by })).toMatchObject({ type_label: 'arrival' });
    await signOut();
    await restart(null);

    await api.advanceTrip(trip, 'arrived');
    await waitOutBackoff();
    expect(eventsOf(trip)[1]).toMatchObject({ type_key: 'loading_start', recorded_by: by.user.id });
    await expect(by.yard.me()).rejects.toMatchObject({ status: 401 });
  });

  test('a step holds up what needs it, and nothing once the trip is past it', async () => {
    const trip = await api.makeTrip(center);
    const asBeto = await handedOver(trip, ['arrival']);
    await capture(trip, 'loading_start', asBeto);
    expect(ops()[1]).toMatchObject({ state: 'pending', attempts: 0 });

    await queue.discard(ops()[1]);
    await capture(await api.advanceTrip(trip, 'loading'), 'loading_end', asBeto);
    expect(recordOf(trip).trip.status).toBe('loaded');
  });
});

describe('events with no trip', () => {
  const seen = { unit_plate: 'VIS-001', driver_name: 'Rosa Luna' };
  const board = () => api.signIn('supervisor', center).yard.board(center.id);
  const stored = async (id) => (await ana.yard.yardEvent(id)).event;

  const log = async (type_key, photos = 0) => {
    const id = randomUUID();
    const at = instantAt((time += MINUTE));
    await queue.save(
      {
        id,
        owner: ana.user,
        center_id: center.id,
        timezone: center.timezone,
        trip: null,
        type_label: type_key,
        dock_label: null,
        payload: {
          trip_id: null,
          trip_version: null,
          type_key,
          occurred_at: at,
          captured_at: at,
          seen,
        },
      },
      Array.from({ length: photos }, () => ({ id: randomUUID(), uri: photoFile() })),
    );
    await firstTry();
    return id;
  };

  test('a visitor outlasts a restart and a lost reply, and is inside until its exit', async () => {
    api.fail('unreachable');
    const id = await log('gate:entry', 2);
    await restart();
    api.recover();
    api.fail('lostReply', { only: 'recordYardEvent', times: 1 });
    await waitOutBackoff();
    expect(ops()).toHaveLength(1);

    await waitOutBackoff();
    const photo_paths = [expect.any(String), expect.any(String)];
    expect((await board()).visitors).toMatchObject([{ id, seen, photo_paths }]);
    await log('gate:exit');
    expect([(await board()).visitors, ops(), storedPhotos()]).toEqual([[], [], []]);
  });

  test('one whose owner lost the center can be taken over', async () => {
    api.records.users.find(({ id }) => id === ana.user.id).center_ids = [];
    const id = await log('gate:entry', 1);
    expect(ops()).toMatchObject([{ state: 'failed', remedy: 'owner' }]);

    const beto = api.signIn('operations', center);
    await signIn(beto);
    await queue.retry(id, { by: beto.user });
    await settle();
    expect((await board()).visitors).toMatchObject([
      { recorded_by: beto.user.id, note: 'Taken over from Ana, who captured it.' },
    ]);
  });

  test('a refused arrival is kept as a visitor’s entry, with its time, seal and photo', async () => {
    const trip = await api.makeTrip(center, seen);
    const occurred_at = instantAt(time);
    await captureOffline(trip, ['arrival'], () =>
      api.signIn('traffic', center).yard.cancelTrip(trip.id, 'No stock'),
    );
    time += 2 * DAY;
    await queue.keepWithNoTrip(ops()[0].id, ana.user);
    await settle();
    expect((await board()).visitors).toMatchObject([
      { seen, occurred_at, seal_no: 'S-1', photo_paths: [expect.any(String)] },
    ]);
    expect(ops()).toEqual([]);
  });

  test('every event of a trip that the server has lost is kept, and leaves nobody inside', async () => {
    const trip = await api.makeTrip(center, { ...seen, code: 'T-1042' });
    const steps = ['arrival', 'inspection', 'loading_start', 'loading_end', 'departure'];
    await captureOffline(trip, steps, () => api.records.trips.delete(trip.id));
    const ids = ops().map(({ id }) => id);
    for (const id of ids) {
      expect(ops()[0]).toMatchObject({
        id,
        remedy: 'trip',
        last_error: 'The server does not have this trip',
      });
      await queue.keepWithNoTrip(id, ana.user);
      await settle();
    }

    expect(await Promise.all(ids.map(stored))).toMatchObject([
      { type_key: 'gate:entry', seen, inside: false },
      { type_key: 'inspection' },
      {
        type_key: 'note',
        note: 'loading_start for T-1042, captured by Ana but not recorded on that trip. Dock: D1.',
      },
      { type_key: 'note', pallet_count: 22, seal_no: 'S-1' },
      { type_key: 'gate:exit', seen, photo_paths: [expect.any(String)] },
    ]);
  });
});
