import { openCapture, scanByHand, takePhoto } from './support/gate.ts';
import {
  DESK,
  cutSignal,
  expect,
  expectAccessible,
  readyForOffline,
  restoreSignal,
  shown,
  tap,
  tapOn,
  test,
} from './support/journey.ts';

const flaggedFilter = (page) => page.getByRole('radio', { name: 'Flagged' });

test('a false wall found with no signal is in the way of loading until Traffic clears it', async ({
  openAs,
  makeTrip,
  center,
  staff,
}) => {
  await staff.supervisor.yard.addDocks({ center_id: center.id, labels: ['D1'] });
  const trip = await makeTrip({ status: 'arrived' });
  const gate = await openAs('operations');
  await openCapture(gate, trip);
  await readyForOffline(gate);
  await cutSignal(gate);

  await scanByHand(gate, trip.code);
  await tap(gate, 'Other event');
  await gate.getByLabel('Event type').selectOption({ label: 'Inspection' });
  await tapOn(gate.getByRole('radio', { name: 'Front wall: Failed' }));
  await tap(gate, 'Mark the rest OK');
  await gate.getByRole('textbox', { name: 'Note' }).fill('False wall, do not load');
  await expectAccessible(gate);
  await tap(gate, 'Save');

  await scanByHand(gate, trip.code);
  await expect(shown(gate, 'False wall, do not load')).toBeVisible();
  await expectAccessible(gate);
  await tap(gate, 'Start loading');
  await tapOn(gate.getByRole('radio', { name: 'D1' }));
  await tap(gate, 'Save');
  await expect(gate.getByRole('dialog')).toContainText('Inspection failed');
  await tap(gate, 'Not now');

  await restoreSignal(gate);
  const desk = await openAs('traffic', DESK);
  await expect(flaggedFilter(desk)).toContainText('1');
  await tapOn(flaggedFilter(desk));
  await tap(desk, /Inspection failed Front wall · False wall, do not load/);
  await tap(desk, 'Clear flag: Inspection failed');
  await desk.getByLabel('Reason').fill('Opened, and it is a repair panel');
  await tap(desk, 'Clear flag');
  await expect(shown(desk, 'Reason: Opened, and it is a repair panel')).toBeVisible();

  await expect(shown(gate, 'Inspection failed')).toHaveCount(0);
  await tap(gate, 'Save');
  await expect(desk.getByLabel('Status: Loading')).toBeVisible();
});

test('a seal that a guard says was replaced stays flagged after the unit has left', async ({
  openAs,
  makeTrip,
  staff,
}) => {
  const trip = await makeTrip({ status: 'billed' });
  const gate = await openAs('operations');
  await openCapture(gate, trip);
  await scanByHand(gate, trip.code);
  await tap(gate, 'Register departure');
  await gate.getByLabel('Outgoing seal number').fill('S-7007');
  await takePhoto(gate);
  await tap(gate, 'Save', 'The seal was replaced');
  await expect(gate.getByLabel('New seal number')).toBeVisible();
  await gate.getByRole('textbox', { name: 'Note' }).fill('ok');
  await tap(gate, 'Save');
  await expect(gate.getByLabel('New seal number')).toHaveCount(0);
  await tap(gate, 'Save');
  await expect(gate.getByRole('dialog')).toContainText('Seal replaced');
  await expect(gate.getByText('S-1001')).toHaveCount(0);
  await expectAccessible(gate);
  await tap(gate, 'Go on');

  const desk = await openAs('supervisor', DESK);
  await tapOn(flaggedFilter(desk));
  await tap(desk, /Seal replaced/);
  await expect(desk.getByLabel('Status: Departed')).toBeVisible();
  await expectAccessible(desk);
  expect((await staff.traffic.yard.tripRecord(trip.id)).trip).toMatchObject({
    seal_mismatch: false,
    flags: [{ title: 'Seal replaced', note: null }],
  });
});
