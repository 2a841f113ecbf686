import { clockText, dayText, LIMITS, localDay } from '@outgate/domain';
import type { CheckedPhoto } from '../photos.ts';
import { COLUMN, makeRoom, startSection } from './flow.ts';
import { drawRule, heightOf, INK, write, type Lettering, type Paper } from './paper.ts';
import type { RecordEntry } from './recordEntries.ts';

const WHEN = { x: COLUMN.x, width: 76 };
const WHAT = { x: COLUMN.x + 84, width: COLUMN.width - 84 };

const PHOTO_GAP = 6;
const PHOTO_WIDTH = (WHAT.width + PHOTO_GAP) / LIMITS.photosPerEvent - PHOTO_GAP;
const PHOTO_HEIGHT = PHOTO_WIDTH * 0.75;

/** An entry taller than this may be split between pages. */
const KEPT_WHOLE = 240;

const linesOf = ({
  title,
  person,
  details,
  voiding,
}: RecordEntry): (Lettering & { text: string })[] => [
  { text: title, size: 10.5, font: 'heavy', strike: voiding !== null },
  { text: person, size: 8.5, ink: INK.second },
  ...details.map((text) => ({ text, size: 9.5 })),
  ...(voiding ? [{ text: voiding, size: 9.5, ink: INK.bad }] : []),
];

/** Photos go in uncropped and at full size, so that a seal can be read by zooming in. */
const drawPhotos = (paper: Paper, photos: CheckedPhoto[]) => {
  const y = makeRoom(paper, PHOTO_HEIGHT + PHOTO_GAP) + 4;
  for (const [index, photo] of photos.entries()) {
    const x = WHAT.x + index * (PHOTO_WIDTH + PHOTO_GAP);
    paper.rect(x, y, PHOTO_WIDTH, PHOTO_HEIGHT).fill(INK.panel);
    if (Buffer.isBuffer(photo)) {
      paper.image(photo, x, y, {
        fit: [PHOTO_WIDTH, PHOTO_HEIGHT],
        align: 'center',
        valign: 'center',
      });
    } else {
      const middle = { x, y: y + PHOTO_HEIGHT / 2 - 6, width: PHOTO_WIDTH };
      write(paper, `Photo ${photo}`, { size: 9.5, ink: INK.bad, align: 'center' }, middle);
    }
  }
  paper.y = y + PHOTO_HEIGHT + 4;
};

const drawEntry = (paper: Paper, entry: RecordEntry, photos: CheckedPhoto[], timezone: string) => {
  const lines = linesOf(entry);
  const height = lines.reduce(
    (sum, line) => sum + heightOf(paper, line.text, line, WHAT.width) + 2,
    photos.length > 0 ? PHOTO_HEIGHT + PHOTO_GAP : 0,
  );
  const y = makeRoom(paper, Math.min(height, KEPT_WHOLE));
  write(paper, clockText(entry.at, timezone), { size: 10.5, font: 'heavy' }, { ...WHEN, y });
  write(
    paper,
    dayText(localDay(entry.at, timezone)),
    { size: 8.5, ink: INK.second },
    { ...WHEN, y: paper.y + 2 },
  );

  paper.y = y;
  for (const line of lines) paper.y = write(paper, line.text, line, { ...WHAT, y: paper.y }) + 2;
  if (photos.length > 0) drawPhotos(paper, photos);
  drawRule(paper, { ...WHAT, y: paper.y + 6 });
  paper.y += 14;
};

export async function* drawTimeline(
  paper: Paper,
  entries: RecordEntry[],
  timezone: string,
  photoAt: (path: string) => Promise<CheckedPhoto>,
) {
  startSection(paper, 'Timeline');
  for (const entry of entries) {
    drawEntry(paper, entry, await Promise.all(entry.photoPaths.map(photoAt)), timezone);
    yield;
  }
}
