import { useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useReducedMotion } from '../hooks/useReducedMotion';
import type { ScreenParams } from '../routes';
import { BoardWithPrompts, LazyScreen } from './LazyScreen';
import type { Tab } from './tabs';

const Stack = createNativeStackNavigator<ScreenParams>();

interface TabStackProps {
  tab: Tab;
}

/** A browser leaves hidden tabs in the page, where it would paint them and Tab would reach them. */
const HIDDEN_IN_BROWSER = Platform.select<object>({
  web: { inert: true, style: [StyleSheet.absoluteFill, { contentVisibility: 'hidden' }] },
});

const InertWhileHidden = ({ children }: { children: ReactNode }) => (
  <View style={StyleSheet.absoluteFill} {...(!useIsFocused() && HIDDEN_IN_BROWSER)}>
    {children}
  </View>
);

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
