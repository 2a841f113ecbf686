import { logOf } from '@outgate/dev/memoryApi/logOf.ts';
import { reportOf, tripsCsvOf } from '@outgate/dev/memoryApi/reportOf.ts';
import { HOUR, STAGE_NAMES, STATUS_NAMES, addDays, countsOf } from '@outgate/domain';
import type { LoggedEvent, Report } from '@outgate/domain';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { csvRows } from '../../test/csvRows.ts';
import { playStory, tripStory } from '../../test/randomHistory.ts';
import { startTestServer, type TestCaller } from '../../test/testServer.ts';
import { testYard } from '../../test/testTrips.ts';
import { listEventTypes } from './eventTypes.ts';
import { listThresholds, saveThresholds } from './thresholds.ts';

const server = await startTestServer();
afterAll(server.close);

/** What someone who checks the charts in a spreadsheet would find. */
const expectFileToMatchCharts = (text: string, report: Report) => {
  const rows = csvRows(text);
  const where = (column: string, value: string) => rows.filter((row) => row[column] === value);
  const numbers = (column: string, among = rows) =>
    among.filter((row) => row[column] !== '').map((row) => Number(row[column]));
  const sum = (values: number[]) => values.reduce((a, b) => a + b, 0);

  expect(rows).toHaveLength(report.trips);
  for (const { status, trips } of report.statuses) {
    expect(where('Status', STATUS_NAMES[status])).toHaveLength(trips);
  }
  for (const { stage, trips, average_minutes, over_limit } of report.stages) {
    const minutes = numbers(`${STAGE_NAMES[stage]} (min)`);
    expect(minutes).toHaveLength(trips);
    expect(trips ? Math.round(sum(minutes) / trips) : null).toBe(average_minutes);
    const overruns = rows.flatMap((row) => row['Over the limit in']!.split(' / '));
    expect(overruns.filter((name) => name === STAGE_NAMES[stage])).toHaveLength(over_limit);
  }
  for (const { day, trips } of report.departures) {
    expect(where('Report day', day).filter((row) => row.Status === 'Departed')).toHaveLength(trips);
  }
  for (const { currency, amount_minor } of report.billed) {
    expect(sum(numbers('Amount', where('Currency', currency)))).toBeCloseTo(amount_minor / 100);
  }
  expect(sum(report.carriers.items.map(({ trips }) => trips))).toBe(report.departed.trips);
  expect(sum(report.carriers.items.map(({ turned_away }) => turned_away))).toBe(
    sum(numbers('Times turned away')),
  );
  expect(where('Late now', 'Yes')).toHaveLength(report.late_now.total);
  expect(where('Seal mismatch', 'Yes')).toHaveLength(report.flagged.total);
  expect(sum(numbers('Detention (min)'))).toBe(report.departed.detention_minutes);
};

const wholeLog = async (
  reader: TestCaller,
  query: Record<string, string>,
): Promise<LoggedEvent[]> => {
  const { items, next_cursor } = (await reader.get('/events', { limit: '100', ...query })).data;
  return next_cursor
    ? [...items, ...(await wholeLog(reader, { ...query, cursor: next_cursor }))]
    : items;
};

// All but the first two run across a change of the clocks, which Havana makes at midnight.
test.each([
  [1, 'America/Mexico_City', '2026-12-30'],
  [2, 'Asia/Kathmandu', '2027-01-04'],
  [3, 'America/Tijuana', '2027-03-12'],
  [4, 'America/Havana', '2026-10-30'],
  [5, 'Australia/Lord_Howe', '2027-04-02'],
])(
  'random history %i, in %s, is reported as the domain reports it',
  async (seed, timezone, first) => {
    const start = `${first}T00:00:00.000Z`;
    server.clock.set(start);
    const yard = await testYard(server, { timezone });
    const { center, supervisor } = yard;
    await saveThresholds(server.pool, [
      { center_id: center.id, status: 'loaded', max_minutes: null },
    ]);
    const setup = {
      thresholds: await listThresholds(server.pool, center.id),
      event_types: await listEventTypes(server.pool, center.id),
    };
    const stories = fc.sample(tripStory, { seed, numRuns: 150, unbiased: true });
    const records = await Promise.all(
      stories.map((story) => playStory(server, yard, start, story)),
    );
    server.clock.advance(100 * HOUR);

    const reportFor = async (fromDay: number, toDay: number, narrowing = {}): Promise<Report> => {
      const period = { from: addDays(first, fromDay), to: addDays(first, toDay), ...narrowing };
      const scope = { center, ...period, ...setup, now: server.clock.now().toISOString() };
      const query = { center: center.id, ...period };
      const { data } = await supervisor.get('/reports', query);
      const { body } = await supervisor.get('/reports/trips.csv', query);
      expect(data).toEqual(reportOf(records, scope));
      expect(body).toBe(tripsCsvOf(records, scope).text);
      expectFileToMatchCharts(body, data);

      const logged = await wholeLog(supervisor, query);
      expect(logged).toEqual(logOf(records, scope));
      const rows = csvRows((await supervisor.get('/events.csv', query)).body);
      expect(rows.map((row) => row['Event id'])).toEqual(logged.map(({ id }) => id));
      expect(
        countsOf(logged.filter(({ voided }) => !voided).map(({ type_key }) => type_key)),
      ).toEqual(
        Object.fromEntries((data as Report).events.map(({ key, events }) => [key, events])),
      );
      return data;
    };

    const whole = await reportFor(-1, 7);
    await reportFor(3, 4, { late_stage: 'loading' });
    await reportFor(3, 4, { carrier: 'tres-rios', late_stage: 'arrived' });
    const busiest = whole.carriers.items[0]!;
    expect((await reportFor(-1, 7, { carrier: busiest.carrier })).carriers.items).toEqual([
      busiest,
    ]);
    const days = await Promise.all([-1, 0, 1, 2, 3, 4, 5, 6, 7].map((day) => reportFor(day, day)));
    expect(days.reduce((sum, { trips }) => sum + trips, 0)).toBe(records.length);

    // The history has to hold the hard cases for the agreement to mean anything.
    expect(whole.statuses.every(({ trips }) => trips > 0)).toBe(true);
    expect(whole.over_limit.total).toBeGreaterThan(whole.over_limit.items.length);
    expect(whole.flagged.total * whole.late_now.total * whole.departed.detention_minutes).not.toBe(
      0,
    );
    expect(records.some(({ trip }) => trip.departed_at && trip.returned_at)).toBe(true);
    expect(records.some(({ trip }) => trip.status === 'departed' && !trip.departed_at)).toBe(true);
  },
);
