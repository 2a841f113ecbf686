import { dateDoubtIn, type ImportAnswers } from '@outgate/domain';
import { describe, expect, test } from 'vitest';
import { readList } from '../../../test/tripLists.ts';

/** Each row's instant in UTC, to the minute, or its problem. A tab parts a date from its time. */
const timesOf = async (
  cells: string[],
  {
    heading = 'Appointment',
    timezone,
    ...answers
  }: ImportAnswers & { heading?: string; timezone?: string } = {},
) => {
  const rows = cells.map((cell, at) => `Colima\tRápidos\tJAL-${100 + at}\tInés\t${cell}`);
  const list = [`Destination\tCarrier\tPlate\tDriver\t${heading}`, ...rows].join('\n');
  return (await readList(list, answers, timezone)).rows.map((row) =>
    row.outcome === 'invalid' ? row.problem : row.trip.planned_load_at.slice(0, 16),
  );
};

describe('one cell', () => {
  test.each([
    '2027-02-16 14:30',
    '2027-02-16T14:30',
    '2027/2/16 14:30:00',
    '2027-Feb-16 14:30',
    '20270216 1430',
    '16/02/2027 14:30',
    '16.02.2027, 14.30',
    '16-02-27 14h30',
    '16–02–2027 14:30 hrs.',
    '16/02/2027 02:30 p. m.',
    '2/16/27 2:30 PM',
    '2/16/2027 2:30:00\u202Fpm',
    '2/16 2:30p',
    '14:30 16/02/2027',
    '16 Feb 2027 14:30',
    '16-feb-27 14:30',
    '16-Feb 14:30',
    '16 Feb 02:30 pm',
    '16FEB27 1430',
    'February 16th, 2027 at 2:30 PM',
    'Tue, Feb 16, 2027 2:30 PM',
    'martes, 16 de febrero de 2027 a las 14:30',
    'mar. 16/02/2027 14:30',
    'terça-feira, 16 de fev. de 2027 às 14h30',
    '46434.6041666667',
    '46434,6042',
    '2027-02-16T20:30:00.000Z',
    '2027-02-16T15:30-05:00',
    '2027-02-16 15:30:00-05',
    '2027-02-17 02:00 +05:30',
    '16/02/2027 20:30 UTC',
    '16/02/2027 17:30 GMT-3',
  ])('%s is half past two on 16 February', async (cell) => {
    expect(await timesOf([cell])).toEqual(['2027-02-16T20:30']);
  });

  test.each([
    ['2027-02-16 12:00 AM', '2027-02-16T06:00'],
    ['2027-02-16 12:15 p.m.', '2027-02-16T18:15'],
    ['2027-02-16 8am', '2027-02-16T14:00'],
    ['16 feb 10 am', '2027-02-16T16:00'],
    ['16 feb 2027 8h', '2027-02-16T14:00'],
    ['2027-02-16 00:00', '2027-02-16T06:00'],
    ['2027-02-16 24:00', '2027-02-17T06:00'],
    ['46434.25', '2027-02-16T12:00'],
    ['30-dic 08:00', '2026-12-30T14:00'],
  ])('%s is %s in UTC', async (cell, instant) => {
    expect(await timesOf([cell])).toEqual([instant]);
  });

  test.each([
    ['', 'Planned loading time is required'],
    ['2027-02-30 08:00', 'There is no such date as 2027-02-30'],
    ['27-02-16 08:00', 'There is no such date as 27-02-16'],
    ['2027-02-16', 'has no time of day'],
    ['46434', 'has no time of day'],
    ['1999-02-16 08:00', 'must be between the years 2000 and 2199'],
    ...[
      'tomorrow 08:00',
      '2027-02-16 08:00-10:00',
      '2027-02-16 25:00',
      '2027-02-16 08:61',
      '2027-02-16 14:30 AM',
      '2027-02-16 8',
      '2027-02-16 08:00 CST',
      '46434.33',
      '90210.5',
    ].map((cell) => [cell, `“${cell}” is not one date or time`]),
  ])('“%s” is refused: %s', async (cell, problem) => {
    expect(await timesOf([cell, '2027-02-16 14:30'])).toEqual([
      expect.stringContaining(problem),
      '2027-02-16T20:30',
    ]);
  });
});

describe('a date and a time apart', () => {
  const heading = 'Fecha\tHora';

  test.each([
    '16/02/2027\t14:30',
    '2027-02-16 00:00:00\t2:30 PM',
    '16-feb\t1430',
    '46434\t0.604166667',
    '2027-02-16\t30/12/1899 14:30:00',
  ])('%j', async (cells) => {
    expect(await timesOf([cells], { heading })).toEqual(['2027-02-16T20:30']);
  });

  test('AM and PM in a column of their own still count', async () => {
    expect(
      await timesOf(['2/16/27\t2:30\tPM', '2/16/27\t8:00\tAM'], { heading: 'Date\tTime\t' }),
    ).toEqual(['2027-02-16T20:30', '2027-02-16T14:00']);
  });

  test('a row with half of its time is refused, not filled in from the row above', async () => {
    expect(await timesOf(['2027-02-16\t', '\t09:00'], { heading, day: '2027-02-16' })).toEqual([
      'Planned loading time “2027-02-16” has no time of day',
      expect.stringContaining('Planned loading time “09:00” has no date'),
    ]);
  });

  test('two columns that disagree are refused', async () => {
    expect(await timesOf(['2027-02-16 07:12\t14:30'], { heading })).toEqual([
      '“2027-02-16 07:12 14:30” gives two different loading times',
    ]);
  });

  test('a list with only times takes its day from the person', async () => {
    expect(await timesOf(['14:30'], { heading: 'Hora' })).toEqual([
      'Planned loading time “14:30” has no date',
    ]);
    expect(await timesOf(['14:30'], { heading: 'Hora', day: '2027-02-16' })).toEqual([
      '2027-02-16T20:30',
    ]);
  });
});

describe('day or month first', () => {
  const doubtOver = (cells: string[]) => timesOf(cells).catch(dateDoubtIn);

  test('with no date that settles it, the person is asked', async () => {
    const cells = ['02/02/2027 08:00', '05/02/2027 08:00'];
    await expect(timesOf(cells)).rejects.toThrow(
      'The date 05/02/2027 on line 3 is ambiguous: 5 February or May 2?',
    );
    expect(await doubtOver(cells)).toEqual({
      written: '05/02/2027',
      day_first: '5 February',
      month_first: 'May 2',
    });
    expect((await timesOf(cells, { date_order: 'day_first' }))[1]).toBe('2027-02-05T14:00');
    expect((await timesOf(cells, { date_order: 'month_first' }))[1]).toBe('2027-05-02T14:00');
  });

  test('a date that is the same either way asks nothing', async () => {
    expect(await timesOf(['02/02/2027 08:00'])).toEqual(['2027-02-02T14:00']);
  });

  test('a list that mixes the two is asked about, and the rows of the other order are refused', async () => {
    const cells = ['16/02/2027 08:00', '02/17/2027 08:00'];
    expect(await doubtOver(cells)).toMatchObject({
      day_first: '16 February',
      month_first: 'a mistake',
    });
    expect(await timesOf(cells, { date_order: 'day_first' })).toEqual([
      '2027-02-16T14:00',
      'There is no such date as 02/17/2027 with the day first',
    ]);
  });
});

describe('zones', () => {
  test('times around a change of the clocks are right, and those within it are refused', async () => {
    const cells = [
      '03-14 01:30',
      '03-14 02:30',
      '03-14 03:30',
      '11-07 00:30',
      '11-07 01:30',
      '11-07 02:00',
    ];
    expect(
      await timesOf(
        cells.map((cell) => `2027-${cell}`),
        { timezone: 'America/Tijuana' },
      ),
    ).toEqual([
      '2027-03-14T09:30',
      '02:30 on 14 Mar 2027 is skipped, as the clocks go forward. Choose another time',
      '2027-03-14T10:30',
      '2027-11-07T07:30',
      '01:30 on 7 Nov 2027 comes twice, as the clocks go back. Choose another time',
      '2027-11-07T10:00',
    ]);
  });

  test('a zone in the heading outranks the center’s', async () => {
    expect(await timesOf(['2027-02-16 20:30'], { heading: 'Pickup time (UTC)' })).toEqual([
      '2027-02-16T20:30',
    ]);
    expect(await timesOf(['2027-02-16 17:30'], { heading: 'Horário (GMT-3)' })).toEqual([
      '2027-02-16T20:30',
    ]);
  });

  test('so does a column of zones', async () => {
    const cells = ['Asia/Kolkata', '', 'CST', 'Mars/Olympus'].map(
      (zone) => `2027-02-16 14:30\t${zone}`,
    );
    expect(await timesOf(cells, { heading: 'Appt\tTime zone' })).toEqual([
      '2027-02-16T09:00',
      '2027-02-16T20:30',
      'Time zone “CST” must be written like America/Chicago',
      'Time zone “Mars/Olympus” must be written like America/Chicago',
    ]);
  });
});
