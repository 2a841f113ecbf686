import { rm, stat, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { LIMITS, MINUTE } from '@outgate/domain';
import { afterAll, describe, expect, test } from 'vitest';
import { pagesOf } from '../../../test/pdfReading.ts';
import { START, startTestServer } from '../../../test/testServer.ts';
import { accepted, eventFor, BILLING_FIELDS, testYard } from '../../../test/testTrips.ts';

const server = await startTestServer();
afterAll(server.close);

const printingYard = async () => {
  server.clock.set(START);
  const yard = await testYard(server, { name: 'CEDIS Tonalá' });
  const print = async (path: string, query?: Record<string, string>) => {
    const reply = await yard.traffic.get(path, query);
    expect([reply.status, reply.headers['content-type']]).toEqual([200, 'application/pdf']);
    const pages = await pagesOf(reply.rawPayload);
    return {
      pages,
      text: pages.map(({ text }) => text).join(' '),
      disposition: reply.headers['content-disposition'],
    };
  };
  return { ...yard, print };
};

const longest = (words: string) => words.repeat(30).slice(0, LIMITS.nameLength).trim();

const LONG_NAMES = {
  destination: longest('CENTRO DE DISTRIBUIÇÃO SÃO JOÃO '),
  carrier: longest('Łódź Spedycja Şirketi '),
  driver_name: longest('Nguyễn Văn Ибрагимов Peña '),
};

describe('a gate pass', () => {
  test('gives the trip’s facts in the center’s time, and no seal', async () => {
    const yard = await printingYard();
    const trip = await yard.addTrip('billed', {
      code: 'GDL/07 "Ñ"',
      trailer_no: '0082',
      notes: 'Hold at 4 °C',
    });
    const { pages, text, disposition } = await yard.print(`/trips/${trip.id}/pass.pdf`);

    expect(pages).toHaveLength(1);
    for (const fact of [
      'CEDIS Tonalá',
      'GDL/07 "Ñ"',
      'ABC-123',
      '7 Jan 2027, 12:00',
      '0082',
      'Saltillo',
      'Fletes del Norte',
      'Raúl Peña',
      'Hold at 4 °C',
    ]) {
      expect(text).toContain(fact);
    }
    expect(text).not.toContain(trip.expected_seal);
    expect(disposition).toBe('attachment; filename="Gate-pass-GDL-07.pdf"');
  });

  test('keeps the longest names whole, on its one page', async () => {
    const yard = await printingYard();
    const trip = await yard.addTrip('assigned', {
      ...LONG_NAMES,
      notes: 'Keep dry.\n'.repeat(200),
    });
    const { pages, text } = await yard.print(`/trips/${trip.id}/pass.pdf`);

    expect(pages).toHaveLength(1);
    for (const name of Object.values(LONG_NAMES)) expect(text).toContain(name);
  });

  test('says so once its trip is cancelled', async () => {
    const yard = await printingYard();
    const trip = await yard.addTrip();
    await accepted(yard.traffic.post(`/trips/${trip.id}/cancel`, { reason: 'Order withdrawn' }));
    expect((await yard.print(`/trips/${trip.id}/pass.pdf`)).text).toContain(
      'Cancelled: no longer valid',
    );
  });
});

describe('a day’s passes', () => {
  test('are the open trips of the center’s own day, by loading time, two to a page', async () => {
    const yard = await printingYard();
    const planned = {
      'DAY-LAST': '09T05:59',
      'DAY-FIRST': '08T06:00',
      'DAY-NOON': '08T18:00',
      'DAY-BEFORE': '08T05:59',
      'DAY-AFTER': '09T06:00',
    };
    for (const [code, time] of Object.entries(planned)) {
      await yard.addTrip('assigned', { code, planned_load_at: `2027-01-${time}:00Z` });
    }
    await yard.addTrip('departed', { code: 'DAY-GONE', planned_load_at: '2027-01-08T15:00:00Z' });
    await (
      await printingYard()
    ).addTrip('assigned', { code: 'DAY-ELSEWHERE', planned_load_at: '2027-01-08T15:00:00Z' });

    const { pages } = await yard.print('/trips/passes.pdf', {
      center: yard.center.id,
      day: '2027-01-08',
    });
    expect(pages.map(({ text }) => text.match(/DAY-\w+/g))).toEqual([
      ['DAY-FIRST', 'DAY-NOON'],
      ['DAY-LAST'],
    ]);
  });

  test('are refused in words when there are none', async () => {
    const yard = await printingYard();
    const { status, error } = await yard.agent.get('/trips/passes.pdf', {
      center: yard.center.id,
      day: '2027-01-08',
    });
    expect([status, error.message]).toEqual([404, 'No open trip is planned to load on 8 Jan 2027']);
  });

  test('are refused, naming the limit, when there are more than a PDF takes', async () => {
    const { center, traffic, addTrip } = await printingYard();
    await server.pool.query(
      `INSERT INTO trips
       SELECT copy.* FROM trips t, generate_series(1, $2) number, json_populate_record(t,
         json_build_object('id', gen_random_uuid(), 'code', 'COPY-' || number)) copy
       WHERE t.id = $1`,
      [(await addTrip()).id, LIMITS.passesPerPdf],
    );
    const query = { center: center.id, day: '2027-01-07' };
    const { status, error } = await traffic.get('/trips/passes.pdf', query);
    expect([status, error.message]).toEqual([413, 'One PDF can have at most 5,000 passes']);
  });
});

describe('a trip record', () => {
  test('for a carrier has no billing, whether live, corrected, voided or flagged', async () => {
    const { addTrip, print, recordOf, supervisor, traffic } = await printingYard();
    const trip = await addTrip('departed');
    const path = `/trips/${trip.id}/record.pdf`;
    const expectLeftOut = async (...secrets: string[]) => {
      const [whole, forCarrier] = [await print(path), await print(path, { billing: 'false' })];
      expect(secrets.filter((secret) => whole.text.includes(secret))).toEqual(secrets);
      expect(secrets.filter((secret) => forCarrier.text.includes(secret))).toEqual([]);
      expect(forCarrier.text).toContain('22 pallets · Seal S-100');
    };

    const correction = { ...BILLING_FIELDS, amount_minor: 130_000, reason: 'Tolls of fifty' };
    await accepted(traffic.patch(`/trips/${trip.id}/billing`, correction));
    await expectLeftOut('1,250.00', '1,300.00', 'MXN', 'F-2041', 'Tolls of fifty');

    const { id } = (await recordOf(trip)).billing;
    await accepted(supervisor.post(`/events/${id}/void`, { reason: 'The rate is lower' }));
    await expectLeftOut('1,250.00', 'Not billed', 'The rate is lower');
    await accepted(supervisor.post(`/events/${id}/clear-flag`, { reason: 'Written off' }));
    await expectLeftOut('Not billed', 'Written off');

    expect((await traffic.get(path, { billing: 'no' })).body).toContain('Billing must be one of');
  });

  test('gives the waits, seals, people, photos, voids and corrections that settle a claim', async () => {
    const yard = await printingYard();
    const after = (minutes: number) => server.clock.advance(minutes * MINUTE);
    let trip = await yard.addTrip();
    after(20);
    ({ trip } = await yard.advance(trip, {
      photo_paths: [await yard.addPhoto(trip), await yard.addPhoto(trip)],
    }));
    ({ trip } = await accepted(
      yard.traffic.patch(`/trips/${trip.id}`, {
        version: trip.version,
        driver_name: 'Inés Ibáñez',
      }),
    ));
    after(75);
    const { event: mistake } = await yard.advance(trip);
    ({ trip } = await accepted(
      yard.agent.post(`/events/${mistake.id}/void`, { reason: 'Wrong unit' }),
    ));
    for (const minutes of [5, 60, 10]) {
      after(minutes);
      ({ trip } = await yard.advance(trip));
    }
    after(15);
    ({ trip } = await yard.advance(trip, { seal_no: 'S-999' }));
    await accepted(
      yard.traffic.patch(`/trips/${trip.id}/billing`, {
        ...BILLING_FIELDS,
        amount_minor: 130_000,
        reason: 'Tolls were left out',
      }),
    );

    const { pages, text } = await yard.print(`/trips/${trip.id}/record.pdf`);
    for (const fact of [
      'Departed · Seal mismatch',
      '20 min after the planned time',
      'ON SITE 165 min',
      'DETENTION 45 min',
      'ARRIVED 80 min Over the limit',
      'EXPECTED SEAL S-100 OUTGOING SEAL S-999',
      '1,300.00 MXN',
      `12:20 7 Jan 2027 Arrival ${yard.agent.user.name}`,
      `Billing ${yard.traffic.user.name} 1,250.00 MXN`,
      'Driver name: Raúl Peña → Inés Ibáñez',
      `Voided by ${yard.agent.user.name}, 7 Jan 2027, 13:35: Wrong unit`,
      'Amount: 1,250.00 → 1,300.00 Reason: Tolls were left out',
      'Times are in America/Mexico_City',
    ]) {
      expect(text).toContain(fact);
    }
    expect(pages.reduce((sum, { images }) => sum + images, 0)).toBe(3);
  });

  test('shows the flags that stand, each checked point, and who cleared a flag', async () => {
    const { addTrip, agent, traffic, print } = await printingYard();
    const trip = await addTrip('arrived');
    const add = (key, fields?) => accepted(agent.post('/events', eventFor(trip, key, fields)));
    const checks = ['Floor', 'Roof'].map((item) => ({ item, passed: item === 'Floor' }));
    await add('inspection', { checks });
    const { event } = await add('incident');
    await accepted(traffic.post(`/events/${event.id}/clear-flag`, { reason: 'Restacked' }));

    const { text } = await print(`/trips/${trip.id}/record.pdf`);
    expect(text).toMatch(/Flags [^a-z]+ Inspection failed: Roof Waiting and detention/);
    expect(text).toContain('Failed: Roof · OK: Floor');
    expect(text).toContain(`Flag cleared ${traffic.user.name} Incident Reason: Restacked`);
  });

  test('keeps the expected seal from Operations until the unit has left', async () => {
    const yard = await printingYard();
    const trip = await yard.addTrip('billed');
    const remark = eventFor(trip, 'note', { note: 'Seal S-100 is scuffed' });
    const { event } = await accepted(yard.agent.post('/events', remark));
    await accepted(yard.agent.post(`/events/${event.id}/void`, { reason: 'S-100 is fine' }));
    const textFor = async (person) => {
      const { rawPayload } = await person.get(`/trips/${trip.id}/record.pdf`);
      return (await pagesOf(rawPayload)).map(({ text }) => text).join(' ');
    };

    const blind = await textFor(yard.agent);
    expect(blind).not.toContain('S-100');
    expect(blind).toContain('EXPECTED SEAL Hidden until departure');
    expect(await textFor(yard.traffic)).toContain('EXPECTED SEAL S-100');
    await yard.advance(trip);
    expect(await textFor(yard.agent)).toContain('EXPECTED SEAL S-100');
  });

  test('runs long text on over numbered pages, and loses none of it', async () => {
    const yard = await printingYard();
    const lines = Array.from({ length: 150 }, (_, at) => `Pallet ${at};`);
    const trip = await yard.addTrip('assigned', { ...LONG_NAMES, notes: lines.join('\n') });
    await accepted(yard.agent.post('/events', eventFor(trip, 'note', { note: lines.join('\n') })));

    const { pages, text } = await yard.print(`/trips/${trip.id}/record.pdf`);
    for (const name of Object.values(LONG_NAMES)) expect(text).toContain(name);
    expect(text.match(/Pallet \d+;/g)).toEqual([...lines, ...lines]);
    expect(text.match(/Page \d+ of \d+/g)).toEqual(
      pages.map((_, at) => `Page ${at + 1} of ${pages.length}`),
    );
  });

  test('marks a photo whose file is gone, and prints the rest', async () => {
    const yard = await printingYard();
    const trip = await yard.addTrip('departed');
    await rm(join(server.photoFolder, START.slice(0, 10)), { recursive: true });
    expect((await yard.print(`/trips/${trip.id}/record.pdf`)).text).toContain(
      'Seal S-100 Photo missing',
    );
  });

  test.each([
    ['is empty', (file) => truncate(file)],
    ['is cut short', async (file) => truncate(file, (await stat(file)).size - 8)],
    ['holds something else', (file) => writeFile(file, 'lost+found')],
  ])('marks a photo whose file %s, and prints the others', async (_what, damage) => {
    const yard = await printingYard();
    const trip = await yard.addTrip();
    const photo_paths = [await yard.addPhoto(trip), await yard.addPhoto(trip)];
    await yard.advance(trip, { photo_paths });
    const { rows } = await server.pool.query('SELECT file FROM photos WHERE trip_id = $1', [
      trip.id,
    ]);
    await damage(join(server.photoFolder, `${rows[0].file}.full.jpg`));

    const { pages, text } = await yard.print(`/trips/${trip.id}/record.pdf`);
    expect(text).toContain('Photo damaged');
    expect(pages.reduce((sum, { images }) => sum + images, 0)).toBe(1);
  });
});

test('another center’s papers cannot be printed', async () => {
  const [yard, { supervisor }] = [await printingYard(), await printingYard()];
  const { id } = await yard.addTrip();
  const paths = [
    `/trips/${id}/pass.pdf`,
    `/trips/${id}/record.pdf`,
    `/trips/passes.pdf?center=${yard.center.id}&day=2027-01-07`,
  ];
  const replies = await Promise.all(paths.map((path) => supervisor.get(path)));
  expect(replies.map(({ status }) => status)).toEqual([404, 404, 403]);
});

test('the record of a unit that was turned away and replaced counts from the replacement', async () => {
  const yard = await printingYard();
  let trip = await yard.addTrip('arrived');
  await accepted(yard.agent.post('/events', eventFor(trip, 'gate:exit', { turned_away: true })));
  server.clock.advance(300 * MINUTE);
  const seen = { unit_plate: 'XYZ-987' };
  await accepted(yard.agent.post('/events', eventFor(trip, 'gate:entry', { seen })));
  server.clock.advance(100 * MINUTE);
  while (trip.status !== 'departed') ({ trip } = await yard.advance(trip));

  const { text } = await yard.print(`/trips/${trip.id}/record.pdf`);
  expect(text).toContain('XYZ-987 Planned: ABC-123');
  expect(text).toMatch(/12:00 Turned away .* 17:00 .* after the planned time/);
  expect(text).toMatch(/ 100 min .* plan and return .* 0 min From the end of free time/);
});
