import {
  dayAndClockText,
  eventsAsEntered,
  requireCenter,
  sealHiddenFrom,
  withSealHidden,
  type Caller,
  type TripRecord,
} from '@outgate/domain';
import type { Dependencies } from '../../core/dependencies.ts';
import { listEventTypes } from '../../repositories/eventTypes.ts';
import { checkedPhotoReader } from '../photos.ts';
import { readTripRecord } from '../trips/readTrips.ts';
import {
  drawHeader,
  drawRule,
  COLORS,
  HEADER_HEIGHT,
  PAGE,
  print,
  writeToFit,
  type PdfDocument,
} from './document.ts';
import { COLUMN } from './flow.ts';
import { recordEntries } from './recordEntries.ts';
import { drawRecordSummary } from './recordSummary.ts';
import { drawTimeline } from './recordTimeline.ts';

/** Names the record and the page count on every page, so that a missing page is noticed. */
const drawFooters = (doc: PdfDocument, provenance: string) => {
  const { count } = doc.bufferedPageRange();
  const style = { size: 7.5, color: COLORS.faint };
  const box = { ...COLUMN, y: PAGE.height - 40, height: 20 };
  for (let page = 0; page < count; page++) {
    doc.switchToPage(page);
    drawRule(doc, { ...COLUMN, y: box.y - 7 });
    writeToFit(doc, provenance, style, { ...box, width: box.width - 64 });
    writeToFit(doc, `Page ${page + 1} of ${count}`, { ...style, align: 'right' }, box);
  }
};

/** A record as this person's screens show it: billings as entered, and the expected seal hidden. */
const asShownTo = ({ user }: Caller, record: TripRecord): TripRecord => {
  const hidden = sealHiddenFrom(user, record.trip);
  return {
    ...record,
    trip: hidden ? { ...record.trip, expected_seal: 'Hidden until departure' } : record.trip,
    events: eventsAsEntered(record).map((event) => withSealHidden(event, hidden)),
  };
};

/** Voids, corrections and flags go too, since their reasons may give an amount. */
const withoutBilling = ({ trip, events, changes, clearings }: TripRecord): TripRecord => {
  const kept = events.filter(({ type_key }) => type_key !== 'billing');
  const isOfKept = ({ event_id }: { event_id: string }) => kept.some(({ id }) => id === event_id);
  return {
    trip: { ...trip, flags: trip.flags.filter(isOfKept) },
    events: kept,
    changes: changes.filter(({ kind }) => kind !== 'billing_correction'),
    clearings: clearings.filter(isOfKept),
    billing: null,
  };
};

/** Everything recorded about a trip, to settle a claim. */
export const printRecord = async (
  deps: Pick<Dependencies, 'pool' | 'photos' | 'clock' | 'log'>,
  caller: Caller,
  tripId: string,
  { billing }: { billing: boolean },
) => {
  const whole = asShownTo(caller, await readTripRecord(deps, caller, tripId));
  const record = billing ? whole : withoutBilling(whole);
  const { code, center_id } = record.trip;
  const center = requireCenter(caller, center_id);
  const { timezone } = center;
  const entries = recordEntries(record, await listEventTypes(deps.pool, center_id), timezone);
  const photoPaths = entries.flatMap((entry) => entry.photoPaths);
  const photoAt = await checkedPhotoReader(deps, photoPaths);
  const now = deps.clock.now();
  const issued = `Issued ${dayAndClockText(now.toISOString(), timezone)} by ${caller.user.name}`;

  return print({ title: `Trip record ${code}`, now, bufferPages: true }, async function* (doc) {
    const { y } = doc.addPage();
    drawHeader(doc, 'Trip record', center, { ...COLUMN, y });
    doc.y = y + HEADER_HEIGHT + 16;
    drawRecordSummary(doc, record, center);
    yield* drawTimeline(doc, entries, timezone, photoAt);
    drawFooters(doc, `${code} · Times are in ${timezone} · ${issued}`);
  });
};
