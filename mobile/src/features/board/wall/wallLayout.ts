import type { WallLine, WallSection } from './wallSections';

/** The width at which a line's sizes are given. A wider or narrower column scales them. */
export const LINE_WIDTH = 470;
const LINE_HEIGHT = { roomy: 54, tight: 39 };
/** Any narrower, and a line could not be read from across a room. */
const NARROWEST_COLUMN = 300;
/** Columns for each unit of width over height, at the least: three on a 16:9 screen. */
const FEWEST_COLUMNS = 1.5;

export type WallCell =
  | { kind: 'heading'; section: WallSection; continued: boolean }
  | { kind: 'line'; section: WallSection; line: WallLine }
  | { kind: 'more'; section: WallSection; count: number };

const cellsOf = (section: WallSection, room: number): WallCell[] => {
  const most = Math.min(room, section.mostRows ?? room);
  const cells = section.lines.map((line) => ({ kind: 'line' as const, section, line }));
  if (cells.length <= most) return cells;
  return [...cells.slice(0, most - 1), { kind: 'more', section, count: cells.length - most + 1 }];
};

/** Runs sections down one column and on into the next. Each column starts with a heading. */
const flow = (sections: WallSection[], rows: number, most = Infinity) => {
  let column: WallCell[] = [];
  const columns = [column];
  for (const section of sections) {
    for (const [index, cell] of cellsOf(section, most).entries()) {
      const continued = index > 0;
      if (column.length + (continued ? 1 : 2) > rows) columns.push((column = []));
      if (!continued || column.length === 0) column.push({ kind: 'heading', section, continued });
      column.push(cell);
    }
  }
  return columns;
};

interface Area {
  width: number;
  height: number;
}

/** The grids that suit an area, from the largest lines to the smallest. */
const gridsFor = ({ width, height }: Area) => {
  const most = Math.max(1, Math.floor(width / NARROWEST_COLUMN));
  const fewest = Math.min(most, Math.max(1, Math.round((FEWEST_COLUMNS * width) / height)));
  const grids = [];
  for (let across = fewest; across <= most; across++) {
    const scale = width / across / LINE_WIDTH;
    const rowsAt = (line: number) => Math.max(2, Math.floor(height / (line * scale)));
    for (let rows = rowsAt(LINE_HEIGHT.roomy); rows <= rowsAt(LINE_HEIGHT.tight); rows++) {
      grids.push({ across, rows, scale });
    }
  }
  return grids;
};

/**
 * The largest lines at which every section fits the area, with `filler` in the room that is left.
 * If even the smallest do not fit, the longest sections end by saying how many more they hold.
 */
export const wallLayout = (sections: WallSection[], filler: WallSection, area: Area) => {
  const { across, rows, scale } = gridsFor(area).reduce((chosen, smaller) =>
    flow(sections, chosen.rows).length <= chosen.across ? chosen : smaller,
  );
  const longest = Math.max(...sections.map(({ lines }) => lines.length));
  let most = Math.min(longest, across * rows);
  while (most > 1 && flow(sections, rows, most).length > across) most--;
  const columns = most < longest ? flow(sections, rows, most) : flow([...sections, filler], rows);
  return { columns: columns.slice(0, across), scale, rowHeight: area.height / rows };
};
