import { readFile, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { buildServer } from '@outgate/backend/app.ts';
import { diskPhotoStore } from '@outgate/backend/core/photoStore.ts';
import { migrate } from '@outgate/backend/database/migrate.ts';
import { openPool } from '@outgate/backend/database/pool.ts';
import { createScratchDatabase } from '@outgate/dev/localDatabase.ts';
import { isUnitMove } from '@outgate/domain';
import { expect, onTestFinished, test } from 'vitest';
import { testClient } from '../../backend/test/testClient.ts';
import { testClock } from '../../backend/test/testClock.ts';
import { PUBLIC_URL } from '../../backend/test/testServer.ts';
import { BILLING_FIELDS, PLAN, accepted, eventFor } from '../../backend/test/testTrips.ts';
import { importList, repliesTo } from './replies.ts';

const formats = (await readdir(import.meta.dirname)).filter((name) => /^\d+$/.test(name));
const FIRST_RELEASE = ['1', '2'];
const laterFormats = formats.filter((format) => !FIRST_RELEASE.includes(format));

/** A server on a saved database. `moreSql` adds to what the release had stored. */
const openSaved = async (format, moreSql?) => {
  const file = (name) => join(import.meta.dirname, format, name);
  const saved = JSON.parse(await readFile(file('replies.json'), 'utf8'));
  const database = await createScratchDatabase();
  onTestFinished(database.drop);

  // On a pool of its own, since a dump changes its connection's settings.
  const restoring = openPool(database.url);
  await restoring.query(await readFile(file('database.sql'), 'utf8'));
  if (moreSql) await restoring.query(moreSql);
  await restoring.end();

  const pool = openPool(database.url);
  await migrate(pool);
  const deps = { pool, photos: diskPhotoStore(file('photos')), clock: testClock(saved.savedAt) };
  const app = buildServer(deps, { publicUrl: PUBLIC_URL });
  onTestFinished(() => app.close().then(() => pool.end()));
  return { app, saved, supervisor: testClient(app, saved.token) };
};

test.each(formats)(
  'a database of format %s opens whole, and work goes on in it',
  async (format) => {
    const { saved, supervisor } = await openSaved(format);

    const replies = await repliesTo(supervisor, Object.keys(saved.replies));
    if (FIRST_RELEASE.includes(format)) {
      // Its carrier table also counted trips that had not departed.
      for (const reply of Object.values(saved.replies)) {
        reply.carriers &&= {
          total: 1,
          items: [{ carrier: 'Fletes del Norte', ...reply.departed }],
        };
      }
      // Every center has since gained the types for a unit's comings and goings.
      for (const reply of Object.values(replies)) {
        reply.items &&= reply.items.filter(({ key }) => !isUnitMove(key));
      }
    }
    // Board's lists come in no order, and a migration may have moved their rows.
    for (const { [`/board?center=${saved.center_id}`]: board } of [replies, saved.replies]) {
      for (const list of Object.values(board)) list.sort((a, b) => a.id.localeCompare(b.id));
    }
    expect(replies).toMatchObject(saved.replies);
    const { items } = await accepted(supervisor.get('/thresholds', { center: saved.center_id }));
    expect(items.at(-1)).toMatchObject({ max_minutes: null, last_minutes: 30 });

    const billed = await accepted(
      supervisor.post(`/trips/${saved.loadedTrip}/billing`, BILLING_FIELDS),
    );
    const created = await accepted(
      supervisor.post('/trips', { ...PLAN, center_id: saved.center_id }),
    );
    const nextCode = saved.nextCode ?? 'MTY-1003';
    expect([billed.trip.status, created.trip.code]).toEqual(['billed', nextCode]);
  },
);

test('its open trips’ units are inside, its cancelled ones have left, and its own types stay', async () => {
  const { saved, supervisor } = await openSaved(
    '2',
    `INSERT INTO public.event_types (center_id, key, label)
     SELECT id, 'gate_exit', 'Left the yard' FROM public.centers`,
  );
  const { items } = await accepted(supervisor.get('/trips', { center: saved.center_id }));
  const byStatus = Object.fromEntries(items.map((trip) => [trip.status, trip]));
  expect(byStatus).toMatchObject({
    loaded: { inside: true, at_dock: true },
    departed: { inside: false, at_dock: false },
    cancelled: { inside: false, arrived_at: expect.any(String) },
  });

  const insideAfter = async (trip, key) =>
    (await accepted(supervisor.post('/events', eventFor(trip, key)))).trip.inside;
  expect(await insideAfter(byStatus.cancelled, 'note')).toBe(false);
  expect(await insideAfter(byStatus.loaded, 'gate_exit')).toBe(true);
  expect(await insideAfter(byStatus.loaded, 'gate:exit')).toBe(false);
});

test('a trip that was Billed has the summary that its next write would give it', async () => {
  const { saved, supervisor } = await openSaved(
    '2',
    `SET search_path = public;
     UPDATE trips SET status = 'billed', billed_at = loaded_at, revision = revision + 2
     WHERE status = 'loaded';
     INSERT INTO trip_events
     SELECT added.* FROM trip_events e JOIN trips t ON t.id = e.trip_id,
       (VALUES ('dock_assigned', 1), ('billing', 0)) kinds (key, back),
       json_populate_record(e, json_build_object(
         'id', gen_random_uuid(), 'type_key', key, 'revision', t.revision - back,
         'occurred_at', t.loaded_at
       )) added
     WHERE t.status = 'billed' AND e.type_key = 'loading_start' AND NOT e.voided;
     INSERT INTO billings (id, trip_id, recorded_by, amount_minor, currency, document_no, document_date)
     SELECT e.id, t.id, e.recorded_by, 100, 'MXN', 'F-77', '2027-01-07'
     FROM trip_events e JOIN trips t ON (t.id, t.revision) = (e.trip_id, e.revision)
     WHERE t.status = 'billed'`,
  );
  const { trip } = await accepted(supervisor.get(`/trips/${saved.loadedTrip}`));
  expect(trip).toMatchObject({ billed_document_no: 'F-77', dock_changed_at: trip.loaded_at });

  const written = await accepted(supervisor.post('/events', eventFor(trip, 'note')));
  const { revision, updated_at } = trip;
  expect({ ...written.trip, revision, updated_at }).toEqual(trip);
});

test.each([
  ['Inspection', 7],
  ['Breath test', 0],
])('an inspection labelled %s gains %i points', async (label, points) => {
  const { saved, supervisor } = await openSaved(
    '2',
    `UPDATE public.event_types SET label = '${label}' WHERE key = 'inspection'`,
  );
  const { items } = await accepted(supervisor.get('/event-types', { center: saved.center_id }));
  expect(items.find(({ key }) => key === 'inspection').checklist).toHaveLength(points);
});

test.each(
  FIRST_RELEASE.flatMap((format) => [
    [format, 23, ['Seal mismatch']],
    [format, 25, []],
  ]),
)('format %s, with a mismatch %i hours old, has the flags %j', async (format, hours, titles) => {
  // It holds an incident and a voided billing too. The loaded trip gains a replaced seal.
  const { saved, supervisor } = await openSaved(
    format,
    `SET search_path = public;
     UPDATE trips SET status_since = now() - interval '${hours} hours' WHERE seal_mismatch;
     UPDATE trips SET status = 'billed', revision = revision + 1 WHERE status = 'loaded';
     INSERT INTO trip_events
     SELECT replacement.* FROM trip_events e JOIN trips t ON t.id = e.trip_id,
       json_populate_record(e, json_build_object(
         'id', gen_random_uuid(), 'type_key', 'seal_replaced', 'revision', t.revision
       )) replacement
     WHERE t.status = 'billed' AND e.type_key = 'loading_end'`,
  );
  const { items } = await accepted(supervisor.get('/trips', { center: saved.center_id }));
  expect(items.flatMap(({ flags }) => flags.map(({ title }) => title))).toEqual(titles);

  for (const trip of items) {
    const written = await accepted(supervisor.post('/events', eventFor(trip, 'note')));
    expect(written.trip.flags).toEqual(trip.flags);
  }
});

test.each(formats)('search finds the trips of format %s by all that they hold', async (format) => {
  const { saved, supervisor } = await openSaved(format);
  const find = async (text) =>
    (await accepted(supervisor.get('/trips', { center: saved.center_id, text }))).items
      .map(({ code, matched }) => `${code} ${matched}`)
      .sort();
  expect(await find('munoz')).toEqual(['OWN-CODE carrier']);
  expect(await find('r 77')).toEqual(['MTY-1001 trailer_no']);
  expect(await find('f2041')).toEqual(['MTY-1001 document_no']);
  expect(await find('s100')).toEqual(['MTY-1001 seal_no', 'MTY-1002 seal_no']);
});

test.each(laterFormats)(
  'a program’s key, list and cursor of format %s still hold',
  async (format) => {
    const { app, saved } = await openSaved(format);
    const program = testClient(app, saved.keys.live);
    expect((await testClient(app, saved.keys.revoked).get('/me')).status).toBe(401);
    expect(await importList(program, saved.list)).toMatchObject([{ outcome: 'exists' }]);

    const center = saved.center_id;
    const follow = ({ cursor }) => accepted(program.get('/changes', { center, cursor }));
    const codesIn = ({ items }) => items.map(({ trip }) => trip.code);
    const { items: trips } = await accepted(program.get('/trips', { center }));
    const rest = await follow(saved.feed);
    expect([...saved.feed.codesRead, ...codesIn(rest)].sort()).toEqual(
      trips.map(({ code }) => code).sort(),
    );

    await accepted(program.post('/trips', { ...PLAN, center_id: center, code: 'LATER' }));
    expect(codesIn(await follow(rest))).toContain('LATER');
  },
);
