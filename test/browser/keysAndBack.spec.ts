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
