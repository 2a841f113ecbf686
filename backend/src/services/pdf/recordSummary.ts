import {
  arrivalDelay,
  dayAndClockText,
  dayText,
  detentionMinutes,
  flagWording,
  minutesOnSite,
  minutesText,
  moneyText,
  planFacts,
  seenFacts,
  stageMinutes,
  STATUS_NAMES,
  STEPS,
  type Center,
  type Instant,
  type Trip,
  type TripRecord,
} from '@outgate/domain';
import { COLORS, write, writeLabel, writeToFit, type PdfDocument } from './document.ts';
import { COLUMN, drawFacts, startSection } from './flow.ts';

const inMinutes = (minutes: number | null) => (minutes === null ? null : minutesText(minutes));

const drawTitlePanel = (doc: PdfDocument, trip: Trip) => {
  const { y } = doc;
  const inside = { x: COLUMN.x + 18, width: COLUMN.width - 36 };
  const isRed = trip.seal_mismatch || trip.status === 'cancelled';
  const status = STATUS_NAMES[trip.status] + (trip.seal_mismatch ? ' · Seal mismatch' : '');

  doc
    .roundedRect(COLUMN.x, y, COLUMN.width, 66, 12)
    .fill(isRed ? COLORS.badBackground : COLORS.panel);
  writeLabel(doc, 'Trip', { ...inside, y: y + 15 });
  writeToFit(
    doc,
    trip.code,
    { size: 22, font: 'heavy' },
    { ...inside, y: y + 25, width: 270, height: 28 },
  );
  writeLabel(doc, 'Status', { ...inside, y: y + 15 }, { align: 'right' });
  write(
    doc,
    status,
    { size: 14, font: 'heavy', align: 'right', color: isRed ? COLORS.bad : COLORS.main },
    { ...inside, y: y + 31 },
  );
  doc.y = y + 84;
};

/** The planned time is left for `drawTimes`. */
const drawPlan = (doc: PdfDocument, trip: Trip, { timezone }: Center) => {
  const { destination, carrier, driver_name, planned_load_at, notes, ...others } = seenFacts(
    trip,
    timezone,
  );
  const dock = { label: 'Dock', value: trip.dock_label };
  const facts = [destination, carrier, driver_name, ...Object.values(others), dock];
  while (facts.length > 0) drawFacts(doc, facts.splice(0, 3));
  if (notes.value) drawFacts(doc, [notes]);
};

/** Their notes are left for the timeline, as are the flags that were cleared. */
const drawFlags = (doc: PdfDocument, { flags }: Trip, { timezone }: Center) => {
  if (flags.length > 0) startSection(doc, 'Flags');
  for (const flag of flags) {
    const label = dayAndClockText(flag.raised_at, timezone);
    drawFacts(doc, [{ label, value: flagWording(flag), color: COLORS.bad }]);
  }
};

const punctuality = (delay: number | null) => {
  if (delay === null) return undefined;
  return delay > 0 ? `${minutesText(delay)} after the planned time` : 'By the planned time';
};

const drawTimes = (doc: PdfDocument, trip: Trip, { timezone, free_minutes }: Center) => {
  const at = (instant: Instant | null) => instant && dayAndClockText(instant, timezone);
  const detail = punctuality(arrivalDelay(trip));
  const arrival = { label: 'Arrival', value: at(trip.arrived_at) };
  const comings =
    trip.times_turned_away > 0
      ? [
          { ...arrival, color: COLORS.bad, detail: 'Turned away' },
          { label: 'Came back', value: trip.turned_away ? null : at(trip.returned_at), detail },
        ]
      : [{ ...arrival, detail }];
  startSection(doc, 'Waiting and detention');
  drawFacts(doc, [
    planFacts(trip, timezone).planned_load_at,
    ...comings,
    { label: 'Departure', value: at(trip.departed_at) },
  ]);
  drawFacts(doc, [
    { label: 'On site', value: inMinutes(minutesOnSite(trip)) },
    {
      label: 'Free time',
      value: minutesText(free_minutes),
      detail: `From the later of plan and ${trip.returned_at ? 'return' : 'arrival'}`,
    },
    {
      label: 'Detention',
      value: inMinutes(detentionMinutes(trip, free_minutes)),
      detail: 'From the end of free time to departure',
    },
  ]);

  startSection(doc, 'Time in each status');
  drawFacts(
    doc,
    STEPS.map((step) => ({
      label: STATUS_NAMES[step.from],
      value: inMinutes(stageMinutes(trip, step)),
      ...(trip.over_limit.includes(step.from) && { color: COLORS.late, detail: 'Over the limit' }),
    })),
  );
};

const drawLoad = (doc: PdfDocument, { trip, billing }: TripRecord) => {
  startSection(doc, billing ? 'Seals and billing' : 'Load and seals');
  drawFacts(doc, [
    { label: 'Pallets', value: trip.pallet_count },
    { label: 'Expected seal', value: trip.expected_seal },
    {
      label: 'Outgoing seal',
      value: trip.departed_at && trip.seal_no,
      ...(trip.seal_mismatch && { color: COLORS.bad, detail: 'Differs from the expected seal' }),
    },
  ]);
  if (!billing) return;
  drawFacts(doc, [
    { label: 'Document number', value: billing.document_no },
    { label: 'Amount', value: moneyText(billing.amount_minor, billing.currency) },
    { label: 'Document date', value: dayText(billing.document_date) },
  ]);
};

/** The facts that matter most in a claim, printed above the timeline. */
export const drawRecordSummary = (doc: PdfDocument, record: TripRecord, center: Center) => {
  drawTitlePanel(doc, record.trip);
  drawPlan(doc, record.trip, center);
  drawFlags(doc, record.trip, center);
  drawTimes(doc, record.trip, center);
  drawLoad(doc, record);
};
