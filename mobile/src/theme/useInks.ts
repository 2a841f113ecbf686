import { inkColor, type Ink } from './theme';
import { themedStyles } from './themedStyles';

/** A style for each ink. In a browser, a colour given inline is parsed again on every render. */
export const useInks = themedStyles((theme) => {
  const inks = [...Object.keys({ ...theme.text, ...theme.tones }), 'onAccent', 'onBad'] as Ink[];
  return Object.fromEntries(inks.map((ink) => [ink, { color: inkColor(theme, ink) }]));
});
