import { NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import type { ComponentProps } from 'react';
import type { TabParams } from '../routes';
import { useNavigationTheme } from '../theme/navigationTheme';

type NavigationFrameProps = ComponentProps<typeof NavigationContainer<TabParams>>;

const documentTitle: NavigationFrameProps['documentTitle'] = {
  formatter: (options) => (options?.title ? `${options.title} · Outgate` : 'Outgate'),
};

/** A navigation container in the app's theme. */
export const NavigationFrame = (props: NavigationFrameProps) => (
  <NavigationContainer
    theme={useNavigationTheme()}
    documentTitle={documentTitle}
    onReady={SplashScreen.hide}
    {...props}
  />
);
