import { describe, expect, test } from 'vitest';
import { agent, minute, otherAgent, refusalOf, tripUnderTest } from '../test/tripUnderTest.ts';
import { dockStates } from './docks.ts';

// Unless told otherwise, loading starts at D1 and a send is to D2. An arrived trip is at version 2.
const arrived = () => tripUnderTest().reach('arrived');

describe('a send by someone who had not seen the loading start is no move', () => {
  test.each([
    ['was still on a phone', { captured_at: minute(5) }],
    ['was backdated', { occurred_at: minute(5) }],
  ])('when the start %s', (_, time) => {
    const trip = arrived();
    trip.at(10).add('dock_assigned');
    trip.at(11).add('loading_start', time);
    expect(trip.trip.dock_label).toBe('D1');
  });

  test('when the send syncs last, and still after a cancellation', () => {
    const trip = arrived().at(5).reach('loading');
    trip.at(10).add('dock_assigned', { trip_version: 2 });
    expect(trip.trip.dock_label).toBe('D1');
    trip.cancel();
    expect(trip.trip.dock_label).toBe('D1');
  });

  test('and does not become one when a real move is voided', () => {
    const trip = arrived().at(5).reach('loading');
    trip.at(10).add('dock_assigned', { trip_version: 2 });
    const move = trip.at(20).add('dock_assigned');
    expect(trip.trip.dock_label).toBe('D2');
    trip.void(move);
    expect(trip.trip.dock_label).toBe('D1');
  });

  test('when the start that they saw was voided, and loading started again', () => {
    const trip = arrived();
    trip.void(trip.at(5).add('loading_start'));
    trip.at(6).add('loading_start');
    trip.at(10).add('dock_assigned', { trip_version: 3 });
    expect(trip.trip.dock_label).toBe('D1');
  });

  test('whatever version it claims', () => {
    const trip = arrived();
    trip.at(10).add('dock_assigned', { trip_version: 99 });
    trip.add('loading_start', { occurred_at: minute(5) });
    expect(trip.trip.dock_label).toBe('D1');
  });
});

test.each([
  ['by another person before the start synced', otherAgent, 10, 'D1'],
  ['by another person after the start synced', otherAgent, 25, 'D2'],
  ['by whoever started loading', agent, 10, 'D2'],
])('a send with no version, captured %s', (_, sender, captured, dock) => {
  const trip = arrived();
  trip.at(20).add('loading_start', { captured_at: minute(5) }, agent);
  trip.at(30).add('dock_assigned', { trip_version: null, captured_at: minute(captured) }, sender);
  expect(trip.trip.dock_label).toBe(dock);
});

test.each(['loaded', 'billed'])('a move is accepted once the trip is %s', (status) => {
  const trip = arrived().reach('loading').at(20).reach(status);
  trip.add('dock_assigned', { trip_version: 3, captured_at: minute(10) });
  expect(trip.trip.dock_label).toBe('D2');
  trip.reach('departed');
  expect(refusalOf(() => trip.add('dock_assigned'))).toBe('trip_closed: Trip has already departed');
});

test('a deactivated dock is shown until its unit leaves', () => {
  const trip = arrived().reach('billed');
  const docks = trip.yard.docks.map((dock) => ({ ...dock, active: false }));
  expect(dockStates(docks, [trip.trip])).toMatchObject([{ dock: { label: 'D1' }, use: 'loaded' }]);
  expect(dockStates(docks, [trip.reach('departed').trip])).toEqual([]);
});
