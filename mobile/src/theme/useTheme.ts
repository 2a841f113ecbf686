import { Appearance } from 'react-native';
import { create } from 'zustand';
import { darkTheme, lightTheme, type Theme } from './theme';

const systemTheme = () => (Appearance.getColorScheme() === 'dark' ? darkTheme : lightTheme);

/** The light or dark theme, as the system has it. One listener serves every piece of text. */
export const useTheme = create<Theme>((set) => {
  Appearance.addChangeListener(() => set(systemTheme(), true));
  return systemTheme();
});
