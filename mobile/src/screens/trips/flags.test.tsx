import '../../../test/fakeCamera';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { yardFor } from '../../../test/renderApp';
import { choose, press, type } from '../../../test/taps';

const tap = (role, name) => act(async () => fireEvent.press(screen.getByRole(role, { name })));

/** The app at `path` under a trip, which an incident has flagged if there is a `note`. */
const openTrip = async (role, status, path, note?) => {
  const { api, center, session, open } = yardFor(role);
  const { id: trip_id } = await api.makeTrip(center, { status });
  const incident = { id: api.records.newId(), trip_id, type_key: 'incident', note };
  if (note) await session.yard.recordEvent(incident);
  await open(`/trips/${trip_id}${path}`);
  await screen.findByLabelText(path ? 'Note' : 'Timeline');
  return { api, stored: () => api.records.trips.get(trip_id) };
};

test('a passed inspection takes two taps, and raises no flag', async () => {
  const { stored } = await openTrip('operations', 'arrived', '/record/inspection');
  for (const name of ['Mark all OK', 'Save']) await press(name);
  await waitFor(() => expect(stored().events.at(-1).checks).toHaveLength(7));
  expect(stored().trip.flags).toEqual([]);
});

test('a checklist is taken whole or not at all, and its answers stay with its type', async () => {
  const { stored } = await openTrip('operations', 'arrived', '/record/inspection');
  await press('Save');
  expect(screen.getByText(/^Note is required/)).toBeOnTheScreen();
  await tap('radio', 'Roof: Failed');
  await press('Save');
  expect(screen.getByText('Mark every point, or none')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Flag this trip' })).toBeChecked();

  await choose('Event type', 'note');
  await type('Note', 'Nothing wrong after all');
  await press('Save');
  await waitFor(() => expect(stored().events.at(-1).type_key).toBe('note'));
  expect(stored().events.at(-1)).toMatchObject({ checks: [], raises_flag: false });
});

test('the flag starts as its type says, and can be turned off', async () => {
  const { stored } = await openTrip('operations', 'arrived', '/record/note');
  expect(screen.getByRole('switch', { name: 'Flag this trip' })).not.toBeChecked();
  await choose('Event type', 'incident');
  expect(screen.getByRole('switch', { name: 'Flag this trip' })).toBeChecked();
  await tap('switch', 'Flag this trip');
  await type('Note', 'Restacked at once');
  await press('Save');
  await waitFor(() => expect(stored().events.at(-1).type_key).toBe('incident'));
  expect(stored().trip.flags).toEqual([]);
});

test('a departure names the flag with a wrong seal or the right one, and goes on if told to', async () => {
  const { stored } = await openTrip('operations', 'billed', '/record/departure', 'Leaks oil');
  await type('Outgoing seal number', 'S-7');
  for (const name of ['Take photo', 'Shutter', 'Save']) await press(name);
  expect(screen.getByText('Leaks oil')).toBeOnTheScreen();
  await press('Correct it');

  await type('Outgoing seal number', 'S-1001');
  await press('Save');
  expect(screen.getByText('Leaks oil')).toBeOnTheScreen();
  await press('Not now');
  expect(stored().trip.status).toBe('billed');

  for (const name of ['Save', 'Go on']) await press(name);
  await waitFor(() => expect(stored().trip.status).toBe('departed'));
  expect(stored().trip.flags).toHaveLength(1);
});

test('Operations sees a flag, but no way to clear it', async () => {
  await openTrip('operations', 'arrived', '', 'Leaks oil');
  expect(screen.getByRole('alert')).toHaveTextContent(/Incident.*Leaks oil/);
  expect(screen.queryByText('Clear flag')).toBeNull();
});

test('clearing needs a signal, and keeps the reason until it has one', async () => {
  const { api, stored } = await openTrip('traffic', 'departed', '', 'Leaks oil');
  await press('Clear flag: Incident');
  await type('Reason', 'Cleaned up');
  await act(async () => void api.fail('unreachable', { only: 'clearFlag', times: 1 }));
  await act(async () => fireEvent(screen.getByLabelText('Reason'), 'submitEditing'));
  expect(await screen.findByText(/^Clearing a flag is online only/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Cleaned up');
  expect(stored().trip.flags).toHaveLength(1);
});

test('a supervisor writes a checklist as lines, and is told of one that is too long', async () => {
  const { center, session, open } = yardFor('supervisor');
  await open('/more/admin/event-types');
  await press('Add event type');
  await type('Label', 'Reefer');
  await type('Checklist', `Fuel\n${'x'.repeat(201)}`);
  await press('Add');
  expect(await screen.findByText('A point can have at most 200 characters')).toBeOnTheScreen();

  await type('Checklist', ' Fuel \r\n\nSet point\n');
  await choose('Raises a flag', true);
  await press('Add');
  await screen.findByText('Raises a flag · Checklist of 2 points');
  expect(await session.yard.eventTypes(center.id)).toContainEqual(
    expect.objectContaining({ label: 'Reefer', checklist: ['Fuel', 'Set point'] }),
  );
});
