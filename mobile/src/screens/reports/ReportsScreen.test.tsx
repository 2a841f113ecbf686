import { memoryApi } from '@outgate/dev/memoryApi/memoryApi.ts';
import { DAY, Refusal } from '@outgate/domain';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { renderApp } from '../../../test/renderApp';
import { choose, press } from '../../../test/taps';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

/** Noon on a Thursday in Monterrey. */
const NOW = Date.parse('2027-01-07T18:00:00Z');
const TROUBLE = new Refusal('server_error', 'Something went wrong on the server');

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

const yard = () => {
  const api = memoryApi({ now: () => Date.now() });
  const center = api.addCenter();
  const other = api.addCenter({ code: 'TIJ', name: 'Tijuana', timezone: 'America/Tijuana' });
  return {
    api,
    other,
    makeTrip: (wanted) => api.makeTrip(center, wanted),
    open: (query = '') =>
      renderApp(api, api.signIn('traffic', [center, other]), `/reports${query}`),
  };
};

const card = async (title: string) => within(await screen.findByLabelText(title));
const pick = async (name) => fireEvent.press(await screen.findByRole('radio', { name }));

test('a phone notes units turned away under their carrier, and gives them no column', async () => {
  const { api, makeTrip, open } = yard();
  await makeTrip({ status: 'departed' });
  const { id: trip_id, center_id } = await makeTrip({ status: 'arrived', carrier: 'Tres Ríos' });
  const gate = api.actAs(api.signIn('operations', [{ id: center_id }]).token);
  await gate.recordEvent({
    id: crypto.randomUUID(),
    trip_id,
    type_key: 'gate:exit',
    turned_away: true,
  });
  await open();

  const table = await card('Figures by carrier');
  expect(table.getByLabelText(/^Tres Ríos:.*Turned away 1$/)).toHaveTextContent(/1 turned away/);
  expect(table.getByLabelText(/^Fletes del Norte/)).not.toHaveTextContent(/turned away/);
  expect(table.queryByText('Turned away')).toBeNull();
});

test('charts this week with each value in words, against last week up to the same time', async () => {
  const { makeTrip, open } = yard();
  jest.setSystemTime(NOW - 7 * DAY);
  await makeTrip({ status: 'departed', minutesAgo: 5, stepMinutes: 10 });
  jest.setSystemTime(NOW);
  await makeTrip({ status: 'departed', stepMinutes: 10 });
  await makeTrip({ status: 'departed', stepMinutes: 20, billing: { currency: 'USD' } });
  await makeTrip({ status: 'cancelled', carrier: 'Tres Ríos' });
  await open();

  await screen.findByLabelText('Departed: 2');
  for (const label of [
    'Dates: 4 – 10 Jan 2027',
    'Cancelled: 1',
    'Loading: 15 min. Median 15 · 90th percentile 19',
    'Wed 6 Jan 2027: 0 departed',
    'Thu 7 Jan 2027: 2 departed',
    'Fri 8 Jan 2027: still to come',
    'Trip assigned: 3',
    'Fletes del Norte: Trips 2, On time 100%, On site 60 min, Detention 0 min',
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
  expect(screen.queryByText('Tres Ríos')).toBeNull();
  for (const text of [
    'Up from 1',
    'Up from 40 min',
    /compared with 28 – 31 Dec 2026, up to 12:00/,
    '1,250.00 MXN',
    '1,250.00 USD',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test.each([
  ['Late now', { status: 'arrived', minutesAgo: 61 }, '61 min'],
  ['Ran late', { status: 'loading', stepMinutes: 75 }, '75 min'],
  [
    'Seal mismatches',
    { status: 'departed', outgoingSeal: 'S-9' },
    /Expected S-1001, left with S-9/,
  ],
])('a trip under %s opens its detail', async (title, wanted, text) => {
  const { makeTrip, open } = yard();
  await makeTrip({ ...wanted, driver_name: 'Inés Robles' });
  await open();
  fireEvent.press((await card(title)).getByText(text));
  expect(await screen.findByText('Inés Robles')).toBeOnTheScreen();
});

test('a list that is cut short says so', async () => {
  const { makeTrip, open } = yard();
  for (let minutesAgo = 121; minutesAgo <= 172; minutesAgo++) await makeTrip({ minutesAgo });
  await open();
  await press(/See the 50 longest/);
  expect(screen.getByText(/These are the 50 longest of 52/)).toBeOnTheScreen();
  expect(screen.getByText('123 min')).toBeOnTheScreen();
  expect(screen.queryByText('122 min')).toBeNull();
});

test('carriers sort by any column', async () => {
  const { makeTrip, open } = yard();
  await makeTrip({ carrier: 'Carrier A', status: 'departed' });
  await makeTrip({ carrier: 'Carrier A', status: 'departed' });
  await makeTrip({ carrier: 'Carrier B', status: 'departed', stepMinutes: 20 });
  await open();
  const table = await card('Carriers');
  expect(table.getAllByText(/^Carrier /)[0]).toHaveTextContent('Carrier A');
  fireEvent.press(table.getByText('On site'));
  expect(table.getAllByText(/^Carrier /)[0]).toHaveTextContent('Carrier B');
});

test('an empty range says so, and another range or center is a tap away', async () => {
  const { api, other, open } = yard();
  await api.makeTrip(other);
  await open();
  await screen.findByText('No trips in this range');
  await press('Center: MTY');
  await pick(/Tijuana/);
  await screen.findByLabelText('Assigned: 1');
  await pick('Yesterday');
  expect(await screen.findByText('No trips in this range')).toBeOnTheScreen();
  expect(api.calls.findLast(({ name }) => name === 'report').args).toEqual([
    { center: other.id, from: '2027-01-06', to: '2027-01-06' },
  ]);
});

test('Today is still today after midnight', async () => {
  const { makeTrip, open } = yard();
  await makeTrip({});
  await open();
  await pick('Today');
  await screen.findByLabelText('Dates: 7 Jan 2027');
  await screen.findByText('None of these trips has departed');

  jest.setSystemTime(NOW + DAY / 2);
  await act(() => jest.advanceTimersByTimeAsync(5000));
  await screen.findByLabelText('Dates: 8 Jan 2027');
  expect(screen.getByRole('radio', { name: 'Today' })).toBeChecked();
});

test('dates past the limit are refused beside the field, and a year is read a week at a time', async () => {
  const { makeTrip, open } = yard();
  await makeTrip({ status: 'departed' });
  await open();
  await press(/^Dates/);
  await choose('From', '2026-01-09T12:00:00.000Z');
  await press('Run report');
  await screen.findByText('A report can cover at most 366 days');

  await choose('From', '2026-01-10T12:00:00.000Z');
  await press('Run report');
  await screen.findByText('1 – 7 Jan 2027');
  await press('Earlier days');
  expect(screen.getByLabelText('Fri 25 Dec 2026: 0 departed')).toBeOnTheScreen();
});

test.each([
  ['?center=GDL', 'You do not work in the center that this link names'],
  ['?range=someday', 'This link names a range that does not exist'],
  ['?from=soon&to=2027-01-07', 'From must be a date, like 2027-01-07'],
  ['?from=2027-01-08&to=2027-01-07', 'The range cannot end before it starts'],
])('the address %s says what is wrong with it', async (query, problem) => {
  await yard().open(query);
  await screen.findByText('No trips in this range');
  expect(screen.getByText(problem)).toBeOnTheScreen();
});

test('a failure shows no figures, and a failed refresh says how old they are', async () => {
  const { api, makeTrip, open } = yard();
  await makeTrip({});
  api.fail(TROUBLE, { only: 'report' });
  await open();
  await screen.findByText(TROUBLE.message);
  expect(screen.queryByText('Trips per status')).toBeNull();
  expect(screen.queryByText('No trips in this range')).toBeNull();

  api.recover();
  await press('Retry');
  await screen.findByLabelText('Assigned: 1');
  api.fail(TROUBLE, { only: 'report' });
  await press('Refresh');
  await screen.findByText('These figures are from 7 Jan 2027, 12:00.');
  expect(screen.getByLabelText('Assigned: 1')).toBeOnTheScreen();
});

test('the CSV goes to the share sheet, and a failure to fetch it is told', async () => {
  const { api, makeTrip, open } = yard();
  const trip = await makeTrip({ status: 'departed' });
  api.fail(TROUBLE, { only: 'reportCsv', times: 1 });
  await open();
  await press('Share CSV');
  await screen.findByText('The CSV could not be shared');
  expect(shareAsync).not.toHaveBeenCalled();

  await press('Share CSV');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, options] = jest.mocked(shareAsync).mock.calls[0];
  expect(options).toMatchObject({ mimeType: 'text/csv' });
  expect(uri).toMatch(/trips-MTY-2027-01-04-to-2027-01-10\.csv$/);
  expect(await new File(uri).text()).toContain(`${trip.code},Departed,2027-01-07,`);
});

test('Ran late names every stage of a trip, and a bar narrows the list to its stage', async () => {
  const { makeTrip, open } = yard();
  await makeTrip({ status: 'loaded', stepMinutes: 100 });
  const { code } = await makeTrip({ status: 'arrived', stepMinutes: 300 });
  await open();
  const late = await card('Ran late');
  expect(late.getByText(/Arrival to loading start: 100 min\sLoading: 100 min/)).toBeOnTheScreen();

  await press('Loading: 1. List only these');
  await late.findByText('1 trip');
  expect(late.getByText('100 min')).toBeOnTheScreen();
  expect(late.queryByText(code)).toBeNull();
  await press('Loading: 1. List every stage');
  expect(await late.findByText(code)).toBeOnTheScreen();
});

test('a carrier’s row narrows the report, its CSV and its log, for any range', async () => {
  const { makeTrip, open } = yard();
  const theirs = await makeTrip({ carrier: 'Tres Ríos', status: 'departed' });
  const other = await makeTrip({ status: 'departed' });
  await open();
  fireEvent.press(await screen.findByLabelText(/^Tres Ríos: Trips 1/));
  await screen.findByLabelText('Departed: 1');
  await pick('This year');
  await screen.findByLabelText('Dates: 1 Jan – 31 Dec 2027');

  await press('Share CSV');
  await waitFor(() => expect(jest.mocked(shareAsync).mock.lastCall?.[0]).toContain('Tres-Rios'));
  const text = await new File(jest.mocked(shareAsync).mock.lastCall[0]).text();
  expect([theirs, other].map(({ code }) => text.includes(code))).toEqual([true, false]);

  await press('Departure: 1. See them in the log');
  await screen.findByText(`${theirs.code} · ${theirs.unit_plate}`);
  expect(screen.queryByText(new RegExp(other.code))).toBeNull();
  await press('Only Tres Ríos. Show all carriers');
  expect(await screen.findByText(new RegExp(other.code))).toBeOnTheScreen();
});

test('the log of another center is on its clock, and an empty type leads back to all', async () => {
  const { api, other, open } = yard();
  await api.makeTrip(other);
  await open('/log?center=TIJ&type=incident');
  await screen.findByText('No such events in this range');
  await press('Show all types');
  expect(await screen.findByText(/^7 Jan 2027, 10:00/)).toBeOnTheScreen();
});

test('the log says when it, or a later page of it, could not be read', async () => {
  const { api, makeTrip, open } = yard();
  for (let made = 0; made < 51; made++) await makeTrip({});
  api.fail(TROUBLE, { only: 'eventLog', times: 1 });
  await open('/log');
  await screen.findByText('The log could not be loaded');
  await press('Retry');
  await screen.findByText('Show more');

  api.fail(TROUBLE, { only: 'eventLog', times: 1 });
  await press('Show more');
  await screen.findByText('Earlier events could not be loaded');
  await press('Retry');
  await waitFor(() => expect(screen.queryByText(/Show more|could not be loaded/)).toBeNull());
});
