import { randomUUID } from 'node:crypto';
import { HOUR, instantAt, NO_TRIP_FOR_CODE } from '@outgate/domain';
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

test('with no signal, the gate records a unit with no trip, another plate and a cut fence', async ({
  openAs,
  makeTrip,
  center,
  staff,
}) => {
  const trip = await makeTrip();
  const page = await openAs('operations');
  await openCapture(page, trip);
  await readyForOffline(page);
  await cutSignal(page);

  await scanByHand(page, 'vis-001');
  await expect(shown(page, NO_TRIP_FOR_CODE)).toBeVisible();
  await tap(page, 'Log this unit');
  await page.getByLabel('Driver name').fill('Rosa Luna');
  await takePhoto(page);
  await tap(page, 'Save');

  await scanByHand(page, trip.code);
  await tap(page, 'Register arrival', 'Not as planned');
  await page.getByLabel('Plate seen').fill('OTH-777');
  await page.getByLabel('Driver seen').fill('Iván Mora');
  await tap(page, 'Save', 'Event with no trip');
  await page.getByLabel('Event type').selectOption('Incident');
  await page.getByLabel('Note', { exact: true }).fill('Fence cut by dock 12');
  await takePhoto(page);
  await expectAccessible(page);
  await tap(page, 'Save');
  await expect(shown(page, 'Last event')).toBeVisible();

  // The browser goes back in its history a moment after the screen does.
  await expect(page).toHaveURL('/capture');
  await page.reload();
  await scanByHand(page, 'VIS001');
  await expect(shown(page, 'Rosa Luna')).toBeVisible();
  await openSyncQueue(page);
  await expect(shown(page, '3 pending')).toBeVisible();
  await restoreSignal(page);
  await expect(shown(page, 'Everything is sent')).toBeVisible();

  const board = () => staff.traffic.yard.board(center.id);
  const photo_paths = [expect.any(String)];
  expect(await board()).toMatchObject({
    trips: [
      {
        seen: { unit_plate: 'OTH-777', driver_name: 'Iván Mora' },
        flags: [{ title: 'Not as planned' }],
      },
    ],
    visitors: [{ seen: { unit_plate: 'VIS-001', driver_name: 'Rosa Luna' }, photo_paths }],
    flagged_events: [{ note: 'Fence cut by dock 12', photo_paths }],
  });

  await openTab(page, 'Capture');
  await scanByHand(page, 'VIS-001');
  await tap(page, 'Log its exit', 'Save');
  await expect.poll(async () => (await board()).visitors).toEqual([]);
});

test('a roll call with no signal vouches for yesterday’s visitor, on every Board', async ({
  openAs,
  center,
  staff,
}) => {
  await staff.operations.yard.recordYardEvent({
    id: randomUUID(),
    center_id: center.id,
    type_key: 'gate:entry',
    seen: { unit_plate: 'VIS-001', driver_name: 'Rosa Luna' },
    captured_at: instantAt(Date.now() - 25 * HOUR),
  });
  const [desk, phone] = [await openAs('traffic'), await openAs('operations')];
  for (const page of [desk, phone]) {
    await tapOn(page.getByRole('radio', { name: 'Inside 1' }));
    await expect(shown(page, 'Still here?')).toBeVisible();
  }
  await readyForOffline(phone);
  await cutSignal(phone);

  await tap(phone, /VIS-001/);
  await expectAccessible(phone);
  await tap(phone, 'Yes, it is here', 'Back');
  await expect(shown(phone, 'Rosa Luna')).toBeVisible();
  await expect(shown(phone, 'Still here?')).toBeHidden();

  await restoreSignal(phone);
  await expect(shown(desk, 'Still here?')).toBeHidden();
  await expect(shown(desk, 'Rosa Luna')).toBeVisible();
});
