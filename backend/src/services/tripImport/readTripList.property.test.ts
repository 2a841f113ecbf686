import { clockText, instantAt, localDay, MINUTE, type ListedTrip } from '@outgate/domain';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { readList } from '../../../test/tripLists.ts';

const RUNS = { seed: 2027, numRuns: 400 };

const WORDS =
  'Peña|São João|Querétaro|Müller|O’Hara|D\'Arcy|Ruiz,|S.A.;|"Norte"|Van 53\'|Smith|Freight|B&B|Nº 4|Conceição'.split(
    '|',
  );
const name = fc
  .array(fc.constantFrom(...WORDS), { minLength: 1, maxLength: 4 })
  .map((words) => words.join(' '));

// From April to September none of the zones below changes its clocks.
const APRIL = Date.parse('2027-04-01T12:00:00Z');

const trip = fc.record<ListedTrip>({
  id: fc.constant(null),
  code: fc.stringMatching(/^[A-Z]{0,3}-?[0-9]{4,8}$/),
  destination: name,
  carrier: name,
  unit_plate: fc.stringMatching(/^[A-Z0-9]{2,4}-?[0-9]{3}$/),
  trailer_no: fc.option(fc.stringMatching(/^[A-Z]?[0-9]{1,5}$/)),
  driver_name: name,
  driver_phone: fc.constant(null),
  planned_load_at: fc.nat(180 * 24 * 60).map((minutes) => instantAt(APRIL + minutes * MINUTE)),
  notes: fc.option(
    fc.array(name, { minLength: 1, maxLength: 3 }).map((lines) => lines.join('\n')),
    { freq: 2 },
  ),
});

const LANGUAGES = [
  {
    locale: 'en-US',
    headings: 'Load #,Ship To,Carrier,Plate,Trailer,Driver,Notes,Weight,Appointment,Date,Time',
  },
  {
    locale: 'es-MX',
    headings:
      'Folio,Destino,Línea,Placas,Caja,Operador,Observaciones,Peso,Cita de carga,Fecha,Hora',
  },
  {
    locale: 'pt-BR',
    headings:
      'Viagem,Destino,Transportadora,Placa,Carreta,Motorista,Observações,Peso,Data e hora,Data,Horário',
  },
];

const style = fc.record({
  language: fc.constantFrom(...LANGUAGES),
  timezone: fc.constantFrom(
    'America/Monterrey',
    'America/Chicago',
    'America/Sao_Paulo',
    'Asia/Kolkata',
  ),
  dates: fc.constantFrom('iso', 'serial', 'short', 'medium', 'long', 'full'),
  hour12: fc.boolean(),
  timeStyle: fc.constantFrom('short', 'medium'),
  apart: fc.boolean(),
  order: fc.shuffledSubarray([0, 1, 2, 3, 4, 5, 6, 7, 8, 9], { minLength: 10 }),
  capitals: fc.boolean(),
  delimiter: fc.constantFrom(',', ';', '\t', '|'),
  newline: fc.constantFrom('\n', '\r\n', '\r'),
  quotes: fc.boolean(),
  titles: fc.subarray(['Loading plan, week 14', '', 'North yard; all carriers']),
  ending: fc.subarray(['', 'Total: 12', '  ']),
  encoding: fc.constantFrom(
    ['utf-8', false],
    ['utf-8', true],
    ['utf-16le', true],
    ['windows-1252', false],
  ),
});

type Style = typeof style extends fc.Arbitrary<infer Value> ? Value : never;

/** Intl writes the dates, so that the spellings are not only those that the reader's author knew. */
const timeCells = (
  instant: string,
  { timezone, language, dates, hour12, timeStyle, apart }: Style,
) => {
  const [day, clock] = [localDay(instant, timezone), clockText(instant, timezone)];
  if (dates === 'serial') {
    const serial = (Date.parse(`${day}T${clock}Z`) - Date.parse('1899-12-30')) / 86_400_000;
    return apart ? [String(Math.floor(serial)), (serial % 1).toFixed(9)] : [serial.toFixed(5)];
  }
  const spell = (options: Intl.DateTimeFormatOptions) =>
    new Date(instant).toLocaleString(language.locale, { timeZone: timezone, ...options });
  const cells =
    dates === 'iso'
      ? [day, clock]
      : [spell({ dateStyle: dates }), spell({ timeStyle, hourCycle: hour12 ? 'h12' : 'h23' })];
  return apart ? cells : [cells.join(' ')];
};

const save = (trips: ListedTrip[], how: Style) => {
  const { headings } = how.language;
  const words = (how.capitals ? headings.toUpperCase() : headings).split(',');
  const table = [
    how.apart ? words.toSpliced(8, 1) : words.slice(0, 9),
    ...trips.map((trip) => [
      trip.code,
      trip.destination,
      trip.carrier,
      trip.unit_plate,
      trip.trailer_no,
      trip.driver_name,
      trip.notes,
      '12,5',
      ...timeCells(trip.planned_load_at, how),
    ]),
  ].map((cells) => how.order.map((column) => cells[column]));

  const { delimiter, newline, quotes } = how;
  const text = [
    ...how.titles,
    Papa.unparse(table, { delimiter, newline, quotes }),
    ...how.ending,
  ].join(newline);
  return iconv.encode(text, how.encoding[0], { addBOM: how.encoding[1] });
};

test('any list of trips, saved in any ordinary way, reads back the same', async () => {
  const lists = fc.uniqueArray(trip, { selector: ({ code }) => code, minLength: 1, maxLength: 14 });
  await fc.assert(
    fc.asyncProperty(lists, style, async (trips, how) => {
      const date_order = how.language.locale === 'en-US' ? 'month_first' : 'day_first';
      const { rows } = await readList(save(trips, how), { date_order }, how.timezone);
      expect(rows).toEqual(
        trips.map((trip, at) => ({ line: how.titles.length + 2 + at, outcome: 'new', trip })),
      );
    }),
    RUNS,
  );
});

test('arbitrary bytes get a refusal that says what is wrong with the file', async () => {
  await fc.assert(
    fc.asyncProperty(fc.uint8Array({ maxLength: 3000, size: 'max' }), async (bytes) => {
      await expect(readList(bytes)).rejects.toThrow(
        expect.objectContaining({ status: 422, fields: { file: expect.any(String) } }),
      );
    }),
    RUNS,
  );
});

test('whatever stands in the date and time columns, each row is read or refused in words', async () => {
  const scraps = fc.constantFrom(
    ...'0 1 12 13 31 99 00 0000 2027 9999 46434 / - . : , T Z + h pm feb UTC'.split(' '),
    ' ',
  );
  const cell = fc.string({ unit: scraps, maxLength: 9 });
  await fc.assert(
    fc.asyncProperty(cell, cell, cell, async (...cells) => {
      const list = `Destino\tLínea\tPlacas\tChofer\tFecha\tHora\tZona horaria\nColima\tRápidos\tJAL-100\tInés\t${cells.join('\t')}`;
      const [row] = (await readList(list, { date_order: 'day_first', day: '2027-02-16' })).rows;
      expect(row!.outcome === 'invalid' ? row!.problem : row!.trip.planned_load_at).toMatch(
        /^2[01]\d\d-|time|date|Time zone/,
      );
    }),
    { ...RUNS, numRuns: 1000 },
  );
});
