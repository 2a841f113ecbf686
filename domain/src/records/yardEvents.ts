import * as z from 'zod';
import { eventShape } from './events.ts';
import { clearingShape, flagShape } from './flags.ts';
import { stayShape } from './stays.ts';
import { id } from './values.ts';

/** An event with no trip: a visitor's entry or exit, or anything else that happened in the yard. */
export const yardEventShape = eventShape
  .omit({ trip_version: true, limit_minutes: true, billing: true })
  .extend({
    trip_id: z.null(),
    center_id: id,
    inside: z.boolean().describe('Whether it is the entry of a visitor that is still in the yard'),
    stay: stayShape.nullable().describe('Set on a live entry'),
    flags: z.array(flagShape).describe('Its flag, until that is cleared or it is voided'),
    clearings: z.array(clearingShape),
    revision: z.int().describe('Rises on every write, so it tells the newer of two copies'),
  })
  .meta({ id: 'YardEvent' });

export type YardEvent = z.infer<typeof yardEventShape>;
