import { STEPS, isOtherEvent, stepOf, type TripEvent, type TripStatus } from '@outgate/domain';
import type { PendingOp } from './pendingOp';

/** How many steps an event would skip from a status. Below zero, it does not lie ahead. */
export const stepsSkipped = (status: TripStatus, typeKey: string) => {
  const next = STEPS.findIndex((step) => step.from === status);
  return next < 0 ? -1 : STEPS.findIndex((step) => step.key === typeKey) - next;
};

type HasSession = (ownerId: string) => boolean;

/** An op that stays where it is until a person does something: deals with it, or signs in. */
export const isStuck = (op: PendingOp, hasSession: HasSession) =>
  op.state === 'failed' || !hasSession(op.owner.id);

/** The stuck op of the same trip that this one waits for. Notes and the like wait for none. */
export const heldBy = (op: PendingOp, tripOps: readonly PendingOp[], hasSession: HasSession) =>
  isOtherEvent(op.payload.type_key)
    ? undefined
    : tripOps.slice(0, tripOps.indexOf(op)).find((earlier) => isStuck(earlier, hasSession));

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
