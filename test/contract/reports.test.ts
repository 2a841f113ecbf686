import { DAY, MINUTE, countsOf, instantAt } from '@outgate/domain';
import { expect } from 'vitest';
import { csvRows } from '../../backend/test/csvRows.ts';
import { contract, each, eventIn, eventOn, refusalOf, visitorAt } from './contract.ts';

const todayIn = ({ id }, more = {}) => ({
  center: id,
  from: '2027-01-07',
  to: '2027-01-07',
  ...more,
});

const rowsOf = ({ bytes }) => csvRows(new TextDecoder().decode(bytes));

contract('reports and the log', {
  async 'the log holds every event, newest first, and its live ones are the report’s counts'(yard) {
    const { agent, traffic, center, clock, makeTrip } = yard;
    const next = async (call) => {
      const { event } = await call;
      clock.advance(MINUTE);
      return event;
    };
    await (await yard.elsewhere()).makeTrip();
    const trip = await makeTrip({ status: 'loaded', minutesAgo: 5, seal_no: '00417' });
    const checks = [
      { item: 'Floor', passed: false },
      { item: 'Roof', passed: true },
    ];
    await next(agent.recordEvent(eventOn(trip, 'inspection', { checks })));
    const mistake = await next(agent.recordEvent(eventOn(trip, 'note', { note: '=1+1' })));
    await agent.voidEvent(mistake.id, 'Wrong unit');
    await next(agent.recordYardEvent(visitorAt(center, 'VIS-001')));
    const fence = await next(agent.recordYardEvent(eventIn(center, 'incident', { note: 'Cut' })));
    await traffic.clearYardEventFlag(fence.id, 'Fence mended');
    await next(agent.recordYardEvent(eventIn(center, 'incident', { note: 'Spill' })));

    const { items } = await traffic.eventLog(todayIn(center));
    expect(items).toMatchObject([
      { note: 'Spill', trip_id: null, unit_plate: null, flag: { title: 'Incident' } },
      { note: 'Cut', flag: null, clearing: { reason: 'Fence mended', cleared_by_name: 'Teresa' } },
      { type_key: 'gate:entry', trip_code: null, unit_plate: 'VIS-001' },
      { voided: true, void_reason: 'Wrong unit', recorded_by_name: 'Omar' },
      { checks, flag: { kind: 'check_failed' }, trip_code: trip.code, unit_plate: trip.unit_plate },
      { type_key: 'loading_end', seal_no: '00417', flag: null },
      { type_key: 'loading_start' },
      { type_key: 'arrival' },
      { type_key: 'trip_assigned' },
    ]);
    const { events } = await traffic.report(todayIn(center));
    expect(
      countsOf(
        each(
          items.filter(({ voided }) => !voided),
          'type_key',
        ),
      ),
    ).toEqual(Object.fromEntries(events.map(({ key, events }) => [key, events])));
    expect(each(events, 'label')).toContain('Came back / Visitor entry');

    const file = await traffic.eventLogCsv(todayIn(center));
    expect(file.name).toBe(`events-${center.code}-2027-01-07-to-2027-01-07.csv`);
    expect(each(rowsOf(file), 'Event id')).toEqual(each(items, 'id'));
    expect(rowsOf(file).slice(1, 6)).toMatchObject([
      { 'Occurred at': '2027-01-07 12:03:00', Flag: 'Incident', 'Clearing reason': 'Fence mended' },
      { Event: 'Visitor entry', 'Trip code': '', 'Driver seen': 'Ana Ruiz' },
      { Note: "'=1+1", Voided: 'Yes', 'Voided by': 'Omar' },
      { 'Checks failed': 'Floor', 'Checks passed': 'Roof', Flag: 'Inspection failed: Floor' },
      { Seal: '00417', Pallets: '22', 'Numbers as typed': 'Seal: 00417' },
    ]);

    const notes = todayIn(center, { type: 'note' });
    expect(each((await traffic.eventLog(notes)).items, 'id')).toEqual([mistake.id]);
    expect(each(rowsOf(await traffic.eventLogCsv(notes)), 'Event id')).toEqual([mistake.id]);
  },

  async 'pages of events at one instant lose and repeat none, while others are added and voided'(
    yard,
  ) {
    const { supervisor, center, clock, makeTrip } = yard;
    const trip = await makeTrip({ status: 'loaded', stepMinutes: 0 });
    const first = await supervisor.eventLog(todayIn(center, { limit: 1 }));
    clock.advance(MINUTE);
    await supervisor.voidEvent(first.items[0].id, 'Wrong unit');
    await supervisor.recordEvent(eventOn(trip, 'note', { note: 'Newer' }));
    const rest = await supervisor.eventLog(
      todayIn(center, { limit: 3, cursor: first.next_cursor }),
    );
    expect(each([...first.items, ...rest.items], 'type_key')).toEqual([
      'loading_end',
      'loading_start',
      'arrival',
      'trip_assigned',
    ]);
    expect(rest.next_cursor).toBeNull();
  },

  async 'the log refuses Operations, an unknown type and too long a range'({
    agent,
    traffic,
    center,
  }) {
    for (const call of ['eventLog', 'eventLogCsv']) {
      expect(await refusalOf(agent[call](todayIn(center)))).toMatch(/^403/);
      expect(await refusalOf(traffic[call](todayIn(center, { type: 'Arrival' })))).toBe(
        '422 This center has no such event type',
      );
      expect(await refusalOf(traffic[call](todayIn(center, { from: '2026-01-01' })))).toBe(
        '422 A report can cover at most 366 days',
      );
    }
  },

  async 'a carrier’s review holds all of its spellings, and nothing of anyone else’s'(yard) {
    const { agent, traffic, center, makeTrip } = yard;
    const late = { status: 'departed', stepMinutes: 70, outgoingSeal: 'S-9' };
    for (const carrier of ['Tres Ríos, S.A.', 'TRES RIOS SA', 'Tres Ríos']) {
      await makeTrip({ ...late, carrier });
    }
    await agent.recordYardEvent(visitorAt(center, 'VIS-001'));

    const range = todayIn(center, { carrier: 'Tres Ríos, S.A.' });
    const report = await traffic.report(range);
    expect(report).toMatchObject({
      trips: 2,
      carriers: { total: 1 },
      over_limit: { total: 2 },
      flagged: { total: 2 },
      billed: [{ amount_minor: 250_000 }],
    });
    expect(each(report.events, 'events')).toEqual([2, 2, 2, 2, 2, 2]);
    expect((await traffic.eventLog(range)).items).toHaveLength(12);
    const file = await traffic.reportCsv(range);
    expect(file.name).toBe(`trips-${center.code}-Tres-Rios-S-A-2027-01-07-to-2027-01-07.csv`);
    expect(each(rowsOf(file), 'Carrier').sort()).toEqual(['TRES RIOS SA', 'Tres Ríos, S.A.']);
    expect((await traffic.report({ ...range, carrier: 'Nobody' })).trips).toBe(0);
  },

  async 'the carrier table leaves out trips that are not yet due, beside one turned away'(yard) {
    const { agent, traffic, center, clock, makeTrip } = yard;
    const planned_load_at = instantAt(clock.now().getTime() + DAY);
    for (const carrier of ['Norte', 'Sur', 'Este']) await makeTrip({ carrier, planned_load_at });
    await makeTrip({ carrier: 'Norte', status: 'departed' });
    const unfit = await makeTrip({ carrier: 'Sur', status: 'arrived' });
    await agent.recordEvent(eventOn(unfit, 'gate:exit', { turned_away: true }));
    expect((await traffic.report(todayIn(center))).carriers.items).toMatchObject([
      { carrier: 'Norte', trips: 1, on_time_percent: 100, turned_away: 0 },
      { carrier: 'Sur', trips: 0, on_time_percent: null, turned_away: 1 },
    ]);
  },

  async 'a trip that ran late names every such stage, and is found under each'(yard) {
    const { traffic, center, makeTrip } = yard;
    const slow = await makeTrip({ status: 'loaded', stepMinutes: 200 });
    await makeTrip({ status: 'loaded', stepMinutes: 70 });
    const overruns = ['assigned', 'arrived', 'loading'].map((stage) => ({ stage, minutes: 200 }));
    expect((await traffic.report(todayIn(center))).over_limit.items).toMatchObject([
      { stage: 'assigned', overruns },
      { stage: 'arrived', overruns: [{ stage: 'arrived', minutes: 70 }] },
    ]);
    const narrowed = await traffic.report(todayIn(center, { late_stage: 'loading' }));
    expect(narrowed.over_limit).toMatchObject({
      total: 1,
      items: [{ id: slow.id, stage: 'loading', overruns }],
    });
    expect(each(narrowed.stages, 'over_limit')).toEqual([1, 2, 1, 0, 0]);
  },
});
