import type { Locator, Page } from '@playwright/test';
import { DESK, expect, expectAccessible, SMALL_PHONE, tapOn, test } from './support/journey.ts';

const AMBER = 'rgb(254, 243, 199)';

const cards = (area: Page | Locator) => area.getByRole('button', { name: /^DC\d+-\d+/ });
const expectCards = (area: Page | Locator, ...trips: { code: string }[]) =>
  expect(cards(area)).toHaveText(trips.map(({ code }) => new RegExp(`^${code}`)));

test('a trip that arrived 61 minutes ago is amber', async ({ openAs, makeTrip }) => {
  const prompt = await makeTrip({ status: 'arrived', minutesAgo: 30 });
  const late = await makeTrip({ status: 'arrived', minutesAgo: 61 });
  const page = await openAs('operations', SMALL_PHONE);
  await expectCards(page, late, prompt);
  await expect(cards(page).first()).toHaveCSS('background-color', AMBER);
  await expect(cards(page).first()).toContainText('Late');
  await expect(cards(page).last()).not.toHaveCSS('background-color', AMBER);

  await tapOn(page.getByRole('radio', { name: 'Late' }));
  await expect(page).toHaveURL(/\/board\?show=late$/);
  await page.reload();
  await expectCards(page, late);
});

test('a desk’s six columns, and Docks, follow other people’s work', async ({
  openAs,
  makeTrip,
  advanceTrip,
}) => {
  const flagged = await makeTrip({ status: 'departed', outgoingSeal: 'S-9' });
  const page = await openAs('traffic', DESK);
  const column = (name: string) => page.getByRole('group', { name, exact: true });
  await expect(page.getByRole('group')).toHaveCount(6);
  await expect(column('Departed')).toBeInViewport({ ratio: 1 });
  await expect(cards(column('Departed'))).toContainText('Seal mismatch');

  const trip = await makeTrip();
  await expectCards(column('Assigned'), trip);
  const loading = await advanceTrip(trip, 'loading');
  await expectCards(column('Loading'), trip);
  await expectCards(page, trip, flagged);
  await expectAccessible(page);

  await tapOn(page.getByRole('button', { name: 'Docks' }));
  await expect(column('D1')).toContainText(`Loading${trip.unit_plate}`);
  await advanceTrip(loading, 'departed');
  await expect(column('D1')).toContainText('Free');
});

test('the table’s search and filters survive Back and a reload', async ({ openAs, makeTrip }) => {
  const planned_load_at = '2030-01-11T05:50:00Z';
  const wanted = await makeTrip({ unit_plate: 'ABC-123', status: 'arrived', planned_load_at });
  await makeTrip({ unit_plate: 'ABC-124', planned_load_at });
  await makeTrip({
    unit_plate: 'ABC-125',
    status: 'arrived',
    minutesAgo: 90,
    planned_load_at: new Date().toISOString(),
  });
  await makeTrip({ status: 'arrived', planned_load_at });
  const page = await openAs('traffic', { ...DESK, path: '/trips' });
  // It opens at today, and a search looks through every day.
  await expect(cards(page)).toHaveCount(1);
  await expect(cards(page).first()).toHaveAccessibleName(/Status: .* Destination: Saltillo/);

  await page.getByRole('searchbox').pressSequentially('abc 12');
  await tapOn(page.getByRole('radio', { name: 'Arrived' }));
  await tapOn(page.getByRole('button', { name: 'Date: Any day' }));
  await page.getByLabel('From', { exact: true }).fill('2030-01-10');
  await page.getByLabel('To', { exact: true }).fill('2030-01-10');
  await expectAccessible(page);
  await tapOn(page.getByRole('button', { name: 'Show these days' }));
  await expectCards(page, wanted);

  await tapOn(cards(page));
  await expect(page.getByRole('list', { name: 'Timeline' })).toBeVisible();
  await page.goBack();
  await expectCards(page, wanted);
  await page.reload();
  await expectCards(page, wanted);
  await expect(page.getByRole('searchbox')).toHaveValue('abc 12');
});
