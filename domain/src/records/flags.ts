import * as z from 'zod';
import { id, instant, text } from './values.ts';

/** Marks what needs a person. An event raises one at most. */
export const flagShape = z
  .object({
    event_id: id,
    kind: z.enum([
      'reported',
      'check_failed',
      'seal_replaced',
      'seal_mismatch',
      'not_as_planned',
      'left_without_departure',
      'not_billed',
    ]),
    title: text,
    detail: text.nullable().describe('The points that failed, or what was not as planned'),
    note: text.nullable().describe('The event’s note, without any seal'),
    raised_at: instant,
    raised_by_name: text,
  })
  .meta({ id: 'Flag' });

/** A line of the timeline that says who dealt with a flag. It is no event, and cannot be voided. */
export const clearingShape = flagShape
  .pick({ event_id: true, title: true, detail: true })
  .extend({ reason: text, cleared_at: instant, cleared_by: id, cleared_by_name: text })
  .meta({ id: 'FlagClearing' });

export type Flag = z.infer<typeof flagShape>;
export type FlagClearing = z.infer<typeof clearingShape>;
