import * as z from 'zod';
import { OPEN_STATUSES } from '../statuses.ts';
import { id, instant, text } from './values.ts';

export const centerShape = z
  .object({
    id,
    code: text,
    name: text,
    timezone: text,
    /** How long a unit may stay before detention starts. */
    free_minutes: z.int(),
    active: z.boolean(),
  })
  .meta({ id: 'Center' });

export const dockShape = z
  .object({
    id,
    center_id: id,
    label: text,
    active: z.boolean(),
    /** Events captured before this still name the dock when they sync. */
    deactivated_at: instant.nullable(),
  })
  .meta({ id: 'Dock' });

export const eventTypeShape = z
  .object({
    id,
    center_id: id,
    key: text,
    label: text,
    is_system: z.boolean(),
    requires_photo: z.boolean(),
    /** When a supervisor turned `requires_photo` on; events captured earlier are excused. */
    photo_required_at: instant.nullable(),
    /** Whether its events raise a flag, unless they say otherwise. */
    raises_flag: z.boolean(),
    checklist: z.array(text),
    active: z.boolean(),
    deactivated_at: instant.nullable(),
  })
  .meta({ id: 'EventType' });

export const thresholdShape = z
  .object({
    center_id: id,
    status: z.enum(OPEN_STATUSES),
    /** Null when deactivated: the status is never late. */
    max_minutes: z.int().nullable(),
    /** While it is deactivated, the minutes that it had before. */
    last_minutes: z.int().nullable(),
  })
  .meta({ id: 'Threshold' });

const snapshot = z.record(text, z.unknown()).nullable();

export const adminLogEntryShape = z
  .object({
    id: text,
    center_id: id,
    made_at: instant,
    /** Null when the operator's command made the change. */
    made_by_name: text.nullable(),
    subject: z.enum(['center', 'dock', 'event_type', 'threshold', 'user']),
    /** The dock's label, the person's name, the threshold's status, and so on. */
    subject_name: text,
    action: z.enum(['added', 'changed', 'sessions_ended', 'sign_in_limits_cleared']),
    before: snapshot,
    after: snapshot,
  })
  .meta({ id: 'AdminLogEntry' });

const clockChangeShape = z.object({
  at: instant,
  /** How far the clocks are ahead of UTC from then on. */
  offset_minutes: z.int(),
});

/** Each zone's clock changes in order, by the zone's name. The first is where the table starts. */
export const timeZonesShape = z.record(text, z.array(clockChangeShape));

export type Center = z.infer<typeof centerShape>;
export type Dock = z.infer<typeof dockShape>;
export type EventType = z.infer<typeof eventTypeShape>;
export type Threshold = z.infer<typeof thresholdShape>;
export type AdminLogEntry = z.infer<typeof adminLogEntryShape>;
export type ClockChange = z.infer<typeof clockChangeShape>;
export type TimeZoneTables = z.infer<typeof timeZonesShape>;

/** What supervisors set up for a center. */
export interface YardSetup {
  docks: Dock[];
  event_types: EventType[];
  thresholds: Threshold[];
}
