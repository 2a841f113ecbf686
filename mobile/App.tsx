import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import type { Api } from './src/api/Api';
import { ApiContext } from './src/api/ApiContext';
import { Toaster } from './src/components/toasts';
import { useServerContact } from './src/features/auth/useServerContact';
import { SyncProvider } from './src/features/sync/SyncProvider';
import { CrashNet } from './src/navigation/CrashNet';
import { GestureRoot } from './src/navigation/GestureRoot';
import { RootSwitch } from './src/navigation/RootSwitch';
import { useFontsReady } from './src/theme/fonts';

// The splash stays until the first screen is ready, so that nothing flashes while storage is read.
void SplashScreen.preventAutoHideAsync();

interface AppProps {
  api: Api;
}

/** Outgate, on whichever server the entry point hands in. */
export const App = ({ api }: AppProps) => {
  const fontsReady = useFontsReady();
  useServerContact(api);
  return (
    <GestureRoot>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ApiContext value={api}>
          <SyncProvider>
            <CrashNet>{fontsReady && <RootSwitch />}</CrashNet>
          </SyncProvider>
        </ApiContext>
        <Toaster />
        <StatusBar style="auto" />
      </SafeAreaProvider>
    </GestureRoot>
  );
};
