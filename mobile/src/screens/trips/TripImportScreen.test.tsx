import { askDateOrder, invalidInput } from '@outgate/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { renderApp, yardFor } from '../../../test/renderApp';
import { choose, press, type } from '../../../test/taps';
import { Unreachable } from '../../api/Unreachable';

const TRIP = {
  id: null,
  code: 'GDL-0710',
  destination: 'Mazatlán',
  carrier: 'Rápidos Cañedo',
  unit_plate: '61-RT-9K',
  trailer_no: null,
  driver_name: 'Inés Ibáñez',
  planned_load_at: '2027-02-05T13:00:00.000Z',
  notes: null,
};

const FIELDS = {
  Destino: 'destination',
  Línea: 'carrier',
  Unidad: null,
  Placas: 'unit_plate',
  Chofer: 'driver_name',
  Cita: 'planned_load_at',
};

const READING = {
  columns: Object.entries(FIELDS).map(([heading, field]) => ({ heading, field, sample: '' })),
  rows: [
    { line: 2, outcome: 'new', trip: TRIP },
    {
      line: 3,
      outcome: 'exists',
      status: 'assigned',
      updatable: ['driver_name'],
      edited: [],
      trip: { ...TRIP, code: 'GDL-0711', planned_load_at: '2027-02-06T13:00:00.000Z' },
      differences: [{ field: 'driver_name', from: 'Leo Paz', to: 'Inés Ibáñez' }],
    },
    {
      line: 4,
      outcome: 'invalid',
      problem: 'Plate “PENDIENTE” is a placeholder',
      excerpt: 'Tepic',
    },
  ],
  skipped_lines: [5],
  date_order: null,
  date_doubt: null,
  encoding_doubt: null,
  has_blanks: false,
  undated: false,
};

const DOUBT = { written: '05/02/2027', day_first: '5 February', month_first: 'May 2' };

/** Opens the screen with a server whose reading of any list is `read`. */
const openImport = async (read: (request) => unknown = () => READING) => {
  const { api, session } = yardFor('traffic');
  const importTrips = jest.fn(async (request) => read(request));
  await renderApp(
    { ...api, actAs: (token) => ({ ...api.actAs(token), importTrips }) },
    session,
    '/trips/import',
  );
  return () => importTrips.mock.lastCall[0];
};

const previewPasted = async () => {
  await type('Rows from a spreadsheet', 'Mazatlán\t61-RT-9K');
  await press('Preview');
};

const pick = async (name) => {
  const choice = await screen.findByRole('radio', { name });
  await act(async () => fireEvent.press(choice));
};

it('previews pasted rows, and stores them only when told to', async () => {
  const lastRequest = await openImport();
  await previewPasted();

  await screen.findByText('5 Feb 2027, 07:00');
  expect(await new File(lastRequest().file.uri).text()).toBe('Mazatlán\t61-RT-9K');
  expect(lastRequest().commit).toBe(false);
  expect(screen.getByText('Unused: Unidad')).toBeVisible();
  expect(screen.getByText('Titles and totals left out: line 5')).toBeVisible();
  expect(screen.getByText('Driver name stays Leo Paz; the list says Inés Ibáñez')).toBeVisible();

  await pick('To fix');
  expect(screen.queryByText('GDL-0710')).toBeNull();

  await press('Import 1 trip');
  await screen.findByText('1 trip imported');
  expect(lastRequest().commit).toBe(true);
  expect(screen.getByText('Plate “PENDIENTE” is a placeholder')).toBeVisible();
});

it('says that accents may be misread, and remembers the spelling that is chosen', async () => {
  const spellings = { 'windows-1252': 'Le—n', macintosh: 'León', cp850: 'Leùn' };
  const lastRequest = await openImport(({ answers }) => ({
    ...READING,
    encoding_doubt: { read_as: answers.encoding ?? 'windows-1252', spellings },
  }));
  await previewPasted();
  await screen.findByText(/does not say how its accents were saved/);
  expect(screen.getByRole('radio', { name: 'Windows: Le—n' })).toBeChecked();
  await pick('Mac: León');
  expect(lastRequest().answers.encoding).toBe('macintosh');

  await press('Back');
  await press('Preview');
  expect(await screen.findByRole('radio', { name: 'Mac: León' })).toBeChecked();
});

it('asks which way dates run once, and lets the answer be changed', async () => {
  const lastRequest = await openImport(({ answers }) => {
    if (!answers.date_order) throw askDateOrder(2, DOUBT);
    return { ...READING, date_order: answers.date_order, date_doubt: DOUBT };
  });
  await previewPasted();
  await screen.findByText('5 February or May 2?');
  await press('Month first: May 2');
  await screen.findByText('GDL-0710');

  await press('Back');
  await press('Preview');
  expect(await screen.findByRole('radio', { name: 'Month first: May 2' })).toBeChecked();

  await pick('Day first: 5 February');
  await screen.findByRole('radio', { name: 'Day first: 5 February', checked: true });
  expect(lastRequest().answers).toMatchObject({
    date_order: 'day_first',
    date_order_confirmed: true,
  });
});

it('offers the date order that the list settled, and the filling of its blanks', async () => {
  const lastRequest = await openImport(() => ({
    ...READING,
    date_order: 'month_first',
    has_blanks: true,
  }));
  await previewPasted();
  expect(await screen.findByRole('radio', { name: 'Month first' })).toBeChecked();

  await act(async () =>
    fireEvent.press(screen.getByRole('switch', { name: 'Fill blanks from above' })),
  );
  expect(lastRequest().answers.fill_down).toBe(true);
});

it('imports nothing until rows that resemble trips are answered, which can be done at once', async () => {
  const rows = [2, 3].map((line) => ({
    ...READING.rows[0],
    line,
    resembles: { code: `GDL-100${line}`, differences: [] },
  }));
  const lastRequest = await openImport(() => ({ ...READING, rows }));
  await previewPasted();
  expect(await screen.findByRole('button', { name: 'Answer 2 questions first' })).toBeDisabled();

  await press('All new');
  await press('Import 2 trips');
  expect(lastRequest()).toMatchObject({ commit: true, answers: { same_as: { 2: null, 3: null } } });
});

it('moves a field to another column, and does so again for the next list like it', async () => {
  const lastRequest = await openImport(({ answers: { columns = Object.values(FIELDS) } }) => ({
    ...READING,
    columns: READING.columns.map((column, at) => ({ ...column, field: columns[at] })),
  }));
  const columns = ['destination', 'carrier', 'unit_plate', null, 'driver_name', 'planned_load_at'];
  await previewPasted();
  await press('Unidad: Unused');
  await pick('Plate');
  await screen.findByRole('button', { name: 'Unidad: Plate' });
  await press('Import 1 trip');
  await press('Import another list');
  expect(lastRequest()).toMatchObject({ commit: true, answers: { columns } });

  await previewPasted();
  expect(await screen.findByText('Unused: Placas')).toBeVisible();
});

it('asks for the day of a list that has only times', async () => {
  const lastRequest = await openImport(({ answers }) => ({
    ...READING,
    undated: true,
    rows: READING.rows.slice(answers.day ? 0 : 2),
  }));
  await previewPasted();
  await screen.findByText(/gives times but no dates/);
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();

  await choose('Loading day', '2027-02-05T12:00:00.000Z');
  await screen.findByText('Import 1 trip');
  expect(lastRequest().answers.day).toBe('2027-02-05');
});

it('loses no answer that is given before the last one has been read', async () => {
  const lastRequest = await openImport(({ answers }) =>
    answers.columns && !answers.day ? new Promise(() => {}) : { ...READING, undated: true },
  );
  await previewPasted();
  await press('Unidad: Unused');
  await pick('Notes');
  await choose('Loading day', '2027-02-05T12:00:00.000Z');

  await screen.findByText('GDL-0710');
  expect(lastRequest().answers.columns[2]).toBe('notes');
});

it('says why a chosen file was refused', async () => {
  jest
    .spyOn(File, 'pickFileAsync')
    .mockResolvedValueOnce({ result: new File('file:///inbox/monday.xlsx') } as never);
  await openImport(({ file }) =>
    Promise.reject(invalidInput({ file: `${file.name} is a workbook` })),
  );
  await press('Choose a CSV file');
  expect(await screen.findByText('monday.xlsx is a workbook')).toBeVisible();
});

it('keeps the preview when the import gets no answer', async () => {
  await openImport(({ commit }) => (commit ? Promise.reject(new Unreachable()) : READING));
  await previewPasted();
  await press('Import 1 trip');

  await screen.findByText(/Importing is online only/);
  expect(screen.getByRole('button', { name: 'Import 1 trip' })).toBeEnabled();
});

it('asks before pasted rows are left behind', async () => {
  await openImport();
  await type('Rows from a spreadsheet', 'Mazatlán');
  await press('Back');
  expect(await screen.findByText('Leave without saving?')).toBeVisible();
});

it('draws only the first of 2,000 rows', async () => {
  const rows = Array.from({ length: 2000 }, (_, at) => ({ ...READING.rows[0], line: at + 2 }));
  await openImport(() => ({ ...READING, rows }));
  await previewPasted();

  await screen.findByText('Import 2,000 trips');
  expect(screen.getAllByText('GDL-0710').length).toBeLessThan(50);
});
