import { useEffect, useState, type ReactNode } from 'react';
import type { Api } from '../../api/Api';
import { useApi } from '../../api/ApiContext';
import { toast } from '../../components/toasts';
import { watchOtherTabs } from '../../services/browserTab';
import { now } from '../../services/clock';
import { watchForeground } from '../../services/connectivity';
import { deviceStorage } from '../../services/deviceStorage';
import { queuedPhotos } from '../../services/queuedPhotos';
import { secureStorage } from '../../services/secureStorage';
import { useConnectivity } from '../../store/connectivity';
import { useSignedIn } from '../../store/signedIn';
import { QUEUE_KEYS, forSubject, type PendingOp } from './pendingOp';
import { createQueue } from './queue';
import { QueueContext, receiptListeners } from './useQueue';

const BLIP_MS = 2000;
const WHERE_TO_LOOK = 'See More, Sync queue.';

/** Someone else may be signed in by now, so the trip is named only to people of its center. */
const announceFailure = (op: PendingOp) => {
  if (useSignedIn.getState().session?.user.center_ids.includes(op.center_id)) {
    toast.bad(
      `${op.type_label}${forSubject(op)} failed to sync`,
      `${op.last_error}. ${WHERE_TO_LOOK}`,
    );
  } else {
    toast.bad('An event failed to sync', WHERE_TO_LOOK);
  }
};

const queueOnDevice = (api: Api) =>
  createQueue({
    api,
    storage: deviceStorage,
    secrets: secureStorage,
    photos: queuedPhotos,
    now,
    after: (ms, action) => {
      const timer = setTimeout(action, ms);
      return () => clearTimeout(timer);
    },
    onAccepted: (receipt) => receiptListeners.forEach((listener) => listener(receipt)),
    onFailed: announceFailure,
  });

/** Ignores brief losses, or a request that a proxy always cuts would be retried with no backoff. */
const watchSignalReturn = (onReturn: () => void) => {
  let lostAt = 0;
  return useConnectivity.subscribe(({ reachable }, before) => {
    if (reachable === before.reachable) return;
    if (!reachable) lostAt = Date.now();
    else if (Date.now() - lostAt > BLIP_MS) onReturn();
  });
};

interface SyncProviderProps {
  children: ReactNode;
}

/** Runs the queue for as long as the app does, whoever is signed in and when nobody is. */
export const SyncProvider = ({ children }: SyncProviderProps) => {
  const api = useApi();
  const [queue] = useState(() => queueOnDevice(api));
  const ownerId = useSignedIn(({ session }) => session?.user.id);
  const token = useSignedIn(({ session }) => session?.token);

  useEffect(() => {
    // "Sign in again" replaces a session that is still open, and may have events to send.
    if (token) void Promise.allSettled([queue.keepSession()]).then(queue.wake);
    queue.setSession(ownerId && token ? { ownerId, token } : null);
  }, [queue, ownerId, token]);

  useEffect(() => {
    const load = () =>
      void queue
        .load()
        .catch(() =>
          toast.bad('The sync queue could not be read', 'Close the app and open it again.'),
        );
    const resume = () => {
      queue.wake();
      load();
    };
    queue.start();
    load();
    const stops = [
      watchSignalReturn(queue.wake),
      watchForeground((inFront) => inFront && resume()),
      watchOtherTabs(QUEUE_KEYS, load),
      queue.stop,
    ];
    return () => stops.forEach((stop) => stop());
  }, [queue]);

  return <QueueContext value={queue}>{children}</QueueContext>;
};
