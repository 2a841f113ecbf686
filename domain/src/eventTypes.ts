import type { EventType } from './model.ts';
import { statusSetBy } from './statuses.ts';

export const SYSTEM_EVENT_NAMES = {
  trip_assigned: 'Trip assigned',
  arrival: 'Arrival',
  dock_assigned: 'Sent to dock',
  loading_start: 'Loading start',
  loading_end: 'Loading end',
  billing: 'Billing',
  departure: 'Departure',
  note: 'Note',
  seal_replaced: 'Seal replaced',
} as const;

export type SystemEventKey = keyof typeof SYSTEM_EVENT_NAMES;

type StarterEventType = Pick<EventType, 'key' | 'label' | 'is_system' | 'requires_photo'>;

/** The event types that every new center gets. */
export const STARTER_EVENT_TYPES: StarterEventType[] = Object.entries({
  ...SYSTEM_EVENT_NAMES,
  inspection: 'Inspection',
  incident: 'Incident',
}).map(([key, label]) => ({
  key,
  label,
  is_system: key in SYSTEM_EVENT_NAMES,
  requires_photo: key === 'departure',
}));

/** "Other" events move nothing, so any role may add one in any status. */
export const isOtherEvent = (typeKey: string) =>
  !statusSetBy(typeKey) && typeKey !== 'dock_assigned';

/** These come with making and billing a trip; nobody records them directly. */
export const isServerWritten = (typeKey: string) =>
  typeKey === 'trip_assigned' || typeKey === 'billing';

/** What a center calls an event type. */
export const eventName = (
  typeKey: string,
  types: readonly Pick<EventType, 'key' | 'label'>[] = STARTER_EVENT_TYPES,
) => types.find((type) => type.key === typeKey)?.label ?? typeKey;
