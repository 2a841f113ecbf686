import { DAY } from '@outgate/domain';
import { afterAll, afterEach, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { PUBLIC_URL, START, startTestServer } from '../../../test/testServer.ts';
import { openStream } from '../../../test/testStream.ts';
import { PLAN, testYard } from '../../../test/testTrips.ts';
import { buildServer } from '../../app.ts';
import { openPool } from '../../database/pool.ts';
import { publishSetupChange } from '../../live/publish.ts';
import { openTrips } from '../../services/trips/openTrips.ts';

const server = await startTestServer();
afterAll(server.close);
beforeEach(() => server.clock.set(START));
const { center, traffic, agent, supervisor, addTrip, advance } = await testYard(server);
const elsewhere = await testYard(server);

/** Writes go to the first server and streams to this one, so each test crosses the database. */
const startSecondServer = async () => {
  await server.deps.publisher.finished();
  const pool = openPool(server.database.url);
  const app = buildServer({ ...server.deps, pool }, { publicUrl: PUBLIC_URL });
  onTestFinished(() => app.close().then(() => pool.end()));
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });
  const watch = async (person = agent) => {
    const stream = await openStream(origin, person, person.centers[0].id);
    expect(await stream.next()).toEqual({ kind: 'ping', data: {} });
    return stream;
  };
  return { app, watch };
};

describe('a stream', () => {
  it('carries the trip after every kind of write, as its reply did', async () => {
    const stream = await (await startSecondServer()).watch();
    const heard = async (trip) => {
      expect(await stream.next()).toStrictEqual({ kind: 'trip', data: trip });
      return trip;
    };
    const { id } = await heard(await addTrip());
    const edit = await traffic.patch(`/trips/${id}`, { version: 1, carrier: 'Two\n\nlines' });
    const { trip, event } = await advance(await heard(edit.data.trip));
    await heard(trip);
    await heard((await agent.post(`/events/${event.id}/void`, { reason: 'Wrong' })).data.trip);
    await heard((await traffic.post(`/trips/${id}/cancel`, { reason: 'No load' })).data.trip);
  });

  it('carries a trip that is too long for a PostgreSQL notice', async () => {
    const stream = await (await startSecondServer()).watch();
    const trip = await addTrip('assigned', { notes: '🚚'.repeat(2000) });
    expect((await stream.next()).data).toEqual(trip);
  });

  it('keeps each center’s trips and setup to itself', async () => {
    const { watch } = await startSecondServer();
    const [ours, theirs] = [await watch(), await watch(elsewhere.agent)];
    await publishSetupChange(server.pool, elsewhere.center.id);
    const theirTrip = await elsewhere.addTrip();
    expect([await theirs.next(), await theirs.next()]).toEqual([
      { kind: 'setup', data: {} },
      { kind: 'trip', data: theirTrip },
    ]);
    const ourTrip = await addTrip();
    expect((await ours.next()).data).toEqual(ourTrip);
    expect((await agent.get('/stream', { center: elsewhere.center.id })).status).toBe(403);
  });

  it('cuts off a reader that has stopped, and goes on serving the others', async () => {
    const { watch } = await startSecondServer();
    const [stalled, keen] = [await watch(), await watch(traffic)];
    const wordy = Array(50).fill({ ...PLAN, notes: '🚚'.repeat(2000) });
    const trips = await openTrips(server.deps, traffic, center, wordy);
    // Enough to fill the sockets' own buffers as well as ours.
    for (let round = 0; round < 60; round++) {
      await Promise.all(trips.map(keen.next));
      server.deps.publisher.add(trips);
    }
    await expect(stalled.rest()).rejects.toThrow('aborted');
    expect((await keen.next()).kind).toBe('trip');
  });
});

describe('a stream ends, and says so,', () => {
  it('for someone who signs out, before anything more reaches them', async () => {
    const { watch } = await startSecondServer();
    const leaver = await server.signIn('operations', center);
    const [theirs, others] = [await watch(leaver), await watch()];
    await leaver.delete('/auth/session');
    const trip = await addTrip();
    expect(await theirs.rest()).toEqual(['end']);
    expect((await others.next()).data).toEqual(trip);
  });

  it('when the server shuts down', async () => {
    const { app, watch } = await startSecondServer();
    const stream = await watch();
    await app.close();
    expect(await stream.rest()).toEqual(['end']);
  });

  it('when the listening connection is cut, and the next one works', async () => {
    const { watch } = await startSecondServer();
    const stream = await watch();
    await server.pool.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND query LIKE 'LISTEN%'`,
    );
    expect(await stream.rest()).toEqual(['end']);

    const renewed = await watch();
    const trip = await addTrip();
    expect((await renewed.next()).data).toEqual(trip);
  });

  describe('as time passes,', () => {
    beforeEach(() => void vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] }));
    afterEach(() => void vi.useRealTimers());

    it('after a ping every 20 seconds for 4 to 6 minutes', async () => {
      const stream = await (await startSecondServer()).watch(supervisor);
      const kinds = [];
      while (kinds.at(-1) !== 'end') {
        vi.advanceTimersByTime(20_000);
        kinds.push((await stream.next()).kind);
      }
      expect(kinds.join()).toMatch(/^(ping,){11,17}end$/);
      expect(await stream.rest()).toEqual([]);
    });

    it('when its session runs out', async () => {
      const stream = await (await startSecondServer()).watch();
      server.clock.advance(7 * DAY);
      vi.advanceTimersByTime(20_000);
      expect(await stream.rest()).toEqual(['end']);
    });
  });
});
