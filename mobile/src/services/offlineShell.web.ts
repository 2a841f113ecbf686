import { HOUR } from '@outgate/domain';

/** Has the service worker keep the app for starting with no signal, and look for new releases. */
export const keepOfflineShell = (onNewRelease: () => void) => {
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
