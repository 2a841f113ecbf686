import { getDocument, OPS } from 'pdfjs-dist/legacy/build/pdf.mjs';

const openPdf = (bytes: Uint8Array) => getDocument({ data: new Uint8Array(bytes) }).promise;

/** The words of each page, with single spaces between them, and how many images it draws. */
export const pagesOf = async (bytes: Uint8Array) => {
  const pdf = await openPdf(bytes);
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const { items } = await page.getTextContent();
    const { fnArray } = await page.getOperatorList();
    const text = items.map((item) => ('str' in item ? item.str : '')).join(' ');
    const images = fnArray.filter((operation) => operation === OPS.paintImageXObject).length;
    pages.push({ text: text.replace(/\s+/g, ' '), images });
  }
  await pdf.destroy();
  return pages;
};

/** The first page as a printer would put it on paper, in PNG. */
export const printFirstPage = async (
  bytes: Uint8Array,
  pixelsPerPoint: number,
): Promise<Buffer> => {
  const pdf = await openPdf(bytes);
  const page = await pdf.getPage(1);
  const viewport = page.getViewport({ scale: pixelsPerPoint });
  const { canvas } = (pdf.canvasFactory as any).create(viewport.width, viewport.height);
  await page.render({ canvas, viewport }).promise;
  await pdf.destroy();
  return canvas.toBuffer('image/png');
};
