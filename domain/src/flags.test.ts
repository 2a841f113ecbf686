import { describe, expect, test } from 'vitest';
import { agent, minute, refusalOf, traffic, tripUnderTest } from '../test/tripUnderTest.ts';
import { flagText } from './flags.ts';

const flagsOf = ({ trip }) => trip.flags.map(flagText);

const clear = (trip, { id }, actor = traffic) =>
  trip.apply('clearFlag', { id, reason: 'Dealt with' }, actor);

const checks = (...failed) =>
  ['Front wall', 'Floor', 'Roof'].map((item) => ({ item, passed: !failed.includes(item) }));

describe('raising', () => {
  test.each([
    ['arrived', 'incident', { note: 'Hit the gate' }, ['Incident: Hit the gate']],
    ['arrived', 'incident', { raises_flag: false }, []],
    ['departed', 'note', { note: 'Left a pallet', raises_flag: true }, ['Note: Left a pallet']],
    ['arrived', 'note', { note: 'Fine' }, []],
    ['assigned', 'arrival', { raises_flag: true }, []],
    ['arrived', 'inspection', { checks: checks() }, []],
    [
      'arrived',
      'inspection',
      { checks: checks('Floor', 'Roof'), raises_flag: false, note: 'Wet' },
      ['Inspection failed: Floor, Roof · Wet'],
    ],
    ['loading', 'seal_replaced', {}, []],
    ['loaded', 'seal_replaced', { raises_flag: false }, ['Seal replaced']],
    ['billed', 'departure', {}, []],
    ['billed', 'departure', { seal_no: 'S-9', note: 'It reads 9' }, ['Seal mismatch']],
    ['assigned', 'arrival', { seen: { unit_plate: 'ABC123', driver_name: 'luís' } }, []],
    [
      'assigned',
      'arrival',
      { seen: { unit_plate: 'XYZ-999', driver_name: 'Ana' } },
      ['Not as planned: Another plate, another driver'],
    ],
    [
      'arrived',
      'gate:entry',
      { seen: { trailer_no: 'R-2' }, checks: checks('Roof') },
      ['Not as planned: Another trailer · Inspection failed: Roof'],
    ],
    ['arrived', 'gate:exit', {}, []],
    ['loading', 'gate:exit', {}, ['Left without departure']],
    ['departed', 'gate:exit', {}, []],
  ])('on a trip that is %s, %s with %j gives %j', (status, key, fields, expected) => {
    const trip = tripUnderTest().reach(status);
    const event = trip.add(key, fields);
    expect(flagsOf(trip)).toEqual(expected);
    trip.void(event);
    expect(flagsOf(trip)).toEqual([]);
  });

  test('an event is judged by when it happened, whenever it syncs', () => {
    const trip = tripUnderTest().reach('loading');
    trip.at(30).add('seal_replaced');
    trip.at(40).add('loading_end', { occurred_at: minute(20) });
    trip.add('seal_replaced', { captured_at: minute(10) });
    trip.at(50).cancel();
    trip.at(60).add('gate:exit');
    trip.add('gate:exit', { captured_at: minute(45) });
    expect(trip.trip.flags).toMatchObject([
      { title: 'Seal replaced', raised_at: minute(30) },
      { title: 'Left without departure', raised_at: minute(45) },
    ]);
  });

  test.each([
    ['gate:exit', {}, 'Left without departure'],
    ['gate:entry', { seen: { driver_name: 'Ana' } }, 'Not as planned: Another driver'],
  ])('one %s that several people record has one flag, in any order', (key, fields, text) => {
    const trip = tripUnderTest().reach('loading').at(30);
    const [first, second] = [20, 21].map((at) =>
      trip.add(key, { ...fields, captured_at: minute(at) }),
    );
    expect(trip.trip.flags).toMatchObject([{ event_id: first.id }]);
    trip.void(first);
    expect(flagsOf(trip)).toEqual([text]);
    clear(trip, second);
    trip.add(key, { ...fields, captured_at: minute(19) });
    expect(flagsOf(trip)).toEqual([]);
  });

  test('a second crossing is flagged if the unit had moved, or it says something new', () => {
    const trip = tripUnderTest().reach('loading');
    trip.at(10).add('gate:exit');
    trip.at(30).add('gate:exit');
    expect(trip.trip.flags).toHaveLength(1);
    trip.add('gate:entry', { captured_at: minute(20) });
    expect(trip.trip.flags).toHaveLength(2);
    trip.add('gate:exit', { raises_flag: true, note: 'Broke the barrier' });
    for (const driver_name of ['Ana', 'Eva']) trip.add('gate:entry', { seen: { driver_name } });
    expect(trip.trip.flags).toHaveLength(5);
  });

  test('a voided billing is flagged while the trip stays Billed, until it is billed again', () => {
    const trip = tripUnderTest().reach('loaded');
    trip.void(trip.add('billing'));
    expect(flagsOf(trip)).toEqual([]);

    const billing = trip.add('billing');
    trip.at(5).add('departure');
    trip.void(billing);
    expect(flagsOf(trip)).toEqual(['Not billed: Mistake']);
    trip.add('billing');
    expect(flagsOf(trip)).toEqual([]);
  });

  test('a replacement that syncs late takes the place of the mismatch that it explains', () => {
    const trip = tripUnderTest().reach('billed');
    trip.at(20).add('departure', { seal_no: 'S-200' });
    trip.at(30).add('seal_replaced', { captured_at: minute(10) });
    expect(flagsOf(trip)).toEqual(['Seal replaced']);
  });

  test('no flag shows a seal, however its note spells it and whenever it is recorded', () => {
    const trip = tripUnderTest().reach('loading');
    trip.add('incident', { note: 'Seals ab 4471 and 90210 are bent, bay 44' });
    trip.add('loading_end', { seal_no: 'AB-4471 / X-90210' });
    trip.add('seal_replaced', { seal_no: 'N-5', note: 'It was really AB-4477' });
    expect(flagsOf(trip)).toEqual([
      'Incident: Seals ••• and ••• are bent, bay 44',
      'Seal replaced',
    ]);
  });
});

test('a flag outlasts an edit, the void of another event and a cancellation', () => {
  const trip = tripUnderTest();
  trip.add('arrival', { seen: { unit_plate: 'XYZ-999' } });
  trip.apply('editTrip', { version: 2, unit_plate: 'XYZ-999' });
  const end = trip.reach('loading').add('loading_end');
  trip.add('seal_replaced');
  trip.void(end);
  trip.cancel();
  expect(flagsOf(trip)).toEqual(['Not as planned: Another plate', 'Seal replaced']);
});

describe('clearing', () => {
  test('ends one flag for good, and leaves the facts and the version alone', () => {
    const trip = tripUnderTest().reach('billed');
    const departure = trip.add('departure', { seal_no: 'S-9' });
    trip.add('incident');
    clear(trip.at(9), departure);
    trip.add('note');
    expect(flagsOf(trip)).toEqual(['Incident']);
    expect(trip.trip).toMatchObject({ seal_mismatch: true, version: 6 });
    expect(trip.record.changes).toEqual([]);
    expect(trip.record.clearings).toMatchObject([
      { title: 'Seal mismatch', reason: 'Dealt with', cleared_at: minute(9) },
    ]);
  });

  test('does not stop a rollback', () => {
    const trip = tripUnderTest().reach('billed');
    const departure = trip.add('departure', { seal_no: 'S-9' });
    clear(trip.at(5), departure);
    trip.void(departure);
    expect(trip.trip.status).toBe('billed');
  });

  test('is not for Operations, needs a flag, and can be repeated', () => {
    const trip = tripUnderTest();
    const [incident, note] = [trip.add('incident'), trip.add('note')];
    expect(refusalOf(() => clear(trip, incident, agent))).toMatch(/^forbidden/);
    expect(refusalOf(() => clear(trip, note))).toBe('conflict: This event has no flag to clear');
    expect([clear(trip, incident).changed, clear(trip, incident).changed]).toEqual([true, false]);
  });
});
