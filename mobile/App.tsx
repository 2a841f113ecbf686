import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import type { Api } from './src/api/Api';
import { ApiContext } from './src/api/ApiContext';
import { Toaster } from './src/components/toasts';
import { SyncProvider } from './src/data/queue/SyncProvider';
import { useServerContact } from './src/features/auth/useServerContact';
import { GestureRoot } from './src/navigation/GestureRoot';
import { RootErrorBoundary } from './src/navigation/RootErrorBoundary';
import { RootSwitch } from './src/navigation/RootSwitch';
import { drawListsPromptly } from './src/services/longLists';
import { useFontsReady } from './src/theme/fonts';

// The splash stays until the first screen is ready, so that nothing flashes while storage is read.
void SplashScreen.preventAutoHideAsync();

drawListsPromptly();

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
            <RootErrorBoundary>{fontsReady && <RootSwitch />}</RootErrorBoundary>
          </SyncProvider>
        </ApiContext>
        <Toaster />
        <StatusBar style="auto" />
      </SafeAreaProvider>
    </GestureRoot>
  );
};
