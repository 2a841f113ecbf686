import { LIMITS } from '@outgate/domain';

const FULL_SIZE = { width: LIMITS.photoLongEdge, height: (LIMITS.photoLongEdge * 3) / 4 };
const LONGEST_WAIT_MS = 5000;

const videoIn = (stage: unknown) => stage instanceof HTMLElement && stage.querySelector('video');

/** Times out, so that a browser that never shows a picture cannot keep the shutter disabled. */
const next = (video: HTMLVideoElement, event: keyof HTMLVideoElementEventMap) =>
  new Promise((done) => {
    video.addEventListener(event, done, { once: true });
    setTimeout(done, LONGEST_WAIT_MS);
  });

/** A browser's camera says that it is ready before it shows anything, and starts too small to read a seal. */
export const awaitFullPicture = async (stage: unknown): Promise<void> => {
  const video = videoIn(stage);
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

/** expo-camera's own capture needs HAVE_ENOUGH_DATA, which WebKitGTK may never report for live video. */
export const takePicture = ({ stage }: { stage: unknown }) => {
  const video = videoIn(stage);
  const context = document.createElement('canvas').getContext('2d');
  if (!video || !context || video.readyState < video.HAVE_CURRENT_DATA) {
    return Promise.reject(new Error('The camera has no picture'));
  }
  Object.assign(context.canvas, { width: video.videoWidth, height: video.videoHeight });
  context.drawImage(video, 0, 0);
  return Promise.resolve(context.canvas.toDataURL('image/jpeg', 0.9));
};
