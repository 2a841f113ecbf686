import * as z from 'zod';
import { TOO_MANY_POINTS } from '../eventFields.ts';
import { LIMITS } from '../limits.ts';
import { OPEN_STATUSES } from '../statuses.ts';
import { countText, tidyCode } from '../text.ts';
import { body, booleanField, choiceField, idField, requiredText, wholeNumber } from './fields.ts';

const center_id = idField('Center');
const label = requiredText('Label');
const active = booleanField('Active');
const requires_photo = booleanField('Requires photo');
const raises_flag = booleanField('Raises flag');
const checklist = z
  .array(requiredText('A point'), 'Checklist must be a list')
  .max(LIMITS.checklistPoints, TOO_MANY_POINTS);

const minutes = (name: string, least: number) =>
  wholeNumber(name)
    .min(least, `${name} must be at least ${least}`)
    .max(LIMITS.minutes, `${name} can be at most ${countText(LIMITS.minutes)}`);

export const newDockSchema = body({ center_id, label, active: active.optional() });

export const dockRunSchema = newDockSchema.omit({ label: true }).extend({
  labels: z
    .array(label, { error: 'Labels must be a list' })
    .min(1, 'Label is required')
    .max(LIMITS.docksPerRun, `A run can have at most ${LIMITS.docksPerRun} docks`),
});

export const dockEditSchema = body({ label, active }).partial();

export const newEventTypeSchema = body({
  center_id,
  /** Made from the label when left out. */
  key: requiredText('Key')
    .regex(/^[\w.-]+$/, 'Key must be letters, digits, underscores, dots or hyphens')
    .optional(),
  label,
  requires_photo: requires_photo.default(false),
  raises_flag: raises_flag.optional(),
  checklist: checklist.optional(),
  active: active.optional(),
});

export const eventTypeEditSchema = body({
  label,
  requires_photo,
  raises_flag,
  checklist,
  active,
}).partial();

export const thresholdSchema = body({
  center_id,
  status: choiceField('Status', OPEN_STATUSES),
  max_minutes: minutes('Minutes', 1).nullable(),
});

export const centerSchema = body({
  code: requiredText('Code')
    .overwrite(tidyCode)
    .regex(/^[A-Z0-9][A-Z0-9-]{1,7}$/, 'Code must be 2 to 8 letters, digits or hyphens'),
  name: requiredText('Name'),
  timezone: requiredText('Time zone'),
  free_minutes: minutes('Free minutes', 0),
  active,
});

/** The rest of a center is the operator's to change. */
export const centerEditSchema = body({ free_minutes: centerSchema.shape.free_minutes });

export type DockRun = z.input<typeof dockRunSchema>;
export type DockEdit = z.input<typeof dockEditSchema>;
export type NewEventType = z.input<typeof newEventTypeSchema>;
export type EventTypeEdit = z.input<typeof eventTypeEditSchema>;
export type ThresholdEdit = z.input<typeof thresholdSchema>;
export type CenterEdit = z.input<typeof centerEditSchema>;
