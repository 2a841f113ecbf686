import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

export const fonts = {
  medium: 'Inter_500Medium',
  bold: 'Inter_700Bold',
  heavy: 'Inter_800ExtraBold',
  icons: Ionicons.getFontFamily(),
};

const FILES = { Inter_500Medium, Inter_700Bold, Inter_800ExtraBold, ...Ionicons.font };

/** Whether text may be drawn. A phone does not redraw text when its font arrives, so it waits. */
export const useFontsReady = (): boolean => {
  const [loaded, error] = useFonts(FILES);
  return loaded || error !== null;
};
