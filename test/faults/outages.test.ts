import { MINUTE } from '@outgate/domain';
import { httpApi } from '@outgate/mobile/src/api/httpApi.ts';
import sharp from 'sharp';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { startTestServer } from '../../backend/test/testServer.ts';
import { testYard } from '../../backend/test/testTrips.ts';
import { StreamingRequest } from '../contract/StreamingRequest.ts';
import { fragileServer } from './fragileServer.ts';
import { steadyWriters } from './steadyWriters.ts';

/** The long run is `KILLS=20 npx vitest run test/faults`. */
const KILLS = Number(process.env.KILLS ?? 2);

// This server is never harmed. It sets the yard up, and reads back what the other one stored.
const auditor = await startTestServer();
afterAll(auditor.close);
auditor.clock.set(Date.now());
const { center, dock, supervisor, recordOf } = await testYard(auditor);
vi.stubGlobal('XMLHttpRequest', StreamingRequest);

const until = (condition) => vi.waitUntil(condition, { timeout: 2 * MINUTE });
const sortedIds = (records) => records.map(({ id }) => id).sort();
const idsIn = async (table) =>
  sortedIds((await auditor.pool.query(`SELECT id FROM ${table}`)).rows);

test(
  'whatever was acknowledged is there exactly once after kills and cuts, and streams come back',
  { timeout: (2 + KILLS) * MINUTE },
  async ({ signal, annotate }) => {
    const server = await fragileServer(auditor);
    const yard = httpApi(server.url).actAs(supervisor.token);
    const stream = { openings: 0, pushesSinceOpening: 0 };
    onTestFinished(
      yard.watch(center.id, {
        onOpen: () =>
          Object.assign(stream, { openings: stream.openings + 1, pushesSinceOpening: 0 }),
        onTrip: () => stream.pushesSinceOpening++,
        onDrop() {},
        onSetup() {},
      }),
    );
    const { acknowledged, tally, finished, stop } = steadyWriters(yard, dock, signal);

    const doHarm = async () => {
      await until(() => stream.pushesSinceOpening > 20);
      for (let round = 0; round < KILLS; round++) {
        for (const harm of [server.killAndRestart, server.cutConnections]) {
          const { openings } = stream;
          await harm();
          await until(() => stream.openings > openings && stream.pushesSinceOpening > 20);
        }
      }
    };
    await Promise.all([doHarm().finally(stop), finished]);

    const { trips, events, photos } = acknowledged;
    expect(tally.retries).toBeGreaterThanOrEqual(KILLS);
    expect(await idsIn('trips')).toEqual(sortedIds(trips));
    expect(await idsIn(`trip_events WHERE type_key <> 'trip_assigned'`)).toEqual(sortedIds(events));
    expect(await idsIn('photos')).toEqual(sortedIds(photos));

    for (const trip of trips) {
      expect(trip).toMatchObject({ status: 'departed', version: 6, revision: 7 });
      expect(await recordOf(trip)).toMatchObject({
        trip,
        events: expect.arrayContaining(events.filter(({ trip_id }) => trip_id === trip.id)),
      });
    }
    for (const { path, width } of photos) {
      const { rawPayload } = await supervisor.get(`/photos/${path}`);
      const { info } = await sharp(rawPayload).raw().toBuffer({ resolveWithObject: true });
      expect(info.width).toBe(width);
    }
    await annotate(`${events.length} events, ${photos.length} photos, ${tally.retries} retries`);
  },
);
