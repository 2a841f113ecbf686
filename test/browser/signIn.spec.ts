import { expect, expectAccessible, openTab, shown, tapOn, test } from './support/journey.ts';
import { askForCode, enterCode } from './support/signIn.ts';

const signInButton = (page) => page.getByRole('button', { name: 'Sign in' });
const cardOf = (page, trip) => page.getByRole('button', { name: trip.code });

test('people share a phone, each signing in with a mailed code and getting their own tabs', async ({
  openApp,
  signIn,
  makeTrip,
}) => {
  const trip = await makeTrip();
  const page = await openApp();
  await expect(signInButton(page)).toBeVisible();
  await expectAccessible(page);

  for (const [role, tabs] of [
    ['traffic', ['Board', 'Trips', 'Reports', 'More']],
    ['operations', ['Board', 'Trips', 'Capture', 'More']],
    ['supervisor', ['Board', 'Trips', 'Capture', 'Reports', 'More']],
  ] as const) {
    await signIn(page, role);
    await expect(cardOf(page, trip)).toBeVisible();
    await expect(page.getByRole('tab')).toHaveText(tabs.map((name) => new RegExp(name)));

    await openTab(page, 'More');
    const closing = page.waitForResponse((reply) => reply.request().method() === 'DELETE');
    await tapOn(page.getByRole('button', { name: 'Sign out' }));
    expect((await closing).ok()).toBe(true);
  }

  await page.reload();
  await expect(signInButton(page)).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(trip.code);
});

test('Sign out reaches a second tab', async ({ openAs, makeTrip, allowErrors }) => {
  // Both tabs close the session, and the slower finds it gone.
  allowErrors(/401/);
  const trip = await makeTrip();
  const page = await openAs('traffic', { path: '/more' });
  const second = await page.context().newPage();
  await second.goto('/');
  await expect(cardOf(second, trip)).toBeVisible();

  await tapOn(page.getByRole('button', { name: 'Sign out' }));

  await expect(signInButton(second)).toBeVisible();
  await expect(cardOf(second, trip)).toHaveCount(0);
});

test('a person with two centers picks one, and switches in Profile', async ({
  openApp,
  signIn,
  center,
  addCenter,
  addPerson,
  makeTrip,
}) => {
  const west = await addCenter({ name: 'Guadalajara' });
  const person = await addPerson('traffic', { center_ids: [center.id, west.id] });
  const inMonterrey = await makeTrip();
  const { trip: inGuadalajara } = await person.yard.createTrip({
    ...inMonterrey,
    id: undefined,
    code: null,
    center_id: west.id,
  });

  const page = await openApp();
  await signIn(page, person);
  await expect(page.getByRole('heading', { name: 'Choose a center' })).toBeVisible();
  await expectAccessible(page);
  await tapOn(page.getByRole('button', { name: 'Guadalajara' }));
  await expect(cardOf(page, inGuadalajara)).toBeVisible();
  await expect(cardOf(page, inMonterrey)).toBeHidden();

  await openTab(page, 'More');
  await expect(page.getByRole('button', { name: 'Profile' })).toBeVisible();
  await tapOn(page.getByRole('button', { name: 'Profile' }));
  await expect(shown(page, person.user.external_subject)).toBeVisible();
  await expectAccessible(page);
  await tapOn(page.getByRole('button', { name: 'Monterrey' }));
  await expect(cardOf(page, inMonterrey)).toBeVisible();
  await expect(cardOf(page, inGuadalajara)).toBeHidden();

  await page.reload();
  await expect(cardOf(page, inMonterrey)).toBeVisible();
});

test('an expired session returns to Sign-in', async ({
  openAs,
  signIn,
  staff,
  server,
  makeTrip,
  allowErrors,
}) => {
  allowErrors(/status of 401/);
  const trip = await makeTrip();
  const page = await openAs('operations');
  await expect(cardOf(page, trip)).toBeVisible();

  await page.goto('about:blank');
  await server.pool.query(`UPDATE sessions SET expires_at = '2020-01-01' WHERE user_id = $1`, [
    staff.operations.user.id,
  ]);
  await page.goto('/');
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await expect(cardOf(page, trip)).toBeHidden();

  await signIn(page, 'operations');
  await expect(cardOf(page, trip)).toBeVisible();
});

test('a sign-in that cannot be finished says so, and can be tried again', async ({
  openApp,
  signIn,
  allowErrors,
}) => {
  allowErrors(/ERR_FAILED.*auth\/session/);
  const page = await openApp({ serviceWorkers: 'block' });
  await page.route('**/auth/session', (route) => route.abort(), { times: 1 });

  await signIn(page, 'traffic');
  await expect(shown(page, 'Sign-in failed, try again')).toBeVisible();

  await signIn(page, 'traffic');
  await expect(page.getByRole('heading', { name: 'Board' })).toBeVisible();
});

test('the sign-in page opens within the tap, as WebKit demands, and again at its code', async ({
  openApp,
  staff,
  server,
}) => {
  const address = staff.operations.user.external_subject;
  const page = await openApp();
  await page.evaluate(() => {
    const { open } = window;
    window.open = (...args) => (window.event?.type === 'click' ? open(...args) : null);
  });
  const firstPage = await askForCode(page, address);
  const code = await server.mailbox.nextCode(address);
  await firstPage.close();

  await page.reload();
  const opening = page.waitForEvent('popup');
  await tapOn(signInButton(page));
  await enterCode(await opening, code);
  await expect(page.getByRole('heading', { name: 'Board' })).toBeVisible();
});
