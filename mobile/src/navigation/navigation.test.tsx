import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { yardFor } from '../../test/renderApp';

const tabNames = () => screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel);
const openTab = () => screen.getByRole('tab', { selected: true }).props.accessibilityLabel;

test.each([
  ['traffic', ['Board', 'Trips', 'Reports', 'More']],
  ['operations', ['Board', 'Trips', 'Capture', 'More']],
  ['supervisor', ['Board', 'Trips', 'Capture', 'Reports', 'More']],
])('%s lands on Board, with the tabs of the role', async (role, tabs) => {
  await yardFor(role).open();
  expect(tabNames()).toEqual(tabs);
  expect(openTab()).toBe('Board');
});

test('an address opens its screen, and Back leads to the first screen of its tab', async () => {
  const { open, session } = yardFor('traffic');
  await open('/more/profile');
  expect(await screen.findByText(session.user.external_subject)).toBeVisible();

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(await screen.findByRole('heading', { name: 'More' })).toBeVisible();
});

test('an address that the role may not open leads to Board', async () => {
  await yardFor('operations').open('/more/admin/people');
  expect(openTab()).toBe('Board');
});

test('a change of role changes the tabs without signing in again', async () => {
  const { api, center, session, open } = yardFor('operations');
  await open();
  const supervisor = api.signIn('supervisor', [center]);
  await act(() => supervisor.yard.editUser(session.user.id, { role: 'traffic' }));
  await waitFor(() => expect(tabNames()).toEqual(['Board', 'Trips', 'Reports', 'More']));
});

test.each([
  ['MTY', /ABC-123/],
  ['GDL', 'No trips assigned'],
])('a QR link to T-100 in %s, opened while working in MTY, shows %s', async (code, shown) => {
  const { api, center, open } = yardFor('operations');
  await api.makeTrip(center, { code: 'T-100', unit_plate: 'ABC-123' });
  await open(`/trip/${code}/T-100`);
  expect(await screen.findByText(shown)).toBeVisible();
  expect(openTab()).toBe('Trips');
});
