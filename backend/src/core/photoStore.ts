import { randomUUID } from 'node:crypto';
import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';

export const PHOTO_SIZES = ['thumbnail', 'full'] as const;

export type PhotoSize = (typeof PHOTO_SIZES)[number];

/** One photo as a JPEG of each size. */
export type PhotoImages = Record<PhotoSize, Buffer>;

/** Where photos are kept. */
export interface PhotoStore {
  /** Gives the photo's new name once it is flushed to disk. A failure leaves no file. */
  save(images: PhotoImages, now: Date): Promise<string>;
  read(name: string, size: PhotoSize): Promise<Readable>;
  remove(name: string): Promise<void>;
  /** Rejects if a photo could not be saved now. */
  check(now: Date): Promise<void>;
}

/** The store is full, read-only or out of reach. */
export class PhotoStoreUnwritable extends Error {}

const unwritable = (cause: unknown): never => {
  throw new PhotoStoreUnwritable('PHOTO_DIR cannot be written to', { cause });
};

/** About the size of a photo, so that a disk with only a few blocks left counts as full. */
const PROBE = Buffer.alloc(512 * 1024);

/** A new file is durable only once its folder is flushed too. Windows does that itself. */
const syncFolder = async (path: string) => {
  if (process.platform === 'win32') return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
};

const writeProbe = async (folder: string) => {
  await mkdir(folder, { recursive: true });
  const path = join(folder, `${randomUUID()}.probe`);
  const file = await open(path, 'wx');
  try {
    // Unlinked before it is written, so that no crash leaves it behind and no backup copies it.
    await rm(path);
    await file.writeFile(PROBE);
  } finally {
    await file.close();
  }
};

/** Names are never reused and files never rewritten, so servers can share the folder. */
export const diskPhotoStore = (root: string): PhotoStore => {
  const pathOf = (name: string, size: PhotoSize) => join(root, `${name}.${size}.jpg`);
  const dayOf = (now: Date) => now.toISOString().slice(0, 10);

  const remove = async (name: string) => {
    await Promise.all(PHOTO_SIZES.map((size) => rm(pathOf(name, size), { force: true })));
  };

  const write = async (images: PhotoImages, day: string) => {
    const name = `${day}/${randomUUID()}`;
    const folder = join(root, day);
    await mkdir(folder, { recursive: true });
    try {
      for (const size of PHOTO_SIZES) {
        await writeFile(pathOf(name, size), images[size], { flag: 'wx', flush: true });
      }
      await syncFolder(folder);
      await syncFolder(root);
    } catch (error) {
      await remove(name);
      throw error;
    }
    return name;
  };

  let checking: Promise<void> | undefined;
  return {
    save: (images, now) => write(images, dayOf(now)).catch(unwritable),
    read: async (name, size) => (await open(pathOf(name, size))).createReadStream(),
    remove,
    // Anyone may ask for a check, so those that overlap share one write.
    check: (now) =>
      (checking ??= writeProbe(join(root, dayOf(now)))
        .catch(unwritable)
        .finally(() => (checking = undefined))),
  };
};
