import { LIMITS } from '@outgate/domain';
import { afterAll, expect, test, vi } from 'vitest';
import { START, startTestServer } from '../../../test/testServer.ts';
import { accepted, PLAN } from '../../../test/testTrips.ts';
import { importingYard, listForm } from '../../../test/tripLists.ts';
import { inTransaction } from '../../database/transaction.ts';
import { storeNewTrips } from '../../services/trips/openTrips.ts';

const server = await startTestServer();
afterAll(server.close);

const HEAD = 'Folio,Destino,Línea,Placas,Chofer,Cita';
const LIST = [
  HEAD,
  'GDL-0710,Mazatlán,Rápidos Cañedo,61-RT-9K,Inés Ibáñez,2027-01-08 07:00',
  ',Colima,Rápidos Cañedo,JAL-100,Leo Paz,2027-01-08 09:30',
  'GDL-0712,Tepic,Rápidos Cañedo,PENDIENTE,Leo Paz,2027-01-08 11:00',
].join('\n');

const outcomesOf = ({ data }: { data: any }) => data.rows.map((row: any) => row.outcome);

test('a preview stores nothing', async () => {
  const yard = await importingYard(server);
  expect(outcomesOf(await yard.preview(LIST))).toEqual(['new', 'new', 'invalid']);
  expect(await yard.board()).toEqual([]);
});

test('a commit opens the new rows as trips, and skips the rest', async () => {
  const yard = await importingYard(server, { code: 'GDL' });
  const { rows } = await accepted(yard.commit(LIST));

  expect(await yard.board()).toHaveLength(2);
  expect(rows[1].trip.code).toMatch(/^GDL-\d+$/);
  expect(await yard.recordOf(rows[0].trip)).toMatchObject({
    trip: {
      code: 'GDL-0710',
      status: 'assigned',
      driver_name: 'Inés Ibáñez',
      planned_load_at: '2027-01-08T13:00:00.000Z',
    },
    events: [{ type_key: 'trip_assigned', recorded_by: yard.traffic.user.id }],
  });
});

test('importing a list again makes nothing twice, even six times at once', async () => {
  const yard = await importingYard(server);
  const replies = await Promise.all(Array.from({ length: 6 }, () => yard.commit(LIST)));

  expect(replies.flatMap(outcomesOf).filter((outcome) => outcome === 'new')).toHaveLength(2);
  expect(outcomesOf(await yard.commit(LIST))).toEqual(['exists', 'exists', 'invalid']);
  expect(await yard.board()).toHaveLength(2);
});

test('a code typed into the trip form while the list is being stored counts as existing', async () => {
  const yard = await importingYard(server);
  const { reply } = await inTransaction(server.pool, async (db) => {
    await storeNewTrips(db, { actor: yard.traffic.user, now: START, center: yard.center }, [
      { ...PLAN, code: 'GDL-0710' },
    ]);
    const reply = yard.commit(LIST);
    const waiting = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
    await vi.waitUntil(async () => (await server.pool.query(waiting)).rowCount, {
      timeout: 30_000,
    });
    return { reply };
  });
  expect(outcomesOf(await reply)).toEqual(['exists', 'new', 'invalid']);
});

test('a row that exists says how it differs, in the columns that the list has, and changes nothing', async () => {
  const yard = await importingYard(server);
  const plan = { carrier: 'Rápidos Cañedo', notes: 'Not in the list' };
  const coded = await yard.addTrip('arrived', {
    ...plan,
    code: 'GDL-0710',
    destination: 'Mazatlán',
    unit_plate: '61-RT-9K',
    planned_load_at: '2027-01-08T13:00:00Z',
  });
  const uncoded = await yard.addTrip('assigned', {
    ...plan,
    destination: 'COLIMA',
    unit_plate: 'JAL-100',
    driver_name: 'Leo Paz',
    planned_load_at: '2027-01-08T15:30:42Z',
  });

  const { rows } = await accepted(yard.commit(LIST));

  expect(rows.slice(0, 2)).toMatchObject([
    {
      outcome: 'exists',
      trip: { id: coded.id },
      differences: [{ field: 'driver_name', from: 'Raúl Peña', to: 'Inés Ibáñez' }],
    },
    {
      outcome: 'exists',
      trip: { code: uncoded.code },
      differences: [{ field: 'destination', from: 'COLIMA', to: 'Colima' }],
    },
  ]);
  expect((await yard.recordOf(coded)).trip).toEqual(coded);
});

test('a report’s CSV reads back as the same trips, here and in a center in another zone', async () => {
  const yard = await importingYard(server);
  const plan = {
    ...PLAN,
    code: '-0042',
    destination: 'Muñoz, "Norte"; km 4',
    carrier: '=A1+1',
    trailer_no: '00417',
    notes: '- Gate 2\n- Ask for Leo',
  };
  await yard.addTrip('departed', plan);
  const { body: csv } = await yard.traffic.get('/reports/trips.csv', {
    center: yard.center.id,
    from: '2027-01-07',
    to: '2027-01-07',
  });

  expect((await accepted(yard.preview(csv))).rows).toMatchObject([
    { outcome: 'exists', differences: [] },
  ]);
  const elsewhere = await importingYard(server, { timezone: 'America/Tijuana' });
  await accepted(elsewhere.commit(csv));
  expect(await elsewhere.board()).toMatchObject([plan]);
});

test('ambiguous dates are refused until the person answers', async () => {
  const yard = await importingYard(server);
  const list = `${HEAD}\nGDL-0710,Colima,Rápidos,JAL-100,Leo Paz,05/02/2027 08:00`;

  const refused = await yard.commit(list);
  expect([refused.status, refused.error.message]).toEqual([
    422,
    expect.stringContaining('5 February or May 2?'),
  ]);
  const { date_doubt } = await accepted(yard.commit(list, { date_order: 'month_first' }));
  expect(date_doubt.written).toBe('05/02/2027');
  expect(await yard.board()).toMatchObject([{ planned_load_at: '2027-05-02T14:00:00.000Z' }]);
});

test('a list that lacks a column can be previewed, to remap it, but not committed', async () => {
  const yard = await importingYard(server);
  const list = LIST.replace('Placas', 'Unidad');

  expect((await accepted(yard.preview(list))).columns[3]).toEqual({
    heading: 'Unidad',
    sample: '61-RT-9K',
    field: null,
  });
  expect((await yard.commit(list)).error.message).toBe('No column was found for Plate');
  const columns = [
    'code',
    'destination',
    'carrier',
    'unit_plate',
    'driver_name',
    'planned_load_at',
  ];
  expect(outcomesOf(await yard.commit(list, { columns }))).toEqual(['new', 'new', 'invalid']);
});

test('the longest list is stored whole', async () => {
  const yard = await importingYard(server);
  const rows = Array.from(
    { length: LIMITS.importRows },
    (_, at) => `,Colima,Rápidos,JAL-${at},Leo Paz,2027-01-08 09:30`,
  );
  await accepted(yard.commit([HEAD, ...rows].join('\n')));
  expect(await yard.board()).toHaveLength(LIMITS.importRows);
});

test.each([
  ['{', 'Answers must be a JSON object'],
  ['[]', 'Answers must be a JSON object'],
  ['{"date_order":"year_first"}', 'Date order must be one of day_first, month_first'],
  ['{"day":"soon"}', 'Day must be a date, like 2027-01-07'],
  ['{"update":"yes"}', 'Update must be true or false'],
  ['{"make_anew":2}', 'Make anew must be a list of line numbers'],
  ['{"columns":"code"}', 'Columns must be a list'],
])('the answers %s are refused', async (answers, message) => {
  const { status, error } = await (await importingYard(server)).preview(LIST, answers);
  expect([status, error.message]).toEqual([422, message]);
});

test('a file over the limit is refused by name', async () => {
  const { status, error } = await (
    await importingYard(server)
  ).preview(new Uint8Array(LIMITS.importBytes + 1));
  expect([status, error.message]).toEqual([413, 'An import can be at most 2 MB']);
});

test('only Traffic and supervisors of the center may import', async () => {
  const [yard, other] = [await importingYard(server), await importingYard(server)];
  const statusFor = async (caller: typeof yard.agent) =>
    (await caller.post(`/trips/import?center=${yard.center.id}`, listForm(LIST))).status;
  expect(await Promise.all([yard.supervisor, yard.agent, other.supervisor].map(statusFor))).toEqual(
    [200, 403, 403],
  );
});
