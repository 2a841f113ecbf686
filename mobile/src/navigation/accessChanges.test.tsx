import '../../test/fakeCamera';
import { HOUR, instantAt } from '@outgate/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import * as WebBrowser from 'expo-web-browser';
import { launchApp, renderApp, yardFor } from '../../test/renderApp';
import { press, type } from '../../test/taps';
import { useNow } from '../data/cache/useNow';
import { useDrafts } from '../store/drafts';
import { useSignedIn } from '../store/signedIn';

jest.mock('expo-web-browser', () => ({
  openAuthSessionAsync: jest.fn(),
  maybeCompleteAuthSession: () => ({ type: 'failed' }),
}));

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `outgate://${path}`,
}));

const signInAs = ({ external_subject: grant }, button = 'Sign in') => {
  jest.mocked(WebBrowser.openAuthSessionAsync).mockImplementation(async (page) => {
    const state = new URLSearchParams(page.split('?')[1]).get('state');
    return { type: 'success', url: `outgate://signed-in?${new URLSearchParams({ grant, state })}` };
  });
  return press(button);
};

/** A person of two centers, a trip in the first, and a supervisor who can change their access. */
const arrange = async (role, wanted = {}) => {
  const { api, center } = yardFor('supervisor');
  const other = api.addCenter({ name: 'Tijuana' });
  const supervisor = api.signIn('supervisor', [center, other]).yard;
  const session = api.signIn(role, [center, other]);
  const trip = await api.makeTrip(center, wanted);
  return {
    ...{ api, center, other, supervisor, session, trip },
    open: (path) => renderApp(api, session, path),
    edit: (fields) => act(() => supervisor.editUser(session.user.id, fields)),
    endSessions: () => act(() => supervisor.endSessions(session.user.id)),
    comeBack: async () => {
      await signInAs(session.user);
      await press(/^Monterrey/);
    },
    stored: () => api.records.trips.get(trip.id),
  };
};

const holds = (label, text) =>
  waitFor(() => expect(screen.getByLabelText(label)).toHaveDisplayValue(text));
const savedReads = async () => (await AsyncStorage.getItem('outgate.reads')) ?? '';

describe('an unsaved form', () => {
  beforeEach(() => useDrafts.setState([], true));

  it('outlasts the session and a restart with its photo, for its owner alone', async () => {
    const { api, center, trip, open, endSessions, comeBack, stored } = await arrange('operations');
    const form = `/trips/${trip.id}/record/arrival`;
    await open(form);
    await type('Seal number', 'S-77');
    await press('Take photo');
    await press('Shutter');
    await screen.findByLabelText('Photo 1');
    await endSessions();
    await screen.findByText(/An unsaved form is kept/);

    screen.unmount();
    useDrafts.setState([], true);
    const next = api.signIn('operations', center);
    await renderApp(api, next, form);
    await holds('Seal number', '');
    expect(screen.queryByText(/is not saved/)).toBeNull();
    act(() => api.expireSessions(next.user));

    await comeBack();
    await screen.findByText(`Arrival for ${trip.code} is not saved`);
    await press('Continue');
    await holds('Seal number', 'S-77');
    await press('Save');
    await waitFor(() =>
      expect(stored().events.at(-1)).toMatchObject({
        seal_no: 'S-77',
        photo_paths: [expect.any(String)],
      }),
    );
    expect(useDrafts.getState()).toEqual([]);
  });

  it.each([
    ['its banner', ['Discard the unsaved form']],
    ['its form', ['Continue', 'Back']],
  ])('keeps its photo until it is discarded from %s', async (_, taps) => {
    const { trip, open, endSessions, comeBack } = await arrange('operations');
    await open(`/trips/${trip.id}/record/arrival`);
    await press('Take photo');
    await press('Shutter');
    await screen.findByLabelText('Photo 1');
    const deleteFile = jest.spyOn(File.prototype, 'delete').mockClear();
    await endSessions();
    await comeBack();
    for (const tap of taps) await press(tap);
    expect(deleteFile).not.toHaveBeenCalled();

    await press('Discard');
    expect(deleteFile).toHaveBeenCalledTimes(1);
  });

  it('waits while the role cannot save it, and is gone once discarded', async () => {
    const { trip, open, edit } = await arrange('traffic', { status: 'loaded' });
    await open(`/trips/${trip.id}/billing`);
    await type('Document number', 'F-9');
    await edit({ role: 'operations' });
    await screen.findByText(/Your access changed/);

    await edit({ role: 'traffic' });
    await press('Continue');
    await holds('Document number', 'F-9');
    await press('Back');
    await press('Discard');
    await screen.findByRole('heading', { name: 'Board' });
    expect(useDrafts.getState()).toEqual([]);
  });

  it('still asks before it overwrites an edit made meanwhile', async () => {
    const { supervisor, trip, open, endSessions, comeBack, stored } = await arrange('traffic');
    await open(`/trips/${trip.id}/edit`);
    await type('Destination', 'León');
    await endSessions();
    await supervisor.editTrip(trip.id, { destination: 'Puebla', version: trip.version });

    await comeBack();
    await press('Continue');
    await holds('Destination', 'León');
    await press('Save changes');
    await screen.findByText(/Puebla/);
    expect(stored().trip.destination).toBe('Puebla');
  });

  it('is not kept after Sign out, which has asked', async () => {
    await (await arrange('traffic')).open('/trips/new');
    await type('Destination', 'León');
    await act(async () => fireEvent.press(screen.getByRole('tab', { name: 'More' })));
    await press('Sign out');
    await screen.findByText(/will be lost/);
    await act(async () => fireEvent.press(screen.getAllByText('Sign out').at(-1)));
    await screen.findByRole('button', { name: 'Sign in' });
    expect(useDrafts.getState()).toEqual([]);
  });

  it('stays open when an old center is given back', async () => {
    const { center, other, open, edit } = await arrange('traffic');
    await edit({ center_ids: [other.id] });
    await open('/board');
    await screen.findByText(/Tijuana/);
    await act(async () => fireEvent.press(screen.getByRole('tab', { name: 'Trips' })));
    const [newTrip] = await screen.findAllByText('New trip');
    await act(async () => fireEvent.press(newTrip));
    await type('Destination', 'León');

    await edit({ center_ids: [center.id, other.id] });
    await waitFor(() => expect(useSignedIn.getState().session.centers).toHaveLength(2));
    expect(screen.getByLabelText('Destination')).toHaveDisplayValue('León');
  });
});

describe('signing in again', () => {
  const endIn = (hours) =>
    act(() =>
      useSignedIn.setState(({ session }) => ({
        session: { ...session, expires_at: instantAt(Date.now() + hours * HOUR) },
      })),
    );

  it('is offered in a session’s last 12 hours, and in its last one if put off', async () => {
    await (await arrange('traffic')).open('/board');
    endIn(12.1);
    expect(screen.queryByText(/Your session ends/)).toBeNull();
    endIn(11.9);
    await press('Not now');
    expect(screen.queryByText(/Your session ends/)).toBeNull();
    act(() => useNow.setState(instantAt(Date.now() + 11 * HOUR), true));
    expect(screen.getByText(/Your session ends/)).toBeVisible();
  });

  it('leaves an open form as it is, and ends the old session', async () => {
    const { session, trip, open, stored } = await arrange('traffic');
    await open(`/trips/${trip.id}/edit`);
    endIn(11.9);
    await type('Destination', 'León');
    await signInAs(session.user, 'Sign in again');
    await waitFor(() => expect(session.yard.me()).rejects.toMatchObject({ status: 401 }));
    expect(screen.queryByText(/Your session ends/)).toBeNull();

    await press('Save changes');
    await waitFor(() => expect(stored().trip.destination).toBe('León'));
  });
});

describe('what was read of a center', () => {
  const afterReading = async () => {
    const yard = await arrange('traffic', { status: 'billed' });
    const { document_no } = yard.stored().billing;
    await yard.open(`/trips/${yard.trip.id}`);
    await waitFor(async () => expect(await savedReads()).toContain(document_no));
    return yard;
  };

  it('goes when the person is removed from it', async () => {
    const { api, other, trip, edit } = await afterReading();
    await edit({ center_ids: [other.id] });
    await waitFor(async () => expect(await savedReads()).toContain(other.id));
    await waitFor(async () => expect(await savedReads()).not.toContain(trip.center_id));

    screen.unmount();
    launchApp(api, `/trips/${trip.id}`);
    await screen.findByText(/Trip not found/);
    expect(screen.queryByText(trip.code)).toBeNull();
  });

  it.each([
    ['their sessions are ended', ({ endSessions }) => endSessions()],
    ['they have no center left', ({ edit }) => edit({ center_ids: [] })],
  ])('goes when %s', async (_, change) => {
    await change(await afterReading());
    await waitFor(async () => expect(await savedReads()).toBe(''));
  });
});

it('leads a person with no center to the Sync queue', async () => {
  const { open, edit } = await arrange('operations');
  await open('/board');
  await edit({ center_ids: [] });
  await press(/^Sync queue/);
  await screen.findByRole('heading', { name: 'Sync queue' });
  await press('Back');
  expect(screen.getByText('You have no center')).toBeVisible();
});
