import { DAY, instantAt } from '@outgate/domain';
import { screen, waitFor, within } from '@testing-library/react-native';
import { launchApp, yardFor } from '../../../test/renderApp';
import { choose, press, type } from '../../../test/taps';

it('makes a key, shows its token once, and revokes it, all in the change log', async () => {
  const { api, open } = yardFor('supervisor');
  await open('/more/admin');
  await press(/^Keys/);
  await screen.findByText('No keys yet');

  await press('New key');
  await press('Make key');
  await screen.findByText('Name is required');
  await type('Name', 'Night import');
  await choose('Access', 'traffic');
  await press('Make key');
  await screen.findByText('Copy the token now');
  const [token] = api.records.keys.keys();
  await press('Back');
  await press('Stay');
  expect(screen.getByDisplayValue(token)).toBeOnTheScreen();

  await press('I have copied it');
  expect(screen.queryByDisplayValue(token)).toBeNull();
  expect(within(screen.getByLabelText('Night import')).getByText('Never')).toBeOnTheScreen();
  await press('Revoke Night import');
  await press('Revoke key');
  await screen.findByText('Revoked or expired');

  await press('Back');
  await press(/^Change log/);
  await screen.findByText('Revoked key Night import');
  expect(screen.getByText('Added key Night import')).toBeOnTheScreen();
  expect(screen.getByText('Access: Traffic')).toBeOnTheScreen();
});

it('puts a board key in the place of a supervisor’s session, also after a restart', async () => {
  const { api, center, session, open } = yardFor('supervisor');
  const app = await open('/more');
  await press(/^Use as a wall screen/);
  await press('Start');
  await screen.findByLabelText('Stop this wall screen');
  await waitFor(() => expect(api.records.sessions.has(session.token)).toBe(false));
  expect([...api.records.keys.values()]).toMatchObject([
    { center_id: center.id, name: 'Wall screen', access: 'board', revoked_at: null },
  ]);

  app.unmount();
  launchApp(api);
  await screen.findByLabelText('Stop this wall screen');
  expect(screen.queryByRole('tab')).toBeNull();
});

it('warns of the keys that are in their last 30 days', async () => {
  const { api, center, session, open } = yardFor('supervisor');
  for (const [name, days] of Object.entries({ Soon: 29, Later: 31, Past: -1, Revoked: 5 })) {
    const { key, token } = await session.yard.addKey({
      center_id: center.id,
      name,
      access: 'read',
    });
    api.records.keys.get(token).expires_at = instantAt(Date.now() + days * DAY);
    if (name === 'Revoked') await session.yard.revokeKey(key.id);
  }
  await open('/more/admin');

  await screen.findByText('A key expires soon');
  expect(screen.getByText(/^Soon stops working on \d+ \w+ \d{4}\. Make/)).toBeOnTheScreen();
});
