import type { Upload } from '../api/Api';

/** Stores queued photos by id, where they survive restarts and cache clearing. */
export interface QueuedPhotoStore {
  keep: (id: string, draftUri: string) => Promise<void>;
  /** The photo as an upload takes it, unless it is gone. */
  open: (id: string) => Promise<Upload | undefined>;
  /** An address at which it can be drawn until `release` is called. */
  show: (id: string) => Promise<{ uri: string; release: () => void } | undefined>;
  remove: (id: string) => Promise<void>;
}
