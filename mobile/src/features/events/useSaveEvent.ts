import { eventName, yardEventName, type Instant, type Trip, type YardSetup } from '@outgate/domain';
import { toast } from '../../components/toasts';
import { useYard } from '../../data/cache/useYard';
import { asSeen, forSubject, type queuedFields } from '../../data/queue/pendingOp';
import { expectedVersion } from '../../data/queue/projection';
import type { DraftPhoto } from '../../data/queue/queue';
import { projectedIn, useQueue } from '../../data/queue/useQueue';
import { now } from '../../services/clock';
import { useConnectivity } from '../../store/connectivity';

interface EnteredEvent extends ReturnType<typeof queuedFields> {
  id: string;
  type_key: string;
  /** Null for this moment. */
  occurred_at: Instant | null;
}

/** Puts an event in the queue, and says whether it is on its way. Give it the trip unprojected. */
export const useSaveEvent = ({ docks, event_types }: YardSetup) => {
  const { user, center } = useYard();
  const queue = useQueue();

  return async (trip: Trip | null, { id, ...event }: EnteredEvent, photos: DraftPhoto[] = []) => {
    const { type_key, dock_id } = event;
    const captured_at = now();
    const projected = trip && projectedIn(queue.view.getState().byTrip, trip);
    const capture = {
      id,
      owner: { id: user.id, name: user.name },
      center_id: trip?.center_id ?? center.id,
      timezone: center.timezone,
      trip: trip && asSeen(trip),
      type_label: (trip ? eventName : yardEventName)(type_key, event_types),
      dock_label: docks.find((dock) => dock.id === dock_id)?.label ?? null,
      payload: {
        ...event,
        trip_id: trip?.id ?? null,
        trip_version: projected && expectedVersion(projected, type_key),
        occurred_at: event.occurred_at ?? captured_at,
        captured_at,
      },
    };

    const blocker = await queue.save(capture, photos);
    const what = capture.type_label + forSubject(capture);
    if (blocker) {
      toast.note(
        'Saved, but not sent',
        `${what} waits for “${blocker.type_label}” in the Sync queue.`,
      );
    } else {
      toast.good('Saved', useConnectivity.getState().reachable ? what : `${what}, to send later`);
    }
  };
};
