import {
  HOUR,
  TRIP_STATUSES,
  addDays,
  dockStates,
  isLate,
  isOpen,
  localDay,
} from '@outgate/domain';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { startTestServer } from '../../../backend/test/testServer.ts';
import { inCenter, tripsIn } from '../memoryApi/records.ts';
import { sampleApi } from './sampleApi.ts';
import { seedDatabase } from './seedDatabase.ts';

afterEach(() => vi.useRealTimers());

const hasRepeats = (values) => new Set(values).size < values.length;

// Each a later hour of a later weekday.
const MOMENTS = [0, 1, 2, 3].map((step) => new Date(Date.UTC(2027, 0, 4) + step * 54 * HOUR));

test.each(MOMENTS)('is a believable yard at %s', { timeout: 60_000 }, async (now) => {
  vi.useFakeTimers({ now });
  const api = sampleApi();
  const { centers } = await api.openSession({ grant: 'supervisor@example.com', code_verifier: '' });
  expect(centers).toHaveLength(2);

  for (const { id } of centers) {
    const trips = tripsIn(api.records, id);
    const open = trips.filter(({ status }) => isOpen(status));
    const late = open.filter((trip) =>
      isLate(trip, inCenter(api.records.thresholds, id), now.toISOString()),
    );

    expect(new Set(trips.map(({ status }) => status))).toEqual(new Set(TRIP_STATUSES));
    expect(late.length).toBeGreaterThan(0);
    expect(late.length).toBeLessThan(open.length / 2);
    expect(trips.some((trip) => trip.seal_mismatch)).toBe(true);
    expect(hasRepeats(open.map((trip) => trip.unit_plate))).toBe(false);
    expect(hasRepeats(trips.flatMap((trip) => (trip.at_dock ? trip.dock_id : [])))).toBe(false);
    expect(trips.filter((trip) => trip.updated_at > now.toISOString())).toEqual([]);
  }

  const { id, timezone } = centers.find(({ code }) => code === 'GDL');
  const trips = tripsIn(api.records, id);
  const tomorrow = addDays(localDay(now.toISOString(), timezone), 1);
  const planned = trips.filter((trip) => localDay(trip.planned_load_at, timezone) === tomorrow);
  const docks = dockStates(inCenter(api.records.docks, id), trips);
  expect(planned.length).toBeGreaterThanOrEqual(250);
  expect(new Set(planned.map(({ carrier }) => carrier)).size).toBe(30);
  expect(trips.filter(({ inside }) => inside).length).toBeGreaterThan(30);
  expect(docks.filter(({ use }) => use === 'free').length).toBeGreaterThan(2);
  expect(docks.filter(({ use }) => use === 'occupied')).toHaveLength(1);
  expect(trips.flatMap(({ flags }) => flags.map(({ title }) => title)).sort()).toEqual([
    'Incident',
    'Inspection failed',
    'Left without departure',
    'Not as planned',
    'Not billed',
    'Seal mismatch',
    'Seal replaced',
  ]);
});

const emptyServer = async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const count = async (table) =>
    (await server.pool.query(`SELECT count(*) FROM ${table}`)).rows[0].count;
  return { ...server, count };
};

test('leaves alone a database that has a center', async () => {
  const { deps, addCenter, count } = await emptyServer();
  await addCenter();
  await seedDatabase(deps);
  expect([await count('centers'), await count('users')]).toEqual([1, 0]);
});

test('starts again after a run that was cut short', { timeout: 300_000 }, async () => {
  const { deps, count } = await emptyServer();
  const fullDisk = { ...deps.photos, save: () => Promise.reject(new Error('Disk full')) };
  await expect(seedDatabase({ ...deps, photos: fullDisk })).rejects.toThrow('Disk full');
  expect(await count(`trips WHERE status = 'billed'`)).toBeGreaterThan(3);

  await seedDatabase(deps);
  expect([await count('centers'), await count('users')]).toEqual([2, 5]);
  expect(await count(`trips WHERE status = 'billed' AND code LIKE 'MTY-%'`)).toBe(2);
  expect(await count(`trips WHERE status = 'departed'`)).toBeGreaterThan(200);
});
