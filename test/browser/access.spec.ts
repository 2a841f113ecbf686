import { DAY, HOUR } from '@outgate/domain';
import { takePhoto } from './support/gate.ts';
import {
  button,
  cutSignal,
  expect,
  expectAccessible,
  restoreSignal,
  shown,
  tap,
  test,
} from './support/journey.ts';

const field = (page, name) => page.getByRole('textbox', { name });
const stored = (page) => page.evaluate(() => JSON.stringify(localStorage));

test('a form and its photo outlast the session, for the same person only', async ({
  openAs,
  signIn,
  staff: { operations: agent, supervisor },
  addPerson,
  makeTrip,
  allowErrors,
}) => {
  allowErrors(/401/);
  const trip = await makeTrip();
  const page = await openAs(agent, { path: `/trips/${trip.id}/record/arrival` });
  await field(page, 'Seal number').fill('S-77');
  await takePhoto(page);
  await expect(button(page, 'Remove photo 1')).toBeVisible();
  await expect.poll(() => stored(page)).toContain(trip.code);

  await supervisor.yard.endSessions(agent.user.id);
  await expect(page.getByText('An unsaved form is kept')).toBeVisible();
  await expect.poll(() => stored(page)).not.toContain(trip.code);

  const next = await addPerson('operations', { name: 'Nora Paz' });
  await signIn(page, next);
  await tap(page, new RegExp(trip.code), 'Register arrival');
  await expect(field(page, 'Seal number')).toHaveValue('');
  await expect(page.getByText('is not saved')).toHaveCount(0);
  await supervisor.yard.endSessions(next.user.id);

  await signIn(page, agent);
  await expect(shown(page, `Arrival for ${trip.code} is not saved`)).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Continue');
  await expect(field(page, 'Seal number')).toHaveValue('S-77');
  await tap(page, 'Save');
  await expect
    .poll(async () => (await supervisor.yard.tripRecord(trip.id)).events.at(-1))
    .toMatchObject({
      seal_no: 'S-77',
      recorded_by: agent.user.id,
      photo_paths: [expect.any(String)],
    });
});

test('signing in again near a session’s end leaves the form open', async ({ openApp, signIn }) => {
  const page = await openApp();
  await signIn(page, 'traffic');
  await expect(page.getByRole('tab', { name: 'Board' })).toBeVisible();
  // Changed before the app starts again, since a running app may write over it.
  await page.addInitScript(
    (age) => {
      const identity = JSON.parse(localStorage.getItem('outgate.identity'));
      identity.expires_at = new Date(Date.parse(identity.expires_at) - age);
      localStorage.setItem('outgate.identity', JSON.stringify(identity));
    },
    7 * DAY - 11 * HOUR,
  );
  await page.goto('/trips/new');
  await field(page, 'Destination').fill('León');

  const closing = page.waitForResponse((reply) => reply.request().method() === 'DELETE');
  await signIn(page, 'traffic');
  expect((await closing).ok()).toBe(true);
  await expect(page.getByText('Your session ends')).toHaveCount(0);
  await expect(field(page, 'Destination')).toHaveValue('León');
});

test('someone removed from a center can no longer read its trips, but still has the Sync queue', async ({
  openAs,
  staff,
  center,
  addCenter,
  addPerson,
  makeTrip,
  allowErrors,
}) => {
  allowErrors(/403|404/);
  const west = await addCenter({ name: 'Guadalajara' });
  const center_ids = [center.id, west.id];
  const [person, supervisor] = [
    await addPerson('traffic', { center_ids }),
    await addPerson('supervisor', { center_ids }),
  ];
  const removeFrom = ({ id }) =>
    supervisor.yard.editUser(person.user.id, { remove_center_ids: [id] });
  const trip = await makeTrip({ status: 'billed' });
  const { document_no } = (await staff.traffic.yard.tripRecord(trip.id)).billing;

  const page = await openAs(person, { path: `/trips/${trip.id}/record/note` });
  await field(page, 'Note').fill('Driver waits outside');
  await expect.poll(() => stored(page)).toContain(document_no);
  await cutSignal(page);
  await tap(page, 'Save');
  await removeFrom(center);
  await restoreSignal(page);
  await expect(page.getByText('failed to sync')).toBeVisible();
  await expect.poll(() => stored(page)).not.toContain(document_no);
  await page.goto(`/trips/${trip.id}`);
  await expect(page.getByText('Trip not found')).toBeVisible();

  await removeFrom(west);
  await expect(shown(page, 'You have no center')).toBeVisible();
  await tap(page, /^Sync queue/);
  await expect(shown(page, 'Driver waits outside')).toBeVisible();
  await expectAccessible(page);
  await tap(page, /^Discard:/, 'Discard event');
  await expect(shown(page, 'Everything is sent')).toBeVisible();
});
