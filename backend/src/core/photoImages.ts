import { invalidInput, LIMITS, Refusal } from '@outgate/domain';
import pLimit from 'p-limit';
import sharp from 'sharp';
import type { PhotoImages } from './photoStore.ts';

const THUMBNAIL_EDGE = 320;

/** How JPEG, PNG and WebP begin, in hex. Nothing else reaches a decoder: SVG is an image too. */
const ALLOWED_START = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

/** Node has four threads for such work. The others stay free to compress replies and read files. */
const twoAtOnce = pLimit(2);

// No image is decoded twice, so a cache would only hold on to memory.
sharp.cache(false);

const refuseDamaged = (): never => {
  throw invalidInput({ file: 'The photo is damaged or incomplete' });
};

const requireAcceptable = async (bytes: Buffer) => {
  if (!ALLOWED_START.test(bytes.toString('hex', 0, 12))) {
    throw invalidInput({ file: 'A photo must be a JPEG, PNG or WebP image' });
  }
  const header = sharp(bytes, { limitInputPixels: false }).metadata();
  const { width, height } = await header.catch(refuseDamaged);
  if (width * height > LIMITS.photoPixels) {
    throw new Refusal('too_large', `A photo can be at most ${LIMITS.photoPixels / 1e6} megapixels`);
  }
};

const jpegWithin = (edge: number, bytes: Buffer) =>
  sharp(bytes, { autoOrient: true })
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();

/** Decodes the whole of an upload and encodes it afresh: upright, small, and with no metadata. */
export const photoImagesOf = async (bytes: Buffer): Promise<PhotoImages> => {
  await requireAcceptable(bytes);
  return twoAtOnce(async () => {
    const full = await jpegWithin(LIMITS.photoLongEdge, bytes).catch(refuseDamaged);
    return { full, thumbnail: await jpegWithin(THUMBNAIL_EDGE, full) };
  });
};
