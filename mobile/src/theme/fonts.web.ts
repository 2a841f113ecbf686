import medium from '@fontsource/inter/files/inter-latin-500-normal.woff2';
import bold from '@fontsource/inter/files/inter-latin-700-normal.woff2';
import heavy from '@fontsource/inter/files/inter-latin-800-normal.woff2';
import { FontDisplay, useFonts } from 'expo-font';

// Inter's Latin letters are a fourteenth of its size. The system's font draws any others.
export const fonts = {
  medium: 'InterMedium, system-ui, sans-serif',
  bold: 'InterBold, system-ui, sans-serif',
  heavy: 'InterHeavy, system-ui, sans-serif',
};

/** A browser draws text at once in the system's font, and swaps Inter in when it arrives. */
export const useFontsReady = (): boolean => {
  useFonts({
    InterMedium: { uri: medium, display: FontDisplay.SWAP },
    InterBold: { uri: bold, display: FontDisplay.SWAP },
    InterHeavy: { uri: heavy, display: FontDisplay.SWAP },
  });
  return true;
};
