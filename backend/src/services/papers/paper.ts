import { createRequire } from 'node:module';
import { Readable } from 'node:stream';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { mark, type Center } from '@outgate/domain';
import PDFDocument from 'pdfkit';

export type Paper = PDFKit.PDFDocument;

export interface Printout {
  name: string;
  body: Readable;
}

/** As wide as A4 and as tall as Letter, so that it prints at full size on either. In points. */
export const PAGE = { width: 595, height: 792 };

export const INK = {
  main: '#111827',
  second: '#4B5563',
  faint: '#656D7C',
  accent: '#635BFF',
  bad: '#DA1212',
  badWash: '#FEF2F2',
  late: '#92400E',
  hairline: '#D9DDF0',
  panel: '#F5F3FF',
};

const inter = (weight: string) =>
  createRequire(import.meta.url).resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`);

const FONTS = { body: inter('500Medium'), bold: inter('700Bold'), heavy: inter('800ExtraBold') };

export interface Lettering {
  size: number;
  font?: keyof typeof FONTS;
  ink?: string;
  spacing?: number;
  align?: 'center' | 'right';
  strike?: boolean;
}

export interface Spot {
  x: number;
  y: number;
  width: number;
}

const SMALLEST_TYPE = 5.5;

const setType = (paper: Paper, { size, font = 'body', spacing, align, strike }: Lettering) => {
  paper.font(FONTS[font], size);
  return { characterSpacing: spacing, align, strike };
};

/** A font draws a tab or any other control character as a box. */
const printable = (text: string) => text.normalize('NFC').replace(/(?!\n)\p{Cc}/gu, ' ');

export const heightOf = (paper: Paper, text: string, lettering: Lettering, width: number) =>
  paper.heightOfString(printable(text), { ...setType(paper, lettering), width });

/** Writes text that wraps, onto further pages unless given a height. Gives the `y` beneath it. */
export const write = (
  paper: Paper,
  text: string,
  lettering: Lettering,
  { x, y, ...bounds }: Spot & { height?: number; ellipsis?: boolean },
) => {
  const options = { ...setType(paper, lettering), ...bounds };
  return paper.fillColor(lettering.ink ?? INK.main).text(printable(text), x, y, options).y;
};

/** Shrinks the type until the text fits its box. Only what the smallest cannot hold is cut short. */
export const writeToFit = (
  paper: Paper,
  text: string,
  lettering: Lettering,
  box: Spot & { height: number },
): number => {
  const overflows = heightOf(paper, text, lettering, box.width) > box.height;
  const size = lettering.size * 0.9;
  return overflows && size >= SMALLEST_TYPE
    ? writeToFit(paper, text, { ...lettering, size }, box)
    : write(paper, text, lettering, { ...box, ellipsis: overflows });
};

export const writeLabel = (paper: Paper, text: string, spot: Spot, more?: Partial<Lettering>) =>
  write(
    paper,
    text.toUpperCase(),
    { size: 7, font: 'bold', ink: INK.faint, spacing: 0.5, ...more },
    spot,
  );

export const drawRule = (paper: Paper, { x, y, width }: Spot) =>
  paper
    .moveTo(x, y)
    .lineTo(x + width, y)
    .lineWidth(0.75)
    .stroke(INK.hairline);

export const MASTHEAD_HEIGHT = 28;

/** The logo and the paper's title, with the center opposite. */
export const drawMasthead = (
  paper: Paper,
  title: string,
  center: Center,
  { x, y, width }: Spot,
) => {
  paper
    .save()
    .translate(x, y)
    .scale(MASTHEAD_HEIGHT / mark.size);
  paper.roundedRect(0, 0, mark.size, mark.size, mark.cornerRadius).fill(INK.accent);
  paper.path(mark.barrier).fill('white', 'even-odd');
  paper
    .path(mark.arrow)
    .lineWidth(mark.arrowWidth)
    .lineCap('round')
    .lineJoin('round')
    .stroke('white');
  paper.restore();

  const left = { x: x + 37, width: 120 };
  const right = { x: x + 160, width: width - 160 };
  writeLabel(paper, 'Outgate', { ...left, y }, { ink: INK.accent });
  write(paper, title, { size: 15, font: 'heavy' }, { ...left, y: y + 10 });
  writeLabel(paper, `Center ${center.code}`, { ...right, y }, { align: 'right' });
  writeToFit(
    paper,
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

/** Draws on a paper that starts with no pages, and yields wherever it can be paused. */
export type Drawing = (paper: Paper) => Iterator<void> | AsyncIterator<void>;

async function* bytesOf({ title, now, bufferPages }: PrintJob, draw: Drawing) {
  const paper = new PDFDocument({
    size: [PAGE.width, PAGE.height],
    margins: { top: 44, bottom: 62, left: 0, right: 0 },
    autoFirstPage: false,
    bufferPages,
    lang: 'en',
    displayTitle: true,
    info: { Title: title, Creator: 'Outgate', CreationDate: now },
  });
  const steps = draw(paper);
  while (!(await steps.next()).done) {
    yield (paper.read() as Buffer | null) ?? '';
    await letOthersRun();
  }
  paper.end();
  yield* paper;
}

/** A PDF that is drawn only as fast as its body is read, and no further once that is destroyed. */
export const print = (job: PrintJob, draw: Drawing): Printout => ({
  name: `${job.title.match(/\w+/g)?.join('-')}.pdf`,
  body: Readable.from(bytesOf(job, draw), { objectMode: false }),
});
