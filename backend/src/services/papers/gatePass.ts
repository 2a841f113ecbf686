import {
  dayAndClockText,
  isOpen,
  STATUS_NAMES,
  tripLink,
  type Center,
  type Trip,
} from '@outgate/domain';
import {
  drawMasthead,
  drawRule,
  INK,
  PAGE,
  write,
  writeLabel,
  writeToFit,
  type Paper,
  type Spot,
} from './paper.ts';
import { drawQrCode } from './qrCode.ts';

/** Two passes share a sheet. */
export const PASS_HEIGHT = PAGE.height / 2;

const FRAME = { x: 32, y: 28, width: PAGE.width - 64, height: PASS_HEIGHT - 56 };
const ACROSS = { x: 56, width: PAGE.width - 112 };
const QR = { x: 56, width: 160 };
const BESIDE_QR = { x: 244, width: 295 };
const FIRST_HALF = { x: 244, width: 165 };
const SECOND_HALF = { x: 421, width: 118 };

interface PassFact extends Spot {
  label: string;
  value: string | null;
  size?: number;
}

const factsOf = (center: Center, trip: Trip): PassFact[] => [
  { label: 'Trip', value: trip.code, ...FIRST_HALF, y: 106, size: 22 },
  { label: 'Plate', value: trip.unit_plate, ...SECOND_HALF, y: 106, size: 22 },
  {
    label: 'Planned loading',
    value: dayAndClockText(trip.planned_load_at, center.timezone),
    ...FIRST_HALF,
    y: 155,
  },
  { label: 'Trailer', value: trip.trailer_no, ...SECOND_HALF, y: 155 },
  { label: 'Destination', value: trip.destination, ...BESIDE_QR, y: 195 },
  { label: 'Carrier', value: trip.carrier, ...BESIDE_QR, y: 235 },
  { label: 'Driver', value: trip.driver_name, ...BESIDE_QR, y: 275 },
  { label: 'Notes', value: trip.notes, ...ACROSS, y: 319, size: 10 },
];

/** Draws a pass at the top of the page. It shows no seal: the gate must read that off the unit. */
export const drawGatePass = (paper: Paper, center: Center, trip: Trip) => {
  paper
    .roundedRect(FRAME.x, FRAME.y, FRAME.width, FRAME.height, 14)
    .lineWidth(1)
    .stroke(INK.hairline);
  drawMasthead(paper, 'Gate pass', center, { ...ACROSS, y: 43 });
  drawRule(paper, { ...FRAME, y: 84 });

  drawQrCode(paper, tripLink(center.code, trip.code), { ...QR, y: 108 });
  const [caption, ink] = isOpen(trip.status)
    ? ['Show this code at the gate', INK.second]
    : [`${STATUS_NAMES[trip.status]}: no longer valid`, INK.bad];
  write(paper, caption, { size: 9.5, font: 'bold', align: 'center', ink }, { ...QR, y: 289 });

  for (const { label, value, size = 13, ...spot } of factsOf(center, trip)) {
    if (!value) continue;
    writeLabel(paper, label, spot);
    const box = { ...spot, y: spot.y + 10, height: 27 };
    writeToFit(
      paper,
      value.replace(/\s+/g, ' '),
      { size, font: size > 13 ? 'heavy' : 'bold' },
      box,
    );
  }
};

export const drawCutLine = (paper: Paper) =>
  paper
    .moveTo(0, PASS_HEIGHT)
    .lineTo(PAGE.width, PASS_HEIGHT)
    .lineWidth(0.5)
    .dash(4, { space: 4 })
    .stroke(INK.faint)
    .undash();
