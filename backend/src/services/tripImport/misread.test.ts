import { dateDoubtIn, type ImportAnswers } from '@outgate/domain';
import { describe, expect, test } from 'vitest';
import { readList } from '../../../test/tripLists.ts';

const HEAD = 'Destino,Línea,Placas,Chofer';
const lines = (...rows: string[]) => rows.join('\n');
const pasted = (...rows: string[]) => lines(...rows).replaceAll(',', '\t');

/** A list with these last columns, and a trip for each set of their cells. */
const listWith = (headings: string, ...cells: string[]) =>
  lines(
    `${HEAD},${headings}`,
    ...cells.map((last, at) => `Tala,Rápidos,JAL-${100 + at},Inés,${last}`),
  );

/** One field of each row, or the row's problem. */
const read = async (field: string, list: string, answers?: ImportAnswers) =>
  (await readList(list, answers, 'UTC')).rows.map((row: any) => row.problem ?? row.trip[field]);

const timesIn = async (list: string, answers?: ImportAnswers) =>
  (await read('planned_load_at', list, answers)).map((time) => time.replace(':00.000Z', ''));

const naming = (text: string) => expect.stringContaining(text);

describe('one row never outvotes the rest', () => {
  const dated = (...dates: string[]) => listWith('Cita', ...dates.map((date) => `${date} 06:00`));
  const MISTYPED = dated('09/01/2027', '09/01/2027', '09/14/2027');

  test('the answer stands, and the row against it is to fix', async () => {
    expect(await timesIn(MISTYPED, { date_order: 'day_first' })).toEqual([
      '2027-01-09T06:00',
      '2027-01-09T06:00',
      'There is no such date as 09/14/2027 with the day first',
    ]);
  });

  test.each([
    ['lies days from the others', dated('02/03/2027', '02/03/2027', '02/20/2027')],
    ['would move the others far from today', dated('11/12/2026', '11/12/2026', '11/13/2026')],
  ])('with no answer, a lone proof that %s is asked about', async (_, list) => {
    await expect(readList(list)).rejects.toThrow('is ambiguous');
  });

  test.each([
    [dated('11/01/2027', '12/01/2027', '13/01/2027'), 'day_first'],
    [dated('02/03/2027', '02/20/2027', '02/20/2027'), 'month_first'],
    [dated('2027-03-02', '20/01/2027'), 'day_first'],
    [dated('2027-03-02'), null],
  ])('other lists settle their own order, and say which: %#', async (list, order) => {
    expect((await readList(list)).date_order).toBe(order);
  });

  test('an answer that most dates contradict is asked about, until it is confirmed', async () => {
    const list = dated('01/12/2027', '01/13/2027', '01/14/2027');
    expect(await readList(list, { date_order: 'day_first' }).catch(dateDoubtIn)).toMatchObject({
      written: '01/13/2027',
    });
    const [first] = await timesIn(list, { date_order: 'day_first', date_order_confirmed: true });
    expect(first).toBe('2027-12-01T06:00');
  });
});

describe('quotation marks', () => {
  const WHEN = '2027-01-20 06:00';
  const DITTO = naming('“"” is a placeholder');

  test.each([
    ['pasted', pasted],
    ['typed into a file', lines],
  ])('ditto marks swallow no row when %s', async (_, listOf) => {
    const list = listOf(
      `${HEAD},Cita`,
      `Tala,",JAL-100,Inés,${WHEN}`,
      `Ameca,Rápidos,JAL-101,Leo,${WHEN}`,
      '',
      `Cocula,",JAL-102,Eva,${WHEN}`,
      `",",JAL-103,Paz,${WHEN}`,
      `Sayula,Rápidos,JAL-104,Luz,${WHEN}`,
    );
    expect(await read('unit_plate', list)).toEqual([DITTO, 'JAL-101', DITTO, DITTO, 'JAL-104']);
  });

  test('a clipboard’s are text, except around a cell with a line break', async () => {
    const list = pasted(
      `${HEAD},Cita,Notas`,
      `Tala,"El Rayo" Cargas,JAL-100,Inés,${WHEN},"Puerta 2\nTubos de 6"""`,
      `Ameca,Rápidos,JAL-101,Leo,${WHEN},"urgente`,
      `Cocula,Rápidos,JAL-102,Eva,${WHEN},Tarima de 48"`,
    );
    expect(await read('notes', list)).toEqual([
      'Puerta 2\nTubos de 6"',
      '"urgente',
      'Tarima de 48"',
    ]);
    expect((await read('carrier', list))[0]).toBe('"El Rayo" Cargas');
  });
});

test('a first row with no readable time is not taken for headings', async () => {
  const list = lines('Tala,Rápidos,JAL-100,Inés,TBD', 'Ameca,Rápidos,JAL-101,Leo,2027-01-20 06:00');
  expect((await readList(list)).rows.map(({ line }) => line)).toEqual([1, 2]);
});

describe('several columns of dates or times', () => {
  test.each([
    ['Fecha de carga,Slot,Hora', '2027-01-20,06:00,21:40'],
    ['Fecha de carga,Slot,Hora', '2027-01-20,060000,214012'],
    ['Fecha de carga,Creado,Hora', '2027-01-20,2027-01-05,21:40'],
    ['Date,Ship date,Time', '2027-01-05,2027-01-20,06:00'],
    ['Fecha,Salida', '2027-01-05 21:40,2027-01-20 06:00'],
    ['Pickup date,Begins', '2027-01-20 00:00:00,6:00 AM'],
  ])('%s is asked about', async (headings, cells) => {
    expect(await timesIn(listWith(headings, cells))).toEqual([
      naming('Several hold dates or times'),
    ]);
  });

  test.each([
    ['Fecha de carga,Hora de carga,Salida', '2027-01-20,06:00,2027-01-20 09:00'],
    ['Fecha,Hora,Fecha de entrega,Hora de entrega', '2027-01-20,06:00,2027-01-21,09:00'],
    ['Fecha,Hora,Kilos,Pedido,Metros,Andén', '2027-01-20,06:00,1230,46410,12.50,4A'],
  ])('%s is not', async (headings, cells) => {
    expect(await timesIn(listWith(headings, cells))).toEqual(['2027-01-20T06:00']);
  });
});

describe('midnight', () => {
  const NO_TIME = naming('has no time of day');

  test('is padding when every date has it, or beside a blank time', async () => {
    const padded = '2027-01-20 00:00:00';
    expect(await timesIn(listWith('Cita', padded, padded))).toEqual([NO_TIME, NO_TIME]);
    expect(await timesIn(listWith('Fecha,Hora', `${padded},00:00`, `${padded},`))).toEqual([
      '2027-01-20T00:00',
      NO_TIME,
    ]);
    expect(await timesIn(listWith('Fecha,Hora', `${padded},`))).toEqual([NO_TIME]);
  });

  test('is a time among other times', async () => {
    const list = listWith('Cita', '2027-01-20 00:00', '2027-01-20 02:00');
    expect(await timesIn(list)).toEqual(['2027-01-20T00:00', '2027-01-20T02:00']);
  });
});

describe('rows that divide a list by day', () => {
  const [head, first, second] = listWith('Hora', '06:00', '07:00').split('\n') as [
    string,
    string,
    string,
  ];
  const day = '2027-01-18';

  test.each([
    ['LUNES', 'Miércoles'],
    ['Mon 18', 'Wed 20'],
    ['Turno del lunes', 'Turno del miércoles'],
    ['18/01/2027', 'Fecha:,20/01'],
    ['Salidas del 18 de enero de 2027', 'Salidas del miércoles 20 de enero'],
  ])('%s and %s date the rows beneath them', async (monday, wednesday) => {
    for (const list of [
      lines(head, monday, first, wednesday, second),
      lines(monday, head, first, wednesday, head, second),
    ]) {
      expect(await timesIn(list, { day })).toEqual(['2027-01-18T06:00', '2027-01-20T07:00']);
    }
  });

  test('weekdays need the first day, and dates do not', async () => {
    expect((await readList(lines(head, 'Lunes', first))).undated).toBe(true);
    expect((await readList(lines(head, '2027-01-18', first))).undated).toBe(false);
  });

  test.each(['Segunda vuelta', 'Santo Domingo', 'Viña del Mar'])(
    '%s is only a subtitle',
    async (text) => {
      expect(await timesIn(lines(head, text, first), { day: '2027-01-20' })).toEqual([
        '2027-01-20T06:00',
      ]);
    },
  );

  test.each(['Zona 5 de Mayo', 'Lunes 20'])('%s leaves the day in doubt', async (text) => {
    expect(await timesIn(lines(head, text, first), { day })).toEqual([
      naming(`Which day is “${text}”`),
    ]);
  });
});

describe('merged cells', () => {
  test('blanks take the value above only when the person says so, and never a plate', async () => {
    const list = lines(
      listWith('Fecha,Hora', '2027-01-20,06:00'),
      'Ameca,,JAL-200,Leo,,07:00',
      ',,,Eva,,08:00',
    );
    expect((await readList(list)).has_blanks).toBe(true);
    expect((await timesIn(list))[1]).toContain('merged with the one above');
    expect(await timesIn(list, { fill_down: true })).toEqual([
      '2027-01-20T06:00',
      '2027-01-20T07:00',
      'Plate is required',
    ]);
  });

  test.each([
    ['Destino,Línea,Placas,,Chofer,Entrega,,Carga,', ',,Caja,Tracto,,Fecha,Hora,Fecha,Hora'],
    [',,Placas,,,Entrega,,Carga,', 'Destino,Línea,Caja,Tracto,Chofer,Fecha,Hora,Fecha,Hora'],
  ])('headings can run over two rows: %s', async (...head) => {
    const list = lines(
      ...head,
      'Tala,Rápidos,CAJ-900,JAL-100,Inés,2027-01-21,09:00,2027-01-20,06:00',
    );
    expect((await readList(list, {}, 'UTC')).rows).toMatchObject([
      {
        trip: {
          unit_plate: 'JAL-100',
          trailer_no: 'CAJ-900',
          planned_load_at: '2027-01-20T06:00:00.000Z',
        },
      },
    ]);
  });
});

test.each([
  ['Fecha', 'mar 19', naming('could be in March, or Tuesday 19 Jan')],
  ['Fecha', 'mar. 19/01', '2027-01-19T06:00'],
  ['Fecha', 'mar 01/26', '2027-01-26T06:00'],
  ['Fecha', 'Mar 19 ene 2027', '2027-01-19T06:00'],
  ['Fecha', 'mar 18', '2027-03-18T06:00'],
  ['Fecha', '19 mar', '2027-03-19T06:00'],
  ['Date', 'Mar 19', '2027-03-19T06:00'],
])('under %s, “%s” is March only if it is no Tuesday', async (heading, date, time) => {
  expect(await timesIn(listWith(`${heading},Hora`, `${date},06:00`))).toEqual([time]);
});

describe('a column of times', () => {
  const onThe20th = (...times: string[]) =>
    timesIn(listWith('Fecha,Hora', ...times.map((time) => `2027-01-20,${time}`)));

  test.each([
    '02:15 +1',
    '02:15+01',
    '02:15:00 +1',
    '2:15 AM (+1)',
    '06:00:00-08:00',
    '23:00:00-01:00',
  ])('%s is no time in another zone', async (time) =>
    expect(await onThe20th(time)).toEqual([naming(`“${time}”`)]),
  );

  test.each([
    '061500',
    '1900-01-01 06:15:00',
    '1/0/1900 6:15',
    '31/12/1899 06:15',
    '1970-01-01T06:15:00',
    '0001-01-01 06:15:00',
    '2000-01-01 06:15',
    '1/1/04 6:15 AM',
    '07:15:00+01',
  ])('%s is a quarter past six', async (time) => {
    expect(await onThe20th(time)).toEqual(['2027-01-20T06:15']);
  });

  test('a zero date on some rows alone may mean the next day', async () => {
    expect((await onThe20th('23:00', '01/01/1900 01:30'))[1]).toContain('or the next');
  });
});

test.each([
  '<table><tr><td>Destino</td></tr></table>',
  '<?xml version="1.0"?>\n<Workbook><Row/></Workbook>',
  'MIME-Version: 1.0\n\n<html>',
])('markup saved as a workbook is called one: %#', async (file) => {
  await expect(readList(file)).rejects.toThrow('This file is a workbook');
});

describe('placeholders', () => {
  const LIST = listWith('Cita', '2027-01-20 06:00');

  test.each([
    ...['0', '123', '(blank)', '(vazio)', '<TBD>', '#'].map((cell) => ['Inés', cell]),
    ...['SIN PLACAS', 'T.B.D.', 'XXX-XXX', '000000', 'PORASIGNAR'].map((cell) => ['JAL-100', cell]),
    ['Tala', '2041'],
  ])('in place of %s, %s is one', async (value, cell) => {
    expect(await timesIn(LIST.replace(value, cell))).toEqual([
      naming(`“${cell}” is a placeholder`),
    ]);
  });

  test('a plate of letters is none, and nor is a store’s number', async () => {
    expect(await read('unit_plate', LIST.replace('JAL-100', 'Big Rig'))).toEqual(['BIGRIG']);
    const toStore = LIST.replace('Destino', 'Tienda').replace('Tala', '2041');
    expect(await read('destination', toStore)).toEqual(['2041']);
  });
});

test.each(['Remolque 1,Remolque 2', 'Caja,Caja', 'Trailer,Trailer2'])(
  '%s are joined',
  async (headings) => {
    const list = listWith(
      `Cita,${headings}`,
      '2027-01-20 06:00,R-7,R-8',
      '2027-01-20 06:00,R-9,N/A',
    );
    expect(await read('trailer_no', list)).toEqual(['R-7 / R-8', 'R-9']);
  },
);

test('a cell past the longest field is refused unread, and only where its column is used', async () => {
  // Putting this many accents in order would take minutes.
  const heap = `a${'\u0301\u0323'.repeat(240_000)}`;
  const list = listWith(
    'Cita,Notas,Extra',
    `2027-01-20 06:00,${heap},`,
    `2027-01-20 06:00,,${heap}`,
  );
  expect(await timesIn(list)).toEqual([
    'Notes can have at most 2,000 characters',
    '2027-01-20T06:00',
  ]);
});

test('a driver’s phone that is missing or destroyed leaves the trip without one', async () => {
  const cells = ['+52 33 0155 1000', 'N/A', '5.23302E+11', '#NAME?'];
  const list = listWith('Cita,Tel. chofer', ...cells.map((cell) => `2027-01-20 06:00,${cell}`));
  expect(await read('driver_phone', list)).toEqual(['+52 33 0155 1000', null, null, null]);
});
