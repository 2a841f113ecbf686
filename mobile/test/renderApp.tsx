import { memoryApi } from '@outgate/dev/memoryApi/memoryApi.ts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { Linking } from 'react-native';
import { App } from '../App';
import '../src/navigation/lazyScreens';
import { useConnectivity } from '../src/store/connectivity';
import { beginSession, useSignedIn } from '../src/store/signedIn';
import { useTimeZones } from '../src/store/timeZones';

beforeEach(() => AsyncStorage.clear());

/** Starts the whole app, as after a restart, with whatever the phone's storage holds. */
export const launchApp = (api, path?: string) => {
  useConnectivity.setState(useConnectivity.getInitialState());
  useSignedIn.setState(useSignedIn.getInitialState());
  useTimeZones.setState({}, true);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path ? `outgate:/${path}` : null);
  return render(<App api={api} />);
};

/** Starts the app with a session already on the phone, at an address such as `/trips/new`. */
export const renderApp = async (api, { token, user, centers }, path?: string) => {
  await beginSession({ token, user, centers, centerId: centers[0].id });
  const app = launchApp(api, path);
  await screen.findByRole('tab', { name: 'Board' });
  // The address has been followed, and is of no concern to a later Sign-in.
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  return app;
};

/** An empty center and a person in it. Arrange things through `api`, then `open` the app. */
export const yardFor = (role) => {
  // Ids that counted from 1 would let a test restore the reads that the one before it saved last.
  const api = memoryApi({ newId: randomUUID });
  const center = api.addCenter();
  const session = api.signIn(role, [center]);
  return { api, center, session, open: (path?: string) => renderApp(api, session, path) };
};
