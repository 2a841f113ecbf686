import { matchKey } from '@outgate/domain';
import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';
import { startTestServer } from '../../../test/testServer.ts';
import { PLAN, testYard } from '../../../test/testTrips.ts';
import { openTrips } from './openTrips.ts';

const server = await startTestServer();
afterAll(server.close);

const pageOf = ({ agent, center }, filter) => agent.get('/trips', { center: center.id, ...filter });
const codesIn = async (yard, filter) =>
  (await pageOf(yard, filter)).data.items.map(({ code }) => code);

it('finds a code or plate whatever its case, spaces and hyphens, in one center', async () => {
  const yard = await testYard(server);
  await yard.addTrip('assigned', { code: 'ÑU-1042', unit_plate: 'JK-77-L' });
  await yard.addTrip('arrived', { code: 'ÑU-2000', unit_plate: 'PQ1042' });
  await (await testYard(server)).addTrip('assigned', { code: 'ÑU-1042' });

  expect(await codesIn(yard, { q: 'ñu 10–42' })).toEqual(['ÑU-1042']);
  expect(await codesIn(yard, { q: 'k77l' })).toEqual(['ÑU-1042']);
  expect(await codesIn(yard, { q: '1042' })).toHaveLength(2);
  expect(await codesIn(yard, { q: '1042', status: 'arrived' })).toEqual(['ÑU-2000']);
  expect(await codesIn(yard, { q: '42JK' })).toEqual([]);
});

it('agrees with the domain on any text, short or full of wildcards', async () => {
  const yard = await testYard(server);
  const text = (letters, minLength, maxLength) =>
    fc.string({ unit: fc.constantFrom(...letters), minLength, maxLength });
  const plans = fc.record({ code: text('AXÑ1%_\\-🚚', 4, 6), unit_plate: text('ABX1-', 5, 6) });
  const entries = fc.sample(plans, { seed: 7, numRuns: 60 }).map((plan) => ({ ...PLAN, ...plan }));
  const trips = await openTrips(server.deps, yard.traffic, yard.center, entries);

  const agrees = fc.asyncProperty(text('abxXñ1%_\\- 🚚', 0, 4), async (q) => {
    const matching = trips.filter(({ code, unit_plate }) =>
      [code, unit_plate].some((field) => matchKey(field).includes(matchKey(q))),
    );
    const found = await codesIn(yard, { q, limit: 200 });
    expect(found.sort()).toEqual(matching.map(({ code }) => code).sort());
  });
  await fc.assert(agrees, { seed: 7, numRuns: 150 });
});

it('follows an edit of the plate and the planned time', async () => {
  const yard = await testYard(server);
  const { id, code } = await yard.addTrip('assigned', { unit_plate: 'OLD-111' });
  const edit = { version: 1, unit_plate: 'NEW-222', planned_load_at: '2027-02-01T18:00:00Z' };
  await yard.traffic.patch(`/trips/${id}`, edit);
  expect(await codesIn(yard, { q: 'old' })).toEqual([]);
  expect(await codesIn(yard, { q: 'new', from: '2027-02-01' })).toEqual([code]);
});

it.each([{}, { q: 'abc' }])('draws days in the center’s zone, on a 23-hour one (%o)', async (q) => {
  const yard = await testYard(server, { timezone: 'America/Tijuana' });
  for (const [code, planned_load_at] of Object.entries({
    BEFORE: '2027-03-14T07:59:59.999Z',
    FIRST: '2027-03-14T08:00:00.000Z',
    LAST: '2027-03-15T06:59:59.999Z',
    AFTER: '2027-03-15T07:00:00.000Z',
  })) {
    await yard.addTrip('assigned', { code, planned_load_at });
  }
  const day = '2027-03-14';
  expect(await codesIn(yard, { ...q, from: day, to: day })).toEqual(['LAST', 'FIRST']);
  expect(await codesIn(yard, { ...q, from: day })).toEqual(['AFTER', 'LAST', 'FIRST']);
  expect(await codesIn(yard, { ...q, to: day })).toEqual(['LAST', 'FIRST', 'BEFORE']);
});

it.each([{}, { q: 'a' }])('pages through equal times while trips are added (%o)', async (q) => {
  const yard = await testYard(server);
  const trips = await openTrips(server.deps, yard.traffic, yard.center, Array(9).fill(PLAN));
  const pages = [];
  for (let cursor = ''; cursor !== null;) {
    const { items, next_cursor } = (await pageOf(yard, { ...q, cursor, limit: 3 })).data;
    await yard.addTrip('assigned', { planned_load_at: '2027-06-01T00:00:00Z' });
    pages.push(items);
    cursor = next_cursor;
  }
  expect(pages.map(({ length }) => length)).toEqual([3, 3, 3]);
  expect(new Set(pages.flat())).toEqual(new Set(trips));
});

it('refuses a cursor that it never gave, and a page past the limit', async () => {
  const yard = await testYard(server);
  expect((await pageOf(yard, { cursor: '2027-02-30T00:00:00.000Z_1' })).error.fields).toEqual({
    cursor: 'Cursor must come from an earlier page',
  });
  expect((await pageOf(yard, { limit: 201 })).error.message).toBe(
    'A page can have at most 200 rows',
  );
});
