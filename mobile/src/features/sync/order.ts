import {
  isOtherEvent,
  statusesAccepting,
  stepOf,
  stepsSkipped,
  type TripEvent,
} from '@outgate/domain';
import type { PendingOp } from './pendingOp';

type HasSession = (ownerId: string) => boolean;

interface Follower {
  owner: { id: string };
  trip: Pick<PendingOp['trip'], 'status'>;
  payload: { type_key: string };
}

/**
 * Whether an event waits for an earlier one of its trip that is stuck. Notes and the like wait for
 * none. Nobody can free another person's op, so that holds up only an event that needs its step.
 */
export const waitsFor = (later: Follower, earlier: PendingOp) => {
  const { status } = later.trip;
  const { type_key } = later.payload;
  if (isOtherEvent(type_key)) return false;
  if (earlier.owner.id === later.owner.id) return true;
  const standsAlone = statusesAccepting(type_key).includes(status);
  return !standsAlone && stepsSkipped(status, earlier.payload.type_key) >= 0;
};

/** Those of a trip's ops that stay until a person deals with a failure, or signs in. */
export const stuckAmong = (tripOps: readonly PendingOp[], hasSession: HasSession) => {
  const stuck: PendingOp[] = [];
  for (const op of tripOps) {
    const waits = stuck.some((earlier) => waitsFor(op, earlier));
    if (waits || op.state === 'failed' || !hasSession(op.owner.id)) stuck.push(op);
  }
  return stuck;
};

export const heldBy = (op: PendingOp, tripOps: readonly PendingOp[], hasSession: HasSession) =>
  stuckAmong(tripOps.slice(0, tripOps.indexOf(op)), hasSession).find((stuck) =>
    waitsFor(op, stuck),
  );

/** Those of a trip's ops that need nothing but a signal, in the order to send them. */
export const sendable = (tripOps: readonly PendingOp[], hasSession: HasSession) => {
  const stuck = stuckAmong(tripOps, hasSession);
  return tripOps.filter((op) => !stuck.includes(op));
};

/** The status events that follow on from an accepted one and expect too low a version. */
export const versionsAfter = (accepted: TripEvent, tripOps: readonly PendingOp[]) => {
  const reached = stepOf(accepted.type_key)?.to;
  if (!reached) return [];
  return tripOps.flatMap(({ id, payload }) => {
    const skipped = stepsSkipped(reached, payload.type_key);
    const trip_version = accepted.trip_version + skipped;
    return skipped >= 0 && trip_version > (payload.trip_version ?? 0) ? [{ id, trip_version }] : [];
  });
};
