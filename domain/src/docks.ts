import type { Dock, Trip, TripEvent, TripRecord } from './model.ts';
import { hasReached, type TripStatus } from './statuses.ts';
import { naturalOrder } from './text.ts';
import { lastEventSetting } from './timeline.ts';

/** The ways that a dock can be busy. With several units at one dock, the earliest in this list wins. */
const BUSY_USES = ['loading', 'loaded', 'occupied', 'reserved'] as const;

export type DockUse = (typeof BUSY_USES)[number] | 'free';

export const DOCK_USE_NAMES: Record<DockUse, string> = {
  free: 'Free',
  reserved: 'Reserved',
  loading: 'Loading',
  loaded: 'Loaded',
  occupied: 'Occupied',
};

/** What a unit that holds a dock makes of it. */
const USE_BY_STATUS: Partial<Record<TripStatus, DockUse>> = {
  arrived: 'reserved',
  loading: 'loading',
  loaded: 'loaded',
  billed: 'loaded',
  cancelled: 'occupied',
};

export interface DockState {
  dock: Dock;
  use: DockUse;
  /** The units at the dock or sent to it, led by the one that decides `use`. */
  trips: Trip[];
}

/** Every dock that is active or still holds a unit, in natural order: D2 before D10. */
export const dockStates = (docks: readonly Dock[], trips: readonly Trip[]): DockState[] =>
  [...docks]
    .sort((a, b) => naturalOrder(a.label, b.label))
    .map((dock): DockState => {
      const named = trips.filter((trip) => trip.at_dock && trip.dock_id === dock.id);
      const holding = (use: DockUse) => named.filter((trip) => USE_BY_STATUS[trip.status] === use);
      const use = BUSY_USES.find((busy) => holding(busy).length > 0) ?? 'free';
      return { dock, use, trips: BUSY_USES.flatMap(holding) };
    })
    .filter(({ dock, use }) => dock.active || use !== 'free');

/** Whether a unit needs a dock to be loaded at. One that was told to wait outside does too. */
export const awaitsDock = ({ status, inside, at_dock, turned_away }: Trip) =>
  !at_dock && !turned_away && (status === 'arrived' || (status === 'loading' && inside));

/**
 * Of a trip's events in timeline order, the one that gave it its dock. Until loading starts, that is
 * the last assignment. After that, an assignment counts only if its author had seen the start.
 */
export const dockEventOf = (
  events: readonly TripEvent[],
  trip: Pick<Trip, 'status' | 'cancelled_from'>,
) => {
  const status = trip.cancelled_from ?? trip.status;
  const lastStart = lastEventSetting(events, 'loading');
  // A loading start that was voided without rolling the trip back still says where the unit is.
  const start = lastStart?.voided && !hasReached(status, 'loading') ? undefined : lastStart;
  const isMove = ({ type_key, voided, trip_version }: TripEvent) =>
    type_key === 'dock_assigned' && !voided && trip_version >= (start?.trip_version ?? 0);
  return events.findLast(isMove) ?? start;
};

interface DockAssignment extends Pick<TripEvent, 'recorded_by' | 'captured_at'> {
  trip_version?: number | null;
}

/**
 * The trip version that a dock assignment's author saw. If it gives none, they count as having seen
 * a loading start that, by then, the server had stored or they had saved themselves.
 */
export const versionSeenBy = (assignment: DockAssignment, { trip, events }: TripRecord) => {
  const claimed = assignment.trip_version;
  if (typeof claimed === 'number') return Math.max(1, Math.min(claimed, trip.version));
  const start = lastEventSetting(events, 'loading');
  if (!start) return trip.version;
  const knownFrom =
    start.recorded_by === assignment.recorded_by ? start.captured_at : start.synced_at;
  return assignment.captured_at < knownFrom ? start.trip_version - 1 : trip.version;
};
