import { mapPlanFields, PLAN_KEYS } from '@outgate/domain';
import { afterAll, expect, test } from 'vitest';
import { pagesOf } from '../../../test/pdfReading.ts';
import { START, startTestServer } from '../../../test/testServer.ts';
import { accepted } from '../../../test/testTrips.ts';
import { importingYard } from '../../../test/tripLists.ts';

const server = await startTestServer();
afterAll(server.close);
const yard = await importingYard(server);

const readCsv = async () => {
  const day = START.slice(0, 10);
  const range = { center: yard.center.id, from: day, to: day };
  return (await yard.supervisor.get('/reports/trips.csv', range)).body;
};

const readPdf = async (path: string) => {
  const pages = await pagesOf((await yard.traffic.get(path)).rawPayload);
  return pages.map(({ text }) => text).join(' ');
};

test('every plan field is imported under its label, and reaches the API, the CSV and the PDFs', async () => {
  const labels = mapPlanFields(({ label }) => label);
  const plan = mapPlanFields(({ type }, key) =>
    type === 'time' ? START : `VALUE-${PLAN_KEYS.indexOf(key)}X`,
  );
  const { rows } = await accepted(
    yard.commit([labels, plan].map((row) => Object.values(row).join()).join('\n')),
  );
  const { trip } = await yard.recordOf(rows[0].trip);
  expect(trip).toMatchObject(plan);

  const { planned_load_at, ...texts } = plan;
  for (const file of [
    await readCsv(),
    await readPdf(`/trips/${trip.id}/pass.pdf`),
    await readPdf(`/trips/${trip.id}/record.pdf`),
  ]) {
    for (const text of Object.values(texts)) expect(file).toContain(text);
  }
});

test('the CSV’s columns keep their places', async () => {
  expect(await readCsv()).toContain(
    '\uFEFFTrip code,Status,Report day,Destination,Carrier,Unit plate,Trailer number,Driver,Dock,Planned loading at,Assigned at,Arrived at,Loading at,Loaded at,Billed at,Departed at,Cancelled at,Assigned to arrival (min),Arrival to loading start (min),Loading (min),Loaded to billed (min),Billed to departure (min),Arrival after planned (min),On site (min),Detention (min),Late now,Over the limit in,Arrival seal,Expected seal,Outgoing seal,Seal mismatch,Pallets,Document number,Document date,Amount,Currency,Cancel reason,Notes,Center,Time zone,Numbers as typed,Cancelled amount,Seal at loading,Plate seen,Trailer seen,Driver seen,Times turned away,Came back at,Flags,Cleared flags,More numbers as typed,Driver phone',
  );
});
