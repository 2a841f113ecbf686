import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { countText, invalidInput, LIMITS, MINUTE, Refusal } from '@outgate/domain';
import pLimit from 'p-limit';
import sharp, { type Metadata } from 'sharp';
import { WORKERS_FOLDER } from '../folders.ts';
import { createLimiter, type SlotRequest } from './limiter.ts';
import type { PhotoImages } from './photoStore.ts';

const THUMBNAIL_EDGE = 320;

/** Each format's first bytes, in hex. Checked first, because sharp would also decode SVG and others. */
const SIGNATURES = { jpeg: /^ffd8ff/, png: /^89504e470d0a1a0a/, webp: /^52494646.{8}57454250/ };

const PNG_SIGNATURE_BYTES = 8;
/** A chunk's length, type and checksum. */
const PNG_FRAME_BYTES = 12;
/** Room for a screen's or a camera's colour profile. */
const PNG_PROFILE_BYTES = 8 * 1024;

// Two limiters, so that the app's small photos never wait behind a camera's full-size ones.
const message = 'The server is busy with other photos. Try again shortly';
const smallPhotos = createLimiter({ capacity: 1, waitMs: 20_000, message });
const largePhotos = createLimiter({ capacity: 1, message });

/** Node's thread pool has four threads. One stays free to compress replies and write files. */
const limitDecoding = pLimit(2);

// No image is decoded twice, so a cache would only hold on to memory.
sharp.cache(false);

const formatOf = (bytes: Buffer) =>
  Object.entries(SIGNATURES).find(([, start]) => start.test(bytes.toString('hex', 0, 12)))?.[0];

const refuseDamaged = (): never => {
  throw invalidInput({ file: 'The photo is damaged or incomplete' });
};

/**
 * Drops a PNG's text, and an outsize colour profile. They can unpack to a thousand times their
 * size, and the decoder unpacks them even to read the header.
 */
const withoutCompressedChunks = (png: Buffer) => {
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

/** A decoder holds up to 2,000 rows at a time, but a progressive or interlaced image whole. */
const bytesToDecode = (header: Metadata) => {
  const { width, height, isProgressive } = header;
  const rows = isProgressive ? height : Math.min(height, 2000);
  const samples = header.chromaSubsampling === '4:2:0' ? 1.5 : header.channels;
  const isTwoBytes = header.depth !== 'uchar' || (isProgressive && header.format === 'jpeg');
  return width * rows * samples * (isTwoBytes ? 2 : 1);
};

const requireWithinLimits = (header: Metadata) => {
  const tooLarge = (limit: string) => new Refusal('too_large', `A photo can be at most ${limit}`);
  if (header.width * header.height > LIMITS.photoPixels) {
    throw tooLarge(`${LIMITS.photoPixels / 1e6} megapixels`);
  }
  if (Math.max(header.width, header.height) > LIMITS.photoSide) {
    throw tooLarge(`${countText(LIMITS.photoSide)} pixels wide or tall`);
  }
  if (bytesToDecode(header) > LIMITS.photoDecodingBytes) {
    throw new Refusal('too_large', 'The photo is too large to open. Save it as an ordinary JPEG');
  }
};

const jpegWithin = (edge: number, bytes: Buffer) =>
  sharp(bytes, { autoOrient: true })
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();

/**
 * Decoding a large image takes up to 200 MB, and each thread's allocator would keep much of that
 * for good. A process of its own gives it all back.
 */
const shrinkInChildProcess = async (bytes: Buffer) => {
  const shrinking = promisify(execFile)(
    process.execPath,
    [join(WORKERS_FOLDER, 'shrinkPhoto.js'), String(LIMITS.photoLongEdge)],
    { encoding: 'buffer', maxBuffer: Infinity, timeout: MINUTE },
  );
  // Ignore a broken pipe: if the child dies early, its exit status has the real error.
  shrinking.child.stdin?.on('error', () => {}).end(bytes);
  const { stdout } = await shrinking;
  return stdout.length > 0 ? stdout : refuseDamaged();
};

/** Decodes the whole of an upload and encodes it afresh: upright, small, and with no metadata. */
export const photoImagesOf = async (upload: Buffer, slot: SlotRequest): Promise<PhotoImages> => {
  const format = formatOf(upload);
  if (!format) throw invalidInput({ file: 'A photo must be a JPEG, PNG or WebP image' });
  const bytes = format === 'png' ? withoutCompressedChunks(upload) : upload;
  const header = await sharp(bytes, { limitInputPixels: false }).metadata().catch(refuseDamaged);
  requireWithinLimits(header);

  const isSmall = Math.max(header.width, header.height) <= LIMITS.photoLongEdge;
  const release = await (isSmall ? smallPhotos : largePhotos).acquire(slot);
  try {
    const small = isSmall ? bytes : await shrinkInChildProcess(bytes);
    const full = await jpegWithin(LIMITS.photoLongEdge, small).catch(refuseDamaged);
    return { full, thumbnail: await jpegWithin(THUMBNAIL_EDGE, full) };
  } finally {
    release();
  }
};

/** Throws unless a stored photo still decodes to its last row. */
export const requireIntact = async (stored: Buffer) => {
  if (formatOf(stored) !== 'jpeg') throw new Error('The stored photo is not a JPEG');
  await limitDecoding(() => sharp(stored).resize(64, 64, { fit: 'fill' }).raw().toBuffer());
};
