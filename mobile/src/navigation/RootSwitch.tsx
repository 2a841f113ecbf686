import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { YardProvider } from '../features/yard/YardProvider';
import { CenterPickerScreen } from '../screens/auth/CenterPickerScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { centerOf, useSignedIn } from '../store/signedIn';
import { NavigationFrame } from './NavigationFrame';
import { YardNavigator } from './YardNavigator';

const Entrance = createNativeStackNavigator();

/** The session alone picks what shows: Sign-in, the center picker, or the yard. */
export const RootSwitch = () => {
  const session = useSignedIn((state) => state.session);
  const center = session && centerOf(session);

  // The address belongs to the first visit. Another person or center starts again at Board.
  const visit = center && `${session.token}/${center.id}`;
  const [visits, setVisits] = useState({ last: '', count: 0 });
  if (visit && visit !== visits.last) setVisits({ last: visit, count: visits.count + 1 });

  if (session === undefined) return null;
  if (center) {
    return (
      <YardProvider key={session.token} session={session} center={center}>
        <YardNavigator key={center.id} followsAddress={visits.count === 1} />
      </YardProvider>
    );
  }
  return (
    <NavigationFrame>
      <Entrance.Navigator screenOptions={{ headerShown: false }}>
        {session ? (
          <Entrance.Screen name="CenterPicker" options={{ title: 'Choose a center' }}>
            {() => <CenterPickerScreen session={session} />}
          </Entrance.Screen>
        ) : (
          <Entrance.Screen name="SignIn" component={SignInScreen} />
        )}
      </Entrance.Navigator>
    </NavigationFrame>
  );
};
