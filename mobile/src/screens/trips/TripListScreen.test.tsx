import { DAY, Refusal, instantAt } from '@outgate/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { yardFor } from '../../../test/renderApp';
import { choose, press, type } from '../../../test/taps';

const SEARCH = /^Search by trip code or plate/;

const expectListed = (...trips) =>
  waitFor(() =>
    expect(screen.queryAllByText(/^MTY-/).map((code) => code.props.children)).toEqual(
      trips.map(({ code }) => code),
    ),
  );

const threeTrips = async (role) => {
  const yard = yardFor(role);
  const make = (planned_load_at, wanted = {}) =>
    yard.api.makeTrip(yard.center, { planned_load_at, ...wanted });
  return {
    ...yard,
    // Still the 10th in Monterrey.
    tenth: await make('2027-01-11T05:50:00Z', { unit_plate: 'ABC-123' }),
    eleventh: await make('2027-01-11T06:10:00Z', { status: 'arrived' }),
    cancelled: await make('2027-01-12T18:00:00Z', { status: 'cancelled' }),
  };
};

test.each([
  ['traffic', 'No trips yet — create the first one', 2],
  ['supervisor', 'No trips assigned', 2],
  ['operations', 'No trips assigned', 0],
])('an empty list tells %s “%s”', async (role, words, waysToAdd) => {
  await yardFor(role).open('/trips');
  await screen.findByText(words);
  expect(screen.queryAllByRole('button', { name: /^(New trip|Import)$/ })).toHaveLength(waysToAdd);
});

test('searches and filters, keeps both through a visit to a trip, and clears them', async () => {
  const { open, tenth, eleventh, cancelled } = await threeTrips('traffic');
  await open('/trips');
  await expectListed(cancelled, eleventh, tenth);

  await type(SEARCH, 'abc 123');
  await expectListed(tenth);
  await press(new RegExp(tenth.code));
  await press('Back');
  expect(screen.getByLabelText(SEARCH)).toHaveDisplayValue('abc 123');

  fireEvent.press(screen.getByRole('radio', { name: 'Arrived' }));
  await screen.findByText('No trips yet — create the first one');
  await press('Clear filters');
  await expectListed(cancelled, eleventh, tenth);
  expect(screen.getByLabelText(SEARCH)).toHaveDisplayValue('');
});

test('filters by the center’s day of planned loading, and refuses a range that runs backwards', async () => {
  const { open, tenth } = await threeTrips('operations');
  await open('/trips');
  await press('Date: Any day');
  await choose('From', '2027-01-10T12:00:00.000Z');
  await choose('To', '2027-01-09T12:00:00.000Z');
  expect(screen.getByRole('button', { name: 'Show these days' })).toBeDisabled();

  await choose('To', '2027-01-10T12:00:00.000Z');
  await press('Show these days');
  await expectListed(tenth);
});

test('ignores the parts of an address that make no sense', async () => {
  const { open, eleventh, cancelled } = await threeTrips('operations');
  await open('/trips?status=parked&from=2027-01-11&to=soon');
  await expectListed(cancelled, eleventh);
});

test('with no signal, it searches the trips on Board', async () => {
  const { api, open, tenth, eleventh } = await threeTrips('operations');
  await open('/trips?to=2027-01-11');
  await expectListed(eleventh, tenth);
  api.fail('unreachable');

  await type(SEARCH, 'abc123');
  await screen.findByText(/only the trips on Board/);
  await expectListed(tenth);
});

test('a trip is listed with the status that this phone has queued for it', async () => {
  const { api, center, open } = yardFor('operations');
  const trip = await api.makeTrip(center);
  await open('/trips');
  await press(new RegExp(trip.code));
  api.fail('unreachable');
  for (const tap of ['Register arrival', 'Save', 'Back']) await press(tap);

  expect(await screen.findByRole('button', { name: new RegExp(trip.code) })).toHaveTextContent(
    /Arrived.*Waiting to sync/,
  );
});

test('while hidden it is not redrawn for a queued step', async () => {
  const { api, center, open } = yardFor('operations');
  const trip = await api.makeTrip(center);
  await open('/trips');
  await press(new RegExp(trip.code));
  api.hold({ only: 'recordEvent' });
  for (const tap of ['Register arrival', 'Save']) await press(tap);
  await screen.findByLabelText('Status: Arrived');

  const marks = (includeHiddenElements) =>
    screen.getAllByText('Waiting to sync', { includeHiddenElements }).length;
  expect(marks(true)).toBe(marks(false));
});

test('with no signal, its filters count the steps that this phone has queued', async () => {
  const { api, center, open } = yardFor('operations');
  const arrived = await api.makeTrip(center, { planned_load_at: instantAt(Date.now() - DAY) });
  const expected = await api.makeTrip(center);
  await open('/trips');
  await press(new RegExp(arrived.code));
  api.fail('unreachable');
  for (const tap of ['Register arrival', 'Not as planned']) await press(tap);
  await type('Plate seen', 'NEW-777');
  await press('Save');
  await screen.findByLabelText('Status: Arrived');
  await press('Back');
  await screen.findByText(/only the trips on Board/);

  fireEvent.press(screen.getByRole('radio', { name: 'Assigned' }));
  await expectListed(expected);
  fireEvent.press(screen.getByRole('radio', { name: 'Arrived' }));
  await expectListed(arrived);
  fireEvent.press(screen.getByRole('radio', { name: 'All' }));
  await expectListed(expected, arrived);
  await type(SEARCH, 'new777');
  await expectListed(arrived);
});

test('reads further pages until there are none', async () => {
  const { api, center, open } = yardFor('traffic');
  for (let made = 0; made < 60; made++) await api.makeTrip(center);
  await open('/trips');
  await press('Show more');
  await waitFor(() => expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(60));
  expect(screen.queryByText('Show more')).toBeNull();
});

test('a search that fails says so, and does not pass off the last one’s rows as its own', async () => {
  const { api, open, tenth, eleventh, cancelled } = await threeTrips('traffic');
  await open('/trips');
  await expectListed(cancelled, eleventh, tenth);
  api.fail(new Refusal('server_error', 'Something broke'), { only: 'searchTrips' });

  fireEvent.press(screen.getByRole('radio', { name: 'Loaded' }));
  await screen.findByText('Something broke');
  await expectListed();
});

test('says which field a search matched, and narrows the list to flagged trips', async () => {
  const { api, center, open } = yardFor('traffic');
  const sealed = await api.makeTrip(center, { status: 'loaded', seal_no: 'K-4821' });
  const flagged = await api.makeTrip(center, { status: 'departed', outgoingSeal: 'S-9' });
  await open('/trips');
  await type(SEARCH, 'k 4821');
  await expectListed(sealed);
  expect(screen.getByText('Matches seal')).toBeOnTheScreen();

  await type(SEARCH, '');
  fireEvent.press(screen.getByRole('radio', { name: 'Flagged' }));
  await expectListed(flagged);
});

test.each([true, false])(
  'opens at today, with later days a tap away (signal: %s)',
  async (signal) => {
    const { api, center, open } = yardFor('traffic');
    const plannedIn = (days) =>
      api.makeTrip(center, { planned_load_at: instantAt(Date.now() + days * DAY) });
    const [yesterday, today] = [await plannedIn(-1), await plannedIn(0)];
    const later = [await plannedIn(4), await plannedIn(3), await plannedIn(2)];
    await open('/trips');
    await expectListed(today, yesterday);
    if (!signal) {
      api.fail('unreachable');
      fireEvent.press(screen.getByRole('radio', { name: 'Assigned' }));
      await screen.findByText(/only the trips on Board/);
      await expectListed(today, yesterday);
    }
    await press('Tomorrow and later');
    await expectListed(...later);
  },
);
