import {
  countText,
  IMPORT_FIELD_NAMES,
  LIMITS,
  mapPlanFields,
  PLAN_FIELDS,
  PLAN_KEYS,
  planOf,
  type ImportColumn,
  type ImportField,
  type ListedTrip,
} from '@outgate/domain';
import { newTripSchema } from '@outgate/domain/schemas';
import { damageTo, excerptOf, isPlaceholder, oneLine, saysBlank, withHyphens } from './cells.ts';
import { namesStore } from './headings.ts';
import type { PlannedTime } from './plannedTime.ts';
import type { SheetRow } from './sheet.ts';

const listedSchema = newTripSchema.omit({ id: true, center_id: true, assigned_at: true });

const NAMES: ImportField[] = PLAN_KEYS.filter((key) => PLAN_FIELDS[key].type === 'name');

const standsIn = ({ field, heading }: ImportColumn, cell: string) => {
  if (field === 'unit_plate') return isPlaceholder(cell) || /^[0 -]+$/.test(cell);
  if (!field || !NAMES.includes(field)) return false;
  // A store may be named by its number alone. Any other name needs a letter.
  return /\p{L}/u.test(cell) ? isPlaceholder(cell) : !(/[1-9]/.test(cell) && namesStore(heading));
};

const faultIn = (column: ImportColumn, cell: string) => {
  // Spreadsheets often destroy phone numbers, and a trip is not held back for want of one.
  if (column.field === 'driver_phone') return undefined;
  return damageTo(cell) ?? (standsIn(column, cell) ? 'is a placeholder' : undefined);
};

const tooLong = (field: ImportField) =>
  field === 'notes'
    ? `Notes can have at most ${countText(LIMITS.noteLength)} characters`
    : `${IMPORT_FIELD_NAMES[field]} is too long: it has over ${countText(LIMITS.noteLength)} characters`;

/** The trip that a row describes, or the first reason why it describes none. */
export const listedTrip = (
  { cells, overlong }: SheetRow,
  columns: ImportColumn[],
  planned: PlannedTime,
): { trip: ListedTrip } | { problem: string } => {
  for (const [index, column] of columns.entries()) {
    const [{ field }, cell] = [column, cells[index]];
    if (field && overlong.includes(index)) return { problem: tooLong(field) };
    const fault = field && cell && faultIn(column, cell);
    if (fault) return { problem: `${IMPORT_FIELD_NAMES[field]} “${excerptOf(cell)}” ${fault}` };
  }
  if ('problem' in planned) return planned;

  const cellsOf = (wanted: ImportField) =>
    cells.filter((cell, index) => cell && columns[index]?.field === wanted && !saysBlank(cell));
  const nameIn = (field: ImportField) => oneLine(cellsOf(field).join());
  const numberIn = (field: ImportField) => {
    const numbers = new Set(cellsOf(field).filter((cell) => !isPlaceholder(cell)));
    return withHyphens(oneLine([...numbers].join(' / ')));
  };
  const readers = {
    name: nameIn,
    plate: numberIn,
    reference: numberIn,
    phone: (field: ImportField) => (damageTo(numberIn(field)) ? '' : numberIn(field)),
    time: () => planned.instant,
    note: (field: ImportField) => cellsOf(field).join('\n'),
  };
  const { data, error } = listedSchema.safeParse({
    code: numberIn('code'),
    ...mapPlanFields(({ type }, key) => readers[type](key)),
  });
  if (error) return { problem: error.issues[0]?.message ?? error.message };
  return { trip: { ...planOf(data), id: null, code: data.code ?? null } };
};
