import type { FieldChange, TripChange } from './model.ts';
import { amountText } from './money.ts';
import { mapPlanFields } from './planFields.ts';
import { dayAndClockText, dayText } from './timeText.ts';

export const CHANGE_NAMES: Record<TripChange['kind'], string> = {
  edit: 'Trip edited',
  cancellation: 'Trip cancelled',
  billing_correction: 'Billing corrected',
};

export const FIELD_NAMES: Record<FieldChange['field'], string> = {
  ...mapPlanFields(({ label }) => label),
  document_no: 'Document number',
  amount_minor: 'Amount',
  currency: 'Currency',
  document_date: 'Document date',
};

/** One side of an edit or a billing correction, as people read it. */
export const fieldValueText = (
  field: FieldChange['field'],
  value: FieldChange['to'],
  timezone: string,
) => {
  if (value === null) return 'none';
  if (typeof value === 'number') return amountText(value);
  if (field === 'planned_load_at') return dayAndClockText(value, timezone);
  return field === 'document_date' ? dayText(value) : value;
};
