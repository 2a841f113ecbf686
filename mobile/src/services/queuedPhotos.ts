import { Directory, File, Paths } from 'expo-file-system';
import { withCacheEviction } from './deviceStorage';
import type { QueuedPhotoStore } from './QueuedPhotoStore';

// An update can move the documents folder, so a photo's address is computed each time.
const folder = () => new Directory(Paths.document, 'queued-photos');
const fileOf = (id: string) => new File(folder(), `${id}.jpg`);

/** Queued photos, in the app's documents folder, since the system may clear the cache. */
export const queuedPhotos: QueuedPhotoStore = {
  keep: async (id, draftUri) => {
    folder().create({ idempotent: true, intermediates: true });
    // A copy, so that the form still has its photo if the save fails after this.
    await withCacheEviction(async () => new File(draftUri).copy(fileOf(id), { overwrite: true }));
  },
  open: async (id) => {
    const file = fileOf(id);
    return file.exists ? { uri: file.uri, name: file.name, type: 'image/jpeg' } : undefined;
  },
  show: async (id) => ({ uri: fileOf(id).uri, release: () => undefined }),
  remove: async (id) => {
    const file = fileOf(id);
    if (file.exists) file.delete();
  },
};
