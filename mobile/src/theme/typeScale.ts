import type { TextStyle } from 'react-native';
import { fonts } from './fonts';

export const typeScale = {
  display: { fontFamily: fonts.heavy, fontSize: 32, lineHeight: 40, letterSpacing: -0.9 },
  headline: { fontFamily: fonts.heavy, fontSize: 26, lineHeight: 32, letterSpacing: -0.6 },
  title: { fontFamily: fonts.heavy, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.heavy, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  strong: { fontFamily: fonts.heavy, fontSize: 15, lineHeight: 21, letterSpacing: -0.1 },
  bodyBold: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 21, letterSpacing: -0.1 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21, letterSpacing: -0.1 },
  smallStrong: { fontFamily: fonts.heavy, fontSize: 13, lineHeight: 18 },
  smallBold: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.heavy, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  tiny: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 16 },
  label: {
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
  // Under 16, Safari on an iPhone zooms the page when a field takes the focus.
  input: { fontFamily: fonts.medium, fontSize: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typeScale;

/** How far text follows the system's text size. Titles start large, so they stop sooner. */
export const MAX_TEXT_SCALE = { usual: 2, titles: 1.6, compact: 1.5 };
