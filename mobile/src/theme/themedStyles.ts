import { StyleSheet } from 'react-native';
import { inkColor, type Ink, type Theme } from './theme';
import { useTheme } from './useTheme';

/** Makes a hook for a style sheet that is built once per theme, on first use. */
export const themedStyles = <Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): (() => Styles) => {
  const sheets = new Map<Theme, Styles>();
  const sheetFor = (theme: Theme): Styles => {
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
  return function useStyles() {
    return sheetFor(useTheme());
  };
};

/** A style for each ink. In a browser, a colour given inline is parsed again on every render. */
export const useInks = themedStyles((theme) => {
  const inks = [...Object.keys({ ...theme.text, ...theme.tones }), 'onAccent', 'onBad'] as Ink[];
  return Object.fromEntries(inks.map((ink) => [ink, { color: inkColor(theme, ink) }]));
});
