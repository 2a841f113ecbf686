import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { ScreenParams } from '../routes';
import { LazyScreen } from './LazyScreen';
import { NavigationFrame } from './NavigationFrame';

const Stack = createNativeStackNavigator<ScreenParams>();

/** A query client only for loading the Sync queue screen's code. */
const queries = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', retry: false } },
});

/** The screens of a person who is in no center: the center picker and the Sync queue. */
export const EntranceNavigator = () => (
  <QueryClientProvider client={queries}>
    <NavigationFrame>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen
          name="CenterPicker"
          component={LazyScreen}
          options={{ title: 'Choose a center' }}
        />
        <Stack.Screen name="SyncQueue" component={LazyScreen} options={{ title: 'Sync queue' }} />
      </Stack.Navigator>
    </NavigationFrame>
  </QueryClientProvider>
);
