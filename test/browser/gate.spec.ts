import { randomUUID } from 'node:crypto';
import { DAY, instantAt, tripLink } from '@outgate/domain';
import sharp from 'sharp';
import { openCapture, scanByHand } from './support/gate.ts';
import {
  button,
  cutSignal,
  expect,
  expectAccessible,
  readyToRestart,
  restoreSignal,
  shown,
  SMALL_PHONE,
  tap,
  tapOn,
  test,
} from './support/journey.ts';

test('Operations scans a QR code and registers arrival with a seal and a photo in four taps', async ({
  openAs,
  makeTrip,
  center,
  camera,
}) => {
  const [trip, next] = [await makeTrip(), await makeTrip()];
  const page = await openAs('operations');
  await openCapture(page, trip);
  await expect(page.locator('video')).toBeVisible();
  const taps = await page.evaluateHandle(() => {
    const counter = { count: 0 };
    addEventListener('pointerdown', () => counter.count++, true);
    return counter;
  });

  await camera.showCode(tripLink(center.code, trip.code));
  await tap(page, 'Register arrival');
  await camera.showUnit();
  await expect(page.getByLabel('Seal number')).toBeFocused();
  await page.keyboard.type('S-4471\n');
  await tap(page, 'Take photo', 'Shutter');
  await expect(page.getByRole('img', { name: 'Photo 1' })).toBeVisible();
  // All that the test camera has, where a browser would settle for 640.
  await expect(page.getByRole('main').locator('img')).toHaveJSProperty('naturalWidth', 960);
  await expectAccessible(page);
  await tap(page, 'Save');

  await camera.showCode(tripLink(center.code, next.code));
  await expect(page.getByRole('main').getByText(next.unit_plate)).toBeVisible();
  expect(await taps.evaluate(({ count }) => count)).toBe(4);
  await expectAccessible(page);

  await scanByHand(page, trip.code);
  await tap(page, 'Trip detail');
  await expect(page.getByRole('status', { name: 'Status: Arrived' })).toBeVisible();
  const timeline = page.getByRole('list', { name: 'Timeline' });
  await expect(timeline).toContainText('Seal S-4471');
  await expect(timeline).not.toContainText('Waiting to sync');
  await expect
    .poll(() => timeline.locator('img').evaluate((img) => img.naturalWidth))
    .toBeGreaterThan(0);
});

test('a finger on the torch or the picture leaves a handheld scanner its field', async ({
  openAs,
  makeTrip,
}) => {
  const trip = await makeTrip();
  const page = await openAs('operations');
  await openCapture(page, trip);
  await tap(page, 'Turn the torch on');
  await tapOn(page.getByText('Point at the trip’s QR code'));

  await scanByHand(page, trip.code);
  await expect(button(page, 'Register arrival')).toBeVisible();
});

test('on a small phone, no long name pushes the next step or Save out of sight', async ({
  openAs,
  makeTrip,
  staff,
  center,
}) => {
  const long = 'Andén refrigerado '.repeat(11).trim();
  await staff.supervisor.yard.addDocks({ center_id: center.id, labels: [long] });
  await makeTrip({ status: 'loading' });
  const trip = await makeTrip({ status: 'arrived', destination: long, driver_name: long });
  const page = await openAs('operations', SMALL_PHONE);
  await openCapture(page, trip);

  await scanByHand(page, trip.code);
  await expect(button(page, 'Start loading')).toBeInViewport({ ratio: 1 });
  await tap(page, 'Start loading');
  await tapOn(page.getByRole('radio', { name: long }));

  await expect(shown(page, 'This dock is busy')).toBeInViewport();
  await expect(button(page, 'Save')).toBeInViewport({ ratio: 1 });
});

test('with no signal, a step beyond what the phone knows is two taps away, and hides nothing', async ({
  openAs,
  makeTrip,
  staff,
  center,
}) => {
  await staff.supervisor.yard.addDocks({ center_id: center.id, labels: ['D1'] });
  const trip = await makeTrip();
  const page = await openAs('operations');
  await openCapture(page, trip);
  await readyToRestart(page, trip.code);
  await cutSignal(page);
  const { yard } = staff.operations;
  const arrival = { id: randomUUID(), type_key: 'arrival', trip_version: trip.version };
  await yard.recordEvent({ ...arrival, trip_id: trip.id });

  await scanByHand(page, trip.code);
  await expect(button(page, /^If it has moved on since/)).toBeVisible();
  await expect(button(page, 'Other event')).toBeInViewport({ ratio: 1 });
  await tap(page, /^If it has moved on since/);
  await expect(page.getByRole('dialog')).toContainText('Assigned at the last update');
  await expectAccessible(page);
  await tap(page, 'Start loading');
  await tapOn(page.getByRole('radio', { name: /^D1/ }));
  await tap(page, 'Save');
  await expect(page.getByRole('textbox', { name: 'Trip code or plate' })).toBeFocused();
  await expect(page).toHaveURL('/capture');

  await restoreSignal(page);
  await expect.poll(async () => (await yard.tripRecord(trip.id)).trip.status).toBe('loading');
});

test('loading end with no pallets is refused, and the trip stays Loading', async ({
  openAs,
  makeTrip,
  staff,
}) => {
  const trip = await makeTrip({ status: 'loading' });
  const page = await openAs('operations', { path: `/trips/${trip.id}` });
  await tap(page, 'End loading');
  await page.getByLabel('Pallet count').fill('0');
  await page.getByLabel('Seal number').fill('S-4471');
  await tap(page, 'Save');

  await expect(shown(page, 'Pallet count must be at least 1')).toBeVisible();
  await expect(page.getByLabel('Seal number')).toHaveValue('S-4471');
  expect((await staff.traffic.yard.tripRecord(trip.id)).trip.status).toBe('loading');
});

test('a time two days back is refused, and can be reset to now', async ({
  openAs,
  makeTrip,
  staff,
  center,
}) => {
  await staff.supervisor.yard.addDocks({ center_id: center.id, labels: ['D1', 'D2'] });
  await makeTrip({ status: 'loading' });
  const trip = await makeTrip({ status: 'arrived' });
  const page = await openAs('operations', { path: `/trips/${trip.id}` });
  await tap(page, 'Start loading');
  await tapOn(page.getByRole('radio', { name: 'D1, Loading' }));
  await page.getByLabel('Time', { exact: true }).fill(instantAt(Date.now() - 2 * DAY).slice(0, 16));
  await tap(page, 'Save');

  await expect(shown(page, 'Time can be at most 24 hours ago')).toBeInViewport();
  await expectAccessible(page);
  expect((await staff.traffic.yard.tripRecord(trip.id)).trip.status).toBe('arrived');

  await tapOn(page.getByLabel('Time', { exact: true }), { position: { x: 20, y: 20 } });
  await tap(page, 'Reset to now');
  await expect(page.getByLabel('Time', { exact: true })).toHaveValue('');
});

test('with the camera denied, a handheld scanner under another layout and the gallery do the job', async ({
  openAs,
  makeTrip,
  center,
  staff,
}) => {
  const first = await makeTrip({ code: 'T-1042' });
  const second = await makeTrip({ code: 'T-1043', status: 'billed' });
  const page = await openAs('operations', { permissions: [] });
  await openCapture(page, first);
  await expect(page.getByText('Type the trip code or plate instead.')).toBeVisible();
  await scanByHand(page, "t'1042");
  await expect(page.getByRole('main').getByText(first.unit_plate)).toBeVisible();
  await scanByHand(page, `outgateÑ--trip-${center.code}-T'1043`);
  await tap(page, 'Register departure');
  await expect(shown(page, 'Camera access is needed for this event')).toBeVisible();
  await tap(page, 'Open settings');
  await expect(page.getByText('set Camera to Allow')).toBeVisible();
  await tap(page, 'Close');

  // As a phone held upright stores it: on its side, with a tag that says to turn it.
  const photo = async (width, height, orientation) => ({
    name: `${width}.jpg`,
    mimeType: 'image/jpeg',
    buffer: await sharp({ create: { width, height, channels: 3, background: 'teal' } })
      .withMetadata({ orientation })
      .jpeg()
      .toBuffer(),
  });
  const choosing = page.waitForEvent('filechooser');
  await tap(page, 'Gallery');
  await (await choosing).setFiles([await photo(4032, 3024, 6), await photo(800, 600, 1)]);
  await expect(button(page, 'Remove photo 2')).toBeVisible();
  await page.getByLabel('Outgoing seal number').fill('S-1001');
  await tap(page, 'Save');

  const { yard } = staff.traffic;
  await expect.poll(async () => (await yard.tripRecord(second.id)).trip.status).toBe('departed');
  const sizes = (await yard.tripRecord(second.id)).events.at(-1).photo_paths.map(async (path) => {
    const { uri, headers } = yard.photoSource(path, 'full');
    const { width, height } = await sharp(
      await (await fetch(uri, { headers })).arrayBuffer(),
    ).metadata();
    return `${width}x${height}`;
  });
  expect(await Promise.all(sizes)).toEqual(['1200x1600', '800x600']);
});
