import { expect, test } from 'vitest';
import { countsOf, spreadOf } from './statistics.ts';

test.each([
  [[], null, null, null],
  [[7], 7, 7, 7],
  [[10, 20], 15, 15, 19],
  [[100, 9, 30, 30, 41], 42, 30, 76],
  [[1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 1000], 96, 6, 10],
])('%j has the average %s, median %s and 90th percentile %s', (minutes, average, median, p90) => {
  expect(spreadOf(countsOf(minutes))).toEqual({
    trips: minutes.length,
    average_minutes: average,
    median_minutes: median,
    p90_minutes: p90,
  });
});
