import { HOUR, instantAt } from '@outgate/domain';
import { openCapture, scanByHand } from './support/gate.ts';
import {
  button,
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

test('a trip that is cancelled while loading keeps its dock until the gate lets the unit out, with no signal', async ({
  openAs,
  makeTrip,
}) => {
  const trip = await makeTrip({ status: 'loading' });
  const docks = await openAs('supervisor', { path: '/board/docks' });
  const dock = docks.getByRole('group', { name: 'D1' });
  await expect(dock).toContainText('Loading');

  const desk = await openAs('traffic');
  await tapOn(shown(desk, trip.code));
  await tap(desk, 'Cancel trip');
  const dialog = desk.getByRole('dialog');
  const question = dialog.getByRole('radiogroup', { name: `Is ${trip.unit_plate} still here?` });
  await expect(question.getByRole('radio', { name: 'Yes' })).toBeChecked();
  await dialog.getByLabel('Reason').fill('The customer withdrew');
  await expectAccessible(desk);
  await tapOn(dialog.getByRole('button', { name: 'Cancel trip' }));
  await expect(dock).toContainText('Occupied');
  await expect(dock).toContainText(trip.unit_plate);

  const gate = await openAs('operations', { path: '/capture' });
  await gate.getByRole('textbox', { name: 'Trip code or plate' }).fill('NLE');
  await expect(shown(gate, 'Still inside')).toBeVisible();
  await tap(gate, 'Scan another');
  await readyForOffline(gate);
  await cutSignal(gate);
  await scanByHand(gate, trip.unit_plate);
  await tap(gate, 'Left the yard', 'Save');
  await scanByHand(gate, trip.code);
  await expect(shown(gate, 'Waiting to sync')).toBeVisible();
  await expect(shown(gate, 'Still inside')).toBeHidden();

  await restoreSignal(gate);
  await expect(shown(docks, trip.unit_plate)).toBeHidden();
});

test('a unit is turned away and replaced with no signal, and its carrier is late and owed nothing', async ({
  openAs,
  makeTrip,
  advanceTrip,
  staff,
  center,
}) => {
  const planned_load_at = instantAt(Date.now() - 7 * HOUR);
  const trip = await makeTrip({ status: 'arrived', minutesAgo: 430, planned_load_at });
  const gate = await openAs('operations');
  await openCapture(gate, trip);
  await readyForOffline(gate);
  await cutSignal(gate);

  await scanByHand(gate, trip.code);
  await tap(gate, 'Left the yard');
  await tapOn(gate.getByRole('switch', { name: 'Turned away' }));
  await tap(gate, 'Save');

  await scanByHand(gate, trip.code);
  await expect(shown(gate, 'Turned away')).toBeVisible();
  await tap(gate, 'Came back', 'Not as planned');
  await gate.getByLabel('Plate seen').fill('xy');
  await gate.getByLabel('Driver seen').fill('Ana Ruiz');
  await tap(gate, 'Save');
  await expect(shown(gate, 'Plate must be 5 to 10 letters, digits or hyphens')).toBeVisible();
  await expect(gate.getByLabel('Plate seen')).toBeFocused();
  await expectAccessible(gate);
  await gate.getByLabel('Plate seen').fill('xyz-987');
  await tap(gate, 'Save');

  await scanByHand(gate, 'XYZ987');
  await expect(shown(gate, `Planned: ${trip.unit_plate}`)).toBeVisible();
  await expect(shown(gate, `Planned: ${trip.driver_name}`)).toBeVisible();
  await expect(button(gate, 'Start loading')).toBeVisible();

  await restoreSignal(gate);
  const bySeenPlate = async () =>
    (await staff.traffic.yard.searchTrips({ center: center.id, q: 'xyz 987' })).items;
  await expect.poll(bySeenPlate).toMatchObject([{ id: trip.id, unit_plate: trip.unit_plate }]);
  await advanceTrip(trip, 'departed', { stepMinutes: 0 });

  const desk = await openAs('traffic');
  await tapOn(shown(desk, trip.code));
  await expect(shown(desk, /^It was turned away, and came back/)).toBeVisible();
  await desk.goto('/reports?range=today');
  await expect(desk.getByRole('row', { name: /^Fletes del Norte/ })).toHaveAccessibleName(
    /Trips 1, On time 0%, .* Detention 0 min, Turned away 1/,
  );
});
