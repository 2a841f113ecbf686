// @ts-check
// Writes the image on standard input as an upright PNG within the given edge, or nothing if it is
// damaged. JavaScript, so that Node runs the same file for the sources and for the build.
import { buffer } from 'node:stream/consumers';
import sharp from 'sharp';

const edge = Number(process.argv[2]);

const shrunk = await sharp(await buffer(process.stdin), { autoOrient: true })
  .resize(edge, edge, { fit: 'inside' })
  .png({ compressionLevel: 0 })
  .toBuffer()
  .catch(() => '');
process.stdout.write(shrunk);
