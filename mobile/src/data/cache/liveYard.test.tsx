import { Refusal } from '@outgate/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, Text } from 'react-native';
import { yardFor } from '../../../test/renderApp';
import { ApiContext } from '../../api/ApiContext';
import { useServerContact } from '../../features/auth/useServerContact';
import { OfflineBanner } from '../../features/sync/OfflineBanner';
import { useConnectivity } from '../../store/connectivity';
import { beginSession, endSession, useSignedIn } from '../../store/signedIn';
import { SyncProvider } from '../queue/SyncProvider';
import { useBoard } from './useBoard';
import { useInside } from './useInside';
import { useYardSetup } from './useYardSetup';
import { YardProvider } from './YardProvider';

const Reads = () => (
  <>
    <OfflineBanner />
    <Text>
      trips:{' '}
      {useBoard()
        .data?.map(({ status }) => status)
        .join()}
    </Text>
    <Text>
      docks:{' '}
      {useYardSetup()
        .data?.docks.map(({ label }) => label)
        .join()}
    </Text>
    <Text>
      inside:{' '}
      {useInside()
        .units.map(({ unit_plate }) => unit_plate)
        .join()}
    </Text>
  </>
);

/** The app's shell, with its reads as plain text in place of screens. */
const Shell = ({ api }) => {
  useServerContact(api);
  const session = useSignedIn((state) => state.session);
  return (
    <ApiContext value={api}>
      <SyncProvider>
        {session && (
          <YardProvider key={session.token} session={session} center={session.centers[0]}>
            <Reads />
          </YardProvider>
        )}
      </SyncProvider>
    </ApiContext>
  );
};

const start = (api) => {
  useConnectivity.setState(useConnectivity.getInitialState());
  useSignedIn.setState(useSignedIn.getInitialState());
  render(<Shell api={api} />);
};

const withLoadedTrip = async () => {
  const yard = yardFor('operations');
  const trip = await yard.api.makeTrip(yard.center, { status: 'loaded' });
  await beginSession(yard.session);
  start(yard.api);
  await screen.findByText('trips: loaded');
  return { ...yard, bill: () => yard.api.advanceTrip(trip, 'billed') };
};

const savedReads = () => AsyncStorage.getItem('outgate.reads');
const untilSaved = () => waitFor(async () => expect(await savedReads()).toMatch('"loaded"'));

const tell = (addListener, news) =>
  act(async () => addListener.mock.calls.forEach((args) => args.at(-1)(news)));

beforeEach(() => jest.clearAllMocks());

test('a visitor is pushed, and is still inside after a restart with no signal', async () => {
  const { api, center, session } = await withLoadedTrip();
  api.hold({ only: 'board' });
  await api.actAs(session.token).recordYardEvent({
    id: api.records.newId(),
    center_id: center.id,
    type_key: 'gate:entry',
    seen: { unit_plate: 'VIS-001' },
  });
  expect(await screen.findByText('inside: NLE-201,VIS-001')).toBeVisible();
  await waitFor(async () => expect(await savedReads()).toMatch('VIS-001'));
  screen.unmount();

  await beginSession(session);
  start(api);
  expect(await screen.findByText('inside: NLE-201,VIS-001')).toBeVisible();
});

test('another person’s change is pushed, with no read', async () => {
  const { api, bill } = await withLoadedTrip();
  api.hold({ only: 'board' });
  await bill();
  expect(await screen.findByText('trips: billed')).toBeVisible();
});

test('a change between the first read and the stream’s opening is not missed', async () => {
  const { api, center, session } = yardFor('operations');
  const trip = await api.makeTrip(center, { status: 'loaded' });
  const yard = api.actAs(session.token);
  const outdated = await yard.board(center.id);
  await api.advanceTrip(trip, 'billed');
  let answer;
  const board = jest.fn(yard.board).mockReturnValueOnce(new Promise((done) => (answer = done)));
  const watch = jest.fn(() => () => {});
  await beginSession(session);
  start({ ...api, actAs: () => ({ ...yard, board, watch }) });

  await waitFor(() => expect(watch).toHaveBeenCalled());
  await act(async () => {
    watch.mock.lastCall[1].onOpen();
    answer(outdated);
  });
  expect(await screen.findByText('trips: billed')).toBeVisible();
});

test('a supervisor’s change to the setup arrives, with docks in counting order', async () => {
  const { api, center } = await withLoadedTrip();
  const { yard } = api.signIn('supervisor', center);
  await yard.addDocks({ center_id: center.id, labels: ['D10', 'D2'] });
  expect(await screen.findByText('docks: D1,D2,D10')).toBeVisible();
});

test('Board is polled while the stream is down', async () => {
  const { api, bill } = await withLoadedTrip();
  await act(async () => void api.fail('unreachable', { only: 'watch' }));
  await bill();
  expect(await screen.findByText('trips: billed')).toBeVisible();
});

test('with no signal one small read is polled, and its answer brings the rest up to date', async () => {
  const { api, bill } = await withLoadedTrip();
  let restoreSignal;
  await act(async () => {
    api.fail('unreachable', { only: 'watch' });
    restoreSignal = api.fail('unreachable');
  });
  await screen.findByText(/offline/);
  await bill();
  const lastCalls = () => api.calls.slice(-3).map(({ name }) => name);
  await waitFor(() => expect(lastCalls()).toEqual(['me', 'me', 'me']), { timeout: 30_000 });

  await act(async () => restoreSignal());
  expect(await screen.findByText('trips: billed')).toBeVisible();
});

test('a trip billed while the phone is locked shows as billed on waking', async () => {
  const { bill } = await withLoadedTrip();
  await tell(AppState.addEventListener, 'background');
  await bill();
  await tell(AppState.addEventListener, 'active');
  expect(await screen.findByText('trips: billed')).toBeVisible();
});

test('the system’s word that there is no network lasts only until the server answers', async () => {
  await withLoadedTrip();
  await tell(NetInfo.addEventListener, { isConnected: false });
  expect(screen.getByText(/offline/)).toBeVisible();
  await waitFor(() => expect(screen.queryByText(/offline/)).toBeNull());
  expect(jest.mocked(NetInfo.configure).mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test('a failing server is not passed off as a current Board', async () => {
  const { api } = await withLoadedTrip();
  api.fail(new Refusal('unavailable', 'The database is away'));
  expect(await screen.findByText(/having trouble. Last update .*\d\d:\d\d/)).toBeVisible();
  expect(screen.getByText('trips: loaded')).toBeVisible();
});

test('started with no signal, time after time, the app is signed in and has its yard', async () => {
  const { api } = await withLoadedTrip();
  await untilSaved();
  screen.unmount();
  api.fail('unreachable');

  for (let starts = 0; starts < 2; starts++) {
    const before = await savedReads();
    start(api);
    expect(await screen.findByText(/You’re offline. Last update .*\d\d:\d\d/)).toBeVisible();
    expect(screen.getByText('trips: loaded')).toBeVisible();
    expect(screen.getByText('docks: D1')).toBeVisible();
    await waitFor(async () => expect(await savedReads()).not.toBe(before));
    screen.unmount();
  }
});

test('signing out clears the saved reads', async () => {
  const { api, center, open } = yardFor('operations');
  await api.makeTrip(center, { status: 'loaded' });
  await open();
  await untilSaved();
  await act(() => endSession('signOut'));
  await waitFor(async () => expect(await savedReads()).toBeNull());
});

test('one person’s saved reads are kept from the next', async () => {
  const { api, center } = await withLoadedTrip();
  await untilSaved();
  api.fail('unreachable');

  await act(() => beginSession(api.signIn('traffic', center)));
  expect(await screen.findByText('trips:')).toBeVisible();
  expect((await savedReads()) ?? '').not.toMatch('"loaded"');
});

test('a screen that could not be read is read by itself when the signal returns', async () => {
  const { api, session, open } = yardFor('supervisor');
  api.fail('unreachable');
  await open('/more/admin/people');
  await screen.findByText('Can’t reach the server');

  await act(async () => api.recover());

  expect(await screen.findByText(session.user.external_subject)).toBeOnTheScreen();
});
