import { act, screen } from '@testing-library/react-native';
import { launchApp, yardFor } from '../../../test/renderApp';
import { press } from '../../../test/taps';
import { beginSession } from '../../store/signedIn';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

/** Opens an address as someone who works in Monterrey, and has Guadalajara too. */
const openWall = async (path) => {
  const { api, center } = yardFor('traffic');
  const other = api.addCenter({ code: 'GDL', name: 'Guadalajara' });
  const { token, user, centers } = api.signIn('traffic', [center, other]);
  await api.makeTrip(center, { status: 'arrived', unit_plate: 'MTY-001' });
  await beginSession({ token, user, centers, centerId: center.id });
  launchApp(api, path);
  return { api, other };
};

test('follows the center in its address, and leaves the person in their own', async () => {
  const { api, other } = await openWall('/board/wall/gdl');
  await screen.findByText('The yard is clear');
  expect(screen.getByRole('heading', { name: 'Guadalajara' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).toBeNull();

  await act(() => api.makeTrip(other, { status: 'loading', unit_plate: 'JAL-001' }));
  await screen.findByLabelText(/^JAL-001, GDL-\d+, D1/);

  await press('Board');
  await screen.findByText('MTY-001');
});

test('says so when its address names a center that the person does not have', async () => {
  await openWall('/board/wall/QRO');
  await screen.findByText('You have no access to a center QRO');
});

test('gives the flags of departed trips five lines, after the units inside', async () => {
  const { api, other } = await openWall('/board/wall/GDL');
  await screen.findByText('The yard is clear');
  for (let made = 0; made < 9; made++) {
    await act(() => api.makeTrip(other, { status: 'departed', outgoingSeal: 'S-9' }));
  }
  await act(() => api.makeTrip(other, { status: 'arrived', unit_plate: 'JAL-001' }));

  await screen.findByLabelText(/^JAL-001.*Yard/);
  await screen.findByText('and 4 more');
  const [first, ...rest] = screen.getAllByLabelText(/JAL-001|Seal mismatch/);
  expect(first).toHaveAccessibleName(/JAL-001/);
  expect(rest).toHaveLength(5);
});
