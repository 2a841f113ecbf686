import type * as z from 'zod';
import { centerQuery, dayField } from './fields.ts';

export const reportRangeSchema = centerQuery.extend({ from: dayField('From'), to: dayField('To') });

export type ReportRange = z.input<typeof reportRangeSchema>;
