import { setMaxListeners } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { instantAt, MINUTE } from '@outgate/domain';
import { httpApi } from '@outgate/mobile/src/api/httpApi.ts';
import { afterAll, expect, test, vi } from 'vitest';
import { send } from '../../backend/test/everyCall.ts';
import { testKey } from '../../backend/test/testKey.ts';
import { startTestServer } from '../../backend/test/testServer.ts';
import { testYard } from '../../backend/test/testTrips.ts';
import { listForm } from '../../backend/test/tripLists.ts';
import { fragileServer } from './fragileServer.ts';
import { steadyWriters } from './steadyWriters.ts';

const KILLS = Number(process.env.KILLS ?? 2);

// This server is never harmed. It sets the yard up, and reads back what the others stored.
const auditor = await startTestServer();
afterAll(auditor.close);
auditor.clock.set(Date.now());
const yard = await testYard(auditor);
const center = yard.center.id;

/** A call's data, or nothing while its server is down or busy. */
const attempt = async (url, name, input, { token }) => {
  const reply = await send(url, name, input, token).catch(() => undefined);
  if (reply) expect(reply.status, JSON.stringify(reply.json)).toBeOneOf([200, 429, 503]);
  return reply?.json.data;
};

/** Reads small pages from each server in turn, and keeps the last record given of each trip. */
const follower = (urls, key) => {
  const records = new Map();
  let cursor;
  let pages = 0;
  const readPage = async () => {
    const querystring = { center, cursor, limit: 7 };
    const page = await attempt(urls[pages++ % urls.length], 'GET /changes', { querystring }, key);
    for (const record of page?.items ?? []) {
      const { id, revision } = record.trip;
      expect(revision).toBeGreaterThanOrEqual(records.get(id)?.trip.revision ?? 0);
      records.set(id, record);
    }
    cursor = page?.cursor ?? cursor;
    return page;
  };
  return { records, readPage };
};

/** Nothing writes these trips again, so a follower that misses their one commit never gets them. */
const importList = (url, key, serial) => {
  const time = instantAt(Date.now());
  const row = (_, at) =>
    `L${serial}-${at + 100},Saltillo,Norte,P${serial}X${at + 100},Raúl,${time}`;
  const rows = [
    'Code,Destination,Carrier,Plate,Driver,Planned loading',
    ...Array.from({ length: 20 }, row),
  ];
  const input = { querystring: { center, commit: true }, body: listForm(rows.join('\n')) };
  return attempt(url, 'POST /trips/import', input, key);
};

test(
  'a follower of two servers ends equal to the database, through sixteen writers, imports and kills',
  { timeout: (3 + KILLS) * MINUTE },
  async ({ signal, annotate }) => {
    // Every writer waits on it while its server is down.
    setMaxListeners(0, signal);
    const servers = [await fragileServer(auditor), await fragileServer(auditor)];
    const urls = servers.map(({ url }) => url);
    const importKey = await testKey(auditor, yard, 'traffic');
    const { records, readPage } = follower(urls, await testKey(auditor, yard, 'read'));
    const writers = [...urls, ...urls].map((url) =>
      steadyWriters(httpApi(url).actAs(yard.supervisor.token), yard.dock, signal),
    );

    let working = true;
    const repeat = async (restMs, action) => {
      for (let turn = 0; working; turn++) {
        await action(turn);
        await pause(restMs, undefined, { signal });
      }
    };
    const eventCount = () => writers.flatMap(({ acknowledged }) => acknowledged.events).length;
    const moreWrites = (before = eventCount()) =>
      vi.waitUntil(() => eventCount() > before + 100, { timeout: 2 * MINUTE });
    const doHarm = async () => {
      await moreWrites();
      for (let round = 0; round < KILLS; round++) {
        await servers[round % 2].killAndRestart();
        await moreWrites();
      }
    };
    await Promise.all([
      doHarm().finally(() => {
        working = false;
        for (const { stop } of writers) stop();
      }),
      repeat(0, readPage),
      repeat(500, (turn) => importList(urls[turn % 2], importKey, turn)),
      ...writers.map(({ finished }) => finished),
    ]);
    while ((await readPage())?.more !== false) signal.throwIfAborted();

    const { rows: trips } = await auditor.pool.query('SELECT id, created_by FROM trips');
    const imported = trips.filter(({ created_by }) => created_by === importKey.key.id);
    expect(imported).not.toEqual([]);
    expect(records.size).toBe(trips.length);
    for (const trip of trips) expect(records.get(trip.id)).toEqual(await yard.recordOf(trip));
    await annotate(`${trips.length} trips, ${imported.length} imported, ${eventCount()} events`);
  },
);
