import type { Trip } from '@outgate/domain';
import { useNavigation } from '@react-navigation/native';
import { createContext, useCallback, useContext, useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useSignedIn } from '../../store/signedIn';
import type { QueueDependencies } from './dependencies';
import type { QueueView } from './opStore';
import { isStuck } from './order';
import type { PendingOp } from './pendingOp';
import { projectTrip } from './projection';
import type { Queue } from './queue';
import { tokenOf } from './tokenStore';

/** The queue outlives sessions, so each person's cache subscribes here while they are signed in. */
export const receiptListeners = new Set<QueueDependencies['onAccepted']>();

export const QueueContext = createContext<Queue | null>(null);

export const useQueue = () => {
  const queue = useContext(QueueContext);
  if (!queue) throw new Error('useQueue needs a SyncProvider above it');
  return queue;
};

const NONE: PendingOp[] = [];

/** The id of the event that a form saves. The form leaves it out, or would redraw for it as it closes. */
export const OwnEventContext = createContext<string | null>(null);

/** Selects from the queue. A screen that is hidden catches up when it is next shown. */
const useQueueWhileShown = <Selected>(select: (view: QueueView) => Selected) => {
  const { view } = useQueue();
  const screen = useNavigation();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [
        view.subscribe(() => screen.isFocused() && onChange()),
        screen.addListener('focus', onChange),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [view, screen],
  );
  return useSyncExternalStore(subscribe, () => select(view.getState()));
};

/** A trip's unsent events, or those with no trip, oldest first. No others cause a redraw. */
export const useQueuedEvents = (tripId: string | null) => {
  const ownId = useContext(OwnEventContext);
  return useQueueWhileShown(
    useShallow(({ byTrip }) => byTrip.get(tripId)?.filter(({ id }) => id !== ownId) ?? NONE),
  );
};

const noSubscription = () => () => undefined;

/** Every trip's unsent events. While not `subscribed`, a change shows only at the next redraw. */
export const useQueuedByTrip = ({ subscribed }: { subscribed: boolean }) => {
  const { view } = useQueue();
  return useSyncExternalStore(
    subscribed ? view.subscribe : noSubscription,
    () => view.getState().byTrip,
  );
};

const userId = () => useSignedIn.getState().session?.user.id;

/** A trip as if its queue had gone through, for a handler that needs it only at that moment. */
export const projectedIn = (byTrip: QueueView['byTrip'], trip: Trip) =>
  projectTrip(trip, byTrip.get(trip.id) ?? NONE, userId());

/** A trip as if its queue had gone through, from which to offer the next step. */
export const useProjectedTrip = (trip: Trip) => {
  const queued = useQueuedEvents(trip.id);
  return useMemo(() => projectTrip(trip, queued, userId()), [trip, queued]);
};

/** Everything queued on this device, whoever captured it, oldest first. */
export const useAllQueued = () => useStore(useQueue().view, ({ ops }) => ops);

/** Tells whether the queue can send as a person. */
export const useHasSession = () => {
  const sessions = useStore(useQueue().sessions);
  return (ownerId: string) => !!tokenOf(sessions, ownerId);
};

/** The first of a trip's events that will not go until someone acts. */
export const useStuckEvent = (tripId: string) => {
  const hasSession = useHasSession();
  return useQueuedEvents(tripId).find((op) => isStuck(op, hasSession));
};

/** How many events on this device the server has refused, whoever captured them. */
export const useFailedCount = () =>
  useStore(useQueue().view, ({ ops }) => ops.filter(({ state }) => state === 'failed').length);
