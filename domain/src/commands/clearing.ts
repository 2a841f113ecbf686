import type { Flag, FlagClearing, TripRecord } from '../model.ts';
import { Refusal } from '../refusal.ts';
import { requirePermission } from '../roles.ts';
import { write, type CommandContext, type Outcome } from './outcome.ts';

/** The clearing to store for an event's flag; none if it has been cleared already. */
export const clearingOf = (
  { flags, clearings }: { flags: readonly Flag[]; clearings: readonly { event_id: string }[] },
  { id, reason }: { id: string; reason: string },
  { actor, now }: Pick<CommandContext, 'actor' | 'now'>,
): FlagClearing | undefined => {
  requirePermission(actor.role, 'clearFlags');
  if (clearings.some(({ event_id }) => event_id === id)) return undefined;
  const flag = flags.find(({ event_id }) => event_id === id);
  if (!flag) throw new Refusal('conflict', 'This event has no flag to clear');
  return {
    event_id: id,
    title: flag.title,
    detail: flag.detail,
    reason,
    cleared_at: now,
    cleared_by: actor.id,
    cleared_by_name: actor.name,
  };
};

/** Leaves `version` alone, so that a step waiting in a phone's queue still goes through. */
export const clearFlag = (
  record: TripRecord,
  input: { id: string; reason: string },
  context: CommandContext,
): Outcome => {
  const clearing = clearingOf({ ...record, flags: record.trip.flags }, input, context);
  return clearing ? write(record, { clearing }, context) : { changed: false, record };
};
