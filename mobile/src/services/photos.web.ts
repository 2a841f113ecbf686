import { LIMITS } from '@outgate/domain';

const QUALITY = 0.75;

/**
 * Makes an upright JPEG in memory, no longer than the limit on either edge, and never enlarged.
 * In a browser expo-image-manipulator would first encode a full-size PNG, and never free it.
 */
export const shrinkPhoto = async (uri: string) => {
  // Unlike an image element's, a bitmap's pixels can be freed at once.
  const photo = await createImageBitmap(await (await fetch(uri)).blob());
  const scale = Math.min(1, LIMITS.photoLongEdge / Math.max(photo.width, photo.height));
  const scaled = (edge: number) => Math.max(1, Math.round(edge * scale));
  const [width, height] = [scaled(photo.width), scaled(photo.height)];

  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser has no memory left for a canvas');
  // JPEG would turn what is transparent black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(photo, 0, 0, width, height);
  photo.close();

  const jpeg = await new Promise<Blob | null>((done) => canvas.toBlob(done, 'image/jpeg', QUALITY));
  if (!jpeg) throw new Error('The photo could not be encoded');
  return URL.createObjectURL(jpeg);
};

export const deletePhoto = (uri: string) => URL.revokeObjectURL(uri);
