import '../../../test/fakeCamera';
import { memoryApi } from '@outgate/dev/memoryApi/memoryApi.ts';
import { DAY, SYSTEM_EVENT_KEYS, eventKind, instantAt } from '@outgate/domain';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { renderApp, yardFor } from '../../../test/renderApp';
import { press, type } from '../../../test/taps';

const MOVES = SYSTEM_EVENT_KEYS.flatMap((key) => eventKind(key).action ?? []);
const LEAVING = ['Left the yard', 'Left the dock'];
const ACTIONS = [...MOVES, 'Edit trip', 'Cancel trip', 'Correct billing'];

const shows = (status) => screen.findByLabelText(`Status: ${status}`);
const timeline = () => screen.findByLabelText('Timeline');

const openTrip = async (role, wanted) => {
  const yard = yardFor(role);
  const trip = await yard.api.makeTrip(yard.center, wanted);
  await yard.open(`/trips/${trip.id}`);
  await timeline();
  const record = (event) =>
    yard.session.yard.recordEvent({ id: yard.api.records.newId(), trip_id: trip.id, ...event });
  return { ...yard, trip, record };
};

test.each([
  ['operations', 'assigned', ['Register arrival']],
  ['operations', 'arrived', ['Send to dock', 'Start loading', 'Left the yard']],
  ['operations', 'loaded', ['Send to dock', ...LEAVING]],
  ['traffic', 'arrived', ['Left the yard', 'Edit trip', 'Cancel trip']],
  ['traffic', 'loaded', ['Record billing', ...LEAVING, 'Cancel trip']],
  [
    'supervisor',
    'billed',
    ['Send to dock', 'Register departure', ...LEAVING, 'Cancel trip', 'Correct billing'],
  ],
  ['supervisor', 'departed', ['Correct billing']],
  ['supervisor', 'cancelled', []],
])('%s, on a trip that is %s, gets %j and other events', async (role, status, expected) => {
  await openTrip(role, { status });
  expect(ACTIONS.filter((label) => screen.queryByText(label))).toEqual(expected);
  expect(screen.getByRole('button', { name: 'Other event' })).toBeOnTheScreen();
});

test.each([
  ['operations', 'billed', false],
  ['operations', 'departed', true],
  ['traffic', 'billed', true],
])('%s, on a trip that is %s, can read its seal: %s', async (role, status, readable) => {
  await openTrip(role, { status, seal_no: 'S-4471' });
  expect(screen.queryAllByText(/S-4471/).length > 0).toBe(readable);
});

test('voiding one’s own loading start says that it rolls back, and does', async () => {
  const { api, center, trip, record } = await openTrip('operations', { status: 'arrived' });
  await record({
    type_key: 'loading_start',
    trip_version: trip.version,
    dock_id: api.addDock(center).id,
  });
  await press('Void Loading start');
  expect(screen.queryByLabelText('Void Arrival')).toBeNull();
  expect(screen.getByText(/The trip will return to Arrived/)).toBeOnTheScreen();
  await press('Void event');
  await screen.findByText('Reason is required');

  await type('Reason', 'Wrong unit');
  await press('Void event');
  await shows('Arrived');
  expect(await timeline()).toHaveTextContent(/Voided .* Wrong unit/);
  expect(screen.getByText('Loading start')).toHaveStyle({ textDecorationLine: 'line-through' });
});

test('voiding a step that a later event follows says that the status stays', async () => {
  const { record } = await openTrip('supervisor', { status: 'arrived', minutesAgo: 45 });
  await record({ type_key: 'note', note: 'Driver resting' });
  await screen.findByText('Driver resting');
  await press('Void Arrival');
  expect(screen.getByText(/will stay Arrived, because it has later events/)).toBeOnTheScreen();
});

test('voiding a departure over a day old says that it cannot be put right', async () => {
  let shift = -2 * DAY;
  const api = memoryApi({ now: () => Date.now() + shift });
  const center = api.addCenter();
  const trip = await api.makeTrip(center, { status: 'departed' });
  shift = 0;
  await renderApp(api, api.signIn('supervisor', center), `/trips/${trip.id}`);
  await press('Void Billing');
  expect(screen.getByText(/Traffic can then bill it again/)).toBeOnTheScreen();
  expect(screen.queryByText('This cannot be put right')).toBeNull();

  await press('Keep event');
  await press('Void Departure');
  expect(screen.getByText('This cannot be put right')).toBeOnTheScreen();
});

test('cancelling needs five characters of reason, and closes the timeline with who and why', async () => {
  const { session } = await openTrip('traffic', { status: 'loading' });
  const submit = () => fireEvent(screen.getByLabelText('Reason'), 'submitEditing');
  await press('Cancel trip');
  await type('Reason', 'No');
  submit();
  await screen.findByText('Reason must be at least 5 characters');

  await type('Reason', 'Order withdrawn');
  submit();
  await shows('Cancelled');
  await screen.findByText('Trip cancelled');
  expect(await timeline()).toHaveTextContent(
    new RegExp(`${session.user.name}Reason: Order withdrawn$`),
  );
});

test('Cancel asks whether the unit is still here, and No lets it out', async () => {
  await openTrip('traffic', { status: 'loading', unit_plate: 'ABC-123' });
  await press('Cancel trip');
  expect(screen.getByText('Is ABC-123 still here?')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('radio', { name: 'No, it left' }));
  await type('Reason', 'Order withdrawn');
  fireEvent(screen.getByLabelText('Reason'), 'submitEditing');
  await screen.findByText('Has left');
  await screen.findByText('Had left when the trip was cancelled');
});

test('a departed trip tells its stages, detention and wrong seal, and its photo opens', async () => {
  await openTrip('traffic', {
    status: 'departed',
    stepMinutes: 40.1,
    planned_load_at: instantAt(Date.now() - DAY),
    outgoingSeal: 'S-9',
  });
  expect(await screen.findAllByText('40 min')).toHaveLength(5);
  expect(screen.getByText('Over limit · 40 min')).toBeOnTheScreen();
  expect(screen.getByText('160 min')).toBeOnTheScreen();
  for (const text of ['Seal mismatch', 'S-9', 'S-1001']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.getAllByText('Synced late')).toHaveLength(3);

  await press('Open Departure photo 1');
  expect(screen.getByText('Departure, photo 1 of 1')).toBeOnTheScreen();
  await press('Close');
  expect(screen.queryByText('Departure, photo 1 of 1')).toBeNull();
});

test('with no signal, a trip never opened can be worked, as if its queue had gone through', async () => {
  const { api, center, open } = yardFor('operations');
  const trip = await api.makeTrip(center);
  await open();
  await screen.findByText(trip.code);
  await act(async () => void api.fail('unreachable'));
  await press(new RegExp(trip.code));
  await screen.findByText(/earlier events will show when there is signal/);

  await press('Register arrival');
  await press('Save');
  await screen.findByText('Start loading');
  await shows('Arrived');
  expect(screen.getByLabelText('Step 2 of 6')).toBeOnTheScreen();
  expect(screen.getByText('No dock yet')).toBeOnTheScreen();
  expect(await timeline()).toHaveTextContent(/Arrival.*Waiting to sync/);

  await act(async () => api.recover());
  await screen.findByText('Trip assigned');
  await waitFor(() => expect(screen.queryByText('Waiting to sync')).toBeNull());
  await shows('Arrived');
  expect(within(await timeline()).getAllByText('Arrival')).toHaveLength(1);
});

test('a queued departure shows as the status, and not the seal that it had to match', async () => {
  const { api, trip } = await openTrip('operations', { status: 'billed' });
  await act(async () => void api.fail('unreachable'));
  await press('Register departure');
  await type('Outgoing seal number', trip.expected_seal);
  for (const tap of ['Take photo', 'Shutter', 'Save']) await press(tap);

  await shows('Departed');
  expect(screen.getByText('Hidden until departure')).toBeOnTheScreen();
});

test('another center’s trip is not found', async () => {
  const { api, open } = yardFor('supervisor');
  const trip = await api.makeTrip(api.addCenter());
  await open(`/trips/${trip.id}`);
  await screen.findByText('Trip not found');
});
