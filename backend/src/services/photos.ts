import { buffer } from 'node:stream/consumers';
import {
  idTaken,
  isPhotoOf,
  requireCenter,
  requirePhotosOf,
  requireVisible,
  type Caller,
  type PhotoOwner,
  type TripEvent,
  type YardEvent,
} from '@outgate/domain';
import pg from 'pg';
import type { Dependencies } from '../core/dependencies.ts';
import { photoImagesOf, requireIntact } from '../core/photoImages.ts';
import type { PhotoSize } from '../core/photoStore.ts';
import { isOutage } from '../database/failures.ts';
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

/** The first upload of an id is kept. Later or concurrent uploads of that id get the same path. */
export const storePhoto = async (
  { pool, photos, clock }: Pick<Dependencies, 'pool' | 'photos' | 'clock'>,
  caller: Caller,
  { id, bytes, ...owner }: PhotoOwner & { id: string; bytes: Buffer },
  signal?: AbortSignal,
) => {
  if ('center_id' in owner) requireCenter(caller, owner.center_id);
  else requireVisible(caller, await findTrip(pool, owner.trip_id), 'Trip');
  const path = pathOf(id);

  let [first] = await findPhotos(pool, [id]);
  if (!first) {
    const now = clock.now();
    const images = await photoImagesOf(bytes, { owner: caller.user.id, signal });
    const file = await photos.save(images, now);
    const row = { ...owner, id, file, uploaded_at: now.toISOString(), uploaded_by: caller.user.id };
    try {
      if (await insertPhoto(pool, row)) return { path, created: true };
    } catch (error) {
      // Unless PostgreSQL itself refused the row, it may have been committed and need its file.
      if (error instanceof pg.DatabaseError && !isOutage(error)) await photos.remove(file);
      throw error;
    }
    await photos.remove(file);
    [first] = await findPhotos(pool, [id]);
  }
  if (!isPhotoOf(owner, first)) throw idTaken('photo');
  return { path, created: false };
};

export const readPhoto = async (
  { pool, photos }: Pick<Dependencies, 'pool' | 'photos'>,
  caller: Caller,
  path: string,
  size: PhotoSize,
) => {
  const [photo] = await photosAt(pool, [path]);
  return photos.read(requireVisible(caller, photo, 'Photo').file, size);
};

export type CheckedPhoto = Buffer | 'missing' | 'damaged';

/** Gives a function that reads these photos at full size. It returns a problem instead of throwing. */
export const checkedPhotoReader = async (
  { pool, photos, log }: Pick<Dependencies, 'pool' | 'photos' | 'log'>,
  paths: string[],
) => {
  const files = new Map((await photosAt(pool, paths)).map(({ id, file }) => [pathOf(id), file]));
  return async (path: string): Promise<CheckedPhoto> => {
    const file = files.get(path);
    if (!file) return 'missing';
    try {
      const bytes = await buffer(await photos.read(file, 'full'));
      await requireIntact(bytes);
      return bytes;
    } catch (err) {
      log.warn({ err, file }, 'a stored photo cannot be read');
      return (err as NodeJS.ErrnoException).code === 'ENOENT' ? 'missing' : 'damaged';
    }
  };
};

export const requireUploadedPhotos = async (db: Db, event: TripEvent | YardEvent) => {
  if (event.photo_paths.length === 0) return;
  const found = await photosAt(db, event.photo_paths);
  requirePhotosOf(event, (path) => found.find(({ id }) => pathOf(id) === path));
};
