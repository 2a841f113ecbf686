import type { Billing, ReportScope, Trip, TripRecord } from '@outgate/domain';
import { expect, test } from 'vitest';
import { reportOf, tripsCsvOf } from './reportOf.ts';

const at = (clock: string, day = '2027-01-07') => new Date(`${day}T${clock}-06:00`).toISOString();

const center = {
  id: 'c',
  code: 'MTY',
  name: 'Monterrey',
  timezone: 'America/Monterrey',
  free_minutes: 120,
  active: true,
};

const today: ReportScope = {
  center,
  from: '2027-01-07',
  to: '2027-01-07',
  now: at('15:00'),
  thresholds: [{ center_id: 'c', status: 'arrived', max_minutes: 60 }],
  event_types: [],
};
const yesterday = { ...today, from: '2027-01-06', to: '2027-01-06' };

let serial = 0;

const recordOf = (trip: Partial<Trip>, billing: Partial<Billing> | null = null) =>
  ({
    trip: {
      id: `t${++serial}`,
      center_id: 'c',
      carrier: 'Norte',
      planned_load_at: at('08:00'),
      over_limit: [],
      flags: [],
      ...trip,
    },
    events: [],
    changes: [],
    clearings: [],
    billing,
  }) as TripRecord;

const departed = (departed_at: string, trip: Partial<Trip> = {}, billing?: Partial<Billing>) =>
  recordOf({ status: 'departed', status_since: departed_at, departed_at, ...trip }, billing);

test('an open trip counts today, however old, and is late from the 61st minute', () => {
  const waitingSince = [at('14:00'), at('13:59'), at('15:00', '2027-01-06')];
  const records = waitingSince.map((status_since) => recordOf({ status: 'arrived', status_since }));
  expect(reportOf(records, yesterday)).toMatchObject({ trips: 0, late_now: { total: 0 } });
  expect(reportOf(records, today)).toMatchObject({
    trips: 3,
    late_now: { total: 2, items: [{ minutes: 1440 }, { minutes: 61 }] },
  });
});

test('a carrier’s short stay does not offset the detention of a long one, however it is spelt', () => {
  const records = [
    departed(at('11:00'), { arrived_at: at('07:00') }),
    departed(at('09:00:59'), { arrived_at: at('08:00:59') }),
    departed(at('11:30'), { arrived_at: at('09:00'), carrier: 'NORTE' }),
    departed(at('14:00'), { arrived_at: null }),
  ];
  expect(reportOf(records, today).carriers.items).toEqual([
    {
      carrier: 'Norte',
      turned_away: 0,
      trips: 4,
      pallets: 0,
      on_time_percent: 67,
      average_on_site_minutes: 150,
      detention_minutes: 60 + 0 + 30,
    },
  ]);
});

test('accents, dots and commas make no other carrier', () => {
  const names = ['Cañón, S.A.', 'Cañón, S.A.', 'CANON SA', 'Can\u0303on S. A.', 'Canyon SA'];
  const records = names.map((carrier) => departed(at('10:00'), { carrier }));
  expect(reportOf(records, today).carriers.items).toMatchObject([
    { carrier: 'Cañón, S.A.', trips: 4 },
    { carrier: 'Canyon SA', trips: 1 },
  ]);
});

test('the carrier table counts the same trips as the tiles', () => {
  const late = { arrived_at: at('09:00'), status_since: at('09:00') };
  const report = reportOf(
    [
      departed(at('11:00'), { arrived_at: at('07:00') }),
      recordOf({ ...late, status: 'arrived' }),
      recordOf({ ...late, status: 'cancelled' }),
    ],
    today,
  );
  expect(report.departed).toMatchObject({ trips: 1, on_time_percent: 100 });
  expect(report.carriers.items).toEqual([{ carrier: 'Norte', turned_away: 0, ...report.departed }]);
});

test('the file has a cancelled trip’s amount in a column of its own', () => {
  const billing = { currency: 'MXN', amount_minor: 125_000 };
  const records = [
    departed(at('10:00'), {}, billing),
    recordOf({ status: 'cancelled', status_since: at('11:00') }, billing),
  ];
  const [head, ...rows] = tripsCsvOf(records, today)
    .text.trim()
    .split('\r\n')
    .map((line) => line.split(','));
  expect(
    rows.map((row) => [row[head.indexOf('Amount')], row[head.indexOf('Cancelled amount')]]),
  ).toEqual([
    ['1250.00', ''],
    ['', '1250.00'],
  ]);
});

test('bills add up within a currency only, and not for cancelled trips', () => {
  const records = [
    departed(at('10:00'), {}, { currency: 'USD', amount_minor: 700 }),
    departed(at('10:00'), {}, { currency: 'MXN', amount_minor: 100 }),
    departed(at('10:00'), {}, { currency: 'MXN', amount_minor: 250 }),
    recordOf(
      { status: 'cancelled', status_since: at('10:00') },
      { currency: 'MXN', amount_minor: 9 },
    ),
  ];
  expect(reportOf(records, today).billed).toEqual([
    { currency: 'MXN', trips: 2, amount_minor: 350 },
    { currency: 'USD', trips: 1, amount_minor: 700 },
  ]);
});

test('a running day is compared with the day before up to the same time, and a finished one with all of it', () => {
  const records = ['2027-01-05', '2027-01-06'].flatMap((day) => [
    departed(at('14:59', day)),
    departed(at('15:01', day)),
  ]);
  expect(reportOf(records, today).departed_before).toMatchObject({ from: '2027-01-06', trips: 1 });
  expect(reportOf(records, yesterday).departed_before).toMatchObject({ until: null, trips: 2 });
});

test('a trip over the limit in two stages counts in both, and is listed once under the longer', () => {
  const times = {
    assigned_at: at('01:00'),
    arrived_at: at('08:00'),
    loading_at: at('09:10'),
    loaded_at: at('11:00'),
  };
  const report = reportOf(
    [departed(at('12:00'), { ...times, over_limit: ['arrived', 'loading'] })],
    today,
  );
  expect(report.over_limit).toMatchObject({
    total: 1,
    items: [{ stage: 'loading', minutes: 110 }],
  });
  expect(report.stages.map((stage) => stage.over_limit)).toEqual([0, 1, 1, 0, 0]);
  expect(report.stages.map((stage) => stage.average_minutes)).toEqual([420, 70, 110, null, null]);
});
