import { expect, it } from 'vitest';
import { minute, tripUnderTest } from '../test/tripUnderTest.ts';
import { tripMovedBy } from './presence.ts';
import { visitorStayOf } from './stays.ts';
import { needsStillHereCheck, whoIsInside } from './unitsInside.ts';

const eventAt = (minutes, type_key, fields = {}) => ({
  id: `${type_key} ${minutes}`,
  type_key,
  occurred_at: minute(minutes),
  captured_at: minute(minutes),
  ...fields,
});
const entryAt = (minutes, unit_plate = 'VIS-001') =>
  eventAt(minutes, 'gate:entry', { seen: { unit_plate, driver_name: 'Ana' } });
const exitAt = (minutes) => eventAt(minutes, 'gate:exit', { seen: { unit_plate: 'VIS001' } });
const stored = (event) => ({ ...event, ...visitorStayOf(event) });
const idsOf = ({ units }) => units.map(({ id }) => id);

const cancelledAtDock = () => tripUnderTest().reach('loading').at(10).cancel().record.trip;

it('lists each unit with its driver and place, as seen, longest inside first', () => {
  const loading = tripUnderTest().at(5);
  loading.add('arrival', { seen: { driver_name: 'Eva' } });
  const { units } = whoIsInside([loading.reach('loading').trip], [stored(entryAt(1))]);
  expect(units).toMatchObject([
    { unit_plate: 'VIS-001', driver_name: 'Ana', dock_label: null, since: minute(1) },
    { unit_plate: 'ABC-123', driver_name: 'Eva', dock_label: 'D1', since: minute(5) },
  ]);
  loading.add('dock:left');
  expect(whoIsInside([loading.trip], []).units).toMatchObject([{ dock_id: null }]);
  loading.add('gate:exit');
  expect(whoIsInside([loading.trip, tripUnderTest().trip], []).units).toEqual([]);
});

it('counts queued entries and exits in the order that they were captured', () => {
  const inside = (...queued) =>
    idsOf(
      whoIsInside(
        [],
        [stored(entryAt(5))],
        queued.map((event) => ({ event })),
      ),
    );
  expect(inside(exitAt(4))).toEqual(['gate:entry 5']);
  expect(inside(exitAt(6))).toEqual([]);
  expect(inside(entryAt(7), exitAt(6))).toEqual(['gate:entry 7']);
  expect(inside(entryAt(7), exitAt(8))).toEqual([]);
});

it('shows a plate once, under its open trip', () => {
  const { trip } = tripUnderTest().reach('arrived');
  expect(idsOf(whoIsInside([trip], [stored(entryAt(5, 'ABC123'))]))).toEqual(['trip']);
});

it('lets another trip’s queued steps take a cancelled unit off its dock, or out of the yard', () => {
  const cancelled = cancelledAtDock();
  const after = (unit_plate, event) =>
    whoIsInside([cancelled], [], [{ event, trip: { id: 'next', unit_plate } }]).trips[0];
  const startAt = (dock_id) => eventAt(20, 'loading_start', { dock_id });
  expect(after('XYZ-987', startAt('D2'))).toBe(cancelled);
  expect(after('XYZ-987', startAt('D1'))).toMatchObject({ inside: true, at_dock: false });
  expect(after('ABC-123', eventAt(20, 'arrival'))).toMatchObject({ inside: false, at_dock: false });
});

it('takes a cancelled unit’s queued return as later than what ended its stay', () => {
  const back = eventAt(30, 'gate:entry');
  const gone = cancelledAtDock();
  const trip = tripMovedBy(
    { ...gone, inside: false, stay: { ...gone.stay, ended_by: 'next' } },
    back,
  );
  const departure = {
    event: eventAt(20, 'departure'),
    trip: { id: 'next', unit_plate: 'ABC-123' },
  };
  expect(idsOf(whoIsInside([trip], [], [departure, { event: back, trip }]))).toEqual(['trip']);
});

it('asks "Still here?" again 24 hours after a queued yes, which moves no unit', () => {
  const trip = cancelledAtDock();
  const before = whoIsInside([trip], [stored(entryAt(0))]).units;
  const { units } = whoIsInside(
    [trip],
    [stored(entryAt(0))],
    [
      { event: eventAt(2000, 'yard:present'), trip },
      { event: eventAt(2001, 'yard:present', { seen: { unit_plate: 'VIS001' } }) },
    ],
  );
  const placeOf = ({ id, dock_id, since }) => ({ id, dock_id, since });
  expect(units.map(placeOf)).toEqual(before.map(placeOf));
  const asked = (at) => units.filter((unit) => needsStillHereCheck(unit, minute(at))).length;
  expect([3440, 3441, 3442].map(asked)).toEqual([0, 1, 2]);
});

it('asks "Still here?" 24 hours after an entry or a cancellation, and never of an open trip', () => {
  const asked = (minutes, trips, events = []) =>
    needsStillHereCheck(whoIsInside(trips, events).units[0], minute(minutes));
  const visitors = [stored(entryAt(0))];
  expect([1440, 1441].map((at) => asked(at, [], visitors))).toEqual([false, true]);
  expect([1450, 1451].map((at) => asked(at, [cancelledAtDock()]))).toEqual([false, true]);
  expect(asked(9999, [tripUnderTest().reach('arrived').trip])).toBe(false);
});
