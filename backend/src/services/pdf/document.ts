import { createRequire } from 'node:module';
import { Readable } from 'node:stream';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { Center } from '@outgate/domain';
import PDFDocument from 'pdfkit';
import { mark } from '../../core/mark.ts';

export type PdfDocument = PDFKit.PDFDocument;

export interface PdfFile {
  name: string;
  body: Readable;
}

/** As wide as A4 and as tall as Letter, so that it prints at full size on either. In points. */
export const PAGE = { width: 595, height: 792 };

export const COLORS = {
  main: '#111827',
  second: '#4B5563',
  faint: '#656D7C',
  accent: '#635BFF',
  bad: '#DA1212',
  badBackground: '#FEF2F2',
  late: '#92400E',
  hairline: '#D9DDF0',
  panel: '#F5F3FF',
};

const inter = (weight: string) =>
  createRequire(import.meta.url).resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`);

const FONTS = { body: inter('500Medium'), bold: inter('700Bold'), heavy: inter('800ExtraBold') };

export interface TextStyle {
  size: number;
  font?: keyof typeof FONTS;
  color?: string;
  spacing?: number;
  align?: 'center' | 'right';
  strike?: boolean;
}

export interface Position {
  x: number;
  y: number;
  width: number;
}

const MIN_FONT_SIZE = 5.5;

const applyStyle = (
  doc: PdfDocument,
  { size, font = 'body', spacing, align, strike }: TextStyle,
) => {
  doc.font(FONTS[font], size);
  return { characterSpacing: spacing, align, strike };
};

/** A font draws a tab or any other control character as a box. */
const printable = (text: string) => text.normalize('NFC').replace(/(?!\n)\p{Cc}/gu, ' ');

export const heightOf = (doc: PdfDocument, text: string, style: TextStyle, width: number) =>
  doc.heightOfString(printable(text), { ...applyStyle(doc, style), width });

/** Writes text that wraps, onto further pages unless given a height. Gives the `y` beneath it. */
export const write = (
  doc: PdfDocument,
  text: string,
  style: TextStyle,
  { x, y, ...bounds }: Position & { height?: number; ellipsis?: boolean },
) => {
  const options = { ...applyStyle(doc, style), ...bounds };
  return doc.fillColor(style.color ?? COLORS.main).text(printable(text), x, y, options).y;
};

/** Shrinks the type until the text fits its box. Only what the smallest cannot hold is cut short. */
export const writeToFit = (
  doc: PdfDocument,
  text: string,
  style: TextStyle,
  box: Position & { height: number },
): number => {
  const overflows = heightOf(doc, text, style, box.width) > box.height;
  const size = style.size * 0.9;
  return overflows && size >= MIN_FONT_SIZE
    ? writeToFit(doc, text, { ...style, size }, box)
    : write(doc, text, style, { ...box, ellipsis: overflows });
};

export const writeLabel = (
  doc: PdfDocument,
  text: string,
  position: Position,
  more?: Partial<TextStyle>,
) =>
  write(
    doc,
    text.toUpperCase(),
    { size: 7, font: 'bold', color: COLORS.faint, spacing: 0.5, ...more },
    position,
  );

export const drawRule = (doc: PdfDocument, { x, y, width }: Position) =>
  doc
    .moveTo(x, y)
    .lineTo(x + width, y)
    .lineWidth(0.75)
    .stroke(COLORS.hairline);

export const HEADER_HEIGHT = 28;

/** The logo and the document's title, with the center opposite. */
export const drawHeader = (
  doc: PdfDocument,
  title: string,
  center: Center,
  { x, y, width }: Position,
) => {
  doc
    .save()
    .translate(x, y)
    .scale(HEADER_HEIGHT / mark.size);
  doc.roundedRect(0, 0, mark.size, mark.size, mark.cornerRadius).fill(COLORS.accent);
  doc.path(mark.barrier).fill('white', 'even-odd');
  doc
    .path(mark.arrow)
    .lineWidth(mark.arrowWidth)
    .lineCap('round')
    .lineJoin('round')
    .stroke('white');
  doc.restore();

  const left = { x: x + 37, width: 120 };
  const right = { x: x + 160, width: width - 160 };
  writeLabel(doc, 'Outgate', { ...left, y }, { color: COLORS.accent });
  write(doc, title, { size: 15, font: 'heavy' }, { ...left, y: y + 10 });
  writeLabel(doc, `Center ${center.code}`, { ...right, y }, { align: 'right' });
  writeToFit(
    doc,
    center.name,
    { size: 12, font: 'bold', align: 'right' },
    { ...right, y: y + 12, height: 22 },
  );
};

interface PrintJob {
  title: string;
  now: Date;
  /** Keeps every page open until the end, so that they can be numbered. */
  bufferPages?: boolean;
}

/** Draws on a document that starts with no pages, and yields wherever it can be paused. */
export type Drawing = (doc: PdfDocument) => Iterator<void> | AsyncIterator<void>;

async function* bytesOf({ title, now, bufferPages }: PrintJob, draw: Drawing) {
  const doc = new PDFDocument({
    size: [PAGE.width, PAGE.height],
    margins: { top: 44, bottom: 62, left: 0, right: 0 },
    autoFirstPage: false,
    bufferPages,
    lang: 'en',
    displayTitle: true,
    info: { Title: title, Creator: 'Outgate', CreationDate: now },
  });
  const steps = draw(doc);
  while (!(await steps.next()).done) {
    yield (doc.read() as Buffer | null) ?? '';
    await yieldToEventLoop();
  }
  doc.end();
  yield* doc;
}

/** A PDF that is drawn only as fast as its body is read, and no further once that is destroyed. */
export const print = (job: PrintJob, draw: Drawing): PdfFile => ({
  name: `${job.title.match(/\w+/g)?.join('-')}.pdf`,
  body: Readable.from(bytesOf(job, draw), { objectMode: false }),
});
