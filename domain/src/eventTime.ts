import { statusSetBy } from './eventKinds.ts';
import type { Instant, Trip, TripEvent } from './model.ts';
import { invalidInput } from './refusal.ts';
import { YARD_STATUSES, isOpen } from './statuses.ts';
import { DAY, MINUTE, minuteOf, msBetween } from './time.ts';
import { clockText, momentText } from './timeText.ts';

/** How far two corrected clocks may still differ. */
const CLOCK_DRIFT = 2 * MINUTE;

/** A sync slower than this is worth a mark on the timeline. */
const PROMPT_SYNC = 5 * MINUTE;

export interface TimeBounds {
  /** The previous status event, if there is one. */
  earliest: Instant | undefined;
  /** When the event is captured. */
  latest: Instant;
  timezone: string;
}

const problemWith = (time: Instant, { earliest, latest, timezone }: TimeBounds, slack: number) => {
  if (msBetween(time, latest) > DAY) return 'Time can be at most 24 hours ago';
  if (msBetween(latest, time) > slack) {
    return `Time cannot be in the future: the latest is ${clockText(latest, timezone)}`;
  }
  if (earliest && msBetween(time, earliest) > slack) {
    return `Time cannot be before the previous step, at ${momentText(earliest, timezone, latest)}`;
  }
  return undefined;
};

/** Why a form refuses a picked time. Pickers have no seconds, so bounds are compared by the minute. */
export const pickedTimeProblem = (picked: Instant, { earliest, ...bounds }: TimeBounds) =>
  picked
    ? problemWith(picked, { ...bounds, earliest: earliest && minuteOf(earliest) }, 0)
    : 'Finish the date and time, or reset them to now';

/** The time to store. One that is outside its bounds by no more than clock drift is clamped. */
export const clampTime = (
  field: string,
  wanted: Instant | null | undefined,
  bounds: TimeBounds,
): Instant => {
  const { earliest, latest } = bounds;
  const problem = problemWith(wanted ?? latest, bounds, CLOCK_DRIFT);
  if (problem) throw invalidInput({ [field]: problem });
  const time = notAfter(wanted, latest);
  return earliest && time < earliest ? earliest : time;
};

export const notAfter = (time: Instant | null | undefined, latest: Instant) =>
  time && time < latest ? time : latest;

/**
 * The time of the previous status event. For an event that changes no status that is the last one
 * before its capture, so a note taken offline survives whatever the trip did in the meantime.
 */
export const earliestTimeFor = (trip: Trip, typeKey: string, capturedAt: Instant) => {
  const liveSteps = YARD_STATUSES.flatMap((status) => trip[`${status}_at`] ?? []);
  // If every step is voided, an open trip's bound is when it entered its status.
  const steps = liveSteps.length === 0 && isOpen(trip.status) ? [trip.status_since] : liveSteps;
  return steps.findLast((time) => statusSetBy(typeKey) || time <= capturedAt);
};

export const isBackdated = (event: Pick<TripEvent, 'occurred_at' | 'captured_at'>) =>
  msBetween(event.occurred_at, event.captured_at) > CLOCK_DRIFT;

export const syncedLate = (event: Pick<TripEvent, 'captured_at' | 'synced_at'>) =>
  msBetween(event.captured_at, event.synced_at) > PROMPT_SYNC;
