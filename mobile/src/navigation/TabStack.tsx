import { useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from '../hooks/useReducedMotion';
import type { ScreenParams } from '../routes';
import { BoardWithPrompts, LazyScreen } from './LazyScreen';
import type { Tab } from './tabs';

const Stack = createNativeStackNavigator<ScreenParams>();

interface TabStackProps {
  tab: Tab;
}

/** A browser leaves hidden tabs in the page, where the Tab key would still reach them. */
const InertWhileHidden = ({ children }: { children: ReactNode }) => {
  const inBrowser = { inert: !useIsFocused() };
  return (
    <View {...inBrowser} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
};

/** One tab's screens. Each draws its own header. */
export const TabStack = ({ tab }: TabStackProps) => {
  const animation = useReducedMotion() ? 'none' : 'slide_from_right';
  return (
    <InertWhileHidden>
      <Stack.Navigator screenOptions={{ headerShown: false, animation, title: tab.label }}>
        {tab.screens.map(({ name }) =>
          name === 'Board' ? (
            <Stack.Screen key={name} name={name} component={BoardWithPrompts} />
          ) : (
            <Stack.Screen key={name} name={name} component={LazyScreen} />
          ),
        )}
      </Stack.Navigator>
    </InertWhileHidden>
  );
};
