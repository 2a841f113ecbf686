import { createStore, del, get, set } from 'idb-keyval';
import type { PhotoShelf } from './PhotoShelf';

const shelf = createStore('outgate-queue', 'photos');

// Bytes rather than Blobs, which Safari refuses to store in a private window.
const open = async (id: string) => {
  const bytes = await get<ArrayBuffer>(id, shelf);
  return bytes && new Blob([bytes], { type: 'image/jpeg' });
};

/** Queued photos, in IndexedDB: a `blob:` address dies with its page. */
export const queuedPhotos: PhotoShelf = {
  keep: async (id, draftUri) => set(id, await (await fetch(draftUri)).arrayBuffer(), shelf),
  open,
  show: async (id) => {
    const photo = await open(id);
    if (!photo) return undefined;
    const uri = URL.createObjectURL(photo);
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },
  remove: (id) => del(id, shelf),
};
