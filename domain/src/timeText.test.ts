import { expect, test } from 'vitest';
import { dayText, localDay, momentText, waitText } from './timeText.ts';

const zone = 'America/Mexico_City';

test('the day is the center’s, and a plain date has no zone', () => {
  expect(localDay('2027-01-11T05:50:00.000Z', zone)).toBe('2027-01-10');
  expect(dayText('2027-01-07')).toBe('7 Jan 2027');
});

test.each([
  ['2027-01-07T06:05:00.000Z', '00:05'],
  ['2027-01-07T05:55:00.000Z', '6 Jan, 23:55'],
  ['2026-09-30T18:00:00.000Z', '30 Sep 2026, 12:00'],
])('%s is shown as %s', (instant, text) => {
  expect(momentText(instant, zone, '2027-01-07T20:00:00.000Z')).toBe(text);
});

test.each([
  [179, '179 min'],
  [180, '3 h 0 min'],
  [200, '3 h 20 min'],
  [1501, '25 h 1 min'],
])('a wait of %i minutes reads %s', (minutes, text) => {
  expect(waitText(minutes)).toBe(text);
});
