import type * as z from 'zod';
import { LIMITS } from '../limits.ts';
import { eventFieldsShape } from '../records/events.ts';
import { body, idField, instantField, requiredText, wholeNumber } from './fields.ts';

export const newEventSchema = body({
  id: idField('Id'),
  trip_id: idField('Trip'),
  type_key: requiredText('Event type'),
  trip_version: wholeNumber('Trip version').nullish(),
  occurred_at: instantField('Time').nullish(),
  captured_at: instantField('Capture time').nullish(),
  ...eventFieldsShape.partial().shape,
});

export const newYardEventSchema = body({
  ...newEventSchema.omit({ trip_id: true, trip_version: true }).shape,
  center_id: idField('Center'),
});

/** For a void, or the clearing of a flag. */
export const reasonSchema = body({ reason: requiredText('Reason', LIMITS.noteLength) });

export type NewEvent = z.input<typeof newEventSchema>;
export type NewYardEvent = z.input<typeof newYardEventSchema>;
