import { text } from 'node:stream/consumers';
import { setTimeout as pause } from 'node:timers/promises';
import { buildServer } from '@outgate/backend/app.ts';
import { openPool, REQUEST_TIMEOUTS } from '@outgate/backend/database/pool.ts';
import { exportTrips } from '@outgate/backend/services/reports.ts';
import { openTrips } from '@outgate/backend/services/trips/openTrips.ts';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { runEntry } from '../../backend/test/runEntry.ts';
import { testClient } from '../../backend/test/testClient.ts';
import { PUBLIC_URL, START, startTestServer } from '../../backend/test/testServer.ts';
import { openStream } from '../../backend/test/testStream.ts';
import { eventFor, PLAN, testYard } from '../../backend/test/testTrips.ts';
import { listForm } from '../../backend/test/tripLists.ts';
import { startDatabaseProxy } from './databaseProxy.ts';

const LIST = `Destination,Carrier,Plate,Driver,Planned loading
Saltillo,Fletes Norte,ABC-1234,Raúl Peña,2027-01-08 07:00`;

// This server reaches the database directly, and is never harmed.
const healthy = await startTestServer();
afterAll(healthy.close);

/** Another server on the same database, through a proxy that can freeze. */
const startServer = async (timeouts?) => {
  const proxy = await startDatabaseProxy(healthy.database.url);
  const pool = openPool(proxy.url, timeouts);
  const app = buildServer({ ...healthy.deps, pool }, { publicUrl: PUBLIC_URL });
  onTestFinished(async () => {
    proxy.close();
    await app.close();
    await pool.end();
  });
  const health = async () => (await app.inject('/health')).statusCode;
  return { app, proxy, health, as: ({ token }) => testClient(app, token) };
};

const statusesOf = async (count, call) =>
  new Set((await Promise.all(Array.from({ length: count }, call))).map(({ status }) => status));

describe('with PostgreSQL frozen', () => {
  test('every call gets a 503, and afterwards the same event is stored once', async () => {
    const { center, agent, addTrip, recordOf } = await testYard(healthy);
    const { proxy, health, as } = await startServer(REQUEST_TIMEOUTS);
    const trip = await addTrip();
    const note = eventFor(trip, 'note', { note: 'Waiting outside' });

    const freezing = proxy.freezeAfter('Waiting outside');
    const saving = as(agent).post('/events', note);
    await freezing;
    const [saved, boards, ...healths] = await Promise.all([
      saving,
      statusesOf(30, () => as(agent).get('/board', { center: center.id })),
      ...Array.from({ length: 15 }, health),
    ]);
    expect(saved.error.code).toBe('unavailable');
    expect(new Set([...boards, ...healths])).toEqual(new Set([503]));

    proxy.thaw();
    await expect.poll(health, { timeout: 30_000 }).toBe(200);
    expect((await as(agent).post('/events', note)).status).toBeOneOf([200, 201]);
    expect((await recordOf(trip)).events.filter(({ id }) => id === note.id)).toHaveLength(1);
  });

  test('a transaction gets a 503 without waiting on a rollback, and keeps nothing', async () => {
    const { center, supervisor } = await testYard(healthy);
    const { proxy, as } = await startServer(REQUEST_TIMEOUTS);
    const dock = { center_id: center.id, label: 'North ramp' };

    const freezing = proxy.freezeAfter('North ramp');
    const adding = as(supervisor).post('/docks', dock);
    await freezing;
    expect((await adding).status).toBe(503);

    const onRollback = vi.fn(proxy.thaw);
    void proxy.freezeAfter('ROLLBACK').then(onRollback);
    proxy.thaw();
    expect((await as(supervisor).post('/docks', dock)).status).toBe(201);
    expect(onRollback).not.toHaveBeenCalled();
  });

  test('a server still stops at SIGTERM', async () => {
    const proxy = await startDatabaseProxy(healthy.database.url);
    onTestFinished(proxy.close);
    const { child, prints, ended } = runEntry('main', {
      ...healthy.settings,
      DATABASE_URL: proxy.url,
    });
    const [, origin] = await prints(/listening at ([^"]+)/);
    await statusesOf(10, () => fetch(`${origin}/health`));
    proxy.freeze();
    child.kill('SIGTERM');
    expect((await ended).code).toBe(0);
  });
});

test('streams end when the connection that they listen on falls silent, and new ones work', async () => {
  const { center, agent, addTrip } = await testYard(healthy);
  const { app, proxy, health } = await startServer(REQUEST_TIMEOUTS);
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });
  const stream = await openStream(origin, agent, center.id);
  await stream.next();

  proxy.freezeOpenConnections();
  // The pool's other connections are as dead. These calls use them up meanwhile.
  await Promise.all(Array.from({ length: 10 }, health));
  expect((await stream.rest()).at(-1)).toBe('end');

  const renewed = await openStream(origin, agent, center.id);
  await renewed.next();
  const trip = await addTrip();
  expect((await renewed.next()).data).toEqual(trip);
});

describe('with one server paused inside an import', () => {
  /** Without timeouts, it holds the center's trip codes for as long as the test likes. */
  const pauseAnImport = async (timeouts?) => {
    const yard = await testYard(healthy);
    const trip = await yard.addTrip();
    const { proxy, as } = await startServer(timeouts);

    const freezing = proxy.freezeAfter('INSERT INTO trips');
    const importing = as(yard.traffic).post(
      `/trips/import?center=${yard.center.id}&commit=true`,
      listForm(LIST),
    );
    await freezing;
    const newTrip = { ...PLAN, center_id: yard.center.id };
    const board = () => yard.agent.get('/board', { center: yard.center.id });
    return { ...yard, trip, newTrip, board, importing, resume: proxy.thaw };
  };

  test('another serves Board and the gate, however many New trip calls are waiting', async () => {
    const { traffic, agent, trip, newTrip, board, importing, resume } = await pauseAnImport();
    const creating = statusesOf(30, () => traffic.post('/trips', newTrip));
    const waiting = `SELECT FROM pg_stat_activity
      WHERE datname = current_database() AND wait_event_type = 'Lock'`;
    await vi.waitUntil(async () => (await healthy.pool.query(waiting)).rowCount, 30_000);

    expect((await agent.post('/events', eventFor(trip, 'arrival'))).status).toBe(201);
    expect((await board()).data.trips).toMatchObject([{ status: 'arrived' }]);
    resume();
    expect(await creating).toContain(201);
    expect((await importing).error).toBeUndefined();
  });

  test('PostgreSQL soon undoes the import, and New trip goes through', async () => {
    const { traffic, newTrip, board, importing, resume } = await pauseAnImport(REQUEST_TIMEOUTS);
    expect((await traffic.post('/trips', newTrip)).status).toBe(201);
    resume();
    expect((await importing).status).toBe(503);
    expect((await board()).data.trips).toHaveLength(2);
  });

  test('New trip calls are told to try again if the lock is never freed', async () => {
    const { traffic, newTrip } = await pauseAnImport();
    const { as } = await startServer(REQUEST_TIMEOUTS);
    const statuses = await statusesOf(40, () => as(traffic).post('/trips', newTrip));
    expect(statuses).toEqual(new Set([429, 503]));
  });
});

test('a CSV that is read for longer than any timeout is whole', async () => {
  const { center, traffic } = await testYard(healthy);
  const trips = await openTrips(healthy.deps, traffic, center, Array(1000).fill(PLAN));
  const { app } = await startServer(REQUEST_TIMEOUTS);
  const day = START.slice(0, 10);

  const { body } = await exportTrips(app.deps, traffic, { center: center.id, from: day, to: day });
  body.read(0);
  await pause(REQUEST_TIMEOUTS.answer + 500);
  expect((await text(body)).trim().split('\n')).toHaveLength(1 + trips.length);
});
