import * as z from 'zod';
import { mapPlanFields, PLAN_KEYS, type PlanKey, type TripPlan } from '../planFields.ts';
import { OPEN_STATUSES, TRIP_STATUSES } from '../statuses.ts';
import { billingFieldsShape, billingShape, eventShape, seenShape } from './events.ts';
import { clearingShape, flagShape } from './flags.ts';
import { stayShape } from './stays.ts';
import { id, instant, text } from './values.ts';

export const planShape = z.object(
  mapPlanFields(({ type, required }) => {
    const value = type === 'time' ? instant : text;
    return required ? value : value.nullable();
  }) as { [Key in PlanKey]: z.ZodType<TripPlan[Key], TripPlan[Key]> },
);

/** What a recent trip offers to a new one. */
export const suggestionShape = planShape.pick({
  destination: true,
  carrier: true,
  unit_plate: true,
  trailer_no: true,
  driver_name: true,
});

/** When each status was reached; null if it has not been, or its event is voided. */
const stageTimesShape = z.object({
  assigned_at: instant.nullable(),
  arrived_at: instant.nullable(),
  loading_at: instant.nullable(),
  loaded_at: instant.nullable(),
  billed_at: instant.nullable(),
  departed_at: instant.nullable(),
  cancelled_at: instant.nullable(),
});

/** A trip with the summary of its events, so that lists and reports never replay them. */
export const tripShape = planShape
  .extend({
    id,
    center_id: id,
    code: text,
    status: z.enum(TRIP_STATUSES),
    status_since: instant,
    ...stageTimesShape.shape,
    dock_id: id.nullable(),
    dock_label: text.nullable(),
    inside: z.boolean().describe('Whether its unit is in the yard'),
    at_dock: z.boolean().describe('Whether it still holds its dock'),
    seen: seenShape.nullable().describe('What the gate saw in place of the plan'),
    turned_away: z.boolean().describe('Whether its unit was turned away and has not come back'),
    times_turned_away: z.int(),
    returned_at: instant.nullable().describe('Its last return after being turned away'),
    gate_crossed_at: instant.nullable().describe('Its last exit or return, until it departs'),
    dock_changed_at: instant
      .nullable()
      .describe('When it was last sent to a dock, or left one or the yard, until it departs'),
    seal_no: text.nullable().describe('The seal last recorded on the unit'),
    expected_seal: text.nullable().describe('The seal that it should leave with'),
    seal_mismatch: z.boolean(),
    flags: z.array(flagShape).describe('Those that nobody has cleared, oldest first'),
    pallet_count: z.int().nullable(),
    billed_document_no: text
      .nullable()
      .describe('Its billing’s document number, while it is Billed'),
    over_limit: z.array(z.enum(OPEN_STATUSES)).describe('Finished stages that ran late'),
    cancel_reason: text.nullable(),
    cancelled_from: z.enum(OPEN_STATUSES).nullable(),
    stay: stayShape.nullable().describe('Set on a cancelled trip until its own exit'),
    created_by: id,
    created_at: instant,
    updated_at: instant,
    version: z.int().describe('Rises on a status change, an edit or a cancellation'),
    revision: z.int().describe('Rises on every write, so it tells the newer of two copies'),
  })
  .meta({ id: 'Trip' });

const fieldValue = z.union([text, z.number(), z.null()]);

export const fieldChangeShape = z.object({
  field: z.enum([...PLAN_KEYS, ...billingFieldsShape.keyof().options]),
  from: fieldValue,
  to: fieldValue,
});

/** A line of the timeline that is not an event, and cannot be voided. */
export const changeShape = z
  .object({
    kind: z.enum(['edit', 'cancellation', 'billing_correction']),
    /** The trip's revision once this change was made. */
    revision: z.int(),
    made_at: instant,
    made_by: id,
    made_by_name: text,
    reason: text.nullable(),
    fields: z.array(fieldChangeShape),
  })
  .meta({ id: 'TripChange' });

/** Everything known about one trip. Events are in timeline order; `billing` is the live one. */
export const recordShape = z.object({
  trip: tripShape,
  events: z.array(eventShape),
  changes: z.array(changeShape),
  clearings: z.array(clearingShape),
  billing: billingShape.nullable(),
});

export type TripSuggestion = z.infer<typeof suggestionShape>;
export type StageTimes = z.infer<typeof stageTimesShape>;
export type Trip = z.infer<typeof tripShape>;
export type FieldChange = z.infer<typeof fieldChangeShape>;
export type TripChange = z.infer<typeof changeShape>;
export type TripRecord = z.infer<typeof recordShape>;
