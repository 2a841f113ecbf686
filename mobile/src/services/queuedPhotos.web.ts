import { createStore, del, get, set } from 'idb-keyval';
import type { QueuedPhotoStore } from './QueuedPhotoStore';

const store = createStore('outgate-queue', 'photos');

// Bytes rather than Blobs, which Safari refuses to store in a private window.
const open = async (id: string) => {
  const bytes = await get<ArrayBuffer>(id, store);
  return bytes && new Blob([bytes], { type: 'image/jpeg' });
};

/** Queued photos, in IndexedDB: a `blob:` address dies with its page. */
export const queuedPhotos: QueuedPhotoStore = {
  keep: async (id, draftUri) => set(id, await (await fetch(draftUri)).arrayBuffer(), store),
  open,
  show: async (id) => {
    const photo = await open(id);
    if (!photo) return undefined;
    const uri = URL.createObjectURL(photo);
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },
  remove: (id) => del(id, store),
};
