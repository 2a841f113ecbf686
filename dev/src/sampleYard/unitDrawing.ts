export interface UnitLook {
  carrier: string;
  unit_plate: string;
  seal_no: string | null;
  width?: number;
}

const LIVERIES = ['#B42318', '#175CD3', '#067647', '#DC6803', '#344054', '#6941C6'];

const times = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

const box = (x: number, y: number, width: number, height: number, fill: string, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

const lettering = (x: number, y: number, size: number, fill: string, text: string) =>
  `<text x="${x}" y="${y}" font-size="${size}" fill="${fill}">${text}</text>`;

const YARD = [
  box(0, 0, 640, 480, '#C9E2F5'),
  box(0, 150, 640, 180, '#D8D3C8'),
  box(0, 142, 640, 12, '#8C8677'),
  times(7, (bay) => box(14 + bay * 92, 225, 62, 88, '#77808C', 3)),
  box(0, 330, 640, 150, '#63666C'),
  '<path d="M128 330 20 480h18l98-150zM512 330l108 150h-18l-98-150z" fill="#E9C046"/>',
  '<ellipse cx="320" cy="446" rx="190" ry="18" fill="#000" opacity=".3"/>',
].join('');

const UNDERCARRIAGE = [
  [186, 224, 382, 420].map((x) => box(x, 366, 34, 82, '#1B1C1F', 9)).join(''),
  box(172, 352, 296, 32, '#33363C'),
  box(180, 410, 280, 12, '#F2F2F2'),
  times(4, (stripe) => box(180 + stripe * 80, 410, 40, 12, '#D92D20')),
  [184, 208, 416, 440].map((x) => box(x, 360, 16, 16, '#F04438', 8)).join(''),
].join('');

const DOORS = [
  box(170, 42, 300, 314, '#9AA1AB', 5),
  box(179, 52, 140, 296, '#F4F5F7'),
  box(321, 52, 140, 296, '#ECEEF1'),
  times(4, (hinge) => [172, 444].map((x) => box(x, 68 + hinge * 84, 24, 10, '#6B7280')).join('')),
  [228, 294, 341, 407].map((x) => box(x, 46, 5, 306, '#858C97', 2)).join(''),
].join('');

/** The back of a trailer in a yard, with its carrier, plate and seal, as an SVG picture. */
export const unitDrawing = ({ carrier, unit_plate, seal_no, width = 640 }: UnitLook) =>
  [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${width * 0.75}"`,
    ' viewBox="0 0 640 480" font-family="sans-serif" font-weight="bold" text-anchor="middle">',
    YARD,
    UNDERCARRIAGE,
    DOORS,
    box(179, 94, 282, 44, LIVERIES[carrier.length % LIVERIES.length] ?? 'black'),
    lettering(320, 123, 19, 'white', carrier),
    box(266, 356, 108, 25, 'white', 3),
    lettering(320, 374, 15, '#111', unit_plate),
    box(288, 262, 64, 9, '#4B5563', 4),
    seal_no ? box(317, 258, 6, 26, '#FEC84B') + box(276, 280, 88, 24, '#FEC84B', 4) : '',
    lettering(320, 297, 13, '#111', seal_no ?? ''),
    '</svg>',
  ].join('');
