import { afterAll, expect, it } from 'vitest';
import { START, startTestServer } from '../../test/testServer.ts';
import { testYard } from '../../test/testTrips.ts';

const server = await startTestServer();
afterAll(server.close);
const { center, traffic, addTrip, advance } = await testYard(server);

const all = (value, names) => Object.fromEntries(names.split(' ').map((name) => [name, value]));

it.each([null, ''])('takes %j in a new record as a field left out', async (blank) => {
  const trip = await addTrip('assigned', all(blank, 'id code trailer_no notes assigned_at'));
  expect(trip).toMatchObject({ code: expect.stringContaining(center.code), assigned_at: START });

  const fields = 'occurred_at captured_at note seal_no pallet_count dock_id photo_paths';
  const { event } = await advance(trip, all(blank, fields));
  expect(event).toMatchObject({ occurred_at: START, pallet_count: null, photo_paths: [] });

  const billed = await advance(await addTrip('loaded'), all(blank, 'id occurred_at'));
  expect(billed.trip.billed_at).toBe(START);
});

it('takes an empty query value as a filter left out', async () => {
  const trip = await addTrip();
  const query = { center: center.id, ...all('', 'status q from to cursor limit') };
  expect((await traffic.get('/trips', query)).data.items).toContainEqual(trip);
});

it('takes a blank in an edit as clearing its field, which a required one refuses', async () => {
  const { id, version } = await addTrip('assigned', { notes: 'Fragile' });
  const edit = (fields) => traffic.patch(`/trips/${id}`, { version, ...fields });
  expect((await edit({ carrier: null })).error.message).toBe('Carrier is required');
  expect((await edit({ notes: null })).data.trip.notes).toBeNull();
});

it('finds nothing at an address whose id is no id', async () => {
  expect((await traffic.get('/trips/MTY-1001')).status).toBe(404);
  expect((await traffic.post('/events/7/void', { reason: 'Mistake' })).status).toBe(404);
});
