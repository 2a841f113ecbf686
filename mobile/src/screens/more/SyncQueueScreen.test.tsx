import '../../../test/fakeCamera';
import { MINUTE, instantAt } from '@outgate/domain';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { renderApp, yardFor } from '../../../test/renderApp';
import { choose, press, type } from '../../../test/taps';
import { lightTheme } from '../../theme/theme';

const openMore = async () => fireEvent.press(await screen.findByRole('tab', { name: /^More/ }));

const openQueue = async () => {
  await openMore();
  await press(/^Sync queue/);
};

/** An agent saves an event for T-1042 with the server out of reach. */
const savedOffline = async (typeKey = 'arrival', fillIn = () => type('Seal number', 'S-77')) => {
  const yard = yardFor('operations');
  const { api, center } = yard;
  api.addDock(center);
  const trip = await api.makeTrip(center, {
    code: 'T-1042',
    unit_plate: 'ABC-123',
    minutesAgo: 120,
  });
  await yard.open(`/trips/${trip.id}/record/${typeKey}`);
  await fillIn();
  await act(async () => void api.fail('unreachable'));
  for (const tap of ['Take photo', 'Shutter', 'Save']) await press(tap);
  await screen.findByText(/to send later/);
  return {
    ...yard,
    trip,
    record: () => api.records.trips.get(trip.id),
    reconnect: () => act(async () => api.recover()),
    handPhoneTo: (role) => {
      screen.unmount();
      return renderApp(api, api.signIn(role, center, { name: 'Next shift' }), '/more/sync-queue');
    },
  };
};

test('the queue sends while the system says that there is no network', async () => {
  NetInfo.addEventListener.mockClear();
  const { api, center, open } = yardFor('operations');
  const trip = await api.makeTrip(center);
  await open(`/trips/${trip.id}/record/arrival`);
  await screen.findByLabelText('Seal number');
  api.hold({ when: ({ name }) => name !== 'recordEvent' });
  await act(async () => NetInfo.addEventListener.mock.calls[0][0]({ isConnected: false }));
  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();

  await press('Save');
  await waitFor(() => expect(api.records.trips.get(trip.id).trip.status).toBe('arrived'));
});

test('a pending event is listed under the banner, and is discarded only after a confirmation', async () => {
  const { reconnect, record } = await savedOffline();
  await openQueue();
  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  await press(/^Discard:/);
  await press('Cancel');
  expect(screen.getByText('Waiting for a signal.')).toBeOnTheScreen();

  await press(/^Discard:/);
  await press('Discard event');
  await screen.findByText('Everything is sent');
  await reconnect();
  expect(record().events).toHaveLength(1);
});

test('a failure raises a toast and a badge, and can be kept as a note with its evidence', async () => {
  const { api, trip, session, reconnect, record } = await savedOffline();
  await api.advanceTrip(trip, 'cancelled');
  await reconnect();
  expect(await screen.findByText('Arrival for T-1042 failed to sync')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'More, 1 failed to sync' })).toBeOnTheScreen();

  await openQueue();
  expect(screen.getByText('Trip is cancelled')).toBeOnTheScreen();
  await press(/^Keep as note/);
  await press('Add the note');
  await screen.findByText('Everything is sent');
  expect(record().events.at(-1)).toMatchObject({
    type_key: 'note',
    seal_no: 'S-77',
    photo_paths: [expect.any(String)],
    note: expect.stringMatching(`^Arrival on .* \\d\\d:\\d\\d, captured by ${session.user.name}`),
  });
});

test('a departure that met a cancellation, kept as a note, takes the unit out of the yard', async () => {
  const { api, center, open } = yardFor('operations');
  const trip = await api.makeTrip(center, { status: 'billed', minutesAgo: 60 });
  await open(`/trips/${trip.id}/record/departure`);
  await type('Outgoing seal number', trip.expected_seal);
  await act(async () => void api.fail('unreachable'));
  for (const tap of ['Take photo', 'Shutter', 'Save']) await press(tap);
  await screen.findByText(/to send later/);
  const leftBy = Date.now();
  await api.advanceTrip(trip, 'cancelled');
  await act(async () => api.recover());

  await openQueue();
  await press(/^Keep as note/);
  await press('Add the note');
  await screen.findByText('Everything is sent');
  const record = api.records.trips.get(trip.id);
  expect(record.trip).toMatchObject({ status: 'cancelled', inside: false, at_dock: false });
  const exit = record.events.at(-1);
  expect(exit).toMatchObject({
    seal_no: trip.expected_seal,
    photo_paths: [expect.any(String)],
    note: expect.stringMatching(/^Departure on /),
  });
  expect(Date.parse(exit.occurred_at)).toBeLessThanOrEqual(leftBy);
});

test('a send to a dock that the server meets before any arrival is advised to wait for one', async () => {
  const { api, center, open } = yardFor('operations');
  api.addDock(center);
  const trip = await api.makeTrip(center, { status: 'arrived' });
  const record = () => api.records.trips.get(trip.id);
  await open(`/trips/${trip.id}/record/dock_assigned`);
  fireEvent.press(await screen.findByRole('radio'));
  await act(async () => void api.fail('unreachable', { only: ['recordEvent'] }));
  await press('Save');
  const { yard } = api.signIn('supervisor', center);
  await act(() => yard.voidEvent(record().events.at(-1).id, 'Wrong unit'));
  await act(async () => api.recover());

  await openQueue();
  await screen.findByText('Failed');
  await press(/^Retry/);
  await screen.findByText(/Send it once the steps before it are recorded/);
  await act(() => api.advanceTrip(record().trip, 'arrived'));
  await screen.findByText(/still stands/);
  await press('Send again');
  await screen.findByText('Everything is sent');
  expect(record().trip).toMatchObject({ dock_label: 'D1', at_dock: true });
});

test('Retry after a mismatch shows what changed, then sends the event', async () => {
  const { api, center, trip, reconnect, record } = await savedOffline();
  await api.signIn('traffic', center).yard.editTrip(trip.id, { version: 1, unit_plate: 'NEW-999' });
  await reconnect();
  await openQueue();
  await screen.findByText('Trip has changed since you last saw it');

  await press(/^Retry/);
  expect(await screen.findByText(/ABC-123 → NEW-999/)).toBeOnTheScreen();
  expect(record().trip.status).toBe('assigned');
  await press('Send again');
  await screen.findByText('Everything is sent');
  expect(record().trip.status).toBe('arrived');
});

test.each([
  [
    'was edited',
    'Retry',
    ({ desk, trip }) => desk.editTrip(trip.id, { version: 1, notes: 'Gate 2' }),
  ],
  ['arrived on another phone', 'Keep as note', ({ api, trip }) => api.advanceTrip(trip, 'arrived')],
])('for a refused arrival whose trip %s, the main button is %s', async (_, main, change) => {
  const { api, center, trip, reconnect } = await savedOffline();
  await change({ api, trip, desk: api.signIn('traffic', center).yard });
  await reconnect();
  await openQueue();
  await screen.findByText('Failed');

  const isMain = ({ props }) =>
    StyleSheet.flatten(props.style).backgroundColor === lightTheme.colors.accent;
  await waitFor(() =>
    expect(
      screen
        .getAllByRole('button')
        .filter(isMain)
        .map(({ props }) => props.accessibilityLabel),
    ).toEqual([`${main}: Arrival for T-1042`]),
  );
});

test('an event refused for its time is retried with another', async () => {
  const minutesAgo = (minutes) => instantAt(Date.now() - minutes * MINUTE);
  const { api, trip, reconnect, record } = await savedOffline('loading_start', async () => {
    fireEvent.press(await screen.findByRole('radio'));
    await choose('Time', minutesAgo(60));
  });
  await api.advanceTrip(trip, 'arrived', { minutesAgo: 30 });
  await reconnect();
  await openQueue();
  await screen.findByText('Failed');

  await press(/^Retry/);
  await choose('Time', minutesAgo(-60));
  await press('Send again');
  expect(screen.getByText(/^Time cannot be in the future/)).toBeOnTheScreen();
  const time = minutesAgo(20);
  await choose('Time', time);
  await press('Send again');
  await waitFor(() => expect(record().trip.loading_at).toBe(time));
});

test('Sign out warns of an unsent event, which still goes out in its owner’s name', async () => {
  const { session, reconnect, record } = await savedOffline();
  await openMore();
  await press('Sign out');
  expect(screen.getByRole('heading', { name: '1 event not sent yet' })).toBeOnTheScreen();
  await act(async () =>
    fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)),
  );
  await screen.findByRole('button', { name: 'Sign in' });

  await reconnect();
  await waitFor(() => expect(record().events[1]?.recorded_by).toBe(session.user.id));
  await waitFor(() => expect(session.yard.me()).rejects.toMatchObject({ status: 401 }));
});

/** The agent's session ends with the event still on the phone. */
const leftBehind = async (...event) => {
  const saved = await savedOffline(...event);
  saved.api.expireSessions();
  await saved.reconnect();
  await screen.findByRole('button', { name: 'Sign in' });
  return saved;
};

test('an event of an ended session is taken over by another agent, who cannot discard it', async () => {
  const { session, record, handPhoneTo } = await leftBehind();
  await handPhoneTo('traffic');
  await screen.findByText(`Waiting for ${session.user.name} to sign in on this device.`);
  expect(screen.queryByRole('button', { name: /: Arrival for/ })).toBeNull();

  await handPhoneTo('operations');
  await press(/^Take over/);
  expect(screen.queryByRole('button', { name: /^Discard/ })).toBeNull();
  await press('Send it');
  await screen.findByText('Everything is sent');
  expect(record().events[1]).toMatchObject({
    type_key: 'arrival',
    seal_no: 'S-77',
    recorded_by_name: 'Next shift',
    note: `Taken over from ${session.user.name}, who captured it.`,
  });
});

test('a supervisor can keep another person’s event as a note', async () => {
  const { record, handPhoneTo } = await leftBehind();
  await handPhoneTo('supervisor');
  await press(/^Keep as note/);
  await press('Add the note');
  await screen.findByText('Everything is sent');
  expect(record().events[1]).toMatchObject({ type_key: 'note', recorded_by_name: 'Next shift' });
});

test('another agent’s queued seal is hidden, in the queue and on the timeline', async () => {
  const { handPhoneTo } = await leftBehind('loading_end', async () => {
    await type('Pallet count', '22');
    await type('Seal number', 'S-77');
  });
  await handPhoneTo('supervisor');
  await screen.findByText('22 pallets · Seal S-77');

  await handPhoneTo('operations');
  await screen.findByText('22 pallets · Seal hidden until departure');
  await press(/T-1042 · ABC-123/);
  await screen.findByText('Timeline');
  expect(screen.getByText('22 pallets · Seal hidden until departure')).toBeOnTheScreen();
});

test('a step that is held says so when saved, and before the step that it needs is discarded', async () => {
  const { api, center, trip, open, reconnect } = await savedOffline();
  await api.signIn('traffic', center).yard.editTrip(trip.id, { version: 1, notes: 'Fragile' });
  await reconnect();
  await screen.findByRole('tab', { name: 'More, 1 failed to sync' });
  screen.unmount();
  await open(`/trips/${trip.id}/record/loading_start`);
  fireEvent.press(await screen.findByRole('radio'));
  await press('Save');
  await screen.findByText('Saved, but not sent');

  await openQueue();
  await press(/^Discard: Arrival/);
  expect(screen.getByText(/the server will refuse “Loading start”/)).toBeOnTheScreen();
});
