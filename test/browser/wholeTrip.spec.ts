import { takePhoto } from './support/gate.ts';
import { DESK, expect, openTab, tap, tapOn, test } from './support/journey.ts';

const type = (page, name: string, text: string) => page.getByRole('textbox', { name }).fill(text);

test('Traffic and Operations take a trip through all six statuses, while a supervisor watches', async ({
  openAs,
  staff,
  center,
}) => {
  await staff.supervisor.yard.addDocks({ center_id: center.id, labels: ['D1', 'D2'] });
  const wall = await openAs('supervisor', DESK);
  const office = await openAs('traffic');
  const gate = await openAs('operations');
  const card = { name: `${center.code}-1001` };
  const expectOnWall = (status: string) =>
    expect(wall.getByRole('group', { name: status }).getByRole('button', card)).toBeVisible();

  await test.step('Assigned', async () => {
    await openTab(office, 'Trips');
    await tapOn(office.getByRole('button', { name: 'New trip' }).first());
    await type(office, 'Destination', 'Querétaro');
    await type(office, 'Carrier', 'Transportes Muñoz');
    await type(office, 'Unit plate', 'abc-123');
    await type(office, 'Driver name', 'Lucía Herrera');
    await office.getByLabel('Planned loading time').fill('2030-01-07T10:00');
    await tap(office, 'Create trip');
    await expectOnWall('Assigned');
  });

  await test.step('Arrived', async () => {
    await tapOn(gate.getByRole('button', card));
    await tap(gate, 'Register arrival');
    await takePhoto(gate);
    await tap(gate, 'Save');
    await expectOnWall('Arrived');
  });

  await test.step('Loading', async () => {
    await tap(gate, 'Start loading');
    await tapOn(gate.getByRole('radio', { name: 'D2' }));
    await tap(gate, 'Save');
    await expectOnWall('Loading');
  });

  await test.step('Loaded', async () => {
    await tap(gate, 'End loading');
    await type(gate, 'Pallet count', '24');
    await type(gate, 'Seal number', 'S-7781');
    await tap(gate, 'Save');
    await expectOnWall('Loaded');
  });

  await test.step('Billed', async () => {
    await tap(office, 'Record billing');
    await type(office, 'Document number', 'F-2031');
    await type(office, 'Amount', '1250');
    await tap(office, 'Save billing');
    await expectOnWall('Billed');
  });

  await test.step('Departed', async () => {
    await tap(gate, 'Register departure');
    await type(gate, 'Outgoing seal number', 's 7781');
    await takePhoto(gate);
    await tap(gate, 'Save');
    await expectOnWall('Departed');
  });

  await tapOn(wall.getByRole('button', card));
  await wall.reload();
  await expect(wall.getByRole('list', { name: 'Timeline' }).getByRole('listitem')).toHaveText([
    /Trip assigned.*Teresa Garza/,
    /Arrival.*Omar Salinas/,
    /Loading start.*D2/,
    /Loading end.*24 pallets.*S-7781/,
    /Billing.*1,250\.00 MXN.*F-2031/,
    /Departure.*Omar Salinas/,
  ]);
  await expect(wall.getByRole('button', { name: /^Open \w+ photo/ })).toHaveCount(2);
  expect((await staff.supervisor.yard.board(center.id)).trips).toMatchObject([
    { status: 'departed', unit_plate: 'ABC-123', seal_mismatch: false, version: 6 },
  ]);
});
