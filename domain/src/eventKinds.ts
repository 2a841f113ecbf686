import type { EventFields, EventType } from './model.ts';
import { can, type Permission, type Role } from './roles.ts';
import { TRIP_STATUSES, type OpenStatus, type TripStatus, type YardStatus } from './statuses.ts';

interface EventKind {
  /** The label that a new center gets for it. */
  name: string;
  /** What it is called when it has no trip, if not the same. */
  nameWithNoTrip?: string;
  /** What its button and its form say. Without one, it is chosen on the "Other event" form. */
  action?: string;
  /** Who may record it. Without one, anyone. */
  permission?: Permission;
  /** The statuses in which it is accepted. Without them it is an "other" event, accepted in all. */
  statuses?: readonly OpenStatus[];
  /** The status that it puts the trip in. */
  sets?: YardStatus;
  /** It comes with another call, and nobody records it directly. */
  serverWritten?: boolean;
  /** It says where the unit is now. It is offered where that fits, and needs nothing entered. */
  movesUnit?: boolean;
  /** On a flagged trip, its form names the flags and asks whether to go on. */
  warnsOfFlags?: boolean;
  /** What its form asks for, in order, besides the note and photos that every kind may have. */
  fields?: { [Name in keyof EventFields]?: 'required' | 'optional' };
  /** What its form calls a field, if not by the usual label. */
  labels?: { [Name in keyof EventFields]?: string };
}

/** The kinds of event that every center has, by `type_key`, in the order that they are listed. */
const EVENT_KINDS = {
  trip_assigned: {
    name: 'Trip assigned',
    permission: 'planTrips',
    statuses: [],
    sets: 'assigned',
    serverWritten: true,
  },
  arrival: {
    name: 'Arrival',
    action: 'Register arrival',
    permission: 'workGate',
    statuses: ['assigned'],
    sets: 'arrived',
    fields: { seal_no: 'optional', seen: 'optional' },
  },
  dock_assigned: {
    name: 'Sent to dock',
    action: 'Send to dock',
    permission: 'workGate',
    statuses: ['arrived', 'loading', 'loaded', 'billed'],
    fields: { dock_id: 'required' },
  },
  loading_start: {
    name: 'Loading start',
    action: 'Start loading',
    permission: 'workGate',
    statuses: ['arrived'],
    sets: 'loading',
    warnsOfFlags: true,
    fields: { dock_id: 'required' },
  },
  loading_end: {
    name: 'Loading end',
    action: 'End loading',
    permission: 'workGate',
    statuses: ['loading'],
    sets: 'loaded',
    fields: { pallet_count: 'required', seal_no: 'required' },
  },
  billing: {
    name: 'Billing',
    action: 'Record billing',
    permission: 'bill',
    statuses: ['loaded'],
    sets: 'billed',
    serverWritten: true,
  },
  departure: {
    name: 'Departure',
    action: 'Register departure',
    permission: 'workGate',
    statuses: ['billed'],
    sets: 'departed',
    warnsOfFlags: true,
    fields: { seal_no: 'required', photo_paths: 'required' },
    labels: { seal_no: 'Outgoing seal number' },
  },
  note: { name: 'Note', fields: { seal_no: 'optional' } },
  seal_replaced: {
    name: 'Seal replaced',
    action: 'Seal replaced',
    fields: { seal_no: 'required', note: 'required' },
    labels: { seal_no: 'New seal number' },
  },
  'gate:exit': {
    name: 'Left the yard',
    nameWithNoTrip: 'Visitor exit',
    action: 'Left the yard',
    movesUnit: true,
    fields: { turned_away: 'optional' },
  },
  'gate:entry': {
    name: 'Came back',
    nameWithNoTrip: 'Visitor entry',
    action: 'Came back',
    movesUnit: true,
    fields: { seen: 'optional' },
  },
  'dock:left': { name: 'Left the dock', action: 'Left the dock', movesUnit: true },
  'yard:present': { name: 'Still here', action: 'Still here', movesUnit: true },
} satisfies Record<string, EventKind>;

export type SystemEventKey = keyof typeof EVENT_KINDS;

export const SYSTEM_EVENT_KEYS = Object.keys(EVENT_KINDS) as SystemEventKey[];

const BY_KEY = new Map<string, EventKind>(Object.entries(EVENT_KINDS));

/** A center's own types are "other" events with no fields of their own. */
export const eventKind = (typeKey: string): EventKind => BY_KEY.get(typeKey) ?? { name: typeKey };

export const isOtherEvent = (typeKey: string) => !eventKind(typeKey).statuses;

export const isUnitMove = (typeKey: string) => !!eventKind(typeKey).movesUnit;

export const isServerWritten = (typeKey: string) => !!eventKind(typeKey).serverWritten;

export const statusSetBy = (typeKey: string) => eventKind(typeKey).sets;

export const statusesAccepting = (typeKey: string): readonly TripStatus[] =>
  eventKind(typeKey).statuses ?? TRIP_STATUSES;

export const eventAction = (typeKey: string) => eventKind(typeKey).action ?? 'Other event';

export const mayRecord = (role: Role, typeKey: string) => {
  const { permission } = eventKind(typeKey);
  return !permission || can(role, permission);
};

/** The status machine: the event that ends each stage, and the status it leads to. */
export const STEPS = SYSTEM_EVENT_KEYS.flatMap((key) => {
  const { statuses: [from] = [], sets: to } = eventKind(key);
  return from && to ? [{ key, from, to }] : [];
});

export type Step = (typeof STEPS)[number];

export const stepOf = (typeKey: string) => STEPS.find((step) => step.key === typeKey);

/** How many steps an event would skip from a status. Below zero, it does not lie ahead. */
export const stepsSkipped = (status: TripStatus, typeKey: string) => {
  const next = STEPS.findIndex((step) => step.from === status);
  return next < 0 ? -1 : STEPS.findIndex((step) => step.key === typeKey) - next;
};

/** Whether a trip in this status takes an event, has yet to come to it, or has gone beyond it. */
export const eventFit = (status: TripStatus, typeKey: string) => {
  const accepting = statusesAccepting(typeKey);
  if (accepting.includes(status)) return 'fits';
  const later = TRIP_STATUSES.slice(TRIP_STATUSES.indexOf(status));
  return accepting.some((each) => later.includes(each)) ? 'ahead' : 'passed';
};

/** The events that would move a trip on and that this role may record, its next step first. */
export const nextMoves = (role: Role, status: TripStatus) =>
  SYSTEM_EVENT_KEYS.filter(
    (key) => !isOtherEvent(key) && statusesAccepting(key).includes(status) && mayRecord(role, key),
  ).sort((a, b) => Number(!stepOf(a)) - Number(!stepOf(b)));

/** The seven points that customs programs ask of a trailer. */
const TRAILER_POINTS = [
  'Front wall',
  'Left side',
  'Right side',
  'Floor',
  'Roof',
  'Doors',
  'Undercarriage',
];

/** A type's flag and checklist, until a supervisor changes them. */
export const startingRulesOf = (typeKey: string) => ({
  raises_flag: typeKey === 'incident',
  checklist: typeKey === 'inspection' ? TRAILER_POINTS : [],
});

/** The event types that every new center gets. */
export const STARTER_EVENT_TYPES = Object.entries<EventKind>({
  ...EVENT_KINDS,
  inspection: { name: 'Inspection' },
  incident: { name: 'Incident' },
}).map(([key, { name, fields }]) => ({
  key,
  label: name,
  is_system: BY_KEY.has(key),
  requires_photo: fields?.photo_paths === 'required',
  ...startingRulesOf(key),
}));

/** What a center calls an event type. */
export const eventName = (
  typeKey: string,
  types: readonly Pick<EventType, 'key' | 'label'>[] = STARTER_EVENT_TYPES,
) => types.find((type) => type.key === typeKey)?.label ?? typeKey;

/** The same for an event with no trip. */
export const yardEventName: typeof eventName = (typeKey, types) =>
  eventKind(typeKey).nameWithNoTrip ?? eventName(typeKey, types);
