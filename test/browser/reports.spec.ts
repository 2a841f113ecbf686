import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { addDays, localDay, type Center } from '@outgate/domain';
import type { Page } from '@playwright/test';
import { csvRows } from '../../backend/test/csvRows.ts';
import {
  cutSignal,
  DESK,
  expect,
  expectAccessible,
  openTab,
  restoreSignal,
  shown,
  SMALL_PHONE,
  tapOn,
  test,
} from './support/journey.ts';

/** Days that hold all that a journey does, even if it runs across midnight. */
const daysAroundNow = ({ timezone }: Center, days: number) => {
  const to = addDays(localDay(new Date().toISOString(), timezone), 1);
  return { from: addDays(to, 1 - days), to };
};

const addressFor = (center: Center, days: number) =>
  `/reports?${new URLSearchParams({ center: center.code, ...daysAroundNow(center, days) })}`;

const card = (page: Page, name: string) => page.getByRole('group', { name });

const bar = (page: Page, name: string | RegExp) =>
  page.getByRole('listitem', { name, exact: true });

const shareCsv = async (page: Page) => {
  const downloading = page.waitForEvent('download');
  await tapOn(page.getByRole('button', { name: 'Share CSV' }));
  const download = await downloading;
  const rows = csvRows(await readFile(await download.path(), 'utf8'));
  return { name: download.suggestedFilename(), rows };
};

test('a week’s report is shared as a file with a row of stage minutes for each trip', async ({
  openAs,
  makeTrip,
  center,
}) => {
  const trips = [
    await makeTrip({ status: 'departed', minutesAgo: 30, stepMinutes: 10 }),
    await makeTrip({
      status: 'departed',
      minutesAgo: 20,
      stepMinutes: 20,
      carrier: 'Muñoz, "Norte"',
    }),
    await makeTrip({ status: 'departed', minutesAgo: 10, stepMinutes: 45, carrier: '=1+1' }),
  ];
  const { from, to } = daysAroundNow(center, 7);
  const page = await openAs('traffic');
  await openTab(page, 'Reports');
  await tapOn(page.getByRole('button', { name: /^Dates/ }));
  await page.getByLabel('From', { exact: true }).fill(from);
  await page.getByLabel('To', { exact: true }).fill(to);
  await tapOn(page.getByRole('button', { name: 'Run report' }));
  await expect(bar(page, 'Departed: 3')).toBeVisible();
  await expect(bar(page, 'Loading: 25 min. Median 20 · 90th percentile 40')).toBeVisible();

  const { name, rows } = await shareCsv(page);
  expect(name).toBe(`trips-${center.code}-${from}-to-${to}.csv`);
  expect(rows.map((row) => row.Carrier)).toEqual([trips[0].carrier, 'Muñoz, "Norte"', "'=1+1"]);
  expect(rows).toMatchObject(
    ['10', '20', '45'].map((minutes, place) => ({
      'Trip code': trips[place].code,
      'Assigned to arrival (min)': minutes,
      'Arrival to loading start (min)': minutes,
      'Loading (min)': minutes,
      'Loaded to billed (min)': minutes,
      'Billed to departure (min)': minutes,
    })),
  );
});

test('the center and the dates survive a reload, and a visit to a flagged trip', async ({
  openAs,
  makeTrip,
  center,
}) => {
  const trip = await makeTrip({ status: 'departed', outgoingSeal: 'S-666' });
  const path = addressFor(center, 10);
  const page = await openAs('supervisor', { path, ...DESK });
  const flagged = card(page, 'Seal mismatches').getByRole('button', { name: trip.code });
  await expect(flagged).toContainText('Expected S-1001, left with S-666');
  await tapOn(flagged);
  await expect(page).toHaveURL(`/reports/${trip.id}`);
  await page.goBack();
  await expect(page).toHaveURL(path);
  await expect(flagged).toBeVisible();

  await tapOn(page.getByRole('radio', { name: 'Last month' }));
  await expect(page).not.toHaveURL(path);
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Last month' })).toBeChecked();
});

test('an auditor follows a bar to its events, reads the whole log and takes it as a file', async ({
  openAs,
  addPerson,
  makeTrip,
  center,
}) => {
  const { yard } = await addPerson('operations', { name: 'Omar Díaz' });
  const record = (type_key: string, fields: object) =>
    yard.recordEvent({ id: randomUUID(), trip_id: trip.id, type_key, ...fields });
  const trip = await makeTrip({ status: 'departed', minutesAgo: 10 });
  for (let count = 1; count <= 55; count++) await record('note', { note: `Round ${count}` });
  const { event } = await record('inspection', { note: 'All fine' });
  await yard.voidEvent(event.id, 'Wrong unit');
  await record('inspection', { checks: [{ item: 'Floor', passed: false }] });
  await yard.recordYardEvent({
    id: randomUUID(),
    center_id: center.id,
    type_key: 'incident',
    note: 'Fence cut',
  });

  const page = await openAs('traffic', { path: addressFor(center, 7) });
  const events = page.getByRole('article');
  await tapOn(bar(page, 'Inspection: 1').getByRole('button'));
  await expect(events).toHaveText([
    /Omar Díaz.*Inspection failed Floor/,
    /All fine.*Voided.*Wrong unit/,
  ]);
  await page.reload();
  await expect(events).toHaveCount(2);
  expect((await shareCsv(page)).rows).toMatchObject([
    { 'Trip code': trip.code, 'Checks failed': 'Floor', Voided: 'No' },
    { Note: 'All fine', Voided: 'Yes' },
  ]);

  await tapOn(page.getByRole('button', { name: 'Type: Inspection' }));
  await tapOn(page.getByRole('radio', { name: 'All event types' }));
  await expect(events.first()).toContainText(/No trip.*Fence cut/);
  await expectAccessible(page);
  expect((await shareCsv(page)).rows).toHaveLength(64);

  const oldest = events.filter({ hasText: 'Trip assigned' });
  await expect(async () => {
    await events.last().scrollIntoViewIfNeeded();
    expect(await oldest.count()).toBe(1);
  }).toPass({ intervals: [100] });
  await expect(page.getByRole('button', { name: 'Open Departure photo 1' })).toBeVisible();
  await tapOn(oldest.getByRole('button'));
  await expect(page).toHaveURL(`/reports/${trip.id}`);
});

test('a carrier’s review keeps to that carrier through a reload, and in its file', async ({
  openAs,
  makeTrip,
  center,
}) => {
  const carriers = ['Ríos & Hijos + 100%', 'RIOS & HIJOS + 100%'];
  for (const carrier of [...carriers, 'Norte']) await makeTrip({ status: 'departed', carrier });
  const page = await openAs('traffic', { path: addressFor(center, 7) });
  await tapOn(page.getByRole('row', { name: /hijos/i }));
  const narrowed = page.getByRole('button', { name: 'Show all carriers' });
  await expect(narrowed).toBeInViewport();
  await expect(page).toHaveURL(/carrier=/);
  await page.reload();
  await expect(bar(page, 'Departed: 2')).toBeVisible();
  expect((await shareCsv(page)).rows.map((row) => row.Carrier)).toEqual(carriers);
  await tapOn(narrowed);
  await expect(bar(page, 'Departed: 3')).toBeVisible();
});

test('with no signal a report fails in plain sight, and loads by itself once there is one', async ({
  openAs,
  makeTrip,
  center,
}) => {
  await makeTrip();
  const page = await openAs('traffic', { path: addressFor(center, 10) });
  await expect(bar(page, 'Assigned: 1')).toBeVisible();
  await cutSignal(page);
  await tapOn(page.getByRole('radio', { name: 'This month' }));
  await expect(shown(page, 'The report could not be loaded')).toBeVisible();
  await expect(card(page, 'Trips per status')).toBeHidden();
  await expectAccessible(page);
  await restoreSignal(page);
  await expect(bar(page, 'Assigned: 1')).toBeVisible();
});

for (const screen of [SMALL_PHONE, DESK]) {
  test(`a year can be read at ${screen.viewport.width} wide`, async ({
    openAs,
    makeTrip,
    center,
  }) => {
    for (const minutesAgo of [70, 80, 90, 100]) await makeTrip({ status: 'arrived', minutesAgo });
    await makeTrip({ status: 'departed', stepMinutes: 95, outgoingSeal: 'S-666' });
    const page = await openAs('supervisor', { path: addressFor(center, 366), ...screen });
    const chart = card(page, 'Departures per day');
    await expect(bar(page, /: 1 departed$/)).toBeVisible();
    await expectAccessible(page);

    await chart.getByRole('button', { name: 'Earlier days' }).press('Enter');
    await expect(bar(page, /: 1 departed$/)).toBeHidden();
    await tapOn(chart.locator('svg').last(), { position: { x: 1, y: 20 }, force: true });
    await expect(chart.getByRole('button', { name: 'Earlier days' })).toBeDisabled();

    await tapOn(page.getByRole('button', { name: 'See all 4: Late now' }));
    await expect(page.getByRole('dialog').getByRole('button', { name: center.code })).toHaveCount(
      4,
    );
    await expectAccessible(page);
  });
}
