import type { Page } from '@playwright/test';
import {
  button,
  cutSignal,
  DESK,
  expect,
  expectAccessible,
  openTab,
  restoreSignal,
  shown,
  tap,
  test,
} from './support/journey.ts';

const field = (page: Page, label: string) => page.getByLabel(label, { exact: true });
const timeline = (page: Page) => page.getByRole('list', { name: 'Timeline' }).getByRole('listitem');
const expectStatus = (page: Page, status: string) =>
  expect(page.getByRole('status', { name: `Status: ${status}` })).toBeVisible();

test('Traffic creates the first trip, which is Assigned on Board and has one event', async ({
  openAs,
}) => {
  const page = await openAs('traffic');
  await openTab(page, 'Trips');
  await expect(shown(page, 'No trips yet — create the first one')).toBeVisible();
  await tap(page, 'New trip');
  await field(page, 'Destination').fill('León');
  await field(page, 'Carrier').fill('Fletes Muñoz');
  await field(page, 'Unit plate').fill('abc-123');
  await tap(page, 'Create trip');
  await expect(shown(page, 'Driver name is required')).toBeVisible();
  await expectAccessible(page);

  await field(page, 'Driver name').fill('Ana Ruiz');
  await field(page, 'Planned loading time').fill('2030-03-01T10:00');
  await tap(page, 'Create trip');
  await expect(timeline(page)).toHaveText([/Trip assigned.*Teresa Garza/]);
  await expect(shown(page, '1 Mar 2030, 10:00')).toBeVisible();

  await openTab(page, 'Board');
  await expect(page.getByRole('heading', { name: 'Assigned: 1' })).toBeVisible();
  await expect(button(page, /ABC-123/)).toBeVisible();
});

test('only Traffic can bill a Loaded trip, and the agent sees it become Billed', async ({
  openAs,
  makeTrip,
}) => {
  const path = `/trips/${(await makeTrip({ status: 'loaded' })).id}`;
  const gate = await openAs('operations', { path });
  await expect(timeline(gate)).toHaveCount(4);
  await expect(button(gate, /bill/i)).toHaveCount(0);

  const page = await openAs('traffic', { path, timezoneId: 'Pacific/Kiritimati' });
  await tap(page, 'Record billing');
  await field(page, 'Document number').fill('F-2041');
  await field(page, 'Amount').fill('1250.00');
  await field(page, 'Document date').fill('2027-01-07');
  await expectAccessible(page);

  await cutSignal(page);
  await tap(page, 'Save billing');
  await expect(shown(page, /Billing is online only/)).toBeVisible();
  await restoreSignal(page);
  await expect(shown(page, /You’re offline/)).toBeHidden();
  await expectStatus(gate, 'Loaded');

  await tap(page, 'Save billing');
  await expectStatus(page, 'Billed');
  await expect(shown(page, '1,250.00 MXN')).toBeVisible();
  await expect(shown(page, '7 Jan 2027')).toBeVisible();
  await expect(shown(gate, '7 Jan 2027')).toBeVisible();
  await expect(button(gate, 'Register departure')).toBeVisible();
});

test('an agent voids their loading start of 10 minutes ago, and the trip is Arrived again', async ({
  openAs,
  makeTrip,
  staff,
  center,
}) => {
  const trip = await makeTrip({ status: 'arrived', minutesAgo: 20 });
  const [dock] = await staff.supervisor.yard.addDocks({ center_id: center.id, labels: ['D1'] });
  await staff.operations.yard.recordEvent({
    id: crypto.randomUUID(),
    trip_id: trip.id,
    trip_version: trip.version,
    type_key: 'loading_start',
    dock_id: dock.id,
    captured_at: new Date(Date.now() - 10 * 60_000).toISOString(),
  });
  const page = await openAs('operations');
  await tap(page, new RegExp(trip.code));
  await tap(page, 'Void Loading start');
  await expect(page.getByRole('dialog')).toContainText('The trip will return to Arrived.');
  await expectAccessible(page);

  await field(page, 'Reason').fill('Wrong unit');
  await tap(page, 'Void event');
  await expectStatus(page, 'Arrived');
  await expect(timeline(page).last()).toHaveText(
    /Loading start.*Voided .* by Omar Salinas: Wrong unit/,
  );
  await expect(button(page, 'Start loading')).toBeVisible();
});

test('an edit meets a colleague’s, and neither is lost', async ({
  openAs,
  makeTrip,
  staff,
  allowErrors,
}) => {
  allowErrors(/409/);
  const trip = await makeTrip();
  const page = await openAs('traffic', { path: `/trips/${trip.id}` });
  await tap(page, 'Edit trip');
  await field(page, 'Driver name').fill('Luz Peña');
  await staff.supervisor.yard.editTrip(trip.id, { version: 1, destination: 'Reynosa' });
  await tap(page, 'Save changes');
  await expect(page.getByRole('dialog')).toContainText(/Sofía Leal edited it.*Saltillo.*Reynosa/);
  await expectAccessible(page);

  await tap(page, 'Save my changes');
  await expect(timeline(page)).toHaveText([
    /Trip assigned/,
    /Sofía LealDestination: Saltillo → Reynosa$/,
    /Teresa GarzaDriver name: Raúl Cantú → Luz Peña$/,
  ]);
});

test('a billing is corrected after the unit has gone', async ({ openAs, makeTrip }) => {
  const trip = await makeTrip({ status: 'departed', outgoingSeal: 'S-9', stepMinutes: 45 });
  const page = await openAs('traffic', { path: `/trips/${trip.id}` });
  await tap(page, 'Open Departure photo 1');
  await expect(page.getByRole('img', { name: 'Departure, photo 1 of 1' })).toBeVisible();
  await tap(page, 'Zoom in');
  await expectAccessible(page);
  await page.keyboard.press('Escape');

  await tap(page, 'Correct billing');
  await field(page, 'Amount').fill('1.520,00');
  await field(page, 'Currency').selectOption('USD');
  await field(page, 'Reason').fill('Digits swapped');
  await tap(page, 'Save correction');
  await expect(timeline(page).last()).toHaveText(/1,250.00 → 1,520.00.*MXN → USD.*Digits swapped/);
  await expect(shown(page, '1,520.00 USD')).toBeVisible();
  await expectStatus(page, 'Departed');
  await expectAccessible(page);
});

test('a voided billing is replaced in its place, and the unit can still leave', async ({
  openAs,
  makeTrip,
  advanceTrip,
  staff,
}) => {
  const trip = await makeTrip({ status: 'billed', minutesAgo: 20 });
  const path = `/trips/${trip.id}`;
  await staff.operations.yard.recordEvent({
    id: crypto.randomUUID(),
    trip_id: trip.id,
    type_key: 'inspection',
  });
  const supervisor = await openAs('supervisor', { path });
  await tap(supervisor, 'Void Billing');
  await expect(supervisor.getByRole('dialog')).toContainText('The trip will stay Billed');
  await field(supervisor, 'Reason').fill('Wrong customer');
  await tap(supervisor, 'Void event');
  await expect(shown(supervisor, 'Not billed')).toBeVisible();

  const gate = await openAs('operations', { path });
  await expect(shown(gate, 'Not billed')).toBeVisible();
  await expect(button(gate, /bill/i)).toHaveCount(0);

  const page = await openAs('traffic', { path });
  await expect(timeline(page)).toHaveCount(6);
  await expectAccessible(page);
  await tap(page, 'Record billing');
  await field(page, 'Document number').fill('F-2042');
  await field(page, 'Amount').fill('$18,430.50 MXN');
  await expect(field(page, 'Billed at')).toHaveCount(0);
  await tap(page, 'Save billing');

  await expect(timeline(page)).toContainText([
    /1,250.00 MXN.*Voided .* Wrong customer/,
    /Billing.*Teresa Garza.*18,430.50 MXN/,
    /Inspection/,
  ]);
  await expect(button(page, 'Record billing')).toHaveCount(0);
  await expect(shown(gate, 'Not billed')).toBeHidden();
  // With the version from before the void, as a phone with no signal would have it.
  await advanceTrip(trip, 'departed');
  await expectStatus(page, 'Departed');
});

test('a trip is created and cancelled from the keyboard alone', async ({ openAs, makeTrip }) => {
  await makeTrip({ carrier: 'Transportes del Golfo' });
  const page = await openAs('traffic', { ...DESK, path: '/trips' });
  const typeIn = async (label: string, text: string) => {
    await expect(field(page, label)).toBeFocused();
    await page.keyboard.type(text);
  };
  await button(page, 'New trip').press('Enter');
  await expect(button(page, 'Transportes del Golfo')).toBeVisible();
  await typeIn('Destination', 'Tampico\n');
  await typeIn('Carrier', 'golf');
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await typeIn('Unit plate', 'tam-900\n');
  await typeIn('Trailer number', 'R-7\n');
  await typeIn('Driver name', 'Luz');
  await button(page, /^\d\d:30$/)
    .first()
    .press('Enter');
  await typeIn('Notes', 'Keep cold');
  await page.keyboard.press('Tab');
  await typeIn('Trip code', 't-900\n');
  await expect(shown(page, 'T-900 · TAM-900')).toBeVisible();
  await expect(shown(page, 'Transportes del Golfo')).toBeVisible();

  await button(page, 'Cancel trip').press('Enter');
  await typeIn('Reason', 'Order withdrawn\n');
  await expectStatus(page, 'Cancelled');
  await expect(timeline(page).last()).toHaveText(/Trip cancelled.*Teresa Garza.*Order withdrawn/);

  await button(page, 'Copy as new trip').press('Enter');
  await expect(field(page, 'Unit plate')).toHaveValue('TAM-900');
});
