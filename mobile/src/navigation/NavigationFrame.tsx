import { NavigationContainer, type Theme as NavigationTheme } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import type { ComponentProps } from 'react';
import type { TabParams } from '../routes';
import { fonts } from '../theme/fonts';
import { darkTheme, lightTheme, type Theme } from '../theme/theme';
import { useTheme } from '../theme/useTheme';

// Each weight is a family of its own, so none may be made bolder still.
const face = (fontFamily: string) => ({ fontFamily, fontWeight: 'normal' as const });

const forNavigation = ({ dark, colors, text, tones }: Theme): NavigationTheme => ({
  dark,
  colors: {
    primary: tones.accent.ink,
    background: colors.canvas,
    card: colors.canvas,
    text: text.main,
    border: colors.hairline,
    notification: tones.bad.ink,
  },
  fonts: {
    regular: face(fonts.medium),
    medium: face(fonts.bold),
    bold: face(fonts.bold),
    heavy: face(fonts.heavy),
  },
});

const light = forNavigation(lightTheme);
const dark = forNavigation(darkTheme);

/** The current theme, in the shape that NavigationContainer takes. */
const useNavigationTheme = (): NavigationTheme => (useTheme().dark ? dark : light);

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
