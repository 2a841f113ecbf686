// Draws the app's icons and splash from its mark. The results are committed.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import mark from '../assets/mark.json' with { type: 'json' };
import { lightColors } from '../src/theme/colors.ts';

const { accent, onAccent } = lightColors;

const GROUNDS = {
  none: '',
  square: `<rect width="100%" height="100%" fill="${accent}"/>`,
  tile: `<rect width="100%" height="100%" rx="${mark.cornerRadius}" fill="${accent}"/>`,
};

// `scale` keeps the mark inside whatever shape the system cuts from the picture.
const PICTURES = [
  { file: 'assets/icon.png', pixels: 1024, ground: 'square', scale: 0.95 },
  { file: 'assets/adaptive-icon.png', pixels: 1024, ground: 'none', scale: 0.6 },
  { file: 'assets/splash.png', pixels: 512, ground: 'tile', scale: 1 },
  { file: 'assets/favicon.png', pixels: 48, ground: 'tile', scale: 1.1 },
  { file: 'public/icon-192.png', pixels: 192, ground: 'tile', scale: 1 },
  { file: 'public/icon-512.png', pixels: 512, ground: 'tile', scale: 1 },
  { file: 'public/icon-maskable.png', pixels: 512, ground: 'square', scale: 0.85 },
] as const;

for (const { file, pixels, ground, scale } of PICTURES) {
  const margin = (mark.size * (1 - scale)) / 2;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}"
         viewBox="0 0 ${mark.size} ${mark.size}">
      ${GROUNDS[ground]}
      <g transform="translate(${margin} ${margin}) scale(${scale})">
        <path d="${mark.barrier}" fill="${onAccent}" fill-rule="evenodd"/>
        <path d="${mark.arrow}" fill="none" stroke="${onAccent}" stroke-width="${mark.arrowWidth}"
              stroke-linecap="round" stroke-linejoin="round"/>
      </g>
    </svg>`;
  await sharp(Buffer.from(svg))
    // The App Store refuses an icon with an alpha channel.
    .flatten(ground === 'square')
    .png({ compressionLevel: 9 })
    .toFile(fileURLToPath(new URL(`../${file}`, import.meta.url)));
}
