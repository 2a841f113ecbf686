import { Refusal, byCount, type Dock, type EventType, type Instant } from '@outgate/domain';
import {
  centerEditSchema,
  dockEditSchema,
  dockRunSchema,
  eventTypeEditSchema,
  newEventTypeSchema,
  pageQuery,
  thresholdSchema,
} from '@outgate/domain/schemas';
import { requireCenter, requireVisible } from './access.ts';
import { adminInput, amend, logChange, requireFreeLabel } from './adminChange.ts';
import type { Answers, Asking } from './answers.ts';
import { inCenter, pageOf, withId } from './records.ts';

const listed = <Item extends { center_id: string }>(asking: Asking, items: Item[], id: string) =>
  inCenter(items, requireCenter(asking.caller, id).id);

const about = (subject: 'dock' | 'event_type', { center_id, label }: Dock | EventType) => ({
  center_id,
  subject,
  subject_name: label,
});

const besides = <Item extends Dock | EventType>(items: Item[], item: Item) =>
  inCenter(items, item.center_id).filter((other) => other !== item);

const deactivatedAt = (item: Dock | EventType, now: Instant, active = item.active) =>
  active ? null : (item.deactivated_at ?? now);

const systemTypesFirst = (a: EventType, b: EventType) =>
  a.is_system || b.is_system
    ? Number(b.is_system) - Number(a.is_system)
    : byCount(a.label, b.label);

export const setupAnswers = {
  docks: (asking, centerId) =>
    listed(asking, asking.records.docks, centerId).sort((a, b) => byCount(a.label, b.label)),

  addDocks(asking, run) {
    const { records } = asking;
    const { center_id, labels } = adminInput(asking, dockRunSchema, run);
    const existing = listed(asking, records.docks, center_id);
    const added: Dock[] = [];
    for (const label of labels) {
      requireFreeLabel([...existing, ...added], label, 'a dock');
      added.push({ id: records.newId(), center_id, label, active: true, deactivated_at: null });
    }
    records.docks.push(...added);
    for (const dock of added) logChange(asking, about('dock', dock), 'added', { after: dock });
    return added;
  },

  editDock(asking, dockId, input) {
    const { records, caller } = asking;
    const edit = adminInput(asking, dockEditSchema, input);
    const dock = requireVisible(caller, withId(records.docks, dockId), 'Dock');
    requireFreeLabel(besides(records.docks, dock), edit.label ?? dock.label, 'a dock');
    const deactivated_at = deactivatedAt(dock, records.now(), edit.active);
    const change = amend(dock, { ...edit, deactivated_at });
    logChange(asking, about('dock', dock), 'changed', change);
    return dock;
  },

  eventTypes: (asking, centerId) =>
    listed(asking, asking.records.event_types, centerId).sort(systemTypesFirst),

  addEventType(asking, input) {
    const { records } = asking;
    const { key, ...fields } = adminInput(asking, newEventTypeSchema, input);
    const existing = listed(asking, records.event_types, fields.center_id);
    requireFreeLabel(existing, fields.label, 'an event type');
    const type: EventType = {
      ...fields,
      id: records.newId(),
      key: key ?? fields.label.toLowerCase().replace(/[^a-z0-9]+/g, '_'),
      is_system: false,
      photo_required_at: null,
      active: true,
      deactivated_at: null,
    };
    records.event_types.push(type);
    logChange(asking, about('event_type', type), 'added', { after: type });
    return type;
  },

  editEventType(asking, typeId, input) {
    const { records, caller } = asking;
    const edit = adminInput(asking, eventTypeEditSchema, input);
    const type = requireVisible(caller, withId(records.event_types, typeId), 'Event type');
    if (type.is_system && edit.active === false) {
      throw new Refusal('conflict', 'System event types cannot be deactivated');
    }
    requireFreeLabel(besides(records.event_types, type), edit.label ?? type.label, 'an event type');
    const change = amend(type, {
      ...edit,
      deactivated_at: deactivatedAt(type, records.now(), edit.active),
      photo_required_at:
        edit.requires_photo && !type.requires_photo ? records.now() : type.photo_required_at,
    });
    logChange(asking, about('event_type', type), 'changed', change);
    return type;
  },

  thresholds: (asking, centerId) => listed(asking, asking.records.thresholds, centerId),

  setThreshold(asking, input) {
    const wanted = adminInput(asking, thresholdSchema, input);
    const { center_id, status } = wanted;
    const subject = { center_id, subject: 'threshold', subject_name: status } as const;
    for (const stored of listed(asking, asking.records.thresholds, center_id)) {
      if (stored.status === status) logChange(asking, subject, 'changed', amend(stored, wanted));
    }
    return wanted;
  },

  editCenter(asking, center_id, input) {
    const edit = adminInput(asking, centerEditSchema, input);
    const center = withId(asking.caller.centers, center_id);
    if (!center) throw new Refusal('not_found', 'Center not found');
    const subject = { center_id, subject: 'center', subject_name: center.name } as const;
    logChange(asking, subject, 'changed', amend(center, edit));
    return center;
  },

  adminLog(asking, query) {
    const { center, ...page } = adminInput(asking, pageQuery, query);
    return pageOf(listed(asking, asking.records.adminLog, center), page);
  },
} satisfies Partial<Answers>;
