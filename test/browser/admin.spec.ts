import { HOUR, instantAt, localDay } from '@outgate/domain';
import { expect, expectAccessible, shown, tapOn, test } from './support/journey.ts';
import { askForCode, enterCode } from './support/signIn.ts';

const button = (page, name) => page.getByRole('button', { name });

const confirm = async (page, name) => {
  await tapOn(button(page.getByRole('dialog'), name));
  await expect(page.getByRole('dialog')).toBeHidden();
};

test('docks reach the gate as they are added, renamed, deactivated and restored', async ({
  openAs,
  makeTrip,
}) => {
  const trip = await makeTrip({ status: 'arrived' });
  const agent = await openAs('operations', { path: `/trips/${trip.id}/record/loading_start` });
  const offered = agent.getByRole('radiogroup', { name: 'Dock' }).getByRole('radio');
  const page = await openAs('supervisor');

  await tapOn(button(page, 'Add your docks'));
  await tapOn(button(page, 'Add docks'));
  await page.getByLabel('Label').fill('D9 to D11');
  await expectAccessible(page);
  await confirm(page, 'Add');
  await expect(offered).toHaveText([/D9/, /D10/, /D11/]);

  await tapOn(button(page, 'Edit D10'));
  await page.getByRole('switch', { name: 'Active' }).uncheck();
  await confirm(page, 'Save');
  await expect(offered).toHaveText([/D9/, /D11/]);
  await expectAccessible(page);

  await tapOn(button(page, 'Edit D10'));
  await page.getByLabel('Label').fill('Ramp');
  await page.getByRole('switch', { name: 'Active' }).press('Space');
  await page.getByLabel('Label').press('Enter');
  await expect(offered).toHaveText([/D9/, /D11/, /Ramp/]);

  await page.goto('/more/admin/log');
  await expect(shown(page, /^(Added|Deactivated|Restored) /)).toHaveText([
    'Restored dock Ramp',
    'Deactivated dock D10',
    'Added 3 docks',
    'Added center Monterrey',
  ]);
  await expect(shown(page, 'Label: from D10 to Ramp')).toBeVisible();
  await expect(shown(page, /^Sofía Leal · /)).toHaveCount(3);
  await expectAccessible(page);
});

test('a new event type reaches the gate with its photo rule, until it is deactivated', async ({
  openAs,
  makeTrip,
}) => {
  const trip = await makeTrip();
  const agent = await openAs('operations', { path: `/trips/${trip.id}/record` });
  const page = await openAs('supervisor', { path: '/more/admin' });

  await tapOn(button(page, 'Event types'));
  await tapOn(button(page, 'Add event type'));
  await page.getByRole('switch', { name: 'Requires photo' }).check();
  await page.getByLabel('Label').fill('Fumigation');
  await confirm(page, 'Add');
  await expectAccessible(page);

  await agent.getByLabel('Event type').selectOption({ label: 'Fumigation' });
  await tapOn(button(agent, 'Save'));
  await expect(shown(agent, 'A photo is required').first()).toBeVisible();

  await tapOn(button(page, 'Fumigation'));
  await page.getByRole('switch', { name: 'Active' }).uncheck();
  await confirm(page, 'Save');
  await expect(agent.getByLabel('Event type')).not.toContainText('Fumigation');
});

test('a threshold decides which cards are late on another person’s Board', async ({
  openAs,
  makeTrip,
}) => {
  const trip = await makeTrip({ status: 'arrived', minutesAgo: 30 });
  const card = button(await openAs('traffic'), trip.code);
  const page = await openAs('supervisor', { path: '/more/admin/thresholds' });
  await expect(card).not.toContainText('Late');

  await page.getByLabel('Arrived is late after').fill('20');
  await tapOn(button(page, 'Save'));
  await expect(card).toContainText('Late');
  await expectAccessible(page);

  await tapOn(button(page, 'Thresholds'));
  await page.getByRole('switch', { name: 'Arrived' }).uncheck();
  await tapOn(button(page, 'Save'));
  await expect(card).not.toContainText('Late');
});

test('the free time sets the detention in another person’s report', async ({
  openAs,
  makeTrip,
  center,
}) => {
  // Four steps from arrival to departure: 80 minutes on site.
  const planned_load_at = instantAt(Date.now() - 3 * HOUR);
  const trip = await makeTrip({ status: 'departed', stepMinutes: 20, planned_load_at });
  const page = await openAs('supervisor', { path: '/more/admin/thresholds' });

  await page.getByLabel('Free time').fill('an hour');
  await tapOn(button(page, 'Save'));
  await expect(shown(page, 'Free minutes must be a whole number')).toBeInViewport({ ratio: 1 });
  await expect(page.getByLabel('Free time')).toBeFocused();
  await page.getByLabel('Free time').fill('43');
  await tapOn(button(page, 'Save'));
  await expect(page.getByRole('heading', { name: 'Admin' })).toBeVisible();

  const day = localDay(trip.departed_at, center.timezone);
  const coordinator = await openAs('traffic', { path: `/reports?from=${day}&to=${day}` });
  await expect(shown(coordinator, '37 min').first()).toBeVisible();
});

test('a new person is invited and signs in, then gets another role, then is removed', async ({
  openAs,
  openApp,
  signIn,
  server,
  center,
  allowErrors,
}) => {
  allowErrors(/status of 403/);
  const address = `jose.${center.code}@example.com`.toLowerCase();
  const page = await openAs('supervisor', { path: '/more/admin/people' });

  await tapOn(button(page, 'Add person'));
  await page.getByLabel('Work email').fill(address);
  await page.getByLabel('Name', { exact: true }).fill('José Muñoz');
  await tapOn(button(page, 'Add and invite'));
  expect((await server.mailbox.nextMail(address)).text).toContain(server.url);
  await expectAccessible(page);

  const jose = await openApp();
  await signIn(jose, { user: { external_subject: address } });
  await expect(jose.getByRole('tab', { name: 'Capture' })).toBeVisible();

  await tapOn(button(page, 'José Muñoz'));
  await page.getByLabel('Role').selectOption('traffic');
  await tapOn(button(page, 'Save'));
  await expect(jose.getByRole('tab', { name: 'Reports' })).toBeVisible();
  await expect(jose.getByRole('tab', { name: 'Capture' })).toBeHidden();

  await tapOn(button(page, 'José Muñoz'));
  await tapOn(button(page, 'Remove from Monterrey'));
  await confirm(page, 'Remove');
  await expect(shown(jose, 'You have no center')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'People' })).toBeVisible();
});

test('a lost phone is signed out, and so is a person who is deactivated, until restored', async ({
  openAs,
  signIn,
  staff,
  allowErrors,
}) => {
  allowErrors(/status of 401/);
  const agent = await openAs('operations');
  const board = agent.getByRole('tab', { name: 'Board' });
  const page = await openAs('supervisor', {
    path: `/more/admin/person/${staff.operations.user.id}`,
  });
  await expect(board).toBeVisible();

  await tapOn(button(page, 'End all sessions'));
  await confirm(page, 'End sessions');
  await expect(shown(agent, /Your session has ended/)).toBeVisible();
  await signIn(agent, 'operations');
  await expect(board).toBeVisible();

  await tapOn(button(page, 'Deactivate this person'));
  await confirm(page, 'Deactivate');
  await expect(shown(agent, /Your session has ended/)).toBeVisible();

  await tapOn(button(page, 'Restore this person'));
  await confirm(page, 'Restore');
  await signIn(agent, 'operations');
  await expect(board).toBeVisible();
});

test('someone who asked for too many codes signs in once their limits are cleared', async ({
  openAs,
  openApp,
  server,
  staff,
  allowErrors,
}) => {
  allowErrors(/status of 429/);
  const { id, external_subject: address } = staff.operations.user;
  const agent = await openApp();
  const signInPage = await askForCode(agent, address);
  for (let codes = 1; codes <= 10; codes++) {
    await server.mailbox.nextCode(address);
    await tapOn(button(signInPage, 'Resend code'));
  }
  await expect(signInPage.getByText(/has had too many codes/)).toBeVisible();

  const page = await openAs('supervisor', { path: `/more/admin/person/${id}` });
  await tapOn(button(page, 'Clear sign-in limits'));
  await confirm(page, 'Clear limits');

  await tapOn(button(signInPage, 'Resend code'));
  await enterCode(signInPage, await server.mailbox.nextCode(address));
  await expect(agent.getByRole('tab', { name: 'Board' })).toBeVisible();
});
