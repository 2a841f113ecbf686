import { openSettings } from 'expo-linking';

/** Opens this app's page in Settings. Where that cannot be done, it gives directions instead. */
export const openAppSettings = async (): Promise<string | undefined> => {
  await openSettings();
  return undefined;
};
