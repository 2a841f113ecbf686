import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import savedQueue from '../../test/fixtures/queue-format-1.json';
import { launchApp, renderApp, yardFor } from '../../test/renderApp';

const ownClock = (instant) => new Date(instant).toTimeString().slice(0, 5);

/** A center in a zone that only the server knows, 6 h 17 min behind UTC, and a trip due there. */
const inNewZone = async () => {
  const { api, center, session } = yardFor('operations');
  const due = `${new Date().getUTCFullYear() + 1}-01-02T18:00:00.000Z`;
  await api.makeTrip(center, { planned_load_at: due });
  const tables = { 'America/Nueva': [{ at: '2017-01-01T00:00:00.000Z', offset_minutes: -377 }] };
  const actAs = (token) => {
    const yard = api.actAs(token);
    return { ...yard, timeZones: () => yard.timeZones().then(() => tables) };
  };
  api.records.centers[0].timezone = 'America/Nueva';
  return { api: { ...api, actAs }, session: api.sessionFor(session.user), due };
};

test('the server’s table redraws the times shown, and holds after a restart with no signal', async () => {
  const { api, session, due } = await inNewZone();
  const release = api.hold({ only: 'timeZones' });
  await renderApp(api, session);
  await screen.findByText(new RegExp(`Jan.*${ownClock(due)}`));
  await act(async () => release());
  await screen.findByText(/Jan.*11:43/);
  screen.unmount();

  api.fail('unreachable', { only: 'timeZones' });
  launchApp(api);
  expect(await screen.findByText(/Jan.*11:43/)).toBeVisible();
});

test('a phone that lacks the zone and is upgraded offline opens its queue, by its own clock', async () => {
  const { api, session } = await inNewZone();
  const [key, stored] = Object.entries(savedQueue.storage)[0];
  const op = { ...JSON.parse(stored), owner: session.user, timezone: 'America/Nueva' };
  await AsyncStorage.setItem(key, JSON.stringify(op));
  api.fail('unreachable');

  await renderApp(api, session, '/more/sync-queue');
  expect(await screen.findByText(new RegExp(ownClock(op.payload.occurred_at)))).toBeVisible();
});
