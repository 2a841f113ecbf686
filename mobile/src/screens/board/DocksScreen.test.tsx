import { act, fireEvent, screen } from '@testing-library/react-native';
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
