import { LIMITS } from '@outgate/domain';

const FULL_SIZE = { width: LIMITS.photoLongEdge, height: (LIMITS.photoLongEdge * 3) / 4 };

/** A browser's camera says that it is ready before it shows anything, and starts too small to read a seal. */
export const awaitFullPicture = async (stage: unknown): Promise<void> => {
  const video = stage instanceof HTMLElement && stage.querySelector('video');
  if (!video) return;
  if (video.readyState < video.HAVE_ENOUGH_DATA) {
    await new Promise((done) => video.addEventListener('canplaythrough', done, { once: true }));
  }
  if (video.srcObject instanceof MediaStream) {
    const tracks = video.srcObject.getVideoTracks();
    // A camera that cannot do better still takes the photo.
    await Promise.allSettled(tracks.map((track) => track.applyConstraints(FULL_SIZE)));
  }
};
