import { useColorScheme } from 'react-native';
import { darkTheme, lightTheme, type Theme } from './theme';

/** The light or dark theme, as the system has it. */
export const useTheme = (): Theme => (useColorScheme() === 'dark' ? darkTheme : lightTheme);
