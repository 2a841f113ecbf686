import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Banner } from '../../components/Banner';
import { Welcome } from '../../features/auth/Welcome';

/** The only screen of an app that was built without an HTTPS address. It calls nothing. */
export const NoSecureServerScreen = () => (
  <SafeAreaProvider>
    <Welcome>
      <Banner
        tone="bad"
        title="Outgate needs a secure server"
        message="Open it at an https:// address, or build the phone app with one in EXPO_PUBLIC_API_URL."
      />
    </Welcome>
  </SafeAreaProvider>
);
