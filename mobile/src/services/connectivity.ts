import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/** Reports the system's network changes. They do not prove that the server can be reached. */
export const watchNetwork = (healthUrl: string, onChange: (connected: boolean) => void) => {
  // Left alone, NetInfo probes a Google address. Our own calls are the only probe we need.
  NetInfo.configure({ reachabilityUrl: healthUrl, reachabilityShouldRun: () => false });
  let wasConnected = true;
  return NetInfo.addEventListener(({ isConnected }) => {
    const connected = isConnected !== false;
    if (connected !== wasConnected) onChange(connected);
    wasConnected = connected;
  });
};

/** Tells when the app comes to the front or leaves it. */
export const watchForeground = (onChange: (inFront: boolean) => void) => {
  // A tab opened in the background gets no event until it is first shown.
  if (AppState.currentState === 'background') onChange(false);
  const subscription = AppState.addEventListener('change', (state) => onChange(state === 'active'));
  return () => subscription.remove();
};
