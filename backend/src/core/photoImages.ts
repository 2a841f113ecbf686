import { countText, invalidInput, LIMITS, Refusal } from '@outgate/domain';
import sharp, { type Metadata } from 'sharp';
import { createLimiter, type TurnRequest } from './limiter.ts';
import type { PhotoImages } from './photoStore.ts';

const THUMBNAIL_EDGE = 320;

/** How each format begins, in hex. Nothing else reaches a decoder: SVG is an image too. */
const STARTS = { jpeg: /^ffd8ff/, png: /^89504e470d0a1a0a/, webp: /^52494646.{8}57454250/ };

const PNG_SIGNATURE_BYTES = 8;
/** A chunk's length, type and checksum. */
const PNG_FRAME_BYTES = 12;
/** Room for a screen's or a camera's colour profile. */
const PNG_PROFILE_BYTES = 8 * 1024;

// The app's photos, which it has shrunk already, never wait behind a camera's originals. Two of
// Node's four threads stay free to compress replies and read files.
const message = 'The server is busy with other photos. Try again shortly';
const smallPhotos = createLimiter({ capacity: 1, waitMs: 20_000, message });
const largePhotos = createLimiter({ capacity: 1, message });

// No image is decoded twice, so a cache would only hold on to memory.
sharp.cache(false);

const formatOf = (bytes: Buffer) =>
  Object.entries(STARTS).find(([, start]) => start.test(bytes.toString('hex', 0, 12)))?.[0];

const refuseDamaged = (): never => {
  throw invalidInput({ file: 'The photo is damaged or incomplete' });
};

/**
 * Drops a PNG's text, and an outsize colour profile. They can unpack to a thousand times their
 * size, and the decoder unpacks them even to read the header.
 */
const withoutPackedExtras = (png: Buffer) => {
  const kept = Buffer.alloc(png.length);
  let length = png.copy(kept, 0, 0, PNG_SIGNATURE_BYTES);
  for (let at = length; at + PNG_FRAME_BYTES <= png.length;) {
    const size = PNG_FRAME_BYTES + png.readUInt32BE(at);
    const type = png.toString('latin1', at + 4, at + 8);
    const isExtra = /tEXt|zTXt|iTXt/.test(type) || (type === 'iCCP' && size > PNG_PROFILE_BYTES);
    if (!isExtra) length += png.copy(kept, length, at, at + size);
    at += size;
  }
  return kept.subarray(0, length);
};

/** Most images are decoded a few rows at a time. A progressive or interlaced one is held whole. */
const bytesHeldWhole = ({ isProgressive, format, depth, width, height, channels }: Metadata) =>
  isProgressive ? width * height * channels * (format === 'png' && depth === 'uchar' ? 1 : 2) : 0;

const requireWithinLimits = (header: Metadata) => {
  const tooLarge = (limit: string) => new Refusal('too_large', `A photo can be at most ${limit}`);
  if (header.width * header.height > LIMITS.photoPixels) {
    throw tooLarge(`${LIMITS.photoPixels / 1e6} megapixels`);
  }
  if (Math.max(header.width, header.height) > LIMITS.photoSide) {
    throw tooLarge(`${countText(LIMITS.photoSide)} pixels wide or tall`);
  }
  if (bytesHeldWhole(header) > LIMITS.photoUnpackedBytes) {
    throw tooLarge(`${LIMITS.photoUnpackedBytes / 1e6} MB unpacked, if progressive or interlaced`);
  }
};

const jpegWithin = (edge: number, bytes: Buffer) =>
  sharp(bytes, { autoOrient: true })
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();

/** Decodes the whole of an upload and encodes it afresh: upright, small, and with no metadata. */
export const photoImagesOf = async (upload: Buffer, turn: TurnRequest): Promise<PhotoImages> => {
  const format = formatOf(upload);
  if (!format) throw invalidInput({ file: 'A photo must be a JPEG, PNG or WebP image' });
  const bytes = format === 'png' ? withoutPackedExtras(upload) : upload;
  const header = await sharp(bytes, { limitInputPixels: false }).metadata().catch(refuseDamaged);
  requireWithinLimits(header);

  const isSmall = Math.max(header.width, header.height) <= LIMITS.photoLongEdge;
  const release = await (isSmall ? smallPhotos : largePhotos).acquire(turn);
  try {
    const full = await jpegWithin(LIMITS.photoLongEdge, bytes).catch(refuseDamaged);
    return { full, thumbnail: await jpegWithin(THUMBNAIL_EDGE, full) };
  } finally {
    release();
  }
};

/** Throws unless a stored photo still decodes to its last row. */
export const requireIntact = async (stored: Buffer) => {
  if (formatOf(stored) !== 'jpeg') throw new Error('The stored photo is not a JPEG');
  await sharp(stored).resize(64, 64, { fit: 'fill' }).raw().toBuffer();
};
