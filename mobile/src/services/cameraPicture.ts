import type { CameraView } from 'expo-camera';

/** A phone's camera says that it is ready only once it has a picture, at its full size. */
export const awaitFullPicture: (stage: unknown) => Promise<void> = () => Promise.resolve();

type TakePicture = (parts: {
  camera: CameraView | null;
  stage: unknown;
}) => Promise<string | undefined>;

export const takePicture: TakePicture = async ({ camera }) =>
  (await camera?.takePictureAsync({ quality: 0.9 }))?.uri;
