import { expect, test } from 'vitest';
import { presetPeriods } from './period.ts';

const presetsOn = (today: string) =>
  Object.fromEntries(presetPeriods(today).map(({ label, from, to }) => [label, `${from} ${to}`]));

test('presets reach back across a new year', () => {
  expect(presetsOn('2027-01-01')).toEqual({
    Today: '2027-01-01 2027-01-01',
    Yesterday: '2026-12-31 2026-12-31',
    'This week': '2026-12-28 2027-01-03',
    'Last week': '2026-12-21 2026-12-27',
    'This month': '2027-01-01 2027-01-31',
    'Last month': '2026-12-01 2026-12-31',
  });
});

test('a week runs from Monday to Sunday', () => {
  expect(presetsOn('2027-01-10')['This week']).toBe('2027-01-04 2027-01-10');
  expect(presetsOn('2027-01-11')['This week']).toBe('2027-01-11 2027-01-17');
});

test('February has its leap day', () => {
  expect(presetsOn('2028-03-31')['Last month']).toBe('2028-02-01 2028-02-29');
});
