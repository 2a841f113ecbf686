import { afterAll, expect, it } from 'vitest';
import { START, startTestServer } from '../../../test/testServer.ts';
import { PLAN, testYard } from '../../../test/testTrips.ts';
import { openTrips, storeNewTrips } from './openTrips.ts';

const server = await startTestServer();
afterAll(server.close);

it('stores 2,000 trips, numbered in the order given', async () => {
  const { center, traffic, recordOf } = await testYard(server, { code: 'BIG' });
  const entries = Array.from({ length: 2000 }, (_, at) => ({ ...PLAN, notes: `BIG-${1001 + at}` }));
  const trips = await openTrips(server.deps, traffic, center, entries);
  expect(trips.map(({ code }) => code)).toEqual(entries.map(({ notes }) => notes));
  expect(await recordOf(trips[1999])).toMatchObject({
    trip: trips[1999],
    events: [{ revision: 1 }],
  });
});

it('draws no code that a later entry has typed, and leaves out what is taken', async () => {
  const { center, traffic, addTrip } = await testYard(server, { code: 'MIX' });
  const { id } = await addTrip('assigned', { code: 'TAKEN' });
  const entries = [{}, { code: 'MIX-1001' }, { code: 'TAKEN' }, { id }];
  const plans = entries.map((entry) => ({ ...PLAN, ...entry }));
  const trips = await openTrips(server.deps, traffic, center, plans);
  expect(trips.map(({ code }) => code)).toEqual(['MIX-1002', 'MIX-1001']);
});

it('draws again when its code is typed by someone else at the last moment', async () => {
  const { center, traffic, addTrip } = await testYard(server, { code: 'RACE' });
  let rival;
  const overtaken = {
    async query(...query) {
      const result = await server.pool.query(...query);
      await (rival ??= addTrip('assigned', { code: 'RACE-1001' }));
      return result;
    },
  };
  const trips = await storeNewTrips(overtaken, { actor: traffic.user, now: START, center }, [PLAN]);
  expect(trips.map(({ code }) => code)).toEqual(['RACE-1002']);
});
