import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { startTestServer } from '../../../test/testServer.ts';
import { accepted } from '../../../test/testTrips.ts';
import { importingYard } from '../../../test/tripLists.ts';
import { inTransaction } from '../../database/transaction.ts';
import { lockTrip } from '../../repositories/tripRecords.ts';

const server = await startTestServer();
afterAll(server.close);

const ROW = {
  code: '',
  destination: 'Tala',
  carrier: 'Rápidos',
  plate: 'JAL-100',
  driver: 'Inés',
  appointment: '2027-01-08 06:00',
  trailer: 'R-7',
};

const listOf = (...rows: Partial<typeof ROW>[]) =>
  [Object.keys(ROW), ...rows.map((row) => Object.values({ ...ROW, ...row }))].join('\n');

/** A center that has imported these rows. */
const yardWith = async (...rows: Partial<typeof ROW>[]) => {
  const yard = await importingYard(server);
  const commit = async (list: string, answers = {}) =>
    (await accepted(yard.commit(list, answers))).rows;
  const trips = (await commit(listOf(...rows))).map(({ trip }: any) => trip);
  return { ...yard, commit, trips, trip: trips[0] };
};

describe('a trip is known again', () => {
  test('after its plate and time were edited in the app, by the old row and the new', async () => {
    const { trip, edit, commit, board } = await yardWith({});
    await edit(trip, { unit_plate: 'JAL-999', planned_load_at: '2027-02-01T12:00:00Z' });

    for (const row of [{}, { plate: 'JAL-999', appointment: '2027-02-01 06:00' }]) {
      expect(await commit(listOf(row))).toMatchObject([
        { outcome: 'exists', trip: { id: trip.id } },
      ]);
    }
    expect(await board()).toHaveLength(1);
  });

  test('after an edit, also when no import of this release made it', async () => {
    const { addTrip, edit, commit } = await yardWith({ plate: 'ZZZ-111', destination: 'Ameca' });
    const plan = {
      destination: 'Tala',
      unit_plate: 'JAL-100',
      planned_load_at: '2027-01-08T12:00:20Z',
    };
    const trip = await addTrip('assigned', plan);
    await edit(trip, { planned_load_at: '2027-02-01T12:00:00Z' });
    expect(await commit(listOf({ code: 'RUTA-1' }))).toMatchObject([
      { outcome: 'exists', trip: { id: trip.id } },
    ]);
  });

  test('after its code is filled in on the sheet, and from then on by that code', async () => {
    const { trip, commit } = await yardWith({ code: 'TBD' });
    const same = { outcome: 'exists', trip: { code: trip.code }, listed_code: 'RUTA-1' };
    expect(await commit(listOf({ code: 'RUTA-1' }))).toMatchObject([same]);
    expect(
      await commit(listOf({ code: 'RUTA-2' }, { code: 'RUTA-1', plate: 'JAL-999' })),
    ).toMatchObject([{ outcome: 'new' }, same]);
  });

  test.each(['RUTA-1', ''])('when cancelled, and is made anew once: code “%s”', async (code) => {
    const { trip, cancel, commit } = await yardWith({ code });
    await cancel(trip);
    expect(await commit(listOf({ code }))).toMatchObject([
      { outcome: 'exists', status: 'cancelled' },
    ]);

    const [anew] = await commit(listOf({ code }), { make_anew: [2] });
    expect(anew.outcome).toBe('new');
    expect(anew.trip.id).not.toBe(trip.id);
    expect(await commit(listOf({ code }), { make_anew: [2] })).toMatchObject([
      { outcome: 'exists', status: 'assigned', trip: { id: anew.trip.id } },
    ]);
  });

  test('and two rows for it make no second trip', async () => {
    const { trip, edit, commit } = await yardWith({});
    await edit(trip, { unit_plate: 'JAL-999' });
    expect(await commit(listOf({ plate: 'JAL-999' }, {}))).toMatchObject([
      { problem: expect.stringContaining(`This is trip ${trip.code}, and so is line 3`) },
      { outcome: 'exists' },
    ]);
  });
});

describe('a new row that resembles a trip', () => {
  const askedAbout = async ({ preview }: any, list: string, answers = {}) =>
    (await accepted(preview(list, answers))).rows.map((row: any) => row.resembles?.code);

  test('is asked about when two of plate, destination and time agree within 12 hours', async () => {
    const yard = await yardWith({});
    for (const row of [
      { plate: 'JAL-999' },
      { destination: 'Ameca' },
      { appointment: '2027-01-08 18:00' },
    ]) {
      expect(await askedAbout(yard, listOf(row))).toEqual([yard.trip.code]);
    }
    for (const row of [
      { plate: 'JAL-999', destination: 'Ameca' },
      { appointment: '2027-01-08 18:01' },
    ]) {
      expect(await askedAbout(yard, listOf(row))).toEqual([undefined]);
    }
  });

  test('is not when another row accounts for the trip, or people gave each a code', async () => {
    const yard = await yardWith({ code: 'RUTA-1' });
    expect(await askedAbout(yard, listOf({ plate: 'JAL-999' }, { code: 'RUTA-1' }))).toEqual([
      undefined,
      undefined,
    ]);
    expect(await askedAbout(yard, listOf({ code: 'RUTA-2' }))).toEqual([undefined]);
  });

  test('the likeliest row is asked first, and the next once that is told apart', async () => {
    const yard = await yardWith({});
    const list = listOf({ appointment: '2027-01-08 15:00' }, { appointment: '2027-01-08 06:30' });
    expect(await askedAbout(yard, list)).toEqual([undefined, yard.trip.code]);
    expect((await askedAbout(yard, list, { same_as: { 3: null } }))[0]).toBe(yard.trip.code);
  });

  test('stays new with no answer', async () => {
    const { commit } = await yardWith({});
    expect(await commit(listOf({ plate: 'JAL-999' }), { update: true })).toMatchObject([
      { outcome: 'new' },
    ]);
  });

  test('is that trip for good once the person says so', async () => {
    const { trip, commit, board } = await yardWith({});
    await commit(listOf({ plate: 'JAL-999' }), { same_as: { 2: trip.code } });
    expect(await commit(listOf({ plate: 'JAL-999' }))).toMatchObject([
      { updatable: ['unit_plate'] },
    ]);
    expect(await board()).toMatchObject([{ unit_plate: 'JAL-100' }]);
  });
});

describe('updating changed trips', () => {
  const CODES = ['RUTA-1', 'RUTA-2', 'RUTA-3'];

  test('edits those that are Assigned and not left out', async () => {
    const { trips, commit, advance, recordOf, traffic } = await yardWith(
      ...CODES.map((code) => ({ code })),
    );
    await advance((await recordOf(trips[1])).trip);

    const list = listOf(...CODES.map((code) => ({ code, driver: 'Leo' })));
    expect(await commit(list, { update: true, leave_unchanged: [4] })).toMatchObject([
      { outcome: 'updated', differences: [{ field: 'driver_name', from: 'Inés', to: 'Leo' }] },
      { outcome: 'exists', status: 'arrived', updatable: [] },
      { outcome: 'exists', updatable: ['driver_name'] },
    ]);
    expect(await Promise.all(trips.map(recordOf))).toMatchObject([
      {
        trip: { driver_name: 'Leo', version: 2 },
        changes: [{ kind: 'edit', made_by: traffic.user.id }],
      },
      { changes: [] },
      { changes: [] },
    ]);
  });

  test('keeps what was edited in the app or is blank, but not what an import wrote', async () => {
    const code = 'RUTA-1';
    const { trip, edit, commit, board } = await yardWith({ code });
    await edit(trip, { unit_plate: 'JAL-999' });
    await commit(listOf({ code, driver: 'Leo' }), { update: true });

    expect(
      await commit(listOf({ code, driver: 'Eva', trailer: '' }), { update: true }),
    ).toMatchObject([{ updatable: ['driver_name'], edited: ['unit_plate'] }]);
    expect(await board()).toMatchObject([
      { unit_plate: 'JAL-999', driver_name: 'Eva', trailer_no: 'R-7' },
    ]);
  });

  test.each([
    ['another driver, and no column for a phone', 'Leo', undefined, null],
    ['another driver with a blank phone', 'Leo', '', null],
    ['another driver with a phone', 'Leo', '33 0155 2000', '33 0155 2000'],
    ['another driver with the same phone', 'Leo', '33 0155 1000', '33 0155 1000'],
    ['the same driver in capitals', 'INES', undefined, '33 0155 1000'],
  ])('leaves no number under the wrong name: %s', async (_, driver, listed, driver_phone) => {
    const { trip, edit, commit, board } = await yardWith({});
    await edit(trip, { driver_phone: '33 0155 1000' });
    const [head, row] = listOf({ driver }).split('\n');
    const list = listed === undefined ? [head, row] : [`${head},driver phone`, `${row},${listed}`];
    expect(await commit(list.join('\n'), { update: true })).toMatchObject([{ edited: [] }]);
    expect(await board()).toMatchObject([{ driver_name: driver, driver_phone }]);
  });

  test('keeps the number of a driver who was named in the app', async () => {
    const { trip, edit, commit, board } = await yardWith({});
    const driver = { driver_name: 'Eva', driver_phone: '33 0155 1000' };
    await edit(trip, driver);
    await commit(listOf({ driver: 'Leo', carrier: 'Lentos' }), { update: true });
    expect(await board()).toMatchObject([{ ...driver, carrier: 'Lentos' }]);
  });

  test('keeps an edit that lands while the list is being stored', async () => {
    const code = 'RUTA-1';
    const { trip, edit, commit, board } = await yardWith({ code });
    const sql = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
    const untilWaiting = (count: number) =>
      vi.waitUntil(async () => (await server.pool.query(sql)).rowCount === count, {
        timeout: 30_000,
      });

    const writes = await inTransaction(server.pool, async (db) => {
      await lockTrip(db, trip.id);
      const editing = edit(trip, { driver_name: 'Eva' });
      await untilWaiting(1);
      const importing = commit(listOf({ code, driver: 'Leo', carrier: 'Lentos' }), {
        update: true,
      });
      await untilWaiting(2);
      return [editing, importing];
    });
    await Promise.all(writes);
    expect(await board()).toMatchObject([{ driver_name: 'Eva', carrier: 'Lentos' }]);
  });
});

test('a retry with the same id reports what the first try did, and does no more', async () => {
  const { trips, cancel, commit, recordOf } = await yardWith(
    { code: 'RUTA-1' },
    { code: 'RUTA-2' },
  );
  await cancel(trips[1]);
  const list = listOf({ code: 'RUTA-1', driver: 'Leo' }, { code: 'RUTA-2' }, { plate: 'JAL-300' });
  const answers = { update: true, make_anew: [3], import_id: randomUUID() };

  const first = await commit(list, answers);
  expect(first.map(({ outcome }: any) => outcome)).toEqual(['updated', 'new', 'new']);
  expect(await commit(list, answers)).toEqual(first);
  expect((await recordOf(trips[0])).changes).toHaveLength(1);
});
