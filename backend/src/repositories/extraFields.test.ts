import { randomUUID } from 'node:crypto';
import { afterAll, expect, test, vi } from 'vitest';
import { startTestServer } from '../../test/testServer.ts';
import { testYard } from '../../test/testTrips.ts';
import { storeOutcome } from './tripRecords.ts';

// Declares one more field, which has no column.
vi.mock('@outgate/domain/records', async (original) => {
  const { EVENT_FIELDS } = await import('@outgate/domain');
  const { eventShape, ...records } = await original();
  EVENT_FIELDS.dents = { empty: [] };
  return { ...records, eventShape: eventShape.extend({ dents: eventShape.shape.photo_paths }) };
});

const server = await startTestServer();
afterAll(server.close);

test('a field with no column is read beside the others, and is empty on older events', async () => {
  const { addTrip, recordOf, supervisor } = await testYard(server);
  const { trip, events } = await recordOf(await addTrip());
  const event = { ...events[0], id: randomUUID(), type_key: 'note', revision: 2, dents: ['Roof'] };
  await storeOutcome(server.pool, { record: { trip: { ...trip, revision: 2 }, events }, event });
  await supervisor.post(`/events/${event.id}/void`, { reason: 'Wrong trip' });
  expect((await recordOf(trip)).events).toMatchObject([
    { dents: [] },
    { dents: ['Roof'], voided: true },
  ]);
});
