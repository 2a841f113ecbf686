import { openCapture, scanByHand } from './support/gate.ts';
import { expect, tap, test } from './support/journey.ts';

test('the shutter works where a live picture never counts as fully loaded, as in WebKitGTK', async ({
  openAs,
  makeTrip,
}) => {
  const trip = await makeTrip();
  const page = await openAs('operations');
  await page.evaluate(() => {
    const value = HTMLMediaElement.HAVE_FUTURE_DATA;
    Object.defineProperty(HTMLMediaElement.prototype, 'readyState', { value });
  });
  await openCapture(page, trip);
  await scanByHand(page, trip.code);
  await tap(page, 'Register arrival', 'Take photo', 'Shutter');
  await expect(page.getByRole('main').locator('img')).toHaveJSProperty('naturalWidth', 960);
});
