import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { ScreenParams } from '../routes';
import { CenterPickerScreen } from '../screens/auth/CenterPickerScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import type { SignedInSession } from '../store/signedIn';
import { LazyScreen } from './LazyScreen';
import { NavigationFrame } from './NavigationFrame';

const Stack = createNativeStackNavigator<
  ScreenParams & Record<'SignIn' | 'CenterPicker', undefined>
>();

/** A query client only for loading the Sync queue screen's code. */
const queries = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', retry: false } },
});

interface EntranceNavigatorProps {
  session: SignedInSession | null;
}

/** The screens outside any center: Sign-in, or the center picker and the Sync queue. */
export const EntranceNavigator = ({ session }: EntranceNavigatorProps) => (
  <QueryClientProvider client={queries}>
    <NavigationFrame>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {session ? (
          <>
            <Stack.Screen name="CenterPicker" options={{ title: 'Choose a center' }}>
              {() => <CenterPickerScreen session={session} />}
            </Stack.Screen>
            <Stack.Screen
              name="SyncQueue"
              component={LazyScreen}
              options={{ title: 'Sync queue' }}
            />
          </>
        ) : (
          <Stack.Screen name="SignIn" component={SignInScreen} />
        )}
      </Stack.Navigator>
    </NavigationFrame>
  </QueryClientProvider>
);
