import { memoryApi } from '@outgate/dev/memoryApi/memoryApi.ts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import * as WebBrowser from 'expo-web-browser';
import { createHash } from 'node:crypto';
import { Linking } from 'react-native';
import { launchApp } from '../../../test/renderApp';
import { press } from '../../../test/taps';

jest.mock('expo-web-browser', () => ({
  openAuthSessionAsync: jest.fn(),
  maybeCompleteAuthSession: () => ({ type: 'failed' }),
}));

// The real one reads the scheme from the manifest of a built app.
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `outgate://${path}`,
}));

const browser = jest.mocked(WebBrowser.openAuthSessionAsync);
const asked = () => new URLSearchParams(browser.mock.lastCall[0].split('?')[1]);
const returnLink = (grant, state = asked().get('state')) =>
  `${asked().get('redirect_uri')}?${new URLSearchParams({ grant, state })}`;
const linksArrive = (...urls) =>
  act(() => {
    for (const [, hear] of jest.mocked(Linking.addEventListener).mock.calls) {
      for (const url of urls) hear({ url });
    }
  });
const board = () => screen.findByRole('tab', { name: 'Board', selected: true });

const signedOut = (centerCount = 1) => {
  const api = memoryApi();
  const centers = Array.from({ length: centerCount }, (_, at) =>
    api.addCenter({ name: `Yard ${at}` }),
  );
  const email = api.addPerson('operations', centers).external_subject;
  launchApp(api);
  const exchanges = () => api.calls.filter(({ name }) => name === 'openSession');
  return { api, email, exchanges };
};

const signIn = async (outcome) => {
  browser.mockImplementation(async () => outcome());
  fireEvent.press(await screen.findByRole('button', { name: 'Sign in' }));
  await waitFor(() => expect(browser).toHaveBeenCalled());
};

beforeEach(() => jest.clearAllMocks());

test('signing in proves the challenge, keeps the token in the keychain and lands on Board', async () => {
  const { email, exchanges } = signedOut();
  await signIn(() => ({ type: 'success', url: returnLink(email) }));
  await board();

  const verifier = exchanges()[0].args[0].code_verifier;
  expect(verifier).toMatch(/^[\w-]{43,128}$/);
  expect(createHash('sha256').update(verifier).digest('base64url')).toBe(
    asked().get('code_challenge'),
  );
  const token = await SecureStore.getItemAsync('outgate.token');
  const plainStorage = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(plainStorage)).not.toMatch(token);
});

test('a link that arrives after "dismiss", and twice, signs in once', async () => {
  const { email, exchanges } = signedOut();
  await signIn(() => ({ type: 'dismiss' }));
  linksArrive(returnLink(email), returnLink(email));
  await board();
  expect(exchanges()).toHaveLength(1);
});

test('the link signs in even if the system stopped the app meanwhile', async () => {
  const { api, email } = signedOut();
  await signIn(() => new Promise(() => {}));
  screen.unmount();
  launchApp(api, returnLink(email).replace('outgate:/', ''));
  expect(await board()).toBeVisible();
});

test('coming back by the app’s icon and tapping Sign in goes on with the same attempt', async () => {
  const { email } = signedOut();
  await signIn(() => ({ type: 'dismiss' }));
  const firstPagesLink = returnLink(email);
  await press('Sign in');
  await waitFor(() => expect(browser).toHaveBeenCalledTimes(2));
  expect(browser.mock.calls[1]).toEqual(browser.mock.calls[0]);

  linksArrive(firstPagesLink);
  await board();
  expect(await SecureStore.getItemAsync('outgate.sign-in')).toBeNull();
});

test('a link that this phone did not ask for is ignored', async () => {
  const { email, exchanges } = signedOut();
  await signIn(() => ({ type: 'dismiss' }));
  linksArrive(returnLink('intruder', 'somebody-elses'), returnLink(email));
  await board();
  expect(exchanges().map(({ args }) => args[0].grant)).toEqual([email]);
});

test('a refused grant says that sign-in failed', async () => {
  signedOut();
  await signIn(() => ({ type: 'success', url: returnLink('expired') }));
  expect(await screen.findByText('Sign-in failed, try again')).toBeVisible();
});

test('a person with two centers picks one, which a restart remembers and Profile switches', async () => {
  const { api, email } = signedOut(2);
  await signIn(() => ({ type: 'success', url: returnLink(email) }));
  fireEvent.press(await screen.findByText('Yard 1'));
  await board();
  screen.unmount();

  launchApp(api, '/more/profile');
  fireEvent.press(await screen.findByRole('button', { name: /Yard 0/ }));
  await board();
  const boardsRead = () => api.calls.filter(({ name }) => name === 'board');
  await waitFor(() => expect(boardsRead().at(-1).args).toEqual([api.records.centers[0].id]));
});

test('a second tap on Sign in leaves the open page’s attempt alone', async () => {
  const { email } = signedOut();
  await signIn(() => new Promise(() => {}));
  const link = returnLink(email);
  await act(async () => void fireEvent.press(screen.getByRole('button', { name: 'Sign in' })));
  linksArrive(link);
  await board();
  expect(browser).toHaveBeenCalledTimes(1);
});
