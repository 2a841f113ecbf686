import { statusesAccepting, stepsSkipped } from '@outgate/domain';
import type { PendingOp } from './pendingOp';

export type HasSession = (ownerId: string) => boolean;

/** An event that is queued, or about to be. */
interface Follower extends Pick<PendingOp, 'after_queued_start'> {
  trip: Pick<PendingOp['trip'], 'status'>;
  payload: { type_key: string };
}

/** Whether `earlier` is a step that lies between a trip's status and the one that `later` needs. */
export const needs = (later: Follower, { payload: { type_key } }: PendingOp) => {
  const [first = 'assigned'] = statusesAccepting(later.payload.type_key);
  const needed = later.after_queued_start ? 'loading' : first;
  return stepsSkipped(later.trip.status, type_key) >= 0 && stepsSkipped(needed, type_key) < 0;
};

/** Whether an op stays until a person acts: the server refused it, or its owner's session ended. */
export const isStuck = ({ state, owner }: PendingOp, hasSession: HasSession) =>
  state === 'failed' || !hasSession(owner.id);

/** The stuck step that an event needs, among those queued before it, unless it was taken afresh. */
export const blockerOf = (
  event: Follower,
  earlier: readonly PendingOp[],
  hasSession: HasSession,
): PendingOp | undefined => {
  const needed = earlier.filter((op) => needs(event, op));
  const going = needed
    .filter((op) => !isStuck(op, hasSession) && !heldBy(op, earlier, hasSession))
    .map((op) => op.payload.type_key);
  return needed.find((op) => !going.includes(op.payload.type_key));
};

export const heldBy = (op: PendingOp, tripOps: readonly PendingOp[], hasSession: HasSession) =>
  blockerOf(
    op,
    tripOps.filter(({ created_at }) => created_at < op.created_at),
    hasSession,
  );
