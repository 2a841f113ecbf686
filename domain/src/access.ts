import type { Center, Identity } from './model.ts';
import { Refusal } from './refusal.ts';

/** Who is asking. Both `centers` and `user.center_ids` hold only their active centers. */
export type Caller = Identity;

/** The center that a request names. Naming one that is not the caller's is forbidden. */
export const requireCenter = ({ centers }: Caller, centerId: string): Center => {
  const center = centers.find(({ id }) => id === centerId);
  if (!center) throw new Refusal('forbidden', 'You do not work in this center');
  return center;
};

/** A record that was looked up by id. Another center's record is reported as not found. */
export const requireVisible = <Found extends { center_id: string }>(
  { centers }: Caller,
  found: Found | undefined,
  what: string,
): Found => {
  if (found && centers.some(({ id }) => id === found.center_id)) return found;
  throw new Refusal('not_found', `${what} not found`);
};
