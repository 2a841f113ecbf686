import { OPEN_STATUSES, ROLES } from '@outgate/domain';
import type { AdminLogEntry, Center, Dock, EventType, Threshold, User } from '@outgate/domain';
import * as z from 'zod';

const id = z.guid();
const instant = z.iso.datetime();

export const centerShape = z
  .object({
    id,
    code: z.string(),
    name: z.string(),
    timezone: z.string(),
    free_minutes: z.int(),
    active: z.boolean(),
  })
  .meta({ id: 'Center' }) satisfies z.ZodType<Center>;

export const userShape = z
  .object({
    id,
    external_subject: z.email(),
    name: z.string(),
    role: z.enum(ROLES),
    center_ids: z.array(id),
    active: z.boolean(),
  })
  .meta({ id: 'User' }) satisfies z.ZodType<User>;

export const dockShape = z
  .object({
    id,
    center_id: id,
    label: z.string(),
    active: z.boolean(),
    deactivated_at: instant.nullable(),
  })
  .meta({ id: 'Dock' }) satisfies z.ZodType<Dock>;

export const eventTypeShape = z
  .object({
    id,
    center_id: id,
    key: z.string(),
    label: z.string(),
    is_system: z.boolean(),
    requires_photo: z.boolean(),
    photo_required_at: instant.nullable(),
    active: z.boolean(),
    deactivated_at: instant.nullable(),
  })
  .meta({ id: 'EventType' }) satisfies z.ZodType<EventType>;

export const thresholdShape = z
  .object({
    center_id: id,
    status: z.enum(OPEN_STATUSES),
    max_minutes: z.int().nullable(),
    last_minutes: z.int().nullable(),
  })
  .meta({ id: 'Threshold' }) satisfies z.ZodType<Threshold>;

const snapshot = z.record(z.string(), z.unknown()).nullable();

export const adminLogEntryShape = z
  .object({
    id: z.string(),
    center_id: id,
    made_at: instant,
    made_by_name: z.string().nullable(),
    subject: z.enum(['center', 'dock', 'event_type', 'threshold', 'user']),
    subject_name: z.string(),
    action: z.enum(['added', 'changed', 'sessions_ended', 'sign_in_limits_cleared']),
    before: snapshot,
    after: snapshot,
  })
  .meta({ id: 'AdminLogEntry' }) satisfies z.ZodType<AdminLogEntry>;
