import { CODE_PAGES, type ImportAnswers } from '@outgate/domain';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { readList } from '../../../test/tripLists.ts';

const TRIPS = [
  {
    id: null,
    code: 'GDL-0710',
    destination: 'Mazatlán',
    carrier: 'Rápidos Cañedo',
    unit_plate: '61-RT-9K',
    trailer_no: '0082',
    driver_name: 'Inés Ibáñez',
    driver_phone: null,
    planned_load_at: '2027-02-05T13:00:00.000Z',
    notes: null,
  },
  {
    id: null,
    code: 'GDL-0711',
    destination: 'Nogales, AZ',
    carrier: 'Saguaro Lines',
    unit_plate: 'AZ70551',
    trailer_no: null,
    driver_name: 'Pat O’Hara',
    driver_phone: null,
    planned_load_at: '2027-02-17T04:45:00.000Z',
    notes: 'Frozen – hold at -18 °C',
  },
];

const HEAD = 'Trip,Destination,Carrier,Plate,Driver,Appointment';
const rowOf = (code: string, plate = 'JAL-100') =>
  `${code},Colima,Rápidos,${plate},Inés,2027-02-16 08:00`;
const lines = (...rows: string[]) => rows.join('\n');

const tripsIn = async (list: string | Uint8Array, answers?: ImportAnswers) =>
  (await readList(list, answers)).rows.map((row) =>
    row.outcome === 'invalid' ? row.problem : row.trip,
  );

const verdictsOn = async (list: string) =>
  (await readList(list)).rows.map(
    (row) => `${row.line} ${row.outcome === 'invalid' ? row.problem : row.outcome}`,
  );

const fieldsOf = async (list: string) => (await readList(list)).columns.map(({ field }) => field);

describe('the same two trips', () => {
  test('from a program', async () => {
    const list = lines(
      'code,destination,carrier,unit_plate,trailer_no,driver_name,planned_load_at,notes',
      'GDL-0710,Mazatlán,Rápidos Cañedo,61-RT-9K,0082,Inés Ibáñez,2027-02-05 07:00,',
      'GDL-0711,"Nogales, AZ",Saguaro Lines,AZ70551,,Pat O’Hara,2027-02-16 22:45,Frozen – hold at -18 °C',
    );
    expect(await tripsIn(list)).toEqual(TRIPS);
  });

  test('from Excel in Spanish, with titles and columns that are none of ours', async () => {
    const list = [
      'SALIDAS DE LA SEMANA;;;;;;;;;',
      ';;;;;;;;;',
      'No. de Viaje;Destino;Fletera;Unidad;"Placas\ntractor";Remolque;Chofer;Cita de carga;Cita de entrega;Notas',
      'gdl-0710;Mazatlán;Rápidos  Cañedo;TR-2040;61-rt-9k;0082;Inés Ibáñez ;05/02/2027 07:00 a. m.;06/02/2027 09:00 a. m.;',
      ';;;;;;;;;',
      'GDL–0711;Nogales, AZ;Saguaro Lines;TR-2041;AZ 70551;N/A;Pat O’Hara;16/02/2027 10:45 p. m.;18/02/2027 01:00 p. m.;Frozen – hold at -18 °C',
    ].join('\r\n');
    const { rows, columns } = await readList(iconv.encode(list, 'windows-1252'), {
      date_order: 'day_first',
    });
    expect(rows).toEqual([
      { line: 4, outcome: 'new', trip: TRIPS[0] },
      { line: 6, outcome: 'new', trip: TRIPS[1] },
    ]);
    expect(columns.filter(({ field }) => !field).map(({ heading }) => heading)).toEqual([
      'Unidad',
      'Cita de entrega',
    ]);
  });

  const PASTED = lines(
    'GDL-0710\tMazatlán\tRápidos Cañedo\t61-RT-9K\t="0082"\tInés\u00A0Ibáñez\t2/5/27\t7:00 AM\t',
    'GDL-0711\tNogales, AZ\tSaguaro Lines\tAZ70551\u200B\t-\tPat O’Hara\t2/16/27\t10:45 PM\tFrozen – hold at -18 °C',
  );

  test('pasted in the United States', async () => {
    expect(
      await tripsIn(
        lines(
          'Shipment ID\tConsignee\tCarrier\tLicense Plate\tTrailer\tDriver\tPickup Date\tPickup Time\tRemarks',
          PASTED,
        ),
        { date_order: 'month_first' },
      ),
    ).toEqual(TRIPS);
  });

  test.each([
    ['no headings', ''],
    [
      'headings in another language',
      'Fahrt\tZiel\tSpedition\tKennzeichen\tAnhänger\tFahrer\tDatum\tUhrzeit\tHinweis\n',
    ],
  ])('pasted with %s, once the person has named the columns', async (_, head) => {
    expect((await tripsIn(head + PASTED))[0]).toBe(
      'No column was found for Destination, Carrier, Plate, Driver name, Planned loading time',
    );
    expect(
      await tripsIn(head + PASTED, {
        date_order: 'month_first',
        columns: [
          'code',
          'destination',
          'carrier',
          'unit_plate',
          'trailer_no',
          'driver_name',
          'planned_load_at',
          'planned_load_at',
          'notes',
        ],
      }),
    ).toEqual(TRIPS);
  });
});

describe('columns', () => {
  test('the surest heading wins', async () => {
    const list = lines(
      'Cliente,Destino,Línea,Placas,Chofer,Fecha,Cita de carga',
      'Súper Sol,Colima,Rápidos,JAL-100,Inés,2027-02-01,2027-02-16 08:00',
    );
    expect(await fieldsOf(list)).toEqual([
      null,
      'destination',
      'carrier',
      'unit_plate',
      'driver_name',
      null,
      'planned_load_at',
    ]);
  });

  test('between two that are alike, the person chooses', async () => {
    const list = lines(
      'Destino,Línea,Placas,Placas,Chofer,Cita',
      'Colima,Rápidos,CAJ-900,JAL-100,Inés,2027-02-16 08:00',
    );
    expect(await tripsIn(list)).toEqual(['No column was found for Plate']);
  });

  test('columns of notes that are equally likely are all kept', async () => {
    const list = lines(`${HEAD},Comments,Remarks`, `${rowOf('A-01')},Gate 2,Ask for Leo`);
    expect(await tripsIn(list)).toMatchObject([{ notes: 'Gate 2\nAsk for Leo' }]);
  });

  test('a field cannot be read from two columns', async () => {
    await expect(
      readList(lines(HEAD, rowOf('A-01')), { columns: ['carrier', 'carrier'] }),
    ).rejects.toThrow('Too many columns are read as Carrier');
  });
});

describe('rows', () => {
  test('a time that was copied with a chat’s invisible marks is read', async () => {
    const marked = rowOf('GDL-0712').replace(/2027.*/, '\u2066$&\u2069');
    expect(await verdictsOn(lines(HEAD, marked))).toEqual(['2 new']);
  });

  test('each bad one says why, and the good ones stand', async () => {
    const list = lines(
      HEAD,
      rowOf('A-01'),
      rowOf('A-02', 'PENDIENTE'),
      rowOf('a-01', 'JAL-200'),
      rowOf('A-0000000000000000004'),
      rowOf('A-05', 'J1'),
      rowOf('1.23457E+11'),
      'A-07,Colima,Rápidos,JAL-100,Por asignar,2027-02-16 08:00',
      'A-08,#N/A,Rápidos,JAL-100,Inés,2027-02-16 08:00',
      'A-09,Colima,,JAL-100,Inés,2027-02-16 08:00',
      'A-10,Colima,R\uFFFDpidos,JAL-100,Inés,2027-02-16 08:00',
      'A-11',
      rowOf('', 'jal 100'),
      rowOf('TBD', 'JAL-300'),
      rowOf('TBD', 'JAL-400'),
    );
    expect(await verdictsOn(list)).toEqual([
      '2 new',
      '3 Plate “PENDIENTE” is a placeholder',
      '4 Repeats the trip code of line 2',
      '5 Trip code must be 4 to 20 characters',
      '6 Plate must be 5 to 10 letters, digits or hyphens',
      '7 Trip code “1.23457E+11” lost its digits. Format the column as text',
      '8 Driver name “Por asignar” is a placeholder',
      '9 Destination “#N/A” is a spreadsheet error',
      expect.stringContaining('10 Carrier is required'),
      '11 Carrier “R\uFFFDpidos” has a damaged letter. Type it again',
      expect.stringContaining('12 Planned loading time is required'),
      '13 Repeats the plate, destination and time of line 2',
      '14 new',
      '15 new',
    ]);
  });

  test('a garbled accent is refused, and a real one that looks like it is not', async () => {
    const to = (place: string, at: number) => rowOf(`A-0${at}`).replace('Colima', place);
    const garbled = ['León', 'Bajío', 'PEÑA'].map((place) =>
      iconv.decode(Buffer.from(place), 'windows-1252'),
    );
    const { rows } = await readList(lines(HEAD, ...[...garbled, 'SÃO JOÃO'].map(to)));
    expect(rows.map(({ outcome }) => outcome)).toEqual(['invalid', 'invalid', 'invalid', 'new']);
  });

  test.each(['utf-8', 'windows-1252'])('one accent amid prose survives %s', async (encoding) => {
    const note = 'Entregar en la puerta de la tienda con el sello de la carga. '.repeat(5);
    const list = lines(`${HEAD},Notes`, `${rowOf('A-01').replace('Inés', 'Ana')},${note}`);
    expect(await tripsIn(iconv.encode(list, encoding))).toMatchObject([{ carrier: 'Rápidos' }]);
  });

  test('a list saved for MS-DOS keeps its accents', async () => {
    const list = iconv.encode(lines(HEAD, rowOf('A-01')), 'cp850');
    expect(await tripsIn(list)).toMatchObject([{ carrier: 'Rápidos', driver_name: 'Inés' }]);
  });

  test.each(CODE_PAGES)('a list saved as %s offers its right spelling', async (encoding) => {
    const list = iconv.encode(lines(HEAD, rowOf('A-01')), encoding);
    const { spellings } = (await readList(list)).encoding_doubt!;
    expect(CODE_PAGES.filter((page) => spellings[page] === 'Rápidos')).toEqual([encoding]);
    expect(await readList(list, { encoding })).toMatchObject({
      encoding_doubt: { read_as: encoding, spellings },
      rows: [{ trip: { carrier: 'Rápidos', driver_name: 'Inés' } }],
    });
  });

  test.each([
    ['utf-8', 'Inés'],
    ['utf-16', 'Inés'],
    ['macintosh', 'Ana'],
  ])('a list in %s that names %s has one reading, whatever the answer', async (saved, name) => {
    const list = lines(HEAD, `A-01,Colima,Fletes,JAL-100,${name},2027-02-16 08:00`);
    expect(await readList(iconv.encode(list, saved), { encoding: 'cp850' })).toMatchObject({
      encoding_doubt: null,
      rows: [{ trip: { driver_name: name } }],
    });
  });

  test.each(['utf-8', 'windows-1252'])(
    'typographic marks are no damage in %s',
    async (encoding) => {
      const notes = 'O’Hara’s load—no stacking… Tepic–Colima “¡Frío!” £40';
      const list = lines(`${HEAD},Notes`, `${rowOf('A-01')},${notes}`);
      expect(await tripsIn(iconv.encode(list, encoding))).toMatchObject([{ notes }]);
    },
  );

  test('an unquoted comma never shifts a name into the next field', async () => {
    const list = lines(
      'Plate,Appt,Destination,Carrier,Driver,Notes',
      'JAL-100,2027-02-16 08:00,Colima,Rápidos,Inés,',
      'JAL-200,2027-02-16 08:00,Nogales, AZ,Saguaro,Pat,',
    );
    expect(await verdictsOn(list)).toEqual([
      '2 new',
      expect.stringContaining('3 This row has more cells'),
    ]);
  });

  test('titles, totals and repeated headings are left out, and named', async () => {
    const list = lines(
      'Loading plan',
      '',
      HEAD,
      '---,---,---,---,---,---',
      'Morning shift',
      rowOf('A-01'),
      'Subtotal,,,1 trip,,',
      HEAD,
      'A-02,Total Wine,Total Freight,JAL-100,Inés,2027-02-16 09:00',
      ',TOTAL DE VIAJES:,2,,,',
    );
    expect(await verdictsOn(list)).toEqual(['6 new', '9 new']);
    expect((await readList(list)).skipped_lines).toEqual([1, 4, 5, 7, 8, 10]);
  });

  test.each(['Date:,2027-02-15,Carrier:,Rápidos,City:,Colima', 'Printed,2027-02-15,by,Leo,page,1'])(
    'the title %s is neither the header nor a trip',
    async (title) => {
      expect(await verdictsOn(lines(title, HEAD, rowOf('A-01')))).toEqual(['3 new']);
    },
  );

  test('a note of several lines is one row', async () => {
    const list = lines(
      `${HEAD},Notes`,
      `${rowOf('A-01')},"Gate 2\n\nAsk for Leo"`,
      '',
      rowOf('A-02'),
    );
    expect(await verdictsOn(list)).toEqual(['2 new', '4 new']);
    expect((await tripsIn(list))[0]).toMatchObject({ notes: 'Gate 2\n\nAsk for Leo' });
  });
});

describe('a file that is refused whole', () => {
  const manyRows = (count: number) =>
    lines(HEAD, ...Array.from({ length: count }, (_, at) => rowOf(`A-${at + 10}`)));

  test.each([
    ['nothing', '', 'The list is empty'],
    ['blank lines', ' \r\n\r\n', 'The list is empty'],
    ['headings alone', HEAD, 'The list has headings, but no trips under them'],
    ['a letter', 'Dear Inés,\nthe trucks are late.', 'No list of trips was found'],
    ['an .xlsx', Buffer.from('504b030414000600', 'hex'), 'Paste its rows, or save it as CSV'],
    ['an .xls', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'Paste its rows, or save it as CSV'],
    ['a PDF', '%PDF-1.7\n"', 'This file is not text'],
    ['a photo', Buffer.from('ffd8ffe000104a4649460001010022', 'hex'), 'This file is not text'],
    [
      'an open quote',
      lines(HEAD, rowOf('A-01'), rowOf('"A-02'), rowOf('A-03')),
      'Line 3 has a stray quotation mark',
    ],
    [
      'two tables',
      lines(
        HEAD,
        rowOf('A-01'),
        'Trip,Carrier,Destination,Plate,Driver,Appointment,Notes',
        rowOf('A-02'),
      ),
      'Line 3 starts a table with other columns',
    ],
    ['2,001 rows', manyRows(2001), 'An import can have at most 2,000 rows'],
    ['20,000 rows', manyRows(20_000), 'An import can have at most 2,000 rows'],
    ['endless quotes', lines(HEAD, rowOf('"x'.repeat(500_000))), 'Line 2 has too many quotation'],
    ['201 columns', HEAD + ',x'.repeat(195), 'An import can have at most 200 columns'],
  ])('%s', async (_, file, message) => {
    await expect(readList(file)).rejects.toThrow(message);
  });
});
