import { tripLink } from '@outgate/domain';
import { openCapture, openSyncQueue, scanByHand, takePhoto } from './support/gate.ts';
import {
  cutSignal,
  expect,
  expectAccessible,
  openTab,
  readyForOffline,
  restoreSignal,
  shown,
  tap,
  tapOn,
  test,
} from './support/journey.ts';

const saveArrival = async (page, trip) => {
  await scanByHand(page, trip.code);
  await tap(page, 'Register arrival');
  await takePhoto(page);
  await tap(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Capture' })).toBeVisible();
};

test('a departure recorded in airplane mode is queued, outlasts a restart, and syncs', async ({
  openAs,
  makeTrip,
  center,
  camera,
  staff,
}) => {
  const trip = await makeTrip({ status: 'billed' });
  const page = await openAs('operations');
  await expect(shown(page, trip.code)).toBeVisible();
  await readyForOffline(page);
  await cutSignal(page);

  // The scanner has never been opened on this phone.
  await openTab(page, 'Capture');
  await camera.showCode(tripLink(center.code, trip.code));
  await tap(page, 'Register departure');
  await camera.showUnit();
  await page.getByLabel('Outgoing seal number').fill('S-1007');
  await takePhoto(page);
  await tap(page, 'Save');
  await expect(shown(page, 'The seal does not match')).toBeVisible();
  await expect(page.getByText('S-1001')).toHaveCount(0);
  await expectAccessible(page);
  await tap(page, 'Save anyway');
  await expect(page.getByRole('heading', { name: 'Capture' })).toBeVisible();

  await openSyncQueue(page);
  await expect(page).toHaveURL(/sync/);
  await page.reload();
  await expect(page.getByRole('main').getByText('You’re offline')).toBeVisible();
  await expect(shown(page, '1 pending')).toBeVisible();
  expect((await staff.traffic.yard.tripRecord(trip.id)).trip.status).toBe('billed');

  await restoreSignal(page);
  await expect(shown(page, 'Everything is sent')).toBeVisible();
  const record = await staff.traffic.yard.tripRecord(trip.id);
  expect(record.trip).toMatchObject({ status: 'departed', seal_mismatch: true });
  expect(record.events.at(-1).photo_paths).toHaveLength(1);
});

test('an arrival queued for a trip that Traffic cancels fails with the reason', async ({
  openAs,
  makeTrip,
  staff,
  allowErrors,
}) => {
  allowErrors(/409/);
  const trip = await makeTrip();
  const page = await openAs('operations');
  await openCapture(page, trip);
  await readyForOffline(page);
  await cutSignal(page, { unnoticed: true });
  await saveArrival(page, trip);
  await expect(page.getByRole('main').getByText('You’re offline')).toBeVisible();

  await staff.traffic.yard.cancelTrip(trip.id, 'Order withdrawn');
  await restoreSignal(page);
  await expect(page.getByRole('tab', { name: 'More, 1 failed to sync' })).toBeVisible();
  await openSyncQueue(page);
  await expect(shown(page, 'Failed')).toBeVisible();
  await expect(shown(page, 'Trip is cancelled')).toBeVisible();
  await expectAccessible(page);

  await tap(page, /^Keep as note/, 'Add the note');
  await expect(shown(page, 'Everything is sent')).toBeVisible();
  const { events } = await staff.traffic.yard.tripRecord(trip.id);
  expect(events.at(-1)).toMatchObject({ type_key: 'note', photo_paths: [expect.any(String)] });
});

test('guest Wi-Fi’s own pages take nothing from the queue and sign nobody out', async ({
  openAs,
  makeTrip,
  staff,
  allowErrors,
}) => {
  allowErrors(/status of 40[13]/);
  const trip = await makeTrip();
  const page = await openAs('operations');
  await openCapture(page, trip);
  let tries = 0;
  await page.context().route('**/api/**', (route) => {
    const status = [200, 401, 403][(route.request().method() === 'POST' ? tries++ : tries) % 3];
    return route.fulfill({ status, contentType: 'text/html', body: '<h1>Accept our terms</h1>' });
  });
  await saveArrival(page, trip);
  await openSyncQueue(page);
  await expect.poll(() => tries).toBeGreaterThan(3);
  await expect(shown(page, 'Waiting for a signal.')).toBeVisible();

  await page.context().unrouteAll();
  await expect(shown(page, 'Everything is sent')).toBeVisible();
  expect((await staff.traffic.yard.tripRecord(trip.id)).trip.status).toBe('arrived');
});

test('two tabs share one queue, and each event is stored once', async ({
  openAs,
  makeTrip,
  staff,
}) => {
  const trips = [await makeTrip(), await makeTrip()];
  const first = await openAs('operations');
  await readyForOffline(first);
  const tabs = [first, await first.context().newPage()];
  await tabs[1].goto('/');
  for (const tab of tabs) await openCapture(tab, trips[0]);
  await cutSignal(first);
  for (const [index, tab] of tabs.entries()) {
    await tab.bringToFront();
    await saveArrival(tab, trips[index]);
    await openSyncQueue(tab);
  }
  for (const tab of tabs) await expect(shown(tab, '2 pending')).toBeVisible();

  await restoreSignal(first);
  for (const tab of tabs) await expect(shown(tab, 'Everything is sent')).toBeVisible();
  for (const { id } of trips) {
    const { events } = await staff.traffic.yard.tripRecord(id);
    expect(events.slice(1)).toMatchObject([
      { type_key: 'arrival', photo_paths: [expect.any(String)] },
    ]);
  }
});

test('the next agent on a shared phone sends what the last one left, with nothing retyped', async ({
  openAs,
  signIn,
  addPerson,
  center,
  makeTrip,
  staff,
  allowErrors,
}) => {
  allowErrors(/409/);
  const trip = await makeTrip();
  await staff.supervisor.yard.addDocks({ center_id: center.id, labels: ['D1'] });
  const [first, next] = [staff.operations, await addPerson('operations', { name: 'Beto' })];
  const page = await openAs(first);
  await openCapture(page, trip);
  await readyForOffline(page);
  await cutSignal(page);
  await saveArrival(page, trip);
  await scanByHand(page, trip.code);
  await tap(page, 'Start loading');
  await tapOn(page.getByRole('radio').first());
  await tap(page, 'Save');
  await scanByHand(page, trip.code);
  await tap(page, 'End loading');
  await page.getByLabel('Pallet count').fill('22');
  await page.getByLabel('Seal number').fill('S-4471');
  await tap(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Capture' })).toBeVisible();

  await staff.traffic.yard.editTrip(trip.id, { version: trip.version, notes: 'Fragile load' });
  await openTab(page, 'More');
  await tap(page, 'Sign out');
  await tapOn(page.getByRole('dialog').getByRole('button', { name: 'Sign out' }));
  await restoreSignal(page);
  await signIn(page, next);

  await openCapture(page, trip);
  await scanByHand(page, trip.code);
  await expect(shown(page, 'Arrival is not on the record yet.')).toBeVisible();
  await expect(page.getByText('Not billed yet')).toHaveCount(0);
  await tap(page, 'Review');
  await expect(shown(page, '22 pallets · Seal hidden until departure')).toBeVisible();
  await expectAccessible(page);
  await tap(page, /^Retry: Arrival/);
  await expect(page.getByRole('dialog')).toContainText('Fragile load');
  await tap(page, 'Send again');
  await expect(shown(page, 'Everything is sent')).toBeVisible();

  const { events, changes } = await staff.traffic.yard.tripRecord(trip.id);
  expect(events.slice(1)).toMatchObject([
    {
      type_key: 'arrival',
      recorded_by: next.user.id,
      note: `Taken over from ${first.user.name}, who captured it.`,
      photo_paths: [expect.any(String)],
    },
    { type_key: 'loading_start', recorded_by: first.user.id },
    { type_key: 'loading_end', recorded_by: first.user.id, seal_no: 'S-4471' },
  ]);
  expect(events[1].occurred_at < changes[0].made_at).toBe(true);
});
