import type { Instant } from '@outgate/domain';
import type { Api, EventReceipt } from '../../api/Api';
import type { QueuedPhotoStore } from '../../services/QueuedPhotoStore';
import type { KeyValueStore } from './opStore';
import type { PendingOp } from './pendingOp';
import type { SecretStore } from './tokenStore';

/** All that the queue needs of the device and the app. It reaches for nothing else. */
export interface QueueDependencies {
  api: Pick<Api, 'actAs'>;
  storage: KeyValueStore;
  secrets: SecretStore;
  photos: QueuedPhotoStore;
  /** The corrected time. */
  now: () => Instant;
  /** Runs an action later, unless the returned function is called first. */
  after: (ms: number, action: () => void) => () => void;
  /** Called while the event is still queued, so that screens never show it in neither place. */
  onAccepted: (receipt: EventReceipt) => void;
  onFailed: (op: PendingOp) => void;
}
