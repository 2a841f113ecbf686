import { afterEach, describe, expect, it } from 'vitest';
import { DAY, MINUTE, instantAt } from './time.ts';
import { instantShowing, loadTimeZones, timeZoneTablesOf, wallClockAt } from './timeZones.ts';

const NOW = '2027-01-07T18:00:00.000Z';
const JUAREZ = 'America/Ciudad_Juarez';

const tableOf = (timezone) => timeZoneTablesOf([{ timezone }], NOW)[timezone];

afterEach(() => loadTimeZones({}));

describe('a table of clock changes', () => {
  it('ends where Monterrey gave up summer time', () => {
    const table = tableOf('America/Monterrey');
    expect([table[0], ...table.slice(-2)]).toEqual([
      { at: '2017-01-01T00:00:00.000Z', offset_minutes: -360 },
      { at: '2022-04-03T08:00:00.000Z', offset_minutes: -300 },
      { at: '2022-10-30T07:00:00.000Z', offset_minutes: -360 },
    ]);
  });

  it.each([JUAREZ, 'Australia/Lord_Howe', 'Africa/Casablanca', 'Asia/Kathmandu', 'UTC'])(
    'tells the time in %s as Intl does, across its years and at each change',
    (timeZone) => {
      const table = tableOf(timeZone);
      loadTimeZones({ 'Unknown/Here': table });
      const intl = new Intl.DateTimeFormat('sv', {
        timeZone,
        dateStyle: 'short',
        timeStyle: 'short',
      });
      const times = [
        ...table.flatMap(({ at }) => [Date.parse(at) - 1, Date.parse(at)]),
        ...Array.from(
          { length: 690 },
          (_, step) => Date.UTC(2017) + step * (11 * DAY + 97 * MINUTE),
        ),
      ];
      expect(times.map((time) => wallClockAt(instantAt(time), 'Unknown/Here'))).toEqual(
        times.map((time) => intl.format(time).replace(' ', 'T')),
      );
    },
  );

  it('overrules the built-in zone data', () => {
    loadTimeZones({ [JUAREZ]: [{ at: NOW, offset_minutes: -300 }] });
    expect(wallClockAt(NOW, JUAREZ)).toBe('2027-01-07T13:00');
  });
});

describe('the instant that a wall clock shows', () => {
  it.each([
    ['in winter', '2027-01-07T11:00', NOW, '2027-01-07T18:00'],
    ['just after a change', '2027-03-14T03:00', NOW, '2027-03-14T09:00'],
    ['in the skipped hour', '2027-03-14T02:30', NOW, '2027-03-14T09:30'],
    ['in a repeated hour to come', '2027-11-07T01:30', NOW, '2027-11-07T07:30'],
    ['once passed twice', '2027-11-07T01:20', '2027-11-07T08:30:00.000Z', '2027-11-07T08:20'],
    ['once passed once', '2027-11-07T01:50', '2027-11-07T08:30:00.000Z', '2027-11-07T07:50'],
  ])('is found %s', (_, wallClock, now, instant) => {
    expect(instantShowing(wallClock, JUAREZ, now)).toBe(`${instant}:00.000Z`);
  });

  it('keeps a half-typed year', () => {
    const typed = '0002-01-07T11:00';
    expect(wallClockAt(instantShowing(typed, JUAREZ, NOW), JUAREZ)).toBe(typed);
  });
});
