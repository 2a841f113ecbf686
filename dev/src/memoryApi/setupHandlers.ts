import {
  naturalOrder,
  customEventType,
  editedEventType,
  editedThreshold,
  isOpen,
  newDocks,
  Refusal,
  relabelled,
  requireCenter,
  requireVisible,
  type Dock,
  type EventType,
} from '@outgate/domain';
import {
  centerEditSchema,
  dockEditSchema,
  dockRunSchema,
  eventTypeEditSchema,
  newEventTypeSchema,
  pageQuery,
  thresholdSchema,
} from '@outgate/domain/schemas';
import { inputFor } from './access.ts';
import { amend, logChange } from './adminChange.ts';
import type { Handlers, CallContext } from './handlers.ts';
import { inCenter, pageOf, tripsIn, withId } from './records.ts';

const listed = <Item extends { center_id: string }>(
  context: CallContext,
  items: Item[],
  id: string,
) => inCenter(items, requireCenter(context.caller, id).id);

const about = (subject: 'dock' | 'event_type', { center_id, label }: Dock | EventType) => ({
  center_id,
  subject,
  subject_name: label,
});

const systemTypesFirst = (a: EventType, b: EventType) =>
  a.is_system || b.is_system
    ? Number(b.is_system) - Number(a.is_system)
    : naturalOrder(a.label, b.label);

const relabelTripsAt = ({ records, streams }: CallContext, { id, center_id, label }: Dock) => {
  for (const trip of tripsIn(records, center_id)) {
    const isCurrent = isOpen(trip.status) || trip.inside;
    if (!isCurrent || trip.dock_id !== id || trip.dock_label === label) continue;
    streams.publishTrip(Object.assign(trip, { dock_label: label, revision: trip.revision + 1 }));
  }
};

export const setupHandlers = {
  docks: (context, centerId) =>
    listed(context, context.records.docks, centerId).sort((a, b) => naturalOrder(a.label, b.label)),

  addDocks(context, input) {
    const { records } = context;
    const run = inputFor(context, 'administer', dockRunSchema, input);
    const siblings = listed(context, records.docks, run.center_id);
    const added = newDocks(run, siblings, records.now(), records.newId);
    records.docks.push(...added);
    for (const dock of added) logChange(context, about('dock', dock), 'added', { after: dock });
    return added;
  },

  editDock(context, dockId, input) {
    const { records, caller } = context;
    const edit = inputFor(context, 'administer', dockEditSchema, input);
    const dock = requireVisible(caller, withId(records.docks, dockId), 'Dock');
    const siblings = inCenter(records.docks, dock.center_id);
    const change = amend(dock, relabelled(dock, edit, siblings, records.now()));
    relabelTripsAt(context, dock);
    logChange(context, about('dock', dock), 'changed', change);
    return dock;
  },

  eventTypes: (context, centerId) =>
    listed(context, context.records.event_types, centerId).sort(systemTypesFirst),

  addEventType(context, input) {
    const { records } = context;
    const fields = inputFor(context, 'administer', newEventTypeSchema, input);
    const siblings = listed(context, records.event_types, fields.center_id);
    const type = customEventType(fields, siblings, records.now(), records.newId);
    records.event_types.push(type);
    logChange(context, about('event_type', type), 'added', { after: type });
    return type;
  },

  editEventType(context, typeId, input) {
    const { records, caller } = context;
    const edit = inputFor(context, 'administer', eventTypeEditSchema, input);
    const type = requireVisible(caller, withId(records.event_types, typeId), 'Event type');
    const siblings = inCenter(records.event_types, type.center_id);
    const change = amend(type, editedEventType(type, edit, siblings, records.now()));
    logChange(context, about('event_type', type), 'changed', change);
    return type;
  },

  thresholds: (context, centerId) => listed(context, context.records.thresholds, centerId),

  setThreshold(context, input) {
    const wanted = inputFor(context, 'administer', thresholdSchema, input);
    const { center_id, status, max_minutes } = wanted;
    const subject = { center_id, subject: 'threshold', subject_name: status } as const;
    const current = listed(context, context.records.thresholds, center_id);
    const found = current.find((each) => each.status === status);
    const stored = requireVisible(context.caller, found, 'Threshold');
    logChange(context, subject, 'changed', amend(stored, editedThreshold(stored, max_minutes)));
    return stored;
  },

  editCenter(context, center_id, input) {
    const edit = inputFor(context, 'administer', centerEditSchema, input);
    const center = withId(context.caller.centers, center_id);
    if (!center) throw new Refusal('not_found', 'Center not found');
    const subject = { center_id, subject: 'center', subject_name: center.name } as const;
    logChange(context, subject, 'changed', amend(center, edit));
    return center;
  },

  adminLog(context, query) {
    const { center, ...page } = inputFor(context, 'administer', pageQuery, query);
    return pageOf(listed(context, context.records.adminLog, center), page);
  },
} satisfies Partial<Handlers>;
