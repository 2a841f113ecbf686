import { reportOf } from '@outgate/domain';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { playStory, tripStory } from '../../test/randomHistory.ts';
import { startTestServer } from '../../test/testServer.ts';
import { accepted, eventFor, testYard } from '../../test/testTrips.ts';
import { prepareReports } from '../services/monthTallies.ts';
import { listEventTypes } from './eventTypes.ts';
import { findSettledMonths, keepMonth } from './monthTallies.ts';
import { listThresholds } from './thresholds.ts';

const server = await startTestServer();
afterAll(server.close);

const PERIOD = { from: '2025-01-20', to: '2025-06-30' };
const FEBRUARY = { from: '2025-02-01', to: '2025-02-28' };

/** Trips around the turn of each month from January to May, seen on 9 May. */
const yardWithMonths = async (tripsEach = 20) => {
  server.clock.set('2025-05-09T18:00:00.000Z');
  const yard = await testYard(server);
  const { center, supervisor } = yard;
  const records = await Promise.all(
    ['01-30', '02-27', '03-30', '04-29'].flatMap((day, seed) =>
      fc
        .sample(tripStory, { seed, numRuns: tripsEach, unbiased: true })
        .map((story) => playStory(server, yard, `2025-${day}T00:00:00.000Z`, story)),
    ),
  );

  const expectTrueReport = async () => {
    const { data } = await supervisor.get('/reports', { center: center.id, ...PERIOD });
    const scope = {
      ...PERIOD,
      center: (await supervisor.get('/me')).data.centers[0],
      thresholds: await listThresholds(server.pool, center.id),
      event_types: await listEventTypes(server.pool, center.id),
      now: server.clock.now().toISOString(),
    };
    const present = await Promise.all(records.map(({ trip }) => yard.recordOf(trip)));
    expect(data).toEqual(reportOf(present, scope));
    return data;
  };
  const oldRecord = (status) =>
    records.find(
      ({ trip, billing }) =>
        trip.status === status && billing && /^2025-0[34]/.test(trip.status_since),
    );
  return { ...yard, expectTrueReport, oldRecord };
};

test('the months that are over are counted ahead, once, and add up to the true report', async () => {
  const { center, expectTrueReport } = await yardWithMonths(60);
  const sql = 'SELECT first_day, xmin FROM month_tallies WHERE center_id = $1 ORDER BY first_day';
  const kept = async () => (await server.pool.query(sql, [center.id])).rows;

  await prepareReports(server.deps);
  const first = await kept();
  const { over_limit, flagged } = await expectTrueReport();

  expect([first.length, first.at(-1).first_day]).toEqual([12, '2025-04-01']);
  expect(await kept()).toEqual(first);
  expect(over_limit.total).toBeGreaterThan(over_limit.items.length);
  expect(new Set(flagged.items.map(({ day }) => day.slice(0, 7))).size).toBeGreaterThan(2);
});

const reason = 'Entered by mistake';

const lateNote = ({ supervisor, oldRecord }) => {
  const { trip } = oldRecord('billed');
  const note = eventFor(trip, 'note', { captured_at: '2025-02-15T12:00:00Z' });
  return accepted(supervisor.post('/events', note));
};

test.each(
  Object.entries({
    'a note that syncs months late': lateNote,
    'a departure that syncs months late': ({ advance, oldRecord }) => {
      const { trip } = oldRecord('billed');
      return advance(trip, { captured_at: trip.updated_at });
    },
    'a void': ({ supervisor, oldRecord }) => {
      const { id } = oldRecord('billed').events.find(({ voided }) => !voided);
      return accepted(supervisor.post(`/events/${id}/void`, { reason }));
    },
    'a corrected billing': ({ supervisor, oldRecord }) => {
      const { trip } = oldRecord('departed');
      return accepted(supervisor.patch(`/trips/${trip.id}/billing`, { amount_minor: 7, reason }));
    },
    'another free time': ({ center }) =>
      server.pool.query('UPDATE centers SET free_minutes = 5 WHERE id = $1', [center.id]),
    'another time zone': ({ center }) =>
      server.pool.query(`UPDATE centers SET timezone = 'Asia/Tokyo' WHERE id = $1`, [center.id]),
  }),
)('a counted month is counted again after %s', async (_, change) => {
  const yard = await yardWithMonths();
  const before = await yard.expectTrueReport();
  await change(yard);
  expect(await yard.expectTrueReport()).not.toEqual(before);
});

test('a count that a write overtook is never used', async () => {
  const yard = await yardWithMonths();
  await yard.expectTrueReport();
  const [counted] = await findSettledMonths(server.pool, yard.center, [FEBRUARY]);

  await lateNote(yard);
  await yard.expectTrueReport();
  await keepMonth(server.pool, yard.center, counted);

  await yard.expectTrueReport();
});

test('a month that ended yesterday is not kept, since writes to it leave no trace yet', async () => {
  const { center } = await testYard(server);
  const { rows: months } = await server.pool.query(
    'SELECT current_date - 30 AS "from", current_date - 1 AS "to"',
  );
  expect(await findSettledMonths(server.pool, center, months)).toEqual([]);
});
