import type { Step } from './eventKinds.ts';
import type { Instant, StageTimes, Threshold, Trip } from './model.ts';
import { isOpen, type OpenStatus } from './statuses.ts';
import { DAY, minutesBetween, msBetween } from './time.ts';

/** Each stage is named for the status that the trip spends it in. */
export const STAGE_NAMES: Record<OpenStatus, string> = {
  assigned: 'Assigned to arrival',
  arrived: 'Arrival to loading start',
  loading: 'Loading',
  loaded: 'Loaded to billed',
  billed: 'Billed to departure',
};

export const DEFAULT_THRESHOLDS: Record<OpenStatus, number> = {
  assigned: 120,
  arrived: 60,
  loading: 90,
  loaded: 60,
  billed: 30,
};

export const DEFAULT_FREE_MINUTES = 120;

/** How long a departed trip stays on Board, in milliseconds. */
export const DEPARTED_STAYS_ON_BOARD = DAY;

type TripClock = Pick<Trip, 'status' | 'status_since'>;

/** The minutes of the stage that a step ends; null when its start or end is missing or voided. */
export const stageMinutes = (times: Omit<StageTimes, 'cancelled_at'>, step: Step) => {
  const start = times[`${step.from}_at`];
  const end = times[`${step.to}_at`];
  return start && end ? minutesBetween(start, end) : null;
};

export const minutesInStatus = (trip: TripClock, now: Instant) =>
  Math.max(0, minutesBetween(trip.status_since, now));

/** The minutes allowed in a status; null when it is never late. */
export const limitFor = (status: Trip['status'], thresholds: readonly Threshold[]) =>
  thresholds.find((threshold) => threshold.status === status)?.max_minutes ?? null;

export const exceeds = (minutes: number | null, limit: number | null) =>
  minutes !== null && limit !== null && minutes > limit;

export const isLate = (trip: TripClock, thresholds: readonly Threshold[], now: Instant) =>
  exceeds(minutesInStatus(trip, now), limitFor(trip.status, thresholds));

type TripDue = Pick<Trip, 'status' | 'planned_load_at'>;

/** Whole minutes past its planned loading for a unit that has yet to arrive, and otherwise 0. */
export const overdueMinutes = ({ status, planned_load_at }: TripDue, now: Instant) =>
  status === 'assigned' && planned_load_at < now ? minutesBetween(planned_load_at, now) : 0;

export const isOverdue = (trip: TripDue, now: Instant) => overdueMinutes(trip, now) > 0;

const FAR_TOO_EARLY_MINUTES = 180;

/** Whole minutes until its planned loading for a unit that would be far too early, and otherwise 0. */
export const minutesTooEarly = ({ status, planned_load_at }: TripDue, now: Instant) => {
  const minutes = minutesBetween(now, planned_load_at);
  return status === 'assigned' && minutes >= FAR_TOO_EARLY_MINUTES ? minutes : 0;
};

export const isOnBoard = (trip: TripClock, now: Instant) =>
  isOpen(trip.status) ||
  (trip.status === 'departed' && msBetween(trip.status_since, now) <= DEPARTED_STAYS_ON_BOARD);

export type Visit = Pick<
  Trip,
  'planned_load_at' | 'arrived_at' | 'departed_at' | 'turned_away' | 'returned_at'
>;

/** What on time, on site and detention count from. A unit that is turned away starts again. */
export const visitStart = (trip: Visit) =>
  trip.turned_away ? null : (trip.returned_at ?? trip.arrived_at);

/** From the later of the visit's start and planned loading until departure, less the free time. */
export const detentionMinutes = (trip: Visit, freeMinutes: number) => {
  const { planned_load_at, departed_at } = trip;
  const came = visitStart(trip);
  if (!came || !departed_at) return null;
  const start = came > planned_load_at ? came : planned_load_at;
  return Math.max(0, minutesBetween(start, departed_at) - freeMinutes);
};
