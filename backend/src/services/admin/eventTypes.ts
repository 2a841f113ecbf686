import { randomUUID } from 'node:crypto';
import {
  customEventType,
  editedEventType,
  requireCenter,
  requireVisible,
  type Caller,
  type EventType,
} from '@outgate/domain';
import type { EventTypeEdit, newEventTypeSchema } from '@outgate/domain/schemas';
import type * as z from 'zod';
import { findEventType, listEventTypes, saveEventTypes } from '../../repositories/eventTypes.ts';
import { added, adminChange, changed, type AdminDependencies } from './adminChange.ts';

const about = ({ center_id, label }: EventType) =>
  ({ center_id, subject: 'event_type', subject_name: label }) as const;

export const readEventTypes = ({ pool }: AdminDependencies, caller: Caller, centerId: string) =>
  listEventTypes(pool, requireCenter(caller, centerId).id);

export const addEventType = (
  deps: AdminDependencies,
  caller: Caller,
  fields: z.output<typeof newEventTypeSchema>,
) =>
  adminChange(deps, caller, async ({ db, now, log }) => {
    const siblings = await listEventTypes(db, requireCenter(caller, fields.center_id).id);
    const type = customEventType(fields, siblings, now, randomUUID);
    await saveEventTypes(db, [type]);
    log({ ...about(type), ...added(type) });
    return type;
  });

export const editEventType = (
  deps: AdminDependencies,
  caller: Caller,
  id: string,
  edit: EventTypeEdit,
) =>
  adminChange(deps, caller, async ({ db, now, log }) => {
    const before = requireVisible(caller, await findEventType(db, id), 'Event type');
    const type = editedEventType(before, edit, await listEventTypes(db, before.center_id), now);
    await saveEventTypes(db, [type]);
    log({ ...about(type), ...changed(before, type) });
    return type;
  });
