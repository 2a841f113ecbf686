import * as z from 'zod';
import { LIMITS } from '../limits.ts';
import { CURRENCIES, amountProblem } from '../money.ts';
import {
  body,
  choiceField,
  dayField,
  idField,
  instantField,
  requiredOr,
  requiredText,
  rule,
  wholeNumber,
} from './fields.ts';

const billingFieldsSchema = body({
  document_no: requiredText('Document number'),
  amount_minor: z
    .number({ error: requiredOr('Amount', 'must be a number') })
    .superRefine(rule(amountProblem)),
  currency: choiceField('Currency', CURRENCIES),
  document_date: dayField('Document date'),
});

export const newBillingSchema = billingFieldsSchema.extend({
  id: idField('Id').optional(),
  occurred_at: instantField('Time').nullish(),
});

export const billingCorrectionSchema = billingFieldsSchema.partial().extend({
  reason: requiredText('Reason', LIMITS.noteLength),
  trip_revision: wholeNumber('Trip revision').nullish(),
});

export type NewBilling = z.input<typeof newBillingSchema>;
export type BillingCorrection = z.input<typeof billingCorrectionSchema>;
