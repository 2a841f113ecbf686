import { dockEventOf } from './docks.ts';
import type { SystemEventKey } from './eventKinds.ts';
import type { Trip, TripEvent } from './model.ts';
import { mergeSeen } from './seenUnit.ts';
import { isOpen } from './statuses.ts';

export type TripStanding = Pick<Trip, 'status' | 'cancelled_from'>;

/** Where a trip's unit is, and what the gate made of it. */
type Presence = Pick<
  Trip,
  | 'inside'
  | 'at_dock'
  | 'seen'
  | 'turned_away'
  | 'times_turned_away'
  | 'returned_at'
  | 'gate_crossed_at'
  | 'dock_changed_at'
>;

type Movement = Pick<TripEvent, 'type_key' | 'occurred_at'> &
  Partial<Pick<TripEvent, 'seen' | 'turned_away'>>;

/** A unit counts as inside, as far as its trip's status allows, until an event says otherwise. */
const NO_MOVEMENTS: Presence = {
  inside: true,
  at_dock: false,
  seen: null,
  turned_away: false,
  times_turned_away: 0,
  returned_at: null,
  gate_crossed_at: null,
  dock_changed_at: null,
};

export const crossesGate = (typeKey: string) => typeKey === 'gate:entry' || typeKey === 'gate:exit';

/** A loading step does too, since it is a unit's return if none was recorded. */
export const showsSideOfGate = (typeKey: string) =>
  crossesGate(typeKey) || typeKey === 'loading_start' || typeKey === 'loading_end';

const changesDock = (typeKey: string) =>
  typeKey === 'dock_assigned' || typeKey === 'dock:left' || typeKey === 'gate:exit';

/** Whether a trip is Arrived to Billed, or was cancelled from one of those. */
const canBeInside = ({ status, cancelled_from }: TripStanding) => {
  const reached = cancelled_from ?? status;
  return isOpen(reached) && reached !== 'assigned';
};

/** The unit that follows one that was turned away may be another, so it is seen afresh. */
const cameIn = (before: Presence, occurred_at: string, seen?: Movement['seen']): Presence => ({
  ...before,
  inside: true,
  turned_away: false,
  seen: mergeSeen(before.turned_away ? null : before.seen, seen),
  returned_at: before.turned_away ? occurred_at : before.returned_at,
});

const placed = (before: Presence, event: Movement): Presence => {
  switch (event.type_key) {
    case 'arrival':
    case 'gate:entry':
      return cameIn(before, event.occurred_at, event.seen);
    case 'loading_start':
    case 'loading_end':
      return cameIn(before, event.occurred_at);
    case 'gate:exit': {
      const left = { ...before, inside: false, at_dock: false };
      // Two people may both record the same turning away.
      return event.turned_away && !before.turned_away
        ? { ...left, turned_away: true, times_turned_away: before.times_turned_away + 1 }
        : left;
    }
    case 'dock:left':
      return { ...before, at_dock: false };
    case 'departure':
      return { ...before, turned_away: false, gate_crossed_at: null, dock_changed_at: null };
    default:
      return before;
  }
};

const moved = (before: Presence, event: Movement): Presence => ({
  ...placed(before, event),
  ...(crossesGate(event.type_key) && { gate_crossed_at: event.occurred_at }),
  ...(changesDock(event.type_key) && { dock_changed_at: event.occurred_at }),
});

/** A dock can be kept for a unit that waits outside, but only while its trip is open. */
const limitedBy = (trip: TripStanding, presence: Presence): Presence => {
  const inside = presence.inside && canBeInside(trip);
  const mayHoldDock = inside || (isOpen(trip.status) && canBeInside(trip));
  return { ...presence, inside, at_dock: presence.at_dock && mayHoldDock };
};

/** From a trip's events in timeline order. Nothing that follows its departure moves the unit. */
export const presenceOf = (events: readonly TripEvent[], trip: TripStanding) => {
  const dockEvent = dockEventOf(events, trip);
  let presence = NO_MOVEMENTS;
  for (const event of events) {
    if (event === dockEvent) presence = { ...presence, at_dock: true };
    if (event.voided) continue;
    presence = moved(presence, event);
    if (event.type_key === 'departure') break;
  }
  return limitedBy(trip, presence);
};

/** A trip whose unit has moved as one more event says. `trip` has the status that it led to. */
export const tripMovedBy = (trip: Trip, event: Movement): Trip =>
  trip.status === 'departed' && event.type_key !== 'departure'
    ? trip
    : { ...trip, ...limitedBy(trip, moved(trip, event)) };

/** The presence of a trip with no movement on record, from its status and dock alone. */
export const plainPresence = (trip: TripStanding & Pick<Trip, 'dock_id'>) =>
  limitedBy(trip, { ...NO_MOVEMENTS, at_dock: trip.dock_id !== null });

/** The time of the last move of this event's sort. Dated before it, the event would move nothing. */
export const lastMoveLike = (trip: Trip, typeKey: string) => {
  if (crossesGate(typeKey)) return trip.gate_crossed_at;
  return changesDock(typeKey) ? trip.dock_changed_at : null;
};

/** The comings and goings that fit where a unit is. */
export const unitMoves = (trip: Trip): SystemEventKey[] => {
  if (!canBeInside(trip)) return [];
  const atGate = trip.inside ? 'gate:exit' : 'gate:entry';
  return trip.at_dock ? [atGate, 'dock:left'] : [atGate];
};
