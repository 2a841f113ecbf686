import * as z from 'zod';
import { CURRENCIES } from '../money.ts';
import { booleanField, idField, requiredText, trimmedText } from '../schemas/fields.ts';
import { tidyPlate } from '../text.ts';
import { day, id, instant, text } from './values.ts';

export const billingFieldsShape = z.object({
  document_no: text,
  amount_minor: z.int(),
  currency: z.enum(CURRENCIES),
  document_date: day,
});

/** Shares its id with its `billing` event. */
export const billingShape = billingFieldsShape
  .extend({ id, trip_id: id, recorded_by: id })
  .meta({ id: 'Billing' });

/** What the gate saw of a unit. Any part may be left out. */
export const seenShape = z.object(
  {
    unit_plate: trimmedText('Plate').overwrite(tidyPlate).nullish(),
    trailer_no: trimmedText('Trailer number').nullish(),
    driver_name: trimmedText('Driver name').nullish(),
  },
  'Seen must be an object',
);

/** One point of a checklist, in the words that it had when it was checked. */
const checkShape = z.object(
  { item: requiredText('A check’s item'), passed: booleanField('Passed') },
  'A check must be an object',
);

/**
 * What a person enters with an event, as it is sent and as it is answered. Only the shape:
 * `EVENT_FIELDS` judges the values, after the trip's state has had its say.
 */
export const eventFieldsShape = z.object({
  note: trimmedText('Note').nullable(),
  seal_no: trimmedText('Seal number').nullable(),
  pallet_count: z.number('Pallet count must be a number').meta({ type: 'integer' }).nullable(),
  dock_id: idField('Dock').nullable(),
  photo_paths: z.array(requiredText('Photo path'), 'Photos must be a list'),
  seen: seenShape.nullable(),
  turned_away: booleanField('Turned away'),
  checks: z.array(checkShape, 'Checks must be a list'),
  raises_flag: booleanField('Raises flag').describe(
    'For an other event. Left out, as its type says.',
  ),
});

export const eventShape = z
  .object({
    id,
    trip_id: id,
    type_key: text,
    occurred_at: instant,
    captured_at: instant.describe('When it was saved on the device'),
    synced_at: instant.describe('When the server stored it'),
    recorded_by: id,
    recorded_by_name: text,
    ...eventFieldsShape.shape,
    dock_label: text.nullable(),
    billing: billingFieldsShape.nullable(),
    limit_minutes: z.int().nullable().describe('The threshold of the stage that it ended'),
    trip_version: z
      .int()
      .describe(
        'The version of the trip once this was accepted; for dock_assigned, the one it saw',
      ),
    /** The trip's revision once this event was accepted. */
    revision: z.int(),
    voided: z.boolean(),
    void_reason: text.nullable(),
    voided_at: instant.nullable(),
    voided_by: id.nullable(),
    voided_by_name: text.nullable(),
  })
  .meta({ id: 'TripEvent' });

export type BillingFields = z.infer<typeof billingFieldsShape>;
export type Billing = z.infer<typeof billingShape>;
export type SeenUnit = z.infer<typeof seenShape>;
export type Check = z.infer<typeof checkShape>;
export type EventFields = z.infer<typeof eventFieldsShape>;
export type TripEvent = z.infer<typeof eventShape>;
