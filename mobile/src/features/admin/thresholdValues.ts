import {
  DEFAULT_THRESHOLDS,
  limitFor,
  OPEN_STATUSES,
  type Center,
  type Threshold,
} from '@outgate/domain';
import { centerEditSchema, thresholdSchema } from '@outgate/domain/schemas';
import * as z from 'zod';

const { status, max_minutes } = thresholdSchema.shape;

/** Digits become a number. Anything else goes on as typed, for the rule to refuse. */
const typedNumber = z
  .string()
  .trim()
  .transform((text): unknown => (/^\d+$/.test(text) ? Number(text) : text));

const limit = z
  .discriminatedUnion('on', [
    z.object({ status, on: z.literal(true), minutes: typedNumber.pipe(max_minutes) }),
    z.object({ status, on: z.literal(false), minutes: z.string() }),
  ])
  .transform((row) => ({ status: row.status, max_minutes: row.on ? row.minutes : null }));

export const thresholdsFormSchema = z.object({
  limits: z.array(limit),
  free_minutes: typedNumber.pipe(centerEditSchema.shape.free_minutes),
});

export type ThresholdValues = z.input<typeof thresholdsFormSchema>;
export type ThresholdSettings = z.output<typeof thresholdsFormSchema>;

/** What the form starts with. A deactivated threshold offers its last minutes when turned on. */
export const thresholdValues = (center: Center, thresholds: Threshold[]): ThresholdValues => ({
  limits: OPEN_STATUSES.map((open) => {
    const minutes = limitFor(open, thresholds);
    const last = thresholds.find((threshold) => threshold.status === open)?.last_minutes;
    return {
      status: open,
      on: minutes !== null,
      minutes: String(minutes ?? last ?? DEFAULT_THRESHOLDS[open]),
    };
  }),
  free_minutes: String(center.free_minutes),
});
