import type { Instant } from '@outgate/domain';
import type { Api, EventReceipt, YardEventReceipt } from '../../api/Api';
import type { QueuedPhotoStore } from '../../services/QueuedPhotoStore';
import type { KeyValueStore } from './opStore';
import type { PendingOp } from './pendingOp';
import type { SecretStore } from './tokenStore';

/** Everything that the queue needs from the device and the app. */
export interface QueueDependencies {
  api: Pick<Api, 'actAs'>;
  storage: KeyValueStore;
  secrets: SecretStore;
  photos: QueuedPhotoStore;
  /** The corrected time. */
  now: () => Instant;
  /** Runs an action later, unless the returned function is called first. */
  after: (ms: number, action: () => void) => () => void;
  /** Called before the event leaves the queue, so that it is always in the queue or the cache. */
  onAccepted: (receipt: EventReceipt | YardEventReceipt) => void;
  onFailed: (op: PendingOp) => void;
}
