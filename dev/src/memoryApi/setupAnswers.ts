import {
  byCount,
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
import type { Answers, Asking } from './answers.ts';
import { inCenter, pageOf, tripsIn, withId } from './records.ts';

const listed = <Item extends { center_id: string }>(asking: Asking, items: Item[], id: string) =>
  inCenter(items, requireCenter(asking.caller, id).id);

const about = (subject: 'dock' | 'event_type', { center_id, label }: Dock | EventType) => ({
  center_id,
  subject,
  subject_name: label,
});

const systemTypesFirst = (a: EventType, b: EventType) =>
  a.is_system || b.is_system
    ? Number(b.is_system) - Number(a.is_system)
    : byCount(a.label, b.label);

const relabelTripsAt = ({ records, streams }: Asking, { id, center_id, label }: Dock) => {
  for (const trip of tripsIn(records, center_id)) {
    if (!isOpen(trip.status) || trip.dock_id !== id || trip.dock_label === label) continue;
    streams.publishTrip(Object.assign(trip, { dock_label: label, revision: trip.revision + 1 }));
  }
};

export const setupAnswers = {
  docks: (asking, centerId) =>
    listed(asking, asking.records.docks, centerId).sort((a, b) => byCount(a.label, b.label)),

  addDocks(asking, input) {
    const { records } = asking;
    const run = inputFor(asking, 'administer', dockRunSchema, input);
    const siblings = listed(asking, records.docks, run.center_id);
    const added = newDocks(run, siblings, records.now(), records.newId);
    records.docks.push(...added);
    for (const dock of added) logChange(asking, about('dock', dock), 'added', { after: dock });
    return added;
  },

  editDock(asking, dockId, input) {
    const { records, caller } = asking;
    const edit = inputFor(asking, 'administer', dockEditSchema, input);
    const dock = requireVisible(caller, withId(records.docks, dockId), 'Dock');
    const siblings = inCenter(records.docks, dock.center_id);
    const change = amend(dock, relabelled(dock, edit, siblings, records.now()));
    relabelTripsAt(asking, dock);
    logChange(asking, about('dock', dock), 'changed', change);
    return dock;
  },

  eventTypes: (asking, centerId) =>
    listed(asking, asking.records.event_types, centerId).sort(systemTypesFirst),

  addEventType(asking, input) {
    const { records } = asking;
    const fields = inputFor(asking, 'administer', newEventTypeSchema, input);
    const siblings = listed(asking, records.event_types, fields.center_id);
    const type = customEventType(fields, siblings, records.now(), records.newId);
    records.event_types.push(type);
    logChange(asking, about('event_type', type), 'added', { after: type });
    return type;
  },

  editEventType(asking, typeId, input) {
    const { records, caller } = asking;
    const edit = inputFor(asking, 'administer', eventTypeEditSchema, input);
    const type = requireVisible(caller, withId(records.event_types, typeId), 'Event type');
    const siblings = inCenter(records.event_types, type.center_id);
    const change = amend(type, editedEventType(type, edit, siblings, records.now()));
    logChange(asking, about('event_type', type), 'changed', change);
    return type;
  },

  thresholds: (asking, centerId) => listed(asking, asking.records.thresholds, centerId),

  setThreshold(asking, input) {
    const wanted = inputFor(asking, 'administer', thresholdSchema, input);
    const { center_id, status, max_minutes } = wanted;
    const subject = { center_id, subject: 'threshold', subject_name: status } as const;
    const current = listed(asking, asking.records.thresholds, center_id);
    const found = current.find((each) => each.status === status);
    const stored = requireVisible(asking.caller, found, 'Threshold');
    logChange(asking, subject, 'changed', amend(stored, editedThreshold(stored, max_minutes)));
    return stored;
  },

  editCenter(asking, center_id, input) {
    const edit = inputFor(asking, 'administer', centerEditSchema, input);
    const center = withId(asking.caller.centers, center_id);
    if (!center) throw new Refusal('not_found', 'Center not found');
    const subject = { center_id, subject: 'center', subject_name: center.name } as const;
    logChange(asking, subject, 'changed', amend(center, edit));
    return center;
  },

  adminLog(asking, query) {
    const { center, ...page } = inputFor(asking, 'administer', pageQuery, query);
    return pageOf(listed(asking, asking.records.adminLog, center), page);
  },
} satisfies Partial<Answers>;
