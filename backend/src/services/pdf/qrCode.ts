import QRCode from 'qrcode';
import type { PdfDocument, Position } from './document.ts';

/** Drawn as shapes, so it is sharp on any printer. It still reads with a quarter of it smudged. */
export const drawQrCode = (doc: PdfDocument, text: string, { x, y, width }: Position) => {
  const { size, data } = QRCode.create(text, { errorCorrectionLevel: 'Q' }).modules;
  doc
    .save()
    .translate(x, y)
    .scale(width / size);
  for (let row = 0; row < size; row++) {
    const modules = data.subarray(row * size, (row + 1) * size).join('');
    for (const { 0: dark, index } of modules.matchAll(/1+/g)) {
      doc.rect(index, row, dark.length, 1);
    }
  }
  doc.fill('black').restore();
};
