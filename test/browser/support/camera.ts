import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { unitPhoto } from '@outgate/dev/sampleYard/unitPhoto.ts';
import QRCode from 'qrcode';
import sharp from 'sharp';

const [WIDTH, HEIGHT] = [960, 720];
const HEADER = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;

// ITU-R BT.601: each plane's weights of red, green and blue, its offset, and every how many pixels.
const PLANES = [
  { weights: [0.257, 0.504, 0.098], offset: 16, step: 1 },
  { weights: [-0.148, -0.291, 0.439], offset: 128, step: 2 },
  { weights: [0.439, -0.368, -0.071], offset: 128, step: 2 },
];

const oneFrameFilm = async (picture: Uint8Array) => {
  const rgb = await sharp(picture)
    .flatten({ background: 'white' })
    .resize(WIDTH, HEIGHT, { fit: 'contain', background: 'white' })
    .raw()
    .toBuffer();
  const planes = PLANES.map(({ weights: [red, green, blue], offset, step }) => {
    const columns = WIDTH / step;
    return new Uint8Array((columns * HEIGHT) / step).map((_, index) => {
      const at = 3 * step * (Math.floor(index / columns) * WIDTH + (index % columns));
      return offset + red * rgb[at] + green * rgb[at + 1] + blue * rgb[at + 2];
    });
  });
  return Buffer.concat([Buffer.from(HEADER), ...planes]);
};

/**
 * What is in front of every phone's camera. Chromium reads the file again for each frame, so
 * writing over it changes the view of a camera that is already open.
 */
export const testCamera = async (folder: string) => {
  const file = join(folder, 'camera.y4m');
  const unit = await oneFrameFilm(await unitPhoto());
  await writeFile(file, unit);

  const show = (film: Buffer) => writeFile(file, film, { flag: 'r+' });
  const showPicture = async (picture: Uint8Array) => show(await oneFrameFilm(picture));
  return {
    file,
    showPicture,
    showCode: async (text: string) =>
      showPicture(await QRCode.toBuffer(text, { scale: 16, margin: 12 })),
    /** The back of a trailer, with no code in sight. Each journey starts with it. */
    showUnit: () => show(unit),
  };
};

export type TestCamera = Awaited<ReturnType<typeof testCamera>>;
