import QRCode from 'qrcode';
import type { Paper, Spot } from './paper.ts';

/** Drawn as shapes, so it is sharp on any printer. It still reads with a quarter of it smudged. */
export const drawQrCode = (paper: Paper, text: string, { x, y, width }: Spot) => {
  const { size, data } = QRCode.create(text, { errorCorrectionLevel: 'Q' }).modules;
  paper
    .save()
    .translate(x, y)
    .scale(width / size);
  for (let row = 0; row < size; row++) {
    const modules = data.subarray(row * size, (row + 1) * size).join('');
    for (const { 0: dark, index } of modules.matchAll(/1+/g)) {
      paper.rect(index, row, dark.length, 1);
    }
  }
  paper.fill('black').restore();
};
