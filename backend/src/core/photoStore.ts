import { randomUUID } from 'node:crypto';
import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Day } from '@outgate/domain';

export const PHOTO_SIZES = ['thumbnail', 'full'] as const;

export type PhotoSize = (typeof PHOTO_SIZES)[number];

/** One photo as a JPEG of each size. */
export type PhotoImages = Record<PhotoSize, Buffer>;

/** Where photos are kept. */
export interface PhotoStore {
  /** Gives the photo's new name once it would outlive a power cut. */
  save(images: PhotoImages, day: Day): Promise<string>;
  read(name: string, size: PhotoSize): Promise<Buffer>;
  remove(name: string): Promise<void>;
}

/** A new file is not safe until the folder that lists it is. Windows sees to that by itself. */
const syncFolder = async (path: string) => {
  if (process.platform === 'win32') return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
};

/** Names are never reused and files never rewritten, so servers can share the folder. */
export const diskPhotoStore = (root: string): PhotoStore => {
  const pathOf = (name: string, size: PhotoSize) => join(root, `${name}.${size}.jpg`);
  return {
    async save(images, day) {
      const name = `${day}/${randomUUID()}`;
      const folder = join(root, day);
      await mkdir(folder, { recursive: true });
      for (const size of PHOTO_SIZES) {
        await writeFile(pathOf(name, size), images[size], { flag: 'wx', flush: true });
      }
      await syncFolder(folder);
      await syncFolder(root);
      return name;
    },
    read: (name, size) => readFile(pathOf(name, size)),
    async remove(name) {
      await Promise.all(PHOTO_SIZES.map((size) => rm(pathOf(name, size))));
    },
  };
};
