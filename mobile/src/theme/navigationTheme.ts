import type { Theme as NavigationTheme } from '@react-navigation/native';
import { fonts } from './fonts';
import { darkTheme, lightTheme, type Theme } from './theme';
import { useTheme } from './useTheme';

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
export const useNavigationTheme = (): NavigationTheme => (useTheme().dark ? dark : light);
