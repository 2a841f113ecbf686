import { FIELD_NAMES } from './changeText.ts';
import type { ImportField } from './importFields.ts';
import type { DateDoubt, ImportColumn } from './model.ts';
import { PLAN_FIELDS, PLAN_KEYS } from './planFields.ts';
import { Refusal } from './refusal.ts';

export * from './importFields.ts';

export const IMPORT_FIELD_NAMES: Record<ImportField, string> = {
  ...FIELD_NAMES,
  code: 'Trip code',
  timezone: 'Time zone',
};

/** Names what every trip needs and no column holds. */
export const missingColumnProblem = (columns: readonly ImportColumn[]) => {
  const names = PLAN_KEYS.filter(
    (key) => PLAN_FIELDS[key].required && !columns.some(({ field }) => field === key),
  ).map((key) => FIELD_NAMES[key]);
  if (names.length === 0) return undefined;
  const times = columns.flatMap(({ heading, may_be_time }) =>
    may_be_time && heading ? `“${heading}”` : [],
  );
  const choice = times.length > 1 ? `. Several hold dates or times: ${times.join(', ')}` : '';
  return `No column was found for ${names.join(', ')}${choice}`;
};

/** Asks for the `date_order` answer. `dateDoubtIn` reads the ambiguous date back from `fields`. */
export const askDateOrder = (line: number, doubt: DateDoubt) => {
  const message = `The date ${doubt.written} on line ${line} is ambiguous: ${doubt.day_first} or ${doubt.month_first}? Say whether the day or the month comes first`;
  return new Refusal('invalid_input', message, { date_order: message, ...doubt });
};

export const dateDoubtIn = (error: unknown): DateDoubt | undefined => {
  const { written, day_first, month_first } = (error instanceof Refusal && error.fields) || {};
  return written && day_first && month_first ? { written, day_first, month_first } : undefined;
};
