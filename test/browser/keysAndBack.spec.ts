import { takePhoto } from './support/gate.ts';
import { button, DESK, expect, openTab, shown, tap, test } from './support/journey.ts';

test('Tab stops only on what can be seen, and never moves the app', async ({
  openAs,
  makeTrip,
}) => {
  const trip = await makeTrip();
  const page = await openAs('traffic', DESK);
  await expect(shown(page, trip.code)).toBeVisible();
  await openTab(page, 'More');
  await expect(button(page, /^Sync queue/)).toBeVisible();

  const stops = [];
  for (let presses = 0; presses < 40; presses++) {
    await page.keyboard.press('Tab');
    stops.push(
      await page.evaluate(() => ({
        text: document.activeElement.ariaLabel ?? document.activeElement.textContent,
        hidden: document.activeElement.closest('[aria-hidden=true]') !== null,
        shift: document.querySelector('#root > *').getBoundingClientRect().top,
      })),
    );
  }
  expect(stops.some(({ text }) => text.includes('Sync queue'))).toBe(true);
  expect(stops.filter(({ text, hidden, shift }) => !text || hidden || shift)).toEqual([]);
});

test('on a wide Board the keyboard can skip a column’s cards', async ({ openAs, makeTrip }) => {
  await makeTrip();
  const trip = await makeTrip({ status: 'loading' });
  const page = await openAs('traffic', DESK);
  await expect(shown(page, trip.code)).toBeVisible();
  await expect(button(page, 'Skip to Arrived')).toHaveCSS('opacity', '0');

  await button(page, 'Skip to Arrived').press('Enter');
  await expect(button(page, 'Skip to Loading')).toBeFocused();
  await expect(button(page, 'Skip to Loading')).toHaveCSS('opacity', '1');
  await page.keyboard.press('Enter');
  await page.keyboard.press('Tab');
  await expect(button(page, new RegExp(trip.code))).toBeFocused();
});

test('a hidden tab is not painted, and comes back where it was left', async ({
  openAs,
  makeTrip,
}) => {
  const trips = [];
  while (trips.length < 8) trips.push(await makeTrip());
  const page = await openAs('traffic', { path: '/trips' });
  const last = page.getByText(trips[0].code);
  await expect(page.getByText(trips.at(-1).code)).toBeInViewport();
  await expect(last).not.toBeInViewport();
  await last.scrollIntoViewIfNeeded();
  const place = await last.boundingBox();

  await openTab(page, 'More');
  await expect(last).toBeHidden();
  await openTab(page, 'Trips');
  await expect.poll(() => last.boundingBox()).toEqual(place);
});

test('the focus goes back to what opened a dialog or a screen', async ({ openAs, makeTrip }) => {
  await makeTrip();
  const trip = await makeTrip({ status: 'arrived' });
  const page = await openAs('traffic', DESK);
  const card = button(page, new RegExp(trip.code));

  await card.press('Enter');
  await button(page, 'Cancel trip').press('Enter');
  await expect(page.getByRole('dialog').getByLabel('Reason')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(button(page, 'Cancel trip')).toBeFocused();

  await button(page, 'Back').press('Enter');
  await expect(card).toBeFocused();
});

test('a button keeps the focus through being busy', async ({ openAs }) => {
  const page = await openAs('traffic', { path: '/reports', ...DESK });

  const downloading = page.waitForEvent('download');
  await button(page, 'Share CSV').press('Enter');
  await downloading;

  await expect(button(page, 'Share CSV')).toBeEnabled();
  await expect(button(page, 'Share CSV')).toBeFocused();
});

test('“Not as planned” hands the focus to the first field that it opens', async ({
  openAs,
  makeTrip,
}) => {
  const trip = await makeTrip();
  const page = await openAs('operations', { path: `/trips/${trip.id}/record/arrival` });

  await button(page, 'Not as planned').press('Enter');

  await expect(page.getByLabel('Plate seen')).toBeFocused();
});

test('Back closes the camera and leaves the form as it was', async ({ openAs, makeTrip }) => {
  const trip = await makeTrip();
  const page = await openAs('operations', { path: `/board/${trip.id}` });
  const camera = page.getByRole('dialog', { name: 'Camera' });
  await tap(page, 'Register arrival');
  await page.getByLabel('Seal number').fill('S-77');
  await tap(page, 'Take photo');
  await expect(camera).toBeVisible();

  await page.goBack();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByLabel('Seal number')).toHaveValue('S-77');

  await test.step('and a camera that closed by itself costs no extra Back', async () => {
    await takePhoto(page);
    await expect(button(page, 'Remove photo 1')).toBeEnabled();
    await page.goBack();
    await expect(page.getByRole('dialog', { name: 'Leave without saving?' })).toBeVisible();
    await tap(page, 'Keep editing', 'Save');
    await expect(page).toHaveURL(`/board/${trip.id}`);
  });
});

test('Back closes the photo viewer, also on the first page of a visit', async ({
  openAs,
  makeTrip,
}) => {
  const trip = await makeTrip({ status: 'departed' });
  const page = await openAs('traffic', { path: `/board/${trip.id}` });
  await tap(page, /^Open .* photo 1$/);
  await expect(button(page, 'Zoom in')).toBeVisible();

  await page.goBack();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page).toHaveURL(`/board/${trip.id}`);
  await expect(page.getByRole('status', { name: 'Status: Departed' })).toBeVisible();
});
