import { addDays, localDay } from '@outgate/domain';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, openTab, shown, tapOn, test } from './support/journey.ts';

/** The server gets the next such request and does its work, but the page never hears so. */
const loseReplyTo = async (page: Page, urlPattern: string) => {
  const devtools = await page.context().newCDPSession(page);
  devtools.once('Fetch.requestPaused', async ({ requestId }) => {
    await devtools.send('Fetch.failRequest', { requestId, errorReason: 'Failed' });
    await devtools.send('Fetch.disable');
  });
  await devtools.send('Fetch.enable', { patterns: [{ urlPattern, requestStage: 'Response' }] });
};

test('a changed list updates the plan, though its reply is lost, and makes nothing twice', async ({
  openAs,
  staff,
  center,
  allowErrors,
}) => {
  allowErrors(/ERR_FAILED/);
  const day = addDays(localDay(new Date().toISOString(), center.timezone), 1);
  const page = await openAs('traffic', { path: '/trips/import' });
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const toggle = (name: string) => tapOn(page.getByRole('switch', { name }));
  const preview = async (...rows: string[]) => {
    const list = [
      'Trip,Destination,Plate,Driver,Time,Date,Carrier',
      ...rows.map((row) => `${row},${day},Rápidos`),
    ];
    await page.getByLabel('Rows from a spreadsheet').fill(list.join('\n').replaceAll(',', '\t'));
    await tapOn(button('Preview'));
  };
  const { yard } = staff.supervisor;
  const plan = async () => (await yard.board(center.id)).trips;

  await preview(
    'RUTA-1,Tala,JAL-100,Inés,05:00',
    'RUTA-2,Ameca,JAL-200,Leo,08:00',
    'RUTA-3,Cocula,JAL-300,Eva,11:00',
    ',Sayula,JAL-400,Paz,21:30',
  );
  await expect(shown(page, /^4 trips for \w+day .*, 05:00 to 21:30$/)).toBeVisible();
  await tapOn(button('Import 4 trips'));
  await tapOn(button('Import another list'));

  const made = Object.fromEntries((await plan()).map((trip) => [trip.destination, trip]));
  await yard.editTrip(made.Tala!.id, { version: 1, unit_plate: 'JAL-111' });
  await yard.cancelTrip(made.Cocula!.id, 'No cargo');

  await preview(
    'RUTA-1,Tala,JAL-100,Noé,05:00',
    'RUTA-2,Ameca,JAL-200,Luz,08:00',
    'RUTA-3,Cocula,JAL-300,Eva,11:00',
    ',Sayula,JAL-444,Paz,21:30',
  );
  await expect(button('Answer 1 question first')).toBeDisabled();
  await expect(shown(page, `Is this the same trip as ${made.Sayula!.code}?`)).toBeVisible();
  await tapOn(page.getByRole('radio', { name: 'Same trip' }));
  await toggle('Update changed trips');
  await expect(shown(page, 'Driver name changes from Inés to Noé')).toBeVisible();
  await expect(shown(page, /^Plate stays JAL-111, as edited in the app/)).toBeVisible();
  await toggle('Update RUTA-2');
  await toggle('Make RUTA-3 anew');
  const commit = button('Import 1 trip and update 2');
  await expect(commit).toBeEnabled();
  await expectAccessible(page);

  await loseReplyTo(page, '*commit=true*');
  await tapOn(commit);
  await expect(shown(page, /the server did not answer/)).toBeVisible();
  await expect(shown(page, /You’re offline/)).toBeHidden();
  await tapOn(commit);
  await expect(shown(page, '1 trip imported, 2 trips updated')).toBeVisible();

  expect(
    (await plan())
      .map((trip) => `${trip.destination} ${trip.unit_plate} ${trip.driver_name}`)
      .sort(),
  ).toEqual(['Ameca JAL-200 Leo', 'Cocula JAL-300 Eva', 'Sayula JAL-444 Paz', 'Tala JAL-111 Noé']);
  await openTab(page, 'Board');
  await tapOn(button(/RUTA-1/));
  await expect(
    page.getByRole('list', { name: 'Timeline' }).getByRole('listitem').last(),
  ).toHaveText(/Trip edited.*Inés.*Noé/);
});
