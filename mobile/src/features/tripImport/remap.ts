import { mostColumnsFor, type ImportColumn, type ImportField } from '@outgate/domain';

/** Every column's field once one is given `field`, which other columns give up as they must. */
export const remap = (columns: ImportColumn[], index: number, field: ImportField | null) => {
  const rivals = columns.filter((column, at) => at !== index && column.field === field);
  const displaced = field ? rivals.slice(mostColumnsFor(field) - 1) : [];
  return columns.map((column, at) => {
    if (at === index) return field;
    return displaced.includes(column) ? null : column.field;
  });
};
