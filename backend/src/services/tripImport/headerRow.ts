import { oneLine } from './cells.ts';
import { namesOtherMoment, senseOf } from './headings.ts';
import type { SheetRow } from './sheet.ts';

/** A heading may be numbered, like "Trailer 2". A date, a time or a plate has more digits. */
export const holdsNumbers = ({ cells }: SheetRow) => cells.some((cell) => /\d\D*\d/.test(cell));

/** Whether a cell of `upper` was merged over two headings in `lower`, which leaves a blank after it. */
const spans = (upper: SheetRow, lower: SheetRow) => {
  const isTitle = upper.cells.findLastIndex(Boolean) <= lower.cells.findIndex(Boolean);
  if (isTitle || upper.line + 1 !== lower.line || [upper, lower].some(holdsNumbers)) return false;
  return upper.cells.some(
    (cell, at) => cell && !upper.cells[at + 1] && lower.cells[at] && lower.cells[at + 1],
  );
};

const joinedHeading = (upper: string, lower: string) => {
  const both = `${upper} ${lower}`.trim();
  const known = [both, `${lower} ${upper}`].find(senseOf);
  return known ?? (senseOf(lower) && !namesOtherMoment(upper) ? lower : both);
};

const joinedHeadings = (upper: string[], lower: string[]) =>
  Array.from({ length: Math.max(upper.length, lower.length) }, (_, at) => {
    const above = upper.slice(0, at + 1).findLast(Boolean) ?? '';
    return lower[at] ? joinedHeading(above, lower[at]) : (upper[at] ?? '');
  });

/** A header's headings, which may run over two rows, and the rows that hold them. */
export const readHeader = (sheet: SheetRow[], header: SheetRow) => {
  const at = sheet.indexOf(header);
  for (const first of [at, at - 1]) {
    const [upper, lower] = [sheet[first], sheet[first + 1]];
    if (upper && lower && spans(upper, lower)) {
      return {
        headings: joinedHeadings(upper.cells, lower.cells).map(oneLine),
        rows: [upper, lower],
      };
    }
  }
  return { headings: header.cells.map(oneLine), rows: [header] };
};
