import { DAY, MINUTE, type Trip } from '@outgate/domain';
import { afterAll, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { csvRows } from '../../../test/csvRows.ts';
import { START, startTestServer } from '../../../test/testServer.ts';
import { PLAN, accepted, testYard } from '../../../test/testTrips.ts';
import { inTransaction } from '../../database/transaction.ts';
import { exportTrips } from '../../services/reports.ts';
import { openTrips } from '../../services/trips/openTrips.ts';

const server = await startTestServer({ logger: false });
afterAll(server.close);
beforeEach(() => server.clock.set(START));

const TODAY = '2027-01-07';

const yardAt = async (now = START, timezone = 'America/Mexico_City') => {
  server.clock.set(now);
  const yard = await testYard(server, { timezone });
  const range = (from = TODAY, to = from) => ({ center: yard.center.id, from, to });
  const file = (day?: string) => yard.traffic.get('/reports/trips.csv', range(day));
  return {
    ...yard,
    range,
    file,
    report: (day?: string) => accepted(yard.traffic.get('/reports', range(day))),
    rows: async (day?: string) => csvRows((await file(day)).body),
  };
};

describe.each(['/reports', '/reports/trips.csv', '/events', '/events.csv'])('%s', (path) => {
  test('is for Traffic and supervisors of the center', async () => {
    const { range, supervisor, agent } = await yardAt();
    const stranger = (await yardAt()).supervisor;
    const callers = [supervisor, agent, stranger, server.anonymous];
    const replies = await Promise.all(callers.map((caller) => caller.get(path, range())));
    expect(replies.map(({ status }) => status)).toEqual([200, 403, 403, 401]);
  });

  test.each([
    ['2026-01-07', TODAY, undefined],
    ['2000-01-01', '2000-01-01', undefined],
    ['2026-01-06', TODAY, 'A report can cover at most 366 days'],
    ['2027-01-08', TODAY, 'The range cannot end before it starts'],
    ['2027-02-30', '2027-03-01', 'From must be a date, like 2027-01-07'],
    [TODAY, '', 'To is required'],
  ])('from %s to %s: %s', async (from, to, problem) => {
    const { range, traffic } = await yardAt();
    const { status, error } = await traffic.get(path, range(from, to));
    expect([status, error?.message]).toEqual([problem ? 422 : 200, problem]);
  });
});

describe('the report', () => {
  test('counts a departure just before local midnight on that day', async () => {
    const { addTrip, report, rows } = await yardAt('2027-01-11T05:50:00Z');
    await addTrip('departed');
    server.clock.advance(60 * MINUTE);
    expect((await report('2027-01-10')).departures).toEqual([{ day: '2027-01-10', trips: 1 }]);
    expect(await report('2027-01-11')).toMatchObject({ trips: 0, events: [] });
    expect(await rows('2027-01-10')).toMatchObject([{ 'Departed at': '2027-01-10 23:50:00' }]);
  });

  test('starts a day at its first midnight where there are two', async () => {
    const { addTrip, report } = await yardAt('2026-11-01T04:30:00Z', 'America/Havana');
    await addTrip('departed');
    expect((await report('2026-10-31')).trips).toBe(0);
    expect((await report('2026-11-01')).trips).toBe(1);
  });

  test('gives the minutes that passed when the clocks go forward', async () => {
    const { addTrip, advance, report, rows } = await yardAt(
      '2027-03-14T09:30:00Z',
      'America/Tijuana',
    );
    const trip = await addTrip('loading');
    server.clock.set('2027-03-14T10:30:00Z');
    await advance(trip);
    expect((await report('2027-03-14')).stages[2]).toMatchObject({ average_minutes: 60 });
    expect(await rows('2027-03-14')).toMatchObject([
      {
        'Loading at': '2027-03-14 01:30:00',
        'Loaded at': '2027-03-14 03:30:00',
        'Loading (min)': '60',
      },
    ]);
  });

  test('follows a departed trip whose billing is corrected and whose departure is voided', async () => {
    const { addTrip, advance, report, supervisor } = await yardAt();
    const { trip, event } = await advance(await addTrip('billed'), { seal_no: 'S-999' });
    server.clock.advance(24 * 60 * MINUTE);
    const correction = { amount_minor: 9900, currency: 'USD', reason: 'Wrong invoice' };
    await accepted(supervisor.patch(`/trips/${trip.id}/billing`, correction));
    const billed = [{ currency: 'USD', trips: 1, amount_minor: 9900 }];
    expect(await report()).toMatchObject({ billed, flagged: { items: [{ seal_no: 'S-999' }] } });

    await accepted(supervisor.post(`/events/${event.id}/void`, { reason: 'Wrong unit' }));
    expect(await report()).toMatchObject({ trips: 0, billed: [] });
    expect(await report('2027-01-08')).toMatchObject({ trips: 1, billed, flagged: { total: 0 } });
  });

  test('shows no part of a change that was committed while it was being read', async () => {
    const { addTrip, report, center } = await yardAt();
    await addTrip('arrived');
    server.clock.advance(10 * MINUTE);
    const before = await report();

    const { reading } = await inTransaction(server.pool, async (db) => {
      // The report reads the event types, and then waits here to count.
      await db.query('LOCK trip_events');
      await db.query(`UPDATE event_types SET label = label || '!' WHERE center_id = $1`, [
        center.id,
      ]);
      await db.query('UPDATE thresholds SET max_minutes = 1 WHERE center_id = $1', [center.id]);
      const reading = report();
      const waiting = `SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))`;
      await expect
        .poll(async () => (await db.query(waiting)).rowCount, { timeout: 30_000 })
        .toBe(1);
      return { reading };
    });

    expect(await reading).toEqual(before);
    expect((await report()).late_now.total).toBe(before.late_now.total + 1);
  });
});

describe('the file', () => {
  test('is named, marked as UTF-8 and ends its lines as Excel expects', async () => {
    const { addTrip, file, center } = await yardAt();
    await addTrip();
    const { headers, rawPayload, body } = await file();
    expect(headers).toMatchObject({
      'content-type': 'text/csv; charset=utf-8',
      'content-disposition': `attachment; filename="trips-${center.code}-${TODAY}-to-${TODAY}.csv"`,
    });
    expect([...rawPayload.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    expect(body).toMatch(/^([^\r\n]+\r\n){2}$/);
  });

  test('keeps text as text and numbers as numbers', async () => {
    const { addTrip, advance, rows } = await yardAt();
    const planned_load_at = '2027-01-07T18:25:00Z';
    await addTrip('arrived', { carrier: 'Muñoz, "Norte"', notes: 'Gate 2\nRing', planned_load_at });
    server.clock.advance(MINUTE);
    await advance(await addTrip('assigned', { carrier: '=1+1' }), { seal_no: '00417' });
    expect(await rows()).toMatchObject([
      { Carrier: 'Muñoz, "Norte"', Notes: 'Gate 2\nRing', 'Arrival after planned (min)': '-25' },
      { Carrier: "'=1+1", 'Arrival seal': '00417', 'Numbers as typed': 'Arrival seal: 00417' },
    ]);
  });

  test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
    'keeps a document’s date with the center and the server in %s',
    async (timezone) => {
      vi.stubEnv('TZ', timezone);
      onTestFinished(() => void vi.unstubAllEnvs());
      const { addTrip, traffic, range } = await yardAt(START, timezone);
      await addTrip('billed');
      const { body } = await traffic.get('/reports/trips.csv', range('2027-01-06', '2027-01-08'));
      expect(csvRows(body)).toMatchObject([{ 'Document date': '2027-01-07', Amount: '1250.00' }]);
    },
  );
});

describe('a long file', async () => {
  const yard = await yardAt();
  const plans = Array.from({ length: 500 }, () => PLAN);
  const trips: Trip[] = await openTrips(server.deps, yard.traffic, yard.center, plans);
  const address = `${await server.listen()}/api/v1/reports/trips.csv?${new URLSearchParams(yard.range())}`;
  const connectionsInUse = () => server.pool.totalCount - server.pool.idleCount;

  /** Puts something in the way of each read of a batch, which is told the batch's number. */
  const beforeEachBatch = (interfere: (batch: number) => unknown) => {
    const query = server.pool.query.bind(server.pool);
    const seen = { batches: 0 };
    const spy = vi.spyOn(server.pool, 'query').mockImplementation(async (sql, values) => {
      if (String(sql).includes('arrival_seal')) await interfere(++seen.batches);
      return query(sql, values);
    });
    onTestFinished(() => spy.mockRestore());
    return seen;
  };

  test('holds no connection for readers who have stalled', async () => {
    const files = await Promise.all(
      Array.from({ length: 15 }, () => exportTrips(server.deps, yard.traffic, yard.range())),
    );
    for (const { body } of files) await body.iterator().next();
    await expect.poll(connectionsInUse, { timeout: 30_000 }).toBe(0);
    expect((await yard.agent.get('/board', { center: yard.center.id })).status).toBe(200);
    expect(files.some(({ body }) => body.readableEnded)).toBe(false);
  });

  test.each(['identity', 'gzip'])(
    'stops being read once its reader has gone (%s)',
    async (encoding) => {
      const reader = new AbortController();
      const gone = new Promise((resolve) =>
        server.app.server.once('request', (_request, response) => response.once('close', resolve)),
      );
      const seen = beforeEachBatch((batch) => batch === 2 && (reader.abort(), gone));
      const headers = { ...yard.traffic.headers, 'accept-encoding': encoding };
      const download = fetch(address, { headers, signal: reader.signal }).then((reply) =>
        reply.text(),
      );
      await expect(download).rejects.toThrow('aborted');
      await gone;
      // Had the first file carried on, it would have kept pace with this one's five batches.
      await yard.file();
      expect(seen.batches).toBeLessThanOrEqual(3 + 5);
      expect(connectionsInUse()).toBe(0);
    },
  );

  test.each(['identity', 'gzip'])(
    'never passes for whole if it fails midway (%s)',
    async (encoding) => {
      beforeEachBatch((batch) => batch === 4 && Promise.reject(new Error('Connection terminated')));
      const headers = { ...yard.traffic.headers, 'accept-encoding': encoding };
      await expect(fetch(address, { headers }).then((reply) => reply.text())).rejects.toThrow();
    },
  );

  test('holds each trip once, though one moves while it is being read', async () => {
    const last = trips.reduce((a, b) => (a.id > b.id ? a : b));
    const cancel = () =>
      yard.traffic.post(`/trips/${last.id}/cancel`, { reason: 'Order withdrawn' });
    beforeEachBatch((batch) => batch === 2 && accepted(cancel()));
    const rows = await yard.rows();
    expect(rows.map((row) => row['Trip code']).sort()).toEqual(
      trips.map(({ code }) => code).sort(),
    );
    expect(rows.at(-1)).toMatchObject({ Status: 'Cancelled' });
  });
});

test('the log refuses a cursor that is made up, or is another center’s', async () => {
  const [here, there] = [await yardAt(), await yardAt()];
  await there.addTrip('arrived');
  const theirs = await accepted(there.traffic.get('/events', { ...there.range(), limit: '1' }));
  for (const cursor of ['soon', theirs.next_cursor]) {
    const { body } = await here.traffic.get('/events', { ...here.range(), cursor });
    expect(body).toContain('Cursor must come from an earlier page');
  }
});

test('the log of a carrier is the same whether it has few trips or many', async () => {
  const { traffic, center, range, addTrip } = await yardAt();
  const query = { ...range('2027-01-06', TODAY), carrier: PLAN.carrier };
  const logged = async () => ({
    page: await accepted(traffic.get('/events', { ...query, limit: '3' })),
    rows: csvRows((await traffic.get('/events.csv', query)).body),
  });
  const { code } = await addTrip('billed');
  await addTrip('arrived', { carrier: 'Sur' });
  const withFew = await logged();
  expect(withFew.rows.map((row) => row['Trip code'])).toEqual(Array(5).fill(code));

  server.clock.advance(DAY);
  await openTrips(server.deps, traffic, center, Array(2000).fill(PLAN));
  expect(await logged()).toEqual(withFew);
});
