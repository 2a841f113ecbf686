import {
  invalidInput,
  Refusal,
  requireVisible,
  type Caller,
  type TripEvent,
} from '@outgate/domain';
import type { Parts } from '../core/parts.ts';
import { photoImagesOf } from '../core/photoImages.ts';
import type { PhotoSize } from '../core/photoStore.ts';
import type { Db } from '../database/pool.ts';
import { findPhotos, insertPhoto } from '../repositories/photos.ts';
import { findTrip } from '../repositories/trips.ts';

const PATH = /^([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\.jpg$/;

const pathOf = (id: string) => `${id}.jpg`;

const photosAt = (db: Db, paths: string[]) =>
  findPhotos(
    db,
    paths.flatMap((path) => PATH.exec(path)?.[1] ?? []),
  );

/** The first upload of an id stands. Any other, sent later or at the same moment, gets its path. */
export const storePhoto = async (
  { pool, photos, clock }: Pick<Parts, 'pool' | 'photos' | 'clock'>,
  caller: Caller,
  { id, trip_id, bytes }: { id: string; trip_id: string; bytes: Buffer },
) => {
  requireVisible(caller, await findTrip(pool, trip_id), 'Trip');
  const path = pathOf(id);

  let [first] = await findPhotos(pool, [id]);
  if (!first) {
    const uploaded_at = clock.now().toISOString();
    const file = await photos.save(await photoImagesOf(bytes), uploaded_at.slice(0, 10));
    // If this throws, the row may still have been committed, so the file has to stay.
    if (await insertPhoto(pool, { id, trip_id, file, uploaded_at, uploaded_by: caller.user.id })) {
      return { path, created: true };
    }
    await photos.remove(file);
    [first] = await findPhotos(pool, [id]);
  }
  if (first?.trip_id !== trip_id) throw new Refusal('duplicate', 'Another photo has this id');
  return { path, created: false };
};

export const readPhoto = async (
  { pool, photos }: Pick<Parts, 'pool' | 'photos'>,
  caller: Caller,
  path: string,
  size: PhotoSize,
) => {
  const [photo] = await photosAt(pool, [path]);
  return photos.read(requireVisible(caller, photo, 'Photo').file, size);
};

export const requireUploadedPhotos = async (db: Db, { trip_id, photo_paths }: TripEvent) => {
  if (photo_paths.length === 0) return;
  const found = await photosAt(db, photo_paths);
  const uploaded = found.filter((photo) => photo.trip_id === trip_id).map(({ id }) => pathOf(id));
  if (!photo_paths.every((path) => uploaded.includes(path))) {
    throw invalidInput({ photo_paths: 'A photo was not uploaded for this trip' });
  }
};
