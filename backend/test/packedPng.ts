import { crc32, deflateSync } from 'node:zlib';
import sharp from 'sharp';

/** The signature and the header chunk. */
const START_BYTES = 33;

/** A PNG of 80 × 60 pixels and 300 KB, whose comments unpack to 300 MB. */
export const pngWithPackedText = async () => {
  const create = { width: 80, height: 60, channels: 3, background: 'teal' } as const;
  const png = await sharp({ create }).png().toBuffer();
  const text = Buffer.concat([Buffer.from('zTXtComment\0\0'), deflateSync('a'.repeat(7e6))]);
  const chunk = Buffer.concat([Buffer.alloc(4), text, Buffer.alloc(4)]);
  chunk.writeUInt32BE(text.length - 4);
  chunk.writeUInt32BE(crc32(text), text.length + 4);
  const comments = Array<Buffer>(45).fill(chunk);
  return Buffer.concat([png.subarray(0, START_BYTES), ...comments, png.subarray(START_BYTES)]);
};
