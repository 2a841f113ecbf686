import * as z from 'zod';
import { LIMITS } from '../limits.ts';
import {
  body,
  idField,
  instantField,
  optional,
  requiredText,
  trimmedText,
  wholeNumber,
} from './fields.ts';

/** Checks only the shape. `eventFieldProblems` checks the values, after the trip's status. */
export const newEventSchema = body({
  id: idField('Id'),
  trip_id: idField('Trip'),
  type_key: requiredText('Event type'),
  trip_version: wholeNumber('Trip version').nullish(),
  occurred_at: instantField('Time').nullish(),
  captured_at: instantField('Capture time').nullish(),
  note: optional(trimmedText('Note')),
  seal_no: optional(trimmedText('Seal number')),
  pallet_count: z.number({ error: 'Pallet count must be a number' }).nullish(),
  dock_id: idField('Dock').nullish(),
  photo_paths: z.array(requiredText('Photo path'), { error: 'Photos must be a list' }).optional(),
});

export const voidSchema = body({ reason: requiredText('Reason', LIMITS.noteLength) });

export type NewEvent = z.input<typeof newEventSchema>;
