import { expect, readyToRestart, tapOn, test } from './support/journey.ts';

test('with the server gone the app starts signed in, and catches up when it returns', async ({
  openAs,
  makeTrip,
  advanceTrip,
  server,
}) => {
  const trip = await makeTrip({ status: 'arrived' });
  const page = await openAs('operations');
  await readyToRestart(page, trip.code);

  await server.stop();
  await page.reload();
  await expect(page.getByText(/You’re offline. Last update .*\d\d:\d\d/)).toBeVisible();
  await tapOn(page.getByRole('button', { name: trip.code }));
  await expect(page.getByRole('status', { name: 'Status: Arrived' })).toBeVisible();

  await server.start();
  await advanceTrip(trip, 'loading');
  await expect(page.getByRole('status', { name: 'Status: Loading' })).toBeVisible();
  await expect(page.getByText(/You’re offline/)).toHaveCount(0);
});

test('a screen’s address survives reload and Back', async ({ openAs, makeTrip }) => {
  const trip = await makeTrip();
  const page = await openAs('traffic');
  await tapOn(page.getByRole('button', { name: trip.code }));
  await expect(page).toHaveURL(`/board/${trip.id}`);

  await page.reload();
  await expect(page.getByRole('status', { name: 'Status: Assigned' })).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL('/board');
  await expect(page.getByRole('heading', { name: 'Board' })).toBeVisible();
});
