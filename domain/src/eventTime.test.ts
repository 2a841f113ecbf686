import { expect, test } from 'vitest';
import { minute } from '../test/tripUnderTest.ts';
import { pickedTimeProblem } from './eventTime.ts';

const bounds = { earliest: minute(0.7), latest: minute(30.5), timezone: 'America/Monterrey' };

test.each([
  [0, undefined],
  [30, undefined],
  [-1, 'Time cannot be before the previous step, at 10:00'],
  [31, 'Time cannot be in the future: the latest is 10:30'],
  [-2880, 'Time can be at most 24 hours ago'],
])('a form judges minute %i by the minute, with no allowance for drift', (picked, problem) => {
  expect(pickedTimeProblem(minute(picked), bounds)).toBe(problem);
});
