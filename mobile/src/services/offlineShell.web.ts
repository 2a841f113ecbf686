import { HOUR, MINUTE } from '@outgate/domain';
import type { KeepOfflineShell } from './offlineShell';

const IDLE_MS = 2 * MINUTE;
const RELOADED_FOR_KEY = 'outgate.reloadedFor';

/** Has the service worker keep the app for starting with no signal, and look for new releases. */
const watchReleases = (onNewRelease: () => void) => {
  // Private windows of some browsers have none.
  if (!('serviceWorker' in navigator)) return;
  const { serviceWorker } = navigator;
  let installed = serviceWorker.controller !== null;
  serviceWorker.addEventListener('controllerchange', () => {
    if (installed) onNewRelease();
    installed = true;
  });

  // It fails with no signal; the next try is when the signal returns, or in an hour.
  const refresh = () =>
    void serviceWorker
      .register('/sw.js')
      .then((registration) => registration.active && registration.update())
      .catch(() => undefined);
  window.addEventListener('load', refresh);
  window.addEventListener('online', refresh);
  setInterval(refresh, HOUR);
};

/** Tells when one of this page's scripts is no longer on the server, as after a release. */
const watchForGoneScript = (onGone: () => void) => {
  const check = async ({ target }: Event) => {
    if (!(target instanceof HTMLScriptElement)) return;
    const reply = await fetch(target.src, { method: 'HEAD' }).catch(() => undefined);
    // Once for each script, or a release that lacks one would reload without end.
    if (reply?.status !== 404 || sessionStorage.getItem(RELOADED_FOR_KEY) === target.src) return;
    sessionStorage.setItem(RELOADED_FOR_KEY, target.src);
    onGone();
  };
  window.addEventListener('error', (event) => void check(event), { capture: true });
};

const reloadWhen = (isReady: () => boolean) => {
  if (isReady()) location.reload();
  else setTimeout(() => reloadWhen(isReady), 1000);
};

/** Keeps the app for starting with no signal, and reloads it for a release when that loses nothing. */
export const keepOfflineShell: KeepOfflineShell = ({ onNewRelease, hasUnsavedForm }) => {
  let lastUsedAt = Date.now();
  for (const use of ['pointerdown', 'keydown', 'wheel']) {
    window.addEventListener(use, () => (lastUsedAt = Date.now()), { capture: true, passive: true });
  }
  // What is typed in a dialog is not counted as an unsaved form.
  const losesNothing = () => !hasUnsavedForm() && !document.querySelector('[aria-modal]');

  watchForGoneScript(() => reloadWhen(losesNothing));
  watchReleases(() => {
    onNewRelease();
    reloadWhen(() => Date.now() - lastUsedAt > IDLE_MS && losesNothing());
  });
};
