import { statusesAccepting, stepsSkipped } from '@outgate/domain';
import type { PendingOp, SeenTrip } from './pendingOp';

export type HasSession = (ownerId: string) => boolean;

/** An event that is queued, or about to be. */
interface DependentEvent extends Pick<PendingOp, 'queued_start_id'> {
  trip: Pick<SeenTrip, 'status'> | null;
  payload: { type_key: string };
}

/** Whether `earlier` is a step that lies between a trip's status and the one that `later` needs. */
export const needs = (later: DependentEvent, { payload: { type_key } }: PendingOp) => {
  if (!later.trip) return false;
  const [first = 'assigned'] = statusesAccepting(later.payload.type_key);
  const needed = later.queued_start_id ? 'loading' : first;
  return stepsSkipped(later.trip.status, type_key) >= 0 && stepsSkipped(needed, type_key) < 0;
};

/** Whether an op stays until a person acts: the server refused it, or its owner's session ended. */
export const isStuck = ({ state, owner }: PendingOp, hasSession: HasSession) =>
  state === 'failed' || !hasSession(owner.id);

/** The stuck step queued earlier that an event needs, unless that step was captured again. */
export const blockerOf = (
  event: DependentEvent,
  earlier: readonly PendingOp[],
  hasSession: HasSession,
) => {
  const needed = earlier.filter((op) => needs(event, op));
  const going = needed.filter((op) => !isStuck(op, hasSession)).map((op) => op.payload.type_key);
  return needed.find((op) => !going.includes(op.payload.type_key));
};

/** The same for a queued op. It goes by the trip's newest op, which has its latest known status. */
export const heldBy = (op: PendingOp, tripOps: readonly PendingOp[], hasSession: HasSession) => {
  const { trip } = tripOps.at(-1) ?? op;
  const earlier = tripOps.filter(({ created_at }) => created_at < op.created_at);
  return blockerOf({ ...op, trip }, earlier, hasSession);
};
