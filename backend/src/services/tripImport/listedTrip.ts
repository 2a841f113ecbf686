import {
  IMPORT_FIELD_NAMES,
  type ImportColumn,
  type ImportField,
  type ListedTrip,
} from '@outgate/domain';
import { newTripSchema } from '@outgate/domain/schemas';
import { damageTo, excerptOf, isPlaceholder, oneLine, withHyphens } from './cells.ts';
import type { PlannedTime } from './plannedTime.ts';

const listedSchema = newTripSchema.omit({ id: true, center_id: true, assigned_at: true });

const NAMES: ImportField[] = ['destination', 'carrier', 'driver_name'];

const faultIn = (field: ImportField, cell: string) => {
  const standsIn =
    field === 'unit_plate' ? !/\d/.test(cell) : NAMES.includes(field) && isPlaceholder(cell);
  return damageTo(cell) ?? (standsIn ? 'is a placeholder' : undefined);
};

/** The trip that a row describes, or the first reason why it describes none. */
export const listedTrip = (
  cells: string[],
  columns: ImportColumn[],
  planned: PlannedTime,
): { trip: ListedTrip } | { problem: string } => {
  for (const [index, { field }] of columns.entries()) {
    const cell = cells[index];
    const fault = field && cell && faultIn(field, cell);
    if (fault) return { problem: `${IMPORT_FIELD_NAMES[field]} “${excerptOf(cell)}” ${fault}` };
  }
  if ('problem' in planned) return planned;

  const cellOf = (wanted: ImportField) =>
    cells.filter((cell, index) => cell && columns[index]?.field === wanted).join('\n');
  const nameIn = (field: ImportField) => oneLine(cellOf(field));
  const numberIn = (field: ImportField) =>
    isPlaceholder(cellOf(field)) ? '' : withHyphens(nameIn(field));
  const { data, error } = listedSchema.safeParse({
    code: numberIn('code'),
    destination: nameIn('destination'),
    carrier: nameIn('carrier'),
    unit_plate: numberIn('unit_plate'),
    trailer_no: numberIn('trailer_no'),
    driver_name: nameIn('driver_name'),
    planned_load_at: planned.instant,
    notes: cellOf('notes'),
  });
  if (error) return { problem: error.issues[0]?.message ?? error.message };
  const { code = null, trailer_no = null, notes = null } = data;
  return { trip: { ...data, id: null, code, trailer_no, notes } };
};
