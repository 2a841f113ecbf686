import { PLAN_FIELDS, PLAN_KEYS } from './planFields.ts';

/** What a column of a trip list can hold. */
export const IMPORT_FIELDS = [
  'code',
  ...PLAN_KEYS.flatMap((key) => (key === 'planned_load_at' ? ([key, 'timezone'] as const) : [key])),
] as const;

export type ImportField = (typeof IMPORT_FIELDS)[number];

export const DATE_ORDERS = ['day_first', 'month_first'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

/** What Excel's CSV formats are saved in, other than Unicode. A file does not say which. */
export const CODE_PAGES = ['windows-1252', 'macintosh', 'cp850'] as const;

export type CodePage = (typeof CODE_PAGES)[number];

export const mostColumnsFor = (field: ImportField) =>
  field === 'code' || field === 'timezone' ? 1 : (PLAN_FIELDS[field].mostColumns ?? 1);
