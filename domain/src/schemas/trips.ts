import type * as z from 'zod';
import { LIMITS } from '../limits.ts';
import {
  mapPlanFields,
  type PlanField,
  type PlanKey,
  type RequiredPlanKey,
} from '../planFields.ts';
import { BAD_PLATE, PLATE_PATTERN } from '../seenUnit.ts';
import { TRIP_STATUSES } from '../statuses.ts';
import { tidyCode, tidyPlate } from '../text.ts';
import {
  body,
  booleanField,
  boundedText,
  choiceField,
  dayField,
  idField,
  instantField,
  optional,
  pageQuery,
  requiredText,
  trimmedText,
  wholeNumber,
} from './fields.ts';

const planFieldSchema = ({ type, label, required }: PlanField) => {
  if (type === 'time') return instantField(label);
  if (type === 'plate') {
    return trimmedText(label)
      .overwrite(tidyPlate)
      .min(1, `${label} is required`)
      .regex(PLATE_PATTERN, BAD_PLATE);
  }
  const maxLength = type === 'note' ? LIMITS.noteLength : LIMITS.nameLength;
  return required ? requiredText(label, maxLength) : optional(boundedText(label, maxLength));
};

const tripPlanSchema = body(
  mapPlanFields(planFieldSchema) as {
    [Key in PlanKey]: Key extends RequiredPlanKey ? z.ZodString : ReturnType<typeof optional>;
  },
);

export const newTripSchema = tripPlanSchema.extend({
  id: idField('Id').optional(),
  center_id: idField('Center'),
  code: optional(
    trimmedText('Trip code')
      .overwrite(tidyCode)
      .refine((code) => /^(.{4,20})?$/su.test(code), 'Trip code must be 4 to 20 characters')
      .refine((code) => !/\p{C}/u.test(code), 'Trip code has a character that cannot be printed'),
  ),
  assigned_at: instantField('Assigned at').nullish(),
});

export const tripEditSchema = tripPlanSchema.partial().extend({ version: wholeNumber('Version') });

const SHORTEST_REASON = 5;

export const cancellationSchema = body({
  reason: boundedText('Reason', LIMITS.noteLength, SHORTEST_REASON).min(
    SHORTEST_REASON,
    `Reason must be at least ${SHORTEST_REASON} characters`,
  ),
  still_here: booleanField('Still here')
    .nullish()
    .describe('False records that a unit that was inside has left'),
});

export const tripSearchSchema = pageQuery.extend({
  status: choiceField('Status', TRIP_STATUSES).optional(),
  q: boundedText('Search').optional().describe('Part of a code or plate'),
  text: boundedText('Search')
    .optional()
    .describe(
      'As q, or part of a trailer, carrier, driver, destination or document, or a whole seal',
    ),
  carrier: boundedText('Carrier').optional(),
  flagged: choiceField('Flagged', ['true', 'false']).optional(),
  from: dayField('From').optional(),
  to: dayField('To').optional(),
});

export type NewTrip = z.input<typeof newTripSchema>;
export type TripEdit = z.input<typeof tripEditSchema>;
export type TripSearch = z.input<typeof tripSearchSchema>;
