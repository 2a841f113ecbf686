import * as z from 'zod';
import { tripShape } from './trips.ts';
import { yardEventShape } from './yardEvents.ts';

/** What is going on at a center. The lists are in no order, and no record is in two of them. */
export const boardShape = z.object({
  trips: z.array(tripShape).describe('Open, or departed in the last 24 hours'),
  cancelled_inside: z.array(tripShape),
  visitors: z.array(yardEventShape).describe('The entries of those that are inside'),
  flagged_trips: z.array(tripShape),
  flagged_events: z.array(yardEventShape),
});

export type Board = z.infer<typeof boardShape>;
