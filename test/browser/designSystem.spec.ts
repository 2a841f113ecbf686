import { expect, shown, SMALL_PHONE, test } from './support/journey.ts';

test('typed text outlasts the browser’s Back and Reload, unless it is given up', async ({
  openAs,
}) => {
  const page = await openAs('traffic', { path: '/trips' });
  await page.getByRole('button', { name: 'New trip' }).first().click();
  await page.getByLabel('Destination').fill('León');

  await page.goBack();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page).toHaveURL(/\/trips\/new$/);

  const refused = page.waitForEvent('dialog').then((question) => question.dismiss());
  await page.evaluate(() => location.reload());
  await refused;
  await expect(page.getByLabel('Destination')).toHaveValue('León');

  await page.goBack();
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByRole('heading', { name: 'Trips', exact: true })).toBeVisible();
  await expect(page).toHaveURL(/\/trips$/);
});

test('a missing time is brought into view when Save is pressed far above it', async ({
  openAs,
}) => {
  const page = await openAs('traffic', { path: '/trips/new', ...SMALL_PHONE });
  const planned = page.getByLabel('Planned loading time');
  await planned.fill('');
  await page.getByLabel('Driver name').fill('Félix Duarte');
  await page.getByLabel('Unit plate').fill('ABC-123');
  await page.getByLabel('Carrier').fill('Fletes del Norte');
  await page.getByLabel('Destination').fill('León');
  await expect(planned).not.toBeInViewport();

  await page.getByRole('button', { name: 'Create trip' }).click();

  await expect(shown(page, /is required/)).toBeInViewport();
  await expect(planned).toBeFocused();
});

test('a dialog with little room scrolls to what is wrong', async ({ openAs, makeTrip }) => {
  const trip = await makeTrip({ status: 'arrived' });
  const aboveKeyboard = { width: 320, height: 360 };
  const page = await openAs('traffic', { path: `/trips/${trip.id}`, viewport: aboveKeyboard });
  const dialog = page.getByRole('dialog');
  await page.getByRole('button', { name: 'Cancel trip' }).click();

  await dialog.getByRole('button', { name: 'Cancel trip' }).click();

  await expect(dialog.getByRole('alert')).toBeInViewport({ ratio: 1 });
});

test('the app follows the system between light and dark', async ({ openAs }) => {
  const page = await openAs('traffic');
  const title = page.getByRole('heading', { name: 'Board' });
  await expect(title).toHaveCSS('color', 'rgb(17, 24, 39)');

  await page.setViewportSize(SMALL_PHONE.viewport);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(title).toHaveCSS('color', 'rgb(242, 243, 248)');
});
