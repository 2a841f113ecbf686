import {
  flagRaisedBy,
  flagsWithQueued,
  hasReached,
  isOtherEvent,
  sealsAfter,
  startingRulesOf,
  statusesAccepting,
  stepOf,
  stepsSkipped,
  tripMovedBy,
  type Trip,
  type TripStatus,
} from '@outgate/domain';
import { needs } from './order';
import type { PendingOp, QueuedEvent } from './pendingOp';

/**
 * The queued events that count toward a trip's projected state. Another person's failure is left
 * out, so that whoever is signed in can record the step again. So is a skip that the server
 * refused, or one over a step that is left out, so that the missing step is offered.
 */
export const countedOn = (status: TripStatus, tripOps: readonly PendingOp[], userId?: string) => {
  const counted: PendingOp[] = [];
  const leftOut: PendingOp[] = [];
  for (const op of tripOps) {
    const { payload } = op;
    const fits = statusesAccepting(payload.type_key).includes(status);
    const skips =
      stepsSkipped(status, payload.type_key) > 0 &&
      !leftOut.some((earlier) => needs({ trip: { status }, payload }, earlier));
    if (op.state === 'pending' ? fits || skips : fits && op.owner.id === userId) {
      counted.push(op);
      status = stepOf(payload.type_key)?.to ?? status;
    } else leftOut.push(op);
  }
  return counted;
};

/** Whether a send to a dock predates the loading start. Each step since raised the version by one. */
const missedStart = ({ status, version }: Trip, { trip_version }: QueuedEvent) =>
  hasReached(status, 'loading') &&
  (trip_version ?? version) < version + stepsSkipped(status, 'loading_end');

/** One that an earlier release queued leaves its flag to its type. */
const flagEventOf = ({ id, owner, payload }: PendingOp) => {
  const { raises_flag } = startingRulesOf(payload.type_key);
  return { id, recorded_by_name: owner.name, raises_flag, ...payload };
};

const labelsOf = (op: PendingOp) => [{ key: op.payload.type_key, label: op.type_label }];

/** The flag that a queued event with no trip will raise. */
export const queuedFlag = (op: PendingOp) => flagRaisedBy(flagEventOf(op), labelsOf(op));

export const tripAfter = (trip: Trip, op: PendingOp): Trip => {
  const { payload, dock_label, queued_start_id } = op;
  const { type_key, occurred_at, dock_id, pallet_count, trip_version } = payload;
  const step = stepOf(type_key);
  const takesDock = dock_id && (queued_start_id || !missedStart(trip, payload));
  const after = {
    ...trip,
    ...(trip.status !== 'departed' && sealsAfter(trip, payload)),
    ...(takesDock && { dock_id, dock_label, at_dock: true }),
    ...(pallet_count && { pallet_count }),
    ...(step && {
      status: step.to,
      status_since: occurred_at,
      billed_document_no: null,
      [`${step.to}_at`]: occurred_at,
      version: Math.max(trip_version ?? 0, trip.version) + 1,
    }),
  };
  const flags = flagsWithQueued(after, flagEventOf(op), labelsOf(op));
  return tripMovedBy({ ...after, flags }, payload);
};

/** Board marks the trips that it has projected, since its cards would count their events again. */
export type ProjectedTrip = Trip & { projected?: true };

/** A trip as if its queued events had gone through. Steps that it already shows are passed over. */
export const projectTrip = (
  trip: ProjectedTrip,
  tripOps: readonly PendingOp[],
  userId?: string,
): Trip =>
  trip.projected ? trip : countedOn(trip.status, tripOps, userId).reduce(tripAfter, trip);

/** The version that a new event sees in a projected trip, and one more for each step that it skips. */
export const expectedVersion = ({ version, status }: Trip, typeKey: string) =>
  isOtherEvent(typeKey) ? null : version + Math.max(0, stepsSkipped(status, typeKey));

interface NextEvent {
  owner: { id: string };
  trip: { status: TripStatus };
  payload: { type_key: string };
}

/**
 * For a move to another dock: the id of the loading start that it follows, if that is still queued.
 */
export const queuedStartId = (
  { owner, trip, payload }: NextEvent,
  tripOps: readonly PendingOp[],
) => {
  if (payload.type_key !== 'dock_assigned' || hasReached(trip.status, 'loading')) return undefined;
  const startsLoading = (op: PendingOp) => stepsSkipped('arrived', op.payload.type_key) >= 0;
  return countedOn(trip.status, tripOps, owner.id).find(startsLoading)?.id;
};
