import type { Page } from '@playwright/test';
import { DESK, expect, test } from './support/journey.ts';

const column = (tab: Page, name: string) => tab.getByRole('group', { name, exact: true });

test('seven windows on one server all follow the yard, over HTTP/1.1’s six connections', async ({
  openAs,
  makeTrip,
  advanceTrip,
}) => {
  const trip = await makeTrip();
  const tabs = [await openAs('traffic', DESK)];
  const timedOut = [];
  tabs[0].context().on('requestfailed', (request) => timedOut.push(request.url()));
  while (tabs.length < 7) {
    const tab = await tabs[0].context().newPage();
    await tab.goto('/');
    await expect(column(tab, 'Assigned')).toContainText(trip.code);
    tabs.push(tab);
  }

  await advanceTrip(trip, 'arrived');
  for (const tab of tabs) await expect(column(tab, 'Arrived')).toContainText(trip.code);
  expect(timedOut.filter((url) => !url.includes('/stream'))).toEqual([]);

  const takingOver = tabs.pop().waitForRequest(/\/stream/);
  for (const tab of tabs) await tab.close();
  await takingOver;
});
