import { eventsAsEntered, msBetween, type TripRecord } from '@outgate/domain';
import type { PendingOp } from '../../data/queue/pendingOp';

/** A trip's events, edits and cleared flags, and what this phone has yet to send, in the order they happened. */
export const timelineEntries = (
  { events = [], changes = [], clearings = [] }: Partial<TripRecord> = {},
  queued: readonly PendingOp[],
) => {
  // An event is both stored and queued until the server's reply reaches the queue.
  const unsent = queued.filter((op) => !events.some(({ id }) => id === op.id));
  const stored = [
    ...eventsAsEntered({ events, changes }).map((event) => ({
      event,
      at: event.occurred_at,
      revision: event.revision,
    })),
    ...changes.map((change) => ({ change, at: change.made_at, revision: change.revision })),
  ].sort((a, b) => a.revision - b.revision);

  const cleared = clearings.map((clearing) => ({ clearing, at: clearing.cleared_at }));

  return [...stored, ...cleared, ...unsent.map((op) => ({ op, at: op.payload.occurred_at }))].sort(
    (a, b) => msBetween(b.at, a.at),
  );
};
