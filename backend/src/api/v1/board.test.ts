import { DAY, YARD_STATUSES } from '@outgate/domain';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { START, startTestServer } from '../../../test/testServer.ts';
import { eventFor, testYard } from '../../../test/testTrips.ts';

const server = await startTestServer();
afterAll(server.close);
beforeEach(() => server.clock.set(START));

const boardOf = ({ agent, center }, etag = '') =>
  agent.call('GET', `/board?center=${center.id}`, { headers: { 'if-none-match': etag } });
const statusesOn = async (yard) =>
  new Set((await boardOf(yard)).data.trips.map(({ status }) => status));

it('holds every open trip however old, and departures for 24 hours', async () => {
  const yard = await testYard(server);
  await (await testYard(server)).addTrip();
  expect((await boardOf(yard)).data.trips).toEqual([]);

  for (const status of YARD_STATUSES) await yard.addTrip(status);
  await yard.traffic.post(`/trips/${(await yard.addTrip()).id}/cancel`, { reason: 'No load' });
  server.clock.advance(DAY);
  expect(await statusesOn(yard)).toEqual(new Set(YARD_STATUSES));
  server.clock.advance(1);
  expect(await statusesOn(yard)).toEqual(new Set(YARD_STATUSES.slice(0, -1)));
});

it('answers 304 until a trip, a visitor or a flagged event comes, changes or goes', async () => {
  const yard = await testYard(server);
  await yard.addTrip('departed');
  const trip = await yard.addTrip();
  const replaced = await yard.addTrip();
  const cancelled = await yard.addTrip('arrived');
  await yard.traffic.post(`/trips/${cancelled.id}/cancel`, { reason: 'No load' });
  const log = (type_key, id = crypto.randomUUID()) =>
    yard.agent.post('/yard-events', {
      id,
      center_id: yard.center.id,
      type_key,
      seen: { unit_plate: 'VIS-001' },
    });
  const incidentId = crypto.randomUUID();
  const changes = [
    () => yard.agent.post('/events', eventFor(cancelled, 'incident')),
    () => yard.agent.post('/events', eventFor(cancelled, 'gate:exit')),
    () => yard.agent.post('/events', eventFor(cancelled, 'note')),
    () => log('gate:entry'),
    () => log('gate:exit'),
    () => log('incident', incidentId),
    () => yard.traffic.post(`/events/${incidentId}/clear-flag`, { reason: 'Dealt with' }),
    () => yard.agent.post('/events', eventFor(trip, 'note')),
    // The board keeps its size and the sum of its revisions.
    async () => {
      await yard.traffic.post(`/trips/${replaced.id}/cancel`, { reason: 'Replaced' });
      await yard.addTrip();
    },
    () => server.clock.advance(DAY + 1),
  ];
  for (const change of changes) {
    const { etag } = (await boardOf(yard)).headers;
    expect(await boardOf(yard, etag)).toMatchObject({ status: 304, body: '', headers: { etag } });
    await change();
    expect((await boardOf(yard, etag)).status).toBe(200);
  }
});

it('changes its ETag when a flagged departure moves to another list', async () => {
  const yard = await testYard(server);
  await yard.agent.post('/events', eventFor(await yard.addTrip('departed'), 'incident'));
  const { etag } = (await boardOf(yard)).headers;
  server.clock.advance(DAY + 1);
  expect((await boardOf(yard, etag)).data).toMatchObject({ trips: [], flagged_trips: [{}] });
});

it('confirms no ETag to someone from another center', async () => {
  const [yard, { agent }] = [await testYard(server), await testYard(server)];
  const { etag } = (await boardOf(yard)).headers;
  expect((await boardOf({ ...yard, agent }, etag)).status).toBe(403);
});
