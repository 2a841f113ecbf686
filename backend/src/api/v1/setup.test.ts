import { MINUTE } from '@outgate/domain';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { START, startTestServer } from '../../../test/testServer.ts';
import { openStream } from '../../../test/testStream.ts';
import { testYard } from '../../../test/testTrips.ts';

const server = await startTestServer();
afterAll(server.close);

let center, supervisor;
beforeEach(async () => {
  server.clock.set(START);
  center = await server.addCenter();
  supervisor = await server.signIn('supervisor', center, { name: 'Sofía' });
});

const list = async (path) => (await supervisor.get(path, { center: center.id })).data.items;
const add = (path, fields) => supervisor.post(path, { center_id: center.id, ...fields });
const labelsOf = (items) => items.map(({ label }) => label);

describe('docks', () => {
  it('are added as a run that skips what exists, and sort as people count', async () => {
    await add('/docks', { label: 'D2' });
    const run = await add('/docks/run', { labels: ['D10', 'd2', 'D1', 'D1'] });
    expect(labelsOf(run.data.items)).toEqual(['D10', 'D1']);
    expect(labelsOf(await list('/docks'))).toEqual(['D1', 'D2', 'D10']);
    expect((await add('/docks/run', { labels: ['D1', 'D2'] })).error.message).toBe(
      'All of these docks already exist',
    );
  });

  it.each([
    ['Andén 1', 'ANDEN 1'],
    ['ΑΣ', 'ασ'],
    ['İ', 'i'],
    ['ß', 'ẞ'],
  ])('cannot be called both %s and %s, even at once', async (...labels) => {
    const replies = await Promise.all(labels.map((label) => add('/docks', { label })));
    expect(replies.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  it('remember when they were deactivated, and can be restored', async () => {
    const { data: dock } = await add('/docks', { label: 'D1' });
    const edit = async (fields) => (await supervisor.patch(`/docks/${dock.id}`, fields)).data;
    await edit({ active: false });
    server.clock.advance(MINUTE);
    expect(await edit({ label: 'North', active: false })).toMatchObject({
      label: 'North',
      deactivated_at: START,
    });
    expect((await add('/docks', { label: 'north' })).error.fields).toEqual({
      label: 'North already exists, and can be restored',
    });
    expect(await edit({ active: true })).toEqual({ ...dock, label: 'North' });
  });

  it('take their open trips along when renamed, and leave the past as it was', async () => {
    const yard = await testYard(server);
    const [loading, gone] = [await yard.addTrip('loading'), await yard.addTrip('departed')];
    await yard.supervisor.patch(`/docks/${yard.dock.id}`, { label: 'North' });

    const { trips } = (await yard.agent.get('/board', { center: yard.center.id })).data;
    const renamed = { ...loading, dock_label: 'North', revision: loading.revision + 1 };
    expect(new Set(trips)).toEqual(new Set([renamed, gone]));
    await yard.advance(loading);
    const { trip, events } = await yard.recordOf(loading);
    expect([trip.dock_label, events[2].dock_label]).toEqual(['North', 'D1']);
  });
});

describe('event types', () => {
  const edit = async (key, fields) => {
    const { id } = (await list('/event-types')).find((type) => type.key === key);
    return supervisor.patch(`/event-types/${id}`, fields);
  };

  it('start as the system’s, in the order of a trip, then two of the center’s own', async () => {
    const types = await list('/event-types');
    expect(labelsOf(types.slice(0, 2))).toEqual(['Trip assigned', 'Arrival']);
    expect(labelsOf(types.filter((type) => !type.is_system))).toEqual(['Incident', 'Inspection']);
  });

  it.each([
    ['Revisión de llantas', 'revision_de_llantas'],
    ['Arrival!', 'arrival_2'],
    ['検査', 'event'],
  ])('make the label %s into the key %s', async (label, key) => {
    expect((await add('/event-types', { label })).data).toMatchObject({
      key,
      label,
      is_system: false,
      active: true,
    });
  });

  it('keep the key that another system knows them by', async () => {
    const { data } = await add('/event-types', { label: 'Tyres', key: 'WMS.tyre-check' });
    expect(data.key).toBe('WMS.tyre-check');
  });

  it('never take a key or a label that is in use', async () => {
    expect((await add('/event-types', { label: 'Mine', key: 'departure' })).status).toBe(409);
    expect((await add('/event-types', { label: 'incident' })).status).toBe(409);
    expect((await edit('inspection', { label: 'Incident' })).status).toBe(409);
  });

  it('remember since when they require a photo', async () => {
    await edit('arrival', { requires_photo: true });
    server.clock.advance(MINUTE);
    expect(
      (await edit('arrival', { label: 'Gate in', requires_photo: true })).data.photo_required_at,
    ).toBe(START);
    expect((await edit('arrival', { requires_photo: false })).data.photo_required_at).toBeNull();
  });

  it.each([
    ['arrival', { active: false }, 'Arrival is a system type and cannot be deactivated'],
    ['departure', { requires_photo: false }, 'Departure always requires a photo'],
    ['billing', { requires_photo: true }, 'Billing cannot require a photo'],
    ['note', { requires_photo: true }, 'Note cannot require a photo'],
  ])('keep %s from %o', async (key, fields, message) => {
    expect((await edit(key, fields)).error).toMatchObject({ code: 'invalid_input', message });
  });
});

it.each([
  ['/docks', { label: 'D1' }],
  ['/event-types', { label: 'Weighing' }],
  ['/users', { external_subject: 'later@example.com', name: 'Lía', role: 'traffic' }],
])('adds to %s a record that starts out deactivated', async (path, fields) => {
  const { data } = await add(path, { ...fields, center_ids: [center.id], active: false });
  const { added, invited, ...record } = data;
  expect(await list(path)).toContainEqual({ ...record, active: false });
});

it('starts thresholds at their defaults, and changes or deactivates each', async () => {
  const minutes = async () => (await list('/thresholds')).map((each) => each.max_minutes);
  const set = (status, max_minutes) =>
    supervisor.put('/thresholds', { center_id: center.id, status, max_minutes });
  expect(await minutes()).toEqual([120, 60, 90, 60, 30]);
  await Promise.all([set('arrived', 45), set('billed', null)]);
  expect((await set('loaded', 0)).error.message).toBe('Minutes must be at least 1');
  expect(await minutes()).toEqual([120, 45, 90, 60, null]);
});

it('lets a supervisor set a center’s free time, and nothing else of it', async () => {
  await supervisor.patch(`/centers/${center.id}`, { free_minutes: 0, name: 'Mine', active: false });
  expect((await supervisor.get('/me')).data.centers).toEqual([{ ...center, free_minutes: 0 }]);
});

it('tells the center’s open screens of a change', async () => {
  const stream = await openStream(await server.listen(), supervisor, center.id);
  await add('/docks', { label: 'D1' });
  expect([await stream.next(), await stream.next()]).toMatchObject([
    { kind: 'ping' },
    { kind: 'setup' },
  ]);
});

describe('the admin log', () => {
  it('says who changed what and when, with before and after, newest first', async () => {
    const { data: before } = await add('/docks', { label: 'D1' });
    const { data: after } = await supervisor.patch(`/docks/${before.id}`, { label: 'North' });
    const bySofia = { made_by_name: 'Sofía', made_at: START, subject: 'dock' };
    expect(await list('/admin-log')).toMatchObject([
      { ...bySofia, subject_name: 'North', action: 'changed', before, after },
      { ...bySofia, subject_name: 'D1', action: 'added', before: null, after: before },
      { made_by_name: null, subject: 'center', action: 'added', after: center },
    ]);
  });

  it('leaves out what was refused or changed nothing', async () => {
    const dock = await server.addDock(center, 'D1');
    await add('/docks', { label: 'D1' });
    await supervisor.patch(`/docks/${dock.id}`, { label: 'D1', active: true });
    expect(await list('/admin-log')).toHaveLength(1);
  });

  it('pages without a gap or a repeat', async () => {
    await add('/docks/run', { labels: Array.from({ length: 11 }, (_, i) => `D${i}`) });
    const pages = [];
    for (let cursor = ''; cursor !== null; cursor = pages.at(-1).next_cursor) {
      pages.push(
        (await supervisor.get('/admin-log', { center: center.id, limit: 4, cursor })).data,
      );
    }
    expect(pages).toHaveLength(3);
    expect(pages.flatMap(({ items }) => items)).toEqual(await list('/admin-log'));
  });

  it.each(['DELETE FROM admin_log', 'UPDATE admin_log SET before = NULL', 'TRUNCATE admin_log'])(
    'refuses %s',
    (sql) => expect(server.pool.query(sql)).rejects.toThrow('permanent record'),
  );
});
