import { unitPhoto } from '@outgate/dev/sampleYard/unitPhoto.ts';
import sharp from 'sharp';
import { openCapture, scanByHand } from './support/gate.ts';
import { button, cutSignal, expect, shown, tap, test } from './support/journey.ts';
import { silenceSignal } from './support/phone.ts';

const chooseFromGallery = async (page, files) => {
  const choosing = page.waitForEvent('filechooser');
  await tap(page, 'Gallery');
  await (await choosing).setFiles(files);
};

test('a form holds only its shrunk photos in memory, and none once it is saved', async ({
  openAs,
  makeTrip,
}) => {
  const trip = await makeTrip();
  const page = await openAs('operations', { path: `/capture/${trip.id}/record/arrival` });
  await page.evaluate(() => {
    const { createObjectURL, revokeObjectURL } = URL;
    window.held = new Set();
    URL.createObjectURL = (blob) => {
      const url = createObjectURL(blob);
      if (blob.type.startsWith('image/')) window.held.add(url);
      return url;
    };
    URL.revokeObjectURL = (url) => {
      window.held.delete(url);
      revokeObjectURL(url);
    };
  });
  const held = () => page.evaluate(() => window.held.size);

  const photo = { name: 'unit.jpg', mimeType: 'image/jpeg', buffer: await unitPhoto() };
  await chooseFromGallery(page, [photo, photo, photo, photo]);
  await expect(button(page, 'Remove photo 3')).toBeEnabled();
  expect(await held()).toBe(3);
  await tap(page, 'Remove photo 3');
  await expect.poll(held).toBe(2);
  await tap(page, 'Save');
  await expect.poll(held).toBe(0);
});

test('what is transparent in a gallery image comes out white', async ({ openAs, makeTrip }) => {
  const page = await openAs('operations', {
    path: `/board/${(await makeTrip()).id}/record/arrival`,
  });
  const clear = { width: 80, height: 60, channels: 4, background: 'transparent' };
  const buffer = await sharp({ create: clear }).png().toBuffer();
  await chooseFromGallery(page, [{ name: 'clear.png', mimeType: 'image/png', buffer }]);

  const bytes = await page
    .locator('img[src^="blob:"]')
    .evaluate(async ({ src }) => [...new Uint8Array(await (await fetch(src)).arrayBuffer())]);
  expect(new Set(await sharp(Buffer.from(bytes)).raw().toBuffer())).toEqual(new Set([255]));
});

test('a camera that starts after a handheld scan has found the trip is turned off', async ({
  openAs,
  makeTrip,
}) => {
  const trip = await makeTrip();
  const page = await openAs('operations');
  await page.evaluate(() => {
    const start = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    window.tracks = [];
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      await new Promise((resume) => (window.startCamera = resume));
      const stream = await start(constraints);
      window.tracks.push(...stream.getTracks());
      return stream;
    };
  });
  await openCapture(page, trip);
  await page.waitForFunction(() => 'startCamera' in window);
  await scanByHand(page, trip.code);
  await expect(button(page, 'Register arrival')).toBeVisible();

  await page.evaluate(() => window.startCamera());
  const states = () => page.evaluate(() => window.tracks.map(({ readyState }) => readyState));
  await expect.poll(states).toEqual(['ended']);
});

test('the browser is asked to keep the queue, and a full storage still takes an event', async ({
  openAs,
  makeTrip,
}) => {
  const trip = await makeTrip();
  const page = await openAs('operations', { path: 'about:blank' });
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (window.askedToPersist = true);
  });
  await page.goto(`/board/${trip.id}/record/arrival`);
  await expect(button(page, 'Save')).toBeVisible();
  await page.waitForFunction(() => localStorage.getItem('outgate.reads')?.includes('thresholds'));
  await cutSignal(page);
  await page.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.filler = (localStorage.filler ?? '') + 'x'.repeat(size);
      } catch {
        // No room for that much, so try half.
      }
    }
  });

  await tap(page, 'Save');
  await expect(page.getByText(/to send later/)).toBeVisible();
  expect(await page.evaluate(() => window.askedToPersist)).toBe(true);
});

test('Board says it is offline within 28 seconds of its line falling silent', async ({
  openAs,
  makeTrip,
}) => {
  const page = await openAs('supervisor', { path: 'about:blank' });
  await page.clock.install();
  const streaming = page.waitForResponse(/\/stream\?/);
  await page.goto('/');
  await streaming;
  await expect(shown(page, (await makeTrip()).code)).toBeVisible();

  silenceSignal(page);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 28_000);
  // Sooner than any call could time out.
  await expect(page.getByText(/You’re offline/)).toBeVisible({ timeout: 10_000 });
});
