import {
  dayAndClockText,
  eventsAsEntered,
  requireCenter,
  sealAsShown,
  sealHiddenFrom,
  type Caller,
  type TripRecord,
} from '@outgate/domain';
import type { Parts } from '../../core/parts.ts';
import { listEventTypes } from '../../repositories/eventTypes.ts';
import { checkedPhotoReader } from '../photos.ts';
import { readTripRecord } from '../trips/readTripRecord.ts';
import { COLUMN } from './flow.ts';
import {
  drawMasthead,
  drawRule,
  INK,
  MASTHEAD_HEIGHT,
  PAGE,
  print,
  writeToFit,
  type Paper,
} from './paper.ts';
import { recordEntries } from './recordEntries.ts';
import { drawRecordSummary } from './recordSummary.ts';
import { drawTimeline } from './recordTimeline.ts';

/** Every page says what it belongs to and how many there are, so that none can go missing unseen. */
const drawFooters = (paper: Paper, provenance: string) => {
  const { count } = paper.bufferedPageRange();
  const lettering = { size: 7.5, ink: INK.faint };
  const box = { ...COLUMN, y: PAGE.height - 40, height: 20 };
  for (let page = 0; page < count; page++) {
    paper.switchToPage(page);
    drawRule(paper, { ...COLUMN, y: box.y - 7 });
    writeToFit(paper, provenance, lettering, { ...box, width: box.width - 64 });
    writeToFit(paper, `Page ${page + 1} of ${count}`, { ...lettering, align: 'right' }, box);
  }
};

/** A record as this person's screens show it: billings as entered, and the seal check still blind. */
const asShownTo = ({ user }: Caller, record: TripRecord): TripRecord => {
  const hidden = sealHiddenFrom(user, record.trip);
  return {
    ...record,
    trip: hidden ? { ...record.trip, expected_seal: 'Hidden until departure' } : record.trip,
    events: eventsAsEntered(record).map((event) => ({
      ...event,
      seal_no: sealAsShown(event.seal_no, hidden),
    })),
  };
};

/** Everything recorded about a trip, to settle a claim. */
export const printRecord = async (
  parts: Pick<Parts, 'pool' | 'photos' | 'clock' | 'log'>,
  caller: Caller,
  tripId: string,
) => {
  const record = asShownTo(caller, await readTripRecord(parts, caller, tripId));
  const { code, center_id } = record.trip;
  const center = requireCenter(caller, center_id);
  const { timezone } = center;
  const entries = recordEntries(record, await listEventTypes(parts.pool, center_id), timezone);
  const photoPaths = entries.flatMap((entry) => entry.photoPaths);
  const photoAt = await checkedPhotoReader(parts, photoPaths);
  const now = parts.clock.now();
  const issued = `Issued ${dayAndClockText(now.toISOString(), timezone)} by ${caller.user.name}`;

  return print({ title: `Trip record ${code}`, now, bufferPages: true }, async function* (paper) {
    const { y } = paper.addPage();
    drawMasthead(paper, 'Trip record', center, { ...COLUMN, y });
    paper.y = y + MASTHEAD_HEIGHT + 16;
    drawRecordSummary(paper, record, center);
    yield* drawTimeline(paper, entries, timezone, photoAt);
    drawFooters(paper, `${code} · Times are in ${timezone} · ${issued}`);
  });
};
