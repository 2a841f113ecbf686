import { describe, expect, test } from 'vitest';
import { agent, minute, refusalOf, traffic, tripUnderTest } from '../test/tripUnderTest.ts';
import { dockStates } from './docks.ts';
import { unitMoves } from './presence.ts';
import { arrivalDelay, minutesOnSite } from './reports/visit.ts';
import { notAsPlanned, unitOf } from './seenUnit.ts';
import { detentionMinutes } from './stages.ts';
import { TRIP_STATUSES } from './statuses.ts';

const tripIn = (status) => tripUnderTest().reach(status);
const placeOf = ({ trip }) => [trip.inside, trip.at_dock];
const firstDock = ({ yard, trip }) => dockStates(yard.docks, [trip])[0].use;
const visitorStayOf = ({ trip }) => [
  arrivalDelay(trip),
  minutesOnSite(trip),
  detentionMinutes(trip, 120),
];

test.each([
  ['assigned', false, false, []],
  ['arrived', true, false, ['gate:exit']],
  ['loading', true, true, ['gate:exit', 'dock:left']],
  ['billed', true, true, ['gate:exit', 'dock:left']],
])('a unit that is %s stays where it is when cancelled', (status, inside, atDock, moves) => {
  const trip = tripIn(status);
  expect([placeOf(trip), unitMoves(trip.trip)]).toEqual([[inside, atDock], moves]);
  trip.cancel();
  expect([placeOf(trip), unitMoves(trip.trip)]).toEqual([[inside, atDock], moves]);
});

test.each(TRIP_STATUSES)('comings and goings are taken from Traffic when %s', (status) => {
  const trip = tripIn(status === 'cancelled' ? 'assigned' : status);
  if (status === 'cancelled') trip.cancel();
  const { version, inside } = trip.trip;
  for (const key of ['dock:left', 'gate:exit', 'gate:entry']) trip.add(key, {}, traffic);
  expect(trip.trip).toMatchObject({ status, version, inside, at_dock: false });
});

describe('a dock', () => {
  test.each(['dock:left', 'gate:exit'])('is freed by %s, until that is voided', (key) => {
    const trip = tripIn('loaded');
    const left = trip.add(key);
    expect([firstDock(trip), trip.trip.dock_id]).toEqual(['free', 'D1']);
    trip.void(left);
    expect(firstDock(trip)).toBe('loaded');
  });

  test('is taken again by a send to it, and not by coming back or by loading end', () => {
    const trip = tripIn('loading');
    for (const key of ['gate:exit', 'gate:entry', 'loading_end']) trip.add(key);
    expect(placeOf(trip)).toEqual([true, false]);
    trip.add('dock_assigned');
    expect(placeOf(trip)).toEqual([true, true]);
  });

  test('is kept when the unit left an earlier one, and that syncs last', () => {
    const trip = tripIn('loading');
    trip.at(10).add('dock_assigned');
    trip.at(20).add('dock:left', { captured_at: minute(5) });
    expect(placeOf(trip)).toEqual([true, true]);
  });

  test('is reserved for a unit that waits outside, until its trip is cancelled', () => {
    const trip = tripIn('arrived');
    trip.add('gate:exit');
    trip.add('dock_assigned', { dock_id: 'D1' });
    expect(firstDock(trip)).toBe('reserved');
    trip.cancel();
    expect(firstDock(trip)).toBe('free');
  });
});

test('loading steps are a return, and billing is not', () => {
  const trip = tripIn('arrived');
  const insideAfter = (key) => {
    trip.add('gate:exit');
    trip.add(key);
    return trip.trip.inside;
  };
  expect(['loading_start', 'loading_end', 'billing'].map(insideAfter)).toEqual([true, true, false]);
});

describe('a trip that is cancelled while loading', () => {
  test('keeps its dock until the unit leaves', () => {
    const trip = tripIn('loading');
    trip.cancel();
    expect(firstDock(trip)).toBe('occupied');
    trip.add('gate:exit', {}, agent);
    expect([placeOf(trip), firstDock(trip)]).toEqual([[false, false], 'free']);
  });

  test('records that the unit has gone as an exit, which can be voided', () => {
    const trip = tripIn('loading');
    const answer = { reason: 'No stock', still_here: false, event_id: 'exit' };
    const { event } = trip.at(5).apply('cancelTrip', answer, traffic);
    expect(event).toMatchObject({ type_key: 'gate:exit', occurred_at: minute(5) });
    expect(placeOf(trip)).toEqual([false, false]);
    trip.void(event);
    expect([trip.trip.status, placeOf(trip)]).toEqual(['cancelled', [true, true]]);
  });
});

describe('on time, on site and detention', () => {
  const leftAndBack = (exit, ...back) => {
    const trip = tripUnderTest().at(50).reach('arrived');
    trip.at(70).add('gate:exit', exit);
    for (const key of back) trip.at(360).add(key);
    return trip.at(400).reach('billed').at(480).reach('departed');
  };

  test('count from the arrival of a unit that was told to wait outside', () => {
    expect(visitorStayOf(leftAndBack({}, 'gate:entry'))).toEqual([-10, 430, 300]);
  });

  test('count from the return of one that was turned away, while its stages stay', () => {
    const trip = leftAndBack({ turned_away: true }, 'gate:entry');
    expect(visitorStayOf(trip)).toEqual([300, 120, 0]);
    expect(trip.trip).toMatchObject({ arrived_at: minute(50), times_turned_away: 1 });
    trip.void(trip.record.events.find(({ turned_away }) => turned_away));
    expect(visitorStayOf(trip)).toEqual([-10, 430, 300]);
  });

  test('count from loading start if nobody recorded the return', () => {
    expect(visitorStayOf(leftAndBack({ turned_away: true }))).toEqual([340, 80, 0]);
  });

  test('are unknown until it returns, however many recorded its leaving', () => {
    const trip = tripIn('arrived');
    trip.add('gate:exit', { turned_away: true });
    trip.add('gate:exit', { turned_away: true });
    expect([visitorStayOf(trip), trip.trip.times_turned_away]).toEqual([[null, null, null], 1]);
  });

  test('are not changed by what follows the departure', () => {
    const trip = leftAndBack({});
    trip.at(490).add('gate:exit', { turned_away: true });
    expect([visitorStayOf(trip), trip.trip.times_turned_away]).toEqual([[-10, 430, 300], 0]);
  });
});

describe('what was seen', () => {
  const arrivedAs = (seen) => {
    const trip = tripUnderTest();
    trip.add('arrival', { seen });
    return trip;
  };

  test('stands beside the plan, and differs only in more than spelling', () => {
    const { trip } = arrivedAs({ unit_plate: 'XYZ-987', trailer_no: '', driver_name: 'LUÍS' });
    expect(unitOf(trip)).toEqual({ unit_plate: 'XYZ-987', trailer_no: null, driver_name: 'LUÍS' });
    expect(notAsPlanned(trip, trip.seen)).toMatchObject([{ value: 'XYZ-987', planned: 'ABC-123' }]);
  });

  test.each([
    [false, { unit_plate: 'XYZ-987', driver_name: 'Ana' }],
    [true, { driver_name: 'Ana' }],
  ])('outlasts a wait outside, but not a turning away (%s)', (turned_away, seen) => {
    const trip = arrivedAs({ unit_plate: 'XYZ-987' });
    trip.add('gate:exit', { turned_away });
    trip.add('gate:entry', { seen: { driver_name: 'Ana' } });
    expect(trip.trip.seen).toEqual(seen);
  });

  test('is held to the rules of a plan', () => {
    expect(refusalOf(() => arrivedAs({ unit_plate: 'X' }))).toMatch('Plate must be 5 to 10');
    expect(refusalOf(() => arrivedAs({ driver_name: 'A\0' }))).toMatch('cannot be stored');
  });
});
