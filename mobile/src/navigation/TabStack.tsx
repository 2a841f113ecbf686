import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { BoardScreen } from '../screens/board/BoardScreen';
import { LaterScreen } from './LaterScreen';
import type { ScreenParams } from './routes';
import type { Tab } from './tabs';

const Stack = createNativeStackNavigator<ScreenParams>();

interface TabStackProps {
  tab: Tab;
}

/** One tab's screens. Each draws its own header. */
export const TabStack = ({ tab }: TabStackProps) => {
  const animation = useReducedMotion() ? 'none' : 'slide_from_right';
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation, title: tab.label }}>
      {tab.stops.map(({ name }) =>
        name === 'Board' ? (
          <Stack.Screen key={name} name={name} component={BoardScreen} />
        ) : (
          <Stack.Screen key={name} name={name} component={LaterScreen} />
        ),
      )}
    </Stack.Navigator>
  );
};
