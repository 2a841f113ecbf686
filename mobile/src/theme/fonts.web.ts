import Ionicons from '@expo/vector-icons/Ionicons';
import medium from '@fontsource/inter/files/inter-latin-500-normal.woff2';
import bold from '@fontsource/inter/files/inter-latin-700-normal.woff2';
import heavy from '@fontsource/inter/files/inter-latin-800-normal.woff2';

// Inter's Latin subset is a fourteenth of its size. The system's font draws other characters.
export const fonts = {
  medium: 'InterMedium, system-ui, sans-serif',
  bold: 'InterBold, system-ui, sans-serif',
  heavy: 'InterHeavy, system-ui, sans-serif',
  icons: Ionicons.getFontFamily(),
};

/** On a first visit a font is fetched only when it is drawn, and so after Board's trips. */
const declare = (files: Record<string, string | number>, display: FontDisplay) => {
  for (const [family, file] of Object.entries(files)) {
    const face = new FontFace(family, `url("${file}")`, { display });
    document.fonts.add(face);
    if (navigator.serviceWorker?.controller) void face.load();
  }
};

declare({ InterMedium: medium, InterBold: bold, InterHeavy: heavy }, 'swap');
declare(Ionicons.font, 'block');

/** A browser draws text at once in the system's font, and swaps Inter in when it arrives. */
export const useFontsReady = (): boolean => true;
