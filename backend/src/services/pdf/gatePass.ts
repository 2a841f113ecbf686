import {
  isOpen,
  planFacts,
  STATUS_NAMES,
  tripLink,
  type Center,
  type PlanKey,
  type Trip,
} from '@outgate/domain';
import QRCode from 'qrcode';
import {
  COLORS,
  drawHeader,
  drawRule,
  PAGE,
  write,
  writeLabel,
  writeToFit,
  type PdfDocument,
  type Position,
} from './document.ts';

/** Drawn as shapes, so it is sharp on any printer. It still reads with a quarter of it smudged. */
const drawQrCode = (doc: PdfDocument, text: string, { x, y, width }: Position) => {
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

/** Two passes share a sheet. */
export const PASS_HEIGHT = PAGE.height / 2;

const FRAME = { x: 32, y: 28, width: PAGE.width - 64, height: PASS_HEIGHT - 56 };
const ACROSS = { x: 56, width: PAGE.width - 112 };
const QR = { x: 56, width: 160 };
const BESIDE_QR = { x: 244, width: 295 };
const FIRST_HALF = { x: 244, width: 165 };
const SECOND_HALF = { x: 421, width: 118 };

interface PassFact extends Position {
  label: string;
  value: string | null;
  size?: number;
}

/** Half a sheet has no spare room, so each plan field must be given its place here. */
const factsOf = (center: Center, trip: Trip) => {
  const plan = planFacts(trip, center.timezone);
  return Object.values<PassFact>({
    code: { label: 'Trip', value: trip.code, ...FIRST_HALF, y: 106, size: 22 },
    unit_plate: { ...plan.unit_plate, ...SECOND_HALF, y: 106, size: 22 },
    planned_load_at: { ...plan.planned_load_at, ...FIRST_HALF, y: 155 },
    trailer_no: { ...plan.trailer_no, ...SECOND_HALF, y: 155 },
    destination: { ...plan.destination, ...BESIDE_QR, y: 195 },
    carrier: { ...plan.carrier, ...BESIDE_QR, y: 235 },
    driver_name: { ...plan.driver_name, ...(trip.driver_phone ? FIRST_HALF : BESIDE_QR), y: 275 },
    driver_phone: { ...plan.driver_phone, ...SECOND_HALF, y: 275 },
    notes: { ...plan.notes, ...ACROSS, y: 319, size: 10 },
  } satisfies Record<'code' | PlanKey, PassFact>);
};

/** Draws a pass at the top of the page. It shows no seal: the gate must read that off the unit. */
export const drawGatePass = (doc: PdfDocument, center: Center, trip: Trip) => {
  doc
    .roundedRect(FRAME.x, FRAME.y, FRAME.width, FRAME.height, 14)
    .lineWidth(1)
    .stroke(COLORS.hairline);
  drawHeader(doc, 'Gate pass', center, { ...ACROSS, y: 43 });
  drawRule(doc, { ...FRAME, y: 84 });

  drawQrCode(doc, tripLink(center.code, trip.code), { ...QR, y: 108 });
  const [caption, color] = isOpen(trip.status)
    ? ['Show this code at the gate', COLORS.second]
    : [`${STATUS_NAMES[trip.status]}: no longer valid`, COLORS.bad];
  write(doc, caption, { size: 9.5, font: 'bold', align: 'center', color }, { ...QR, y: 289 });

  for (const { label, value, size = 13, ...position } of factsOf(center, trip)) {
    if (!value) continue;
    writeLabel(doc, label, position);
    const box = { ...position, y: position.y + 10, height: 27 };
    writeToFit(doc, value.replace(/\s+/g, ' '), { size, font: size > 13 ? 'heavy' : 'bold' }, box);
  }
};

export const drawCutLine = (doc: PdfDocument) =>
  doc
    .moveTo(0, PASS_HEIGHT)
    .lineTo(PAGE.width, PASS_HEIGHT)
    .lineWidth(0.5)
    .dash(4, { space: 4 })
    .stroke(COLORS.faint)
    .undash();
