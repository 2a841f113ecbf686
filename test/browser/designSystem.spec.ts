import {
  button,
  expect,
  openTab,
  shown,
  SMALL_PHONE,
  tap,
  tapOn,
  test,
} from './support/journey.ts';

test('typed text outlasts the browser’s Back and Reload, unless it is given up', async ({
  openAs,
}) => {
  const page = await openAs('traffic', { path: '/trips' });
  await tapOn(page.getByRole('button', { name: 'New trip' }).first());
  await page.getByLabel('Destination', { exact: true }).fill('León');

  await page.goBack();
  await tapOn(page.getByRole('button', { name: 'Keep editing' }));
  await expect(page).toHaveURL(/\/trips\/new$/);

  const refused = page.waitForEvent('dialog').then((question) => question.dismiss());
  await page.evaluate(() => location.reload());
  await refused;
  await expect(page.getByLabel('Destination', { exact: true })).toHaveValue('León');

  await page.goBack();
  await tapOn(page.getByRole('button', { name: 'Discard' }));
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
  await page.getByLabel('Carrier', { exact: true }).fill('Fletes del Norte');
  await page.getByLabel('Destination', { exact: true }).fill('León');
  await expect(planned).not.toBeInViewport();

  await tapOn(page.getByRole('button', { name: 'Create trip' }));

  await expect(shown(page, /is required/)).toBeInViewport();
  await expect(planned).toBeFocused();
});

test('a dialog with little room scrolls to what is wrong', async ({ openAs, makeTrip }) => {
  const trip = await makeTrip({ status: 'arrived' });
  const aboveKeyboard = { width: 320, height: 360 };
  const page = await openAs('traffic', { path: `/trips/${trip.id}`, viewport: aboveKeyboard });
  const dialog = page.getByRole('dialog');
  await tapOn(page.getByRole('button', { name: 'Cancel trip' }));

  await tapOn(dialog.getByRole('button', { name: 'Cancel trip' }));

  await expect(dialog.getByRole('alert')).toBeInViewport({ ratio: 1 });
});

test('a dialog that a finger opens shows no focus ring until Tab is pressed', async ({
  openAs,
}) => {
  const page = await openAs('operations', { path: '/capture/record' });
  await page.getByLabel('Note').fill('Fence cut');
  await tap(page, 'Back');
  const focused = page.locator(':focus:not(textarea)');
  await expect(focused).toHaveCSS('outline-style', 'none');

  await tap(page, 'Keep editing');
  await expect(page.getByLabel('Note')).toBeFocused();
  await page.keyboard.press('Tab');
  await expect(focused).toHaveCSS('outline-style', 'solid');
});

test('Sign in is in sight in a window that is zoomed to 200%', async ({ openApp }) => {
  const page = await openApp({ viewport: { width: 640, height: 400 } });

  await expect(button(page, 'Sign in')).toBeInViewport({ ratio: 1 });
});

test('a header gives a long subtitle the room that it has', async ({
  openAs,
  addCenter,
  addPerson,
}) => {
  const { id, name } = await addCenter({ name: 'Guadalajara Parque Industrial' });
  const page = await openAs(await addPerson('traffic', { center_ids: [id] }), {
    path: '/reports',
    ...SMALL_PHONE,
  });
  await expect(shown(page, 'No trips in this range')).toBeVisible();

  const isCut = (text: Element) =>
    text.scrollWidth > text.clientWidth || text.scrollHeight > text.clientHeight;
  expect(await shown(page, name).evaluate(isCut)).toBe(false);
});

test('the app follows the system between light and dark', async ({ openAs }) => {
  const page = await openAs('traffic');
  const title = page.getByRole('heading', { name: 'Board' });
  await expect(title).toHaveCSS('color', 'rgb(17, 24, 39)');

  await page.setViewportSize(SMALL_PHONE.viewport);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(title).toHaveCSS('color', 'rgb(242, 243, 248)');
});

test('typed text outlasts another tab and Back, and leaving the center asks first', async ({
  openAs,
  addPerson,
  addCenter,
  center,
}) => {
  const other = await addCenter({ name: 'Guadalajara' });
  const page = await openAs(await addPerson('traffic', { center_ids: [center.id, other.id] }));
  await openTab(page, 'Trips');
  await tap(page, 'New trip');
  await page.getByLabel('Destination', { exact: true }).fill('León');
  await openTab(page, 'Board');
  await expect(page).toHaveURL(/\/board$/);
  await page.goBack();
  await expect(page.getByRole('textbox', { name: 'Destination' })).toHaveValue('León');

  await openTab(page, 'More');
  await tap(page, 'Sign out', 'Stay signed in', /^Profile/, /^Guadalajara/, 'Stay here');
  await openTab(page, 'Trips');
  await expect(page.getByRole('textbox', { name: 'Destination' })).toHaveValue('León');
});

test('a double tap on a step opens its form, and does not save it', async ({
  openAs,
  makeTrip,
  staff,
}) => {
  const trip = await makeTrip();
  const page = await openAs('operations', { path: `/trips/${trip.id}` });
  const { x, y } = (await button(page, 'Register arrival').boundingBox())!;
  const tools = await page.context().newCDPSession(page);
  const firstAt = Date.now() / 1000;
  // Stamped with their times, so that they are a double tap however slow the machine is.
  const tapAt = async (timestamp: number) => {
    for (const type of ['mousePressed', 'mouseReleased'] as const) {
      const click = { x: x + 100, y: y + 28, button: 'left', clickCount: 1 } as const;
      await tools.send('Input.dispatchMouseEvent', { type, timestamp, ...click });
    }
  };

  await tapAt(firstAt);
  await expect(button(page, 'Save')).toBeVisible();
  await tapAt(firstAt + 0.25);
  await page.getByLabel('Seal number').fill('S-77');
  await tap(page, 'Save');

  const arrival = async () => (await staff.supervisor.yard.tripRecord(trip.id)).events[1];
  await expect.poll(arrival).toMatchObject({ seal_no: 'S-77' });
});

test('a half-typed time is never taken for now', async ({ openAs, makeTrip }) => {
  const trip = await makeTrip();
  const page = await openAs('operations', { path: `/trips/${trip.id}/record/arrival` });
  await page.getByLabel('Time').focus();
  await expect(page.getByLabel('Time')).not.toHaveValue('');
  await page.keyboard.press('Backspace');

  await tap(page, 'Save');
  await expect(shown(page, 'Finish the date and time, or reset them to now')).toBeVisible();
  await tap(page, 'Reset to now', 'Save');
  await expect(shown(page, 'Saved')).toBeVisible();
});
