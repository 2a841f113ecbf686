import { PLAN_FIELDS, PLAN_KEYS } from './planFields.ts';

/** What a column of a trip list can hold. */
export const IMPORT_FIELDS = [
  'code',
  ...PLAN_KEYS.flatMap((key) => (key === 'planned_load_at' ? ([key, 'timezone'] as const) : [key])),
] as const;

export type ImportField = (typeof IMPORT_FIELDS)[number];

export const DATE_ORDERS = ['day_first', 'month_first'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

export const mostColumnsFor = (field: ImportField) =>
  field === 'code' || field === 'timezone' ? 1 : (PLAN_FIELDS[field].mostColumns ?? 1);
