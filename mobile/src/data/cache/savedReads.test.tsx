import '../../../test/fakeCamera';
import { MINUTE, instantAt, isUnitMove } from '@outgate/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { act, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { launchApp, yardFor } from '../../../test/renderApp';
import { press } from '../../../test/taps';
import { withCacheEviction } from '../../services/deviceStorage';
import { beginSession } from '../../store/signedIn';
import { savedReadsOf } from './savedReads';
import { yardKeys } from './yardKeys';

const savedReads = () => AsyncStorage.getItem('outgate.reads');
const setItem = jest.mocked(AsyncStorage.setItem);
const write = setItem.getMockImplementation();

const refuseWrites = (isFull) =>
  setItem.mockImplementation(async (key, value) => {
    if (await isFull(key, value)) throw new Error('database or disk is full');
    return write(key, value);
  });

afterEach(() => setItem.mockImplementation(write));

/** Saves a Board of 4,000 assigned trips, due a minute apart around now, and reads back its codes. */
const codesKeptOfHugeBoard = async (
  plan = {},
  { api, center, session } = yardFor('operations'),
) => {
  await beginSession(session);
  const assigned = await api.makeTrip(center, plan);
  const dueIn = (minutes) => instantAt(Date.now() + minutes * MINUTE);
  const board = [
    await api.makeTrip(center, { code: 'GONE', status: 'departed', planned_load_at: dueIn(0) }),
    ...Array.from({ length: 4000 }, (_, index) => index - 2000).map((minutes) => ({
      ...assigned,
      code: `DUE${minutes}`,
      planned_load_at: dueIn(minutes),
    })),
    await api.makeTrip(center, { code: 'INSIDE', status: 'billed', planned_load_at: dueIn(9000) }),
  ];
  const [before, after] = [1, 2].map(() => new QueryClient());
  before.setQueryData(yardKeys.board(center.id), board);
  const options = savedReadsOf(session.user.id);
  await persistQueryClientSave({ ...options, queryClient: before });
  await persistQueryClientRestore({ ...options, queryClient: after });
  return (after.getQueryData(yardKeys.board(center.id)) ?? []).map(({ code }) => code);
};

const among = (codes) => (code) => codes.includes(code);
const SAMPLES = ['GONE', 'DUE-2000', 'DUE-60', 'DUE60', 'DUE1999', 'INSIDE'];

test('of a Board too large to save, the units inside and the trips due soonest are kept', async () => {
  const codes = await codesKeptOfHugeBoard();
  expect(SAMPLES.filter(among(codes))).toEqual(['DUE-60', 'DUE60', 'INSIDE']);
  expect(codes.length).toBeGreaterThan(1700);
});

test('a Board that was cut down says so with no signal, until it has been read again', async () => {
  const yard = yardFor('operations');
  refuseWrites((key, value) => value.length > 60_000);
  await codesKeptOfHugeBoard({}, yard);
  yard.api.fail('unreachable');
  launchApp(yard.api);
  await screen.findByText(/kept only part of Board/);

  await act(async () => yard.api.recover());
  await screen.findByLabelText('All 3');
  await act(async () => void yard.api.fail('unreachable'));
  expect(await screen.findByText(/offline/)).not.toHaveTextContent(/part of Board/);
});

test('reads that the first release saved know who is inside, and can let them out', async () => {
  const { api, center, session } = yardFor('operations');
  await beginSession(session);
  const trips = [];
  for (const status of ['assigned', 'arrived', 'loaded', 'departed']) {
    trips.push(await api.makeTrip(center, { status }));
  }
  const types = await api.signIn('operations', center).yard.eventTypes(center.id);
  const [before, after] = [1, 2].map(() => new QueryClient());
  const unknown = {
    inside: undefined,
    at_dock: undefined,
    times_turned_away: undefined,
    flags: undefined,
  };
  before.setQueryData(
    yardKeys.board(center.id),
    trips.map((trip) => ({ ...trip, ...unknown })),
  );
  before.setQueryData(yardKeys.setup(center.id), {
    event_types: types
      .filter(({ key }) => !isUnitMove(key))
      .map((type) => ({ ...type, raises_flag: undefined, checklist: undefined })),
  });
  const options = savedReadsOf(session.user.id);
  await persistQueryClientSave({ ...options, queryClient: before });
  await persistQueryClientRestore({ ...options, queryClient: after });

  const keysOf = (list) => list.map((type) => [type.key, type.raises_flag, type.checklist]).sort();
  expect(after.getQueryData(yardKeys.board(center.id))).toEqual(trips);
  expect(keysOf(after.getQueryData(yardKeys.setup(center.id)).event_types)).toEqual(keysOf(types));
});

test('reads are written again only once they have changed, or have given way', async () => {
  const { center, session } = yardFor('operations');
  await beginSession(session);
  const queryClient = new QueryClient();
  const options = { ...savedReadsOf(session.user.id), queryClient };
  const writesAfter = async (change) => {
    await change();
    setItem.mockClear();
    await persistQueryClientSave(options);
    return setItem.mock.calls.length;
  };
  const queryKey = yardKeys.board(center.id);
  const read = (queryFn) => () => queryClient.query({ queryKey, queryFn }).catch(() => null);
  const refusedOnce = jest.fn().mockRejectedValueOnce(new Error('Full'));

  expect(await writesAfter(read(async () => []))).toBe(1);
  expect(await writesAfter(read(() => Promise.reject(new Error('No signal'))))).toBe(0);
  expect(await writesAfter(() => withCacheEviction(refusedOnce))).toBe(1);
  expect(await writesAfter(read(async () => []))).toBe(1);
});

test('what is saved stays under the 2 MB that Android can read back, in any script', async () => {
  expect(await codesKeptOfHugeBoard({ notes: '冷蔵'.repeat(100) })).toContain('INSIDE');
  expect(Buffer.byteLength(await savedReads())).toBeLessThan(2_000_000);
});

test('nearly full storage keeps as much of Board as it has room for', async () => {
  refuseWrites((key, value) => value.length > 300_000);
  const codes = await codesKeptOfHugeBoard();
  expect(SAMPLES.filter(among(codes))).toEqual(['DUE-60', 'DUE60', 'INSIDE']);
});

describe('saved reads give way', () => {
  const openArrival = async () => {
    const { api, center, open } = yardFor('operations');
    const trip = await api.makeTrip(center);
    await open(`/trips/${trip.id}/record/arrival`);
    await waitFor(async () => expect(await savedReads()).toMatch(trip.code));
  };

  test('to an event', async () => {
    await openArrival();
    refuseWrites(async (key) => key !== 'outgate.reads' && (await savedReads()));
    await press('Save');
    expect(await screen.findByText(/^(Saved|Could not save)/)).toHaveTextContent(/^Saved/);
  });

  test('to its photo', async () => {
    await openArrival();
    await press('Take photo');
    await press('Shutter');
    jest.spyOn(File.prototype, 'copy').mockRejectedValueOnce(new Error('No space left on device'));
    jest.mocked(AsyncStorage.removeItem).mockClear();
    await press('Save');
    expect(await screen.findByText(/^(Saved|Could not save)/)).toHaveTextContent(/^Saved/);
    expect(AsyncStorage.removeItem).toHaveBeenCalledWith('outgate.reads');
  });
});
