import {
  darkColors,
  darkScene,
  darkText,
  darkTones,
  lightColors,
  lightScene,
  lightText,
  lightTones,
} from './colors';
import { typeScale } from './typeScale';

export const lightTheme = {
  dark: false,
  colors: lightColors,
  text: lightText,
  tones: lightTones,
  scene: lightScene,
  type: typeScale,
  space: { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, huge: 40 },
  radius: { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 },
  size: { touch: 44, field: 50, row: 60, header: 68, column: 560 },
  shadow: `0 2px 6px ${lightColors.shadow}`,
};

export type Theme = typeof lightTheme;

export const darkTheme: Theme = {
  ...lightTheme,
  dark: true,
  colors: darkColors,
  text: darkText,
  tones: darkTones,
  scene: darkScene,
};

/** A meaning or a trip status, which has a text colour and a background. */
export type Tone = keyof Theme['tones'];

/** The name of any colour for text or an icon. */
export type Ink = Tone | keyof Theme['text'] | 'onAccent' | 'onBad';

export const inkColor = (theme: Theme, ink: Ink): string => {
  if (ink === 'main' || ink === 'second' || ink === 'faint') return theme.text[ink];
  if (ink === 'onAccent' || ink === 'onBad') return theme.colors[ink];
  return theme.tones[ink].ink;
};
