import type { Dock, Trip } from './model.ts';
import type { TripStatus } from './statuses.ts';
import { byCount } from './text.ts';

/** What can keep a dock busy. When several units name one dock, the first here speaks for it. */
const BUSY_USES = ['loading', 'loaded', 'reserved'] as const;

export type DockUse = (typeof BUSY_USES)[number] | 'free';

export const DOCK_USE_NAMES: Record<DockUse, string> = {
  free: 'Free',
  reserved: 'Reserved',
  loading: 'Loading',
  loaded: 'Loaded',
};

/** A unit holds its dock from being sent there until it leaves the yard. */
const USE_BY_STATUS: Partial<Record<TripStatus, DockUse>> = {
  arrived: 'reserved',
  loading: 'loading',
  loaded: 'loaded',
  billed: 'loaded',
};

export interface DockState {
  dock: Dock;
  use: DockUse;
  /** The units at the dock or sent to it, led by the one that decides `use`. */
  trips: Trip[];
}

/** Every active dock with what is at it, in the order people count: D2 before D10. */
export const dockStates = (docks: readonly Dock[], trips: readonly Trip[]): DockState[] =>
  docks
    .filter((dock) => dock.active)
    .sort((a, b) => byCount(a.label, b.label))
    .map((dock) => {
      const named = trips.filter((trip) => trip.dock_id === dock.id);
      const holding = (use: DockUse) => named.filter((trip) => USE_BY_STATUS[trip.status] === use);
      const use = BUSY_USES.find((busy) => holding(busy).length > 0) ?? 'free';
      return { dock, use, trips: BUSY_USES.flatMap(holding) };
    });
