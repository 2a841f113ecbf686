import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { FontDisplay, useFonts } from 'expo-font';

export const fonts = {
  medium: 'Inter_500Medium, system-ui, sans-serif',
  bold: 'Inter_700Bold, system-ui, sans-serif',
  heavy: 'Inter_800ExtraBold, system-ui, sans-serif',
};

/** A browser draws text at once in the system's font, and swaps Inter in when it arrives. */
export const useFontsReady = (): boolean => {
  useFonts({
    Inter_500Medium: { uri: Inter_500Medium, display: FontDisplay.SWAP },
    Inter_700Bold: { uri: Inter_700Bold, display: FontDisplay.SWAP },
    Inter_800ExtraBold: { uri: Inter_800ExtraBold, display: FontDisplay.SWAP },
  });
  return true;
};
