import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { yardFor } from '../../../test/renderApp';
import { choose, press } from '../../../test/taps';

const openDocks = async () => {
  fireEvent.press(await screen.findByRole('tab', { name: 'Board' }));
  await press('Docks');
};

test('a loading start shows on Docks while it is still in this phone’s queue', async () => {
  const { api, center, open } = yardFor('operations');
  api.addDock(center);
  const trip = await api.makeTrip(center, { status: 'arrived', unit_plate: 'ABC-123' });
  await open(`/trips/${trip.id}/record/loading_start`);
  fireEvent.press(await screen.findByRole('radio'));
  await act(async () => void api.fail('unreachable'));
  await press('Save');
  await screen.findByText(/to send later/);

  await openDocks();
  expect(await screen.findByLabelText('D1')).toHaveTextContent(
    /^D1LoadingABC-123.*Waiting to sync/,
  );
});

test('deactivating a dock that is in use warns, and Docks goes on showing its unit', async () => {
  const { api, center, open } = yardFor('supervisor');
  await api.makeTrip(center, { status: 'loading', unit_plate: 'ABC-123' });
  await open('/more/admin/docks');
  await press('Edit D1');
  expect(screen.queryByText(/^In use/)).toBeNull();
  await choose('Active', false);
  expect(screen.getByText('In use by ABC-123')).toBeOnTheScreen();
  await press('Save');
  await screen.findByText('Dock saved');

  await openDocks();
  expect(await screen.findByLabelText('D1')).toHaveTextContent(/^D1LoadingDeactivatedABC-123/);
});

test('Traffic can call an overdue unit’s driver, and cannot send a unit to a dock', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { api, center, open } = yardFor('traffic');
  api.addDock(center);
  await api.makeTrip(center, {
    planned_load_at: '2020-01-01T12:00:00Z',
    driver_phone: '+52 (33) 0155-1000',
  });
  await open('/board/docks');
  await press('Call Raúl Cantú');
  expect(openURL).toHaveBeenCalledWith('tel:+523301551000');
  expect(screen.queryByRole('button', { name: /^Send a unit/ })).toBeNull();
});

test('warns when someone else takes the dock while a unit is being picked', async () => {
  const { api, center, open } = yardFor('operations');
  api.addDock(center);
  await open('/board/docks');
  await press('Send a unit to D1');
  await act(() => api.makeTrip(center, { status: 'loading', unit_plate: 'ABC-123' }));
  await screen.findByText('It is now taken by ABC-123.');
});
