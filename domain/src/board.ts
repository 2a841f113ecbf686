import type { Board, Instant, Trip, YardEvent } from './model.ts';
import { isOnBoard } from './stages.ts';

/** Whether a trip is in any of Board's lists. */
export const isBoardTrip = (trip: Trip, now: Instant) =>
  isOnBoard(trip, now) || trip.inside || trip.flags.length > 0;

export const isBoardEvent = (event: YardEvent) => event.inside || event.flags.length > 0;

export const tripsOf = (board: Board) => [
  ...board.trips,
  ...board.cancelled_inside,
  ...board.flagged_trips,
];

export const yardEventsOf = (board: Board) => [...board.visitors, ...board.flagged_events];
