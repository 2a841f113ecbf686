import { CURRENCIES, OPEN_STATUSES, TRIP_STATUSES } from '@outgate/domain';
import type { Billing, Trip, TripChange, TripEvent, TripRecord } from '@outgate/domain';
import * as z from 'zod';

const id = z.guid();
const instant = z.iso.datetime();
const text = z.string();

export const suggestionShape = z.object({
  destination: text,
  carrier: text,
  unit_plate: text,
  trailer_no: text.nullable(),
  driver_name: text,
});

export const planShape = suggestionShape.extend({
  planned_load_at: instant,
  notes: text.nullable(),
});

export const tripShape = planShape
  .extend({
    id,
    center_id: id,
    code: text,
    status: z.enum(TRIP_STATUSES),
    status_since: instant,
    assigned_at: instant.nullable(),
    arrived_at: instant.nullable(),
    loading_at: instant.nullable(),
    loaded_at: instant.nullable(),
    billed_at: instant.nullable(),
    departed_at: instant.nullable(),
    cancelled_at: instant.nullable(),
    dock_id: id.nullable(),
    dock_label: text.nullable(),
    seal_no: text.nullable().describe('The seal last recorded on the unit'),
    expected_seal: text.nullable().describe('The seal that it should leave with'),
    seal_mismatch: z.boolean(),
    pallet_count: z.int().nullable(),
    over_limit: z.array(z.enum(OPEN_STATUSES)).describe('Finished stages that ran late'),
    cancel_reason: text.nullable(),
    created_by: id,
    created_at: instant,
    updated_at: instant,
    version: z.int().describe('Rises on a status change, an edit or a cancellation'),
    revision: z.int().describe('Rises on every write, so it tells the newer of two copies'),
  })
  .meta({ id: 'Trip' }) satisfies z.ZodType<Trip>;

const billingFieldsShape = z.object({
  document_no: text,
  amount_minor: z.int(),
  currency: z.enum(CURRENCIES),
  document_date: z.iso.date(),
});

export const billingShape = billingFieldsShape
  .extend({ id, trip_id: id, recorded_by: id })
  .meta({ id: 'Billing' }) satisfies z.ZodType<Billing>;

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
    note: text.nullable(),
    seal_no: text.nullable(),
    pallet_count: z.int().nullable(),
    dock_id: id.nullable(),
    dock_label: text.nullable(),
    photo_paths: z.array(text),
    billing: billingFieldsShape.nullable(),
    limit_minutes: z.int().nullable().describe('The threshold of the stage that it ended'),
    trip_version: z
      .int()
      .describe(
        'The version of the trip once this was accepted; for dock_assigned, the one it saw',
      ),
    revision: z.int(),
    voided: z.boolean(),
    void_reason: text.nullable(),
    voided_at: instant.nullable(),
    voided_by: id.nullable(),
    voided_by_name: text.nullable(),
  })
  .meta({ id: 'TripEvent' }) satisfies z.ZodType<TripEvent>;

const changedField = z.enum([...planShape.keyof().options, ...billingFieldsShape.keyof().options]);
const fieldValue = z.union([text, z.number(), z.null()]);

export const fieldChangeShape = z.object({ field: changedField, from: fieldValue, to: fieldValue });

const changeShape = z
  .object({
    kind: z.enum(['edit', 'cancellation', 'billing_correction']),
    revision: z.int(),
    made_at: instant,
    made_by: id,
    made_by_name: text,
    reason: text.nullable(),
    fields: z.array(fieldChangeShape),
  })
  .meta({ id: 'TripChange' }) satisfies z.ZodType<TripChange>;

export const recordShape = z.object({
  trip: tripShape,
  events: z.array(eventShape),
  changes: z.array(changeShape),
  billing: billingShape.nullable(),
}) satisfies z.ZodType<TripRecord>;
