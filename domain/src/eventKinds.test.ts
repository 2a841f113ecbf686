import { expect, test } from 'vitest';
import { eventFit, nextMoves } from './eventKinds.ts';

test.each([
  ['assigned', [], ['arrival']],
  ['arrived', [], ['loading_start', 'dock_assigned']],
  ['loading', [], ['loading_end', 'dock_assigned']],
  ['loaded', ['billing'], ['dock_assigned']],
  ['billed', [], ['departure', 'dock_assigned']],
  ['departed', [], []],
  ['cancelled', [], []],
])('the moves offered when %s', (status, traffic, operations) => {
  expect(nextMoves('traffic', status)).toEqual(traffic);
  expect(nextMoves('operations', status)).toEqual(operations);
  expect(nextMoves('supervisor', status)).toEqual([...traffic, ...operations]);
});

test.each([
  ['arrived', 'loading_start', 'fits'],
  ['departed', 'incident', 'fits'],
  ['arrived', 'departure', 'ahead'],
  ['assigned', 'dock_assigned', 'ahead'],
  ['loading', 'loading_start', 'passed'],
  ['departed', 'dock_assigned', 'passed'],
  ['cancelled', 'departure', 'passed'],
])('for a trip that is %s, %s is “%s”', (status, typeKey, fit) => {
  expect(eventFit(status, typeKey)).toBe(fit);
});
