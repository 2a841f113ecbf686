import { HOUR, MINUTE } from '@outgate/domain';
import { expect } from 'vitest';
import { csvRows } from '../../backend/test/csvRows.ts';
import { START } from '../../backend/test/testServer.ts';
import { contract, each, eventOn, refusalOf } from './contract.ts';

const today = (center) => ({ center: center.id, from: '2027-01-07', to: '2027-01-07' });

const rowsOf = async (person, center) =>
  csvRows(new TextDecoder().decode((await person.reportCsv(today(center))).bytes));

contract('who is inside', {
  async 'a cancelled trip’s unit stays, unless Cancel says that it has left'({
    traffic,
    makeTrip,
  }) {
    for (const [answer, inside] of [
      [undefined, true],
      [true, true],
      [false, false],
    ]) {
      const { id } = await makeTrip({ status: 'loading' });
      const { trip } = await traffic.cancelTrip(id, 'No stock', answer);
      expect(trip).toMatchObject({ inside, at_dock: inside, dock_label: 'D1' });
      const record = await traffic.tripRecord(id);
      expect(record.trip).toEqual(trip);
      expect(record.events.at(-1).type_key).toBe(inside ? 'loading_start' : 'gate:exit');
    }
  },

  async 'what was seen is tidied and checked, and leaves the plan alone'({ agent, makeTrip }) {
    const made = await makeTrip();
    const arrive = (seen) => agent.recordEvent(eventOn(made, 'arrival', { seen }));
    expect(await refusalOf(arrive({ unit_plate: 'X!' }))).toMatch('422 Plate must be 5 to 10');
    expect(await refusalOf(arrive('XYZ-987'))).toBe('422 Seen must be an object');
    const { trip } = await arrive({ unit_plate: ' xyz 987', driver_name: null, trailer_no: ' ' });
    expect([trip.unit_plate, trip.seen]).toEqual([made.unit_plate, { unit_plate: 'XYZ987' }]);
    expect((await agent.tripRecord(made.id)).trip).toEqual(trip);
  },

  async 'a carrier’s units turned away are counted on trips that never departed'({
    agent,
    traffic,
    center,
    clock,
    makeTrip,
  }) {
    const turnAway = (trip) => agent.recordEvent(eventOn(trip, 'gate:exit', { turned_away: true }));
    const waiting = await makeTrip({
      status: 'arrived',
      carrier: 'Tres Ríos',
      planned_load_at: START,
    });
    const dropped = await makeTrip({ status: 'arrived', carrier: 'TRES RIOS' });
    await makeTrip({ status: 'arrived', carrier: 'Tres Ríos' });
    await makeTrip({ status: 'arrived', carrier: 'Otra' });
    await turnAway(waiting);
    await turnAway(dropped);
    await traffic.cancelTrip(dropped.id, 'No other unit');
    clock.advance(HOUR);
    await agent.recordEvent(eventOn(waiting, 'gate:entry', { seen: { driver_name: '=Ana' } }));

    expect((await traffic.report(today(center))).carriers.items).toMatchObject([
      { carrier: 'Tres Ríos', trips: 0, turned_away: 2 },
    ]);
    const rows = await rowsOf(traffic, center);
    expect(rows.find((row) => row['Trip code'] === waiting.code)).toMatchObject({
      Driver: waiting.driver_name,
      'Driver seen': "'=Ana",
      'Times turned away': '1',
      'Came back at': '2027-01-07 13:00:00',
      'Arrival after planned (min)': '60',
    });
  },

  async 'the log names the unit that was there at each event'(yard) {
    const { agent, traffic, center, makeTrip } = yard;
    const trip = await makeTrip({ unit_plate: 'PLAN-1' });
    const history = [
      ['SEEN-1', 'arrival', { seen: { unit_plate: 'SEEN-1' } }],
      ['SEEN-1', 'gate:exit', { turned_away: true }],
      ['PLAN-1', 'gate:entry', { seen: { driver_name: 'Ana' } }],
      ['PLAN-1', 'gate:exit', { turned_away: true }],
      ['SEEN-2', 'gate:entry', { seen: { unit_plate: 'SEEN-2' } }],
      ['SEEN-2', 'gate:exit'],
      ['SEEN-2', 'gate:entry'],
      ['SEEN-2', 'inspection'],
    ];
    for (const [, key, fields] of history) await agent.recordEvent(eventOn(trip, key, fields));
    const { items } = await traffic.eventLog(today(center));
    expect(each(items, 'unit_plate').reverse()).toEqual(['PLAN-1', ...each(history, 0)]);
  },

  async 'the CSV keeps the seal at loading once it is replaced'({
    agent,
    traffic,
    center,
    clock,
    makeTrip,
  }) {
    const trip = await makeTrip({ status: 'billed', seal_no: '00417' });
    clock.advance(MINUTE);
    await agent.recordEvent(eventOn(trip, 'seal_replaced', { seal_no: 'S-2', note: 'ok' }));
    expect(await rowsOf(traffic, center)).toMatchObject([
      {
        'Seal at loading': '00417',
        'Expected seal': 'S-2',
        'Numbers as typed': '',
        'More numbers as typed': 'Seal at loading: 00417',
      },
    ]);
  },

  async 'a center’s own type may share a label with a unit’s move, but not its key'({
    supervisor,
    center,
  }) {
    const own = { center_id: center.id, label: 'Left the yard' };
    expect(await refusalOf(supervisor.addEventType({ ...own, key: 'gate:out' }))).toMatch(/^422/);
    await supervisor.addEventType(own);
    expect(await refusalOf(supervisor.addEventType(own))).toMatch(/^409/);
    const exit = (await supervisor.eventTypes(center.id)).find(({ key }) => key === 'gate:exit');
    await supervisor.editEventType(exit.id, exit);
    expect(await refusalOf(supervisor.editEventType(exit.id, { requires_photo: true }))).toBe(
      '422 Left the yard cannot require a photo',
    );
  },
});
