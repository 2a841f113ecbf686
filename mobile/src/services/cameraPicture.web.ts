import { LIMITS } from '@outgate/domain';

const FULL_SIZE = { width: LIMITS.photoLongEdge, height: (LIMITS.photoLongEdge * 3) / 4 };
const LONGEST_WAIT_MS = 5000;

/** Gives up after a while, so that a silent browser cannot keep the shutter locked. */
const next = (video: HTMLVideoElement, event: keyof HTMLVideoElementEventMap) =>
  new Promise((done) => {
    video.addEventListener(event, done, { once: true });
    setTimeout(done, LONGEST_WAIT_MS);
  });

/** A browser's camera says that it is ready before it shows anything, and starts too small to read a seal. */
export const awaitFullPicture = async (stage: unknown): Promise<void> => {
  const video = stage instanceof HTMLElement && stage.querySelector('video');
  if (!video) return;
  if (video.readyState < video.HAVE_ENOUGH_DATA) await next(video, 'canplaythrough');
  // The camera sets its focus as it starts to play, which would undo a size asked for sooner.
  await next(video, 'timeupdate');

  const [track] = video.srcObject instanceof MediaStream ? video.srcObject.getVideoTracks() : [];
  if (!track) return;
  const { width } = track.getSettings();
  const resized = next(video, 'resize');
  // A camera that cannot do better still takes the photo.
  await Promise.allSettled([track.applyConstraints(FULL_SIZE)]);
  if (track.getSettings().width !== width) await resized;
};
