import {
  isOtherEvent,
  statusesAccepting,
  stepOf,
  stepsSkipped,
  type TripEvent,
} from '@outgate/domain';
import type { PendingOp } from './pendingOp';

type HasSession = (ownerId: string) => boolean;

/** An op that stays where it is until a person does something: deals with it, or signs in. */
const isStuck = (op: PendingOp, hasSession: HasSession) =>
  op.state === 'failed' || !hasSession(op.owner.id);

interface Follower {
  owner: { id: string };
  trip: Pick<PendingOp['trip'], 'status'>;
  payload: { type_key: string };
}

/**
 * Whether an event waits for an earlier one of its trip. Notes and the like wait for none. Nobody
 * can free another person's op, so that holds up only an event that cannot do without its step.
 */
export const holdsUp = (earlier: PendingOp, later: Follower, hasSession: HasSession) => {
  const { status } = later.trip;
  const { type_key } = later.payload;
  if (isOtherEvent(type_key) || !isStuck(earlier, hasSession)) return false;
  if (earlier.owner.id === later.owner.id) return true;
  const standsAlone = statusesAccepting(type_key).includes(status);
  return !standsAlone && stepsSkipped(status, earlier.payload.type_key) >= 0;
};

export const heldBy = (op: PendingOp, tripOps: readonly PendingOp[], hasSession: HasSession) =>
  tripOps.slice(0, tripOps.indexOf(op)).find((earlier) => holdsUp(earlier, op, hasSession));

/** Those of one trip's ops that need nothing but a signal, in the order to send them. */
export const sendable = (tripOps: readonly PendingOp[], hasSession: HasSession) =>
  tripOps.filter((op) => !isStuck(op, hasSession) && !heldBy(op, tripOps, hasSession));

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
