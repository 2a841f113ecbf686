import type * as z from 'zod';
import { periodProblem } from '../reports/period.ts';
import { centerQuery, dayField } from './fields.ts';

export const reportRangeSchema = centerQuery
  .extend({ from: dayField('From'), to: dayField('To') })
  .superRefine((period, context) => {
    const message = periodProblem(period);
    if (message) context.addIssue({ code: 'custom', path: ['to'], message });
  });

export type ReportRange = z.input<typeof reportRangeSchema>;
