import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { searchTextFor, tripsNamedBy, tripsResembling } from './scanning.ts';
import { tidyCode } from './text.ts';
import { tripLink } from './tripLink.ts';

const trip = (code, unit_plate, status = 'assigned', day = '07') => {
  const time = `2027-01-${day}T16:00:00.000Z`;
  return { code, unit_plate, status, planned_load_at: time, status_since: time };
};

const yard = [
  trip('MTY-0900', 'ABC-123', 'departed'),
  trip('T-1042', 'ABC-123'),
  trip('T-1043', 'XYZ-987'),
  trip('MTY-1044', 'QBA-555'),
  trip('A/B 7', 'JKL-000'),
];

const codesFor = (scan, trips = yard) => tripsNamedBy(scan, 'MTY', trips).map(({ code }) => code);

describe('finding the trip that a scan names', () => {
  it.each([
    ['its QR code', 'outgate://trip/MTY/T-1042', 'T-1042'],
    ['a QR code with escapes', 'outgate://trip/MTY/A%2FB%207', 'A/B 7'],
    ['its code, however typed', ' t 1042\n', 'T-1042'],
    ['the number of a code that the server made', '1044', 'MTY-1044'],
    ['its plate', 'xyz987', 'T-1043'],
    ['a code under a Spanish layout', "t'1042", 'T-1042'],
    ['a code under a German layout', 'Tß1042', 'T-1042'],
    ['a code under a French layout', "T)&à'é", 'T-1042'],
    ['a link under a Spanish layout', "outgateÑ--trip-MTY-MTY'1044", 'MTY-1044'],
    ['a link under a Brazilian layout', 'outgateÇ;;trip;MTY;MTY-1044', 'MTY-1044'],
    ['a link under a German layout', 'outgateÖ--trip-MTZ-MTZß1044', 'MTY-1044'],
    ['a link under a French layout', "outgqteM!!trip!?TY!?TY)&à''", 'MTY-1044'],
    ['a link with Caps Lock on', 'OUTGATE://TRIP/mty/mty-1044', 'MTY-1044'],
    ['a link after a scanner’s prefix', ']Q1outgate://trip/MTY/T-1042', 'T-1042'],
    ['a code after a scanner’s prefix', ']C0T-1042', 'T-1042'],
    ['a number after a scanner’s prefix', ']C01044', 'MTY-1044'],
    ['a prefix under a Spanish layout', "+Q1outgateÑ--trip-MTY-MTY'1044", 'MTY-1044'],
    ['a prefix under a French layout', "$A&outgqteM!!trip!?TY!?TY)&à''", 'MTY-1044'],
    ['a link pasted with invisible marks', '\u200Eoutgate://trip/MTY/T-1042\u200B', 'T-1042'],
  ])('reads %s', (_, scan, code) => expect(codesFor(scan)).toEqual([code]));

  it.each([
    ['a web address', 'https://freight.example/T-1042'],
    ['another center’s link', 'outgate://trip/GDL/T-1042'],
    ['a link that holds a plate', 'outgate://trip/MTY/XYZ-987'],
    ['a broken escape', 'outgate://trip/MTY/%E0%A4%A'],
    ['part of a code', 'T-104'],
    ['part of a number', '044'],
    ['a plate with Y and Z the other way round', 'XZY-987'],
    ['a plate with A and Q the other way round', 'ABQ555'],
    ['only marks', '--'],
    ['nothing', ''],
  ])('finds no trip for %s', (_, scan) => expect(codesFor(scan)).toEqual([]));

  it('lists every match, open trips first and then the latest', () => {
    const trips = [...yard, trip('MTY-0950', 'ABC-123', 'cancelled', '08')];
    expect(codesFor('ABC-123', trips)).toEqual(['T-1042', 'MTY-0950', 'MTY-0900']);
  });

  it.each(['outgate://trip/MTY/R1-12', "outgateÑ--trip-MTY-R1'12", 'r1 12'])(
    'does not take %s for a code that is divided elsewhere',
    (scan) => {
      const other = trip('R11-2', 'AAA-111');
      expect(codesFor(scan, [other])).toEqual([]);
      expect(codesFor(scan, [other, trip('R1-12', 'BBB-222', 'cancelled')])).toEqual(['R1-12']);
    },
  );

  it('takes a pass for no code but its own', () => {
    const others = [trip('R1.12', 'AAA-111'), trip('R112', 'BBB-222')];
    expect(codesFor('outgate://trip/MTY/R1-12', others)).toEqual([]);
  });

  it('tells look-alike codes apart by their QR code, and lists both when typed', () => {
    const twins = [trip('T-1042', 'AAA-111'), trip('T1042', 'BBB-222')];
    expect(codesFor('outgate://trip/MTY/T1042', twins)).toEqual(['T1042']);
    expect(codesFor('T1042', twins)).toHaveLength(2);
  });

  it('finds any trip by its own QR code and by its own code', () => {
    const codes = fc.string({ unit: 'grapheme', minLength: 4, maxLength: 20 }).map(tidyCode);
    fc.assert(
      fc.property(codes.filter(Boolean), (code) => {
        const trips = [...yard, trip(code, 'NEW-001')];
        expect(codesFor(tripLink('MTY', code), trips)).toEqual([code]);
        expect(codesFor(code, trips)).toContain(code);
      }),
      { seed: 1 },
    );
  });
});

it('offers trips that resemble what is being typed, from two characters on', () => {
  const offered = (typed) => tripsResembling(typed, yard).map(({ code }) => code);
  expect(offered('104')).toEqual(['MTY-1044', 'T-1042', 'T-1043']);
  expect(offered('z-9')).toEqual(['T-1043']);
  expect(offered('1')).toEqual([]);
});

it('asks the server only for what could be one of the center’s trips', () => {
  expect(searchTextFor('outgate://trip/MTY/T-7777', 'MTY')).toBe('T-7777');
  expect(searchTextFor(']C0T-7777', 'MTY')).toBe('T-7777');
  expect(searchTextFor("t'7777", 'MTY')).toBe('t-7777');
  expect(searchTextFor('outgate://trip/GDL/T-7777', 'MTY')).toBeUndefined();
  expect(searchTextFor('http://a.example/1', 'MTY')).toBeUndefined();
});

it('finds a unit by the plate that was seen as well as the planned one', () => {
  const swapped = [{ ...trip('T-1', 'ABC-123'), seen: { unit_plate: 'XYZ-987' } }];
  expect([codesFor('abc123', swapped), codesFor('xyz 987', swapped)]).toEqual([['T-1'], ['T-1']]);
  expect(tripsResembling('z-98', swapped)).toEqual(swapped);
});
