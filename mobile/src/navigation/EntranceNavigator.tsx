import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { ScreenParams } from '../routes';
import { CenterPickerScreen } from '../screens/auth/CenterPickerScreen';
import type { SignedInSession } from '../store/signedIn';
import { LazyScreen } from './LazyScreen';
import { NavigationFrame } from './NavigationFrame';

const Stack = createNativeStackNavigator<ScreenParams & Record<'CenterPicker', undefined>>();

/** A query client only for loading the Sync queue screen's code. */
const queries = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', retry: false } },
});

interface EntranceNavigatorProps {
  session: SignedInSession;
}

/** The screens of a person who is in no center: the center picker and the Sync queue. */
export const EntranceNavigator = ({ session }: EntranceNavigatorProps) => (
  <QueryClientProvider client={queries}>
    <NavigationFrame>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="CenterPicker" options={{ title: 'Choose a center' }}>
          {() => <CenterPickerScreen session={session} />}
        </Stack.Screen>
        <Stack.Screen name="SyncQueue" component={LazyScreen} options={{ title: 'Sync queue' }} />
      </Stack.Navigator>
    </NavigationFrame>
  </QueryClientProvider>
);
