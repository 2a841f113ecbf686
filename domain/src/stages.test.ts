import { expect, test } from 'vitest';
import { minute } from '../test/tripUnderTest.ts';
import { stepOf } from './eventKinds.ts';
import {
  detentionMinutes,
  isLate,
  isOnBoard,
  isOverdue,
  minutesTooEarly,
  stageMinutes,
} from './stages.ts';

const arrived = { status: 'arrived', status_since: minute(0) };

test('60 whole minutes is not late, 61 is, and a deactivated threshold never is', () => {
  const limit = (max_minutes) => [{ status: 'arrived', max_minutes }];
  expect(isLate(arrived, limit(60), minute(60.99))).toBe(false);
  expect(isLate(arrived, limit(60), minute(61))).toBe(true);
  expect(isLate(arrived, limit(null), minute(9999))).toBe(false);
});

test('a stage across the spring clock change is its true length', () => {
  const times = { loading_at: '2027-03-14T01:30:00-08:00', loaded_at: '2027-03-14T03:30:00-07:00' };
  expect(stageMinutes(times, stepOf('loading_end'))).toBe(60);
  expect(stageMinutes({ ...times, loading_at: null }, stepOf('loading_end'))).toBeNull();
});

test('Board holds open trips however old, and departed ones for a day', () => {
  const departed = { ...arrived, status: 'departed' };
  expect(isOnBoard(arrived, minute(99_999))).toBe(true);
  expect(isOnBoard(departed, minute(1440))).toBe(true);
  expect(isOnBoard(departed, minute(1441))).toBe(false);
  expect(isOnBoard({ ...arrived, status: 'cancelled' }, minute(0))).toBe(false);
});

test.each([
  ['an early unit waits on its own time', 0, 60, 200, 20],
  ['a late unit counts from its arrival', 90, 60, 240, 30],
  ['a quick turn is never negative', 0, 60, 30, 0],
])('detention: %s', (_, arrival, planned, departure, minutes) => {
  const trip = {
    arrived_at: minute(arrival),
    planned_load_at: minute(planned),
    departed_at: minute(departure),
  };
  expect(detentionMinutes(trip, 120)).toBe(minutes);
});

test('a unit is overdue from a whole minute past its planned loading until it arrives', () => {
  const due = { status: 'assigned', planned_load_at: minute(30) };
  expect(isOverdue(due, minute(0))).toBe(false);
  expect(isOverdue(due, minute(30.99))).toBe(false);
  expect(isOverdue(due, minute(31))).toBe(true);
  expect(isOverdue({ ...due, status: 'arrived' }, minute(31))).toBe(false);
});

test('a unit that has yet to arrive is far too early from three hours before its planned time', () => {
  const trip = { status: 'assigned', planned_load_at: minute(180) };
  expect([0, 1, 400].map((now) => minutesTooEarly(trip, minute(now)))).toEqual([180, 0, 0]);
  expect(minutesTooEarly({ ...trip, status: 'arrived' }, minute(0))).toBe(0);
});
