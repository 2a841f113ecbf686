import { readFile } from 'node:fs/promises';
import { addDays, clockText, HOUR, instantAt, localDay } from '@outgate/domain';
import type { Page } from '@playwright/test';
import { pagesOf, printFirstPage } from '../../backend/test/pdfReading.ts';
import { takePhoto } from './support/gate.ts';
import {
  button,
  DESK,
  expect,
  expectAccessible,
  openTab,
  shown,
  tap,
  tapOn,
  test,
} from './support/journey.ts';

const pdfFrom = async (page: Page, buttonName: string) => {
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, buttonName)]);
  return readFile(await download.path());
};

test('a day runs from the imported list, through a printed pass and a wrong seal, to the carrier table', async ({
  openAs,
  center,
  staff,
  camera,
  advanceTrip,
}) => {
  test.slow();
  const due = instantAt(Date.now() + HOUR);
  const [day, time] = [localDay(due, center.timezone), clockText(due, center.timezone)];
  const desk = await openAs('traffic', DESK);
  const gate = await openAs('operations');

  await test.step('Traffic imports the list that Excel saved', async () => {
    const list = [
      'SALIDAS DEL DÍA;;;;;',
      'Folio;Destino;Línea;Unidad;Operador;Hora',
      `GDL-0710;Mazatlán;Rápidos Cañedo;61-rt-9k;Inés Ibáñez;${time}`,
      `GDL-0711;Nogales, AZ;Saguaro Lines;AZ 70551;Pat Hara;${time}`,
      `GDL-0712;Tepic;Saguaro Lines;PENDIENTE;Leo Paz;${time}`,
    ].join('\r\n');
    await openTab(desk, 'Trips');
    await tap(desk, /^Import/);
    const [chooser] = await Promise.all([
      desk.waitForEvent('filechooser'),
      tap(desk, 'Choose a CSV file'),
    ]);
    await chooser.setFiles({
      name: 'salidas.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(list, 'latin1'),
    });

    await tap(desk, 'Unidad: Unused');
    await tapOn(desk.getByRole('radio', { name: 'Plate' }));
    await desk.getByLabel('Loading day').fill(day);
    await expect(shown(desk, 'Plate “PENDIENTE” is a placeholder')).toBeVisible();
    await expectAccessible(desk);
    await tap(desk, 'Import 2 trips');
    await expect(shown(desk, '2 trips imported')).toBeVisible();
  });

  const pass = await test.step('and prints the passes', async () => {
    await tap(desk, 'Print gate passes');
    const [sheet] = await pagesOf(await pdfFrom(desk, 'Get passes'));
    expect(sheet.text).toMatch(/GDL-0710.*Inés Ibáñez.*GDL-0711/);

    await tap(desk, 'Done');
    await tap(desk, /GDL-0710/);
    return printFirstPage(await pdfFrom(desk, 'Gate pass'), 2);
  });

  const scanPassFor = async (step: string) => {
    await camera.showPicture(pass);
    await expect(shown(gate, 'Inés Ibáñez')).toBeVisible();
    await camera.showUnit();
    await tap(gate, step);
  };

  await test.step('the gate scans the paper and lets the unit in', async () => {
    await openTab(gate, 'Capture');
    await scanPassFor('Register arrival');
    await tap(gate, 'Save');
    await expect(desk.getByRole('status', { name: 'Status: Arrived' })).toBeVisible();
  });

  await test.step('it is loaded and billed, and leaves with another seal', async () => {
    const { trips } = await staff.supervisor.yard.board(center.id);
    await advanceTrip(
      trips.find(({ code }) => code === 'GDL-0710')!,
      'billed',
      { seal_no: 'S-4410' },
    );

    await scanPassFor('Register departure');
    await gate.getByLabel('Outgoing seal').fill('S-9002');
    await takePhoto(gate);
    await expect(button(gate, 'Remove photo 1')).toBeVisible();
    await tap(gate, 'Save');
    await expect(shown(gate, 'The seal does not match')).toBeVisible();
    await tap(gate, 'Save anyway');
    await expect(desk.getByRole('status', { name: 'Status: Departed' })).toBeVisible();
  });

  await test.step('its record holds both seals and the photo, and Board flags it', async () => {
    const pages = await pagesOf(await pdfFrom(desk, 'Trip record'));
    expect(pages[0].text).toContain('EXPECTED SEAL S-4410 OUTGOING SEAL S-9002');
    expect(pages.at(-1)!.images).toBe(1);

    await openTab(desk, 'Board');
    await tapOn(desk.getByRole('radio', { name: 'Flagged' }));
    await expect(button(desk, /GDL-0710/)).toContainText('Seal mismatch');
    await expect(button(desk, /GDL-0711/)).toBeHidden();
  });

  await test.step('the carrier table counts it, on time and with no detention', async () => {
    await desk.goto(
      new URL(`/reports?from=${addDays(day, -1)}&to=${addDays(day, 1)}`, desk.url()).href,
    );
    const row = desk.getByRole('row', { name: 'Rápidos Cañedo' });
    await expect(row.getByRole('cell')).toHaveText(['1', '100%', /^\d+ min$/, '0 min']);
  });
});
