import * as z from 'zod';
import { id, instant, text } from './values.ts';

/** A unit's time in the yard as a visitor or on a cancelled trip, which other records can end. */
export const stayShape = z
  .object({
    plate: text.describe('Without hyphens'),
    dock_id: id.nullable(),
    captured_at: instant.describe('When the last event that placed the unit was captured'),
    confirmed_at: instant.nullable().describe('When someone last said that it is still here'),
    ended_by: id.nullable().describe('The trip, or event with no trip, that had its plate later'),
    dock_taken_by: id.nullable().describe('The trip that started loading at its dock later'),
  })
  .meta({ id: 'Stay' });

export type Stay = z.infer<typeof stayShape>;
