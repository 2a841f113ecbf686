import type { LaunchOptions } from '@playwright/test';
import which from 'which';
import { publicKeyDigest } from './certificate.ts';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const chromiumPath = () => {
  const names = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : NAMES;
  const path = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (path) return path;
  throw new Error(
    `Found no browser at ${names.join(', ')}. Set CHROMIUM_PATH to Chromium's or Chrome's program.`,
  );
};

/** The system's Chromium, trusting this run's certificate and filming a file. */
export const chromiumOptions = (cameraFile: string): LaunchOptions => ({
  executablePath: chromiumPath(),
  args: [
    // Playwright's ignoreHTTPSErrors is not enough for a service worker.
    `--ignore-certificate-errors-spki-list=${publicKeyDigest()}`,
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${cameraFile}`,
    // Keeps Chromium's own calls home from leaving the machine.
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  ],
});
