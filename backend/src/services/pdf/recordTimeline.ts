import { clockText, dayText, LIMITS, localDay } from '@outgate/domain';
import type { CheckedPhoto } from '../photos.ts';
import { drawRule, heightOf, COLORS, write, type TextStyle, type PdfDocument } from './document.ts';
import { COLUMN, makeRoom, startSection } from './flow.ts';
import type { RecordEntry } from './recordEntries.ts';

const WHEN = { x: COLUMN.x, width: 76 };
const WHAT = { x: COLUMN.x + 84, width: COLUMN.width - 84 };

const PHOTO_GAP = 6;
const PHOTO_WIDTH = (WHAT.width + PHOTO_GAP) / LIMITS.photosPerEvent - PHOTO_GAP;
const PHOTO_HEIGHT = PHOTO_WIDTH * 0.75;

/** An entry taller than this may be split between pages. */
const MAX_UNSPLIT_HEIGHT = 240;

const linesOf = ({
  title,
  person,
  details,
  voiding,
}: RecordEntry): (TextStyle & { text: string })[] => [
  { text: title, size: 10.5, font: 'heavy', strike: voiding !== null },
  { text: person, size: 8.5, color: COLORS.second },
  ...details.map((text) => ({ text, size: 9.5 })),
  ...(voiding ? [{ text: voiding, size: 9.5, color: COLORS.bad }] : []),
];

/** Photos go in uncropped and at full size, so that a seal can be read by zooming in. */
const drawPhotos = (doc: PdfDocument, photos: CheckedPhoto[]) => {
  const y = makeRoom(doc, PHOTO_HEIGHT + PHOTO_GAP) + 4;
  for (const [index, photo] of photos.entries()) {
    const x = WHAT.x + index * (PHOTO_WIDTH + PHOTO_GAP);
    doc.rect(x, y, PHOTO_WIDTH, PHOTO_HEIGHT).fill(COLORS.panel);
    if (Buffer.isBuffer(photo)) {
      doc.image(photo, x, y, {
        fit: [PHOTO_WIDTH, PHOTO_HEIGHT],
        align: 'center',
        valign: 'center',
      });
    } else {
      const middle = { x, y: y + PHOTO_HEIGHT / 2 - 6, width: PHOTO_WIDTH };
      write(doc, `Photo ${photo}`, { size: 9.5, color: COLORS.bad, align: 'center' }, middle);
    }
  }
  doc.y = y + PHOTO_HEIGHT + 4;
};

const drawEntry = (
  doc: PdfDocument,
  entry: RecordEntry,
  photos: CheckedPhoto[],
  timezone: string,
) => {
  const lines = linesOf(entry);
  const height = lines.reduce(
    (sum, line) => sum + heightOf(doc, line.text, line, WHAT.width) + 2,
    photos.length > 0 ? PHOTO_HEIGHT + PHOTO_GAP : 0,
  );
  const y = makeRoom(doc, Math.min(height, MAX_UNSPLIT_HEIGHT));
  write(doc, clockText(entry.at, timezone), { size: 10.5, font: 'heavy' }, { ...WHEN, y });
  write(
    doc,
    dayText(localDay(entry.at, timezone)),
    { size: 8.5, color: COLORS.second },
    { ...WHEN, y: doc.y + 2 },
  );

  doc.y = y;
  for (const line of lines) doc.y = write(doc, line.text, line, { ...WHAT, y: doc.y }) + 2;
  if (photos.length > 0) drawPhotos(doc, photos);
  drawRule(doc, { ...WHAT, y: doc.y + 6 });
  doc.y += 14;
};

export async function* drawTimeline(
  doc: PdfDocument,
  entries: RecordEntry[],
  timezone: string,
  photoAt: (path: string) => Promise<CheckedPhoto>,
) {
  startSection(doc, 'Timeline');
  for (const entry of entries) {
    drawEntry(doc, entry, await Promise.all(entry.photoPaths.map(photoAt)), timezone);
    yield;
  }
}
