import type { ImportColumn, ImportField } from '@outgate/domain';
import type { SheetRow } from './sheet.ts';

/** What trips share. A blank plate or driver is more often one that is not known yet. */
const SHARED: (ImportField | null)[] = ['destination', 'carrier', 'planned_load_at'];

/** The rows as they would be if their blanks were cells merged downward. Others stay the same objects. */
export const filledDown = <Row extends SheetRow>(rows: Row[], columns: ImportColumn[]) => {
  const shared = columns.flatMap(({ field }, index) => (SHARED.includes(field) ? index : []));
  let above: Row | undefined;
  return rows.map((row) => {
    // No merged cell reaches across a blank line, a subtitle or a total.
    const upper = above?.line === row.line - 1 ? above.cells : [];
    const blanks = shared.filter((index) => upper[index] && !row.cells[index]);
    const cellAt = (index: number) => (blanks.includes(index) ? upper : row.cells)[index] ?? '';
    above = blanks.length > 0 ? { ...row, cells: [...columns.keys()].map(cellAt) } : row;
    return above;
  });
};
