import { expect, test } from 'vitest';
import { periodBefore, presetPeriods, type ReportScope } from './period.ts';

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
    'This year': '2027-01-01 2027-12-31',
  });
});

test('a week runs from Monday to Sunday', () => {
  expect(presetsOn('2027-01-10')['This week']).toBe('2027-01-04 2027-01-10');
  expect(presetsOn('2027-01-11')['This week']).toBe('2027-01-11 2027-01-17');
});

test('February has its leap day', () => {
  expect(presetsOn('2028-03-31')['Last month']).toBe('2028-02-01 2028-02-29');
});

test.each([
  ['2027-03-10', '2027-02-10T12:00:00.000Z'],
  ['2027-03-30', null],
  ['2027-04-02', null],
])('on %s, March is compared with February up to %s', (today, until) => {
  const march = { from: '2027-03-01', to: '2027-03-31', center: { timezone: 'UTC' } };
  const before = periodBefore({ ...march, now: `${today}T12:00:00.000Z` } as ReportScope);
  expect(before).toEqual({ from: '2027-02-01', to: '2027-02-28', until });
});

test('a leap year is compared with the year before, and no day more', () => {
  const year = { from: '2028-01-01', to: '2028-12-31', center: { timezone: 'UTC' } };
  expect(periodBefore({ ...year, now: '2028-01-10T12:00:00.000Z' } as ReportScope)).toEqual({
    from: '2027-01-01',
    to: '2027-12-31',
    until: '2027-01-10T12:00:00.000Z',
  });
});
