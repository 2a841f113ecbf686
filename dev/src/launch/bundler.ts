import { cp } from 'node:fs/promises';
import type { Addresses } from './addresses.ts';
import { keepRunning } from './launch.ts';

const PROJECT = new URL('../../app/', import.meta.url);

/** Serves dev/app with Expo, handing it the given settings. */
export const startBundler = async (
  { lan, host, ports }: Addresses,
  settings: Record<`EXPO_PUBLIC_${string}`, string>,
) => {
  // The page and its icons are the app's own, and Expo follows no link out of a project.
  await cp(new URL('../../mobile/public', PROJECT), new URL('public', PROJECT), {
    recursive: true,
  });
  await keepRunning(
    ['expo/bin/cli', 'start', '--port', `${ports.app}`, lan ? '--lan' : '--localhost'],
    {
      readyAt: `http://127.0.0.1:${ports.app}/manifest.json`,
      cwd: PROJECT,
      env: {
        ...settings,
        REACT_NATIVE_PACKAGER_HOSTNAME: host,
        // Expo stops watching for changes where it finds CI set.
        CI: 'false',
        // Without these it goes to the network, for its debugger among other things.
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  );
};
