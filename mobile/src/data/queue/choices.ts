import { can, mayRecord, type Identity } from '@outgate/domain';
import { isStuck, type HasSession } from './order';
import { authorOf, isArrival, type PendingOp } from './pendingOp';

/**
 * What a person may do about a queued event. Anyone who could have recorded a stuck one can send
 * it or keep it in another form, which loses nothing. Only its author or a supervisor can discard.
 */
export const choicesFor = (op: PendingOp, { user, centers }: Identity, hasSession: HasSession) => {
  const inCenter = centers.some(({ id }) => id === op.center_id);
  const isOwn = op.owner.id === user.id;
  const stuck = isStuck(op, hasSession);
  const retry = inCenter && (isOwn || (stuck && mayRecord(user.role, op.payload.type_key)));
  const lacksTrip = op.remedy === 'trip';
  const isRefusedArrival = op.state === 'failed' && isArrival(op);
  return {
    retry,
    keepAsNote: retry && stuck && op.trip !== null && !lacksTrip,
    keepWithNoTrip: retry && (lacksTrip || isRefusedArrival),
    discard: authorOf(op).id === user.id || (inCenter && can(user.role, 'administer')),
  };
};
