import { randomUUID } from 'node:crypto';
import { forBoardKey } from '@outgate/domain';
import { afterAll, expect, it } from 'vitest';
import { testKey } from '../../../test/testKey.ts';
import { startTestServer } from '../../../test/testServer.ts';
import { openStream } from '../../../test/testStream.ts';
import { accepted, eventFor, testYard } from '../../../test/testTrips.ts';

const server = await startTestServer();
afterAll(server.close);
const origin = await server.listen();

const PHONE = '+52 81 5550 0142';
const SECRETS = /secret|5550 0142|amount_minor|\.jpg/i;

/** Puts a record on each of Board's lists, with a secret wherever one can be typed. */
const fillBoard = async ({ center, agent, traffic, supervisor, addTrip, advance, addPhoto }) => {
  const note = 'A secret note';
  const plan = { notes: note, driver_phone: PHONE };
  const incident = async (trip) =>
    accepted(
      agent.post(
        '/events',
        eventFor(trip, 'incident', { note, photo_paths: [await addPhoto(trip)] }),
      ),
    );

  const loaded = await advance(await addTrip('loading', plan), { seal_no: 'SECRET-1', note });
  const billed = await advance(loaded.trip, { document_no: 'SECRET-2' });
  await advance(billed.trip, { seal_no: 'SECRET-3', note });
  await accepted(supervisor.post(`/events/${billed.event.id}/void`, { reason: note }));

  for (const [unit_plate, still_here] of [
    ['HERE-1', true],
    ['GONE-1', false],
  ]) {
    const { trip } = await incident(await addTrip('arrived', { ...plan, unit_plate }));
    await accepted(traffic.post(`/trips/${trip.id}/cancel`, { reason: note, still_here }));
  }

  const withNoTrip = (type_key, fields = {}) =>
    accepted(
      agent.post('/yard-events', {
        id: randomUUID(),
        center_id: center.id,
        type_key,
        note,
        ...fields,
      }),
    );
  await withNoTrip('gate:entry', { seen: { unit_plate: 'VISIT-1', driver_name: 'Luis' } });
  await withNoTrip('incident');
};

/** Everything pushed, until each of these records has come at its latest revision. */
const pushesUpTo = async (stream, records) => {
  const pushed = [];
  const hasCome = (record) =>
    pushed.some(({ id, revision }) => id === record.id && revision === record.revision);
  while (!records.every(hasCome)) pushed.push((await stream.next()).data);
  return pushed;
};

it('shows a board key no money, seal, note, reason or phone, on Board or in the stream', async () => {
  const yard = await testYard(server);
  const center = yard.center.id;
  const wall = await testKey(server, yard, 'board');
  const wallStream = await openStream(origin, wall, center);
  const agentStream = await openStream(origin, yard.agent, center);
  await fillBoard(yard);

  const board = await wall.get('/board', { center });
  expect(board.body).not.toMatch(SECRETS);
  expect(board.data).toMatchObject({
    trips: [{ unit_plate: 'ABC-123', dock_label: 'D1', flags: [{}, {}] }],
    cancelled_inside: [{ unit_plate: 'HERE-1', inside: true }],
    flagged_trips: [{ unit_plate: 'GONE-1', flags: [{ title: 'Incident' }] }],
    visitors: [{ seen: { unit_plate: 'VISIT-1', driver_name: 'Luis' } }],
    flagged_events: [{ flags: [{ title: 'Incident' }] }],
  });

  const records = Object.values(board.data).flat();
  expect(JSON.stringify(await pushesUpTo(wallStream, records))).not.toMatch(SECRETS);
  expect(JSON.stringify(await pushesUpTo(agentStream, records))).toContain(PHONE);
});

it('empties a field that nobody has listed', () => {
  const trip = { code: 'MTY-1001', price: 5, tags: ['a'], flags: [{ title: 'Incident', fine: 9 }] };
  expect(forBoardKey('trip', trip)).toEqual({
    code: 'MTY-1001',
    price: null,
    tags: [],
    flags: [{ title: 'Incident', fine: null }],
  });
});

// Chromium offers its cached copy's ETag whoever asks, and on a 304 uses that copy despite Vary.
it('never confirms a person’s cached Board to a board key, or the reverse', async () => {
  const yard = await testYard(server);
  await yard.addTrip('loaded');
  const wall = await testKey(server, yard, 'board');
  const read = (caller, etag = '') =>
    caller.call('GET', `/board?center=${yard.center.id}`, { headers: { 'if-none-match': etag } });
  const statusAfter = async (first, second) =>
    (await read(second, (await read(first)).headers.etag)).status;

  expect(await statusAfter(yard.supervisor, wall)).toBe(200);
  expect(await statusAfter(wall, yard.supervisor)).toBe(200);
  expect(await statusAfter(wall, wall)).toBe(304);
});
