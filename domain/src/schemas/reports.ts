import type * as z from 'zod';
import { periodProblem } from '../reports/period.ts';
import { OPEN_STATUSES } from '../statuses.ts';
import { boundedText, centerQuery, choiceField, dayField, pageQuery } from './fields.ts';

export const reportRangeSchema = centerQuery
  .extend({
    from: dayField('From'),
    to: dayField('To'),
    carrier: boundedText('Carrier').optional().describe('Only this carrier, however it is spelt'),
  })
  .superRefine((period, context) => {
    const message = periodProblem(period);
    if (message) context.addIssue({ code: 'custom', path: ['to'], message });
  });

export const reportQuerySchema = reportRangeSchema.safeExtend({
  late_stage: choiceField('Late stage', OPEN_STATUSES)
    .optional()
    .describe('Narrows over_limit to the trips that ran late in this stage'),
});

export const logRangeSchema = reportRangeSchema.safeExtend({
  type: boundedText('Type').optional().describe('The key of an event type'),
});

export const logQuerySchema = logRangeSchema.safeExtend(pageQuery.omit({ center: true }).shape);

export type ReportRange = z.input<typeof reportRangeSchema>;
export type ReportQuery = z.input<typeof reportQuerySchema>;
export type LogRange = z.input<typeof logRangeSchema>;
export type LogQuery = z.input<typeof logQuerySchema>;
