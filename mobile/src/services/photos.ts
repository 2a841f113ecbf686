import { LIMITS } from '@outgate/domain';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const QUALITY = 0.75;

/** JPEG would turn what is transparent black. WebP keeps it, and the server puts it on white. */
const formatFor = (uri: string) =>
  /\.(png|webp|gif)$/i.test(uri) ? SaveFormat.WEBP : SaveFormat.JPEG;

/** Makes an upright copy in the cache, no longer than the limit on either edge, and never enlarged. */
export const shrinkPhoto = async (uri: string) => {
  const editor = ImageManipulator.manipulate(uri);
  // Measured once decoded: a camera or gallery may give the size from before it was turned upright.
  const upright = await editor.renderAsync();
  const longEdge = upright.width >= upright.height ? 'width' : 'height';
  const shrunk =
    upright[longEdge] > LIMITS.photoLongEdge
      ? await editor.resize({ [longEdge]: LIMITS.photoLongEdge }).renderAsync()
      : undefined;
  try {
    const options = { format: formatFor(uri), compress: QUALITY };
    return (await (shrunk ?? upright).saveAsync(options)).uri;
  } finally {
    for (const bitmap of [editor, upright, shrunk]) bitmap?.release();
  }
};

/** Deletes a file that the camera, the picker or `shrinkPhoto` left in the cache. */
export const deletePhoto = (uri: string) => {
  try {
    new File(uri).delete();
  } catch {
    // The system has emptied the cache already, or will.
  }
};
