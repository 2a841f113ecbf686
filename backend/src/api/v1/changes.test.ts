import { randomUUID } from 'node:crypto';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { startTestServer } from '../../../test/testServer.ts';
import { accepted, eventFor, testYard } from '../../../test/testTrips.ts';

const server = await startTestServer();
afterAll(server.close);

/** A yard, and a reader of its changes that keeps its cursor. */
const followedYard = async () => {
  const yard = await testYard(server);
  let cursor = '';
  const read = async (limit = 50) => {
    const page = await accepted(
      yard.traffic.get('/changes', { center: yard.center.id, cursor, limit }),
    );
    cursor = page.cursor;
    return { ...page, ids: page.items.map(({ trip }) => trip.id) };
  };
  const addTrips = async (count) => {
    const trips = [];
    while (trips.length < count) {
      server.clock.advance(1);
      trips.push(await yard.addTrip());
    }
    return trips;
  };
  return { ...yard, read, addTrips };
};

/** Writes a trip in a transaction that stays open, and gives the function that commits it. */
const startWriting = async ({ id }) => {
  const db = await server.pool.connect();
  onTestFinished(() => db.release(true));
  await db.query('BEGIN');
  await db.query('UPDATE trips SET revision = revision + 1 WHERE id = $1', [id]);
  return () => db.query('COMMIT');
};

it('starts from the first trip, and then gives only what changes', async () => {
  const { read, addTrips, advance, recordOf } = await followedYard();
  const [a, b, c] = await addTrips(3);
  expect(await read(2)).toMatchObject({ ids: [a.id, b.id], more: true });
  expect(await read(2)).toMatchObject({ ids: [c.id], more: false });

  await (await testYard(server)).addTrip();
  expect(await read()).toMatchObject({ ids: [], more: false });
  await advance((await advance(b)).trip);
  expect((await read()).items).toEqual([await recordOf(b)]);
});

it('gives again a trip that changed while its pages were being read', async () => {
  const { read, addTrips, advance } = await followedYard();
  const [a, b] = await addTrips(2);
  await read(1);
  await advance(a);
  expect(await read(1)).toMatchObject({ ids: [b.id], more: true });
  expect(await read(1)).toMatchObject({ ids: [a.id], more: false });
});

it('pages through trips that were made at one time, and written by one transaction', async () => {
  const { read, addTrip, center } = await followedYard();
  const ids = [await addTrip(), await addTrip(), await addTrip()].map(({ id }) => id).sort();
  const twoPages = async () => [...(await read(2)).ids, ...(await read(2)).ids];
  expect(await twoPages()).toEqual(ids);
  await server.pool.query('UPDATE trips SET revision = 2 WHERE center_id = $1', [center.id]);
  expect(await twoPages()).toEqual(ids);
});

it('neither waits for a slow write nor misses it', async () => {
  const { read, addTrips, advance } = await followedYard();
  const [slowest, slow, quick] = await addTrips(3);
  const commitSlowest = await startWriting(slowest);
  await read();
  const commitSlow = await startWriting(slow);

  await advance(quick);
  expect((await read()).ids).toEqual([quick.id]);
  await commitSlow();
  expect((await read()).ids).toEqual([slow.id]);
  expect((await read()).ids).toEqual([]);
  await commitSlowest();
  expect((await read()).ids).toEqual([slowest.id]);
});

const reason = 'Plans changed';

/** Each is given a yard and its trip, and gives the call that changes the trip. */
const CHANGES = {
  'a note':
    async ({ agent }, trip) =>
    () =>
      agent.post('/events', eventFor(trip, 'note', { note: 'Dented' })),
  'a void': async ({ supervisor, advance }, trip) => {
    const { event } = await advance(trip);
    return () => supervisor.post(`/events/${event.id}/void`, { reason });
  },
  'a correction':
    async ({ traffic }, { id }) =>
    () =>
      traffic.patch(`/trips/${id}/billing`, { amount_minor: 5, reason }),
  'a cancellation':
    async ({ traffic }, { id }) =>
    () =>
      traffic.post(`/trips/${id}/cancel`, { reason }),
  'a cleared flag': async ({ agent, traffic }, trip) => {
    const { event } = await accepted(agent.post('/events', eventFor(trip, 'incident')));
    return () => traffic.post(`/events/${event.id}/clear-flag`, { reason });
  },
  'another trip’s arrival ends its stay': async ({ agent, traffic, addTrip }, { id }) => {
    await traffic.post(`/trips/${id}/cancel`, { reason });
    const next = await addTrip();
    return () => agent.post('/events', eventFor(next, 'arrival'));
  },
  'an exit with no trip ends its stay': async (
    { agent, traffic },
    { id, center_id, unit_plate },
  ) => {
    await traffic.post(`/trips/${id}/cancel`, { reason });
    const exit = { id: randomUUID(), center_id, type_key: 'gate:exit', seen: { unit_plate } };
    return () => agent.post('/yard-events', exit);
  },
  'a dock’s renaming':
    async ({ supervisor, dock }) =>
    () =>
      supervisor.patch(`/docks/${dock.id}`, { label: 'North' }),
};

it.each(Object.entries(CHANGES))('gives a trip after %s', async (_what, prepare) => {
  const yard = await followedYard();
  const trip = await yard.addTrip('billed');
  const change = await prepare(yard, trip);
  const before = await yard.recordOf(trip);
  await yard.read();

  server.clock.advance(1000);
  await accepted(change());
  const after = await yard.recordOf(trip);
  expect(after).not.toEqual(before);
  expect((await yard.read()).items).toContainEqual(after);
});

it('refuses a cursor that it did not give for this center and database', async () => {
  const { read, traffic, center } = await followedYard();
  const statusFor = async (cursor) =>
    (await traffic.get('/changes', { center: center.id, cursor })).status;
  const { cursor } = await read();
  const ahead = JSON.parse(Buffer.from(cursor, 'base64url').toString());
  ahead.since.next += 1e12;

  expect(await statusFor(cursor.slice(0, -4))).toBe(422);
  expect(await statusFor((await (await followedYard()).read()).cursor)).toBe(422);
  expect(await statusFor(Buffer.from(JSON.stringify(ahead)).toString('base64url'))).toBe(409);
});
